import { useEffect, useRef, useState } from 'react';

/**
 * Runs one job at a time, since a phone throws at a second share or print. A job gets a signal that
 * aborts on `cancel` and when the screen closes, and a cancelled job ends silently.
 */
export function useTask() {
  const [running, setRunning] = useState(null);
  const controller = useRef(null);

  useEffect(() => () => controller.current?.abort(), []);

  function release(finished) {
    if (controller.current !== finished) return;
    controller.current = null;
    setRunning(null);
  }

  async function run(name, job, onFailure) {
    if (controller.current) return;
    const own = new AbortController();
    controller.current = own;
    setRunning(name);
    try {
      await job(own.signal);
    } catch (error) {
      if (!own.signal.aborted && error.code !== 'cancelled') onFailure(error);
    } finally {
      release(own);
    }
  }

  function cancel() {
    controller.current?.abort();
    release(controller.current);
  }

  return { running, run, cancel };
}
