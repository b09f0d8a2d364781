import { Migrator } from 'kysely';
import * as books from './migrations/001_books.js';
import * as accounts from './migrations/002_accounts.js';

const MIGRATIONS = { '001_books': books, '002_accounts': accounts };

/** Applies what is missing in one transaction, under a lock that other servers wait for. */
export async function migrate(db) {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
    migrationTableSchema: 'migrations',
  });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error('The database was last used by a newer release. Upgrade fleet-dashboard.');
  }
  if (error) throw error;
}
