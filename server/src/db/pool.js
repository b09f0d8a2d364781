import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

// By default pg turns a date into local midnight, which moves it across time zones, and a count into text.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Set on every connection, so that a cluster's or a role's own defaults cannot change an answer. */
export const SESSION_SETTINGS = {
  search_path: 'public',
  client_encoding: 'UTF8',
  datestyle: 'ISO, YMD',
  timezone: 'UTC',
  default_transaction_isolation: 'read committed',
  jit: 'off',
  work_mem: '32MB',
};

const SILENCE_GRACE_MS = 3000;

// A broken connection also fails the query that is using it, and that is where it is reported.
// Without a listener, the same event would end the process.
const ignore = () => {};

// After a failover or a network fault, TCP can take a quarter of an hour to notice that the other
// end is gone, and until then the connection would keep its place in the pool.
function dropWhenSilent(pool, milliseconds) {
  pool.on('connect', ({ connection: { stream } }) => stream.on('timeout', () => stream.destroy()));
  pool.on('acquire', (client) => client.connection.stream.setTimeout(milliseconds));
  pool.on('release', (_, client) => client.connection.stream.setTimeout(0));
}

const processIds = new WeakMap();

/** The id of the database's process that serves a pool's client. */
export const processIdOf = (client) => processIds.get(client);

/** A pg pool. Both kinds of database come through here, so they read and write values alike. */
export function createPool(config, { statementTimeoutMs = 0, settings } = {}) {
  const setUp = Object.entries({ ...SESSION_SETTINGS, ...settings, statement_timeout: statementTimeoutMs })
    .map(([name, value]) => `set ${name} = '${value}'`)
    .join('; ');
  async function onConnect(client) {
    const results = await client.on('error', ignore).query(`${setUp}; select pg_backend_pid()`);
    processIds.set(client, results.at(-1).rows[0].pg_backend_pid);
  }
  const pool = new pg.Pool({ ...config, types, onConnect }).on('error', ignore);
  if (statementTimeoutMs) dropWhenSilent(pool, statementTimeoutMs + SILENCE_GRACE_MS);
  return pool;
}

export function createKysely(pool) {
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
