import { isUuid } from '../../../common/books/ids';
import { DECLARATIONS, layoutOf, variantsOf } from '../../../common/reports/layout';
import { REPORTS } from '../../../common/reports/reports';
import { resources } from '../api/resources';
import { periodIn } from './usePeriod';
import { oneOf } from './useRouteParams';
import { searchIn } from './useSearch';

// A route can hold anything, so a list takes only the parameters and values that its declaration allows.

function filterValue({ kind, choices }, value) {
  if (kind === 'choice') return oneOf(Object.keys(choices), value);
  return kind === 'key' || isUuid(value) ? value : '';
}

/** The parameters that say which screen this is: a line's records, or a form of the report and perhaps one group. */
function formParams(name, { drill, by, group }) {
  if (DECLARATIONS[name].drill && drill) return { drill };
  const variants = variantsOf(name).map((variant) => variant.by);
  const takesGroup = layoutOf(name).parameters.includes('group');
  return { by: oneOf(variants, by, variants[0]), group: takesGroup && isUuid(group) ? group : '' };
}

/** The layout as a screen offers it. One party's screen needs no party filter, nor one group a heading. */
export function screenLayout(name, params) {
  const layout = layoutOf(name, params);
  const filtersBesides = (field) => layout.filters.filter((filter) => !field || filter.field !== field);
  if (params.drill) return { ...layout, filters: filtersBesides(DECLARATIONS[name].lines) };
  if (!params.group) return layout;
  return {
    ...layout,
    group: undefined,
    filters: filtersBesides(layout.group.field),
    sorts: layout.line ? layout.sorts : [],
  };
}

function listingParams(name, routeParams) {
  const params = formParams(name, routeParams);
  const { filters, sorts } = screenLayout(name, params);
  for (const filter of filters) params[filter.name] = filterValue(filter, routeParams[filter.name]);
  const bothWays = sorts.flatMap((key) => [key, `-${key}`]);
  return { ...params, sort: oneOf(bothWays, routeParams.sort) };
}

/** The `resource` of a list or report for a route's parameters, and whether it `folds` to a line per group. */
export function listingRequest(name, routeParams, books) {
  const { allDates, unfoldsUpTo } = DECLARATIONS[name];
  const range = allDates ? {} : periodIn(routeParams, books).range;
  const asked = { ...range, q: searchIn(routeParams), ...listingParams(name, routeParams) };
  return {
    resource: (name in REPORTS ? resources.report : resources.list)(books.company.id, name, asked),
    folds: !asked.group && screenLayout(name, asked).parameters.includes('group'),
    unfoldsUpTo,
  };
}
