import {getResultHeadings} from '@huelark/core/analysis/text';
import {
  saveAnalysis,
  selectIsAnalysisSaved,
  shopAnalysis,
} from '@huelark/core/analysis/thunks';
import {listWarningMessages} from '@huelark/core/analysis/warnings';
import {getColorName} from '@huelark/core/color/names';
import {PROFILE_LIMIT_MESSAGE} from '@huelark/core/profiles/thunks';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import AdjustSheet from './AdjustSheet';
import SeasonCard from './SeasonCard';
import ShadeGrid from './ShadeGrid';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ModalFooter from '../../components/ModalFooter';
import Notice from '../../components/Notice';
import useShowToast from '../../components/useShowToast';
import useShowResults from '../../navigation/useShowResults';
import {spacing} from '../../theme/theme';

export default function AnalysisResult({job, person}) {
  const {result} = job;
  const dispatch = useDispatch();
  const showResults = useShowResults();
  const showToast = useShowToast();
  const isSaved = useSelector(selectIsAnalysisSaved);
  const adjustSheetRef = useRef(null);
  const warningMessages = listWarningMessages(result.warnings);
  const {seasonCaption, paletteTitle} = getResultHeadings(person);

  function saveResult() {
    const wasSaved = dispatch(saveAnalysis(person));
    showToast(wasSaved ? 'Saved to Profiles' : PROFILE_LIMIT_MESSAGE);
  }

  function shopResult() {
    dispatch(shopAnalysis());
    showResults();
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <SeasonCard
          caption={seasonCaption}
          onAdjust={() => adjustSheetRef.current.open()}
          result={result}
        />
        {warningMessages.length > 0 && (
          <Notice
            icon={Info}
            message={warningMessages.join(' ')}
            title="About this photo"
          />
        )}
        <AppText role="heading" style={styles.heading} variant="heading">
          {paletteTitle}
        </AppText>
        <ShadeGrid
          shades={result.palette.map(colorHex => ({
            colorHex,
            name: getColorName(colorHex),
          }))}
        />
      </ScrollView>
      <ModalFooter>
        <View style={styles.buttons}>
          <Button
            disabled={isSaved}
            icon={isSaved ? Check : undefined}
            label={isSaved ? 'Saved' : 'Save'}
            onPress={saveResult}
            style={styles.saveButton}
            variant="secondary"
          />
          <Button
            label="Shop these colors"
            onPress={shopResult}
            style={styles.shopButton}
          />
        </View>
      </ModalFooter>
      <AdjustSheet job={job} ref={adjustSheetRef} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, padding: spacing.md},
  heading: {marginTop: spacing.xxs},
  buttons: {flexDirection: 'row', gap: spacing.xs},
  saveButton: {minWidth: 104, paddingHorizontal: spacing.sm},
  shopButton: {flex: 1, paddingHorizontal: spacing.xs},
});
