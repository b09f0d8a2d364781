import { sql } from 'kysely';
import { allOf } from '../books/request.js';
import { oneGroup } from './groupings.js';
import { recordView } from './recordView.js';

export const byHighestFreight = (line) => ({ ...line, order: 'freight desc, sort' });

/** A report whose lines each sum up some trips, and drill to them. */
export function tripSummary({ figures, group = oneGroup, line, searched }) {
  return {
    sources: ['trips'],
    figures,
    async view(request) {
      const where = allOf(request.scope, await request.search?.[searched]());
      return { source: sql`trips where ${where}`, figures, group, line: line(request) };
    },
    async drill(request, key) {
      const { column, isKey } = line(request);
      const where = allOf(request.scope, sql`${sql.ref(column)} = ${key}`, await request.search?.trip());
      return isKey(key) && recordView('trip', { where, figures });
    },
  };
}
