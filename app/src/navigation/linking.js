import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { Platform } from 'react-native';
import { STACKED_SCREENS, TABS } from './screens';

// The API has the server's root, so the app's addresses are /app/COMPANY_ID/SCREEN. With the company
// in it, an address can never show one company's party or search under another company's name.

export const UNKNOWN_ADDRESS = 'unknownAddress';

const FRONT_DOOR = /^\/(app\/?|index\.html)?(\?|$)/;
const COMPANY_IN_ADDRESS = /^\/app\/([^/?]+)/;

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const SCREEN_PATHS = {
  home: { screens: pathsOf(TABS) },
  ...pathsOf(STACKED_SCREENS),
};

function stateOf(address, config) {
  if (FRONT_DOOR.test(address)) return { routes: [{ name: 'home' }] };
  const state = getStateFromPath(address, config);
  if (state) return state;
  const companyId = address.match(COMPANY_IN_ADDRESS)?.[1];
  return { index: 1, routes: [{ name: 'home' }, { name: UNKNOWN_ADDRESS, params: { address, companyId } }] };
}

function addressOf(state, config) {
  const top = state.routes.at(-1);
  // It stays as it was typed, so that it can be corrected, or opened in its own company.
  return top.name === UNKNOWN_ADDRESS ? top.params.address : getPathFromState(state, config);
}

/** React Navigation's `linking` for the screens of one company. */
export const linkingFor = (companyId) => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { path: `app/${companyId}`, initialRouteName: 'home', screens: SCREEN_PATHS },
  getStateFromPath: stateOf,
  getPathFromState: addressOf,
});
