// Run at each release: writes <version>.sql, a small database that every later release must open.
import { execFileSync } from 'node:child_process';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { version } from '../../src/release.js';
import { createFolder, launchServer } from '../support/command.js';
import { samplePath } from '../support/operator.js';
import { postgresProgram, startPostgres } from '../support/postgres.js';
import { startServer } from '../support/server.js';
import { addTenant } from '../support/tenants.js';

const DUMP_OPTIONS = ['--rows-per-insert=1000', '--column-inserts', '--no-owner', '--no-privileges'];
const SHEETS = ['Trip register.csv', 'Vouchers.csv', 'Broken trips.csv'];

/** A desktop's books, and a sign-in that has a retired pair of tokens. */
async function fillAsDesktop(databaseUrl) {
  const server = await startServer({ databaseUrl });
  let signIn = await addTenant(server, { trips: 12 });
  for (let n = 0; n < 2; n++) signIn = (await server.refresh(signIn.refresh_token)).body;
  await server.setSupport({ email: 'help@example.com', phone: '1800 000 000' });
  await server.sql(`
    update trips set owner = 'D’Souza Roadways', hire = 8000.50 where voucher_id is null;
    update vouchers set payee_pan = 'AAAAA0000A'`);
  const [company] = await server.sql('select name from companies');
  await server.close();
  return { companyName: company.name, refreshToken: signIn.refresh_token };
}

async function followSheets(databaseUrl, folder) {
  await mkdir(folder);
  for (const name of SHEETS) await copyFile(samplePath(name), path.join(folder, name));
  const server = await launchServer({ DATABASE_URL: databaseUrl }, ['serve', folder]);
  await server.stop();
}

const [postgres, scratch] = [await startPostgres(), await createFolder()];
try {
  const { companyName, refreshToken } = await fillAsDesktop(postgres.url);
  await followSheets(postgres.url, path.join(scratch.folder, companyName));

  const dump = execFileSync(await postgresProgram('pg_dump'), [...DUMP_OPTIONS, postgres.url], {
    encoding: 'utf8',
  });
  // Blank lines inside a function are part of it, so only those after a statement go.
  const statements = dump
    .replace(/^(--|\\).*\n/gm, '')
    .replace(/^(\S.*;\n)\n+/gm, '$1')
    .replaceAll(scratch.folder, '/office');
  const heading = [`-- Release ${version}, written by keep.js.`, `-- Refresh token: ${refreshToken}`];
  await writeFile(new URL(`${version}.sql`, import.meta.url), [...heading, statements.trim(), ''].join('\n'));
} finally {
  await postgres.stop();
  await scratch.remove();
}
