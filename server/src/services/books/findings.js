import { sql } from 'kysely';
import { CASH_PAYMENT_LIMIT, EARLIEST_LIKELY_DATE } from '../../../../common/books/checks.js';
import { CHECKED_TYPES, mismatchedRecords } from './mismatches.js';
import { RECORDS, tableOf } from './records.js';

const doesNotAddUp = (type) => (request) => sql`
  select ${sql.lit(type)} as type, *
  from (${mismatchedRecords(type, request.companyId, request.scope)}) mismatched`;

// Two equal payments for different trips are ordinary, unless they have the same number too.
const repeatedVoucher = ({ owned, scope }) => sql`
  with counted as (
    select id, date, entry_no, payee_key, net, voucher_no,
      count(*) over (partition by payee_key, date, net) as copies
    from vouchers where ${scope} and net <> 0),
  alike as (
    select *, fleet_fold(voucher_no) as number,
      (select count(*) from trips where ${owned} and voucher_id = counted.id) as trips_paid
    from counted where copies > 1),
  compared as (
    select *, min(trips_paid) over (partition by payee_key, date, net) as fewest_trips,
      count(*) over (partition by payee_key, date, net, number) as with_number
    from alike)
  select 'voucher' as type, id, date, entry_no, payee_key, net, trips_paid
  from compared where fewest_trips = 0 or (number <> '' and with_number > 1)`;

// A trip's search_text has them folded already, after its destination.
const MATERIAL_CHALLAN_AND_SLIP = sql`(string_to_array(search_text, E'\\n'))[2:4]`;

// An index alone finds the few loads that a truck carried twice in a day, and asking for its order is what
// makes the planner use it. Only their text is compared.
const repeatedTrip = ({ owned, scope }) => sql`
  select 'trip' as type, id, date, entry_no, truck_id, net_wt, folded, copies
  from (
    select * from (select truck_id, date, net_wt from trips where ${scope} order by 1, 2, 3) in_order
    group by truck_id, date, net_wt having count(*) > 1) loads,
  lateral (
    select id, entry_no, folded, count(*) over (partition by folded) as copies
    from trips, lateral (select ${MATERIAL_CHALLAN_AND_SLIP} as folded) texts
    where ${owned} and truck_id = loads.truck_id and date = loads.date and net_wt = loads.net_wt
      and (folded[2] <> '' or folded[3] <> '')) alike
  where copies > 1`;

const largeCash = ({ scope }) => sql`
  select 'voucher' as type, * from (
    select id, date, entry_no, payee_key,
      sum(net) over payee_day as day_total, count(*) over payee_day as day_vouchers
    from vouchers where ${scope} and mode = 'cash'
    window payee_day as (partition by payee_key, date)) payments
  where day_total > ${CASH_PAYMENT_LIMIT}::numeric`;

const BILL = sql`json_build_object('id', bills.id, 'bill_no', bill_no)`;

// Another company's bill may list a trip, since no foreign key stops it. Such a row counts for nothing.
function billLink({ owned, scope }) {
  const listings = sql`bill_trips join bills on bills.id = bill_trips.bill_id and ${owned}`;
  return sql`
    select 'trip' as type, id, date, entry_no,
      (select ${BILL} from bills where bills.id = found.bill_id) as bill,
      (select coalesce(json_agg(${BILL} order by date, entry_no, id), '[]')
        from ${listings} where trip_id = found.id) as listed_on
    from (
      select distinct trip.*
      from (select id, date, entry_no, bill_id from trips where ${scope}) trip
      left join (select trip_id, bill_id from ${listings}) listing on listing.trip_id = trip.id
      where listing.bill_id is distinct from trip.bill_id) found`;
}

const oddDate = (type) => (request) => sql`
  select ${sql.lit(type)} as type, id, date, entry_no from ${tableOf(type)}
  where ${request.owned} and (date > ${request.today}::date or date < ${EARLIEST_LIKELY_DATE}::date)`;

const twinTruck = ({ owned }) => sql`
  select 'truck' as type, id, reg_no, compact_text,
    array(select reg_no from trucks
      where ${owned} and compact_text = truck.compact_text and id <> truck.id
      order by reg_no collate "C") as twins,
    (select count(*) from trips where ${owned} and truck_id = truck.id) as trips,
    coalesce(
      (select max(date) from trips where ${owned} and truck_id = truck.id),
      (select max(date) from fuel_entries where ${owned} and truck_id = truck.id)) as last_used
  from (
    select id, reg_no, compact_text, count(*) over (partition by compact_text) as copies
    from trucks where ${owned} and compact_text <> '') truck
  where copies > 1`;

// Books with no receipt at all do not keep them, which is no mistake.
const paidWithoutReceipt = ({ owned }) => sql`
  select 'party' as type, id, name, contact, paid, received, paid - received as difference
  from (
    select party_id, sum(paid) as paid, sum(received) as received
    from (
      select party_id, paid, 0.00 as received from invoices where ${owned}
      union all
      select party_id, 0.00, amount from receipts where ${owned}) payments
    group by party_id) sums
  join parties on id = party_id
  where paid > received and exists (select from receipts where ${owned})`;

/**
 * For each check, `queries` for the `type` and `id` of what it finds, with whatever explains a finding,
 * and the `order` of its rows: the newest first, and those that belong together side by side.
 */
export const FINDINGS = {
  does_not_add_up: { queries: CHECKED_TYPES.map(doesNotAddUp), order: sql`date desc, type, entry_no desc` },
  repeated_voucher: { queries: [repeatedVoucher], order: sql`date desc, payee_key, net, entry_no` },
  repeated_trip: { queries: [repeatedTrip], order: sql`date desc, truck_id, net_wt, folded, entry_no` },
  large_cash: { queries: [largeCash], order: sql`date desc, payee_key, entry_no` },
  bill_link: { queries: [billLink], order: sql`date desc, entry_no desc` },
  odd_date: { queries: Object.keys(RECORDS).map(oddDate), order: sql`date desc, type, entry_no desc` },
  twin_truck: { queries: [twinTruck], order: sql`compact_text, reg_no collate "C"` },
  paid_without_receipt: { queries: [paidWithoutReceipt], order: sql`difference desc` },
};
