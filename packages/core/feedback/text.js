import {MAX_FEEDBACK_LENGTH} from './slice.js';

export const FEEDBACK_PROMPT = 'Missing a store, or a color looks off?';

export function describeQueue(queuedCount, isOnline) {
  if (queuedCount === 0) {
    return 'Sent. Thank you!';
  }
  const count = queuedCount === 1 ? '1 message' : `${queuedCount} messages`;
  return isOnline
    ? `Sending ${count}. We’ll keep trying until it arrives.`
    : `${count} saved, to send when you’re back online.`;
}

export function formatCharacterCount(text) {
  return `${text.length.toLocaleString()} / ${MAX_FEEDBACK_LENGTH.toLocaleString()}`;
}
