// Negative, so that a day's imported records come before those that a desktop adds to it.
const FIRST = -(2 ** 40);
// Leaves room for rows that are typed in between later.
const STEP = 2 ** 16;

/** `count` rising numbers between two, either of which may be missing. Null if they do not fit. */
function numbersBetween(low, high, count) {
  const isBounded = low !== undefined && high !== undefined;
  const step = isBounded ? Math.floor((high - low) / (count + 1)) : STEP;
  if (step === 0) return null;
  const start = low ?? (high === undefined ? FIRST : high - step * (count + 1));
  return Array.from({ length: count }, (_, index) => start + step * (index + 1));
}

/**
 * Rising entry numbers for the records of one day, or the lines of one invoice. `current` has each one's
 * present number, or undefined for a new one. Those that are in order stay, so that few records are written.
 */
export function entryNumbers(current) {
  const numbers = [];
  for (let index = 0; index <= current.length; index += 1) {
    const last = numbers.at(-1);
    const stays = current[index] !== undefined && (last === undefined || current[index] > last);
    if (!stays && index < current.length) continue;

    const between = numbersBetween(last, current[index], index - numbers.length);
    if (!between) return numbersBetween(undefined, undefined, current.length);
    for (const number of between) numbers.push(number);
    if (stays) numbers.push(current[index]);
  }
  return numbers;
}
