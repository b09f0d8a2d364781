import { otherTabs } from '../offline/otherTabs';
import { openCacheFor } from '../offline/replyCache';
import { saved, savedSecrets } from '../offline/saved';
import { createStore } from '../utils/store';
import { queryClient } from './queryClient';

const USER_KEY = 'user';
const TOKENS_KEY = 'tokens';
const ACTIVE_COMPANY_KEY = 'active_company_id';

/**
 * @typedef {object} Tokens
 * @property {string} token
 * @property {string} refresh_token
 * @property {string} signInId Tells this sign-in from the user's others. It is no secret.
 * @property {number} renewals How often the sign-in's tokens have been renewed
 */

/**
 * `session` is `{ user, tokens, activeCompanyId }`. It is one object for as long as a sign-in lasts,
 * so that late replies can be told from current ones.
 */
export const sessionStore = createStore({ restored: false, session: null, expired: false });

const newSignIn = (user) => ({ signInId: `${user.id}:${Math.random()}`, renewals: 0 });

function keepTokens(session, tokens) {
  session.tokens = tokens;
  otherTabs.tell(tokens);
  return savedSecrets.write(TOKENS_KEY, tokens);
}

export function saveRenewedTokens(session, { token, refresh_token }) {
  const { signInId, renewals } = session.tokens;
  return keepTokens(session, { token, refresh_token, signInId, renewals: renewals + 1 });
}

function isNewer(tokens, others) {
  if (tokens.renewals !== others.renewals) return tokens.renewals > others.renewals;
  // Two tabs renewed at once. Either result works, as long as both tabs choose the same.
  return tokens.refresh_token > others.refresh_token;
}

// A duplicated tab shares its sign-in. The server takes an outdated refresh token for a stolen copy
// and ends the sign-in, so such tabs all move to the newest tokens that any of them has.
otherTabs.listen((tokens) => {
  const { session } = sessionStore.get();
  if (session?.tokens.signInId !== tokens.signInId) return;
  if (isNewer(tokens, session.tokens)) keepTokens(session, tokens);
  else if (isNewer(session.tokens, tokens)) otherTabs.tell(session.tokens);
});

export const saveActiveCompany = (companyId) => saved.write(ACTIVE_COMPANY_KEY, companyId);

async function openSession(user, tokens) {
  await openCacheFor(user.id);
  const session = { user, activeCompanyId: await saved.read(ACTIVE_COMPANY_KEY) };
  keepTokens(session, { ...newSignIn(user), ...tokens });
  sessionStore.set({ restored: true, session, expired: false });
}

export async function startSession({ user, token, refresh_token }) {
  await saved.write(USER_KEY, user);
  await openSession(user, { token, refresh_token });
}

export async function endSession({ expired = false } = {}) {
  sessionStore.set({ restored: true, session: null, expired });
  queryClient.clear();
  await Promise.all([
    saved.remove(USER_KEY),
    savedSecrets.remove(TOKENS_KEY),
    saved.remove(ACTIVE_COMPANY_KEY),
    openCacheFor(null),
  ]);
}

export async function restoreSession() {
  // iOS keeps secrets through a reinstall; the user is kept beside the cache, which it does not.
  const [user, tokens] = await Promise.all([saved.read(USER_KEY), savedSecrets.read(TOKENS_KEY)]);
  await (user?.id && tokens?.refresh_token ? openSession(user, tokens) : endSession());
}
