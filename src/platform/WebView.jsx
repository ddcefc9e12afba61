import {isWebUrl} from '@huelark/core/links/webUrl';
import {useEffect} from 'react';
import {WebView as NativeWebView} from 'react-native-webview';

// The library passes any URL outside this list to Linking.openURL, which would
// let a page launch other apps. `shouldLoadRequest` does the filtering instead.
const ALL_ORIGINS = ['*'];

// Stores build payment and review widgets in frames with these schemes.
const INLINE_FRAME_PATTERN = /^(about|blob|data):/i;

// Bot protection serves a usable challenge page with these statuses.
const CHALLENGE_STATUS_CODES = [403, 429, 503];

// UIScrollView's normal rate. Unset, the rate is 0 and iOS ends a fling abruptly.
// Android's native prop accepts only a number, not the constant 'normal'.
const DECELERATION_RATE = 0.998;

function shouldLoadRequest({url, isTopFrame}) {
  return isWebUrl(url) || (!isTopFrame && INLINE_FRAME_PATTERN.test(url));
}

/**
 * Shows an http or https page. Its ref has `goBack()`.
 * Unmount it after `onError`: Android cannot reuse a web view whose process ended.
 */
export default function WebView({
  ref,
  url,
  style,
  onProgress,
  onNavigationChange,
  onError,
}) {
  // Android does not pass the initial URL through `shouldLoadRequest`.
  const isUrlAllowed = isWebUrl(url);

  useEffect(() => {
    if (!isUrlAllowed) {
      onError();
    }
  }, [isUrlAllowed, onError]);

  function handleLoadError(event) {
    // Suppresses the library's own error view.
    event.preventDefault();
    onError();
  }

  function handleHttpError({nativeEvent}) {
    if (!CHALLENGE_STATUS_CODES.includes(nativeEvent.statusCode)) {
      onError();
    }
  }

  if (!isUrlAllowed) {
    return null;
  }

  return (
    <NativeWebView
      ref={ref}
      source={{uri: url}}
      containerStyle={style}
      originWhitelist={ALL_ORIGINS}
      // Loads target="_blank" links in this view on Android, as iOS does.
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      decelerationRate={DECELERATION_RATE}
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
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
