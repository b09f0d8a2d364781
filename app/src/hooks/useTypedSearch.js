import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/**
 * The text in a search box. It becomes the `search` once typing pauses, so that a keystroke redraws
 * only the box.
 */
export function useTypedSearch({ q, set: setSearch }) {
  const [text, setText] = useState(q);
  const [sent, setSent] = useState(q);
  const [previousQ, setPreviousQ] = useState(q);

  // A search that did not come from the box, as after the browser's Back, replaces the text.
  if (q !== previousQ) {
    setPreviousQ(q);
    setSent(q);
    if (q !== sent) setText(q);
  }

  useEffect(() => {
    const typed = text.trim();
    if (typed === sent) return undefined;
    const send = () => {
      setSent(typed);
      setSearch(typed);
    };
    const timer = setTimeout(send, typed ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [sent, setSearch, text]);

  return [text, setText];
}
