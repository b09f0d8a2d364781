import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Runs SQL on its own connection, as a desktop or an operator would, and gives the rows. */
export async function runSql(url, text, params) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, params)).rows;
  } finally {
    await client.end();
  }
}

/** A connection that lasts as long as the test `t`, for a desktop that keeps a transaction open. */
export async function connectDesktop(t, url) {
  const desktop = new pg.Client(url);
  await desktop.connect();
  t.after(() => desktop.end());
  return desktop;
}

/** A new, empty database in the cluster at `clusterUrl`. */
export async function createDatabase(clusterUrl) {
  const name = `fleet_test_${randomBytes(8).toString('hex')}`;
  await runSql(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runSql(clusterUrl, `drop database ${name} with (force)`) };
}

/** A new database in TEST_DATABASE_URL's cluster, or undefined when tests run on PGlite. */
export function createTestDatabase() {
  const { TEST_DATABASE_URL } = process.env;
  return TEST_DATABASE_URL ? createDatabase(TEST_DATABASE_URL) : undefined;
}
