import { sql } from 'kysely';
import { OLDEST_FIRST } from '../books/records.js';
import { allOf } from '../books/request.js';
import { count, measure } from '../engine/figures.js';
import { oneGroup } from './groupings.js';
import { recordView } from './recordView.js';

const figures = {
  trips: count(),
  gross_wt: measure('gross_wt'),
  tare_wt: measure('tare_wt'),
  net_wt: measure('net_wt'),
};

export default {
  sources: ['trips'],
  figures,
  view: async ({ scope, search }) =>
    recordView('trip', {
      where: allOf(scope, await search?.trip()),
      figures,
      group: oneGroup,
      order: sql`slip_order nulls last, ${OLDEST_FIRST}`,
    }),
};
