import { sql } from 'kysely';
import { allOf } from '../books/request.js';
import { HAULAGE } from '../engine/figures.js';
import { byParty } from './groupings.js';
import { recordView } from './recordView.js';

export default {
  sources: ['trips'],
  allDates: true,
  figures: HAULAGE,
  view: async ({ scope, search }) =>
    recordView('trip', {
      where: allOf(scope, sql`bill_id is null`, await search?.trip()),
      figures: HAULAGE,
      group: byParty,
    }),
};
