import {WARNINGS} from '@huelark/core/analysis/warnings';
import {getColorName} from '@huelark/core/color/names';
import {profileSaved, selectProfiles} from '@huelark/core/profiles/slice';
import {
  MAX_PROFILE_COUNT,
  PROFILE_LIMIT_MESSAGE,
} from '@huelark/core/profiles/thunks';
import {createJsonResponse} from '@huelark/core/testing/createFakeApi';
import {
  AUTUMN_PALETTE,
  createAnalysisResult,
  createProfile,
} from '@huelark/core/testing/factories';
import {act, screen} from '@testing-library/react-native';

import {renderRoute} from '../../testing/renderRoute';

async function analyzePhoto(resultOverrides) {
  const app = await renderRoute('Analyze');
  app.api.handlers['/analysis'] = () =>
    createJsonResponse(createAnalysisResult(resultOverrides));
  await app.press('Choose photo');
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

test('shows a warning in everyday words', async () => {
  await analyzePhoto({warnings: ['dim_light']});

  expect(screen.getByText(WARNINGS.dim_light.message)).toBeOnTheScreen();
});

test('shops all 12 colors without saving a profile', async () => {
  const {api, press, store} = await analyzePhoto();

  await press('Shop these colors');

  expect(api.getRequests('/products')[0].query.colors.split(',')).toHaveLength(
    12,
  );
  expect(selectProfiles(store.getState())).toEqual([]);
});

test('saves a friend under the typed name', async () => {
  const {press, store, user} = await renderRoute('Analyze');
  await press('A friend', 'radio');
  await user.type(screen.getByLabelText('Name (optional)'), 'Mom');
  await press('Choose photo');

  await press('Save');

  expect(selectProfiles(store.getState())).toMatchObject([
    {label: 'Mom', subject: 'friend'},
  ]);
  expect(screen.getByRole('button', {name: 'Saved'})).toBeDisabled();
});

test('refuses the 51st profile with a message', async () => {
  const {press, store} = await analyzePhoto();
  act(() => {
    for (let index = 0; index < MAX_PROFILE_COUNT; index += 1) {
      store.dispatch(profileSaved(createProfile({id: `profile-${index}`})));
    }
  });

  await press('Save');

  expect(screen.getByText(PROFILE_LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(selectProfiles(store.getState())).toHaveLength(MAX_PROFILE_COUNT);
});

describe('Adjust', () => {
  async function correctHair() {
    const app = await analyzePhoto();
    await app.press('Adjust');
    await app.press('Hair', 'tab');
    await app.press('Copper', 'radio');
    return app;
  }

  test('recomputes the result from a corrected swatch', async () => {
    const {api} = await correctHair();

    expect(api.getRequests('/palettes')[0].body.hairHex).toBe('#A8552A');
    expect(screen.getByRole('radio', {name: 'Copper'})).toBeChecked();
  });

  test('restores the measured swatch', async () => {
    const {api, press} = await correctHair();

    await press('From photo', 'radio');

    expect(api.getRequests('/palettes')[1].body.hairHex).toBe(
      createAnalysisResult().hairHex,
    );
  });

  test('applies a chosen season', async () => {
    const {press} = await analyzePhoto();
    await press('Adjust');
    await press('Season', 'tab');

    await press(/^Winter/, 'radio');

    expect(screen.getByRole('radio', {name: /^Winter/})).toBeChecked();
  });

  test('keeps the result and says so when the request fails', async () => {
    const {api, press} = await analyzePhoto();
    api.isReachable = false;
    await press('Adjust');

    await press('Sand', 'radio');

    expect(screen.getByText(/can’t reach Huelark/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: 'From photo'})).toBeChecked();
  });

  test('offers Save again after a saved result changes', async () => {
    const {press} = await analyzePhoto();
    await press('Save');
    await press('Adjust');

    await press('Sand', 'radio');
    await press('Done');

    expect(screen.getByRole('button', {name: 'Save'})).toBeEnabled();
  });
});
