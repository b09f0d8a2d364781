import { createStore } from '../utils/store';

export const toastStore = createStore(null);

// A new object each time, so that repeating a message restarts its timer.
export const toast = (message) => toastStore.set({ message });
