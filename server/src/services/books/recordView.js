import { sql } from 'kysely';
import { oneGroup } from './groupings.js';
import { OLDEST_FIRST, tableOf } from './records.js';
import { allOf } from './request.js';

/**
 * A view of the records of one type, in `order` within each group. `from` stands in for their table when the
 * figures need computed columns, and `extras` names those of them that each row carries.
 * @returns {import('../engine/view.js').View}
 */
export function recordView(type, { order = OLDEST_FIRST, extras = [], ...view }) {
  function findRecords({ from, where, group }, groups, { offset, limit }) {
    const narrowed = group.narrow(groups.map(({ key }) => key));
    const columns = ['id', group.column, ...extras].filter(Boolean).map((name) => sql.ref(name));
    return sql`select *, ${sql.lit(type)} as type, ${sql.raw(group.key)} as group_key
      from (select ${sql.join(columns)} from ${from} where ${allOf(where, narrowed.where)}
        order by ${sql.join([narrowed.order, order].filter(Boolean))} offset ${offset} limit ${limit}) page`;
  }
  return { from: tableOf(type), group: oneGroup, findRecords, ...view };
}
