import { useSyncExternalStore } from 'react';

/** A value that code outside React sets and components follow. */
export function createStore(initial) {
  let value = initial;
  const listeners = new Set();
  const get = () => value;
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    get,
    subscribe,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener(next));
    },
    useValue: function useValue() {
      return useSyncExternalStore(subscribe, get);
    },
  };
}
