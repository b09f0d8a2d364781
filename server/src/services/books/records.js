import { sql } from 'kysely';
import { FIELDS } from '../../../../common/books/fields.js';
import { RECORD_FIELDS } from '../../../../common/books/records.js';
import { latestPan, tdsPercent } from './tds.js';

const DECIMAL_KINDS = ['money', 'balance', 'weight', 'quantity', 'litres', 'rate', 'percent'];

export const isDecimal = ({ kind }) => DECIMAL_KINDS.includes(kind);

// Names are joined: a subquery would scan a short table once for every record. They bring no column named `id`.
const TRUCK = { reg_no: '(select id as truck_id, reg_no from trucks) truck using (truck_id)' };
const PARTY = {
  party_name: '(select id as party_id, name as party_name from parties) party using (party_id)',
};
const OWN_PAN = "nullif(fleet_tidy(record.payee_pan), '')";

/** Each type of record: its table, and the SQL for its other fields, which are `joined` to it or `computed`. */
export const RECORDS = {
  trip: {
    table: 'trips',
    joined: { ...TRUCK, ...PARTY },
    computed: {
      owner: 'case when record.owner_key is not null then record.owner end',
      hire: 'nullif(record.hire, 0)',
    },
  },
  bill: { table: 'bills', joined: PARTY },
  invoice: { table: 'invoices', joined: PARTY },
  voucher: {
    table: 'vouchers',
    computed: {
      payee_pan: OWN_PAN,
      pan: `coalesce(${OWN_PAN}, ${latestPan('record')})`,
      tds_percent: tdsPercent('record.tds', 'record.gross'),
      mismatch: 'record.excess <> 0',
      trucks: `array(select distinct (select reg_no collate "C" from trucks where id = truck_id)
        from (select distinct truck_id from trips
          where company_id = record.company_id and voucher_id = record.id) paid
        order by 1)`,
    },
  },
  receipt: {
    table: 'receipts',
    joined: PARTY,
    computed: { invoice_no: 'select invoice_no from invoices where id = record.invoice_id' },
  },
  fuel: { table: 'fuel_entries', joined: TRUCK },
};

export const OLDEST_FIRST = sql`date, entry_no, id`;
export const NEWEST_FIRST = sql`date desc, entry_no desc, id desc`;

export const tableOf = (type) => sql.table(RECORDS[type].table);

/** SQL for a query's one row, or all its rows, as JSON. Give it decimals as text, or they would be read as floats. */
export const rowJson = (query) => sql`(select to_json(found) from (${query}) found)`;
export const rowsJson = (query) => sql`(select coalesce(json_agg(found), '[]') from (${query}) found)`;

/** A type's table under the name `record`, with what is joined to it. */
export function recordSource(type) {
  const { table, joined = {} } = RECORDS[type];
  return sql.raw([`${table} record`, ...Object.values(joined)].join(' left join '));
}

/** The select list of a record from its `recordSource`, with its decimals as text. */
export function recordFields(type, names = RECORD_FIELDS[type]) {
  const { joined = {}, computed = {} } = RECORDS[type];
  function selected(name) {
    if (joined[name]) return name;
    const value = computed[name] ? `(${computed[name]})` : `record.${name}`;
    return `${value}${isDecimal(FIELDS[name]) ? '::text' : ''} as ${name}`;
  }
  return sql.raw(names.map(selected).join(', '));
}

/** An export shows no links to other records, and has every computed field, even one too costly for a list. */
function exportedFields(type) {
  const readable = RECORD_FIELDS[type].filter((name) => FIELDS[name].kind !== 'id');
  return [...new Set(['id', ...readable, ...Object.keys(RECORDS[type].computed ?? {})])];
}

/**
 * Fills in rows that have only a `type`, an `id` and a report's own figures. Paging such rows first
 * means that skipped records are never read from their tables.
 */
export async function fillRecords(trx, rows, { isExport = false } = {}) {
  const records = new Map();
  for (const type of new Set(rows.map((row) => row.type))) {
    const ids = rows.filter((row) => row.type === type).map((row) => row.id);
    const fields = recordFields(type, isExport ? exportedFields(type) : RECORD_FIELDS[type]);
    const found = await sql`select ${fields} from ${recordSource(type)}
      where id = any(${`{${ids}}`}::uuid[])`.execute(trx);
    records.set(type, new Map(found.rows.map((row) => [row.id, row])));
  }
  return rows.map((row) => Object.assign(records.get(row.type).get(row.id), row));
}

/** Whether the company has a row in any of `tables`, among those that meet `where`. */
export async function hasRecords({ trx, owned }, tables, where = sql`true`) {
  const tests = tables.map(
    (table) => sql`exists (select from ${sql.table(table)} where ${owned} and ${where})`,
  );
  const { rows } = await sql`select ${sql.join(tests, sql` or `)} as found`.execute(trx);
  return rows[0].found;
}

/** The date of the company's newest row up to today in any of `tables`, among those that meet `where`, or null. */
export async function latestDate({ trx, owned, today }, tables, where = sql`true`) {
  const dates = tables.map(
    (table) => sql`(select max(date) from ${sql.table(table)}
      where ${owned} and ${where} and date <= ${today}::date)`,
  );
  const { rows } = await sql`select greatest(${sql.join(dates)}) as latest`.execute(trx);
  return rows[0].latest;
}
