import { setImmediate } from 'node:timers/promises';

export const BATCH_SIZE = 2000;

/** Gives a long list a batch at a time, and lets the server answer requests between batches. */
export async function* inBatches(items) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await setImmediate();
  }
}

export async function mapInBatches(items, convert) {
  const results = [];
  for await (const batch of inBatches(items)) results.push(...batch.map((item) => convert(item)));
  return results;
}

/** A Map from each key to its items, in their order. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The items that pass the test, or all of them if none does. */
export function preferring(items, test) {
  const preferred = items.filter(test);
  return preferred.length > 0 ? preferred : items;
}

/** Orders text by its code units, which no locale changes. */
export function compareText(a, b) {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
