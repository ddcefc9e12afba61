import {parseHex} from '@huelark/core/color/hex';
import {convertHexToHsv, convertHsvToHex} from '@huelark/core/picker/hsv';
import {useState} from 'react';

/** Holds the color that the wheel, the sliders, the hex field and the photo edit. */
export default function usePickedColor(initialHex) {
  const [hsv, setHsv] = useState(() => convertHexToHsv(initialHex));
  const [hexText, setHexText] = useState(initialHex);

  return {
    hsv,
    hexText,
    colorHex: convertHsvToHex(hsv),
    isHexValid: parseHex(hexText) !== null,

    changeHsv(components) {
      const nextHsv = {...hsv, ...components};
      setHsv(nextHsv);
      setHexText(convertHsvToHex(nextHsv));
    },

    changeHexText(text) {
      setHexText(text);
      const hex = parseHex(text);
      if (hex) {
        setHsv(convertHexToHsv(hex, hsv.hue));
      }
    },
  };
}
