import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore } from '../utils/store';

// NetInfo would otherwise probe a Google address, and the app calls no host but its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectedStore = createStore(true);

/** Makes screens refresh on reconnecting and on returning to the app. Returns how to stop. */
export function watchDevice() {
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    // Null means not known yet.
    connectedStore.set(isConnected !== false);
    onlineManager.setOnline(isConnected !== false);
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}
