import { takeTurn } from '../utils/takeTurn';

const SIGN_OUT_KEY = 'last_sign_out';
// A lock can reach the next tab sooner than what its holder has saved or said.
const HANDOVER_MS = 250;

const channel = new BroadcastChannel('fleet-dashboard');

function takeTurnAmongTabs(name, work) {
  return new Promise((resolve, reject) => {
    const holdLock = async () => {
      await work().then(resolve, reject);
      await new Promise((release) => setTimeout(release, HANDOVER_MS));
    };
    navigator.locks.request(name, holdLock).catch(reject);
  });
}

/** Calls `listener` with the value whenever another tab keeps one under `key`. Returns how to stop. */
function onKept(key, listener) {
  const onStorage = (event) => event.key === key && event.newValue && listener(JSON.parse(event.newValue));
  addEventListener('storage', onStorage);
  return () => removeEventListener('storage', onStorage);
}

/** The app's other tabs in this browser. */
export const otherTabs = {
  tell: (message) => channel.postMessage(message),
  listen: (listener) => channel.addEventListener('message', ({ data }) => listener(data)),
  // Browsers have Web Locks only on HTTPS and localhost.
  takeTurn: navigator.locks ? takeTurnAmongTabs : takeTurn,
  // The mark stays, for the tabs that the browser has unloaded and that hear nothing.
  announceSignOut: () => localStorage.setItem(SIGN_OUT_KEY, Math.random()),
  lastSignOut: () => localStorage.getItem(SIGN_OUT_KEY) ?? undefined,
  onSignOut: (listener) => onKept(SIGN_OUT_KEY, listener),
  onKept,
};
