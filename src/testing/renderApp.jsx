import {renderWithProviders} from './renderWithProviders';
import RootNavigator from '../navigation/RootNavigator';

/** Renders the whole app at its first screen. See `renderWithProviders`. */
export function renderApp(options) {
  return renderWithProviders(<RootNavigator />, options);
}
