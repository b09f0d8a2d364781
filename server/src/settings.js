import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { todayIn } from '../../common/dates.js';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function parseDatabaseUrl(value) {
  // An address for a Unix socket has a user and no host, which only PostgreSQL allows.
  if (/^postgres(ql)?:\/\//.test(value) && URL.canParse(value.replace('@/', '@socket/'))) return value;
  // The value is not repeated, since it holds a password.
  throw new Error(
    'DATABASE_URL must look like postgres://user:password@host:5432/database, ' +
      'with any punctuation in the password percent-encoded.',
  );
}

function parsePort(value) {
  if (/^\d+$/.test(value) && Number(value) <= 65535) return Number(value);
  throw new Error(`PORT must be a number from 0 to 65535, not "${value}".`);
}

function parseTimeZone(value) {
  try {
    todayIn(value, new Date());
    return value;
  } catch {
    throw new Error(`BUSINESS_TIME_ZONE must name a zone such as Asia/Kolkata, not "${value}".`);
  }
}

// "true" is left out on purpose: it would let any caller choose the address that throttling sees.
function parseTrustProxy(value) {
  const entries = value.toLowerCase().split(/\s*,\s*/);
  if (entries.join() === 'false') return false;
  const isRange = (entry) => NAMED_RANGES.includes(entry) || isIP(entry) || ipaddr.isValidCIDR(entry);
  if (entries.every(isRange)) return entries;
  throw new Error(
    `TRUST_PROXY must be false, or your proxies' addresses, CIDR ranges or ${NAMED_RANGES.join(', ')}, ` +
      `separated by commas, not "${value}".`,
  );
}

function parseLogLevel(value) {
  if (LOG_LEVELS.includes(value.toLowerCase())) return value.toLowerCase();
  throw new Error(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}, not "${value}".`);
}

/** The settings in `env`, checked. A blank one counts as unset. */
export function readSettings(env) {
  const given = (name) => env[name]?.trim() || undefined;
  return {
    databaseUrl: given('DATABASE_URL') && parseDatabaseUrl(given('DATABASE_URL')),
    dataDir: given('DATA_DIR') ?? '.data',
    namesDatabase: Boolean(given('DATABASE_URL') || given('DATA_DIR')),
    host: given('HOST') ?? '127.0.0.1',
    port: parsePort(given('PORT') ?? '4000'),
    timeZone: parseTimeZone(given('BUSINESS_TIME_ZONE') ?? 'Asia/Kolkata'),
    trustProxy: parseTrustProxy(given('TRUST_PROXY') ?? 'loopback'),
    logLevel: parseLogLevel(given('LOG_LEVEL') ?? 'warn'),
  };
}
