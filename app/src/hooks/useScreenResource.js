import { useIsFocused } from '@react-navigation/native';
import { useResource } from './useResource';

/** A resource that is fetched each time its screen comes into view, and rests while that is covered. */
export function useScreenResource(resource, { active = true, ...options } = {}) {
  const focused = useIsFocused();
  return useResource(resource, { ...options, active: active && focused });
}
