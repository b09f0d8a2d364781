// Outside a transaction, a statement takes its locks and then its own snapshot. What one statement reads is
// therefore as true as what a transaction would, without the round trips to begin and commit.
import { CompiledQuery } from 'kysely';
import { cancellingOnAbort } from './cancellation.js';
import { createKysely } from './pool.js';
import { withKysely } from './transaction.js';

const names = new Map();

function nameOf(text) {
  if (!names.has(text)) names.set(text, `statement_${names.size}`);
  return names.get(text);
}

/**
 * Runs a statement on `client`, parsed and planned once for that client where it can keep statements. Every text is
 * kept for good, and its plan may serve any values, so it is for a few fixed statements that follow an index.
 */
const queryFixed = (client, keepsStatements, text, values) =>
  client.query({ name: keepsStatements ? nameOf(text) : undefined, text, values });

/** A Kysely for fixed statements on the `quick` pool. */
export function createFixedKysely({ quick, keepsStatements }) {
  async function connect() {
    const client = await quick.connect();
    return {
      query: (text, values) => queryFixed(client, keepsStatements, text, values),
      release: () => client.release(),
    };
  }
  return createKysely({ connect });
}

/** Runs `work`, whose statement is a fixed one, on the `reader` pool, and cancels it when `signal` aborts. */
export async function readOneStatement({ reader, cancel, keepsStatements }, work, signal) {
  const client = await reader.connect();
  const prepared = { query: (text, values) => queryFixed(client, keepsStatements, text, values) };
  try {
    return await cancellingOnAbort(
      signal,
      () => cancel(client),
      () => withKysely(prepared, work, signal),
    );
  } finally {
    client.release();
  }
}

/** Builds the text of a `query` that numbers its own parameters just once. Gives `run(trx, values)` for its rows. */
export function fixedStatement(query) {
  const text = query.compile(createKysely()).sql;
  return async (trx, values) => (await trx.executeQuery(CompiledQuery.raw(text, values))).rows;
}
