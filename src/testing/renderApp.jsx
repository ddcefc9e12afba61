import RootNavigator from '../navigation/RootNavigator';
import {renderWithProviders} from './renderWithProviders';

/** Renders the whole app at its first screen. See `renderWithProviders`. */
export function renderApp(options) {
  return renderWithProviders(<RootNavigator />, options);
}
