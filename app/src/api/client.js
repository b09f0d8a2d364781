import { otherTabs } from '../offline/otherTabs';
import { bearer, bodyOf, http, postExpectingNoContent, RequestError } from './http';
import { adoptSavedTokens, endSession, saveRenewedTokens, sessionStore, startSession } from './session';

// Tokens that come from another tab may have expired too, so one more attempt is not enough.
const MAX_ATTEMPTS = 4;

const isCurrent = (session) => session !== null && sessionStore.get().session === session;

/** Unless `keep` is true, a sign-in in a browser ends with its tab. */
export async function signIn(identifier, password, { keep }) {
  const reply = await http.post('/auth/login', { identifier, password });
  await startSession(bodyOf(reply, 'refresh_token'), { keep });
}

/** Tabs that share a sign-in take turns, and those that come later find the renewal done. */
function renew(session) {
  const { tokens } = session;
  const isStillNeeded = () => isCurrent(session) && session.tokens === tokens;
  return otherTabs.takeTurn(`renewal:${tokens.signInId}`, async () => {
    await adoptSavedTokens(session);
    if (!isStillNeeded()) return;
    const reply = await http.post('/auth/refresh', { refresh_token: tokens.refresh_token });
    if (isStillNeeded()) await saveRenewedTokens(session, bodyOf(reply, 'refresh_token'));
  });
}

async function sendRenewing(session, send, attempt = 1) {
  const { tokens } = session;
  try {
    return await send(bearer(tokens.token));
  } catch (error) {
    if (error.code !== 'session_expired' || !isCurrent(session) || attempt === MAX_ATTEMPTS) throw error;
  }
  // Requests refused together share one renewal; a straggler finds it already done.
  if (session.tokens === tokens) {
    session.renewal ??= renew(session).finally(() => (session.renewal = null));
    await session.renewal;
  }
  return sendRenewing(session, send, attempt + 1);
}

/**
 * Calls `send(headers)` as the signed-in user, and again if the token had to be renewed.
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

/** Also ends the user's sign-ins on other devices. */
export function changePassword(currentPassword, newPassword) {
  const body = { current_password: currentPassword, new_password: newPassword };
  return sendSignedIn((headers) => postExpectingNoContent('/auth/password', body, headers));
}
