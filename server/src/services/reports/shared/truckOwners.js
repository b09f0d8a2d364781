import { sql } from 'kysely';
import { payeeKey } from '../../books/listing.js';
import { allOf } from '../../books/request.js';

// The books do not say who owns a truck, so its trips tell. A trip names its voucher's payee, or else its own
// owner. From that day the truck is theirs, until a later trip names someone else.

// A hired truck is fuelled before its first trip. Any longer ago, it may have been the company's own.
const DAYS_BEFORE_FIRST_TRIP = sql.lit(30);

/** The trips that name an owner, among those that meet `where`. */
function namingTrips(owned, where) {
  // Without the offset, the planner expects every truck to meet every payee, and sorts where it should hash.
  return sql`(select * from (
      select truck_id, date, entry_no, id, coalesce(nullif(payee_key, fleet_key('')), owner_key) as owner
      from trips left join (select id as voucher_id, payee_key from vouchers where ${owned}) paid using (voucher_id)
      where ${allOf(owned, where)} and (voucher_id is not null or owner_key is not null)
      offset 0) trips
    where owner is not null) naming`;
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
  const sharedTrucks = sql`(select truck_id from spells where date <= earlier_end)`;
  return sql`with
      named as materialized (
        select truck_id, owner, min(date) as date, max(date) as last_date
        from ${namingTrips(owned, where)} group by truck_id, owner),
      spells as (
        select *, row_number() over in_turn as position, lag(last_date) over in_turn as earlier_end
        from named window in_turn as (partition by truck_id order by date)),
      shared_trips as (
        select *, row_number() over in_turn as position, lag(owner) over in_turn as earlier_owner
        from ${namingTrips(owned, sql`truck_id = any(array${sharedTrucks})`)}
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

/** The rows of `table` for those trucks, each with the `truck_owner` on its date, which is null for the company. */
export function withTruckOwners(table, hiredTrucks) {
  // width_bucket gives the position of the last start that is not after the date.
  return sql`(select record.*, owners[width_bucket(record.date, starts)] as truck_owner
    from ${sql.table(table)} record
      join json_to_recordset(${JSON.stringify(hiredTrucks)}::text::json)
        as hired (truck_id uuid, starts date[], owners uuid[]) using (truck_id))`;
}
