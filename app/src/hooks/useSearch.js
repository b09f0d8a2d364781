import { useCallback } from 'react';
import { MAX_SEARCH_LENGTH } from '../../../common/limits';
import { useRouteParams } from './useRouteParams';

export const searchIn = ({ q = '' }) => q.slice(0, MAX_SEARCH_LENGTH).trim();

/** The screen's search, `q`, kept in its route. */
export function useSearch() {
  const [params, setParams] = useRouteParams();
  const set = useCallback((text) => setParams({ q: text }), [setParams]);
  return { q: searchIn(params), set, clear: () => set('') };
}
