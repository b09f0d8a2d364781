import path from 'node:path';
import { openDatabase } from '../db/database.js';
import { hasDatabase } from '../db/embedded/folder.js';
import { describeFailure } from './output.js';

// In the wrong folder, or in a shell without its settings, a command would otherwise succeed on a new
// database that no server reads.
function requireKnownDatabase({ namesDatabase, dataDir }) {
  if (namesDatabase || hasDatabase(dataDir)) return;
  throw new Error(
    `There is no database in ${path.resolve(dataDir)}. ` +
      'Set DATABASE_URL or DATA_DIR as the server has it, or run this in the folder where the server runs.',
  );
}

/**
 * Opens the database that `settings` name, saying which one if that fails. If they name none, only a
 * command that `mayCreate` it starts one in the default folder. See `openDatabase` for the other options.
 */
export async function openConfigured(settings, { mayCreate, isServer, onCreate } = {}) {
  if (!mayCreate) requireKnownDatabase(settings);
  const { databaseUrl, dataDir } = settings;
  let commandsOwnError;
  async function fillNewDatabase(db) {
    try {
      await onCreate?.(db);
    } catch (error) {
      commandsOwnError = error;
      throw error;
    }
  }

  try {
    return await openDatabase({ databaseUrl, dataDir, isServer, onCreate: fillNewDatabase });
  } catch (error) {
    if (error === commandsOwnError) throw error;
    const setting = databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(`Cannot open the database in ${setting}: ${describeFailure(error)}`, { cause: error });
  }
}

/** Opens the database, with its schema up to date, for as long as `work(db)` takes. */
export async function withDatabase(settings, work, options) {
  const db = await openConfigured(settings, options);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

export function inTransaction(settings, work, options) {
  return withDatabase(settings, (db) => db.write(work), options);
}
