import { otherTabs } from '../offline/otherTabs';
import { openCacheFor } from '../offline/replyCache';
import { keepSaved, saved, savedSecrets } from '../offline/saved';
import { isKept } from '../offline/storage';
import { createStore } from '../utils/store';
import { queryClient, refetchInView } from './queryClient';
import { endOnServer } from './unsentSignOuts';

const USER_KEY = 'user';
const TOKENS_KEY = 'tokens';
const ACTIVE_COMPANY_KEY = 'active_company_id';

/**
 * @typedef {object} Tokens
 * @property {string} token
 * @property {string} refresh_token
 * @property {string} signInId Tells this sign-in from the user's others. It is no secret.
 * @property {number} renewals How often the sign-in's tokens have been renewed
 * @property {string} [afterSignOut] The mark of this browser's last sign-out before the sign-in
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
  const renewals = session.tokens.renewals + 1;
  return keepTokens(session, { ...session.tokens, token, refresh_token, renewals });
}

function isNewer(tokens, others) {
  if (tokens.renewals !== others.renewals) return tokens.renewals > others.renewals;
  // Two tabs renewed at once, as they can on plain HTTP. Either result works, as long as both tabs choose the same.
  return tokens.refresh_token > others.refresh_token;
}

// Tabs can share a sign-in. The server takes an outdated refresh token for a stolen copy
// and ends the sign-in, so such tabs all move to the newest tokens that any of them has.
otherTabs.listen((tokens) => {
  const { session } = sessionStore.get();
  if (session?.tokens.signInId !== tokens.signInId) return;
  if (isNewer(tokens, session.tokens)) keepTokens(session, tokens);
  else if (isNewer(session.tokens, tokens)) otherTabs.tell(session.tokens);
});

/** Takes up what another tab has saved, in case its message was missed or is still on its way. */
export async function adoptSavedTokens(session) {
  const tokens = await savedSecrets.read(TOKENS_KEY);
  if (tokens?.signInId === session.tokens.signInId && isNewer(tokens, session.tokens))
    session.tokens = tokens;
}

export const saveActiveCompany = (companyId) => saved.write(ACTIVE_COMPANY_KEY, companyId);

async function openSession(user, tokens) {
  await openCacheFor(user.id);
  const session = { user, activeCompanyId: await saved.read(ACTIVE_COMPANY_KEY) };
  keepTokens(session, { ...newSignIn(user), ...tokens });
  sessionStore.set({ restored: true, session, expired: false });
}

export async function startSession({ user, token, refresh_token }, { keep }) {
  await keepSaved(keep);
  await saved.write(USER_KEY, user);
  await openSession(user, { token, refresh_token, afterSignOut: otherTabs.lastSignOut() });
}

function eraseSaved() {
  return Promise.all([
    saved.remove(USER_KEY),
    savedSecrets.remove(TOKENS_KEY),
    saved.remove(ACTIVE_COMPANY_KEY),
    openCacheFor(null),
  ]);
}

export async function endSession({ expired = false } = {}) {
  sessionStore.set({ restored: true, session: null, expired });
  queryClient.clear();
  await eraseSaved();
}

/** Opens this tab's own sign-in, or else the one that is kept on the device. */
export async function restoreSession() {
  for (const kept of [false, true]) {
    await keepSaved(kept);
    // iOS keeps secrets through a reinstall; the user is kept beside the cache, which it does not.
    const [user, tokens] = await Promise.all([saved.read(USER_KEY), savedSecrets.read(TOKENS_KEY)]);
    if (user?.id && tokens?.refresh_token) {
      if (tokens.afterSignOut === otherTabs.lastSignOut()) return openSession(user, tokens);
      endOnServer(tokens.token);
    }
    await eraseSaved();
  }
  sessionStore.set({ restored: true, session: null, expired: false });
}

/** Makes a sign-in that would have ended with its tab stay on the device. */
export async function keepSession() {
  const { session } = sessionStore.get();
  if (!session || isKept()) return;
  const companyId = await saved.read(ACTIVE_COMPANY_KEY);
  await eraseSaved();
  await keepSaved(true);
  await Promise.all([saved.write(USER_KEY, session.user), saveActiveCompany(companyId)]);
  await openCacheFor(session.user.id);
  await keepTokens(session, session.tokens);
  await refetchInView();
}

// Storage decides, and not the event: a tab that slept hears of things that have since been overtaken.
function reopenSession() {
  if (sessionStore.get().session) sessionStore.set({ restored: false, session: null, expired: false });
  queryClient.clear();
  restoreSession();
}

function joinKeptSignIn({ signInId }) {
  const { session } = sessionStore.get();
  if (!session || (isKept() && session.tokens.signInId !== signInId)) reopenSession();
}

/** Follows a sign-out in another tab, and a sign-in that it keeps. Each result stops one of the two. */
export const followOtherTabs = () => [
  otherTabs.onSignOut(reopenSession),
  otherTabs.onKept(TOKENS_KEY, joinKeptSignIn),
];
