import Unlink from 'lucide-react-native/icons/unlink';
import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import StateMessage from '../../components/StateMessage';
import TextButton from '../../components/TextButton';
import useOpenInBrowser from '../../components/useOpenInBrowser';
import {useServices} from '../../services/ServicesContext';
import {colors, drawingColors, spacing} from '../../theme/theme';

const INITIAL_PROGRESS = 0.08;

/** A seller's page with its progress bar and error state. `ref` is the web view. */
export default function SellerPage({ref, url, onNavigationChange = () => {}}) {
  const {WebView} = useServices();
  const openInBrowser = useOpenInBrowser();
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  function handleError() {
    setHasFailed(true);
    onNavigationChange({url, title: '', canGoBack: false});
  }

  function reloadPage() {
    setProgress(0);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <StateMessage
        actionLabel="Open in browser"
        colorHexes={drawingColors.muted}
        icon={Unlink}
        message="The store’s page isn’t responding here. It may work in your browser."
        onAction={() => openInBrowser(url)}
        title="This page didn’t load">
        <TextButton
          label="Try again"
          onPress={reloadPage}
          style={styles.retry}
        />
      </StateMessage>
    );
  }

  const percent = Math.round(Math.max(INITIAL_PROGRESS, progress) * 100);
  return (
    // Android draws edge to edge, so nothing resizes the page for its keyboard.
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.page}>
      <WebView
        onError={handleError}
        onNavigationChange={onNavigationChange}
        onProgress={setProgress}
        ref={ref}
        style={styles.page}
        url={url}
      />
      {progress < 1 && (
        <View
          accessible
          aria-label="Loading page"
          aria-valuemax={100}
          aria-valuemin={0}
          aria-valuenow={percent}
          role="progressbar"
          style={[styles.progress, {width: `${percent}%`}]}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  progress: {
    backgroundColor: colors.accent,
    height: 3,
    left: 0,
    position: 'absolute',
    top: 0,
  },
  retry: {marginTop: spacing.xs},
});
