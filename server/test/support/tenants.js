import { randomUUID } from 'node:crypto';
import { seedCompany } from '../../src/seed/books.js';

export const PASSWORD = 'correct horse';
export const TODAY = '2027-01-06';

/** A company with generated records, and its only member, signed in. */
export async function addTenant(server, { trips = 0, profile = 0 } = {}) {
  const companyId = randomUUID();
  const identifier = `${companyId}@example.com`;
  await server.db.write((trx) => seedCompany(trx, { id: companyId, profile, trips, today: TODAY, seed: 1 }));
  await server.addUser({ identifier, password: PASSWORD, companies: [companyId] });
  return { companyId, identifier, ...(await server.signIn(identifier, PASSWORD)) };
}
