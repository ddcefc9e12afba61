import '@expo/metro-runtime';
import './mouseDrag';
import './phoneFrame';

import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import {registerRootComponent} from 'expo';
import {loadAsync} from 'expo-font';

import {services} from './services/services';

const query = new URLSearchParams(location.search);
const origin = `${location.protocol}//${location.hostname}`;

const config = {
  apiUrl:
    query.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? `${origin}:8000`,
  webUrl:
    query.get('web') ?? process.env.EXPO_PUBLIC_WEB_URL ?? `${origin}:5173`,
  version: 'Preview',
};

async function startPreview() {
  await Promise.all([
    LoadSkiaWeb({
      locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm'),
    }),
    loadAsync({
      'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
      'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
      'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
      'Inter-Bold': require('../../assets/fonts/Inter-Bold.ttf'),
    }),
  ]);
  // Skia binds to CanvasKit when it is imported, so the app is required late.
  const App = require('../../src/App').default;
  registerRootComponent(() => <App config={config} services={services} />);
}

startPreview();
