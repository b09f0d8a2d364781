import { isInstalled } from './installation';

// AsyncStorage on the web is always localStorage, which would leave figures on a shared computer.
let kept = false;

export const isAlwaysKept = isInstalled;
export const isKept = () => kept;

/** Chooses between the browser's storage, which stays and which all tabs share, and this tab's own. */
export function setKept(value) {
  kept = value;
}

export const storageIn = (area) => ({
  getAllKeys: async () => Object.keys(area()),
  getItem: async (key) => area().getItem(key),
  setItem: async (key, value) => area().setItem(key, value),
  removeItem: async (key) => area().removeItem(key),
});

export const storage = storageIn(() => (kept ? localStorage : sessionStorage));
