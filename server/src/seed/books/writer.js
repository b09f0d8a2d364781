import { sql } from 'kysely';
import { asDecimal } from './amounts.js';

/** The business tables, each after those that it refers to. */
export const TABLES = [
  'trucks',
  'drivers',
  'parties',
  'bills',
  'vouchers',
  'trips',
  'bill_trips',
  'fuel_entries',
  'invoices',
  'invoice_lines',
  'receipts',
];

/** Collects a company's rows, which may still be changed until `flush` inserts them. */
export function createWriter(trx, companyId) {
  const pending = Object.fromEntries(TABLES.map((table) => [table, []]));

  async function insert(table, rows) {
    const columns = sql.join(Object.keys(rows[0]).map((name) => sql.ref(name)));
    await sql`insert into ${sql.table(table)} (${columns}) select ${columns} from json_populate_recordset(
      null::${sql.table(table)}, ${JSON.stringify(rows, asDecimal)}::text::json)`.execute(trx);
  }

  return {
    add(table, fields) {
      const row = fields.id ? { company_id: companyId, ...fields } : fields;
      pending[table].push(row);
      return row;
    },
    async flush() {
      for (const table of TABLES) {
        if (pending[table].length > 0) await insert(table, pending[table].splice(0));
      }
    },
  };
}
