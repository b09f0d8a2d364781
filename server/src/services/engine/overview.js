import { sql } from 'kysely';

// One statement reads a view's records, once:
//   cells   the figures of each combination of a group's column and a line's column
//   groups  the cells added up by group, each with its number of rows
//   shown   the groups that the slice touches, each with the number of rows before it, its `start`
// The top totals and the slice's summary lines are added up from the same cells.

const BY_LABEL = { by: 'label', descending: false };

const commaList = (items) => sql.raw(items.join(', '));

const totalsList = (figures) =>
  commaList(Object.entries(figures).map(([name, figure]) => `${figure(name).total} as ${name}`));

// Decimals go into JSON as text, since a JSON number would be read as a float.
function totalsJson(figures) {
  const pairs = Object.entries(figures).map(([name, figure]) =>
    figure(name).isCount ? `'${name}', ${name}` : `'${name}', ${name}::text`,
  );
  return sql`json_build_object(${commaList(pairs)})`;
}

/** The rows of `relation`, each with the `label` and `label_order` of its key, looked up once a key. */
function labelled(relation, grouping) {
  const rows = sql.table(relation);
  if (!grouping.name) return sql`select *, null as label, key as label_order from ${rows}`;
  return sql`with names as materialized (
      select keys.key, name.* from (select distinct key from ${rows}) keys, lateral (${grouping.name}) name)
    select * from ${rows} join names using (key)`;
}

// The key comes last, so that ties fall the same way on every page.
function ordering(grouping, sort) {
  if (!sort && grouping.order) return sql.raw(grouping.order);
  const { by, descending } = sort ?? BY_LABEL;
  const value = sql.ref(by === 'label' ? 'label_order' : by);
  return sql`${value} ${sql.raw(descending ? 'desc' : 'asc')} nulls last, label_order, key`;
}

function cellsQuery({ from, where, figures, group, line, splitBy, rowCount = 'count(*)' }) {
  const names = new Set([group.column, line?.column, splitBy].filter(Boolean));
  const columns = [...names].map((name) => sql.ref(name));
  const cells = Object.entries(figures).flatMap(([name, figure]) => Object.entries(figure(name).cells ?? {}));
  const sums = cells.map(([name, cell]) => sql`${cell} as ${sql.ref(name)}`);
  return sql`select ${sql.join([...columns, ...sums])}, ${sql.raw(rowCount)} as row_count
    from ${from} where ${where}
    ${columns.length > 0 ? sql`group by ${sql.join(columns)}` : sql``}`;
}

function groupsQuery({ figures, group, line }) {
  const rowCount = line ? `count(distinct ${line.key})` : 'sum(row_count)';
  return sql`select ${sql.raw(group.key)} as key, ${totalsList(figures)}, ${sql.raw(rowCount)} as row_count
    from cells group by 1`;
}

function shownQuery({ group, sort, isFolded, carried }, { offset, limit }) {
  const size = sql.raw(isFolded ? 'least(row_count, 1)' : 'row_count');
  return sql`select * from (
      select *, ${size} as size, coalesce(sum(${size}) over earlier, 0) as start,
        ${carried ? sql`coalesce(sum(${sql.ref(carried.change)}) over earlier, 0)` : sql`0`} as brought_forward
      from (${labelled('groups', group)}) labelled
      window earlier as (order by ${ordering(group, sort)} rows between unbounded preceding and 1 preceding)
    ) placed
    where size > 0 and start + size > ${offset}::bigint and start < ${offset + limit}::bigint`;
}

function groupsJson({ figures, carried }) {
  const totals = Object.keys(figures).map((name) =>
    carried?.balances.includes(name) ? `${name} + brought_forward as ${name}` : name,
  );
  return sql`select json_agg(json_build_object('key', key, 'label', label, 'start', start,
      'row_count', row_count, 'totals', ${totalsJson(figures)}) order by start)
    from (select key, label, start, row_count, ${commaList(totals)} from shown) page`;
}

function linesJson({ figures, group, line, sort, isFolded }, { offset, limit }) {
  if (!line || isFolded) return sql`null`;
  const order = sql`order by start, ${ordering(line, sort)}`;
  return sql`with lines as (
      select ${sql.raw(line.key)} as key, group_key, start, ${totalsList(figures)}
      from cells join (select key as group_key, start from shown) page on ${sql.raw(group.key)} = group_key
      group by 1, 2, 3)
    select json_agg(json_build_object('key', key, 'group_key', group_key, 'label', label,
      'totals', ${totalsJson(figures)}) ${order})
    from (select * from (${labelled('lines', line)}) labelled ${order}
      offset (select coalesce(${offset}::bigint - min(start), 0) from shown) limit ${limit}) page`;
}

function blankCount({ group, line }) {
  if (!line?.isBlank) return sql`0`;
  return sql`select count(distinct (${commaList([group.key, line.key])})) from cells where ${line.isBlank}`;
}

const topTotals = ({ figures }, cells) =>
  sql`select ${totalsJson(figures)} from (select ${totalsList(figures)} from ${cells}) top`;

/** A query for the top totals alone, as JSON, of a view that has one group. */
export const totalsQuery = (view) => topTotals(view, sql`(${cellsQuery(view)}) cells`);

/**
 * A view's `totals`, `row_count`, `blank_count` and `group_count`, with the `groups` that a slice touches and
 * its summary `lines`.
 * @param {import('./view.js').View} view
 * @param {import('./view.js').Slice} slice
 */
export async function readOverview(trx, view, slice) {
  const { rows } = await sql`with
      cells as materialized (${cellsQuery(view)}),
      groups as (${groupsQuery(view)}),
      shown as (${shownQuery(view, slice)})
    select
      (${topTotals(view, sql`cells`)}) as totals,
      (select coalesce(sum(row_count), 0)::bigint from groups) as row_count,
      (${blankCount(view)}) as blank_count,
      (select count(*) from groups where row_count > 0) as group_count,
      coalesce((${groupsJson(view)}), '[]'::json) as groups,
      coalesce((${linesJson(view, slice)}), '[]'::json) as lines`.execute(trx);
  return rows[0];
}
