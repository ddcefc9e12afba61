import {useRef} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import {ToastContainerContext} from './components/useShowToast';
import {ConfigContext} from './services/ConfigContext';
import {ServicesContext} from './services/ServicesContext';
import StoreProvider from './store/StoreProvider';
import {colors} from './theme/theme';

export default function AppProviders({services, config, children}) {
  const toastContainerRef = useRef(null);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ConfigContext value={config}>
              <ToastContainerContext value={toastContainerRef}>
                <StoreProvider>
                  <ErrorBoundary>{children}</ErrorBoundary>
                </StoreProvider>
              </ToastContainerContext>
            </ConfigContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {backgroundColor: colors.surface, flex: 1},
});
