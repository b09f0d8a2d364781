import { sql } from 'kysely';
import { compactText, foldText } from '../../../../common/text.js';
import { recordId } from './identity.js';
import { groupBy, preferring } from './lists.js';

/** The records that rows give by name, by the rows' field. */
const NAMED = {
  truck: { table: 'trucks', column: 'reg_no', keyOf: compactText },
  driver: { table: 'drivers', column: 'name', keyOf: foldText, isOptional: true },
  party: { table: 'parties', column: 'name', keyOf: foldText },
};

/** A company's trucks, drivers and parties by table, each saying whether the importer created it. */
export async function readNames(trx, companyId) {
  const existing = {};
  for (const { table } of Object.values(NAMED)) {
    const { rows } = await sql`
      select *, id::text in (
        select key from sources.records where company_id = ${companyId} and table_name = ${table}
      ) as imported
      from ${sql.table(table)} where company_id = ${companyId} order by id`.execute(trx);
    existing[table] = rows;
  }
  return existing;
}

function countSpellings(entries, field) {
  const uses = new Map();
  for (const { row } of entries) {
    if (field in row) uses.set(row[field], (uses.get(row[field]) ?? 0) + 1);
  }
  return uses;
}

/**
 * Finds the truck, driver or party for each name that the entries give in `field`. It gives `ids` by the
 * name as typed, and the `records` of those that no desktop wrote, spelt as most rows spell them.
 */
export function resolveNames(companyId, entries, field, existing) {
  const { table, column, keyOf, isOptional } = NAMED[field];
  const fromDesktop = existing[table].filter((record) => !record.imported);
  const desktopsByKey = groupBy(fromDesktop, (record) => keyOf(record[column]));
  const uses = countSpellings(entries, field);
  const ids = new Map();
  const records = [];

  for (const [key, spellings] of groupBy(uses.keys(), keyOf)) {
    if (key === '' && isOptional) continue;
    const [name] = spellings.toSorted((a, b) => uses.get(b) - uses.get(a));
    const [desktops] = preferring(desktopsByKey.get(key) ?? [], (record) => record[column] === name);
    const id = desktops?.id ?? recordId(companyId, table, key);
    if (!desktops) records.push({ id, [column]: name });
    for (const spelling of spellings) ids.set(spelling, id);
  }
  return { ids, records };
}
