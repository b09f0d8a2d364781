import { useEffect, useRef } from 'react';
import { refetchInView } from '../api/queryClient';
import { cacheKeyOf, resources } from '../api/resources';
import { useCompany } from './useCompany';
import { useScreenResource } from './useScreenResource';

const NO_SOURCES = [];
const ASK_EVERY_MS = 10000;

/** The spreadsheets that the company's books come from. Books that a desktop program writes have none. */
export function useSources(options) {
  const { company } = useCompany();
  return useScreenResource(resources.sources(company.id), options).body?.items ?? NO_SOURCES;
}

/** The same, kept up to date while the screen is in view. When one is imported, the screen's figures follow. */
export function useFollowedSources() {
  const { company } = useCompany();
  const sources = useSources({ askAgainAfter: ({ items }) => items.length > 0 && ASK_EVERY_MS });
  const imports = sources.map((source) => source.imported_at).join();
  const importsShown = useRef(imports);

  useEffect(() => {
    if (importsShown.current && importsShown.current !== imports)
      refetchInView({ except: cacheKeyOf(resources.sources(company.id)) });
    importsShown.current = imports;
  }, [company.id, imports]);

  return sources;
}
