import { sql } from 'kysely';
import { byDestination, oneGroup } from '../books/groupings.js';
import { allOf } from '../books/request.js';
import { derived, quotient } from '../engine/figures.js';
import { TRIP_FIGURES, tripsBehind } from './shared/trips.js';

// A trip with no rate or no weight has a fixed freight, which says nothing about the price of a tonne.
const from = sql`(select *, rate <> 0 and net_wt <> 0 as has_rate from trips) trips`;

// Cells are split by that test, so it is made once for each trip and not once for each figure.
const ofRated = (aggregate) => `${aggregate} filter (where has_rate)`;

const figures = {
  ...TRIP_FIGURES,
  avg_rate: derived(quotient(ofRated('sum(freight)'), ofRated('sum(net_wt)'), 2)),
  min_rate: derived(ofRated('min(min_rate)'), { min_rate: sql`min(rate)` }),
  max_rate: derived(ofRated('max(max_rate)'), { max_rate: sql`max(rate)` }),
};

const RATED_TRIPS = { from, figures, splitBy: 'has_rate' };

export async function view(request) {
  return {
    ...RATED_TRIPS,
    where: allOf(request.scope, await request.search?.destination()),
    group: oneGroup,
    line: byDestination(request),
  };
}

export const drill = (request, key) =>
  tripsBehind(request, { line: byDestination(request), key, ...RATED_TRIPS });
