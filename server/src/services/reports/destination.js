import { sql } from 'kysely';
import { byDestination, oneGroup } from '../books/groupings.js';
import { allOf } from '../books/request.js';
import { derived, highest, lowest, measure, money, quotient } from '../engine/figures.js';
import { TRIP_FIGURES, tripsBehind } from './shared/trips.js';

// A trip with no rate or no weight has a fixed freight, which says nothing about the price of a tonne.
const HAS_RATE = 'rate <> 0 and net_wt <> 0';

const figures = {
  ...TRIP_FIGURES,
  avg_rate: derived(quotient('sum(rated_freight)', 'sum(rated_wt)', 2), {
    rated_freight: money('freight', HAS_RATE),
    rated_wt: measure('net_wt', HAS_RATE),
  }),
  min_rate: lowest('rate', HAS_RATE),
  max_rate: highest('rate', HAS_RATE),
};

export async function view(request) {
  return {
    from: sql`trips`,
    where: allOf(request.scope, await request.search?.destination()),
    figures,
    group: oneGroup,
    line: byDestination(request),
  };
}

export const drill = (request, key) => tripsBehind(request, { line: byDestination(request), key, figures });
