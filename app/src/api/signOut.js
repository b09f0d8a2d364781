import { otherTabs } from '../offline/otherTabs';
import { endSession, restoreSession, sessionStore } from './session';
import { endOnServer } from './unsentSignOuts';

/** Ends the sign-in on this device at once, and with it any other that this browser holds. */
export async function signOut() {
  endOnServer(sessionStore.get().session.tokens.token);
  await endSession();
  otherTabs.announceSignOut();
  // A kept sign-in may lie in storage with no tab open to hear of this.
  await restoreSession();
}
