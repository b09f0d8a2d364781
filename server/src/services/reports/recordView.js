import { sql } from 'kysely';
import { OLDEST_FIRST, RECORDS } from '../books/records.js';
import { allOf } from '../books/request.js';
import { byMonth } from './groupings.js';

/**
 * A view of the records of one type that meet `where`. `from` stands in for their table when the
 * figures need computed columns, and `extras` names those of them that each row carries.
 */
export function recordView(type, { where, group = byMonth, order = OLDEST_FIRST, ...options }) {
  const { from = sql.table(RECORDS[type].table), extras = [], ...view } = options;
  const fields = sql.join([sql`${sql.lit(type)} as type`, ...['id', ...extras].map((name) => sql.ref(name))]);
  return {
    ...view,
    group,
    source: sql`${from} where ${where}`,
    records(groups, { offset, limit }) {
      const narrowed = group.narrow(groups.map(({ key }) => key));
      return sql`select ${fields} from ${from} where ${allOf(where, narrowed.where)}
        order by ${sql.join([narrowed.order, order].filter(Boolean))} offset ${offset} limit ${limit}`;
    },
  };
}
