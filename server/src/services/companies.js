import { sql } from 'kysely';
import { getSupportContact } from './accounts/support.js';

const byName = (query) =>
  query
    .orderBy(sql`fleet_fold(name) collate "C"`)
    .orderBy('id')
    .execute();

export function listAllCompanies(trx) {
  return byName(trx.selectFrom('companies').select(['id', 'name']));
}

export function listMemberCompanies(trx, userId) {
  return byName(
    trx
      .selectFrom('companies')
      .innerJoin('accounts.memberships', 'company_id', 'id')
      .select(['id', 'name', 'role', 'fy_start_month'])
      .where('user_id', '=', userId),
  );
}

export async function getCompanyProfile(trx, companyId) {
  const company = await trx
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', companyId)
    .executeTakeFirst();
  return { ...company, support: await getSupportContact(trx) };
}

/** The id of the company that a record belongs to, or undefined if there is no such record. */
export async function findOwningCompany(trx, table, id) {
  const record = await trx.selectFrom(table).select('company_id').where('id', '=', id).executeTakeFirst();
  return record?.company_id;
}
