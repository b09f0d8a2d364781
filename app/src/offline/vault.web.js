import { storageIn } from './storage';

// A browser has no secure store, so tokens lie beside the figures and last as long.
export { storage as vault } from './storage';

export const lastingVault = storageIn(() => localStorage);
