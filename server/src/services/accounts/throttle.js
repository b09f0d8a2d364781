import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { ApiError } from '../../errors.js';
import { digest } from './secrets.js';

const WINDOW_MINUTES = 15;
const KNOWN_NETWORK_DAYS = 90;
// Failures count against an account and a network together. A count by account alone would let a
// stranger lock its owner out, and one by network alone would let colleagues block each other.
const MAX_FAILURES = 10;
// An account that is being guessed at from many networks allows each new one fewer tries, never none.
const ACCOUNT_UNDER_ATTACK = 50;
const MAX_FAILURES_UNDER_ATTACK = 2;
// A network that has failed on this many accounts is trying one password on everybody.
const MAX_ACCOUNTS_PER_NETWORK = 100;

function tooManyAttempts(until, now) {
  const retryAfterSeconds = Math.ceil((until - now) / 1000);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const message = `Too many attempts. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`;
  return new ApiError('too_many_attempts', message, { retryAfterSeconds });
}

async function readHistory(trx, { identifier, network, userIds }, now) {
  const live = sql`accounts.login_failures where expires_at > ${now}`;
  const { rows } = await sql`
    select count(*) as accounts_tried, min(expires_at) as first_expiry,
      (select coalesce(sum(failures), 0) from ${live} and identifier_hash = ${digest(identifier)})
        as account_failures,
      exists(
        select from accounts.known_networks k
        where k.user_id = any(${userIds}) and k.network = ${network} and k.expires_at > ${now}
      ) as known
    from ${live} and network = ${network}`.execute(trx);
  return rows[0];
}

/**
 * Counts an attempt as failed before its password is checked, so that guesses sent at the same
 * moment, to any number of servers, cannot pass the limit. A refusal rolls the count back.
 */
export async function countAttempt(trx, attempt, now) {
  const history = await readHistory(trx, attempt, now);
  if (!history.known && history.accounts_tried >= MAX_ACCOUNTS_PER_NETWORK) {
    throw tooManyAttempts(history.first_expiry, now);
  }
  const { rows } = await sql`
    insert into accounts.login_failures as f (identifier_hash, network, failures, expires_at)
    values (${digest(attempt.identifier)}, ${attempt.network}, 1, ${addMinutes(now, WINDOW_MINUTES)})
    on conflict (identifier_hash, network) do update set
      failures = case when f.expires_at > ${now} then f.failures + 1 else 1 end,
      expires_at = case when f.expires_at > ${now} then f.expires_at else excluded.expires_at end
    returning failures, expires_at`.execute(trx);
  const suspect = !history.known && history.account_failures >= ACCOUNT_UNDER_ATTACK;
  if (rows[0].failures > (suspect ? MAX_FAILURES_UNDER_ATTACK : MAX_FAILURES)) {
    throw tooManyAttempts(rows[0].expires_at, now);
  }
}

export async function recordSuccess(trx, { identifier, network }, userId, now) {
  await sql`
    delete from accounts.login_failures
    where identifier_hash = ${digest(identifier)} and network = ${network}`.execute(trx);
  await sql`
    insert into accounts.known_networks (user_id, network, expires_at)
    values (${userId}, ${network}, ${addDays(now, KNOWN_NETWORK_DAYS)})
    on conflict (user_id, network) do update set expires_at = excluded.expires_at`.execute(trx);
}

export async function resetThrottling(trx, user) {
  await sql`delete from accounts.login_failures where identifier_hash = ${digest(user.identifier)}`.execute(
    trx,
  );
  await sql`delete from accounts.known_networks where user_id = ${user.id}`.execute(trx);
}
