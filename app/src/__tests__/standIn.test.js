import { readFileSync } from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Sharing from 'expo-sharing';
import * as Print from 'expo-print';
import { File } from 'expo-file-system';
import { ALL_OFF, installFakeClient, lastApproximated, switches } from '../../standIn/fakeClient';
import { eventually, openRecord, pickSegment, pullDown, see, server, signIn, tap } from '../../test/phone';
import { search, walkEveryScreen } from '../../test/walk';
import { http } from '../api/http';

const turnOn = (name) => act(() => switches.set({ ...ALL_OFF, [name]: true }));

// With no pause between the two, in which reading ahead could meet the switch first.
function pullDownWith(name) {
  turnOn(name);
  return pullDown();
}

beforeEach(async () => {
  switches.set(ALL_OFF);
  lastApproximated.set(null);
  installFakeClient(JSON.parse(readFileSync(server.fixtures, 'utf8')));
  await signIn();
});

test('it has the server’s own answer for every screen', async () => {
  const replay = http.defaults.adapter;
  const refused = [];
  http.defaults.adapter = (config) =>
    replay(config).catch((error) => {
      refused.push(config.url);
      throw error;
    });
  await walkEveryScreen();
  await see('Email or phone number');
  expect({ refused, approximated: lastApproximated.get() }).toEqual({ refused: [], approximated: null });
});

test('it searches, exactly and then loosely, and says that it has approximated', async () => {
  await tap('Transactions');
  await pickSegment('Vouchers');
  await see('Patil Transport');
  search(/./, 'transport patil');
  await see('No exact match. Showing close matches.');
  await see('Patil Transport');
  expect(lastApproximated.get()).toEqual({ name: 'vouchers', ignored: ['q'] });
  search(/./, 'nobody');
  await see('No match for “nobody”');
});

test('it sorts, narrows and pages, and gives the nearest recording of another range', async () => {
  const [company] = (await http.get('/companies')).data.items;
  const get = async (path, params) => (await http.get(`/companies/${company.id}/${path}`, { params })).data;
  const december = { from: '2026-12-01', to: '2026-12-31' };
  const places = async (sort) =>
    (await get('reports/destination', { ...december, sort })).groups[0].rows.map(({ label }) => label);
  expect([await places('freight'), await places('-freight')]).toEqual([
    ['Nashik', 'Pune'],
    ['Pune', 'Nashik'],
  ]);

  const challans = async (params) => (await get('trips', params)).items.map((trip) => trip.challan_no);
  const shree = (await get('parties')).items.find(({ name }) => name === 'Shree Logistics');
  expect(await challans({ ...december, page_size: 1, page: 2 })).toEqual(['4471']);
  expect(await challans({ ...december, party: shree.id })).toEqual([]);
  expect(await challans({ from: '2026-12-01', to: '2026-12-25' })).toEqual(['4502', '4471']);
});

test('it changes a password only for the one that signed in', async () => {
  const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
  await tap('Organisation', 'Change password');
  type('Current password', 'a guess');
  type('New password', 'a newer password');
  type('New password again', 'a newer password');
  await tap('Save new password');
  await see('That is not your current password');

  type('Current password', server.account.password);
  await tap('Save new password');
  expect(await see('Password changed')).toBeOnTheScreen();
});

test('with a delay, the figures stay under the loading bar', async () => {
  turnOn('delay');
  await tap('Refresh');
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByText('₹10,000')).toBeOnTheScreen();
  await eventually(() => expect(screen.queryByLabelText('Loading')).toBeNull());
});

test('with a network failure, the banner shows', async () => {
  await pullDownWith('networkFailure');
  expect(await see(/^No connection — showing data from/)).toBeOnTheScreen();
});

test('with a 401, the user is asked to sign in again', async () => {
  await pullDownWith('unauthorised');
  expect(await see('Please sign in again')).toBeOnTheScreen();
});

test('with a 403, the app moves to the remaining company and deletes what was exported', async () => {
  Print.printToFileAsync.mockResolvedValue({ base64: btoa('%PDF') });
  await openRecord('Vouchers', 'Patil Transport');
  await tap('Share payment advice');
  await eventually(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  const advice = new File(Sharing.shareAsync.mock.lastCall[0]);
  expect(advice.exists).toBe(true);

  turnOn('forbidden');
  await tap('Refresh');
  await see('Tapi Carriers');
  await eventually(() => expect(advice.exists).toBe(false));
});
