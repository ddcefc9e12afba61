import {fireEvent, screen} from '@testing-library/react-native';

import {flushUpdates} from '../src/testing/advanceTime';
import {renderRoute} from '../src/testing/renderRoute';

const PROFILE_NAME = /^Me, Deep Autumn/;

async function saveAndShopSelfie() {
  const app = await renderRoute('Analyze');
  await app.user.type(screen.getByLabelText('Name (optional)'), 'Me');
  await app.pressByName('Take selfie');
  fireEvent(screen.getByTestId('camera'), 'ready');
  await app.pressByName('Take photo');
  await app.pressByName('Save');
  await app.pressByName('Shop these colors');
  await app.user.press(screen.getByText('Profiles'));
  return app;
}

async function deleteProfile() {
  fireEvent(screen.getByLabelText(PROFILE_NAME), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await flushUpdates();
}

test('lists a saved selfie in Profiles', async () => {
  await saveAndShopSelfie();

  expect(screen.getByRole('button', {name: PROFILE_NAME})).toBeOnTheScreen();
});

test('removes a deleted profile from Profiles', async () => {
  await saveAndShopSelfie();

  await deleteProfile();

  expect(screen.getByText('No saved palettes yet')).toBeOnTheScreen();
});

test('keeps the search of a deleted profile in History, without its name', async () => {
  const {user} = await saveAndShopSelfie();

  await deleteProfile();
  await user.press(screen.getByText('History'));
  await flushUpdates();

  expect(screen.getByText('12 colors')).toBeOnTheScreen();
  expect(screen.queryByText('My colors')).not.toBeOnTheScreen();
});
