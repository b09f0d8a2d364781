import { createPool, processIdOf } from './pool.js';

const REQUEST_LIMITS = { statementTimeoutMs: 12_000 };

// PostgreSQL breaks a deadlock after a second by failing one side, which might be the desktop.
// This wait is so short that the read has always given way by then.
const READER_SETTINGS = { lock_timeout: '40ms', default_transaction_read_only: 'on' };

/**
 * Three pools: `reader` for reports, `quick` for token checks and sign-ins, which slow reports must
 * not delay, and `writer` for migrations and commands, which may take as long as they need.
 */
export function connectPostgres(connectionString) {
  const config = {
    connectionString,
    application_name: 'fleet-dashboard',
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const reader = createPool({ ...config, max: 16 }, { ...REQUEST_LIMITS, settings: READER_SETTINGS });
  const quick = createPool({ ...config, max: 4 }, REQUEST_LIMITS);
  const writer = createPool({ ...config, max: 4, idleTimeoutMillis: 1000 });
  return {
    reader,
    quick,
    writer,
    keepsStatements: true,
    // If PostgreSQL cannot be asked, giving up the connection at least frees its place in the pool.
    cancel: (client) =>
      quick.query('select pg_cancel_backend($1)', [processIdOf(client)]).catch(() => client.end()),
    close: () => Promise.all([reader.end(), quick.end(), writer.end()]),
  };
}
