import {isWebUrl} from '@huelark/core/links/webUrl';
import {requireNativeModule} from 'expo';

/**
 * Opens `url` in the installed app that claims it, and never in a browser.
 * The native side is in modules/seller-app.
 *
 * @returns {Promise<boolean>} Whether an app opened.
 */
export async function openSellerApp(url) {
  return isWebUrl(url) && requireNativeModule('SellerApp').openUrl(url);
}
