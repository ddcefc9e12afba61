import {getHarmoniesTitle} from '@huelark/core/search/text';
import {StyleSheet, View} from 'react-native';

import SchemePanel from './SchemePanel';
import AppText from '../../components/AppText';
import {spacing} from '../../theme/theme';

/** The Scheme panel as it ends a single-color search. */
export default function SchemeSection({baseHex, onShopColors}) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {getHarmoniesTitle(baseHex)}
      </AppText>
      <SchemePanel baseHex={baseHex} onShopColors={onShopColors} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs},
});
