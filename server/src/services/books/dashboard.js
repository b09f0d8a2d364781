import { sql } from 'kysely';
import { EARLIEST_LIKELY_DATE } from '../../../../common/books/checks.js';
import { monthRange } from '../../../../common/ranges.js';
import { byMonth } from './periods.js';
import { hasRecords, latestDate, RECORDS } from './records.js';
import { allOf, between, readRequest } from './request.js';

const CHART_MONTHS = 12;
const TABLES = Object.values(RECORDS).map(({ table }) => table);
const COUNTED_TABLES = ['trips', 'fuel_entries', 'vouchers', 'bills'];

async function readFigures({ trx, owned, scope }) {
  // One index probe for each truck or driver, in place of sorting every trip to count them.
  const withATrip = (link) => sql`lateral (select from trips where ${scope} and ${link} limit 1) trip`;
  const { rows } = await sql`
    select * from
      (select coalesce(sum(freight), 0.00) as trip_income, count(*) as trip_count
        from trips where ${scope}) trips,
      (select coalesce(sum(amount), 0.00) as fuel_spend, count(*) as fuel_entry_count
        from fuel_entries where ${scope}) fuel,
      (select coalesce(sum(net), 0.00) as voucher_total from vouchers where ${scope}) vouchers,
      (select coalesce(sum(net), 0.00) as bill_total from bills where ${scope}) bills,
      (select count(*) as trucks_used from trucks, ${withATrip(sql`truck_id = trucks.id`)}
        where ${owned} and compact_text <> '') trucks,
      (select count(*) as drivers from drivers, ${withATrip(sql`driver_id = drivers.id`)}
        where ${owned}) drivers`.execute(trx);
  return rows[0];
}

/** The figures without the range's records that are dated after today, or null if it has none such. */
async function readFiguresUpToToday(request) {
  const { range, today, scope } = request;
  if (range.to <= today) return null;
  const isLater = allOf(between(range.from, range.to), sql`date > ${today}::date`);
  if (!(await hasRecords(request, COUNTED_TABLES, isLater))) return null;
  return readFigures({ ...request, scope: allOf(scope, sql`date <= ${today}::date`) });
}

async function readFirstTripDate({ trx, owned }) {
  const { rows } = await sql`
    select min(date) as first from trips where ${owned} and date >= ${EARLIEST_LIKELY_DATE}::date`.execute(
    trx,
  );
  return rows[0].first;
}

async function readTripsByMonth({ trx, owned, today }) {
  const months = Array.from({ length: CHART_MONTHS }, (_, i) => monthRange(today, CHART_MONTHS - 1 - i));
  // Counting by day first names each day's month once, and not each trip's.
  const { rows } = await sql`
    select ${sql.raw(byMonth.key)} as month, sum(trips)::bigint as count
    from (
      select date, count(*) as trips from trips
      where ${owned} and ${between(months[0].from, months.at(-1).to)} group by date) days
    group by 1`.execute(trx);
  return months
    .map(({ from }) => from.slice(0, 7))
    .map((month) => rows.find((row) => row.month === month) ?? { month, count: 0 });
}

export async function readDashboard(input) {
  const { from, to } = input.query;
  const request = readRequest({ ...input, query: { from, to } });
  const latest = await latestDate(request, TABLES);
  return {
    as_of: request.today,
    has_records: latest !== null || (await hasRecords(request, TABLES)),
    latest_date: latest,
    first_trip_date: await readFirstTripDate(request),
    ...request.range,
    ...(await readFigures(request)),
    up_to_today: await readFiguresUpToToday(request),
    trips_by_month: await readTripsByMonth(request),
  };
}
