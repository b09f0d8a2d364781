/** Runs `work`, and calls `cancel` to stop its statement if `signal` aborts meanwhile. */
export async function cancellingOnAbort(signal, cancel, work) {
  let cancelling;
  const onAbort = () => (cancelling = cancel());
  signal?.addEventListener('abort', onAbort);
  try {
    return await work();
  } finally {
    signal?.removeEventListener('abort', onAbort);
    // A late cancellation would hit whoever uses the connection next.
    await cancelling;
  }
}
