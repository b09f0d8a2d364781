import { sql } from 'kysely';
import { byTruck, oneGroup } from '../books/groupings.js';
import { allOf } from '../books/request.js';
import { derived, moneyFrom, notApplicable, quotient } from '../engine/figures.js';
import { TRIP_FIGURES, tripsBehind } from './shared/trips.js';

// Fuel is bought for a truck and not for a trip, so none can be set against only some of a truck's trips.
const WITHOUT_FUEL = { ...TRIP_FIGURES, fuel_amount: notApplicable, fuel_percent: notApplicable };

function withFuel(where) {
  // Added up once for all trucks: a query for each truck is slow on books that have no statistics yet.
  const fuelByTruck = sql`select jsonb_object_agg(truck_id, amount)
    from (select truck_id, sum(amount) as amount from fuel_entries where ${where} group by truck_id) fuel`;
  return {
    ...TRIP_FIGURES,
    fuel_amount: moneyFrom(sql`((${fuelByTruck}) ->> truck_id::text)::numeric`),
    fuel_percent: derived(quotient('100 * coalesce(sum(fuel_amount), 0)', 'sum(freight)', 1)),
  };
}

export async function view(request) {
  const where = allOf(request.scope, await request.search?.truck());
  const figures = request.query.party ? WITHOUT_FUEL : withFuel(where);
  return { from: sql`trips`, where, figures, group: oneGroup, line: byTruck(request) };
}

export const drill = (request, key) =>
  tripsBehind(request, { line: byTruck(request), key, figures: WITHOUT_FUEL });
