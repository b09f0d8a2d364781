import { withParams } from '../api/resources';
import { useScreenResource } from './useScreenResource';

/** Whether a list or a report, folded or not, has nothing to show. */
export const hasNoRows = (body) => (body.items ?? body.groups).length === 0 || body.row_count === 0;

/**
 * A list or a report, searched exactly, and loosely once that has found nothing. The `resource` that it
 * gives is the one that `query` shows, so totals and exports that are made from it agree with the rows.
 */
export function useLooseFallback(exact, { active = true } = {}) {
  const exactQuery = useScreenResource(exact, { active });
  const foundNothing = Boolean(exact?.params.q && exactQuery.body && hasNoRows(exactQuery.body));
  const loose = foundNothing ? withParams(exact, { match: 'loose' }) : null;
  // An outdated reply says nothing of this search. Until there is a new one, the last loose rows stay, dimmed.
  const looseQuery = useScreenResource(loose, { active: active && !exactQuery.outdated });

  if (!foundNothing) return { resource: exact, query: exactQuery };

  const isWaiting = exactQuery.outdated || !(looseQuery.body || looseQuery.error);
  const query = {
    ...looseQuery,
    loading: exactQuery.loading || looseQuery.loading,
    error: looseQuery.error ?? exactQuery.error,
    ...(isWaiting && { body: looseQuery.body ?? exactQuery.body, outdated: true, settledAt: null }),
  };
  return { resource: loose, query };
}
