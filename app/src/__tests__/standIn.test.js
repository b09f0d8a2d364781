import { readFileSync } from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import * as Sharing from 'expo-sharing';
import * as Print from 'expo-print';
import { File } from 'expo-file-system';
import { ALL_OFF, installFakeClient, switches } from '../../standIn/fakeClient';
import { eventually, openRecord, pullDown, see, server, signIn, tap } from '../../test/phone';

const turnOn = (name) => act(async () => switches.set({ ...ALL_OFF, [name]: true }));

beforeEach(async () => {
  switches.set(ALL_OFF);
  installFakeClient(JSON.parse(readFileSync(server.fixtures, 'utf8')));
  await signIn();
});

test('it replays what the server answered', async () => {
  await openRecord('Vouchers', 'Patil Transport');
  expect(await see('Trips paid · 2')).toBeOnTheScreen();
});

test('with a delay, the figures stay under the loading bar', async () => {
  await turnOn('delay');
  await pullDown();
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByText('₹10,000')).toBeOnTheScreen();
  await eventually(() => expect(screen.queryByLabelText('Loading')).toBeNull());
});

test('with a network failure, the banner shows', async () => {
  await turnOn('networkFailure');
  await pullDown();
  expect(await see(/^No connection — showing data from/)).toBeOnTheScreen();
});

test('with a 401, the user is asked to sign in again', async () => {
  await turnOn('unauthorised');
  await pullDown();
  expect(await see('Please sign in again')).toBeOnTheScreen();
});

test('with a 403, the app moves to the remaining company and deletes what was exported', async () => {
  Print.printToFileAsync.mockResolvedValue({ base64: btoa('%PDF') });
  await openRecord('Vouchers', 'Patil Transport');
  await tap('Share payment advice');
  await eventually(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  const advice = new File(Sharing.shareAsync.mock.lastCall[0]);
  expect(advice.exists).toBe(true);

  await turnOn('forbidden');
  await tap('Refresh');
  await see('Tapi Carriers');
  await eventually(() => expect(advice.exists).toBe(false));
});
