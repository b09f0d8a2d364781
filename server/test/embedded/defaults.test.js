import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { after, before, it } from 'node:test';
import { startDemoServer } from '../../../scripts/demoServer.js';
import { inTransaction } from '../../src/commands/database.js';
import { addUser } from '../../src/services/accounts/users.js';
import { readSettings } from '../../src/settings.js';
import { createClient } from '../support/client.js';
import { createFolder, printedAddress } from '../support/command.js';
import { DEMO_TRIP_COUNTS, demoTripCounts } from './demoTrips.js';

const OWNER = { identifier: 'owner@example.com', name: 'Owner', password: 'correct horse' };
const addOwner = (trx) => addUser(trx, OWNER);

const workingFolder = process.cwd();
let scratch;
before(async () => {
  scratch = await createFolder();
  process.chdir(scratch.folder);
});
after(async () => {
  process.chdir(workingFolder);
  await scratch.remove();
});

it('with no database set or in .data, refuses a command and names both settings', async () => {
  const settings = readSettings({});
  await assert.rejects(
    inTransaction(settings, addOwner),
    /no database in .*\.data.*DATABASE_URL or DATA_DIR/,
  );
  assert.deepEqual(await readdir('.'), []);

  await inTransaction(settings, async () => {}, { mayCreate: true });
  assert.equal((await inTransaction(settings, addOwner)).identifier, OWNER.identifier);
});

it('opens only a demo to phones, whatever database the environment names', async (t) => {
  Object.assign(process.env, {
    PORT: '0',
    DATA_DIR: path.resolve('.data'),
    DATABASE_URL: 'postgres://fleet@database.invalid/fleet',
  });
  const demo = startDemoServer({ host: '127.0.0.1', dataDir: path.resolve('demo'), stdio: 'pipe' });
  const ended = once(demo, 'close');
  t.after(() => demo.kill() && ended);
  const server = createClient(await printedAddress(demo));

  assert.equal((await server.login(OWNER.identifier, OWNER.password)).status, 401);
  assert.deepEqual(await demoTripCounts(server), DEMO_TRIP_COUNTS);
});
