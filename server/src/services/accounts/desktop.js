import { sql } from 'kysely';
import { BUSINESS_TABLES } from '../../db/tables.js';

/** Lets an existing PostgreSQL role write the business tables, provided it cannot reach accounts. */
export async function grantDesktop(trx, roleName) {
  // A role can also become any role it is a member of, whether or not it inherits from it.
  const { rows } = await sql`
    select current_database() as database,
      exists(
        select from pg_roles held
        where pg_has_role(desktop.oid, held.oid, 'member')
          and (held.rolcreaterole or has_schema_privilege(held.oid, 'accounts', 'usage'))
      ) as reaches_accounts
    from pg_roles desktop where rolname = ${roleName}`.execute(trx);
  if (!rows[0]) {
    throw new Error(
      `PostgreSQL has no role "${roleName}". Create it first: createuser --pwprompt ${roleName}`,
    );
  }
  if (rows[0].reaches_accounts) {
    throw new Error(
      `Role "${roleName}" can already reach the accounts schema. Give the desktop a plain role of its own.`,
    );
  }
  const role = sql.id(roleName);
  const tables = sql.join(BUSINESS_TABLES.map(sql.table));
  await sql`
    grant connect on database ${sql.id(rows[0].database)} to ${role};
    grant usage on schema public to ${role};
    grant select, insert, update, delete, truncate on ${tables} to ${role}`.execute(trx);
}
