import {screen} from '@testing-library/react-native';

import {flushUpdates} from './advanceTime';
import {renderApp} from './renderApp';

/**
 * Renders the app and opens a tab or a tool by the label of its button. Also
 * returns `pressByName(name, role = 'button')`, which waits for the press's effects.
 */
export async function renderRoute(label, options) {
  const app = await renderApp(options);
  async function pressByName(name, role = 'button') {
    await app.user.press(screen.getByRole(role, {name}));
    await flushUpdates();
  }
  await pressByName(new RegExp(`^${label}`), /^(button|tab)$/);
  return {...app, pressByName};
}
