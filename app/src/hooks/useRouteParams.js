import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

/** The parameters that hold text. A typed address can repeat a name, or leave out its value. */
export const textParams = (params = {}) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => typeof value === 'string' && value !== ''));

/**
 * Like useState, for the screen's route parameters, which on the web are its address. Every value is
 * text. The setter merges its changes, and a blank value removes a parameter.
 */
export function useRouteParams() {
  const navigation = useNavigation();
  const route = useRoute();
  const params = useMemo(() => textParams(route.params), [route.params]);

  const setParams = useCallback(
    (changes) => {
      const entries = Object.entries(changes).map(([name, value]) => [name, value || undefined]);
      navigation.setParams(Object.fromEntries(entries));
    },
    [navigation],
  );

  return [params, setParams];
}

/** A parameter's value if it is one of `allowed`, else `fallback`: a typed address can hold anything. */
export const oneOf = (allowed, value, fallback = '') => (allowed.includes(value) ? value : fallback);
