import { sql } from 'kysely';

const OLDEST_VERSION = 15;

/** Refuses a database that would fail in the middle of a migration, or mangle text later. */
export async function requireSuitableDatabase(db) {
  const { rows } = await sql`
    select current_setting('server_version_num')::integer / 10000 as version,
      current_setting('server_encoding') as encoding`.execute(db);
  const { version, encoding } = rows[0];
  if (version < OLDEST_VERSION) {
    throw new Error(`It runs on PostgreSQL ${version}, and ${OLDEST_VERSION} or later is needed.`);
  }
  if (encoding !== 'UTF8') {
    throw new Error(
      `Its encoding is ${encoding}, and names in Indian scripts need UTF-8. ` +
        'Create one with: createdb --encoding UTF8 --template template0 NAME',
    );
  }
}

/** Lets the rest of a transaction find pg_trgm, which managed PostgreSQL installs in a schema of its own. */
export async function addTrigramsToSearchPath(trx) {
  const { rows } = await sql`
    select extnamespace::regnamespace::text as schema, quote_ident(current_user) as role,
      has_schema_privilege(extnamespace, 'usage') as is_usable
    from pg_extension where extname = 'pg_trgm'`.execute(trx);
  if (rows.length === 0) return;
  const { schema, role, is_usable } = rows[0];
  if (!is_usable) {
    throw new Error(
      `pg_trgm is in a schema that this role cannot use. Run: grant usage on schema ${schema} to ${role}`,
    );
  }
  await sql`select set_config('search_path', ${`public, ${schema}`}, true)`.execute(trx);
}
