import {
  analysisReset,
  analysisRetried,
  analysisStarted,
  selectAnalysisJob,
} from './slice.js';
import {createJsonResponse} from '../testing/createFakeApi.js';
import {advanceTime, startTestStore} from '../testing/startTestStore.js';

const PHOTO = {uri: 'file:///original.jpg'};

const HANDLERS = {
  noFace: () => createJsonResponse({code: 'no_face'}, {status: 422}),
  noReply: () => new Promise(() => {}),
  gatewayError: () => new Response('Bad Gateway', {status: 502}),
};

async function startAnalysis(handler) {
  const app = await startTestStore();
  const defaultHandler = app.api.handlers['/analysis'];
  app.api.handlers['/analysis'] = handler ?? defaultHandler;
  await app.dispatchAction(analysisStarted(PHOTO));
  app.api.handlers['/analysis'] = defaultHandler;
  return app;
}

test('ends done with the result', async () => {
  const app = await startAnalysis();

  expect(app.selectState(selectAnalysisJob)).toMatchObject({
    status: 'done',
    result: {season: 'autumn'},
  });
});

test.each([
  [0.5, 'uploading'],
  [1, 'analyzing'],
])('at upload progress %d is %s', async (fraction, expectedStatus) => {
  const app = await startAnalysis(HANDLERS.noReply);

  app.api.getRequests('/analysis')[0].onProgress(fraction);

  expect(app.selectState(selectAnalysisJob).status).toBe(expectedStatus);
});

test.each([
  ['noFace', 'no_face'],
  ['gatewayError', 'invalid_response'],
])('fails on %s with code %s', async (handlerName, errorCode) => {
  const app = await startAnalysis(HANDLERS[handlerName]);

  expect(app.selectState(selectAnalysisJob)).toMatchObject({
    status: 'failed',
    errorCode,
  });
});

test('times out after 30 seconds', async () => {
  const app = await startAnalysis(HANDLERS.noReply);

  await advanceTime(29_999);
  const earlyErrorCode = app.selectState(selectAnalysisJob).errorCode;
  await advanceTime(1);

  expect([
    earlyErrorCode,
    app.selectState(selectAnalysisJob).errorCode,
  ]).toEqual([null, 'timeout']);
});

test('resends the photo on retry', async () => {
  const app = await startAnalysis(HANDLERS.gatewayError);

  await app.dispatchAction(analysisRetried());

  expect(app.selectState(selectAnalysisJob).status).toBe('done');
});

test('aborts the upload on reset', async () => {
  const app = await startAnalysis(HANDLERS.noReply);

  await app.dispatchAction(analysisReset());

  expect(app.api.getRequests('/analysis')[0].signal.aborted).toBe(true);
});

test('deletes both temporary files before the server replies', async () => {
  const app = await startAnalysis(HANDLERS.noReply);

  expect(app.services.files.deleteFile.mock.calls).toEqual([
    [PHOTO.uri],
    ['file:///small.jpg'],
  ]);
});

test('deletes the original when compression fails', async () => {
  const app = await startTestStore();
  app.services.images.compressPhoto.mockRejectedValue(new Error('Corrupt'));

  await app.dispatchAction(analysisStarted(PHOTO));

  expect(app.services.files.deleteFile.mock.calls).toEqual([[PHOTO.uri]]);
});

test('deletes the compressed copy when reset during compression', async () => {
  const app = await startTestStore();
  let finishCompression;
  app.services.images.compressPhoto.mockReturnValue(
    new Promise(resolve => {
      finishCompression = resolve;
    }),
  );
  await app.dispatchAction(analysisStarted(PHOTO));
  await app.dispatchAction(analysisReset());

  finishCompression({uri: 'file:///late.jpg'});
  await advanceTime();

  expect(app.services.files.deleteFile).toHaveBeenCalledWith(
    'file:///late.jpg',
  );
});
