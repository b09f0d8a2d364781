import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { heldReply } from '../api/readAhead';
import { requestsBehind } from './requestsBehind';
import { useCompany } from './useCompany';
import { startFetching } from './useResource';
import { textParams } from './useRouteParams';

/** Makes the press handler that opens `[screen, params]`. A double tap opens it once. */
export function useOpen() {
  const navigation = useNavigation();
  const books = useCompany();

  return useCallback(
    (target) => {
      if (!target) return undefined;
      const [screen, params] = target;
      const push = () => navigation.isFocused() && navigation.push(screen, textParams(params));

      return () => {
        const awaited = requestsBehind(target, books).filter(({ resource }) => !heldReply(resource));
        if (awaited.length === 0) return push();
        // The requests leave first, and so travel while the empty screen is drawn.
        awaited.forEach(({ resource }) => startFetching(resource));
        setTimeout(push);
      };
    },
    [books, navigation],
  );
}
