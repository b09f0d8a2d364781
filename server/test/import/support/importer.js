import { saveSources } from '../../../src/import/store/save.js';
import { TABLES } from '../../../src/seed/books/writer.js';
import { pluck, useOffice } from '../../books/office.js';

const OF_COMPANY = {
  bill_trips: 'bill_id in (select id from bills where company_id = $1)',
  invoice_lines: 'invoice_id in (select id from invoices where company_id = $1)',
};

const ORDER = {
  trucks: 'reg_no, id',
  drivers: 'name, id',
  parties: 'name, id',
  bill_trips: 'amount, bill_id, trip_id',
  invoice_lines: 'invoice_id, entry_no',
};

function withImporter(server, company) {
  /** A table's records in the order that the app gives them. `version` changes when one is written. */
  const records = (table) =>
    server.sql(
      `select *, xmin::text as version from ${table}
       where ${OF_COMPANY[table] ?? 'company_id = $1'} order by ${ORDER[table] ?? 'date, entry_no, id'}`,
      [company.id],
    );

  async function everything() {
    const books = {};
    for (const table of TABLES) books[table] = await records(table);
    return books;
  }

  const save = (request, options) => saveSources(server.db, company.id, request, options);

  return {
    ...company,
    db: server.db,
    sql: server.sql,
    records,
    everything,
    save,
    put: (sources, options) => save({ put: [sources].flat() }, options),
    remove: (name) => save({ remove: [name] }),
    values: async (table, ...columns) => pluck(await records(table), ...columns),
    sources: async (...fields) => pluck((await company.get('/sources')).items, ...fields),

    /** How many records `work` inserts or updates, for each table that has any. */
    async writtenBy(work) {
      const versions = new Set(pluck(Object.values(await everything()).flat(), 'version'));
      await work();
      const counts = {};
      for (const [table, rows] of Object.entries(await everything())) {
        const count = rows.filter((row) => !versions.has(row.version)).length;
        if (count > 0) counts[table] = count;
      }
      return counts;
    },
  };
}

/** Runs a server for a test file, and gives a function that adds an empty company to import into. */
export function useImporter() {
  const office = useOffice();
  return async () => withImporter(office.server, await office.newCompany());
}

/** What an import reports for a kind, where the counts not given are zero. */
export const counted = (counts) => ({ added: 0, changed: 0, removed: 0, unchanged: 0, ...counts });
