import { sql } from 'kysely';

const TRUCK = { reg_no: 'select reg_no from trucks where id = record.truck_id' };
const PARTY = { party_name: 'select name from parties where id = record.party_id' };

const record = (table, columns, shown) => ({
  table,
  columns: ['id', 'company_id', 'date', ...columns.split(/\s+/)],
  shown,
});

/** Each kind of record: its table, the columns that the desktop writes, and what is shown beside them. */
export const RECORDS = {
  trip: record(
    'trips',
    `truck_id driver_id party_id destination material gross_wt tare_wt net_wt
     challan_no slip_no rate freight advance bill_id voucher_id`,
    { ...TRUCK, ...PARTY },
  ),
  bill: record('bills', 'bill_no party_id quantity rate gross deductions net', PARTY),
  invoice: record(
    'invoices',
    'invoice_no due_date party_id customer_name contact status taxable cgst sgst igst total paid',
    PARTY,
  ),
  voucher: record('vouchers', 'voucher_no payee gross tds diesel_deduction net mode', {
    mismatch: 'excess <> 0',
    trucks: `array(select distinct (select reg_no collate "C" from trucks where id = truck_id)
      from (select distinct truck_id from trips
        where company_id = record.company_id and voucher_id = record.id) paid
      order by 1)`,
  }),
  receipt: record('receipts', 'party_id invoice_id amount mode', {
    ...PARTY,
    invoice_no: 'select invoice_no from invoices where id = record.invoice_id',
  }),
  fuel: record('fuel_entries', 'truck_id pump litres amount mode', TRUCK),
};

export const OLDEST_FIRST = sql`date, entry_no, id`;
export const NEWEST_FIRST = sql`date desc, entry_no desc, id desc`;

/** The select list of a record whose table goes by the name `record`, with or without its `links` to others. */
export function recordFields(type, { links = true } = {}) {
  const { shown } = RECORDS[type];
  const columns = RECORDS[type].columns.filter((name) => links || !name.endsWith('_id'));
  const fields = Object.entries(shown).map(([name, value]) => `(${value}) as ${name}`);
  return sql.raw([...columns.map((name) => `record.${name}`), ...fields].join(', '));
}

/**
 * Fills in rows that have only a `type`, an `id` and a report's own figures. Paging such rows first
 * means that skipped records are never read from their tables.
 */
export async function fillRecords(trx, rows, options) {
  const records = new Map();
  for (const [type, { table }] of Object.entries(RECORDS)) {
    const ids = rows.filter((row) => row.type === type).map((row) => row.id);
    if (ids.length === 0) continue;
    const found = await sql`select ${sql.lit(type)} as type, ${recordFields(type, options)}
      from ${sql.table(table)} record where id = any(${`{${ids}}`}::uuid[])`.execute(trx);
    records.set(type, new Map(found.rows.map((row) => [row.id, row])));
  }
  return rows.map((row) => Object.assign(records.get(row.type).get(row.id), row));
}

/** Whether the company has a row in any of `sources`, each a table or a subquery. */
export async function hasRecords({ trx, owned }, sources) {
  const tests = sources.map((source) => sql`exists (select from ${sql.raw(source)} source where ${owned})`);
  const { rows } = await sql`select ${sql.join(tests, sql` or `)} as found`.execute(trx);
  return rows[0].found;
}
