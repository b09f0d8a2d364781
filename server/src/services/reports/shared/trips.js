import { sql } from 'kysely';
import { readLabel } from '../../books/groupings.js';
import { byMonth } from '../../books/periods.js';
import { recordView } from '../../books/recordView.js';
import { allOf } from '../../books/request.js';
import { count, measure, money } from '../../engine/figures.js';

export const TRIP_FIGURES = { trips: count(), net_wt: measure('net_wt'), freight: money('freight') };

/** The view of the trips that make up the `line` with `key`, or nothing for a malformed key. */
export async function tripsBehind(request, { line, key, ...view }) {
  if (!line.isKey(key)) return undefined;
  return recordView('trip', {
    ...view,
    where: allOf(request.scope, sql`${sql.ref(line.column)} = ${key}`, await request.search?.trip()),
    group: byMonth,
    subject: () => readLabel(request, line, key),
  });
}
