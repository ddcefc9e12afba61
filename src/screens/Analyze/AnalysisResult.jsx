import {analysisReset} from '@huelark/core/analysis/slice';
import {getResultHeadings, WARNINGS_TITLE} from '@huelark/core/analysis/text';
import {listWarningMessages} from '@huelark/core/analysis/warnings';
import {getColorName} from '@huelark/core/color/names';
import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import AdjustSheet from './AdjustSheet';
import SeasonCard from './SeasonCard';
import ShadeGrid from './ShadeGrid';
import UnsavedResultSheet from './UnsavedResultSheet';
import useResultActions from './useResultActions';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ModalFooter from '../../components/ModalFooter';
import ModalHeader from '../../components/ModalHeader';
import Notice from '../../components/Notice';
import ReplaceProfileSheet from '../../components/ReplaceProfileSheet';
import {spacing} from '../../theme/theme';

const TITLES = {self: 'Your colors', friend: 'Their colors'};

export default function AnalysisResult({job, person}) {
  const {result} = job;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const adjustSheetRef = useRef(null);
  const replaceSheetRef = useRef(null);
  const unsavedSheetRef = useRef(null);
  const {isSaved, saveResult, saveResultOver, shopResult, confirmDiscard} =
    useResultActions({person, replaceSheetRef, unsavedSheetRef});
  const warningMessages = listWarningMessages(result.warnings);
  const {seasonCaption, paletteTitle} = getResultHeadings(person);

  return (
    <>
      <ModalHeader
        action={
          <IconButton
            icon={RotateCcw}
            label="Start over"
            onPress={() => confirmDiscard(() => dispatch(analysisReset()))}
          />
        }
        onClose={navigation.goBack}
        title={TITLES[person.subject]}
      />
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
            title={WARNINGS_TITLE}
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
      <ReplaceProfileSheet onReplace={saveResultOver} ref={replaceSheetRef} />
      <UnsavedResultSheet
        onSave={saveResult}
        palette={result.palette}
        ref={unsavedSheetRef}
      />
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
