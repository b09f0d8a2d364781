import { periodParamsIn } from '../hooks/usePeriod';
import { UNKNOWN_ADDRESS } from './linking';

/**
 * Where the next company opens: on the same tab and list, with the same periods. Records, searches
 * and filters belong to the company that was left. Undefined leaves the choice to the address.
 */
export function stateAfterCompanySwitch(state) {
  const top = state.routes.at(-1);
  if (top.name === UNKNOWN_ADDRESS) return undefined;
  // A tap on a company in Compare leads to its dashboard, for the period that was compared.
  if (top.name === 'compare') {
    const dashboard = { name: 'dashboard', params: periodParamsIn(top.params ?? {}) };
    return { routes: [{ name: 'home', state: { routes: [dashboard] } }] };
  }
  const tabs = state.routes[0].state;
  const routes = tabs.routes.map(({ name, params = {} }) => ({
    name,
    params: { ...periodParamsIn(params), list: params.list },
  }));
  return { routes: [{ name: 'home', state: { index: tabs.index, routes } }] };
}
