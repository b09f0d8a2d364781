import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Makes the press handler that opens `[screen, params]`. A double tap opens it once. */
export function useOpen() {
  const navigation = useNavigation();
  return useCallback(
    (target) => target && (() => navigation.isFocused() && navigation.push(...target)),
    [navigation],
  );
}
