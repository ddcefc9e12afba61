import {listSliders} from '@huelark/core/picker/controls';
import {StyleSheet, View} from 'react-native';

import ColorSlider from './ColorSlider';
import ColorWheel from './ColorWheel';
import useLayoutSize from '../../components/useLayoutSize';
import {spacing} from '../../theme/theme';

const MAX_WHEEL_SIZE = 380;
const HUE_STEP = 10;
const HUE_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** The wheel takes the space that is left, so this tab never scrolls. */
export default function WheelTab({pickedColor}) {
  const {colorHex, hsv, sharedHsv, syncHsv, changeHsv} = pickedColor;
  const [area, handleLayout] = useLayoutSize();
  const hue = Math.round(hsv.hue);

  function stepHue({nativeEvent: {actionName}}) {
    const step = actionName === 'increment' ? HUE_STEP : -HUE_STEP;
    changeHsv({hue: (hue + step + 360) % 360});
  }

  return (
    <View style={styles.tab}>
      <View
        accessibilityActions={HUE_ACTIONS}
        accessible
        aria-label="Hue"
        aria-valuemax={360}
        aria-valuemin={0}
        aria-valuenow={hue}
        aria-valuetext={`${hue} degrees`}
        onAccessibilityAction={stepHue}
        onLayout={handleLayout}
        role="slider"
        style={styles.wheelArea}>
        {area && (
          <ColorWheel
            onChange={syncHsv}
            sharedHsv={sharedHsv}
            size={Math.min(area.width, area.height, MAX_WHEEL_SIZE)}
          />
        )}
      </View>
      <View>
        {listSliders(hsv).map(({component, label, percent, gradientHexes}) => (
          <ColorSlider
            gradientHexes={gradientHexes}
            key={component}
            label={label}
            onChange={value => changeHsv({[component]: value})}
            thumbHex={colorHex}
            value={percent}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    gap: spacing.xxs,
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  wheelArea: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    maxHeight: MAX_WHEEL_SIZE,
    minHeight: 0,
  },
});
