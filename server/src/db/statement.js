// Outside a transaction, a statement takes its locks and then its own snapshot. What one statement reads is
// therefore as true as what a transaction would, without the round trips to begin and commit.
import { CompiledQuery } from 'kysely';
import { createKysely } from './pool.js';

const names = new Map();

function nameOf(text) {
  if (!names.has(text)) names.set(text, `statement_${names.size}`);
  return names.get(text);
}

/**
 * A Kysely whose statements are each parsed and planned once on a connection. Every text is kept for good, and
 * its plan may serve any values, so it is for a few fixed statements that follow an index.
 */
export function createPreparingKysely(pool) {
  async function connect() {
    const client = await pool.connect();
    return {
      query: (text, values) => client.query({ name: nameOf(text), text, values }),
      release: () => client.release(),
    };
  }
  return createKysely({ connect });
}

/** Builds the text of a `query` that numbers its own parameters just once. Gives `run(trx, values)` for its rows. */
export function fixedStatement(query) {
  const text = query.compile(createKysely()).sql;
  return async (trx, values) => (await trx.executeQuery(CompiledQuery.raw(text, values))).rows;
}
