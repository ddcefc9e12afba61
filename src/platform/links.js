import {isWebUrl} from '@huelark/core/links/webUrl';
import {Linking} from 'react-native';

export function getInitialUrl() {
  return Linking.getInitialURL();
}

export function subscribe(listener) {
  const subscription = Linking.addEventListener('url', ({url}) =>
    listener(url),
  );
  return () => subscription.remove();
}

export async function openInBrowser(url) {
  if (!isWebUrl(url)) {
    throw new TypeError(`url must be an http or https URL, received "${url}"`);
  }
  await Linking.openURL(url);
}
