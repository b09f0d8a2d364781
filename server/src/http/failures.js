import { isDiskFull, isOutage } from '../db/outage.js';
import { ApiError } from '../errors.js';
import { describeValidation } from './validation.js';

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError('invalid_request', describeValidation(request, error));
  if (error.statusCode === 403 || error.statusCode === 404) return noSuchRoute();
  // Fastify's own refusals: an oversized or unreadable body, a malformed address.
  if (error.statusCode < 500) return new ApiError('invalid_request', error.message);

  // Only these fields: a database error's other fields can quote the values of a row.
  const cause = { code: error.code, message: error.message };
  if (isDiskFull(error)) {
    request.log.error({ cause }, 'disk full');
    return new ApiError(
      'unavailable',
      "The server's disk is full. Nothing is lost; ask for space to be freed.",
    );
  }
  if (isOutage(error)) {
    request.log.warn({ cause }, 'database unavailable');
    return new ApiError('unavailable', 'The database is not answering. Try again shortly.');
  }
  request.log.error({ cause, stack: error.stack }, 'request failed');
  return new ApiError('internal_error', 'Something went wrong on the server.');
}

function noSuchRoute() {
  return new ApiError('not_found', 'There is nothing at this address.');
}

/** Every failure leaves as `{code, message}`. */
export function sendFailure(error, request, reply) {
  const { status, code, message, retryAfterSeconds } = toApiError(error, request);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.code(status).header('cache-control', 'no-store').send({ code, message });
}

export const sendNotFound = (request, reply) => sendFailure(noSuchRoute(), request, reply);
