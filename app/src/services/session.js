import { focusManager, onlineManager } from '@tanstack/react-query';
import { followOtherTabs, keepSession, restoreSession, sessionStore } from '../api/session';
import { resendSignOuts } from '../api/unsentSignOuts';
import { onInstalled } from '../offline/installation';
import { deleteExports } from './files';
import { toastStore } from './toast';

// A server can be away while the phone stays connected, and then no event tells of its return.
const RESEND_EVERY_MS = 60000;

function clearUpAfterSignOut({ session }) {
  if (session) return;
  toastStore.set(null);
  deleteExports();
}

/** Restores the last sign-in, and sees that one which ends leaves nothing behind. Returns how to stop. */
export function watchSession() {
  const timer = setInterval(resendSignOuts, RESEND_EVERY_MS);
  const subscriptions = [
    sessionStore.subscribe(clearUpAfterSignOut),
    ...followOtherTabs(),
    onInstalled(keepSession),
    onlineManager.subscribe((online) => online && resendSignOuts()),
    focusManager.subscribe((focused) => focused && resendSignOuts()),
  ];
  restoreSession();
  resendSignOuts();
  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
