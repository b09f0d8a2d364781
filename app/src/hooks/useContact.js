import { useCallback, useState } from 'react';
import { openLink } from '../services/outbound';

/** `reach(link, text)` opens the dialer or mail composer, or sets `unreached` to the text for copying. */
export function useContact() {
  const [unreached, setUnreached] = useState(null);
  const reach = useCallback(async (link, text) => {
    if (!link || !(await openLink(link))) setUnreached(text);
  }, []);
  return { reach, unreached, dismiss: () => setUnreached(null) };
}
