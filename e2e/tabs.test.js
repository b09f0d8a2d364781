import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/phone.js';
import {
  keepBox,
  openTab,
  renewAt,
  seeNothingSaved,
  signInAndKeep,
  statusWith,
  tokensOf,
} from './support/signIns.js';
import { useStage } from './support/stage.js';

const stage = useStage();
const SIGN_IN = 'Email or phone number';

async function booksWithTrip(name, freight = 10000) {
  const books = await stage.books(name);
  await books.trip({ freight });
  return books;
}

async function twoKeptTabs(books) {
  const first = await stage.visit();
  await signInAndKeep(first, await stage.account(books));
  const second = await openTab(stage, first);
  await second.seeTotals({ 'Trip income': '₹10,000' });
  return [first, second];
}

test('a sign-in stays in its tab unless it is kept', async () => {
  const phone = await stage.open(await booksWithTrip());
  assert.equal(await phone.page.evaluate(() => localStorage.length), 0);
  const other = await openTab(stage, phone);
  await other.see(SIGN_IN);
  assert.equal(await keepBox(other).isChecked(), false);
  await keepBox(other).press('Space');
  assert.equal(await keepBox(other).isChecked(), true);
});

test('a tab that waits at sign-in joins the sign-in that another tab keeps', async () => {
  const first = await stage.visit();
  const second = await openTab(stage, first);
  await second.see(SIGN_IN);
  await signInAndKeep(first, await stage.account(await booksWithTrip()));
  await second.seeTotals({ 'Trip income': '₹10,000' });
});

test('two tabs whose token expires at once share one renewal', async () => {
  const books = await booksWithTrip();
  const tabs = await twoKeptTabs(books);
  await books.trip({ freight: 2500 });
  stage.server.setNow('2027-01-06T08:00:00Z');

  // The renewal is held back until the server has refused both tabs.
  const refusals = tabs.map(({ page }) => page.waitForResponse((response) => response.status() === 401));
  let renewals = 0;
  await tabs[0].page.context().route('**/auth/refresh', async (route) => {
    renewals += 1;
    await Promise.all(refusals);
    await route.continue();
  });
  await Promise.all(tabs.map((tab) => tab.tap('Refresh')));
  for (const tab of tabs) await tab.seeTotals({ 'Trip income': '₹12,500' });
  assert.equal(renewals, 1);

  await renewAt(stage, '10', tabs[1], books);
  await renewAt(stage, '12', tabs[0], books);
});

test('a tab that slept through renewals carries on from the kept tokens, though they have expired', async () => {
  const books = await booksWithTrip();
  const [awake, asleep] = await twoKeptTabs(books);
  await asleep.page.waitForLoadState('networkidle');
  await awake.page.evaluate(() => {
    BroadcastChannel.prototype.postMessage = () => {};
  });
  await renewAt(stage, '08', awake, books);
  await renewAt(stage, '10', awake, books);
  await awake.page.close();
  await renewAt(stage, '12', asleep, books);
});

test('a duplicated tab never sends a retired refresh token', async () => {
  const books = await booksWithTrip();
  const first = await stage.open(books);
  const storageAtSignIn = await first.storage();
  const second = await openTab(stage, first, storageAtSignIn);
  await second.see(/Updated /);
  await renewAt(stage, '08', first, books);
  await renewAt(stage, '10', first, books);
  await renewAt(stage, '12', second, books);

  // A tab that the browser had put to sleep has missed every renewal.
  const woken = await openTab(stage, first, storageAtSignIn);
  await woken.see(/Updated /);
  await renewAt(stage, '14', woken, books);
  await renewAt(stage, '16', first, books);
});

test('sign-out clears every tab of a kept sign-in', async () => {
  const tabs = await twoKeptTabs(await booksWithTrip());
  const { token } = await tokensOf(tabs[0]);
  await tabs[1].tap('Organisation', 'Sign out');
  for (const tab of tabs) {
    await tab.see(SIGN_IN);
    await seeNothingSaved(tab);
  }
  assert.equal(await statusWith(stage, token), 401);
});

test('sign-out also ends a sign-in of another tab’s own, and a kept one that no tab has open', async () => {
  const books = await booksWithTrip();
  const first = await stage.open(books);
  const second = await openTab(stage, first);
  await second.signIn(first.account);
  await second.see(/Updated /);
  const closed = await openTab(stage, first);
  await signInAndKeep(closed, first.account);
  const signIns = await Promise.all([first, second, closed].map(tokensOf));
  assert.equal(new Set(signIns.map(({ token }) => token)).size, 3);
  await closed.page.close();

  await first.tap('Organisation', 'Sign out');
  for (const tab of [first, second]) {
    await tab.see(SIGN_IN);
    await seeNothingSaved(tab);
  }
  for (const { token } of signIns)
    await eventually(async () => assert.equal(await statusWith(stage, token), 401));
});

test('a tab that was unloaded during a sign-out comes back signed out, also offline', async () => {
  const first = await stage.open(await booksWithTrip());
  const storageWhenUnloaded = await first.storage();
  await first.page.context().route(/\/(auth|companies)/, (route) => route.abort());
  await first.tap('Organisation', 'Sign out');
  await first.see(SIGN_IN);

  const woken = await openTab(stage, first, storageWhenUnloaded);
  await woken.see(SIGN_IN);
  assert.equal(await woken.page.evaluate(() => sessionStorage.length), 0);
});

test('the next user’s kept sign-in shows nothing of the last in any tab', async () => {
  const [first, second] = await twoKeptTabs(await booksWithTrip('A Roadways'));
  await first.tap('Organisation', 'Sign out');
  await signInAndKeep(first, await stage.account(await booksWithTrip('B Roadways', 22000)));
  await second.seeTotals({ 'Trip income': '₹22,000' });
  assert.doesNotMatch(await second.storage(), /A Roadways/);
});
