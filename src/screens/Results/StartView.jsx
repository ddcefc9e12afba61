import {START_TEXT, TOOL_TEXT} from '@huelark/core/search/text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useImperativeHandle, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import SampleColors from './SampleColors';
import ToolButton from './ToolButton';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DottedRingIcon from '../../components/DottedRingIcon';
import HueRingIcon from '../../components/HueRingIcon';
import Icon from '../../components/Icon';
import useIsShortScreen from '../../components/useIsShortScreen';
import {colors, spacing} from '../../theme/theme';

/** Results before the first search. `ref` has `scrollToTop`. */
export default function StartView({ref, tools, onShopColors}) {
  const isShortScreen = useIsShortScreen();
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollViewRef.current.scrollTo({y: 0}),
  }));

  return (
    <ScrollView contentContainerStyle={styles.content} ref={scrollViewRef}>
      {!isShortScreen && <SampleColors onShopColors={onShopColors} />}
      <AppText role="heading" variant="title">
        {START_TEXT.title}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.subtitle}>
        {START_TEXT.message}
      </AppText>
      <View style={styles.tools}>
        <ToolButton
          description={
            tools.canAnalyze
              ? TOOL_TEXT.analyze.description
              : TOOL_TEXT.analyze.offlineDescription
          }
          disabled={!tools.canAnalyze}
          icon={<DottedRingIcon size={26} />}
          onPress={tools.openAnalyze}
          title={TOOL_TEXT.analyze.title}
        />
        <ToolButton
          {...TOOL_TEXT.pickColor}
          icon={<HueRingIcon size={26} />}
          onPress={tools.openPickColor}
        />
        <ToolButton
          {...TOOL_TEXT.random}
          icon={<Icon icon={RefreshCw} />}
          onPress={tools.shopRandomColor}
        />
      </View>
      <Button label="Surprise me" onPress={tools.shopRandomColor} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.md},
  subtitle: {marginTop: spacing.xxs},
  tools: {gap: spacing.xs, marginVertical: spacing.md},
});
