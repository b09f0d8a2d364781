import { createKysely } from './pool.js';

/**
 * Runs `work(client, resultOfBegin)` between the statements in `begin` and a commit. Kysely's own
 * transactions report a rollback that failed in place of the cause, such as a full disk.
 */
export async function runTransaction(pool, begin, work) {
  const client = await pool.connect();
  let causeOfDisconnection;
  const rememberCause = (error) => (causeOfDisconnection ??= error);
  client.on('error', rememberCause);
  try {
    const result = await work(client, await client.query(begin));
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('A statement failed, so the transaction was rolled back.');
    return result;
  } catch (error) {
    const cause = error.code ? error : (causeOfDisconnection ?? error);
    await client.query('rollback').catch(rememberCause);
    throw cause;
  } finally {
    client.off('error', rememberCause);
    client.release(causeOfDisconnection);
  }
}

/** Gives `work` a Kysely for one client. It runs no statement once `signal` aborts or `work` has ended. */
export async function withKysely(client, work, signal) {
  let hasEnded = false;
  const connection = {
    query(text, values) {
      signal?.throwIfAborted();
      if (hasEnded) throw new Error('The transaction has already ended.');
      return client.query(text, values);
    },
    release() {},
  };
  const kysely = createKysely({ connect: async () => connection });
  try {
    return await kysely.connection().execute(work);
  } finally {
    hasEnded = true;
  }
}

export function write(pool, work) {
  return runTransaction(pool, 'begin isolation level read committed', (client) => withKysely(client, work));
}
