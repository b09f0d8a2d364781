import { isUuid } from '../../../common/books/ids';
import { DECLARATIONS, layoutOf, variantsOf } from '../../../common/reports/layout';
import { REPORTS } from '../../../common/reports/reports';
import { resources } from '../api/resources';
import { useCompany } from './useCompany';
import { usePeriod } from './usePeriod';
import { oneOf, useRouteParams } from './useRouteParams';
import { useScreenResource } from './useScreenResource';
import { useSearch } from './useSearch';

function filterValue({ kind, choices }, value) {
  if (kind === 'choice') return oneOf(Object.keys(choices), value);
  return kind === 'key' || isUuid(value) ? value : '';
}

/** Those of the route's parameters that the declaration takes, and that have a value which it allows. */
function declaredParams(name, routeParams) {
  const variants = variantsOf(name).map(({ by }) => by);
  const isDrill = DECLARATIONS[name].drill && routeParams.drill;
  const params = isDrill
    ? { drill: routeParams.drill }
    : { by: oneOf(variants, routeParams.by, variants[0]) };
  const { filters } = layoutOf(name, params);
  for (const filter of filters) params[filter.name] = filterValue(filter, routeParams[filter.name]);
  return params;
}

/** The list or report declared as `name`, for the period, search and filters in the screen's route. */
export function useListing(name) {
  const { company } = useCompany();
  const [routeParams, setParams] = useRouteParams();
  const search = useSearch();
  const chosenPeriod = usePeriod();
  const period = DECLARATIONS[name].allDates ? undefined : chosenPeriod;

  const params = { ...period?.range, q: search.q, ...declaredParams(name, routeParams) };
  const resource = (name in REPORTS ? resources.report : resources.list)(company.id, name, params);
  const query = useScreenResource(resource);

  return {
    name,
    layout: layoutOf(name, params),
    resource,
    params: resource.params,
    query,
    search,
    period,
    setParams,
  };
}
