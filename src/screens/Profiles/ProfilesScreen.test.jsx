import {profileSaved, selectProfiles} from '@huelark/core/profiles/slice';
import {
  MAX_PROFILE_COUNT,
  PROFILE_LIMIT_MESSAGE,
} from '@huelark/core/profiles/thunks';
import {createProfile} from '@huelark/core/testing/factories';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {flushUpdates} from '../../testing/advanceTime';
import {renderRoute} from '../../testing/renderRoute';

const getNameField = () => screen.getByLabelText('Palette name');

function createProfilesToLimit() {
  return Array.from({length: MAX_PROFILE_COUNT}, (_, index) =>
    createProfile({id: `other-${index}`}),
  );
}

function saveProfiles(store, profiles) {
  act(() => {
    profiles.forEach(profile => store.dispatch(profileSaved(profile)));
  });
}

async function openProfiles(profiles = [createProfile({label: 'Mom'})]) {
  const app = await renderRoute('Profiles');
  saveProfiles(app.store, profiles);
  await flushUpdates();
  return app;
}

async function deleteProfile(label) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await flushUpdates();
}

test('links to Analyze from the empty state', async () => {
  const {pressByName} = await openProfiles([]);

  await pressByName('Analyze a photo');

  expect(screen.getByText('Who is it for?')).toBeOnTheScreen();
});

test('shows the season and the date of a profile', async () => {
  jest.setSystemTime(new Date(2027, 5, 1));

  await openProfiles([
    createProfile({createdAt: new Date(2027, 0, 10).toISOString()}),
  ]);

  expect(screen.getByText('Deep Autumn · Jan 10')).toBeOnTheScreen();
});

test('shops the palette of a tapped profile', async () => {
  const {pressByName} = await openProfiles();

  await pressByName(/^Mom,/);

  expect(screen.getByText('Item 1 in B04E22')).toBeOnTheScreen();
});

test('titles the search with the label of the profile', async () => {
  const {pressByName} = await openProfiles();

  await pressByName(/^Mom,/);

  expect(screen.getByRole('heading', {name: 'Mom’s colors'})).toBeOnTheScreen();
});

test.each(['submitEditing', 'blur'])(
  'renames a profile on %s',
  async eventName => {
    const {pressByName} = await openProfiles();
    await pressByName('Rename Mom');

    fireEvent.changeText(getNameField(), '  Mother ');
    fireEvent(getNameField(), eventName);

    expect(screen.getByRole('button', {name: /^Mother,/})).toBeOnTheScreen();
  },
);

test('limits the name field to 40 characters', async () => {
  const {pressByName} = await openProfiles();

  await pressByName('Rename Mom');

  expect(getNameField()).toHaveProp('maxLength', 40);
});

test('keeps the name when the new one is blank', async () => {
  const {pressByName} = await openProfiles();
  await pressByName('Rename Mom');

  fireEvent.changeText(getNameField(), '   ');
  await pressByName('Save name');

  expect(screen.getByText('Mom')).toBeOnTheScreen();
});

test('restores a deleted profile on Undo', async () => {
  const {pressByName} = await openProfiles();
  await deleteProfile(/^Mom,/);

  await pressByName('Undo');

  expect(screen.getByRole('button', {name: /^Mom,/})).toBeOnTheScreen();
});

test('refuses Undo once the limit has been reached again', async () => {
  const {pressByName, store} = await openProfiles();
  await deleteProfile(/^Mom,/);
  saveProfiles(store, createProfilesToLimit());

  await pressByName('Undo');

  expect(selectProfiles(store.getState())).toHaveLength(MAX_PROFILE_COUNT);
  // Once above the list, and once in the toast.
  expect(screen.getAllByText(PROFILE_LIMIT_MESSAGE)).toHaveLength(2);
});

test('says when the limit is reached', async () => {
  await openProfiles(createProfilesToLimit());

  expect(screen.getByText(PROFILE_LIMIT_MESSAGE)).toBeOnTheScreen();
});
