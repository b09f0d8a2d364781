import { sql } from 'kysely';
import { OLDEST_FIRST } from '../books/records.js';
import { recordView } from '../books/recordView.js';
import { allOf } from '../books/request.js';
import { count, measure } from '../engine/figures.js';

const figures = {
  trips: count(),
  gross_wt: measure('gross_wt'),
  tare_wt: measure('tare_wt'),
  net_wt: measure('net_wt'),
};

export async function view({ scope, search }) {
  return recordView('trip', {
    where: allOf(scope, await search?.trip()),
    figures,
    order: sql`slip_order nulls last, ${OLDEST_FIRST}`,
  });
}
