import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import App from '../App';
import { http } from '../src/api/http';
import { queryClient } from '../src/api/queryClient';
import { sessionStore } from '../src/api/session';
import { toastStore } from '../src/services/toast';

export const { secrets } = jest.requireMock('expo-secure-store');
export const server = JSON.parse(process.env.TEST_SERVER);
const patience = { timeout: 20000 };
const TIMERS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'nextTick',
  'queueMicrotask',
  'performance',
  'hrtime',
  'requestAnimationFrame',
  'cancelAnimationFrame',
];

beforeEach(async () => {
  // Only the date is set, to the server's; requests need real timers.
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12), advanceTimers: true, doNotFake: TIMERS });
  jest.clearAllMocks();
  http.defaults.adapter = 'http';
  await AsyncStorage.clear();
  secrets.clear();
  toastStore.set(null);
});

// Replies that were read ahead have timers, which would keep Jest running.
afterEach(() => queryClient.clear());

export const eventually = (check) => waitFor(check, patience);
export const see = async (text) => (await screen.findAllByText(text, undefined, patience)).at(-1);

// Outdated rows take no taps, so a user waits for the fresh ones.
const isUntouchable = (node) =>
  Boolean(node) &&
  (StyleSheet.flatten(node.props.style)?.pointerEvents === 'none' || isUntouchable(node.parent));

export async function tap(...names) {
  for (const name of names) {
    const found = await eventually(() => {
      const control = screen.queryAllByLabelText(name).at(-1) ?? screen.queryAllByText(name).at(-1);
      if (!control) throw new Error(`Nothing called ${name} is on screen`);
      if (isUntouchable(control)) throw new Error(`${name} takes no taps`);
      return control;
    });
    await act(async () => fireEvent.press(found));
  }
}

/** On iOS the segments are one native view, with no text of their own to press. */
export async function pickSegment(label) {
  if (Platform.OS !== 'ios') return tap(label);
  const control = await eventually(() =>
    screen.root.find(({ type, props }) => typeof type === 'string' && props.values?.includes(label)),
  );
  return fireEvent(control, 'change', {
    nativeEvent: { selectedSegmentIndex: control.props.values.indexOf(label) },
  });
}

export const pullDown = () =>
  act(async () => screen.getByTestId('figures-list').props.refreshControl.props.onRefresh());

/** Starts the app as after a restart: memory is gone, and the device's storage stays. */
export function launch() {
  sessionStore.set({ restored: false, session: null, expired: false });
  return render(<App />);
}

export async function signIn() {
  const app = launch();
  fireEvent.changeText(
    await screen.findByLabelText('Email or phone number', undefined, patience),
    server.account.identifier,
  );
  fireEvent.changeText(screen.getByLabelText('Password'), server.account.password);
  await tap('Sign in');
  await see(/Updated/);
  return app;
}

export async function openRecord(list, text) {
  await tap('Transactions');
  await pickSegment(list);
  await tap(text);
}
