import {postFormData} from '@huelark/core/api/postFormData';

import Camera, {requestCamera} from './Camera';
import {compressPhoto, pickPhoto, readPhoto} from './photos';
import {showSystemDialog} from './showSystemDialog';
import WebView from './WebView';

function subscribeToWindow(eventTypes, listener) {
  const controller = new AbortController();
  for (const eventType of eventTypes) {
    window.addEventListener(eventType, listener, {signal: controller.signal});
  }
  return () => controller.abort();
}

function getLinkUrl() {
  return location.pathname.startsWith('/c/') ? location.href : null;
}

/** Browser stand-ins for the adapters in src/platform. */
export const services = {
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  network: {
    subscribe(listener) {
      const notify = () => listener(navigator.onLine);
      notify();
      return subscribeToWindow(['online', 'offline'], notify);
    },
  },
  Camera,
  permissions: {
    requestCamera,
    openSettings: () =>
      showSystemDialog('System settings', 'A phone opens its Settings here.'),
  },
  photoLibrary: {pickPhoto},
  images: {compressPhoto},
  files: {readPhoto, deleteFile: async uri => URL.revokeObjectURL(uri)},
  uploadPhoto({photo, ...request}) {
    const formData = new FormData();
    formData.append('photo', photo, 'photo.jpg');
    return postFormData({...request, formData});
  },
  share: {shareLink: ({url}) => showSystemDialog('System share sheet', url)},
  clipboard: {copyText: text => navigator.clipboard?.writeText(text)},
  WebView,
  openSellerApp: async () => false,
  links: {
    getInitialUrl: async () => getLinkUrl(),
    subscribe: listener =>
      subscribeToWindow(['popstate'], () => {
        const url = getLinkUrl();
        if (url) {
          listener(url);
        }
      }),
    async openInBrowser(url) {
      window.open(url, '_blank', 'noopener');
    },
  },
  haptics: {playImpact() {}},
  crashReporter: {recordError: error => console.error(error)},
  splashScreen: {hide() {}},
};
