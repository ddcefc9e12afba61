import {profileDeleted, selectProfiles} from './slice.js';
import {
  renameProfile,
  replaceProfile,
  saveProfile,
  shopProfile,
} from './thunks.js';
import {selectHistoryEntries} from '../history/selectors.js';
import {startSearch} from '../history/thunks.js';
import {selectDepartment} from '../settings/slice.js';
import {chooseDepartment} from '../settings/thunks.js';
import {createProfile} from '../testing/factories.js';
import {startTestStore} from '../testing/startTestStore.js';

async function startWithProfiles(profileCount) {
  const app = await startTestStore();
  for (let day = 1; day <= profileCount; day += 1) {
    const createdAt = new Date(2027, 0, day).toISOString();
    await app.dispatchAction(
      saveProfile(createProfile({id: `profile-${day}`, createdAt})),
    );
  }
  return app;
}

test('refuses the 51st profile and drops none', async () => {
  const app = await startWithProfiles(50);
  const profiles = app.selectState(selectProfiles);

  const isSaved = await app.dispatchAction(
    saveProfile(createProfile({id: 'profile-51'})),
  );

  expect(isSaved).toBe(false);
  expect(app.selectState(selectProfiles)).toBe(profiles);
});

test('replaces a profile at the limit', async () => {
  const app = await startWithProfiles(50);
  const [oldProfile, ...otherProfiles] = app.selectState(selectProfiles);
  const newProfile = {...oldProfile, id: 'profile-51'};

  await app.dispatchAction(replaceProfile(oldProfile, newProfile));

  expect(app.selectState(selectProfiles)).toEqual([
    newProfile,
    ...otherProfiles,
  ]);
});

test('restores a deleted profile at its index', async () => {
  const app = await startWithProfiles(3);
  const profiles = app.selectState(selectProfiles);
  await app.dispatchAction(profileDeleted(profiles[1].id));

  await app.dispatchAction(saveProfile(profiles[1]));

  expect(app.selectState(selectProfiles)).toEqual(profiles);
});

test('keeps the history entry of a deleted profile, without the link', async () => {
  const app = await startWithProfiles(1);
  await app.dispatchAction(shopProfile('profile-1'));

  await app.dispatchAction(profileDeleted('profile-1'));

  expect(app.selectState(selectHistoryEntries)).toMatchObject([
    {search: {kind: 'palette'}, profile: null},
  ]);
});

test.each([
  ['  Mom \n', 'Mom'],
  ['   ', 'Me'],
  ['a'.repeat(41), 'a'.repeat(40)],
])('renames to %j as %j', async (text, expected) => {
  const app = await startWithProfiles(1);

  await app.dispatchAction(renameProfile('profile-1', text));

  expect(app.selectState(selectProfiles)[0].label).toBe(expected);
});

test('returns to the department that the profile was last shopped with', async () => {
  const app = await startWithProfiles(1);
  await app.dispatchAction(shopProfile('profile-1'));
  await app.dispatchAction(chooseDepartment('men'));
  await app.dispatchAction(startSearch({colors: ['#3366CC']}));
  await app.dispatchAction(chooseDepartment('kids'));

  await app.dispatchAction(shopProfile('profile-1'));

  expect(app.selectState(selectDepartment)).toBe('men');
});
