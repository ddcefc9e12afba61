import {startSearch} from '@huelark/core/history/thunks';

import {renderApp} from './renderApp';

/** Renders the app on the results for `colors`. Also returns `searchColors(colors)`. */
export async function renderSearch(colors, options) {
  const app = await renderApp(options);
  const searchColors = nextColors =>
    app.dispatchAction(startSearch({colors: nextColors}));
  await searchColors(colors);
  return {...app, searchColors};
}
