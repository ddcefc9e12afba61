import {useCallback, useRef, useState} from 'react';

import {convertHexToHsv, convertHsvToHex} from './hsv.js';
import {parseHex} from '../color/hex.js';

/**
 * Holds the color that the wheel, the sliders, the hex field and the photo edit.
 * `colorHex` is the last valid color.
 *
 * `changeHsv` and `changeHexText` pass each new color to the optional `onHsvChange`.
 * `syncHsv` does not: it is for a control that already shows that color.
 */
export default function usePickedColor(initialHex, onHsvChange) {
  const [hsv, setHsv] = useState(() => convertHexToHsv(initialHex));
  const [hexText, setHexText] = useState(initialHex);
  // Lets `changeHexText` read the hue and keep its identity during a gesture.
  const hueRef = useRef(hsv.hue);

  const syncHsv = useCallback((nextHsv, text = convertHsvToHex(nextHsv)) => {
    hueRef.current = nextHsv.hue;
    setHsv(nextHsv);
    setHexText(text);
  }, []);

  function changeHsv(components) {
    const nextHsv = {...hsv, ...components};
    syncHsv(nextHsv);
    onHsvChange?.(nextHsv);
  }

  const changeHexText = useCallback(
    text => {
      const hex = parseHex(text);
      if (hex) {
        const nextHsv = convertHexToHsv(hex, hueRef.current);
        syncHsv(nextHsv, text);
        onHsvChange?.(nextHsv);
      } else {
        setHexText(text);
      }
    },
    [onHsvChange, syncHsv],
  );

  return {
    colorHex: convertHsvToHex(hsv),
    hsv,
    hexText,
    isHexValid: parseHex(hexText) !== null,
    syncHsv,
    changeHsv,
    changeHexText,
  };
}
