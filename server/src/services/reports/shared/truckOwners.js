import { sql } from 'kysely';
import { payeeKey } from '../../books/listing.js';
import { allOf } from '../../books/request.js';

// The books do not say who owns a truck, so its trips tell. A trip names its voucher's payee, or else its own
// owner. From that day the truck is theirs, until a later trip names someone else.

// A hired truck is fuelled before its first trip. Any longer ago, it may have been the company's own.
const DAYS_BEFORE_FIRST_TRIP = sql.lit(30);

/**
 * The rows of the query `trips` that name an `owner`. With `areFew`, each looks up its voucher. Otherwise one pass
 * joins them all: a full join is never planned as a nested loop, which takes minutes on books that have no
 * statistics yet, and the offset keeps it a full join.
 */
function naming(owned, trips, areFew) {
  const payees = sql`select id as voucher_id, payee_key from vouchers where ${owned}`;
  const withPayees = areFew
    ? sql`select *, (select payee_key from vouchers where id = voucher_id) from (${trips}) trips offset 0`
    : sql`select * from (${trips}) trips full join (${payees}) payees using (voucher_id) offset 0`;
  return sql`(select * from (
      select *, coalesce(nullif(payee_key, fleet_key('')), owner_key) as owner from (${withPayees}) trips) trips
    where truck_id is not null and owner is not null) naming`;
}

function trucksEverNaming(owned, payee) {
  return sql`truck_id = any(array(
    select truck_id from trips where ${owned} and owner_key = ${payeeKey(payee)}
    union
    select truck_id from trips where ${owned}
      and voucher_id = any(array(select id from vouchers where ${owned} and payee_key = ${payeeKey(payee)}))))`;
}

/**
 * Each turn of an owner with a truck: the `date` of its first trip, and its `position` among that truck's turns.
 * Mostly one owner's trips end before the next one's begin. Only the other trucks need their trips put in order.
 */
function turnsQuery(owned, where) {
  const mayName = sql`${owned} and (voucher_id is not null or owner_key is not null)`;
  // Asking for the order of trips_by_voucher is what makes the planner read that index alone.
  const run = sql`voucher_id, truck_id, owner_key`;
  const runs = sql`select ${run}, min(date) as date, max(date) as last_date
    from (select ${run}, date from trips where ${allOf(mayName, where)} order by ${run}) trips group by ${run}`;
  const sharedTrucks = sql`(select truck_id from spells where date <= earlier_end)`;
  const sharedTrips = sql`select voucher_id, truck_id, owner_key, date, entry_no, id
    from trips where ${mayName} and truck_id = any(array${sharedTrucks})`;
  return sql`with
      named as materialized (
        select truck_id, owner, min(date) as date, max(last_date) as last_date
        from ${naming(owned, runs, Boolean(where))} group by truck_id, owner),
      spells as (
        select *, row_number() over in_turn as position, lag(last_date) over in_turn as earlier_end
        from named window in_turn as (partition by truck_id order by date)),
      shared_trips as (
        select *, row_number() over in_turn as position, lag(owner) over in_turn as earlier_owner
        from ${naming(owned, sharedTrips, true)}
        window in_turn as (partition by truck_id order by date, entry_no, id))
    select truck_id, owner, date, position from spells where truck_id not in ${sharedTrucks}
    union all
    select truck_id, owner, date, position from shared_trips where owner is distinct from earlier_owner`;
}

/**
 * Each truck whose trips name anyone, or with `payee` that one among others, as `{ truck_id, starts, owners }`:
 * its owners in turn, and the day on which each one's turn starts. A truck with a blank number has no turns.
 */
export async function readHiredTrucks({ trx, owned }, payee) {
  const { rows } = await sql`select truck_id,
      (select compact_text = '' from trucks where id = truck_id) as is_blank,
      json_agg(case position when 1 then date - ${DAYS_BEFORE_FIRST_TRIP} else date end order by position) as starts,
      json_agg(owner order by position) as owners
    from (${turnsQuery(owned, payee && trucksEverNaming(owned, payee))}) turns
    group by truck_id`.execute(trx);
  return rows.map(({ is_blank: isBlank, ...truck }) =>
    isBlank ? { ...truck, starts: [], owners: [] } : truck,
  );
}

/**
 * Those trucks' rows of `table` that meet `where`, each with the `truck_owner` on its date, which is null for the
 * company. `indexOrder` is that of the index which finds one truck's rows. As a range, the truck stays in that
 * order, so the planner takes no other index even where it has no statistics.
 */
export function withTruckOwners({ table, where, indexOrder }, hiredTrucks) {
  // width_bucket gives the position of the last start that is not after the date.
  return sql`(select records.*, owners[width_bucket(date, starts)] as truck_owner
    from json_to_recordset(${JSON.stringify(hiredTrucks)}::text::json)
        as hired (truck_id uuid, starts date[], owners uuid[]),
      lateral (select * from ${sql.table(table)}
        where ${where} and truck_id between hired.truck_id and hired.truck_id order by ${indexOrder}) records)`;
}
