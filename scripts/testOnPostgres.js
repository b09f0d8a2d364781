import { spawnSync } from 'node:child_process';
import { startPostgres } from '../server/test/support/postgres.js';
import { root } from './workspace.js';

const cluster = await startPostgres({ settings: { fsync: 'off' } });
const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
const { status } = spawnSync(process.execPath, ['scripts/runTests.js', 'eitherDatabase'], {
  cwd: root,
  stdio: 'inherit',
  env,
});
await cluster.stop();
process.exitCode = status ?? 1;
