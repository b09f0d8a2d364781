import { sql } from 'kysely';

const list = (items) => sql.raw(items.join(', '));

function figureLists(figures) {
  const entries = Object.entries(figures);
  // Decimals go into JSON as text, since a JSON number would be read as a float.
  const asJson = (value) =>
    sql.raw(
      `json_build_object(${entries.map(
        ([name, figure]) => `'${name}', (${value(name, figure)})${figure.isCount ? '' : '::text'}`,
      )})`,
    );
  return {
    cells: entries.filter(([, figure]) => figure.cell).map(([name, { cell }]) => `${cell} as ${name}`),
    totals: list(entries.map(([name, { total }]) => `${total(name)} as ${name}`)),
    json: asJson((name) => name),
    groupJson: asJson((name, figure) => (figure.isBalance ? `${name} + brought_forward` : name)),
    carries: entries.some(([, figure]) => figure.isBalance),
  };
}

/** The rows of `relation`, each with the `label` and `sort` of its key, looked up once a key. */
function named(relation, { name }) {
  const rows = sql.table(relation);
  if (!name) return sql`select *, null as label from ${rows}`;
  return sql`with names as materialized (
      select keys.key, name.* from (select distinct key from ${rows}) keys, lateral (${name}) name)
    select * from ${rows} join names using (key)`;
}

const ordering = ({ order }) => list([order, 'key'].filter(Boolean));

function lineQuery({ group, line }, figures, { offset, limit }) {
  return sql`with lines as (
      select ${sql.raw(line.key)} as key, start, ${figures.totals}
      from cells join (select key as group_key, start from shown) page on ${sql.raw(group.key)} = group_key
      group by 1, 2)
    select json_agg(json_build_object('key', key, 'label', label, 'figures', ${figures.json})
      order by start, ${ordering(line)})
    from (select * from (${named('lines', line)}) named order by start, ${ordering(line)}
      offset (select coalesce(${offset}::bigint - min(start), 0) from shown) limit ${limit}) page`;
}

/**
 * Reads a view's records once, and gives its `totals`, its `size` in rows, the `groups` that a slice
 * of those rows touches, each with its own `start` and `size`, and that slice's summary `lines`.
 */
export async function readOverview(trx, view, slice) {
  const { source, group, line, size = 'count(*)', groupDetails = sql`'{}'::json` } = view;
  const figures = figureLists(view.figures);
  const columns = [...new Set([group.column, line?.column].filter(Boolean))];

  const { rows } = await sql`with cells as materialized (
      select ${list([...columns, `${size} as size`, ...figures.cells])} from ${source}
      ${columns.length > 0 ? sql`group by ${list(columns)}` : sql``}),
    groups as (
      select ${sql.raw(group.key)} as key, ${figures.totals},
        ${sql.raw(line ? `count(distinct ${line.key})` : 'sum(size)')} as size
      from cells group by 1),
    shown as (
      select * from (
        select *, coalesce(sum(size) over earlier, 0) as start
          ${figures.carries ? sql`, coalesce(sum(closing) over earlier, 0) as brought_forward` : sql``}
        from (${named('groups', group)}) named
        window earlier as (order by ${ordering(group)} rows between unbounded preceding and 1 preceding)
      ) placed
      where size > 0 and start + size > ${slice.offset} and start < ${slice.offset + slice.limit})
    select
      (select ${figures.json} from (select ${figures.totals} from cells) top) as totals,
      (select coalesce(sum(size), 0)::bigint from groups) as size,
      (select json_agg(json_build_object('key', key, 'label', label, 'start', start, 'size', size,
        'totals', ${figures.groupJson}, 'details', ${groupDetails}) order by start) from shown) as groups,
      (${line ? lineQuery(view, figures, slice) : sql`null`}) as lines`.execute(trx);
  return { ...rows[0], groups: rows[0].groups ?? [] };
}
