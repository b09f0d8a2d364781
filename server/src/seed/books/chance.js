import { createCipheriv, createHash } from 'node:crypto';

const POOL = Buffer.alloc(1 << 16);

/** Repeatable choices and ids, drawn from a cipher's key stream, and a counter for each kind of number. */
export function createChance(seed) {
  const stream = createCipheriv('aes-256-ctr', createHash('sha256').update(seed).digest(), Buffer.alloc(16));
  const counters = {};
  let pool = Buffer.alloc(0);

  function take(length) {
    if (pool.length < length) pool = stream.update(POOL);
    const bytes = pool.subarray(0, length);
    pool = pool.subarray(length);
    return bytes;
  }

  const between = (low, high) => low + (take(4).readUInt32LE() % (high - low + 1));
  return {
    between,
    percent: (share) => between(1, 100) <= share,
    pick: (items) => items[between(0, items.length - 1)],
    /** Favours the first items, as a business favours its main customers. */
    favour: (items) => items[between(0, between(0, items.length - 1))],
    newId: () =>
      take(16)
        .toString('hex')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
    nextNumber: (kind) => (counters[kind] = (counters[kind] ?? 0) + 1),
  };
}
