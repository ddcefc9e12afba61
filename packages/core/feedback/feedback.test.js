import {
  feedbackSubmitted,
  normalizeFeedback,
  selectFeedbackQueue,
} from './slice.js';
import {createJsonResponse} from '../testing/createFakeApi.js';
import {createFakeNetwork} from '../testing/createFakeNetwork.js';
import {advanceTime, startTestStore} from '../testing/startTestStore.js';

const listSentBodies = app =>
  app.api.getRequests('/feedback').map(request => request.body);

test('sends queued feedback once when the network returns', async () => {
  const app = await startTestStore({network: createFakeNetwork(false)});
  await app.dispatchAction(feedbackSubmitted('More yarn, please'));

  app.services.network.setIsOnline(true);
  await advanceTime(60_000);

  expect(listSentBodies(app)).toEqual([
    {id: expect.any(String), text: 'More yarn, please'},
  ]);
});

test('sends feedback that was queued before a restart', async () => {
  const offlineApp = await startTestStore({network: createFakeNetwork(false)});
  await offlineApp.dispatchAction(feedbackSubmitted('More yarn, please'));
  offlineApp.stop();

  const app = await startTestStore({storage: offlineApp.services.storage});

  expect(listSentBodies(app)).toMatchObject([{text: 'More yarn, please'}]);
});

test('retries with the same id after a server error', async () => {
  const app = await startTestStore();
  app.api.handlers['/feedback'] = () =>
    createJsonResponse({code: 'database_unavailable'}, {status: 503});
  await app.dispatchAction(feedbackSubmitted('Hello'));

  await advanceTime(2_000);

  const [feedback] = app.selectState(selectFeedbackQueue);
  expect(listSentBodies(app)).toEqual([feedback, feedback]);
});

test('ignores blank feedback', async () => {
  const app = await startTestStore();

  await app.dispatchAction(feedbackSubmitted('  \n'));

  expect(listSentBodies(app)).toEqual([]);
});

test.each([
  ['keeps emoji', 'Love it 💙', 'Love it 💙'],
  ['removes NUL', 'a\0b', 'ab'],
  [
    'removes an emoji cut at the limit',
    `${'a'.repeat(1999)}💙`,
    'a'.repeat(1999),
  ],
])('%s', (_name, text, expected) => {
  expect(normalizeFeedback(text)).toBe(expected);
});
