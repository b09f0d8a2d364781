import { sql } from 'kysely';
import { isIsoDate } from '../../../../common/dates.js';
import { formatDate, formatMonth } from '../../../../common/format.js';
import { monthRange } from '../../../../common/ranges.js';
import { UUID_PATTERN } from '../../schemas/basics.js';
import { between } from '../books/request.js';

// A grouping says how records form a report's groups or its summary lines.
//   column   the source's column that cells are split by
//   key      SQL for the key, from that column
//   name     a query for `label` and `sort` from `keys.key`, or else
//   label    a function of the key
//   order    SQL that orders the keys, when `sort` or the key itself does not
//   narrow   for groups of records: the condition and order that find the records of some keys
//   isKey    for lines: whether text can be such a key
//   fields   for lines: further fields of the line with a key

const LABEL_SAMPLE = 9;

export const isUuid = (text) => UUID_PATTERN.test(text);

export const oneGroup = { key: "'all'::text", label: () => '', narrow: () => ({}) };

function byPeriod(key, label, bounds) {
  /** The days of a period that lie in a range, and whether the range cuts it short. */
  function span(period, range) {
    const whole = bounds(period);
    const from = whole.from > range.from ? whole.from : range.from;
    const to = whole.to < range.to ? whole.to : range.to;
    return { from, to, partial: from !== whole.from || to !== whole.to };
  }
  return {
    column: 'date',
    key,
    label,
    span,
    narrow: (keys) => ({ where: between(bounds(keys[0]).from, bounds(keys.at(-1)).to) }),
  };
}

const formatted = (date, pattern) => `to_char(${date}::timestamp, '${pattern}') collate "C"`;

export const byDay = {
  ...byPeriod(formatted('date', 'YYYY-MM-DD'), formatDate, (day) => ({ from: day, to: day })),
  isKey: isIsoDate,
  fields: (date) => ({ date }),
};

export const byMonth = byPeriod(formatted('date', 'YYYY-MM'), formatMonth, (month) =>
  monthRange(`${month}-01`),
);

// Three months back, the tax year's quarters are the calendar's.
const SHIFTED = "(date - interval '3 months')";

export const byQuarter = byPeriod(
  `${formatted(SHIFTED, 'YYYY-')} || ${formatted("(date + interval '9 months')", 'YY')}
    || ${formatted(SHIFTED, ' "Q"Q')}`,
  (quarter) => quarter,
  (quarter) => {
    const april = `${quarter.slice(0, 4)}-04-01`;
    const monthsIn = 3 * (quarter.at(-1) - 1);
    return { from: monthRange(april, -monthsIn).from, to: monthRange(april, -monthsIn - 2).to };
  },
);

function byId(column, name) {
  const id = sql.ref(column);
  return {
    column,
    key: column,
    name,
    order: 'sort',
    isKey: isUuid,
    narrow: (keys) => ({
      where: sql`${id} = any(${keys}::uuid[])`,
      order: sql`(${JSON.stringify(Object.fromEntries(keys.map((key, i) => [key, i])))}::text::jsonb
        ->> ${id}::text)::int`,
    }),
  };
}

export const byTruck = byId(
  'truck_id',
  sql`select reg_no as label, search_text as sort from trucks where id = keys.key`,
);

export const byParty = byId(
  'party_id',
  sql`select name as label, search_text as sort from parties where id = keys.key`,
);

/** Free text, whatever its case and spacing, under the commonest of its latest spellings. */
export function byFreeText({ owned }, table, column) {
  const key = sql.ref(`${column}_key`);
  // As a range, the key stays in the order, which only its own index can give.
  const latest = sql`select ${sql.ref(column)} as spelling from ${sql.table(table)}
    where ${owned} and ${key} between keys.key and keys.key
    order by ${key} desc, date desc limit ${sql.lit(LABEL_SAMPLE)}`;
  return byId(
    `${column}_key`,
    sql`select coalesce(tidied, '(blank)') as label, fleet_fold(tidied) collate "C" as sort
      from (select nullif(fleet_tidy(mode() within group (order by btrim(spelling) collate "C")), '') as tidied
        from (${latest}) latest) commonest`,
  );
}
