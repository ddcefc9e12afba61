import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useImperativeHandle, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import StartPictures from './StartPictures';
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
      {!isShortScreen && <StartPictures onShopColors={onShopColors} />}
      <AppText role="heading" variant="title">
        Start with a color
      </AppText>
      <AppText color={colors.textSecondary} style={styles.subtitle}>
        See it in clothes, nail polish and fabric from many stores at once.
      </AppText>
      <View style={styles.tools}>
        <ToolButton
          description={
            tools.canAnalyze
              ? 'From a selfie, or a friend’s photo'
              : 'Available when you’re back online'
          }
          disabled={!tools.canAnalyze}
          icon={<DottedRingIcon size={26} />}
          onPress={tools.openAnalyze}
          title="Find my colors"
        />
        <ToolButton
          description="On the wheel, or from any photo"
          icon={<HueRingIcon size={26} />}
          onPress={tools.openPickColor}
          title="Pick a color"
        />
        <ToolButton
          description="A new shade with every tap"
          icon={<Icon icon={RefreshCw} />}
          onPress={tools.shopRandomColor}
          title="Random color"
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
