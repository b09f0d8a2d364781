import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Platform } from 'react-native';
import { eventually, launch, pickSegment, pullDown, secrets, see, signIn, tap } from '../../test/phone';
import { bearer, http } from '../api/http';

const reportNetwork = (isConnected) =>
  act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
const netInfoSettings = NetInfo.configure.mock.lastCall[0];

test('6. Offline refresh', async () => {
  await signIn();
  http.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
  await reportNetwork(false);
  await pullDown();
  await see(/^No connection — showing data from 12:0\d pm$/);
  await see('Connect to the internet to refresh');
  await see('₹10,000');

  http.defaults.adapter = 'http';
  await reportNetwork(true);
  await eventually(() => expect(screen.queryByText(/^No connection/)).toBeNull());
  expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
});

test('a custom range comes from the native picker', async () => {
  await signIn();
  await pickSegment('Custom');
  if (Platform.OS === 'android') await tap('From, 1 Jan 2027');
  const picker =
    Platform.OS === 'ios' ? screen.getByLabelText('From').props : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, new Date(2026, 11, 20, 0, 0)));
  await tap('Show these dates');
  await see('20 Dec 2026 – 31 Jan 2027');
  await see('₹21,000');
});

test('a cancelled custom range puts the native control back on the earlier period', async () => {
  const selected = () => screen.UNSAFE_getByType(SegmentedControl).props.selectedIndex;
  await signIn();
  await pickSegment('Custom');
  expect(selected()).toBe(2);
  await tap('Close');
  expect(selected()).toBe(0);
});

test('amounts do not depend on the phone’s own number formats, which vary', async () => {
  const formatters = [jest.spyOn(Intl, 'NumberFormat'), jest.spyOn(Number.prototype, 'toLocaleString')];
  await signIn();
  await pickSegment('Financial year');
  await see('₹33,000');
  expect(formatters.flatMap(({ mock }) => mock.calls)).toEqual([]);
  formatters.forEach((formatter) => formatter.mockRestore());
});

test('the splash stays until the first screen is drawn', async () => {
  launch();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await see('Email or phone number');
  await eventually(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

test('a sign-out made offline reaches the server after a restart', async () => {
  const app = await signIn();
  const headers = bearer(JSON.parse(secrets.get('tokens')).token);
  http.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
  await tap('Organisation', 'Sign out');
  await eventually(() => expect([...secrets.keys()]).toEqual(['unsent_sign_outs']));
  app.unmount();

  http.defaults.adapter = 'http';
  expect((await http.get('/companies', { headers })).status).toBe(200);
  launch();
  await eventually(() => expect(secrets.size).toBe(0));
  await expect(http.get('/companies', { headers })).rejects.toMatchObject({ code: 'session_expired' });
});

test('returning to the app refreshes the figures', async () => {
  await signIn();
  jest.setSystemTime(new Date(2027, 0, 6, 12, 30));
  const onChange = AppState.addEventListener.mock.calls.findLast(([event]) => event === 'change')[1];
  await act(async () => ['background', 'active'].forEach(onChange));
  await see(/Updated 12:30 pm/);
});

test('tokens stay in the secure store, the company outlasts a restart, and a reinstall signs out', async () => {
  const first = await signIn();
  await tap(/switch company/, 'Tapi Carriers');
  await see('₹7,500');
  const { token, refresh_token: refreshToken } = JSON.parse(secrets.get('tokens'));
  const plain = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect([plain.includes(token), plain.includes(refreshToken)]).toEqual([false, false]);
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'after first unlock, on this device only',
  });

  first.unmount();
  const second = launch();
  await see('₹7,500');

  second.unmount();
  await AsyncStorage.clear();
  launch();
  await see('Email or phone number');
  await eventually(() => expect(secrets.size).toBe(0));
});
