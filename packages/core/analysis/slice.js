import {createSlice, nanoid} from '@reduxjs/toolkit';

const IDLE_JOB = {
  id: null,
  status: 'idle',
  uploadProgress: 0,
  errorCode: null,
  result: null,
  measuredResult: null,
  pendingChanges: {},
  adjustmentStatus: 'idle',
  adjustmentErrorCode: null,
};

/**
 * `status` moves idle → uploading → analyzing → done or failed. `measuredResult` is the result
 * before any adjustment.
 */
export const analysisSlice = createSlice({
  name: 'analysis',
  initialState: IDLE_JOB,
  reducers: {
    /** Takes `{uri}` of a temporary file, which the saga deletes. */
    analysisStarted: {
      prepare: photo => ({payload: {id: nanoid(), photo}}),
      reducer: (_state, {payload: {id}}) => ({
        ...IDLE_JOB,
        id,
        status: 'uploading',
      }),
    },
    analysisRetried(state) {
      if (state.status === 'failed') {
        return {...IDLE_JOB, id: state.id, status: 'uploading'};
      }
    },
    uploadProgressed(state, {payload: fraction}) {
      if (state.status === 'uploading') {
        state.uploadProgress = fraction;
        state.status = fraction < 1 ? 'uploading' : 'analyzing';
      }
    },
    analysisSucceeded(state, {payload: result}) {
      state.status = 'done';
      state.result = result;
      state.measuredResult = result;
    },
    analysisFailed(state, {payload: errorCode}) {
      state.status = 'failed';
      state.errorCode = errorCode;
    },
    /** Cancels any request, and releases the photo and the result. */
    analysisReset: () => IDLE_JOB,
    /** Takes any of `skinHex`, `hairHex`, `eyeHex` and `season`. */
    adjustmentRequested(state, {payload: changes}) {
      // A new request cancels the previous one, so it also carries that one's changes.
      Object.assign(state.pendingChanges, changes);
      state.adjustmentStatus = 'loading';
      state.adjustmentErrorCode = null;
    },
    adjustmentSucceeded(state, {payload: result}) {
      state.pendingChanges = {};
      state.adjustmentStatus = 'idle';
      state.result = result;
    },
    adjustmentFailed(state, {payload: errorCode}) {
      state.pendingChanges = {};
      state.adjustmentStatus = 'failed';
      state.adjustmentErrorCode = errorCode;
    },
  },
  selectors: {selectAnalysisJob: state => state},
});

export const {
  analysisStarted,
  analysisRetried,
  uploadProgressed,
  analysisSucceeded,
  analysisFailed,
  analysisReset,
  adjustmentRequested,
  adjustmentSucceeded,
  adjustmentFailed,
} = analysisSlice.actions;
export const {selectAnalysisJob} = analysisSlice.selectors;
