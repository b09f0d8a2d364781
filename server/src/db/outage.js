// SQLSTATE classes: connection, authorisation, missing database, rolled-back transaction,
// exhausted resources, lock not available, and shutdown or statement timeout.
const OUTAGE_STATE = /^(08|28|3D|40|53|55P03|57)/;
// pg gives these failures no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered a connection error)/;
const NETWORK_CALLS = ['connect', 'getaddrinfo', 'read', 'write'];
const DISK_FULL_CODES = ['53100', 'ENOSPC', 'EDQUOT'];

/** Whether the database is away or overloaded, so that the same request may succeed later. */
export function isOutage(error) {
  if (error instanceof AggregateError) return error.errors.some(isOutage);
  return (
    NETWORK_CALLS.includes(error.syscall) ||
    OUTAGE_STATE.test(error.code) ||
    OUTAGE_MESSAGE.test(error.message)
  );
}

/** Whether PostgreSQL, or this process itself, found no room to write. */
export function isDiskFull(error) {
  return DISK_FULL_CODES.includes(error.code) || (error.cause instanceof Error && isDiskFull(error.cause));
}
