import { sql } from 'kysely';
import { withDetails } from '../books/groupings.js';
import { byDay, byMonth } from '../books/periods.js';
import { allOf } from '../books/request.js';
import { TRIP_FIGURES, tripsBehind } from './shared/trips.js';

const figures = { trips: TRIP_FIGURES.trips, freight: TRIP_FIGURES.freight };

const line = withDetails(byDay, (days) => days.map(({ key }) => ({ key, date: key })));

export async function view({ scope, search }) {
  return { from: sql`trips`, where: allOf(scope, await search?.trip()), figures, group: byMonth, line };
}

export const drill = (request, key) => tripsBehind(request, { line, key, figures });
