import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';

const IFRAME_STYLE = {border: 0, flex: 1, width: '100%'};

/** A cross-origin iframe hides its title and history, so neither is reported. */
export default function WebView({ref, url, style, onProgress, onError}) {
  const handleError = useEffectEvent(() => onError());

  useImperativeHandle(ref, () => ({goBack() {}}));

  useEffect(() => {
    // An iframe reports no load failure, so a second request detects it.
    fetch(url, {mode: 'no-cors'}).catch(() => handleError());
  }, [url]);

  return (
    <View style={style}>
      <iframe
        onLoad={() => onProgress(1)}
        src={url}
        style={IFRAME_STYLE}
        title="Store page"
      />
    </View>
  );
}
