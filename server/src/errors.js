import { STATUS_BY_CODE } from '../../common/books/errors.js';

/** A refusal whose message is safe to show to the caller. */
export class ApiError extends Error {
  constructor(code, message, { retryAfterSeconds } = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
