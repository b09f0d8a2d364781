import { sql } from 'kysely';
import { ApiError } from '../../errors.js';
import { passwordMatches } from './secrets.js';
import { countAttempt, recordSuccess } from './throttle.js';
import { startSignIn } from './tokens.js';
import { findUser, parseIdentifier } from './users.js';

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

export async function logIn(db, { identifier, password, network }, now) {
  const attempt = { identifier: parseIdentifier(identifier), network };
  const user = await db.quickWrite(async (trx) => {
    await countAttempt(trx, attempt, now);
    return findUser(trx, identifier);
  });
  await db.autocommit((connection) => forgetExpired(connection, now));
  if (!(await passwordMatches(user?.password_hash, password))) throw wrongCredentials();

  return db.quickWrite(async (trx) => {
    const signIn = await startSignIn(trx, user, now);
    if (!signIn) throw wrongCredentials();
    await recordSuccess(trx, attempt, user.id, now);
    return signIn;
  });
}
