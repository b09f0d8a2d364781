import { sql } from 'kysely';
import { monthRange } from '../../../../common/ranges.js';
import { byMonth } from '../reports/groupings.js';
import { hasRecords, RECORDS } from './records.js';
import { between, readRequest } from './request.js';

const CHART_MONTHS = 12;
const TABLES = Object.values(RECORDS).map(({ table }) => table);

export async function readDashboard({ query: { from, to }, ...input }) {
  const { trx, today, owned, scope, range } = readRequest({ ...input, query: { from, to } });
  const months = Array.from({ length: CHART_MONTHS }, (_, i) => monthRange(today, CHART_MONTHS - 1 - i));

  const total = (column, table) =>
    sql`(select coalesce(sum(${sql.ref(column)}), 0.00) from ${sql.table(table)} where ${scope})`;
  // One index probe for each truck or driver, in place of sorting every trip to count them.
  const used = (table, column) => sql`(select count(*) from ${sql.table(table)} member, lateral (
      select from trips where ${scope} and ${sql.ref(column)} = member.id limit 1) trip
    where ${owned})`;
  const tripsByMonth = sql`(select json_object_agg(month, trips) from (
      select ${sql.raw(byMonth.key)} as month, sum(trips) as trips
      from (select date, count(*) as trips from trips
        where ${owned} and ${between(months[0].from, months.at(-1).to)} group by date) days
      group by 1) months)`;

  const { rows } = await sql`select *,
      ${total('net', 'vouchers')} as voucher_total, ${total('net', 'bills')} as bill_total,
      ${used('trucks', 'truck_id')} as trucks_used, ${used('drivers', 'driver_id')} as drivers,
      ${tripsByMonth} as counts
    from (select coalesce(sum(freight), 0.00) as trip_income, count(*) as trip_count
          from trips where ${scope}) income,
      (select coalesce(sum(amount), 0.00) as fuel_spend, count(*) as fuel_entry_count
          from fuel_entries where ${scope}) fuel`.execute(trx);
  const { counts, ...figures } = rows[0];
  return {
    as_of: today,
    has_records: figures.trip_count > 0 || (await hasRecords({ trx, owned }, TABLES)),
    ...range,
    ...figures,
    trips_by_month: months
      .map(({ from }) => from.slice(0, 7))
      .map((month) => ({ month, count: counts?.[month] ?? 0 })),
  };
}
