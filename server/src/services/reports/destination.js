import { sql } from 'kysely';
import { byDestination, oneGroup } from '../books/groupings.js';
import { allOf } from '../books/request.js';
import { derived, highest, lowest, quotient } from '../engine/figures.js';
import { TRIP_FIGURES, tripsBehind } from './shared/trips.js';

const figures = {
  ...TRIP_FIGURES,
  avg_rate: derived(quotient('sum(freight)', 'sum(net_wt)', 2)),
  min_rate: lowest('rate'),
  max_rate: highest('rate'),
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
