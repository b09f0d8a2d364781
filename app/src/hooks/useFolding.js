import { withParams } from '../api/resources';
import { useLooseFallback } from './useLooseFallback';
import { useScreenResource } from './useScreenResource';

const MOST_ROWS_UNFOLDED = 20;

const isWorthUnfolding = ({ row_count: rows, group_count: groups }, mostRows) =>
  rows > 0 && (rows <= mostRows || groups === 1);

/**
 * A list's `query`, and the `resource` that it shows. One that `folds` is asked for as a line per group,
 * which is the cheaper request, and then with its rows if they are few or all in one group.
 */
export function useFolding(resource, { folds, unfoldsUpTo = MOST_ROWS_UNFOLDED }) {
  const first = useLooseFallback(folds ? withParams(resource, { rows: 'none' }) : resource);
  const unfolds = folds && Boolean(first.query.body) && isWorthUnfolding(first.query.body, unfoldsUpTo);
  const unfolded = unfolds ? withParams(first.resource, { rows: '' }) : null;
  const rowsQuery = useScreenResource(unfolded, { active: !first.query.outdated });
  if (!unfolds) return first;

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
