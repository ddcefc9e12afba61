import {channel} from 'redux-saga';
import {
  call,
  getContext,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';

import {preparePhoto} from './preparePhoto.js';
import {
  adjustmentFailed,
  adjustmentRequested,
  adjustmentSucceeded,
  analysisFailed,
  analysisReset,
  analysisRetried,
  analysisStarted,
  analysisSucceeded,
  selectAnalysisJob,
  uploadProgressed,
} from './slice.js';
import {WARNINGS} from './warnings.js';
import {callApi} from '../api/effects.js';

export const ANALYSIS_TIMEOUT_MS = 30_000;

function* putUploadProgress(fraction) {
  yield put(uploadProgressed(fraction));
}

function* uploadPhoto(photo) {
  const progressChannel = channel();
  yield takeEvery(progressChannel, putUploadProgress);
  const response = yield call(
    callApi,
    'analyzePhoto',
    {photo, onProgress: progressChannel.put},
    ANALYSIS_TIMEOUT_MS,
  );
  progressChannel.close();
  return response;
}

function* analyzePhoto({payload}) {
  let photo;
  try {
    photo = yield call(
      preparePhoto,
      yield getContext('services'),
      payload.photo,
    );
  } catch {
    yield put(analysisFailed('unreadable_photo'));
    return;
  }

  for (;;) {
    const {data, error} = yield call(uploadPhoto, photo);
    if (!error) {
      yield put(analysisSucceeded(data));
      return;
    }
    yield put(analysisFailed(error.code));
    yield take(analysisRetried);
  }
}

function* adjustResult() {
  const {result, pendingChanges} = yield select(selectAnalysisJob);
  const {skinHex, hairHex, eyeHex} = result;
  const {data, error} = yield call(callApi, 'createPalette', {
    skinHex,
    hairHex,
    eyeHex,
    ...pendingChanges,
  });
  if (error) {
    yield put(adjustmentFailed(error.code));
    return;
  }

  // The photo's warnings still hold, except those about a swatch that the user corrected.
  const warnings = result.warnings.filter(code => {
    const swatchName = WARNINGS[code]?.swatchName;
    return !swatchName || data[swatchName] === result[swatchName];
  });
  yield put(adjustmentSucceeded({...data, warnings}));
}

function* runUntilReset(worker, action) {
  yield race([call(worker, action), take(analysisReset)]);
}

export function* watchAnalysis() {
  yield takeLatest(analysisStarted, runUntilReset, analyzePhoto);
  yield takeLatest(adjustmentRequested, runUntilReset, adjustResult);
}
