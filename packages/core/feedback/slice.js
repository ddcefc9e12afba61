import {createSlice, nanoid} from '@reduxjs/toolkit';

import {mergeById} from '../storage/mergeById.js';
import {storedStateChanged, storedStateLoaded} from '../storage/slice.js';

export const MAX_FEEDBACK_LENGTH = 2000;

// The server refuses NUL and unpaired surrogates, which would stay in the queue forever.
// With the `u` flag, the range matches a surrogate only when it is unpaired.
const UNSENDABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function normalizeFeedback(text) {
  return text
    .slice(0, MAX_FEEDBACK_LENGTH)
    .replace(UNSENDABLE_CHARACTERS, '')
    .trim();
}

/** A message leaves the device, and the queue, once the server has stored it. */
export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState: {queue: []},
  reducers: {
    feedbackSubmitted: {
      prepare: text => ({
        payload: {id: nanoid(), text: normalizeFeedback(text)},
      }),
      reducer(state, {payload: feedback}) {
        if (feedback.text !== '') {
          state.queue.push(feedback);
        }
      },
    },
    feedbackSent(state, {payload: feedbackId}) {
      state.queue = state.queue.filter(({id}) => id !== feedbackId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storedStateLoaded, (state, {payload}) => {
        if (payload.feedback) {
          state.queue = mergeById(payload.feedback.queue, state.queue);
        }
      })
      .addCase(
        storedStateChanged,
        (state, {payload}) => payload.feedback ?? state,
      ),
  selectors: {selectFeedbackQueue: state => state.queue},
});

export const {feedbackSubmitted, feedbackSent} = feedbackSlice.actions;
export const {selectFeedbackQueue} = feedbackSlice.selectors;
