import { bearer, bodyOf, http, RequestError } from './http';
import { endSession, saveRenewedTokens, sessionStore, startSession } from './session';

const isCurrent = (session) => session !== null && sessionStore.get().session === session;

export async function signIn(identifier, password) {
  const reply = await http.post('/auth/login', { identifier, password });
  await startSession(bodyOf(reply, 'refresh_token'));
}

async function renew(session) {
  const { tokens } = session;
  try {
    const reply = await http.post('/auth/refresh', { refresh_token: tokens.refresh_token });
    const renewedElsewhere = session.tokens !== tokens;
    if (isCurrent(session) && !renewedElsewhere)
      await saveRenewedTokens(session, bodyOf(reply, 'refresh_token'));
  } finally {
    session.renewal = null;
  }
}

async function sendRenewing(session, send) {
  const { tokens } = session;
  try {
    return await send(bearer(tokens.token));
  } catch (error) {
    if (error.code !== 'session_expired' || !isCurrent(session)) throw error;
  }
  // Requests refused together share one renewal; a straggler finds it already done.
  if (session.tokens === tokens) {
    session.renewal ??= renew(session);
    await session.renewal;
  }
  return send(bearer(session.tokens.token));
}

/**
 * Calls `send(headers)` as the signed-in user, and once more if the token had to be renewed.
 * Whatever comes back for a sign-in that has since ended is treated as cancelled.
 */
export async function sendSignedIn(send) {
  const { session } = sessionStore.get();
  if (!session) throw new RequestError('cancelled');
  try {
    const result = await sendRenewing(session, send);
    if (isCurrent(session)) return result;
  } catch (error) {
    if (isCurrent(session) && error.code !== 'session_expired') throw error;
    if (isCurrent(session)) await endSession({ expired: true });
  }
  throw new RequestError('cancelled');
}
