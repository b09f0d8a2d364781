import { useNavigation } from '@react-navigation/native';
import { useResource } from './useResource';

/** A resource that is fetched each time its screen comes into view, and rests while that is covered. */
export const useScreenResource = (resource, options) =>
  useResource(resource, { ...options, screen: useNavigation() });
