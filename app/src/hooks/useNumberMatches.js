import { rowsOf } from '../api/pages';
import { resources } from '../api/resources';
import { useCompany } from './useCompany';
import { useScreenResource } from './useScreenResource';

// A record this near the top of the list is in view already.
const LEADING_ROWS = 3;

/** The `records` of any date whose challan, slip or document number is `q`, unless they lead the rows of `listQuery`. */
export function useNumberMatches(q, listQuery) {
  const { company } = useCompany();
  const query = useScreenResource(q ? resources.find(company.id, { q, match: 'number' }) : null);
  const isCurrent = ({ body, outdated }) => body && !outdated;
  if (!isCurrent(query) || !isCurrent(listQuery)) return { query, records: [] };

  const inView = rowsOf(listQuery.body).slice(0, LEADING_ROWS);
  return { query, records: query.body.items.filter(({ id }) => !inView.some((row) => row.id === id)) };
}
