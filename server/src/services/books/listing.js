import { sql } from 'kysely';
import { isUuid } from '../../../../common/books/ids.js';
import { EXPORT_FORMATS } from '../../../../common/exports/formats.js';
import { DECLARATIONS, layoutOf } from '../../../../common/reports/layout.js';
import { ApiError } from '../../errors.js';
import { allOf, readRequest } from './request.js';

const FILTER_NAMES = Object.values(DECLARATIONS).flatMap(({ filters = [] }) =>
  filters.map(({ name }) => name),
);

// Ignoring one of these would pass off the whole books as a part of them.
const NEVER_IGNORED = new Set([...FILTER_NAMES, 'drill', 'rows', 'group', 'sort']);

/** `layout` needs only its `name`, and the `parameters` that it takes. */
export function refuseWhatCannotApply(layout, query) {
  for (const name of NEVER_IGNORED) {
    if (query[name] === undefined || layout.parameters.includes(name)) continue;
    const isDrill = query.drill && layout.parameters.includes('drill');
    const place = isDrill ? `the records behind a line of ${layout.name}` : layout.name;
    throw new ApiError('invalid_request', `${name} does not apply to ${place}`);
  }
}

function readSort(layout, sort = layout.order) {
  if (sort === undefined) return undefined;
  const descending = sort.startsWith('-');
  const by = descending ? sort.slice(1) : sort;
  if (!layout.sorts.includes(by)) {
    const choices = layout.sorts.join(', ');
    throw new ApiError(
      'invalid_request',
      `sort must be one of ${choices}, with or without a minus before it`,
    );
  }
  return { by, descending };
}

/** Whether a request is for a page of a whole list in its usual order, which one statement of a fixed text reads. */
export const isPlainPage = (query) =>
  !query.q &&
  !(query.format in EXPORT_FORMATS) &&
  [...NEVER_IGNORED].every((name) => query[name] === undefined);

/** SQL for the key of a payee, given as that key or by name. */
export const payeeKey = (payee) => (isUuid(payee) ? sql`${payee}::uuid` : sql`fleet_key(${payee})`);

/**
 * Checks a request for the report or list `name`. Besides what readRequest gives, it has its `layout`, its `sort`,
 * `isExport`, and `narrowing`: the condition for its party, truck and payee, which `scope` includes.
 */
export function readListing(name, input) {
  const { party, truck, payee, sort, format } = input.query;
  const layout = layoutOf(name, input.query);
  refuseWhatCannotApply(layout, input.query);
  const request = readRequest(input, layout);
  const narrowing = allOf(
    sql`true`,
    party && sql`party_id = ${party}`,
    truck && sql`truck_id = ${truck}`,
    payee && sql`payee_key = ${payeeKey(payee)}`,
  );
  return {
    ...request,
    layout,
    sort: readSort(layout, sort),
    isExport: format in EXPORT_FORMATS,
    narrowing,
    scope: allOf(request.scope, narrowing),
  };
}
