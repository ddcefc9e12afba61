import {profileSaved, selectProfiles} from '@huelark/core/profiles/slice';
import {MAX_PROFILE_COUNT} from '@huelark/core/profiles/thunks';
import {createProfile} from '@huelark/core/testing/factories';
import {act, screen} from '@testing-library/react-native';

import {flushUpdates} from '../../testing/advanceTime';
import {pressAndroidBack, testOnAndroid} from '../../testing/androidBack';
import {renderRoute} from '../../testing/renderRoute';

const listLabels = store =>
  selectProfiles(store.getState()).map(profile => profile.label);

async function analyzePhoto({profileCount = 0} = {}) {
  const app = await renderRoute('Analyze');
  await app.pressByName('Choose photo');
  act(() => {
    for (let index = 0; index < profileCount; index += 1) {
      app.store.dispatch(
        profileSaved(createProfile({id: `${index}`, label: `Friend ${index}`})),
      );
    }
  });
  return app;
}

describe('an unsaved result', () => {
  test.each(['Close', 'Start over'])('asks to be saved on %s', async name => {
    const {pressByName} = await analyzePhoto();

    await pressByName(name);

    expect(screen.getByText('Save these colors?')).toBeOnTheScreen();
  });

  testOnAndroid('asks to be saved on the back button', async () => {
    await analyzePhoto();

    await pressAndroidBack();

    expect(screen.getByText('Save these colors?')).toBeOnTheScreen();
  });

  test('asks to be saved when a link arrives', async () => {
    const {services} = await analyzePhoto();

    act(() => services.links.emitUrl('https://huelark.example/c/CC9933'));
    await flushUpdates();

    expect(screen.getByText('Save these colors?')).toBeOnTheScreen();
  });

  test.each([
    ['Save to Profiles', ['Me']],
    ['Discard', []],
  ])('closes after "%s"', async (name, expectedLabels) => {
    const {pressByName, store} = await analyzePhoto();
    await pressByName('Close');

    await pressByName(name);

    expect(screen.getByText('Start with a color')).toBeOnTheScreen();
    expect(listLabels(store)).toEqual(expectedLabels);
  });

  test('returns to the form after Start over and Discard', async () => {
    const {pressByName} = await analyzePhoto();
    await pressByName('Start over');

    await pressByName('Discard');

    expect(screen.getByText('Who is it for?')).toBeOnTheScreen();
  });

  test('titles its search on Results', async () => {
    const {pressByName} = await analyzePhoto();

    await pressByName('Shop these colors');

    expect(screen.getByRole('heading', {name: 'My colors'})).toBeOnTheScreen();
  });

  test('can be saved from Results', async () => {
    const {pressByName, store} = await analyzePhoto();
    await pressByName('Shop these colors');

    await pressByName('Save palette');

    expect(listLabels(store)).toEqual(['Me']);
    expect(screen.queryByText('Save palette')).not.toBeOnTheScreen();
  });

  test('can be saved after it is reopened from History', async () => {
    const {pressByName, store, user} = await analyzePhoto();
    await pressByName('Shop these colors');
    await user.press(screen.getByText('History'));
    await flushUpdates();
    await pressByName(/^12 colors/);

    await pressByName('Save palette');

    expect(listLabels(store)).toEqual(['Me']);
  });
});

test('closes a saved result without a question', async () => {
  const {pressByName} = await analyzePhoto();
  await pressByName('Save');

  await pressByName('Close');

  expect(screen.getByText('Start with a color')).toBeOnTheScreen();
});

describe('at the profile limit', () => {
  const analyzeAtLimit = () => analyzePhoto({profileCount: MAX_PROFILE_COUNT});

  test('refuses the 51st profile with a message', async () => {
    const {pressByName, store} = await analyzeAtLimit();

    await pressByName('Save');

    expect(screen.getByText('No room to save another')).toBeOnTheScreen();
    expect(listLabels(store)).not.toContain('Me');
  });

  test('replaces a profile from Results', async () => {
    const {pressByName, store} = await analyzeAtLimit();
    await pressByName('Shop these colors');
    await pressByName('Save palette');

    await pressByName('Replace Friend 7');

    expect(listLabels(store)).toContain('Me');
    expect(screen.queryByText('Save palette')).not.toBeOnTheScreen();
  });

  test('offers to save again after Undo on Results', async () => {
    const {pressByName} = await analyzeAtLimit();
    await pressByName('Shop these colors');
    await pressByName('Save palette');
    await pressByName('Replace Friend 7');

    await pressByName('Undo');

    expect(screen.getByText('Save palette')).toBeOnTheScreen();
  });

  test('replaces the chosen profile', async () => {
    const {pressByName, store} = await analyzeAtLimit();
    await pressByName('Save');

    await pressByName('Replace Friend 7');

    expect(listLabels(store)).toContain('Me');
    expect(listLabels(store)).not.toContain('Friend 7');
  });

  test('restores the replaced profile on Undo', async () => {
    const {pressByName, store} = await analyzeAtLimit();
    const expectedLabels = listLabels(store).sort();
    await pressByName('Save');
    await pressByName('Replace Friend 7');

    await pressByName('Undo');

    expect(listLabels(store).sort()).toEqual(expectedLabels);
  });
});
