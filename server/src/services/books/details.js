import { sql } from 'kysely';
import { RECORD_FIELDS } from '../../../../common/books/records.js';
import { fixedStatement } from '../../db/statement.js';
import { INVOICE_ROUND_OFF, mismatchedRecords } from './mismatches.js';
import { OLDEST_FIRST, recordFields, recordSource, rowJson, rowsJson, tableOf } from './records.js';

// Each detail is one fixed statement, whose only parameter is the record's id.
const ID = sql`$1::uuid`;

const companyOf = (type) => sql`(select company_id from ${tableOf(type)} where id = ${ID})`;

/** Gives `read(trx, id)`, which gives the record with its `extras` and mismatches, or null. */
function detailReader(type, extras) {
  const isRecord = sql`id = ${ID}`;
  const mismatched = mismatchedRecords(type, companyOf(type), isRecord);
  const detail = sql`select ${recordFields(type)}, ${extras},
      coalesce((select mismatches from (${mismatched}) found), '[]') as mismatches
    from ${recordSource(type)} where ${isRecord}`;
  const run = fixedStatement(sql`select ${rowJson(detail)} as detail`);
  return async (trx, id) => (await run(trx, [id]))[0].detail;
}

/** The `trips` in `source`, which holds their `recordSource`, and the `trip_totals` of their `figures`. */
function tripsAndTotals(source, { fields = recordFields('trip'), figures }) {
  return sql`${rowsJson(sql`select ${fields} from ${source} order by ${OLDEST_FIRST}`)} as trips,
    ${rowJson(sql`select count(*), ${figures} from ${source}`)} as trip_totals`;
}

export const readTrip = detailReader(
  'trip',
  sql`owner_key,
    (select payee from vouchers where id = record.voucher_id) as payee,
    (select payee_key from vouchers where id = record.voucher_id) as payee_key,
    (select name from drivers where id = record.driver_id) as driver_name,
    ${rowJson(sql`select id, bill_no from bills where id = record.bill_id`)} as bill,
    ${rowJson(sql`select id, voucher_no from vouchers where id = record.voucher_id`)} as voucher`,
);

// No foreign key keeps another company's trip off a bill, so the company is checked here.
const BILLED_TRIPS = sql`${recordSource('trip')} join bill_trips billed on record.id = billed.trip_id
  where billed.bill_id = ${ID} and record.company_id = ${companyOf('bill')}`;

const TRIP_FIELDS_BUT_RATE = RECORD_FIELDS.trip.filter((name) => name !== 'rate');

export const readBill = detailReader(
  'bill',
  tripsAndTotals(BILLED_TRIPS, {
    fields: sql`${recordFields('trip', TRIP_FIELDS_BUT_RATE)}, quantity::text, billed.rate::text, amount::text`,
    figures: sql`coalesce(sum(quantity), 0.000)::text as quantity, coalesce(sum(amount), 0.00)::text as amount`,
  }),
);

const INVOICE_LINES = sql`
  select invoice_id, description, hsn, quantity::text, rate::text, amount::text, gst_rate::text
  from invoice_lines where invoice_id = ${ID} order by entry_no`;

export const readInvoice = detailReader(
  'invoice',
  sql`(total - paid)::text as outstanding, (${INVOICE_ROUND_OFF})::text as round_off,
    ${rowsJson(INVOICE_LINES)} as lines`,
);

const PAID_TRIPS = sql`${recordSource('trip')}
  where company_id = ${companyOf('voucher')} and voucher_id = ${ID}`;

export const readVoucher = detailReader(
  'voucher',
  sql`${recordFields('voucher', ['tds_percent'])},
    ${tripsAndTotals(PAID_TRIPS, {
      figures: sql`coalesce(sum(net_wt), 0.000)::text as net_wt, coalesce(sum(freight), 0.00)::text as freight,
        coalesce(sum(advance), 0.00)::text as advance, sum(nullif(hire, 0))::text as hire`,
    })}`,
);
