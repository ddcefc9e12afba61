import {getTextColor} from '@huelark/core/color/contrast';
import {HEX_ERROR_MESSAGE} from '@huelark/core/color/hex';
import {getColorName} from '@huelark/core/color/names';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ModalFooter from '../../components/ModalFooter';
import Swatch from '../../components/Swatch';
import TextField from '../../components/TextField';
import useAnnouncement from '../../components/useAnnouncement';
import {
  colors,
  MAX_FONT_SCALE,
  radii,
  spacing,
  textStyles,
} from '../../theme/theme';

// Holds two lines of text, so that a longer name never resizes the wheel mid-drag.
const ROW_HEIGHT = 48;
// Fits the widest value, #DDDDDD, at the default text size.
const HEX_FIELD_WIDTH = 104;

/** The picked color and its button, which rise with the keyboard. */
export default function ColorFooter({pickedColor, isDisabled, onShop}) {
  const {colorHex, hexText, isHexValid, changeHexText} = pickedColor;
  const insets = useSafeAreaInsets();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const colorName = getColorName(colorHex);
  useAnnouncement(isHexValid ? null : HEX_ERROR_MESSAGE);

  function normalizeHexText() {
    if (isHexValid) {
      changeHexText(colorHex);
    }
  }

  return (
    <KeyboardStickyView offset={{opened: insets.bottom}}>
      <ModalFooter>
        <View style={[styles.row, {minHeight: ROW_HEIGHT * fontScale}]}>
          {isHexValid ? (
            <>
              <Swatch
                accessible
                aria-label={`${colorName}, ${colorHex}`}
                colorHex={colorHex}
                radius={radii.control}
                role="img"
                size={ROW_HEIGHT}
              />
              <AppText
                adjustsFontSizeToFit
                numberOfLines={2}
                style={styles.text}
                variant="price">
                {colorName}
              </AppText>
            </>
          ) : (
            <AppText
              aria-live="polite"
              color={colors.error}
              role="alert"
              style={styles.text}
              variant="footnote">
              {HEX_ERROR_MESSAGE}
            </AppText>
          )}
          <TextField
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            hasError={!isHexValid}
            keyboardType="ascii-capable"
            label="Hex code"
            onBlur={normalizeHexText}
            onChangeText={changeHexText}
            placeholder="#RRGGBB"
            selectTextOnFocus
            style={[styles.hexField, {width: HEX_FIELD_WIDTH * fontScale}]}
            value={hexText}
          />
        </View>
        <Button
          disabled={isDisabled || !isHexValid}
          fillColor={colorHex}
          label="Shop this color"
          onPress={onShop}
          style={styles.button}
          textColor={getTextColor(colorHex)}
        />
      </ModalFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
  hexField: {
    fontFamily: textStyles.bodyMedium.fontFamily,
    paddingHorizontal: spacing.xxs,
    textAlign: 'center',
  },
  button: {borderColor: colors.swatchHairline},
});
