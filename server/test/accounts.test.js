import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { changePassword, removeUser } from '../src/services/accounts/users.js';
import { startServer } from './support/server.js';

const START = Date.parse('2027-01-06T06:30:00Z');
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const PASSWORD = 'correct horse';

let server;
let users = 0;
before(async () => (server = await startServer()));
after(() => server.close());
beforeEach(() => server.setNow(START));

async function newUser(password = PASSWORD) {
  const identifier = `user${++users}@example.com`;
  await server.addUser({ identifier, password });
  return identifier;
}
const newSignIn = async () => server.signIn(await newUser(), PASSWORD);
const statusWith = async ({ token }) => (await server.get('/companies', token)).status;
const refreshStatus = async (signIn) => (await server.refresh(signIn.refresh_token)).status;
const refreshed = async (signIn) => (await server.refresh(signIn.refresh_token)).body;
const assertEnded = async (signIn) =>
  assert.deepEqual([await statusWith(signIn), await refreshStatus(signIn)], [401, 401]);

describe('login', () => {
  it('gives tokens and the user, for an email in any case', async () => {
    const { id } = await server.addUser({
      identifier: 'Owner@Example.com',
      password: PASSWORD,
      name: 'Owner',
    });
    const { status, headers, body } = await server.login(' OWNER@example.COM ', PASSWORD);
    assert.equal(status, 200);
    assert.equal(headers['cache-control'], 'no-store');
    assert.deepEqual(body.user, { id, identifier: 'owner@example.com', display_name: 'Owner' });
    assert.equal(await statusWith(body), 200);
  });

  it('takes a phone number however it is written', async () => {
    const { id } = await server.addUser({ identifier: '+91 98765 43210', password: PASSWORD });
    for (const spelling of [
      '919876543210',
      '09876543210',
      '98765-43210',
      '(+91) 98765 43210',
      '0091 98765 43210',
    ]) {
      assert.equal((await server.signIn(spelling, PASSWORD)).user.id, id);
    }
    assert.equal((await server.login('9198765432', PASSWORD)).status, 401);
  });

  it('takes a password whichever way a keyboard composes its letters', async () => {
    assert.equal((await server.login(await newUser('caf\u00e9 latte'), 'cafe\u0301 latte')).status, 200);
  });

  it('answers an unknown account and a wrong password alike', async () => {
    const expected = { code: 'invalid_credentials', message: 'Wrong email/phone or password' };
    for (const identifier of [await newUser(), '9000000000']) {
      const { status, body } = await server.login(identifier, 'not the password');
      assert.deepEqual([status, body], [401, expected]);
    }
  });

  it('names the field that is malformed', async () => {
    assert.match((await server.login('12345', PASSWORD)).body.message, /^identifier must be an email/);
    assert.match((await server.login('9000000000', '')).body.message, /^password /);
  });

  it('stores neither passwords nor tokens', async () => {
    const signIn = await newSignIn();
    const stored = JSON.stringify(await server.sql('select * from accounts.users, accounts.token_pairs'));
    assert.match(stored, /\$argon2id\$/);
    for (const secret of [PASSWORD, signIn.token, signIn.refresh_token]) assert.ok(!stored.includes(secret));
  });
});

describe('an account that release 1.0.0 stored under another spelling', () => {
  async function storeAs(stored, password = PASSWORD) {
    const identifier = await newUser(password);
    await server.sql('update accounts.users set identifier = $1 where identifier = $2', [stored, identifier]);
  }
  const signsInAs = async (typed, password = PASSWORD) =>
    (await server.signIn(typed, password)).user.identifier;

  it('signs in under any spelling, and cannot be issued twice', async () => {
    const plainSpellings = {
      '00919000000001': '9000000001',
      9109000000002: '+91 90000 00002',
      '00447700900123': '+44 7700 900123',
      'pasted@example.com\u200b': 'Pasted@example.com',
      'd\u2019souza@example.com': "d'souza@example.com",
    };
    for (const [stored, plain] of Object.entries(plainSpellings)) {
      await storeAs(stored);
      assert.deepEqual([await signsInAs(stored), await signsInAs(plain)], [stored, stored]);
      await assert.rejects(server.addUser({ identifier: plain, password: PASSWORD }), /already exists/);
    }
  });

  it('stays apart from a second account with the same number', async () => {
    await storeAs('9000000003');
    await storeAs('00919000000003', 'another password');
    assert.equal(await signsInAs('0091 90000 00003'), '9000000003');
    assert.equal(await signsInAs('90000 00003', 'another password'), '00919000000003');

    await server.db.write((trx) => removeUser(trx, '0091 90000 00003'));
    assert.equal((await server.login('9000000003', 'another password')).status, 401);
    assert.equal(await signsInAs('9000000003'), '9000000003');
  });

  it('is not mistaken for a foreign number that ends in the same digits', async () => {
    await storeAs('19000000004');
    assert.equal((await server.login('9000000004', PASSWORD)).status, 401);
  });
});

describe('tokens', () => {
  it('expires an access token after 15 minutes, and a refresh renews it', async () => {
    const signIn = await newSignIn();
    server.setNow(START + 14 * MINUTE);
    assert.equal(await statusWith(signIn), 200);
    server.setNow(START + 15 * MINUTE);
    assert.equal((await server.get('/companies', signIn.token)).body.code, 'session_expired');
    const renewed = await refreshed(signIn);
    assert.deepEqual(renewed.user, signIn.user);
    assert.equal(await statusWith(renewed), 200);
  });

  it('keeps a sign-in that is in use, and ends one left for 60 days', async () => {
    let signIn = await newSignIn();
    for (const days of [59, 118]) {
      server.setNow(START + days * DAY);
      signIn = await refreshed(signIn);
      assert.equal(await statusWith(signIn), 200);
    }
    server.setNow(START + 178 * DAY);
    await assertEnded(signIn);
  });

  it('does not take one kind of token for the other', async () => {
    const { token, refresh_token } = await newSignIn();
    await assertEnded({ token: refresh_token, refresh_token: token });
  });

  it('keeps a used refresh token good until its successor is used', async () => {
    const first = await newSignIn();
    const lost = await refreshed(first);
    const second = await refreshed(first);
    assert.notEqual(second.refresh_token, first.refresh_token);
    const third = await refreshed(second);
    assert.deepEqual(
      [await statusWith(first), await statusWith(lost), await statusWith(third)],
      [401, 401, 200],
    );
    await assertEnded(lost);
    await assertEnded(third);
  });

  it('ends a sign-in whose copied token was used twice, when the phone refreshes or signs out', async () => {
    const comebacks = [
      async (phone) => assert.equal(await refreshStatus(phone), 401),
      async (phone) => assert.equal((await server.logout(phone.token)).status, 204),
    ];
    for (const comeBack of comebacks) {
      const phone = await newSignIn();
      const tablet = await server.signIn(phone.user.identifier, PASSWORD);
      const copy = await refreshed(await refreshed(phone));
      assert.equal(await statusWith(copy), 200);
      await comeBack(phone);
      await assertEnded(copy);
      assert.equal(await statusWith(tablet), 200);
    }
  });

  it('signs nobody out however many replies are lost', async () => {
    const signIn = await newSignIn();
    for (let lost = 0; lost < 25; lost++) await refreshed(signIn);
    assert.equal(await statusWith(await refreshed(await refreshed(signIn))), 200);
  });

  it('lets a client keep any reply of several refreshes sent at once', async () => {
    const signIn = await newSignIn();
    const replies = await Promise.all(Array.from({ length: 6 }, () => refreshed(signIn)));
    for (const reply of replies) assert.equal(await statusWith(reply), 200);
    assert.equal(await refreshStatus(replies[0]), 200);
  });
});

describe('ending sign-ins', () => {
  it('logout ends every token of that sign-in and no other', async () => {
    const identifier = await newUser();
    const [phone, tablet] = [
      await server.signIn(identifier, PASSWORD),
      await server.signIn(identifier, PASSWORD),
    ];
    const renewed = await refreshed(phone);
    assert.equal((await server.logout(renewed.token)).status, 204);
    await assertEnded(phone);
    await assertEnded(renewed);
    assert.equal(await statusWith(tablet), 200);
  });

  it('logout works with an expired access token and any kind of empty body', async () => {
    for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
      server.setNow(START);
      const signIn = await newSignIn();
      server.setNow(START + DAY);
      const request = { method: 'POST', token: signIn.token, headers: { 'content-type': type } };
      assert.equal((await server.request('/auth/logout', request)).status, 204);
      await assertEnded(signIn);
    }
  });

  it('a refresh that races a logout leaves nothing alive', async () => {
    const signIn = await newSignIn();
    const [renewal] = await Promise.all([server.refresh(signIn.refresh_token), server.logout(signIn.token)]);
    await assertEnded(renewal.status === 200 ? renewal.body : signIn);
  });

  it('a new password ends them all', async () => {
    const signIn = await newSignIn();
    const { identifier } = signIn.user;
    await server.db.write((trx) => changePassword(trx, identifier, 'another password'));
    await assertEnded(signIn);
    assert.equal((await server.login(identifier, PASSWORD)).status, 401);
    assert.equal((await server.login(identifier, 'another password')).status, 200);
  });

  it('removing the user ends them all', async () => {
    const signIn = await newSignIn();
    await server.db.write((trx) => removeUser(trx, signIn.user.identifier));
    await assertEnded(signIn);
  });
});
