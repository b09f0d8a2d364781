import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { textParams } from './useRouteParams';

/** Makes the press handler that opens `[screen, params]`. A double tap opens it once. */
export function useOpen() {
  const navigation = useNavigation();
  return useCallback(
    (target) => {
      if (!target) return undefined;
      const [screen, params] = target;
      return () => navigation.isFocused() && navigation.push(screen, textParams(params));
    },
    [navigation],
  );
}
