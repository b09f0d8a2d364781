import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import * as Clipboard from 'expo-clipboard';
import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { AppState, Platform, Share } from 'react-native';
import {
  eventually,
  launch,
  openRecord,
  pickSegment,
  pullDown,
  secrets,
  see,
  signIn,
  tap,
} from '../../test/phone';
import { http } from '../api/http';

const PDF_BYTES = '%PDF-1.4';
const reportNetwork = (isConnected) =>
  act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
const netInfoSettings = NetInfo.configure.mock.lastCall[0];

async function sharedFile() {
  await eventually(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  return new File(Sharing.shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  Print.printToFileAsync.mockResolvedValue({ base64: btoa(PDF_BYTES) });
  Linking.canOpenURL.mockResolvedValue(true);
  Clipboard.setStringAsync.mockResolvedValue(true);
});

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

test('8. Invoice PDF', async () => {
  await signIn();
  await openRecord('Invoices', /INV-104/);
  await tap('Save PDF');
  const file = await sharedFile();
  expect(file.name).toBe('INV-104.pdf');
  expect(await file.text()).toBe(PDF_BYTES);
  expect(Sharing.shareAsync.mock.lastCall[1].mimeType).toBe('application/pdf');
  const { html, width, height } = Print.printToFileAsync.mock.lastCall[0];
  expect([width, height]).toEqual([595, 842]);
  expect(html).toMatch(
    /Freight Pune to Nashik.*₹12,000.00.*Freight Pune to Satara.*CGST.*₹500.00.*SGST.*₹500.00/s,
  );

  await tap('Back', 'Organisation', 'Sign out');
  await eventually(() => expect(file.exists).toBe(false));
});

test('12. Help email', async () => {
  await signIn();
  await tap('Organisation', 'Email support');
  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:help@example.com');
  await tap('Call support');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:02055500199');
  expect(screen.queryByText('Copy the contact')).toBeNull();

  Linking.canOpenURL.mockResolvedValueOnce(false).mockRejectedValueOnce(new Error('Scheme not listed'));
  await tap('Email support', 'Copy');
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('help@example.com');
  await tap('Close', 'Call support', 'Copy');
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('020 5550 0199');
});

test('a cancelled print is silent, and a failed one says so', async () => {
  await signIn();
  await openRecord('Vouchers', 'Patil Transport');
  Print.printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Cancelled'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await tap('Print');
  await eventually(() => expect(Print.printAsync).toHaveBeenCalledTimes(1));
  await eventually(() => expect(screen.getByLabelText('Print')).not.toBeBusy());
  expect(screen.queryByText('Could not create PDF')).toBeNull();

  Print.printToFileAsync.mockRejectedValueOnce(new Error('Disk full'));
  await tap('Share payment advice');
  await see('Could not create PDF');
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

test('a CSV and a reminder go to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await signIn();
  await tap('Reports', 'Outstanding Report', 'Remind Shree Logistics', 'Send reminder');
  expect(share.mock.lastCall[0].message).toMatch(/₹21,000 outstanding.*₹5,000 on account/s);

  await tap('Close', 'Share or export', 'Share CSV for Excel');
  const file = await sharedFile();
  expect(file.name).toBe('Outstanding-Report-2027-01-06.csv');
  expect(Buffer.from(await file.bytes()).toString()).toMatch(
    /^\ufeffParty,.*\r?\nShree Logistics,INV-104,.*,21000.00/,
  );
});

test('a custom range comes from the native picker', async () => {
  await signIn();
  await pickSegment('Custom');
  if (Platform.OS === 'android') await tap('From, 1 Jan 2027');
  const picker =
    Platform.OS === 'ios' ? screen.getByLabelText('From').props : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, new Date(2026, 11, 20, 0, 0)));
  await tap('Show these dates');
  await see(/^20 Dec 2026 – 31 Jan 2027 · Updated/);
  await see('₹21,000');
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

  first.unmount();
  const second = launch();
  await see('₹7,500');

  second.unmount();
  await AsyncStorage.clear();
  launch();
  await see('Email or phone number');
  await eventually(() => expect(secrets.size).toBe(0));
});
