import { sql } from 'kysely';
import { BUSINESS_TABLES } from '../../db/tables.js';
import { canBeReferredTo, findUsedByDesktop } from './desktopReferences.js';
import { inBatches } from './lists.js';
import { allColumns, asRows, columnList, keysAsRows } from './tables.js';

// Much as autovacuum decides, which the embedded database lacks and PostgreSQL runs only later.
const ANALYZE_FROM_RECORDS = 100;
const ANALYZE_FROM_SHARE = 0.1;

const NUMBER_OUT_OF_RANGE = '22003';
const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK = '40P01';
const LOCK_NOT_AVAILABLE = '55P03';

class NewReference extends Error {}

/** Whether writing failed because of what a desktop did after the changes were worked out. */
export function isClashWithDesktop(error) {
  const codes = [FOREIGN_KEY_VIOLATION, DEADLOCK, LOCK_NOT_AVAILABLE];
  return error instanceof NewReference || codes.includes(error.code);
}

/** Each cell fits its column, but a sum of them may not. */
export const isSumTooLarge = (error) => error.code === NUMBER_OUT_OF_RANGE;

// Waiting for a table that a desktop is truncating, while holding another, could make the desktop the
// loser of a deadlock. This is the lock that any write takes, so ordinary writers do not wait for it.
async function lockTables(trx) {
  await sql`lock table ${sql.join(BUSINESS_TABLES.map(sql.table))} in row exclusive mode nowait`.execute(trx);
}

const hasSameKey = ({ key }) => sql`(${columnList(key, 'stored')}) = (${columnList(key, 'given')})`;

function insertStatement(companyId, table, records) {
  const columns = columnList(allColumns(table));
  const into = sql`insert into ${sql.table(table.name)}`;
  const rows = asRows(table, records);
  if (table.hasCompany) {
    return sql`${into} (company_id, ${columns}) select ${companyId}::uuid, ${columns} from ${rows}`;
  }
  // A desktop may already have put an imported trip on the very bill that a sheet comes to name.
  return sql`${into} (${columns}) select ${columns} from ${rows} on conflict do nothing`;
}

function claimStatement(companyId, table, keys) {
  return sql`
    insert into sources.records (company_id, table_name, key)
    select ${companyId}::uuid, ${table.name}::text, string_to_table(${keys.join(',')}, ',')`;
}

async function* additions(companyId, { table, added, newKeys }, onWritten) {
  for await (const records of inBatches(added)) {
    yield insertStatement(companyId, table, records);
    onWritten(records.length);
  }
  // An index takes keys much faster in their order.
  for await (const keys of inBatches(newKeys.toSorted())) yield claimStatement(companyId, table, keys);
}

/** Runs statements in turn, and builds each while the database works on the one before. */
async function executeAll(trx, statements) {
  let next = await statements.next();
  while (!next.done) {
    [next] = await Promise.all([statements.next(), next.value.execute(trx)]);
  }
}

async function updateRecords(trx, table, records) {
  const columns = allColumns(table).filter((column) => !table.key.includes(column));
  await sql`
    update ${sql.table(table.name)} stored set (${columnList(columns)}) = row(${columnList(columns, 'given')})
    from ${asRows(table, records)} given where ${hasSameKey(table)}`.execute(trx);
}

// Deleting would cascade to a reference that a desktop has just added. The lock holds off any further one.
async function lockUnused(trx, companyId, table, ids) {
  await sql`select from ${sql.table(table.name)} where id = any(${ids}::uuid[]) for update`.execute(trx);
  const used = await findUsedByDesktop(trx, companyId, table, ids);
  if (used.length > 0) throw new NewReference(`A desktop has begun to use imported ${table.name}.`);
}

async function deleteRecords(trx, companyId, table, keys) {
  if (canBeReferredTo(table)) await lockUnused(trx, companyId, table, keys);
  await sql`
    delete from ${sql.table(table.name)} stored using ${keysAsRows(table, keys)} given
    where ${hasSameKey(table)}`.execute(trx);
  await sql`
    delete from sources.records
    where company_id = ${companyId} and table_name = ${table.name} and key = any(${keys}::text[])`.execute(
    trx,
  );
}

const countWrites = ({ added, changed, moved, oldKeys }) =>
  added.length + changed.length + moved.length + oldKeys.length;

async function analyzeTables(trx, changes) {
  const outdated = changes.filter((each) => countWrites(each) > each.before * ANALYZE_FROM_SHARE);
  if (outdated.length === 0) return;
  const tables = [...outdated.map(({ table }) => table.name), 'sources.records'];
  await sql`analyze (skip_locked) ${sql.join(tables.map(sql.table))}`.execute(trx);
}

/** @param {import('./compare.js').Changes[]} changes */
export async function writeChanges(trx, companyId, changes, onProgress) {
  const total = changes.reduce((sum, tableChanges) => sum + countWrites(tableChanges), 0);
  let done = 0;
  function onWritten(count) {
    done += count;
    onProgress({ step: 'writing', done, total });
  }

  await lockTables(trx);
  for (const tableChanges of changes) {
    const { table, changed, moved } = tableChanges;
    await executeAll(trx, additions(companyId, tableChanges, onWritten));
    for await (const records of inBatches([...changed, ...moved])) {
      await updateRecords(trx, table, records);
      onWritten(records.length);
    }
  }
  for (const { table, oldKeys } of changes.toReversed()) {
    for await (const keys of inBatches(oldKeys)) {
      await deleteRecords(trx, companyId, table, keys);
      onWritten(keys.length);
    }
  }
  if (total >= ANALYZE_FROM_RECORDS) await analyzeTables(trx, changes);
}
