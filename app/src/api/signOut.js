import { savedSecrets } from '../offline/saved';
import { bearer, http, isUnreachable } from './http';
import { endSession, sessionStore } from './session';

// The access tokens of sign-ins that have ended on this device, but not yet on the server.
const UNSENT_KEY = 'unsent_sign_outs';

let lastChange = Promise.resolve();

/** Changes take turns, so that none overwrites another. */
function changeUnsent(change) {
  lastChange = lastChange.then(async () => {
    const tokens = change((await savedSecrets.read(UNSENT_KEY)) ?? []);
    await (tokens.length > 0 ? savedSecrets.write(UNSENT_KEY, tokens) : savedSecrets.remove(UNSENT_KEY));
  });
  return lastChange;
}

async function sendSignOut(token) {
  try {
    await http.post(
      '/auth/logout',
      {},
      { headers: bearer(token), validateStatus: (status) => status === 204 },
    );
  } catch (error) {
    if (isUnreachable(error)) return;
  }
  await changeUnsent((tokens) => tokens.filter((other) => other !== token));
}

export async function resendSignOuts() {
  const tokens = (await savedSecrets.read(UNSENT_KEY)) ?? [];
  await Promise.all(tokens.map(sendSignOut));
}

/** Ends the sign-in on this device at once, and on the server as soon as that can be reached. */
export async function signOut() {
  const { token } = sessionStore.get().session.tokens;
  await Promise.all([changeUnsent((tokens) => [...tokens, token]), endSession()]);
  await sendSignOut(token);
}
