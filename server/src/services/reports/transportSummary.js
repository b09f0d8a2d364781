import { sql } from 'kysely';
import { byTruck, oneGroup } from '../books/groupings.js';
import { allOf, between } from '../books/request.js';
import { derived, moneyFrom, notApplicable, quotient } from '../engine/figures.js';
import { TRIP_FIGURES, tripsBehind } from './shared/trips.js';

// Fuel is bought for a truck and not for a trip, so none can be set against only some of a truck's trips.
const WITHOUT_FUEL = { ...TRIP_FIGURES, fuel_amount: notApplicable, fuel_percent: notApplicable };

const withFuel = ({ owned, range }) => ({
  ...TRIP_FIGURES,
  fuel_amount: moneyFrom(sql`select sum(amount) from fuel_entries
    where ${owned} and truck_id = trips.truck_id and ${between(range.from, range.to)}`),
  fuel_percent: derived(quotient('100 * coalesce(sum(fuel_amount), 0)', 'sum(freight)', 1)),
});

export async function view(request) {
  return {
    from: sql`trips`,
    where: allOf(request.scope, await request.search?.truck()),
    figures: request.query.party ? WITHOUT_FUEL : withFuel(request),
    group: oneGroup,
    line: byTruck(request),
  };
}

export const drill = (request, key) =>
  tripsBehind(request, { line: byTruck(request), key, figures: WITHOUT_FUEL });
