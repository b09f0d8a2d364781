import { queryClient } from '../api/queryClient';
import { openCacheFor } from '../offline/replyCache';
import { saved, savedSecrets } from '../offline/saved';
import { createStore } from '../utils/store';
import { deleteExports } from './files';
import { toastStore } from './toast';

const USER_KEY = 'user';
const TOKENS_KEY = 'tokens';
const ACTIVE_COMPANY_KEY = 'active_company_id';

/** `session` is one object for as long as a sign-in lasts, so late replies can be told from current ones. */
export const sessionStore = createStore({ restored: false, session: null, expired: false });

export function saveTokens(session, { token, refresh_token }) {
  Object.assign(session, { token, refresh_token });
  return savedSecrets.write(TOKENS_KEY, { token, refresh_token });
}

export const saveActiveCompany = (companyId) => saved.write(ACTIVE_COMPANY_KEY, companyId);

async function open(session) {
  await openCacheFor(session.user.id);
  session.activeCompanyId = await saved.read(ACTIVE_COMPANY_KEY);
  sessionStore.set({ restored: true, session, expired: false });
}

export async function startSession({ user, ...tokens }) {
  const session = { user };
  await saveTokens(session, tokens);
  await saved.write(USER_KEY, user);
  await open(session);
}

export async function endSession({ expired = false } = {}) {
  sessionStore.set({ restored: true, session: null, expired });
  toastStore.set(null);
  queryClient.clear();
  await Promise.all([
    saved.remove(USER_KEY),
    savedSecrets.remove(TOKENS_KEY),
    saved.remove(ACTIVE_COMPANY_KEY),
    openCacheFor(null),
    deleteExports(),
  ]);
}

export async function restoreSession() {
  // iOS keeps secrets through a reinstall; the user is kept beside the cache, which it does not.
  const [user, tokens] = await Promise.all([saved.read(USER_KEY), savedSecrets.read(TOKENS_KEY)]);
  await (user?.id && tokens?.refresh_token ? open({ user, ...tokens }) : endSession());
}
