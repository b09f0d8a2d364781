import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { refetchInView } from '../api/queryClient';
import { cacheKeyOf, resources } from '../api/resources';
import { useBody } from './useResource';

const ASK_EVERY_MS = 10000;

/** The spreadsheets that a company's books come from. Books that a desktop program writes have none. */
export function useSources(companyId, options) {
  return useBody(resources.sources(companyId), { ...options, screen: useNavigation() })?.items ?? [];
}

/** The same, kept up to date while the screen is in view. When one is imported, the screen's figures follow. */
export function useFollowedSources(companyId) {
  const sources = useSources(companyId, {
    active: useIsFocused(),
    askAgainAfter: ({ items }) => items.length > 0 && ASK_EVERY_MS,
  });
  const imports = sources.map(({ name, imported_at: importedAt }) => `${name} ${importedAt}`).join();
  const importsShown = useRef(imports);

  useEffect(() => {
    if (importsShown.current && importsShown.current !== imports)
      refetchInView({ except: cacheKeyOf(resources.sources(companyId)) });
    importsShown.current = imports;
  }, [companyId, imports]);

  return sources;
}
