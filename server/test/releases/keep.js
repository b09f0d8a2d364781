// Run at each release: writes <version>.sql, a small database that every later release must open.
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { version } from '../../src/release.js';
import { postgresProgram, startPostgres } from '../support/postgres.js';
import { startServer } from '../support/server.js';
import { addTenant } from '../support/tenants.js';

const DUMP_OPTIONS = ['--rows-per-insert=1000', '--column-inserts', '--no-owner', '--no-privileges'];

const postgres = await startPostgres();
try {
  const server = await startServer({ databaseUrl: postgres.url });
  const { refresh_token } = await addTenant(server, { trips: 12 });
  await server.setSupport({ email: 'help@example.com', phone: '1800 000 000' });
  await server.close();

  const dump = execFileSync(await postgresProgram('pg_dump'), [...DUMP_OPTIONS, postgres.url], {
    encoding: 'utf8',
  });
  const statements = dump.split('\n').filter((line) => line && !/^(--|\\)/.test(line));
  const heading = [`-- Release ${version}, written by keep.js.`, `-- Refresh token: ${refresh_token}`];
  await writeFile(new URL(`${version}.sql`, import.meta.url), [...heading, ...statements, ''].join('\n'));
} finally {
  await postgres.stop();
}
