import { useMemo } from 'react';
import { DECLARATIONS } from '../../../common/reports/layout';
import { listingRequest, screenLayout } from './listingParams';
import { useCompany } from './useCompany';
import { useFolding } from './useFolding';
import { usePeriod } from './usePeriod';
import { useRouteParams } from './useRouteParams';
import { useSearch } from './useSearch';

/** The order in force. The declared one is not asked for, so that a plain list keeps one address. */
function sortOf(layout, params, setParams) {
  if (layout.sorts.length === 0) return undefined;
  const usual = layout.order ?? 'label';
  const value = params.sort ?? usual;
  return {
    key: value.replace('-', ''),
    falls: value.startsWith('-'),
    set({ key, falls }) {
      const chosen = falls ? `-${key}` : key;
      setParams({ sort: chosen === usual ? '' : chosen });
    },
  };
}

/** The list or report declared as `name`, for the period, search, filters, group and sort in the screen's route. */
export function useListing(name) {
  const books = useCompany();
  const [routeParams, setParams] = useRouteParams();
  const search = useSearch();
  const chosenPeriod = usePeriod();
  const period = DECLARATIONS[name].allDates ? undefined : chosenPeriod;

  const request = useMemo(() => listingRequest(name, routeParams, books), [books, name, routeParams]);
  const { resource, query } = useFolding(request);

  const { params } = resource;
  const layout = screenLayout(name, params);
  // A key, such as a payee's, is the subject of a screen, and so not the user's to remove.
  const filters = layout.filters.filter(({ kind }) => kind !== 'key');
  const narrowedBy = filters.filter((filter) => params[filter.name]);

  return {
    name,
    layout,
    resource,
    params,
    query,
    search,
    period,
    sort: sortOf(layout, params, setParams),
    filters,
    narrowedBy,
    clearFilters: () => setParams(Object.fromEntries(narrowedBy.map((filter) => [filter.name, '']))),
    setParams,
  };
}
