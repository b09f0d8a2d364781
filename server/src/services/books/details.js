import { sql } from 'kysely';
import { INVOICE_ROUND_OFF, mismatchedRecords } from './mismatches.js';
import { OLDEST_FIRST, recordFields, tableOf } from './records.js';

async function readRecord(type, { trx, companyId, params }, ...extras) {
  const isRecord = sql`id = ${params.id} and company_id = ${companyId}`;
  const { rows } = await sql`
    select ${sql.join([recordFields(type), ...extras])},
      coalesce((select mismatches from (${mismatchedRecords(type, companyId, isRecord)}) found), '[]') as mismatches
    from ${tableOf(type)} record where ${isRecord}`.execute(trx);
  return rows[0];
}

/** The trips in `source`, which names its trips table `record`, and the totals of their `figures`. */
async function readTrips(trx, source, { fields = [], figures }) {
  const trips = await sql`select ${sql.join([recordFields('trip'), ...fields])}
    from ${source} order by ${OLDEST_FIRST}`.execute(trx);
  const totals = await sql`select count(*), ${figures} from ${source}`.execute(trx);
  return { trips: trips.rows, trip_totals: totals.rows[0] };
}

export const readTrip = (input) =>
  readRecord(
    'trip',
    input,
    sql`owner_key`,
    sql`(select name from drivers where id = record.driver_id) as driver_name`,
    sql`(select json_build_object('id', id, 'bill_no', bill_no) from bills where id = record.bill_id) as bill`,
    sql`(select json_build_object('id', id, 'voucher_no', voucher_no)
      from vouchers where id = record.voucher_id) as voucher`,
  );

export async function readBill(input) {
  const bill = await readRecord('bill', input);
  // No foreign key keeps another company's trip off a bill, so the company is checked here.
  const source = sql`bill_trips billed join trips record on record.id = billed.trip_id
    where billed.bill_id = ${bill.id} and record.company_id = ${bill.company_id}`;
  const { trips, trip_totals } = await readTrips(input.trx, source, {
    fields: [sql`quantity, billed.rate as billed_rate, amount`],
    figures: sql`coalesce(sum(quantity), 0.000) as quantity, coalesce(sum(amount), 0.00) as amount`,
  });
  return { ...bill, trips: trips.map((trip) => ({ ...trip, rate: trip.billed_rate })), trip_totals };
}

export async function readInvoice(input) {
  const invoice = await readRecord(
    'invoice',
    input,
    sql`total - paid as outstanding`,
    sql`${INVOICE_ROUND_OFF} as round_off`,
  );
  const { rows } = await sql`select invoice_id, description, hsn, quantity, rate, amount, gst_rate
    from invoice_lines where invoice_id = ${invoice.id} order by entry_no`.execute(input.trx);
  return { ...invoice, lines: rows };
}

export async function readVoucher(input) {
  const voucher = await readRecord('voucher', input, recordFields('voucher', ['tds_percent']));
  const source = sql`trips record where company_id = ${voucher.company_id} and voucher_id = ${voucher.id}`;
  const paid = await readTrips(input.trx, source, {
    figures: sql`coalesce(sum(net_wt), 0.000) as net_wt, coalesce(sum(freight), 0.00) as freight,
      coalesce(sum(advance), 0.00) as advance, sum(nullif(hire, 0)) as hire`,
  });
  return { ...voucher, ...paid };
}
