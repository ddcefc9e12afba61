import {parseHex} from '@huelark/core/color/hex';
import {convertHexToHsv, convertHsvToHex} from '@huelark/core/picker/hsv';
import {useCallback, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';

/**
 * Holds the color that the wheel, the sliders, the hex field and the photo edit.
 *
 * The wheel draws from `sharedHsv` and writes to it on the UI thread, then calls
 * `syncHsv`. React state never flows back from there, so a busy JS thread cannot
 * pull a thumb away from the finger. `colorHex` is the last valid color.
 */
export default function usePickedColor(initialHex) {
  const [hsv, setHsv] = useState(() => convertHexToHsv(initialHex));
  const [hexText, setHexText] = useState(initialHex);
  const sharedHsv = useSharedValue(hsv);

  const syncHsv = useCallback(nextHsv => {
    setHsv(nextHsv);
    setHexText(convertHsvToHex(nextHsv));
  }, []);

  function changeHsv(components) {
    const nextHsv = {...hsv, ...components};
    sharedHsv.set(nextHsv);
    syncHsv(nextHsv);
  }

  const changeHexText = useCallback(
    text => {
      setHexText(text);
      const hex = parseHex(text);
      if (hex) {
        const nextHsv = convertHexToHsv(hex, sharedHsv.get().hue);
        sharedHsv.set(nextHsv);
        setHsv(nextHsv);
      }
    },
    [sharedHsv],
  );

  return {
    colorHex: convertHsvToHex(hsv),
    hsv,
    sharedHsv,
    hexText,
    isHexValid: parseHex(hexText) !== null,
    syncHsv,
    changeHsv,
    changeHexText,
  };
}
