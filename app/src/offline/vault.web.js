// A browser has no secure store, so tokens last only as long as the tab.
export { storage as vault } from './storage';
