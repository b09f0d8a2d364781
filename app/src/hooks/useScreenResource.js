import { useIsFocused } from '@react-navigation/native';
import { useResource } from './useResource';

/** Figures that refresh each time their screen comes into view, and rest while it is covered. */
export const useScreenResource = (resource) => useResource(resource, { active: useIsFocused() });
