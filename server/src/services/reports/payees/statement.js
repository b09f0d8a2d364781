import { sql } from 'kysely';
import { formatNumber } from '../../../../../common/format.js';
import { ApiError } from '../../../errors.js';
import { OLDEST_FIRST, recordFields, recordSource } from '../../books/records.js';
import { readPayee } from './page.js';

const MAX_STATEMENT_ROWS = 5000;

const rowsOf = (report) => report.groups.flatMap((group) => group.rows);

/** The vouchers, each with the rate of its TDS, the `difference` by which it does not add up, and its trips. */
async function withTrips({ trx, companyId }, vouchers) {
  const ids = sql`${vouchers.map(({ id }) => id)}::uuid[]`;
  const byId = new Map(vouchers.map((voucher) => [voucher.id, { ...voucher, trips: [] }]));

  const sums = await sql`select ${recordFields('voucher', ['id', 'tds_percent'])}, excess as difference
    from vouchers record where id = any(${ids})`.execute(trx);
  for (const row of sums.rows) Object.assign(byId.get(row.id), row);

  const trips = await sql`select ${recordFields('trip')} from ${recordSource('trip')}
    where company_id = ${companyId} and voucher_id = any(${ids})
    order by ${OLDEST_FIRST} limit ${MAX_STATEMENT_ROWS}`.execute(trx);
  for (const trip of trips.rows) byId.get(trip.voucher_id).trips.push(trip);

  return [...byId.values()];
}

/** A payee's figures with every record behind them. */
export async function readPayeeStatement(input) {
  const everything = { page: 1, page_size: MAX_STATEMENT_ROWS };
  const { summary, vouchers, unpaid, diesel } = await readPayee(input, {
    paging: { ...everything, sort: 'date' },
    reportPaging: everything,
  });
  const paid = await withTrips(input, vouchers.items);

  const paidTrips = paid.flatMap((voucher) => voucher.trips);
  if (vouchers.row_count + paidTrips.length + unpaid.row_count + diesel.row_count > MAX_STATEMENT_ROWS) {
    throw new ApiError(
      'export_too_large',
      `A statement holds ${formatNumber(MAX_STATEMENT_ROWS)} vouchers, trips and diesel entries at most. ` +
        'Choose a shorter range.',
    );
  }
  return { ...summary, vouchers: paid, unpaid_trips: rowsOf(unpaid), diesel_entries: rowsOf(diesel) };
}
