import { create, isCancel } from 'axios';
import { apiAddress } from '../constants/apiAddress';

const TIMEOUT_MS = 15000;

/** `code` is the API's own, or `offline`, `server` or `cancelled`. */
export class RequestError extends Error {
  constructor(code, message = code) {
    super(message);
    this.code = code;
  }
}

export const isUnreachable = (error) => error.code === 'offline' || error.code === 'server';

const REFUSALS = new Set([
  'invalid_request',
  'invalid_range',
  'range_too_long',
  'export_too_large',
  'invalid_credentials',
  'session_expired',
  'not_a_member',
  'not_found',
  'too_many_attempts',
]);

function toRequestError(error) {
  if (isCancel(error)) return new RequestError('cancelled');
  const { status, data } = error.response ?? {};
  if (status >= 500 || (status === 429 && !data?.code)) return new RequestError('server');
  // A 401 or 403 without one of our codes comes from something in between, such as a Wi-Fi sign-in page.
  return REFUSALS.has(data?.code) ? new RequestError(data.code, data.message) : new RequestError('offline');
}

export const http = create({ baseURL: apiAddress, timeout: TIMEOUT_MS });

http.interceptors.response.use(undefined, (error) => Promise.reject(toRequestError(error)));

export const bearer = (token) => ({ Authorization: `Bearer ${token}` });

/** The body of a reply, which is ours only if it has the field `expects`. */
export function bodyOf({ data }, expects) {
  if (data?.[expects] === undefined) throw new RequestError('offline');
  return data;
}
