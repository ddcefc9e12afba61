export class ApiError extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function createValidationError(parameter, value, expectation) {
  return new ApiError(
    422,
    'invalid_request',
    `${parameter}: expected ${expectation}, got ${JSON.stringify(value)}`,
  );
}

export function assertOneOf(parameter, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw createValidationError(
      parameter,
      value,
      `one of ${allowedValues.join(', ')}`,
    );
  }
}

/** Express error handler that replies in the API's error shape. */
export function sendError(error, request, response, _next) {
  if (error instanceof ApiError) {
    const {status, code, message} = error;
    return response.status(status).json({code, message});
  }
  // body-parser marks a malformed request with a 4xx status.
  const isClientError = error.status < 500;
  response.status(isClientError ? 422 : 500).json({
    code: isClientError ? 'invalid_request' : 'internal_error',
    message: error.message,
  });
}
