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
  const { rows } = await sql`select key,
      (select coalesce(sum(gross), 0.00) from vouchers
        where ${owned} and payee_key = owner.key and date >= owner.oldest
          and (select true from trips where ${owned} and voucher_id = vouchers.id limit 1) is null) as paid_unlinked
    from (select payee_key as key, min(date) as oldest from ${unpaidTrips}
      where ${owned} and payee_key = any(${keysOf(owners)}) group by 1) owner`.execute(trx);
  return rows.map(({ key, ...totals }) => ({ key, totals }));
}

export async function view(request) {
  const { scope, search, query } = request;
  const trucks = await readHiredTrucks(request, query.payee ?? query.group);
  const from = sql`(select *, coalesce(owner_key, truck_owner) as payee_key, nullif(hire, 0) - advance as to_pay
    from ${withTruckOwners('trips', trucks)} trips where voucher_id is null) unpaid`;
  return recordView('trip', {
    from,
    where: allOf(scope, sql`payee_key is not null`, await search?.unpaidTrip(sql`payee_key`)),
    extras: ['to_pay'],
    figures,
    group: withDetails(byPayee(request), (owners) => readUnlinkedPayments(request, from, owners)),
  });
}
