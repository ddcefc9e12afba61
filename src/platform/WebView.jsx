import {isWebUrl} from '@huelark/core/links/webUrl';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {WebView as NativeWebView} from 'react-native-webview';

// The library passes any URL outside this list to Linking.openURL, which would
// let a page launch other apps. `shouldLoadRequest` does the filtering instead.
const ALL_ORIGINS = ['*'];

// Stores build payment and review widgets in frames with these schemes.
const INLINE_FRAME_PATTERN = /^(about|blob|data):/i;

// Bot protection serves a usable challenge page with these statuses.
const CHALLENGE_STATUS_CODES = [403, 429, 503];

function shouldLoadRequest({url, isTopFrame}) {
  return isWebUrl(url) || (!isTopFrame && INLINE_FRAME_PATTERN.test(url));
}

/** Shows an http or https page. Its ref has `goBack()` and `reload()`. */
export default function WebView({
  ref,
  url,
  style,
  onProgress,
  onNavigationChange,
  onError,
}) {
  const nativeRef = useRef(null);
  const isTerminatedRef = useRef(false);
  const [instanceKey, setInstanceKey] = useState(0);
  // Android does not pass the first URL through `shouldLoadRequest`.
  const isUrlAllowed = isWebUrl(url);

  useEffect(() => {
    if (!isUrlAllowed) {
      onError?.();
    }
  }, [isUrlAllowed, onError]);

  useImperativeHandle(ref, () => ({
    goBack: () => nativeRef.current?.goBack(),
    reload() {
      if (isTerminatedRef.current) {
        // Android cannot reuse a web view whose render process has ended.
        isTerminatedRef.current = false;
        setInstanceKey(key => key + 1);
      } else {
        nativeRef.current?.reload();
      }
    },
  }));

  function handleLoadError(event) {
    // Suppresses the library's own error view.
    event.preventDefault();
    onError?.();
  }

  function handleHttpError({nativeEvent}) {
    if (!CHALLENGE_STATUS_CODES.includes(nativeEvent.statusCode)) {
      onError?.();
    }
  }

  function handleProcessTermination() {
    isTerminatedRef.current = true;
    onError?.();
  }

  if (!isUrlAllowed) {
    return null;
  }

  return (
    <NativeWebView
      key={instanceKey}
      ref={nativeRef}
      source={{uri: url}}
      containerStyle={style}
      originWhitelist={ALL_ORIGINS}
      // Loads target="_blank" links in this view on Android, as iOS does.
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      mediaCapturePermissionGrantType="deny"
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onLoadProgress={({nativeEvent}) => onProgress?.(nativeEvent.progress)}
      onNavigationStateChange={state =>
        onNavigationChange?.({
          url: state.url,
          title: state.title,
          canGoBack: state.canGoBack,
        })
      }
      onError={handleLoadError}
      onHttpError={handleHttpError}
      onContentProcessDidTerminate={handleProcessTermination}
      onRenderProcessGone={handleProcessTermination}
    />
  );
}
