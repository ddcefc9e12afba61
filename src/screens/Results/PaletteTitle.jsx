import {formatSeason} from '@huelark/core/analysis/text';
import {
  getEntryTitle,
  selectCurrentSearch,
} from '@huelark/core/history/selectors';
import {selectProfileById} from '@huelark/core/profiles/slice';
import {PROFILE_SAVED_MESSAGE} from '@huelark/core/profiles/text';
import {saveProfile} from '@huelark/core/profiles/thunks';
import {selectDepartment} from '@huelark/core/settings/slice';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import AppText from '../../components/AppText';
import ReplaceProfileSheet from '../../components/ReplaceProfileSheet';
import TextButton from '../../components/TextButton';
import useReplaceProfile from '../../components/useReplaceProfile';
import useShowToast from '../../components/useShowToast';
import {spacing} from '../../theme/theme';

/**
 * Names the profile of the current search, if it has one. The route's
 * `profileDraft` param is an analysis that was shopped without being saved.
 */
export default function PaletteTitle() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const replaceProfile = useReplaceProfile();
  const showToast = useShowToast();
  const replaceSheetRef = useRef(null);
  const {profileDraft} = useRoute().params ?? {};
  const search = useSelector(selectCurrentSearch);
  const department = useSelector(selectDepartment);
  const savedProfile = useSelector(state =>
    selectProfileById(state, search?.sourceProfileId),
  );
  const isDraft =
    profileDraft !== undefined && profileDraft.id === search?.sourceProfileId;
  const profile = isDraft ? profileDraft : savedProfile;

  function saveDraft() {
    if (dispatch(saveProfile({...profileDraft, department}))) {
      navigation.setParams({profileDraft: undefined});
      showToast(PROFILE_SAVED_MESSAGE);
    } else {
      replaceSheetRef.current.open();
    }
  }

  function saveDraftOver(oldProfile) {
    navigation.setParams({profileDraft: undefined});
    replaceProfile({
      oldProfile,
      newProfile: {...profileDraft, department},
      onUndo: () => navigation.setParams({profileDraft}),
    });
  }

  if (!profile) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText variant="overline">{formatSeason(profile.subSeason)}</AppText>
        <AppText numberOfLines={2} role="heading" variant="title">
          {getEntryTitle({search, profile})}
        </AppText>
      </View>
      {isDraft && <TextButton label="Save palette" onPress={saveDraft} />}
      <ReplaceProfileSheet onReplace={saveDraftOver} ref={replaceSheetRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  titles: {flex: 1},
});
