import path from 'node:path';
import { restoreBackup, writeBackup } from '../db/embedded/backup.js';
import { hasDatabase } from '../db/embedded/folder.js';
import { withDatabase } from './database.js';
import { describeFailure, print } from './output.js';

function requireEmbedded({ databaseUrl }, postgresProgram) {
  if (databaseUrl) {
    throw new Error(`DATABASE_URL is set, and this is for the embedded database. Use ${postgresProgram}.`);
  }
}

export async function backupCommand(settings, file) {
  requireEmbedded(settings, 'pg_dump');
  const dataDir = path.resolve(settings.dataDir);
  if (!hasDatabase(dataDir)) {
    throw new Error(`There is no database in ${dataDir} to back up. Check DATA_DIR and DATABASE_URL.`);
  }
  await withDatabase(settings, (db) =>
    writeBackup(db, dataDir, file).catch((error) => {
      throw new Error(`Cannot write ${file}: ${describeFailure(error)}`);
    }),
  );
  print(`Backed up the books and accounts to ${file}.`);
}

export async function restoreCommand(settings, file) {
  requireEmbedded(settings, 'pg_restore');
  const dataDir = path.resolve(settings.dataDir);
  await restoreBackup(dataDir, file).catch((error) => {
    throw new Error(`Cannot restore ${file}: ${describeFailure(error)}`);
  });
  print(`Restored the books and accounts into ${dataDir}.`);
}
