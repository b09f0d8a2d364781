export const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_range: 400,
  range_too_long: 400,
  export_too_large: 400,
  invalid_credentials: 401,
  session_expired: 401,
  not_a_member: 403,
  not_found: 404,
  too_many_attempts: 429,
  internal_error: 500,
  unavailable: 503,
};

/** A refusal whose message is safe to show to the caller. */
export class ApiError extends Error {
  constructor(code, message, { retryAfterSeconds } = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
