import { useEffect } from 'react';
import { repeatsLastTap } from '../../utils/doubleTap';

function dropSecondClick(event) {
  // `detail` counts clicks by the user's own double-click speed. It is 0 for a keyboard or a script.
  if (event.detail === 0) return;
  const tap = { time: event.timeStamp, x: event.pageX, y: event.pageY };
  if (!repeatsLastTap(tap, { isCounted: event.detail > 1 })) return;
  event.preventDefault();
  event.stopPropagation();
}

/** Stops the second click of a double click or tap before any control gets it. */
export default function DoubleTapGuard({ children }) {
  useEffect(() => {
    window.addEventListener('click', dropSecondClick, { capture: true });
    return () => window.removeEventListener('click', dropSecondClick, { capture: true });
  }, []);
  return children;
}
