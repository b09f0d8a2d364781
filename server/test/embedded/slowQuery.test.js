import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { createFolder } from '../support/command.js';
import { startServer } from '../support/server.js';
import { addTenant } from '../support/tenants.js';

let scratch, server;
before(async () => {
  scratch = await createFolder();
  server = await startServer({ dataDir: scratch.folder, deadlineMs: 120_000 });
});
after(async () => {
  await server.close();
  await scratch.remove();
});

it('stops an endless query once its phone gives up, and answers the next request', async () => {
  const { companyId, token } = await addTenant(server, { trips: 20 });
  const path = `/companies/${companyId}`;
  const trips = await server.get(`${path}/trips`, token);
  await server.sql(`
    create function endless() returns boolean language plpgsql as 'begin loop end loop; end';
    alter table fuel_entries rename to real_fuel_entries;
    create view fuel_entries as select * from real_fuel_entries where (select endless())`);

  const asking = server.request(`${path}/dashboard`, { token, signal: AbortSignal.timeout(2000) });
  await assert.rejects(asking, { name: 'TimeoutError' });
  const next = await server.get(`${path}/trips`, token);
  assert.deepEqual([next.status, next.body], [200, trips.body]);
});
