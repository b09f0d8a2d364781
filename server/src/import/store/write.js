import { sql } from 'kysely';
import { inBatches } from './lists.js';
import { allColumns, asRows, columnList, keysAsRows, TABLES } from './tables.js';

// Much as autovacuum decides, which the embedded database lacks and PostgreSQL runs only later.
const ANALYZE_FROM_RECORDS = 100;
const ANALYZE_FROM_SHARE = 0.1;

/** Removing `records` of `table` would delete or unlink something that a desktop wrote. */
export class RecordsInUse extends Error {
  constructor(table, records) {
    super(`A desktop's records refer to imported ${table.name}.`);
    this.table = table;
    this.records = records;
  }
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

/** Those of the ids that a record still refers to. The lock keeps a desktop from adding a reference meanwhile. */
async function findReferenced(trx, companyId, table, ids) {
  const references = TABLES.flatMap((other) =>
    Object.keys(other.references)
      .filter((column) => other.references[column] === table.name)
      .map((column) => {
        const inCompany = other.hasCompany ? sql`and company_id = ${companyId}` : sql``;
        return sql`select distinct ${sql.id(column)} as id from ${sql.table(other.name)}
          where ${sql.id(column)} = any(${ids}::uuid[]) ${inCompany}`;
      }),
  );
  if (references.length === 0) return new Set();
  await sql`select from ${sql.table(table.name)} where id = any(${ids}::uuid[]) for update`.execute(trx);
  const { rows } = await sql.join(references, sql` union all `).execute(trx);
  return new Set(rows.map((row) => row.id));
}

// By this point no imported record refers to these, so any reference that is left is a desktop's.
async function deleteRecords(trx, companyId, table, keys) {
  const referenced = await findReferenced(trx, companyId, table, keys);
  // A truck, driver or party can stay. Any other record would count beside the row that corrects it.
  if (referenced.size > 0 && table.kind) {
    const { rows } = await sql`
      select id, date, ${sql.id(table.number)} as number from ${sql.table(table.name)}
      where id = any(${[...referenced]}::uuid[]) order by date, entry_no`.execute(trx);
    throw new RecordsInUse(table, rows);
  }
  const free = keys.filter((key) => !referenced.has(key));
  await sql`
    delete from ${sql.table(table.name)} stored using ${keysAsRows(table, free)} given
    where ${hasSameKey(table)}`.execute(trx);
  await sql`
    delete from sources.records
    where company_id = ${companyId} and table_name = ${table.name} and key = any(${free}::text[])`.execute(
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
