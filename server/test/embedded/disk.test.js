import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { DEMO_ACCOUNT } from '../../src/seed/demo.js';
import { createFolder, launchServer, runCommand } from '../support/command.js';
import { until } from '../support/waiting.js';
import { DEMO_TRIP_COUNTS, demoTripCounts } from './demoTrips.js';
import { createDisk } from './simulatedDisk.js';

const { identifier, password } = DEMO_ACCOUNT;

let scratch, disk, env;
before(async () => {
  scratch = await createFolder();
  disk = createDisk(path.join(scratch.folder, 'disk'));
  env = { DATA_DIR: path.join(scratch.folder, 'data'), ...disk.env };
});
after(() => scratch.remove());

async function serve(t) {
  const server = await launchServer(env);
  t.after(() => server.stop());
  return server;
}

describe("the embedded database's disk", () => {
  it('keeps every acknowledged write through a power cut', async (t) => {
    const first = await serve(t);
    const acknowledged = [];
    const writers = Array.from({ length: 4 }, async () => {
      for (;;) acknowledged.push(await first.signIn(identifier, password));
    });
    const stopped = Promise.allSettled(writers);
    await until(() => acknowledged.length >= 12);
    await first.stop('SIGKILL');
    await stopped;
    disk.loseUnflushedWrites(env.DATA_DIR);

    const server = await serve(t);
    for (const { token } of acknowledged) assert.equal((await server.get('/companies', token)).status, 200);
    assert.deepEqual(await demoTripCounts(server), DEMO_TRIP_COUNTS);
  });

  it('says when it is full, loses nothing, and goes on once there is space', async (t) => {
    const server = await serve(t);
    const { token } = await server.signIn(identifier, password);

    disk.fill();
    const { status, body } = await server.login(identifier, password);
    const command = await runCommand(['user', 'add', 'clerk@example.com', '--name', 'Clerk'], env);
    disk.freeSpace();
    assert.deepEqual([status, command.code], [503, 1]);
    assert.match(body.message, /disk is full/);
    assert.match(command.stderr, /disk is full/);

    assert.equal((await server.get('/companies', token)).status, 200);
    assert.deepEqual(await demoTripCounts(server), DEMO_TRIP_COUNTS);
    assert.doesNotMatch((await runCommand(['user', 'list'], env)).stdout, /clerk/);
  });
});
