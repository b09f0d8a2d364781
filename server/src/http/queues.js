/**
 * Gives `enqueue(key, signal, work)`, which runs at most `limit` works with the same key at once and
 * the rest in order of arrival. Work whose signal has aborted by the time its turn comes is skipped.
 */
export function createQueues(limit) {
  const lines = new Map();

  return async function enqueue(key, signal, work) {
    if (!lines.has(key)) lines.set(key, { running: 0, waiting: [] });
    const line = lines.get(key);
    if (line.running < limit) line.running += 1;
    else await new Promise((resolve) => line.waiting.push(resolve));
    try {
      signal.throwIfAborted();
      return await work();
    } finally {
      if (line.waiting.length > 0) line.waiting.shift()();
      else if (--line.running === 0) lines.delete(key);
    }
  };
}
