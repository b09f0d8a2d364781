import { useEffect, useState } from 'react';

const loadedModules = new Map();

/**
 * `{ module, failed }` for code that the web build fetches on demand. `load` is a constant `() => import(…)`.
 * React.lazy would hold the content back for 300 ms after its fallback.
 */
export function useOnDemand(load) {
  const [state, setState] = useState({ module: loadedModules.get(load), failed: false });
  const isWanted = !state.module;

  useEffect(() => {
    if (!isWanted) return;
    load().then(
      (module) => {
        loadedModules.set(load, module);
        setState({ module, failed: false });
      },
      () => setState({ failed: true }),
    );
  }, [load, isWanted]);

  return state;
}
