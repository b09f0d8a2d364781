import { setTimeout } from 'node:timers/promises';

/** Polls until `check` gives something truthy, and gives that. */
export async function until(check) {
  const giveUp = AbortSignal.timeout(60_000);
  for (;;) {
    const result = await check();
    if (result) return result;
    if (giveUp.aborted) throw new Error(`Gave up waiting for ${check}`);
    await setTimeout(10);
  }
}
