import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { DEMO_ACCOUNT, DEMO_COMPANIES } from '../src/seed/demo.js';
import { createFolder, launch, launchServer, runCommand } from './support/command.js';
import { until } from './support/waiting.js';

const { identifier, password } = DEMO_ACCOUNT;

let scratch, env;
before(async () => {
  scratch = await createFolder();
  env = { DATA_DIR: scratch.folder };
});
after(() => scratch.remove());

async function serve(t) {
  const server = await launchServer(env);
  t.after(() => server.stop());
  return server;
}

async function demoTripCounts(server) {
  const { token } = await server.signIn(identifier, password);
  const year = new Date().getUTCFullYear();
  const range = `from=${year - 2}-02-01&to=${year + 1}-01-31`;
  const replies = DEMO_COMPANIES.map(({ id }) => server.get(`/companies/${id}/dashboard?${range}`, token));
  return (await Promise.all(replies)).map(({ body }) => body.trip_count);
}

// One folder goes through every mishap in turn.
describe('the embedded database', () => {
  it('comes back whole after a kill during its first start', async (t) => {
    const first = launch(['serve'], env);
    await until(() => existsSync(path.join(scratch.folder, 'pglite.draft', 'base')));
    assert.equal((await first.stop('SIGKILL')).stdout, '');

    const server = await serve(t);
    assert.deepEqual(await demoTripCounts(server), [900, 400, 0]);
    const { token } = await server.signIn(identifier, password);
    const { body } = await server.get(`/companies/${DEMO_COMPANIES[0].id}`, token);
    assert.match(body.support.email, /@example\.com$/);
  });

  it('refuses a second process, even while the first is suspended', async (t) => {
    const server = await serve(t);
    server.child.kill('SIGSTOP');
    const refusals = [await runCommand(['serve'], env), await runCommand(['user', 'list'], env)];
    server.child.kill('SIGCONT');
    for (const { code, stderr } of refusals) {
      assert.equal(code, 1);
      assert.match(stderr, /^error: .*in use by another process\. Stop the server first.*\n$/);
    }
    assert.equal((await server.get('/health')).status, 200);
  });

  it('keeps every write it acknowledged before a kill', async (t) => {
    const killed = await serve(t);
    const acknowledged = [];
    const writers = Array.from({ length: 4 }, async () => {
      for (;;) acknowledged.push(await killed.signIn(identifier, password));
    });
    const stopped = Promise.allSettled(writers);
    await until(() => acknowledged.length >= 12);
    await killed.stop('SIGKILL');
    await stopped;

    const server = await serve(t);
    for (const { token } of acknowledged) assert.equal((await server.get('/companies', token)).status, 200);
  });

  it('keeps nothing of a SQL file that was killed half way', async (t) => {
    const file = path.join(scratch.folder, 'slow.sql');
    const marker = path.join(scratch.folder, 'pglite', 'half-way');
    await writeFile(
      file,
      `delete from trips; checkpoint;
       do $$ begin execute format('copy (select 1) to %L', current_setting('data_directory') || '/half-way'); end $$;
       select pg_sleep(120);`,
    );
    const command = launch(['sql', file], env);
    await until(async () => existsSync(marker) && (await readFile(marker, 'utf8')));
    await command.stop('SIGKILL');
    assert.deepEqual(await demoTripCounts(await serve(t)), [900, 400, 0]);
  });

  it('has no desktop role to grant', async () => {
    assert.match((await runCommand(['grant-desktop', 'desktop'], env)).stderr, /Set DATABASE_URL/);
  });
});
