import { takeTurn } from '../utils/takeTurn';

// A phone runs one copy of the app, which has nobody to tell.
export const otherTabs = {
  tell() {},
  listen() {},
  takeTurn,
  announceSignOut() {},
  lastSignOut: () => undefined,
  onSignOut: () => () => {},
  onKept: () => () => {},
};
