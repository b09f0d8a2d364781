import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { DEMO_ACCOUNT, DEMO_COMPANIES } from '../../src/seed/demo.js';
import { createFolder, launch, launchServer, runCommand } from '../support/command.js';
import { until } from '../support/waiting.js';
import { DEMO_TRIP_COUNTS, demoTripCounts } from './demoTrips.js';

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

// One folder goes through every mishap in turn.
describe('the embedded database', () => {
  it('comes back whole after a kill during its first start', async (t) => {
    const first = launch(['serve'], env);
    await until(() => existsSync(path.join(scratch.folder, 'pglite.draft', 'base')));
    assert.equal((await first.stop('SIGKILL')).stdout, '');

    const server = await serve(t);
    assert.deepEqual(await demoTripCounts(server), DEMO_TRIP_COUNTS);
    const { token } = await server.signIn(DEMO_ACCOUNT.identifier, DEMO_ACCOUNT.password);
    const { body } = await server.get(`/companies/${DEMO_COMPANIES[0].id}`, token);
    assert.match(body.support.email, /@example\.com$/);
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
    assert.deepEqual(await demoTripCounts(await serve(t)), DEMO_TRIP_COUNTS);
  });

  it('has no desktop role to grant', async () => {
    assert.match((await runCommand(['grant-desktop', 'desktop'], env)).stderr, /Set DATABASE_URL/);
  });
});
