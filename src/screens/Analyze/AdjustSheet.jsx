import {adjustmentRequested} from '@huelark/core/analysis/slice';
import {SWATCH_OPTIONS} from '@huelark/core/analysis/swatchOptions';
import {ADJUSTMENT_TABS, formatSeason} from '@huelark/core/analysis/text';
import {getRequestErrorMessage} from '@huelark/core/api/errorMessages';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import SeasonOptions from './SeasonOptions';
import ShadeGrid from './ShadeGrid';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ColorStrip from '../../components/ColorStrip';
import SegmentedControl from '../../components/SegmentedControl';
import Sheet from '../../components/Sheet';
import useAnnouncement from '../../components/useAnnouncement';
import {colors, spacing} from '../../theme/theme';

/** Corrects a swatch or chooses a season. The server recomputes the result at each choice. */
export default function AdjustSheet({ref, job}) {
  const dispatch = useDispatch();
  const {result, measuredResult, adjustmentStatus, adjustmentErrorCode} = job;

  const [field, setField] = useState('skinHex');
  const isLoading = adjustmentStatus === 'loading';
  const errorMessage =
    adjustmentErrorCode && getRequestErrorMessage(adjustmentErrorCode);
  useAnnouncement(errorMessage);
  const adjustField = value => dispatch(adjustmentRequested({[field]: value}));

  return (
    <Sheet ref={ref} title="Adjust">
      <View style={styles.content}>
        <View style={styles.summary}>
          <View style={styles.seasonRow}>
            <AppText aria-live="polite" variant="bodyStrong">
              {formatSeason(result.subSeason)}
            </AppText>
            {isLoading && (
              <ActivityIndicator
                accessibilityLabel="Updating"
                accessible
                color={colors.accent}
              />
            )}
          </View>
          <ColorStrip colorHexes={result.palette} style={styles.strip} />
          {errorMessage && (
            <AppText
              aria-live="polite"
              color={colors.error}
              role="alert"
              variant="footnote">
              {errorMessage}
            </AppText>
          )}
        </View>
        <SegmentedControl
          label="What to adjust"
          onSelect={setField}
          options={ADJUSTMENT_TABS}
          selectedSlug={field}
        />
        {field === 'season' ? (
          <SeasonOptions onSelect={adjustField} selectedSlug={result.season} />
        ) : (
          <ShadeGrid
            onSelect={adjustField}
            selectedHex={result[field]}
            shades={[
              {name: 'From photo', colorHex: measuredResult[field]},
              ...SWATCH_OPTIONS[field],
            ]}
          />
        )}
        <Button
          label="Done"
          onPress={() => ref.current.close()}
          variant="secondary"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  summary: {gap: spacing.xs},
  seasonRow: {flexDirection: 'row', gap: spacing.xs},
  strip: {height: 36},
});
