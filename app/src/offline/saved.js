import { setKept, storage } from './storage';
import { lastingVault, vault } from './vault';

// Whatever is saved can be fetched or typed again, so a full or damaged store must not stop the app.
// Calls take turns, so that a slow write cannot land after the removal that followed it.
let queue = Promise.resolve();

function enqueue(work) {
  queue = queue.then(work).catch(() => null);
  return queue;
}

const jsonIn = (store) => ({
  read: (key) => enqueue(async () => JSON.parse(await store.getItem(key))),
  // A write that fails must not leave the outdated value behind: a stale figure, or a retired token.
  write: (key, value) =>
    enqueue(() => store.setItem(key, JSON.stringify(value)).catch(() => store.removeItem(key))),
  remove: (key) => enqueue(() => store.removeItem(key)),
});

export const saved = {
  ...jsonIn(storage),
  keys: async () => (await enqueue(() => storage.getAllKeys())) ?? [],
};
export const savedSecrets = jsonIn(vault);

/** Whether what is saved from now on outlasts a browser's tab. `lastingSecrets` always do. */
export const keepSaved = (kept) => enqueue(() => setKept(kept));
export const lastingSecrets = jsonIn(lastingVault);
