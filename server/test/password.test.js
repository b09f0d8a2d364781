import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { startServer } from './support/server.js';

const [OLD, NEW] = ['correct horse', 'battery staple'];
const [OFFICE, STRANGER] = ['192.0.2.1', '198.51.100.1'];

let server;
let users = 0;
before(async () => (server = await startServer()));
after(() => server.close());

async function newSignIn(identifier = `user${++users}@example.com`) {
  await server.addUser({ identifier, password: OLD });
  return { identifier, ...(await server.signIn(identifier, OLD)) };
}

const change = ({ token }, current, next, from = OFFICE) =>
  server.request('/auth/password', {
    token,
    json: { current_password: current, new_password: next },
    headers: { 'x-forwarded-for': from },
  });
const outcome = ({ status, body }) => [status, body.code];
const loginStatus = async ({ identifier }, password, from) =>
  (await server.login(identifier, password, from)).status;
const statusesOf = async (signIn) => [
  (await server.get('/companies', signIn.token)).status,
  (await server.refresh(signIn.refresh_token)).status,
];

it("replaces the password and ends the user's other sign-ins, but nobody else's", async () => {
  const [phone, colleague] = [await newSignIn(), await newSignIn()];
  const tablet = await server.signIn(phone.identifier, OLD);
  const { status, body } = await change(phone, OLD, NEW);
  assert.deepEqual([status, body], [204, '']);
  assert.deepEqual(await statusesOf(phone), [200, 200]);
  assert.deepEqual(await statusesOf(tablet), [401, 401]);
  assert.deepEqual(await statusesOf(colleague), [200, 200]);
  assert.deepEqual([await loginStatus(phone, OLD), await loginStatus(phone, NEW)], [401, 200]);
  assert.equal(await loginStatus(colleague, OLD), 200);
});

it('changes nothing for a wrong current password, and signs nobody out', async () => {
  const phone = await newSignIn();
  const tablet = await server.signIn(phone.identifier, OLD);
  assert.deepEqual(outcome(await change(phone, 'a guess', NEW)), [400, 'wrong_password']);
  assert.deepEqual([...(await statusesOf(phone)), ...(await statusesOf(tablet))], [200, 200, 200, 200]);
  assert.deepEqual([await loginStatus(phone, OLD), await loginStatus(phone, NEW)], [200, 401]);
});

it('counts wrong passwords together with those at login', async () => {
  const phone = await newSignIn();
  for (let n = 0; n < 4; n++) await server.login(phone.identifier, 'a guess', STRANGER);
  const guesses = await Promise.all(Array.from({ length: 9 }, () => change(phone, 'a guess', NEW, STRANGER)));
  assert.equal(guesses.filter(({ status }) => status === 400).length, 6);

  const refused = await change(phone, OLD, NEW, STRANGER);
  assert.deepEqual([...outcome(refused), refused.headers['retry-after']], [429, 'too_many_attempts', '900']);
  assert.equal(await loginStatus(phone, OLD, STRANGER), 429);
  assert.equal((await change(phone, OLD, NEW, OFFICE)).status, 204);
});

it('takes 8 to 256 characters, however many bytes they need', async () => {
  const phone = await newSignIn();
  for (const password of ['', '7 chars', '🚚'.repeat(7), 'x'.repeat(257), undefined]) {
    const reply = await change(phone, OLD, password);
    assert.deepEqual(outcome(reply), [400, 'invalid_request']);
    assert.match(reply.body.message, /^new_password /);
  }
  const longest = '🚚'.repeat(256);
  assert.equal((await change(phone, OLD, longest)).status, 204);
  assert.equal((await change(phone, longest, ' 8 char ')).status, 204);
  assert.equal(await loginStatus(phone, ' 8 char '), 200);
});

it('needs a live sign-in', async () => {
  const phone = await newSignIn();
  await server.logout(phone.token);
  for (const caller of [phone, {}]) {
    assert.deepEqual(outcome(await change(caller, OLD, NEW)), [401, 'session_expired']);
  }
  assert.equal(await loginStatus(phone, OLD), 200);
});

it('refuses the demo account', async () => {
  const demo = await newSignIn('demo@example.com');
  assert.deepEqual(outcome(await change(demo, OLD, NEW)), [400, 'invalid_request']);
  assert.equal(await loginStatus(demo, OLD), 200);
});

it('lets only one of two devices succeed when both change it at once', async () => {
  const phone = await newSignIn();
  const devices = [phone, await server.signIn(phone.identifier, OLD)];
  const passwords = ['from the phone', 'from the tablet'];
  const replies = await Promise.all(devices.map((device, n) => change(device, OLD, passwords[n])));
  assert.equal(replies.filter(({ status }) => status === 204).length, 1);
  const winner = replies.findIndex(({ status }) => status === 204);
  assert.equal(await loginStatus(phone, passwords[winner]), 200);
  assert.deepEqual(await statusesOf(devices[winner]), [200, 200]);
});
