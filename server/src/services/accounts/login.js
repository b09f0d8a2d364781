import { sql } from 'kysely';
import { ApiError } from '../../errors.js';
import { hashPassword, passwordMatches } from './secrets.js';
import { countAttempt, recordSuccess } from './throttle.js';
import { startSignIn } from './tokens.js';
import { findUsers, parseIdentifier } from './users.js';

const EXPIRING_TABLES = ['accounts.login_failures', 'accounts.known_networks', 'accounts.sign_ins'];

const wrongCredentials = () => new ApiError('invalid_credentials', 'Wrong email/phone or password');

// Only a login adds to these tables, so clearing them here bounds them without a background job.
async function forgetExpired(db, now) {
  for (const table of EXPIRING_TABLES.map((name) => sql.table(name))) {
    await sql`
      delete from ${table} where ctid = any(array(
        select ctid from ${table} where expires_at <= ${now} for update skip locked
      ))`.execute(db);
  }
}

async function userWithPassword(users, password) {
  // The same work for an unknown account, so that timing does not reveal who has one.
  if (users.length === 0) await hashPassword(password);
  for (const user of users) {
    if (await passwordMatches(user.password_hash, password)) return user;
  }
  throw wrongCredentials();
}

export async function logIn(db, { identifier, password, network }, now) {
  const attempt = { identifier: parseIdentifier(identifier), network };
  const users = await db.autocommit((connection) => findUsers(connection, identifier));
  const userIds = users.map(({ id }) => id);
  await db.quickWrite((trx) => countAttempt(trx, { ...attempt, userIds }, now));
  await db.autocommit((connection) => forgetExpired(connection, now));
  const user = await userWithPassword(users, password);

  return db.quickWrite(async (trx) => {
    const signIn = await startSignIn(trx, user, now);
    if (!signIn) throw wrongCredentials();
    await recordSuccess(trx, attempt, user.id, now);
    return signIn;
  });
}
