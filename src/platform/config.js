import {TurboModuleRegistry} from 'react-native';

import appJson from '../../app.json';

const DEVELOPMENT_API_PORT = 8000;
const DEVELOPMENT_WEB_PORT = 5173;

/** @returns {{apiUrl: string, webUrl: string, version: string}} */
export function readConfig() {
  // Expo inlines these at bundle time, and only in this exact member syntax.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  const {version} = appJson.expo;

  if (__DEV__) {
    const hostname = getMetroHostname();
    return {
      apiUrl: apiUrl || `http://${hostname}:${DEVELOPMENT_API_PORT}`,
      webUrl: webUrl || `http://${hostname}:${DEVELOPMENT_WEB_PORT}`,
      version,
    };
  }

  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');
  }
  // In production the API's server also serves the web version.
  return {apiUrl, webUrl: webUrl || apiUrl, version};
}

// A device that loaded its bundle from Metro can reach that host's other ports.
function getMetroHostname() {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return new URL(scriptURL).hostname || 'localhost';
}
