import useShowToast from './useShowToast';
import {useServices} from '../services/ServicesContext';

/** Returns `openInBrowser(url)`, which opens the system browser. */
export default function useOpenInBrowser() {
  const {links} = useServices();
  const showToast = useShowToast();

  return url =>
    links
      .openInBrowser(url)
      .catch(() => showToast('We couldn’t open your browser.'));
}
