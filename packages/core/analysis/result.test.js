import {
  adjustmentRequested,
  analysisStarted,
  selectAnalysisJob,
} from './slice.js';
import {saveAnalysis, shopAnalysis} from './thunks.js';
import {selectHistoryEntries} from '../history/selectors.js';
import {selectProfiles} from '../profiles/slice.js';
import {createJsonResponse} from '../testing/createFakeApi.js';
import {createAnalysisResult} from '../testing/factories.js';
import {startTestStore} from '../testing/startTestStore.js';

async function startWithResult(overrides) {
  const app = await startTestStore();
  app.api.handlers['/analysis'] = () =>
    createJsonResponse(createAnalysisResult(overrides));
  await app.dispatchAction(analysisStarted({uri: 'file:///photo.jpg'}));
  return app;
}

test.each([
  ['self', 'Me'],
  ['friend', 'Friend'],
])('labels an unnamed %s profile "%s"', async (subject, label) => {
  const app = await startWithResult();

  await app.dispatchAction(saveAnalysis({subject, label: ' '}));

  expect(app.selectState(selectProfiles)).toMatchObject([{subject, label}]);
});

test('updates the saved profile when saved again after an adjustment', async () => {
  const app = await startWithResult();
  await app.dispatchAction(saveAnalysis({subject: 'self', label: ''}));
  await app.dispatchAction(adjustmentRequested({season: 'winter'}));

  await app.dispatchAction(saveAnalysis({subject: 'self', label: ''}));

  expect(app.selectState(selectProfiles)).toMatchObject([{season: 'winter'}]);
});

test('links the search to the profile once the result is saved', async () => {
  const app = await startWithResult();
  await app.dispatchAction(saveAnalysis({subject: 'friend', label: 'Mom'}));

  await app.dispatchAction(shopAnalysis());

  expect(app.selectState(selectHistoryEntries)[0].profile.label).toBe('Mom');
});

test('links an earlier search to a result that is saved later', async () => {
  const app = await startWithResult();
  await app.dispatchAction(shopAnalysis());

  await app.dispatchAction(saveAnalysis({subject: 'friend', label: 'Mom'}));

  expect(app.selectState(selectHistoryEntries)[0].profile.label).toBe('Mom');
});

test('clears only the warning about a corrected swatch', async () => {
  const app = await startWithResult({
    warnings: ['dim_light', 'hair_from_eyebrows'],
  });

  await app.dispatchAction(adjustmentRequested({hairHex: '#AA8855'}));

  expect(app.selectState(selectAnalysisJob).result.warnings).toEqual([
    'dim_light',
  ]);
});

test('keeps the result when an adjustment fails', async () => {
  const app = await startWithResult();
  app.api.isReachable = false;

  await app.dispatchAction(adjustmentRequested({season: 'winter'}));

  expect(app.selectState(selectAnalysisJob)).toMatchObject({
    adjustmentStatus: 'failed',
    result: {season: 'autumn'},
  });
});

test('keeps a correction that is still loading when the next is made', async () => {
  const app = await startWithResult();
  app.api.handlers['/palettes'] = () => new Promise(() => {});
  await app.dispatchAction(adjustmentRequested({hairHex: '#AA8855'}));

  await app.dispatchAction(adjustmentRequested({eyeHex: '#5580A8'}));

  expect(app.api.getRequests('/palettes')[1].body).toMatchObject({
    hairHex: '#AA8855',
    eyeHex: '#5580A8',
  });
});

test('keeps the measured result after a correction', async () => {
  const app = await startWithResult({hairHex: '#3A2A21'});

  await app.dispatchAction(adjustmentRequested({hairHex: '#AA8855'}));

  expect(app.selectState(selectAnalysisJob).measuredResult.hairHex).toBe(
    '#3A2A21',
  );
});
