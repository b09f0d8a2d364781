import { createPool } from './pool.js';

/** Reports get a pool of their own, so that slow ones never delay a token check or a sign-in. */
export function connectPostgres(connectionString) {
  const config = {
    connectionString,
    application_name: 'fleet-dashboard',
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const reader = createPool({ ...config, max: 16 }, { statement_timeout: '12s' });
  const writer = createPool({ ...config, max: 4 });
  return { reader, writer, close: () => Promise.all([reader.destroy(), writer.destroy()]) };
}
