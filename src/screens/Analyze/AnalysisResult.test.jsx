import {WARNINGS} from '@huelark/core/analysis/warnings';
import {getColorName} from '@huelark/core/color/names';
import {selectProfiles} from '@huelark/core/profiles/slice';
import {createJsonResponse} from '@huelark/core/testing/createFakeApi';
import {
  AUTUMN_PALETTE,
  createAnalysisResult,
} from '@huelark/core/testing/factories';
import {screen} from '@testing-library/react-native';

import {renderRoute} from '../../testing/renderRoute';

async function analyzePhoto(resultOverrides) {
  const app = await renderRoute('Analyze');
  app.api.handlers['/analysis'] = () =>
    createJsonResponse(createAnalysisResult(resultOverrides));
  await app.pressByName('Choose photo');
  return app;
}

test('explains the season in one sentence', async () => {
  await analyzePhoto();

  expect(screen.getByRole('heading', {name: 'Deep Autumn'})).toBeOnTheScreen();
  expect(screen.getByText(/warm undertone/)).toBeOnTheScreen();
});

test('names the three swatches and every palette color', async () => {
  await analyzePhoto();

  const labels = screen
    .getAllByRole('img')
    .map(swatch => swatch.props['aria-label']);
  expect(labels).toEqual([
    expect.stringMatching(/^Skin: /),
    expect.stringMatching(/^Hair: /),
    expect.stringMatching(/^Eyes: /),
    ...AUTUMN_PALETTE.map(getColorName),
  ]);
});

test('shows a warning as a sentence', async () => {
  await analyzePhoto({warnings: ['dim_light']});

  expect(screen.getByText(WARNINGS.dim_light.message)).toBeOnTheScreen();
});

test('shops all 12 colors without saving a profile', async () => {
  const {api, pressByName, store} = await analyzePhoto();

  await pressByName('Shop these colors');

  expect(api.getRequests('/products')[0].query.colors.split(',')).toHaveLength(
    12,
  );
  expect(selectProfiles(store.getState())).toEqual([]);
});

test('saves a friend under the typed name', async () => {
  const {pressByName, store, user} = await renderRoute('Analyze');
  await pressByName('A friend', 'radio');
  await user.type(screen.getByLabelText('Name (optional)'), 'Mom');
  await pressByName('Choose photo');

  await pressByName('Save');

  expect(selectProfiles(store.getState())).toMatchObject([
    {label: 'Mom', subject: 'friend'},
  ]);
  expect(screen.getByRole('button', {name: 'Saved'})).toBeDisabled();
});

describe('Adjust', () => {
  async function correctHair() {
    const app = await analyzePhoto();
    await app.pressByName('Adjust');
    await app.pressByName('Hair', 'tab');
    await app.pressByName('Copper', 'radio');
    return app;
  }

  test('recomputes the result from a corrected swatch', async () => {
    const {api} = await correctHair();

    expect(api.getRequests('/palettes')[0].body.hairHex).toBe('#A8552A');
    expect(screen.getByRole('radio', {name: 'Copper'})).toBeChecked();
  });

  test('restores the measured swatch', async () => {
    const {api, pressByName} = await correctHair();

    await pressByName('From photo', 'radio');

    expect(api.getRequests('/palettes')[1].body.hairHex).toBe(
      createAnalysisResult().hairHex,
    );
  });

  test('applies a chosen season', async () => {
    const {pressByName} = await analyzePhoto();
    await pressByName('Adjust');
    await pressByName('Season', 'tab');

    await pressByName(/^Winter/, 'radio');

    expect(screen.getByRole('radio', {name: /^Winter/})).toBeChecked();
  });

  test('keeps the result and says so when the request fails', async () => {
    const {api, pressByName} = await analyzePhoto();
    api.isReachable = false;
    await pressByName('Adjust');

    await pressByName('Sand', 'radio');

    expect(screen.getByText(/can’t reach Huelark/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: 'From photo'})).toBeChecked();
  });

  test('offers Save again after a saved result changes', async () => {
    const {pressByName} = await analyzePhoto();
    await pressByName('Save');
    await pressByName('Adjust');

    await pressByName('Sand', 'radio');
    await pressByName('Done');

    expect(screen.getByRole('button', {name: 'Save'})).toBeEnabled();
  });
});
