import { sql } from 'kysely';

/**
 * @typedef {object} Table
 * @property {string} name
 * @property {string[]} columns Those that the importer decides, besides the key and `entry_no`.
 * @property {string[]} key
 * @property {boolean} hasCompany
 * @property {string} [kind] The kind of sheet that fills it.
 * @property {string} [orderedWithin] The column within whose values `entry_no` orders the records.
 * @property {Record<string, string>} references The table that each column refers to.
 * @property {string} [number] The column that names a record in a message.
 */

const tableOf = (name, columns, traits) => ({
  name,
  columns: columns.split(/\s+/),
  key: ['id'],
  hasCompany: true,
  references: {},
  ...traits,
});

/** @type {Table[]} The business tables, each after those that it refers to. */
export const TABLES = [
  tableOf('trucks', 'reg_no'),
  tableOf('drivers', 'name'),
  tableOf('parties', 'name'),
  tableOf('bills', 'date bill_no party_id quantity rate gross deductions net', {
    kind: 'bills',
    orderedWithin: 'date',
    number: 'bill_no',
    references: { party_id: 'parties' },
  }),
  tableOf('vouchers', 'date voucher_no payee payee_pan gross tds diesel_deduction net mode', {
    kind: 'vouchers',
    orderedWithin: 'date',
    number: 'voucher_no',
  }),
  tableOf(
    'trips',
    `date truck_id driver_id party_id destination material gross_wt tare_wt net_wt challan_no slip_no
     rate freight advance owner hire bill_id voucher_id`,
    {
      kind: 'trips',
      orderedWithin: 'date',
      number: 'challan_no',
      references: {
        truck_id: 'trucks',
        driver_id: 'drivers',
        party_id: 'parties',
        bill_id: 'bills',
        voucher_id: 'vouchers',
      },
    },
  ),
  tableOf('bill_trips', 'quantity rate amount', {
    key: ['bill_id', 'trip_id'],
    hasCompany: false,
    references: { bill_id: 'bills', trip_id: 'trips' },
  }),
  tableOf('fuel_entries', 'date truck_id pump litres amount mode', {
    kind: 'fuel',
    orderedWithin: 'date',
    references: { truck_id: 'trucks' },
  }),
  tableOf(
    'invoices',
    'date invoice_no due_date party_id customer_name contact status taxable cgst sgst igst total paid',
    { kind: 'invoices', orderedWithin: 'date', number: 'invoice_no', references: { party_id: 'parties' } },
  ),
  tableOf('invoice_lines', 'description hsn quantity rate amount gst_rate', {
    kind: 'invoice-lines',
    key: ['invoice_id', 'entry_no'],
    hasCompany: false,
    orderedWithin: 'invoice_id',
    references: { invoice_id: 'invoices' },
  }),
  tableOf('receipts', 'date party_id invoice_id amount mode', {
    kind: 'receipts',
    orderedWithin: 'date',
    references: { party_id: 'parties', invoice_id: 'invoices' },
  }),
];

/** A record's key as `sources.records` holds it. */
export const keyOf = ({ key }, record) => key.map((column) => record[column]).join(' ');

/** Records as SQL rows of their table's type. Properties that are no column are left out. */
export function asRows({ name }, records) {
  return sql`json_populate_recordset(null::${sql.table(name)}, ${JSON.stringify(records)}::text::json)`;
}

/** Keys as SQL rows of their table's type, with only the key's columns filled in. */
export function keysAsRows(table, keys) {
  const records = keys.map((key) => {
    const values = key.split(' ');
    return Object.fromEntries(table.key.map((column, index) => [column, values[index]]));
  });
  return asRows(table, records);
}

/** Columns as an SQL list, of the table or alias `from` if that is given. */
export function columnList(columns, from) {
  return sql.join(columns.map((column) => (from ? sql.id(from, column) : sql.id(column))));
}

/** Every column that the importer writes, but `company_id`. */
export function allColumns({ key, columns, orderedWithin }) {
  return [...new Set([...key, ...columns, ...(orderedWithin ? ['entry_no'] : [])])];
}
