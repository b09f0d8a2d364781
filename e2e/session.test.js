import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/phone.js';
import { renewAt, seeNothingSaved, statusWith, tokensOf } from './support/signIns.js';
import { useStage } from './support/stage.js';

const stage = useStage();
const AFTER_ACCESS_TOKEN_EXPIRES = '2027-01-06T12:00:00Z';

async function booksWithTrip(name, freight) {
  const books = await stage.books(name);
  return { ...books, firstTrip: await books.trip({ freight }) };
}

test('sign-in names what is wrong before asking the server', async () => {
  const phone = await stage.visit();
  let requests = 0;
  phone.page.on('request', (request) => (requests += request.url().includes('/auth/')));
  await phone.tap('Sign in');
  await phone.see('Enter your email or phone number');
  await phone.see('Enter your password');
  await phone.signIn({ identifier: '98765', password: 'x' });
  await phone.see(/^A phone number has 10 to 15 digits/);
  await phone.signIn({ identifier: 'owner@example', password: 'x' });
  await phone.see(/^Enter an email address like/);
  assert.equal(requests, 0);
});

test('a phone number signs in however it is spaced, and no company says so', async () => {
  await stage.server.addUser({ identifier: '9876543210', password: 'a long password' });
  const phone = await stage.visit();
  await phone.signIn({ identifier: ' +91 98765-43210 ', password: 'a long password' });
  await phone.see('No company linked to this account');
  await phone.tap('Sign out');
  await phone.see('Email or phone number');
});

test('many expired requests share one renewal', async () => {
  const books = await booksWithTrip();
  const phone = await stage.open(books);
  await books.trip();
  let renewals = 0;
  phone.page.on('request', (request) => (renewals += request.url().endsWith('/auth/refresh')));
  stage.server.setNow(AFTER_ACCESS_TOKEN_EXPIRES);
  await phone.page.reload();
  await phone.seeTotals({ 'Trip income': '₹20,000' });
  assert.equal(renewals, 1);
});

test('a refused renewal clears the cache and asks to sign in again', async () => {
  const books = await booksWithTrip();
  const phone = await stage.open(books);
  stage.server.setNow('2029-01-01T00:00:00Z');
  await phone.tap('Refresh');
  await phone.see('Please sign in again');
  await seeNothingSaved(phone);
});

const RENEWAL_FAILURES = {
  'a lost connection': (route) => route.abort(),
  'a 503': (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Down' } }),
  'a 429': (route) => route.fulfill({ status: 429, json: { code: 'too_many_attempts', message: 'Wait' } }),
  'a Wi-Fi page’s 401': (route) => route.fulfill({ status: 401, body: '<h1>Log in to Wi-Fi</h1>' }),
};

for (const [name, fail] of Object.entries(RENEWAL_FAILURES)) {
  test(`${name} during renewal signs nobody out`, async () => {
    const books = await booksWithTrip();
    const phone = await stage.open(books);
    stage.server.setNow(AFTER_ACCESS_TOKEN_EXPIRES);
    await phone.page.route('**/auth/refresh', fail, { times: 1 });
    await phone.tap('Refresh');
    await phone.see(/^No connection —|^Could not load/);
    await books.trip();
    await phone.tap('Refresh');
    await phone.seeTotals({ 'Trip income': '₹20,000' });
  });
}

test('losing a membership closes its screens, drops its cache and moves on', async () => {
  const [a, b] = [await booksWithTrip('A Roadways', 11000), await booksWithTrip('B Roadways', 22000)];
  const phone = await stage.open([a, b]);
  await phone.tap('Transactions');
  await phone.tapRow('₹11,000');
  await phone.see('Not billed yet');
  await phone.rest();

  await stage.server.removeMember(phone.account.identifier, a.id);
  await phone.tap('Refresh');
  await phone.see('B Roadways');
  await phone.seeRows(/₹22,000/);
  await eventually(async () => assert.ok(!(await phone.storage()).includes(a.id)));
  await phone.rest();

  await stage.server.removeMember(phone.account.identifier, b.id);
  await phone.tap('Refresh');
  await phone.see('No company linked to this account');
});

test('a reply that arrives after a switch is not shown under the new company', async () => {
  const [a, b] = [await booksWithTrip('A Roadways', 11000), await booksWithTrip('B Roadways', 22000)];
  const phone = await stage.open([a, b]);
  const releaseA = await phone.hold(new RegExp(`${a.id}/dashboard`));
  const releaseB = await phone.hold(new RegExp(`${b.id}/dashboard`));
  await phone.tap('Refresh');
  await phone.switchTo('B Roadways');
  await phone.see('B Roadways');
  releaseA();
  await phone.seeTotals({ 'Trip income': '—' });
  releaseB();
  await phone.seeTotals({ 'Trip income': '₹22,000' });
});

test('sign-out works offline with a reply pending, and the next user sees nothing of the last', async () => {
  const [a, b] = [await booksWithTrip('A Roadways', 11000), await booksWithTrip('B Roadways', 22000)];
  const phone = await stage.open(a);
  const release = await phone.hold(new RegExp(a.id));
  await phone.page.route('**/auth/logout', (route) => route.abort());
  await phone.tap('Refresh', 'Organisation', 'Sign out');
  await phone.signIn(await stage.account(b));
  await phone.see('B Roadways');
  release();
  await phone.seeTotals({ 'Trip income': '₹22,000' });
  assert.doesNotMatch(await phone.storage(), new RegExp(`${a.id}|A Roadways`));
});

test('sign-out ends the tokens on the server', async () => {
  const phone = await stage.open(await stage.books());
  const { token } = await tokensOf(phone);
  await phone.tap('Organisation', 'Sign out');
  await eventually(async () => assert.equal(await statusWith(stage, token), 401));
});

test('a sign-out made offline reaches the server on reconnecting', async () => {
  const phone = await stage.open(await stage.books());
  const { token } = await tokensOf(phone);
  await phone.page.context().setOffline(true);
  await phone.tap('Organisation', 'Sign out');
  await phone.see('Email or phone number');
  assert.equal(await statusWith(stage, token), 200);

  await phone.page.context().setOffline(false);
  await eventually(async () => assert.equal(await statusWith(stage, token), 401));
  await seeNothingSaved(phone);
});

const NEXT_CHANCES = {
  'a minute later': ({ page }) => page.clock.fastForward('01:00'),
  'at the next start': ({ page }) => page.reload(),
};

for (const [when, comeBack] of Object.entries(NEXT_CHANCES)) {
  test(`a sign-out that a Wi-Fi page swallowed is sent again ${when}`, async () => {
    const phone = await stage.open(await stage.books());
    const { token } = await tokensOf(phone);
    await phone.page.route('**/auth/logout', (route) => route.fulfill({ body: 'Log in to Wi-Fi' }), {
      times: 1,
    });
    await Promise.all([phone.page.waitForResponse('**/auth/logout'), phone.tap('Organisation', 'Sign out')]);
    assert.equal(await statusWith(stage, token), 200);
    await comeBack(phone);
    await eventually(async () => assert.equal(await statusWith(stage, token), 401));
  });
}

test('tokens that could not be saved leave no retired one to be sent after a restart', async () => {
  const books = await booksWithTrip();
  const phone = await stage.open(books);
  const { refresh_token: firstRefreshToken } = await tokensOf(phone);
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The store is full', 'QuotaExceededError');
    };
  });
  await renewAt(stage, '08', phone, books);
  await renewAt(stage, '10', phone, books);
  assert.ok(!(await phone.storage()).includes(firstRefreshToken));
});

test('a sign-in saved by 1.0.0 opens and renews', async () => {
  const books = await booksWithTrip();
  const phone = await stage.open(books);
  const { token, refresh_token } = await tokensOf(phone);
  await phone.page.evaluate((tokens) => (sessionStorage.tokens = JSON.stringify(tokens)), {
    token,
    refresh_token,
  });
  await phone.page.reload();
  await renewAt(stage, '08', phone, books);
});
