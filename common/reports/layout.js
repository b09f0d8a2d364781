import { column } from '../books/columns.js';
import { LISTS } from './lists.js';
import { REPORTS } from './reports.js';

/** @typedef {import('../books/columns.js').Column} Column */

/**
 * A declaration, worked out for one request.
 * @typedef {object} Layout
 * @property {string} name
 * @property {string} path Under /companies/:id/
 * @property {string} title In English, for the server's files
 * @property {string} titleKey The title's key in the app's copy
 * @property {boolean} allDates
 * @property {string[]} types The types of its records
 * @property {Column} lead The main figure
 * @property {Column[]} figures Those of `totals`
 * @property {Column[]} groupFigures Further ones in a group's `totals`
 * @property {Column} [group] A group's label, with the key `group`, unless there is just one group
 * @property {Column} [line] A summary line's label, with the key `label`, unless the rows are records
 * @property {Column[]} columns Those of an export. One with `ofGroup` is a group's figure, for its first row.
 * @property {boolean} isFolded Whether each group is one row, which holds the group's totals
 * @property {boolean} hasBalance Whether the rows have a running balance
 * @property {import('./filters.js').Filter[]} filters
 * @property {string[]} sorts What `sort` takes, each also after a minus
 * @property {string} [order] The `sort` that it has when none is asked for
 * @property {string[]} parameters What it takes besides the range, search, page and format
 */

export const DECLARATIONS = { ...REPORTS, ...LISTS };

// Such a group can be opened alone and put in any order, unlike a day of the cash book.
const NAMED_GROUPS = ['party_name', 'reg_no', 'pump', 'owner'];

const toColumns = (fields) => fields.map((field) => column(field));

function declarationFor(name, { by, drill }) {
  const declared = { ...DECLARATIONS[name], titleKey: `report.${name}` };
  if (drill && declared.drill) {
    return {
      ...declared,
      groups: 'month',
      lines: undefined,
      order: undefined,
      columns: declared.drill.columns,
    };
  }
  if (!declared.by) return declared;
  const choice = by || Object.keys(declared.by)[0];
  const variant = declared.by[choice];
  return { ...declared, ...variant, ...(variant.title && { titleKey: `report.${name}.${choice}` }) };
}

function groupFigure(field) {
  const { value } = column(field);
  return column(field, { ofGroup: true, value: (row, group) => value(group.totals) });
}

function rowColumns({ columns, figures, groupFigures = [] }) {
  return (columns ?? figures).map((field) =>
    groupFigures.includes(field) ? groupFigure(field) : column(field),
  );
}

function foldedColumns({ columns = [], figures, groupFigures = [] }) {
  return toColumns([...figures, ...groupFigures.filter((field) => columns.includes(field))]);
}

function sortsOf({ sorts, groups, lines, figures }) {
  if (sorts) return sorts;
  if (!lines && !NAMED_GROUPS.includes(groups)) return [];
  return ['label', ...toColumns(figures).map(({ key }) => key)];
}

function parametersOf(name, declared) {
  const takes = {
    by: declared.by,
    drill: declared.drill,
    rows: name in REPORTS,
    group: NAMED_GROUPS.includes(declared.groups),
    sort: sortsOf(declared).length > 0,
  };
  const filters = (declared.filters ?? []).map((filter) => filter.name);
  return [...filters, ...Object.keys(takes).filter((parameter) => takes[parameter])];
}

/**
 * The layout of a report or a list for the `by`, `drill` and `rows` among a request's `params`.
 * @returns {Layout}
 */
export function layoutOf(name, params = {}) {
  const declared = declarationFor(name, params);
  const group =
    declared.groups && column(declared.groups, { key: 'group', value: (row, { label }) => label });
  const line = declared.lines && column(declared.lines, { key: 'label', value: ({ label }) => label });
  const isFolded = params.rows === 'none';
  const columns = isFolded ? [group, ...foldedColumns(declared)] : [group, line, ...rowColumns(declared)];
  return {
    name,
    path: name in REPORTS ? `reports/${name}` : name,
    title: declared.title,
    titleKey: declared.titleKey,
    allDates: declared.allDates ?? false,
    types: declared.types,
    lead: column(declared.lead),
    figures: toColumns(declared.figures),
    groupFigures: toColumns(declared.groupFigures ?? []),
    group,
    line,
    columns: columns.filter(Boolean),
    isFolded,
    hasBalance: columns.some((each) => each?.key === 'balance'),
    filters: declared.filters ?? [],
    sorts: sortsOf(declared),
    order: declared.order,
    parameters: parametersOf(name, declared),
  };
}

/** The params of each form that a report or a list has: `[{}]`, or one `{ by }` for each value. */
export function variantsOf(name) {
  const { by } = DECLARATIONS[name];
  return by ? Object.keys(by).map((choice) => ({ by: choice })) : [{}];
}

/** The params for the records that add up to a line or a group, from the `params` that showed it and its `drill`. */
export function drillParams(name, params, drill) {
  const { filters = [], drill: behind } = REPORTS[name];
  const kept = [
    'from',
    'to',
    ...filters.map((filter) => filter.name),
    ...(behind.keepsSearch ? ['q', 'match'] : []),
  ];
  return { ...Object.fromEntries(Object.entries(params).filter(([key]) => kept.includes(key))), drill };
}
