import { CompiledQuery } from 'kysely';
import { buildApp } from '../../src/app.js';
import { openDatabase } from '../../src/db/database.js';
import { addMember, removeMember } from '../../src/services/accounts/memberships.js';
import { setSupportContact } from '../../src/services/accounts/support.js';
import { addUser } from '../../src/services/accounts/users.js';
import { createClient } from './client.js';
import { createTestDatabase } from './database.js';

/**
 * A real server on a loopback port with a clock that tests set. Its database is in `databaseUrl` or
 * `dataDir`, else new in TEST_DATABASE_URL's cluster, else in memory. Other options go to `buildApp`.
 */
export async function startServer({ now = '2027-01-06T06:30:00Z', databaseUrl, dataDir, ...options } = {}) {
  let time = new Date(now);
  const scratch = databaseUrl || dataDir ? undefined : await createTestDatabase();
  const db = await openDatabase({ databaseUrl: databaseUrl ?? scratch?.url, dataDir, isServer: true });
  const app = await buildApp({
    db,
    clock: () => time,
    timeZone: 'Asia/Kolkata',
    trustProxy: 'loopback',
    log: { level: 'error', stream: process.stderr },
    ...options,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...createClient(url),
    app,
    db,
    setNow(date) {
      time = new Date(date);
    },
    sql: async (text, params = []) =>
      (await db.write((trx) => trx.executeQuery(CompiledQuery.raw(text, params)))).rows,
    addUser: ({ identifier, password, name = 'Test user', companies = [], role = 'owner' }) =>
      db.write(async (trx) => {
        const user = await addUser(trx, { identifier, password, name });
        for (const companyId of companies) await addMember(trx, { identifier, companyId, role });
        return user;
      }),
    addMember: (identifier, companyId) =>
      db.write((trx) => addMember(trx, { identifier, companyId, role: 'owner' })),
    removeMember: (identifier, companyId) => db.write((trx) => removeMember(trx, { identifier, companyId })),
    setSupport: (contact) => db.write((trx) => setSupportContact(trx, contact)),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await db.close();
      await scratch?.drop();
    },
  };
}
