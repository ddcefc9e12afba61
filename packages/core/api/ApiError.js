/**
 * A failed request. `code` is the server's error code, or `network`, `timeout` or
 * `invalid_response`. The message never holds the URL or body, which carry user data.
 */
export class ApiError extends Error {
  constructor(code, {status, retryAfterMs = 0} = {}) {
    super(`API request failed: code=${code} status=${status ?? 'none'}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }

  /** `body` is not the API's error shape when a proxy or a captive portal replied. */
  static fromResponse({status, body, retryAfter}) {
    const fallbackCode = status === 429 ? 'rate_limited' : 'invalid_response';
    return new ApiError(body?.code ?? fallbackCode, {
      status,
      retryAfterMs: (Number(retryAfter) || 0) * 1000,
    });
  }
}
