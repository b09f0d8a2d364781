import { sql } from 'kysely';
import { byTruck, oneGroup } from '../books/groupings.js';
import { allOf } from '../books/request.js';
import { TRIP_FIGURES, tripsBehind } from './shared/trips.js';

export async function view(request) {
  return {
    from: sql`trips`,
    where: allOf(request.scope, await request.search?.truck()),
    figures: TRIP_FIGURES,
    group: oneGroup,
    line: byTruck(request),
  };
}

export const drill = (request, key) =>
  tripsBehind(request, { line: byTruck(request), key, figures: TRIP_FIGURES });
