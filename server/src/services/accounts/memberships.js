import { requireUser } from './users.js';

export const ROLES = ['owner', 'staff'];

export async function companyExists(trx, companyId) {
  const company = await trx
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .executeTakeFirst();
  return company !== undefined;
}

/** Adds the user to the company, or changes the role of one who is already in it. */
export async function addMember(trx, { identifier, companyId, role }) {
  const user = await requireUser(trx, identifier);
  const company = await trx
    .selectFrom('companies')
    .select('name')
    .where('id', '=', companyId)
    .executeTakeFirst();
  if (!company) throw new Error(`There is no company with id ${companyId}. "company list" shows them.`);
  await trx
    .insertInto('accounts.memberships')
    .values({ user_id: user.id, company_id: companyId, role })
    .onConflict((conflict) => conflict.columns(['user_id', 'company_id']).doUpdateSet({ role }))
    .execute();
  return company;
}

export async function removeMember(trx, { identifier, companyId }) {
  const user = await requireUser(trx, identifier);
  const { numDeletedRows } = await trx
    .deleteFrom('accounts.memberships')
    .where('user_id', '=', user.id)
    .where('company_id', '=', companyId)
    .executeTakeFirst();
  if (!numDeletedRows) throw new Error(`${user.identifier} is not a member of company ${companyId}.`);
}

export async function hasMembers(trx, companyId) {
  const member = await trx
    .selectFrom('accounts.memberships')
    .select('user_id')
    .where('company_id', '=', companyId)
    .limit(1)
    .executeTakeFirst();
  return member !== undefined;
}
