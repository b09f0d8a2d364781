import { createStore } from '../utils/store';

export const isInstalled = () => matchMedia('(display-mode: standalone)').matches;

/** A function that opens the browser's own question, for as long as the browser offers one. */
export const installPromptStore = createStore(null);

addEventListener('beforeinstallprompt', (offer) =>
  installPromptStore.set(() => {
    // An offer can be taken up only once.
    installPromptStore.set(null);
    offer.prompt();
  }),
);

/** Which instructions this browser needs. */
export function installSteps() {
  if (!isSecureContext) return 'needsHttps';
  // An iPad calls itself a Mac.
  const isApplePhone = /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;
  return isApplePhone ? 'apple' : 'menu';
}

export function onInstalled(listener) {
  addEventListener('appinstalled', listener);
  return () => removeEventListener('appinstalled', listener);
}
