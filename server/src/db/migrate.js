import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql } from 'kysely';
import { addTrigramsToSearchPath, requireSuitableDatabase } from './requirements.js';

const FOLDER = new URL('./migrations/', import.meta.url);

/** A migration is a file of SQL statements, or a module that exports `up(trx)`. */
async function runMigration(trx, fileName) {
  const file = new URL(fileName, FOLDER);
  await addTrigramsToSearchPath(trx);
  if (fileName.endsWith('.sql')) {
    await sql.raw(await readFile(file, 'utf8')).execute(trx);
  } else {
    const { up } = await import(file);
    await up(trx);
  }
}

async function getMigrations() {
  const migrations = {};
  for (const fileName of await readdir(FOLDER)) {
    if (/^\d{3}_\w+\.(js|sql)$/.test(fileName)) {
      migrations[path.parse(fileName).name] = { up: (trx) => runMigration(trx, fileName) };
    }
  }
  return migrations;
}

/** Applies what is missing in one transaction, under a lock that other servers wait for. */
export async function migrate(db) {
  await requireSuitableDatabase(db);
  const migrator = new Migrator({ db, provider: { getMigrations }, migrationTableSchema: 'migrations' });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error('The database was last used by a newer release. Upgrade fleet-dashboard.');
  }
  if (error) throw error;
}
