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

export function listCompaniesNamed(trx, name) {
  return byName(
    trx
      .selectFrom('companies')
      .select(['id', 'name'])
      .where(sql`fleet_fold(name)`, '=', sql`fleet_fold(${name})`),
  );
}

export const describeCompanies = (companies) => companies.map(({ id, name }) => `${name} (${id})`).join(', ');

/** The one company with this id or name. Anything else is refused with the choices. */
export async function requireCompany(trx, idOrName) {
  const companies = await listAllCompanies(trx);
  const withId = companies.find(({ id }) => id === idOrName.trim().toLowerCase());
  if (withId) return withId;

  const named = await listCompaniesNamed(trx, idOrName);
  if (named.length === 1) return named[0];
  if (named.length > 1) {
    throw new Error(
      `Several companies are called "${idOrName}". Give the id of one: ${describeCompanies(named)}.`,
    );
  }
  const choices =
    companies.length > 0 ? `Choose from: ${describeCompanies(companies)}.` : '"company add" creates one.';
  throw new Error(`There is no company "${idOrName}". ${choices}`);
}

function toColumns(details) {
  const columns = Object.fromEntries(Object.entries(details).map(([name, text]) => [name, text.trim()]));
  if (columns.name === '') throw new Error("The company's name must not be blank.");
  for (const registration of ['gstin', 'pan']) {
    if (registration in columns) columns[registration] = columns[registration].toUpperCase() || null;
  }
  return columns;
}

export function addCompany(trx, details) {
  return trx
    .insertInto('companies')
    .values({ address: '', phone: '', email: '', ...toColumns(details) })
    .returning(['id', 'name'])
    .executeTakeFirst();
}

export function updateCompany(trx, id, details) {
  return trx
    .updateTable('companies')
    .set(toColumns(details))
    .where('id', '=', id)
    .returning(['id', 'name'])
    .executeTakeFirst();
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
