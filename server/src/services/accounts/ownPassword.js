import { ApiError } from '../../errors.js';
import { hashPassword, passwordMatches } from './secrets.js';
import { countAttempt, recordSuccess } from './throttle.js';
import { sessionExpired } from './tokens.js';
import { DEMO_IDENTIFIER, parseIdentifier, storePassword } from './users.js';

const wrongPassword = () => new ApiError('wrong_password', 'The current password is wrong.');

const selectUser = (trx, id) => trx.selectFrom('accounts.users').selectAll().where('id', '=', id);

/** A signed-in user's own change of password. Wrong guesses count together with those at login. */
export async function changeOwnPassword(db, { caller, currentPassword, newPassword, network }, now) {
  const user = await db.autocommit((connection) => selectUser(connection, caller.id).executeTakeFirst());
  if (!user) throw sessionExpired();
  if (user.identifier === DEMO_IDENTIFIER) {
    throw new ApiError('invalid_request', 'The demo account is shared, so its password cannot be changed.');
  }
  const attempt = { identifier: parseIdentifier(user.identifier), network };
  await db.quickWrite((trx) => countAttempt(trx, { ...attempt, userIds: [user.id] }, now));
  if (!(await passwordMatches(user.password_hash, currentPassword))) throw wrongPassword();
  const passwordHash = await hashPassword(newPassword);

  await db.quickWrite(async (trx) => {
    // The operator, or another device, may have set a password while these were being hashed.
    const latest = await selectUser(trx, user.id).forNoKeyUpdate().executeTakeFirst();
    if (latest?.password_hash !== user.password_hash) throw wrongPassword();
    await storePassword(trx, user, { passwordHash, signInToKeep: caller.signInId });
    await recordSuccess(trx, attempt, user.id, now);
  });
}
