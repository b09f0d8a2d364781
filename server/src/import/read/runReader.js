import { fork } from 'node:child_process';
import { on } from 'node:events';
import { text } from 'node:stream/consumers';
import { ImportError } from '../errors.js';
import { MAX_HEAP_MEGABYTES, MAX_MINUTES, needsTooMuchMemory, takesTooLong } from './limits.js';

/**
 * Runs reader.js until it is done, replying to each of its messages with the result of that type's handler.
 * It is a process, because a worker thread that passes its memory limit can take the server down with it.
 */
export async function runReader(handlers, { name, signal }) {
  const reader = fork(new URL('./reader.js', import.meta.url), {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const complaints = text(reader.stderr);
  const startClock = () => setTimeout(() => reader.kill(), MAX_MINUTES * 60_000);
  let clock = startClock();

  try {
    for await (const [{ type, content }] of on(reader, 'message', { signal, close: ['close'] })) {
      if (type === 'done') return content;
      if (type === 'refused') throw new ImportError(content.message, { isTransient: content.isTransient });
      // The time that somebody takes over a question does not count.
      clearTimeout(clock);
      const reply = await handlers[type](content);
      clock = startClock();
      // A reply can fail only because the reader has ended, which is reported below.
      reader.send({ reply }, () => {});
    }
    if (reader.killed) throw takesTooLong(name);
    if ((await complaints).includes('out of memory')) throw needsTooMuchMemory(name);
    throw new Error(`The reading of ${name} was cut short.`, { cause: await complaints });
  } finally {
    clearTimeout(clock);
    reader.kill();
  }
}
