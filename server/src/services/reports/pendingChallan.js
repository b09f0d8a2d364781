import { sql } from 'kysely';
import { byParty } from '../books/groupings.js';
import { recordView } from '../books/recordView.js';
import { allOf } from '../books/request.js';
import { TRIP_FIGURES } from './shared/trips.js';

export async function view(request) {
  return recordView('trip', {
    where: allOf(request.scope, sql`bill_id is null`, await request.search?.trip()),
    figures: TRIP_FIGURES,
    group: byParty(request),
  });
}
