import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import App from './src/App';
import Camera from './src/platform/Camera';
import {copyText} from './src/platform/clipboard';
import {readConfig} from './src/platform/config';
import FatalErrorBoundary from './src/platform/crashReporter/FatalErrorBoundary';
import {installCrashReporter} from './src/platform/crashReporter/installCrashReporter';
import {deleteFile, deleteStalePhotos, readPhoto} from './src/platform/files';
import {playImpact} from './src/platform/haptics';
import {compressPhoto} from './src/platform/images/compressPhoto';
import * as links from './src/platform/links';
import {createNetwork} from './src/platform/network';
import {openSellerApp} from './src/platform/openSellerApp';
import {openSettings, requestCamera} from './src/platform/permissions';
import {pickPhoto} from './src/platform/photoLibrary';
import {shareLink} from './src/platform/share';
import {uploadPhoto} from './src/platform/uploadPhoto';
import WebView from './src/platform/WebView';

const crashReporter = installCrashReporter();
const config = readConfig();

const services = {
  Camera,
  WebView,
  clipboard: {copyText},
  crashReporter,
  files: {deleteFile, readPhoto},
  haptics: {playImpact},
  images: {compressPhoto},
  links,
  network: createNetwork(),
  openSellerApp,
  permissions: {openSettings, requestCamera},
  photoLibrary: {pickPhoto},
  share: {shareLink},
  splashScreen: {hide: SplashScreen.hide},
  storage: AsyncStorage,
  uploadPhoto,
};

function Root() {
  return (
    <FatalErrorBoundary>
      <App services={services} config={config} />
    </FatalErrorBoundary>
  );
}

SplashScreen.preventAutoHideAsync();
deleteStalePhotos();
registerRootComponent(Root);
