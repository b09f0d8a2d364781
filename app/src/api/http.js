import { create, isCancel } from 'axios';
import { apiAddress } from '../constants/apiAddress';

const TIMEOUT_MS = 15000;

/**
 * `code` is the API's own (common/books/errors.js), or one of the app's: `offline`, `server`,
 * `cancelled`, `deleted` or `books_changing`.
 */
export class RequestError extends Error {
  name = 'RequestError';

  constructor(code, message = code) {
    super(message);
    this.code = code;
  }
}

export const isUnreachable = (error) => error.code === 'offline' || error.code === 'server';

/** The error for a reply that is no success. Without a status, nothing answered at all. */
export function replyError(status, body) {
  if (status >= 500) return new RequestError('server');
  // Any code counts, since a newer server may refuse for a reason that this app has not heard of.
  const isFromOurServer = typeof body?.code === 'string' && typeof body.message === 'string';
  if (isFromOurServer) return new RequestError(body.code, body.message);
  // Otherwise something in between answered: a proxy that is busy, or a Wi-Fi sign-in page.
  return new RequestError(status === 429 ? 'server' : 'offline');
}

export const http = create({ baseURL: apiAddress, timeout: TIMEOUT_MS });

http.interceptors.response.use(undefined, (error) => {
  if (isCancel(error)) throw new RequestError('cancelled');
  throw replyError(error.response?.status, error.response?.data);
});

export const bearer = (token) => ({ Authorization: `Bearer ${token}` });

/** The body of a reply, which is ours only if it has the field `expects`. */
export function bodyOf({ data }, expects) {
  if (data?.[expects] === undefined) throw new RequestError('offline');
  return data;
}

/** Only a 204 counts as done, since a Wi-Fi sign-in page answers 200. */
export const postExpectingNoContent = (path, body, headers) =>
  http.post(path, body, { headers, validateStatus: (status) => status === 204 });
