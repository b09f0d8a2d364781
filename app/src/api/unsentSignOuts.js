import { otherTabs } from '../offline/otherTabs';
import { lastingSecrets } from '../offline/saved';
import { bearer, isUnreachable, postExpectingNoContent } from './http';

// The access tokens of sign-ins that have ended on this device, but not yet on the server.
const UNSENT_KEY = 'unsent_sign_outs';

const readUnsent = async () => (await lastingSecrets.read(UNSENT_KEY)) ?? [];

/** Changes take turns, so that none overwrites another. */
function changeUnsent(change) {
  return otherTabs.takeTurn(UNSENT_KEY, async () => {
    const tokens = change(await readUnsent());
    await (tokens.length > 0 ? lastingSecrets.write(UNSENT_KEY, tokens) : lastingSecrets.remove(UNSENT_KEY));
  });
}

async function sendSignOut(token) {
  try {
    await postExpectingNoContent('/auth/logout', {}, bearer(token));
  } catch (error) {
    if (isUnreachable(error)) return;
  }
  await changeUnsent((tokens) => tokens.filter((other) => other !== token));
}

/** Ends the sign-in of `token` on the server, as soon as that can be reached. */
export async function endOnServer(token) {
  await changeUnsent((tokens) => [...tokens, token]);
  await sendSignOut(token);
}

export async function resendSignOuts() {
  await Promise.all((await readUnsent()).map(sendSignOut));
}
