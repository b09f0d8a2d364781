import { endSession, saveTokens, sessionStore, startSession } from '../services/session';
import { bearer, bodyOf, http, RequestError } from './http';

// The largest export over a slow mobile link takes far longer than a screen's figures may.
const CSV_TIMEOUT_MS = 300000;
const BYTE_ORDER_MARK = '\ufeff';

const isCurrent = (session) => session !== null && sessionStore.get().session === session;

export async function signIn(identifier, password) {
  await startSession(bodyOf(await http.post('/auth/login', { identifier, password }), 'refresh_token'));
}

export function signOut() {
  const { token } = sessionStore.get().session;
  // Offline, forgetting the tokens is all that can be done, and they expire on the server.
  http.post('/auth/logout', {}, { headers: bearer(token) }).catch(() => {});
  return endSession();
}

async function renew(session) {
  try {
    const reply = await http.post('/auth/refresh', { refresh_token: session.refresh_token });
    if (isCurrent(session)) await saveTokens(session, bodyOf(reply, 'refresh_token'));
  } finally {
    session.renewal = null;
  }
}

async function sendRenewing(session, config) {
  const send = () => http.request({ ...config, headers: bearer(session.token) });
  const tokenSent = session.token;
  try {
    return await send();
  } catch (error) {
    if (error.code !== 'session_expired' || !isCurrent(session)) throw error;
    // Requests refused together share one renewal; a straggler finds it already done.
    if (session.token === tokenSent) await (session.renewal ??= renew(session));
    return send();
  }
}

/** Whatever comes back for a sign-in that has since ended is treated as cancelled. */
async function authorised(config) {
  const { session } = sessionStore.get();
  try {
    const reply = isCurrent(session) && (await sendRenewing(session, config));
    if (isCurrent(session)) return reply;
  } catch (error) {
    if (isCurrent(session) && error.code !== 'session_expired') throw error;
    if (isCurrent(session)) await endSession({ expired: true });
  }
  throw new RequestError('cancelled');
}

export async function getJson({ path, params, expects }, { signal } = {}) {
  return bodyOf(await authorised({ url: path, params, signal }), expects);
}

export async function getCsv({ path, params }, { signal, onDownloadProgress }) {
  const config = {
    params: { ...params, format: 'csv' },
    timeout: CSV_TIMEOUT_MS,
    signal,
    onDownloadProgress,
  };
  const { data, headers } = await authorised({ url: path, ...config });
  if (!headers['content-type']?.startsWith('text/csv')) throw new RequestError('offline');
  // Decoding a reply as text drops the mark on most platforms, and Excel needs it to read UTF-8.
  return data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data;
}
