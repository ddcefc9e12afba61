const MESSAGES_BY_CODE = {
  network: 'We can’t reach Huelark. Check your connection.',
  timeout: 'This is taking too long. Check your connection and try again.',
  rate_limited: 'That’s a lot of requests at once. Try again in a minute.',
};

/** Returns the cause of a failed request in the shopper's words. */
export function getRequestErrorMessage(errorCode) {
  return (
    MESSAGES_BY_CODE[errorCode] ??
    'Something went wrong on our side. Try again in a moment.'
  );
}
