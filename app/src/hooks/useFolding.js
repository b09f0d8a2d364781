import { withParams } from '../api/resources';
import { useLooseFallback } from './useLooseFallback';
import { useScreenResource } from './useScreenResource';

const MOST_ROWS_UNFOLDED = 20;

const isWorthUnfolding = ({ row_count: rows, group_count: groups }, mostRows) =>
  rows > 0 && (rows <= mostRows || groups === 1);

export const firstAskedFor = ({ resource, folds }) =>
  folds ? withParams(resource, { rows: 'none' }) : resource;

/** The request for the rows of the `folded` resource that gave `body`, or null if they stay folded. */
export const unfoldedAfter = ({ folds, unfoldsUpTo = MOST_ROWS_UNFOLDED }, folded, body) =>
  folds && isWorthUnfolding(body, unfoldsUpTo) ? withParams(folded, { rows: '' }) : null;

/**
 * A list's `query`, and the `resource` that it shows. One that `folds` is asked for as a line per group,
 * which is the cheaper request, and then with its rows if they are few or all in one group.
 */
export function useFolding(request) {
  const first = useLooseFallback(firstAskedFor(request));
  const unfolded = first.query.body ? unfoldedAfter(request, first.resource, first.query.body) : null;
  const rowsQuery = useScreenResource(unfolded, { active: !first.query.outdated });
  if (!unfolded) return first;

  // Until the rows come, the totals and headings are there already.
  const isWaiting = !rowsQuery.body && !rowsQuery.error;
  const query = {
    ...rowsQuery,
    loading: first.query.loading || rowsQuery.loading,
    error: rowsQuery.error ?? first.query.error,
    ...(isWaiting && { body: first.query.body, outdated: true, settledAt: null }),
  };
  return { resource: unfolded, query };
}
