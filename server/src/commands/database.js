import { openDatabase } from '../db/database.js';
import { describeFailure } from './output.js';

/** Opens the database that `settings` name, saying which one if that fails. */
export async function openConfigured({ databaseUrl, dataDir }, onCreate) {
  try {
    return await openDatabase({ databaseUrl, dataDir, onCreate });
  } catch (error) {
    const setting = databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(`Cannot open the database in ${setting}: ${describeFailure(error)}`, { cause: error });
  }
}

/** Brings the schema up to date, runs `work` in one transaction, and closes the database. */
export async function inTransaction(settings, work) {
  const db = await openConfigured(settings);
  try {
    return await db.write(work);
  } finally {
    await db.close();
  }
}
