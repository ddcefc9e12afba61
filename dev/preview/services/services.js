import Camera, {requestCamera} from './Camera';
import {pickPhoto} from './pickPhoto';
import {showSystemDialog} from './showSystemDialog';
import WebView from './WebView';
import {services as webServices} from '../../../web/src/services/services';

function getLinkUrl() {
  return location.pathname.startsWith('/c/') ? location.href : null;
}

/** Browser stand-ins for the adapters in src/platform, on top of the web version's own. */
export const services = {
  ...webServices,
  Camera,
  permissions: {
    requestCamera,
    openSettings: () =>
      showSystemDialog('System settings', 'A phone opens its Settings here.'),
  },
  photoLibrary: {pickPhoto},
  share: {shareLink: ({url}) => showSystemDialog('System share sheet', url)},
  clipboard: {copyText: text => navigator.clipboard?.writeText(text)},
  WebView,
  openSellerApp: async () => false,
  links: {
    getInitialUrl: async () => getLinkUrl(),
    subscribe(listener) {
      function handleNavigation() {
        const url = getLinkUrl();
        if (url) {
          listener(url);
        }
      }
      window.addEventListener('popstate', handleNavigation);
      return () => window.removeEventListener('popstate', handleNavigation);
    },
    async openInBrowser(url) {
      window.open(url, '_blank', 'noopener');
    },
  },
  haptics: {playImpact() {}},
  splashScreen: {hide() {}},
};
