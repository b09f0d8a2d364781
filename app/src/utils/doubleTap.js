// The first tap of a double tap often puts another control under the finger: Sign out where Check again
// was, or the next screen's Back. So a second tap is told by its time and place, not by its control.

const DOUBLE_TAP_MS = 400;
const SAME_SPOT = 24;

/** @type {{ time: number, x: number, y: number } | null} */
let lastTap = null;

export const isAtLastTap = ({ x, y }) =>
  lastTap !== null && Math.hypot(x - lastTap.x, y - lastTap.y) <= SAME_SPOT;

/** Notes a tap, and tells whether it only repeats the one before. `isCounted`: the system already says so. */
export function repeatsLastTap(tap, { isCounted = false } = {}) {
  const repeats = isAtLastTap(tap) && (isCounted || tap.time - lastTap.time < DOUBLE_TAP_MS);
  if (!repeats) lastTap = tap;
  return repeats;
}

/** Lets the next tap count, however soon it comes. */
export function forgetLastTap() {
  lastTap = null;
}
