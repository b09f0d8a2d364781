// TRUNCATE and table rewrites ignore snapshots: to one that is older than they are, the table looks
// empty. A read therefore locks the tables before it takes its snapshot, or else checks them afterwards.
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { cancellingOnAbort } from './cancellation.js';
import { BUSINESS_TABLES } from './tables.js';
import { runTransaction, withKysely } from './transaction.js';

const LOCK_NOT_AVAILABLE = '55P03';
const FIRST_PAUSE_MS = 10;
const LONGEST_PAUSE_MS = 500;

// A reader waits only briefly for a lock: see READER_SETTINGS in postgres.js. The empty select
// takes the snapshot.
const BEGIN_WITH_LOCKS = `
  begin isolation level repeatable read, read only;
  lock table ${BUSINESS_TABLES.join(', ')} in access share mode;
  select`;

const BEGIN_WITHOUT_LOCKS = `
  begin isolation level repeatable read, read only;
  set local lock_timeout = '1ms';
  select`;

// pg_class shows each table's file as of the snapshot, and pg_relation_filenode as of this moment.
const REWRITTEN_TABLES = `
  select name from unnest($1::text[]) name
  where not exists(
    select from pg_class
    where oid = to_regclass(name) and relname = name and relfilenode = pg_relation_filenode(oid)
  )`;

const isTableBusy = (error) => error.code === LOCK_NOT_AVAILABLE;

async function requireNoRewrite(client) {
  const { rows } = await client.query(REWRITTEN_TABLES, [BUSINESS_TABLES]);
  if (rows.length === 0) return;
  throw Object.assign(new Error(`${rows[0].name} was rewritten during a read`), { code: LOCK_NOT_AVAILABLE });
}

async function checkingForRewrites(client, run) {
  let result;
  try {
    result = await run();
  } catch (error) {
    // "No such record" is as false as a total of zero, when the table only looked empty.
    if (!(error instanceof pg.DatabaseError)) await requireNoRewrite(client);
    throw error;
  }
  await requireNoRewrite(client);
  return result;
}

/**
 * Runs `work` in one read-only snapshot, so that totals and rows agree while the desktop writes. It
 * fails quickly if it needs a table that is locked, and is cancelled when `signal` aborts.
 */
export async function readSnapshot({ reader, cancel }, work, signal) {
  const run = (client) =>
    cancellingOnAbort(
      signal,
      () => cancel(client),
      () => withKysely(client, work, signal),
    );

  try {
    return await runTransaction(reader, BEGIN_WITH_LOCKS, run);
  } catch (error) {
    if (!isTableBusy(error)) throw error;
  }
  // Some table is locked, but this read may not need it.
  return runTransaction(reader, BEGIN_WITHOUT_LOCKS, (client) =>
    checkingForRewrites(client, () => run(client)),
  );
}

/** Repeats `attempt` while a table that it reads is locked. Between attempts it holds up nobody. */
export async function retryWhileLocked(signal, attempt) {
  for (let pauseMs = FIRST_PAUSE_MS; ; pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS)) {
    signal.throwIfAborted();
    try {
      return await attempt();
    } catch (error) {
      if (!isTableBusy(error)) throw error;
    }
    await setTimeout(pauseMs);
  }
}
