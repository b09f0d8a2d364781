import { createStore } from '../utils/store';

// A phone build is installed already, and its store replaces it.
export const isInstalled = () => true;
export const installPromptStore = createStore(null);
export const installSteps = () => null;
export const onInstalled = () => () => {};
