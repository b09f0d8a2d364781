import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { entryNumbers } from './entryNumbers.js';
import { BATCH_SIZE, groupBy, inBatches } from './lists.js';
import { allColumns, columnList, keyOf, keysAsRows, TABLES } from './tables.js';

/**
 * What must be written to make the importer's part of a table equal to the files.
 *
 * @typedef {object} Changes
 * @property {import('./tables.js').Table} table
 * @property {object[]} added
 * @property {object[]} changed
 * @property {object[]} moved Those that differ only in their place within the day.
 * @property {number} unchanged Of the records in this import's files, moved ones included.
 * @property {number} removed
 * @property {number} before How many imported records the table had.
 * @property {string[]} newKeys Keys that become the importer's.
 * @property {string[]} oldKeys Keys that it gives up. A desktop may have deleted some of those records.
 */

async function readKeys(trx, companyId, table, after) {
  const rows = await trx
    .selectFrom('sources.records')
    .select('key')
    .where('company_id', '=', companyId)
    .where('table_name', '=', table.name)
    .where('key', '>', after)
    .orderBy('key')
    .limit(BATCH_SIZE)
    .execute();
  return rows.map((row) => row.key);
}

async function readRecords(trx, table, keys) {
  const { rows } = await sql`
    select ${columnList(allColumns(table), 'stored')}
    from ${keysAsRows(table, keys)} wanted join ${sql.table(table.name)} stored using (${columnList(table.key)})
  `.execute(trx);
  return rows;
}

/**
 * The importer's records by key, as the table has them, so that what a desktop did to one is noticed.
 * One that a desktop deleted is null.
 */
async function readImported(db, companyId, table, onRead) {
  const imported = new Map();
  let keys = [''];
  do {
    keys = await db.autocommit((trx) => readKeys(trx, companyId, table, keys.at(-1)));
    if (keys.length === 0) break;
    for (const key of keys) imported.set(key, null);
    const records = await db.autocommit((trx) => readRecords(trx, table, keys));
    for (const record of records) imported.set(keyOf(table, record), record);
    onRead(keys.length);
    await setImmediate();
  } while (keys.length === BATCH_SIZE);
  return imported;
}

// An invoice line has no id, so it is recognised by its values.
function findByValues(table, imported) {
  const valuesOf = (record) => JSON.stringify(record, [table.orderedWithin, ...table.columns]);
  const alike = groupBy([...imported.values()].filter(Boolean), valuesOf);
  for (const records of alike.values()) records.sort((a, b) => b.entry_no - a.entry_no);
  return (record) => alike.get(valuesOf(record))?.pop();
}

function numberRecords(table, records, imported) {
  const findStored = table.key.includes('id') ? ({ id }) => imported.get(id) : findByValues(table, imported);
  for (const group of groupBy(records, (record) => record[table.orderedWithin]).values()) {
    const numbers = entryNumbers(group.map((record) => findStored(record)?.entry_no));
    for (const [index, record] of group.entries()) record.entry_no = numbers[index];
  }
}

// A desktop may put an imported trip on its own bill or voucher. A blank cell does not take it off again.
function keepDesktopLinks(table, record, stored, importedByTable) {
  for (const [column, target] of Object.entries(table.references)) {
    if (record[column] === null && !importedByTable[target].has(stored[column]))
      record[column] = stored[column];
  }
}

async function compareTable(table, records, importedByTable) {
  const imported = importedByTable[table.name];
  if (table.orderedWithin) numberRecords(table, records, imported);

  const changes = { table, added: [], changed: [], moved: [], unchanged: 0, newKeys: [] };
  const unwanted = new Set(imported.keys());
  for await (const batch of inBatches(records)) {
    for (const record of batch) {
      const key = keyOf(table, record);
      if (!unwanted.delete(key)) changes.newKeys.push(key);
      const stored = imported.get(key);
      if (!stored) {
        changes.added.push(record);
        continue;
      }
      keepDesktopLinks(table, record, stored, importedByTable);
      if (table.columns.some((column) => record[column] !== stored[column])) {
        changes.changed.push(record);
        continue;
      }
      if (record.entry_no !== stored.entry_no) changes.moved.push(record);
      if (record.isInImport) changes.unchanged += 1;
    }
  }
  const oldKeys = [...unwanted];
  const removed = oldKeys.filter((key) => imported.get(key)).length;
  return { ...changes, oldKeys, removed, before: imported.size };
}

/**
 * Holds the records that the files call for against the database. It reads in short steps and in no
 * transaction, so that the embedded database's one connection stays free for requests.
 *
 * @returns {Promise<Changes[]>} In the order of `TABLES`.
 */
export async function compareRecords(db, companyId, records, onProgress) {
  const total = Object.values(records).reduce((sum, list) => sum + list.length, 0);
  let done = 0;
  function onRead(count) {
    done = Math.min(done + count, total);
    onProgress({ step: 'comparing', done, total });
  }

  const importedByTable = {};
  const changes = [];
  for (const table of TABLES) {
    importedByTable[table.name] = await readImported(db, companyId, table, onRead);
    changes.push(await compareTable(table, records[table.name], importedByTable));
  }
  return changes;
}
