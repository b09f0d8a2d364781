import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { openDatabase } from '../../src/db/database.js';
import { launchServer, runCommand } from '../support/command.js';
import { createDatabase, runSql } from '../support/database.js';
import { startPostgres } from '../support/postgres.js';

const OWNER = 'owner@example.com';
const PASSWORD = 'correct horse';

let postgres, env, first, second;
before(async () => {
  postgres = await startPostgres();
  env = { DATABASE_URL: postgres.url };
  [first, second] = await Promise.all([launchServer(env), launchServer(env)]);
  await runCommand(['user', 'add', OWNER, '--name', 'Owner', '--password-stdin'], env, PASSWORD);
});
after(async () => {
  await Promise.all([first?.stop(), second?.stop()]);
  await postgres.stop();
});

const statusOn = async (server, { token }) => (await server.get('/companies', token)).status;

it('migrates an empty database from many connections at the same moment', async () => {
  for (let round = 0; round < 5; round++) {
    const { url } = await createDatabase(postgres.url);
    const opened = await Promise.allSettled(
      Array.from({ length: 6 }, () => openDatabase({ databaseUrl: url })),
    );
    await Promise.all(opened.map(({ value }) => value?.close()));
    assert.deepEqual(opened.map(({ reason }) => reason).filter(Boolean), []);
    assert.deepEqual(await runSql(url, 'select * from accounts.users, trips'), []);
  }
});

it('never loads the demo into PostgreSQL', async () => {
  assert.deepEqual(await runSql(postgres.url, 'select name from companies'), []);
  assert.doesNotMatch(first.output.stdout + second.output.stdout, /demo/i);
});

it("honours each other's sign-ins, refreshes and sign-outs", async () => {
  const signIn = await first.signIn(OWNER, PASSWORD);
  assert.equal(await statusOn(second, signIn), 200);
  const renewed = (await second.refresh(signIn.refresh_token)).body;
  assert.equal(await statusOn(first, renewed), 200);
  await second.logout(renewed.token);
  assert.equal(await statusOn(first, renewed), 401);
  assert.equal((await first.refresh(renewed.refresh_token)).status, 401);
});

it('shares one count of wrong passwords', async () => {
  const guesses = Array.from({ length: 30 }, (_, n) =>
    (n % 2 ? first : second).login(OWNER, 'guess', '192.0.2.1'),
  );
  const statuses = (await Promise.all(guesses)).map(({ status }) => status).sort();
  assert.deepEqual(statuses, [...Array(10).fill(401), ...Array(20).fill(429)]);
});

it('ends sign-ins on both when a command changes the password', async () => {
  const signIn = await first.signIn(OWNER, PASSWORD);
  await runCommand(['user', 'password', OWNER], env);
  assert.deepEqual([await statusOn(first, signIn), await statusOn(second, signIn)], [401, 401]);
});

it('says so when the port is taken', async () => {
  const { code, stderr } = await runCommand(['serve'], { ...env, PORT: new URL(first.url).port });
  assert.equal(code, 1);
  assert.match(stderr, /^error: Cannot listen on .* already in use.*\n$/);
});
