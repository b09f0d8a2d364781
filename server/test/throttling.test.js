import assert from 'node:assert/strict';
import { after, before, beforeEach, it } from 'node:test';
import { networkOf } from '../src/http/network.js';
import { changePassword } from '../src/services/accounts/users.js';
import { startServer } from './support/server.js';

const PASSWORD = 'correct horse';
const [OWNER, CLERK] = ['owner@example.com', 'clerk@example.com'];
const [OFFICE, STRANGER] = ['192.0.2.1', '198.51.100.1'];
const WINDOW = 15 * 60_000;

let server;
let now = Date.parse('2027-01-06T06:30:00Z');
const wait = (milliseconds) => server.setNow((now += milliseconds));

before(async () => {
  server = await startServer();
  for (const identifier of [OWNER, CLERK]) await server.addUser({ identifier, password: PASSWORD });
});
after(() => server.close());
// Long enough for every counter and known network to lapse.
beforeEach(() => wait(100 * 24 * 60 * 60_000));

const statusOf = async (identifier, from) => (await server.login(identifier, PASSWORD, from)).status;

async function guess(times, identifier, from, target = server) {
  const replies = await Promise.all(
    Array.from({ length: times }, () => target.login(identifier, 'guess', from)),
  );
  return replies.filter(({ status }) => status === 401).length;
}

it('checks ten guesses, even when they arrive together, then refuses for 15 minutes', async () => {
  assert.equal(await guess(25, OWNER, STRANGER), 10);
  wait(WINDOW - 90_000);
  const { status, headers, body } = await server.login(OWNER, PASSWORD, STRANGER);
  assert.deepEqual([status, headers['retry-after']], [429, '90']);
  assert.deepEqual(body, {
    code: 'too_many_attempts',
    message: 'Too many attempts. Try again in 2 minutes.',
  });
  wait(90_000);
  assert.equal(await statusOf(OWNER, STRANGER), 200);
});

it('throttles an unknown account as it does a real one, under any spelling', async () => {
  assert.equal(await guess(6, '9000000000', STRANGER), 6);
  assert.equal(await guess(6, '+91 90000 00000', STRANGER), 4);
});

it('lets neither a stranger nor a colleague lock anyone out', async () => {
  await guess(12, OWNER, STRANGER);
  await guess(12, CLERK, OFFICE);
  assert.equal(await statusOf(OWNER, OFFICE), 200);
});

it('forgets failures after a success, and never counts successes', async () => {
  await guess(9, OWNER, OFFICE);
  assert.equal(await statusOf(OWNER, OFFICE), 200);
  const statuses = await Promise.all(Array.from({ length: 15 }, () => statusOf(OWNER, OFFICE)));
  assert.deepEqual(new Set(statuses), new Set([200]));
  assert.equal(await guess(10, OWNER, OFFICE), 10);
});

it('slows guessing from many networks, and still lets the owner in from a new one', async () => {
  for (let host = 1; host <= 5; host++) await guess(10, OWNER, `203.0.113.${host}`);
  assert.equal(await guess(10, OWNER, STRANGER), 2);
  assert.equal(await statusOf(OWNER, OFFICE), 200);
});

it('stops a network that tries a hundred accounts, except for those who use it', async () => {
  assert.equal(await statusOf(OWNER, OFFICE), 200);
  await Promise.all(Array.from({ length: 100 }, (_, n) => guess(1, `nobody${n}@example.com`, OFFICE)));
  assert.equal(await statusOf('another@example.com', OFFICE), 429);
  assert.equal(await statusOf(OWNER, OFFICE), 200);
});

it('lifts the wait when the operator sets a new password', async () => {
  await guess(10, CLERK, OFFICE);
  await server.db.write((trx) => changePassword(trx, CLERK, PASSWORD));
  assert.equal(await statusOf(CLERK, OFFICE), 200);
});

it('clears lapsed counters and sign-ins', async () => {
  await guess(1, OWNER, STRANGER);
  const [left] = await server.sql(`select
    (select count(*) from accounts.login_failures) as failures,
    (select count(*) from accounts.sign_ins) as sign_ins`);
  assert.deepEqual(left, { failures: 1, sign_ins: 0 });
});

it('ignores a forwarded address that no trusted proxy sent', async (t) => {
  const direct = await startServer({ trustProxy: false });
  t.after(() => direct.close());
  await guess(10, OWNER, STRANGER, direct);
  assert.equal(await guess(1, OWNER, OFFICE, direct), 0);
});

it('counts an IPv6 customer as one network, and ignores ports', () => {
  assert.equal(networkOf('2001:db8:1:2:aaaa::1'), '2001:db8:1:2::/64');
  assert.equal(networkOf('[2001:DB8:1:2::9]:443'), '2001:db8:1:2::/64');
  assert.equal(networkOf('::ffff:192.0.2.1'), '192.0.2.1');
  assert.equal(networkOf('192.0.2.1:50123'), '192.0.2.1');
  assert.equal(networkOf('not an address'), 'unknown');
});
