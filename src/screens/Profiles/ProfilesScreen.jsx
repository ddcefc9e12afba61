import {profileDeleted, selectProfiles} from '@huelark/core/profiles/slice';
import {
  describeDeletion,
  EMPTY_PROFILES_TEXT,
} from '@huelark/core/profiles/text';
import {
  MAX_PROFILE_COUNT,
  PROFILE_LIMIT_MESSAGE,
  renameProfile,
  saveProfile,
  shopProfile,
} from '@huelark/core/profiles/thunks';
import {useNavigation, useScrollToTop} from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import {useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useDispatch, useSelector} from 'react-redux';

import ProfileCard from './ProfileCard';
import AppText from '../../components/AppText';
import ScreenTitle from '../../components/ScreenTitle';
import StateMessage from '../../components/StateMessage';
import TabHeader from '../../components/TabHeader';
import TextButton from '../../components/TextButton';
import useShowToast from '../../components/useShowToast';
import useShowResults from '../../navigation/useShowResults';
import {colors, spacing} from '../../theme/theme';

function renderScrollView(props) {
  return <KeyboardAwareScrollView {...props} bottomOffset={spacing.xl} />;
}

export default function ProfilesScreen() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showResults = useShowResults();
  const showToast = useShowToast();
  const profiles = useSelector(selectProfiles);
  const listRef = useRef(null);
  const hasProfiles = profiles.length > 0;
  const openAnalyze = () => navigation.navigate('Analyze');
  useScrollToTop(listRef);

  function shopPalette(profile) {
    dispatch(shopProfile(profile.id));
    showResults();
  }

  function restoreProfile(profile) {
    if (!dispatch(saveProfile(profile))) {
      showToast(PROFILE_LIMIT_MESSAGE);
    }
  }

  function deleteProfile(profile) {
    dispatch(profileDeleted(profile.id));
    showToast(describeDeletion(profile), {
      label: 'Undo',
      onPress: () => restoreProfile(profile),
    });
  }

  function renderProfile({item: profile}) {
    return (
      <ProfileCard
        onDelete={() => deleteProfile(profile)}
        onRename={text => dispatch(renameProfile(profile.id, text))}
        onShop={() => shopPalette(profile)}
        profile={profile}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <TabHeader
        onLogoPress={() => listRef.current.scrollToOffset({offset: 0})}
      />
      <FlatList
        contentContainerStyle={styles.content}
        data={profiles}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <StateMessage
            {...EMPTY_PROFILES_TEXT}
            actionLabel="Analyze a photo"
            icon={Palette}
            onAction={openAnalyze}
          />
        }
        ListFooterComponent={
          hasProfiles && (
            <AppText style={styles.hint} variant="caption">
              Swipe a palette left to delete it.
            </AppText>
          )
        }
        ListHeaderComponent={
          <>
            <ScreenTitle
              action={
                hasProfiles && (
                  <TextButton label="New analysis" onPress={openAnalyze} />
                )
              }
              title="Profiles"
            />
            {profiles.length >= MAX_PROFILE_COUNT && (
              <AppText variant="footnote">{PROFILE_LIMIT_MESSAGE}</AppText>
            )}
          </>
        }
        ref={listRef}
        // On Android, a clipped row loses the focus of its name field.
        removeClippedSubviews={false}
        renderItem={renderProfile}
        renderScrollComponent={renderScrollView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.surface, flex: 1},
  content: {
    flexGrow: 1,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.md,
  },
  hint: {marginTop: spacing.md, textAlign: 'center'},
});
