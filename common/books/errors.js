/** Every `code` that the API fails with, and its HTTP status. */
export const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_range: 400,
  range_too_long: 400,
  export_too_large: 400,
  wrong_password: 400,
  invalid_credentials: 401,
  session_expired: 401,
  not_a_member: 403,
  not_found: 404,
  too_many_attempts: 429,
  internal_error: 500,
  unavailable: 503,
};
