import {getHarmoniesTitle} from '@huelark/core/search/text';
import {useImperativeHandle, useRef, useState} from 'react';

import SchemePanel from './SchemePanel';
import Sheet from '../../components/Sheet';

/** The Scheme panel in a sheet. Open it with `ref.current.open(baseHex)`. */
export default function HarmoniesSheet({ref, onShopColors}) {
  const sheetRef = useRef(null);
  const [baseHex, setBaseHex] = useState(null);

  useImperativeHandle(ref, () => ({
    open(colorHex) {
      setBaseHex(colorHex);
      sheetRef.current.open();
    },
  }));

  // The search loads while the sheet slides away.
  function shopColors(colorHexes) {
    sheetRef.current.close();
    onShopColors(colorHexes);
  }

  return (
    <Sheet ref={sheetRef} title={baseHex && getHarmoniesTitle(baseHex)}>
      {baseHex && <SchemePanel baseHex={baseHex} onShopColors={shopColors} />}
    </Sheet>
  );
}
