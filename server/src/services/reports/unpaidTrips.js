import { sql } from 'kysely';
import { byPayee, keysOf, withDetails } from '../books/groupings.js';
import { recordView } from '../books/recordView.js';
import { allOf } from '../books/request.js';
import { count, measure, money } from '../engine/figures.js';
import { readHiredTrucks, withTruckOwners } from './shared/truckOwners.js';

const figures = {
  trips: count(),
  net_wt: measure('net_wt'),
  advance: money('advance'),
  hire: money('hire'),
  to_pay: money('to_pay'),
  trips_without_hire: count('to_pay is null'),
};

/**
 * What each owner has been paid against no trip since their oldest unpaid one, which may well have been for these.
 * It follows the owner and not the rows, so that a search cannot hide it.
 */
async function readUnlinkedPayments({ trx, owned }, unpaidTrips, owners) {
  const { rows } = await sql`with
      owners as (
        select payee_key as key, min(date) as oldest from ${unpaidTrips}
        where payee_key = any(${keysOf(owners)}) group by payee_key),
      payments as (
        select key, id, date, gross from owners, lateral (
          select id, date, gross from vouchers where ${owned} and payee_key = key and date >= oldest offset 0) since),
      linked as (
        select voucher_id from trips where ${owned} and voucher_id = any(array(select id from payments))),
      unlinked as (select * from payments where id not in (select voucher_id from linked))
    select key, coalesce(sum(gross), 0.00) as paid_unlinked, min(date) as first_date, max(date) as last_date
    from owners left join unlinked using (key) group by key`.execute(trx);
  return rows.map((row) => ({
    key: row.key,
    totals: { paid_unlinked: row.paid_unlinked },
    unlinked_range: row.first_date && { from: row.first_date, to: row.last_date },
  }));
}

export async function view(request) {
  const { owned, scope, search, query } = request;
  const trucks = await readHiredTrucks(request, query.payee ?? query.group);
  const unpaid = allOf(owned, sql`voucher_id is null`);
  const trips = withTruckOwners(
    { table: 'trips', where: unpaid, indexOrder: sql`voucher_id, truck_id` },
    trucks,
  );
  const from = sql`(select *, coalesce(owner_key, truck_owner) as payee_key, nullif(hire, 0) - advance as to_pay
    from ${trips} trips) unpaid`;
  return recordView('trip', {
    from,
    where: allOf(scope, sql`payee_key is not null`, await search?.unpaidTrip(sql`payee_key`)),
    extras: ['to_pay'],
    figures,
    group: withDetails(byPayee(request), (owners) => readUnlinkedPayments(request, from, owners)),
  });
}
