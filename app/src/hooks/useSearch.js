import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** `text` is what is typed; `q` follows it once typing pauses. */
export function useSearch(initial = '') {
  const [text, setText] = useState(initial);
  const [q, setQ] = useState(initial);

  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim()), text ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, q };
}
