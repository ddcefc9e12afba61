import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import ToastProvider from './components/ToastProvider';
import {ConfigContext} from './services/ConfigContext';
import {ServicesContext} from './services/ServicesContext';
import StoreProvider from './store/StoreProvider';
import {colors} from './theme/theme';

export default function AppProviders({services, config, children}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ConfigContext value={config}>
              <ToastProvider>
                <StoreProvider>
                  <ErrorBoundary>{children}</ErrorBoundary>
                </StoreProvider>
              </ToastProvider>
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
