import { sql } from 'kysely';
import { canBeReferredTo, findUsedByDesktop } from './desktopReferences.js';
import { inBatches } from './lists.js';
import { allColumns, asRows, columnList, keysAsRows } from './tables.js';

// Much as autovacuum decides, which the embedded database lacks and PostgreSQL runs only later.
const ANALYZE_FROM_RECORDS = 100;
const ANALYZE_FROM_SHARE = 0.1;

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK = '40P01';

class NewReference extends Error {}

/** Whether writing failed because of what a desktop did after the changes were worked out. */
export function isClashWithDesktop(error) {
  return error instanceof NewReference || [FOREIGN_KEY_VIOLATION, DEADLOCK].includes(error.code);
}

const hasSameKey = ({ key }) => sql`(${columnList(key, 'stored')}) = (${columnList(key, 'given')})`;

async function insertRecords(trx, companyId, table, records) {
  const columns = columnList(allColumns(table));
  const into = sql`insert into ${sql.table(table.name)}`;
  const rows = asRows(table, records);
  // A desktop may already have put an imported trip on the very bill that a sheet comes to name.
  const statement = table.hasCompany
    ? sql`${into} (company_id, ${columns}) select ${companyId}::uuid, ${columns} from ${rows}`
    : sql`${into} (${columns}) select ${columns} from ${rows} on conflict do nothing`;
  await statement.execute(trx);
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

async function claimKeys(trx, companyId, table, keys) {
  await sql`
    insert into sources.records (company_id, table_name, key)
    select ${companyId}::uuid, ${table.name}::text, unnest(${keys}::text[])`.execute(trx);
}

const countWrites = ({ added, changed, moved, oldKeys }) =>
  added.length + changed.length + moved.length + oldKeys.length;

/** @param {import('./compare.js').Changes[]} changes */
export async function writeChanges(trx, companyId, changes, onProgress) {
  const total = changes.reduce((sum, tableChanges) => sum + countWrites(tableChanges), 0);
  let done = 0;
  async function writeAll(items, write) {
    for await (const batch of inBatches(items)) {
      await write(batch);
      done += batch.length;
      onProgress({ step: 'writing', done, total });
    }
  }

  for (const { table, added, changed, moved, newKeys } of changes) {
    await writeAll(added, (records) => insertRecords(trx, companyId, table, records));
    await writeAll([...changed, ...moved], (records) => updateRecords(trx, table, records));
    for await (const keys of inBatches(newKeys)) await claimKeys(trx, companyId, table, keys);
  }
  for (const { table, oldKeys } of changes.toReversed()) {
    await writeAll(oldKeys, (keys) => deleteRecords(trx, companyId, table, keys));
  }

  const outdated = changes.filter((each) => countWrites(each) > each.before * ANALYZE_FROM_SHARE);
  if (total >= ANALYZE_FROM_RECORDS && outdated.length > 0) {
    const tables = [...outdated.map(({ table }) => table.name), 'sources.records'];
    await sql`analyze (skip_locked) ${sql.join(tables.map(sql.table))}`.execute(trx);
  }
}
