import { sql } from 'kysely';
import { formatDate } from '../../../../common/format.js';
import { inBatches } from './lists.js';
import { describeSome, refusal } from './refusals.js';
import { columnList, TABLES } from './tables.js';

/** The columns, each with its table, that refer to `target`. */
function referencesTo(target) {
  return TABLES.flatMap((table) =>
    Object.keys(table.references)
      .filter((column) => table.references[column] === target.name)
      .map((column) => ({ table, column })),
  );
}

export const canBeReferredTo = (table) => referencesTo(table).length > 0;

/** Those of a table's `ids` that a record which the importer did not write refers to. */
export async function findUsedByDesktop(trx, companyId, target, ids) {
  const selects = referencesTo(target).map(
    ({ table, column }) => sql`
      select ${sql.id(column)} as id from ${sql.table(table.name)} referrer
      where ${sql.id(column)} = any(${ids}::uuid[])
        and ${table.hasCompany ? sql`company_id = ${companyId}` : sql`true`}
        and not exists (
          select from sources.records
          where company_id = ${companyId} and table_name = ${table.name}
            and key = concat_ws(' ', ${columnList(table.key, 'referrer')})
        )`,
  );
  const { rows } = await sql.join(selects, sql` union `).execute(trx);
  return rows.map((row) => row.id);
}

async function refuseRemoval(trx, table, ids, sourceName) {
  const { rows } = await sql`
    select date, ${sql.id(table.number)} as number from ${sql.table(table.name)}
    where id = any(${[...ids]}::uuid[]) order by date, entry_no`.execute(trx);
  const listed = describeSome(rows, ({ number, date }) => `${number || 'one'} of ${formatDate(date)}`);
  throw refusal(
    sourceName,
    `The change to ${sourceName} would remove ${table.kind} that the desktop's own records refer to: ` +
      `${listed}. Unlink them on the desktop first.`,
  );
}

/**
 * Keeps an import from deleting or unlinking what a desktop wrote. A truck, driver or party that a desktop
 * uses just stays. Any other record would count beside the row that corrects it, so the import is refused.
 *
 * @param {import('./compare.js').Changes[]} changes
 * @param {(ids: Set<string>) => Promise<string>} findSource Gives the name of the source that held records.
 */
export async function protectDesktopRecords(db, companyId, changes, findSource) {
  for (const tableChanges of changes.filter(({ table }) => canBeReferredTo(table))) {
    const { table, oldKeys } = tableChanges;
    const used = new Set();
    for await (const ids of inBatches(oldKeys)) {
      for (const id of await db.autocommit((trx) => findUsedByDesktop(trx, companyId, table, ids)))
        used.add(id);
    }
    if (used.size > 0 && table.kind) {
      const sourceName = await findSource(used);
      await db.autocommit((trx) => refuseRemoval(trx, table, used, sourceName));
    }
    tableChanges.oldKeys = oldKeys.filter((id) => !used.has(id));
  }
}
