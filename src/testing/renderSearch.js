import {startSearch} from '@huelark/core/history/thunks';

import {renderApp} from './renderApp';

/** Renders the app on the results for `colors`. Also returns `search(colors)`. */
export async function renderSearch(colors, options) {
  const app = await renderApp(options);
  const search = nextColors =>
    app.dispatchAction(startSearch({colors: nextColors}));
  await search(colors);
  return {...app, search};
}
