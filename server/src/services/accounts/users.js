import { sql } from 'kysely';
import { normaliseIdentifier } from '../../../../common/identifier.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../../../common/limits.js';
import { ApiError } from '../../errors.js';
import { hashPassword } from './secrets.js';
import { resetThrottling } from './throttle.js';

export const DEMO_IDENTIFIER = 'demo@example.com';

export function parseIdentifier(text) {
  const identifier = normaliseIdentifier(text);
  if (identifier) return identifier;
  throw new ApiError(
    'invalid_request',
    'identifier must be an email address or a phone number of 10 to 15 digits',
  );
}

function hashNewPassword(password) {
  const { length } = [...password];
  if (length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
    throw new Error(`A password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`);
  }
  return hashPassword(password);
}

/**
 * The accounts that `text` names, the closest spelling first. Release 1.0.0 stored some identifiers
 * with their prefix or invisible characters, so two accounts may share one number.
 */
export async function findUsers(trx, text) {
  const identifier = parseIdentifier(text);
  const asTyped = identifier.includes('@') ? text.trim().toLowerCase() : text.replace(/\D/g, '');
  const { rows } = await sql`
    select * from accounts.users
    where strpos(identifier, ${identifier}) > 0 or octet_length(identifier) > length(identifier)
    order by identifier = ${asTyped} desc, identifier = ${identifier} desc, identifier`.execute(trx);
  return rows.filter((user) => normaliseIdentifier(user.identifier) === identifier);
}

export async function findUser(trx, identifier) {
  const [user] = await findUsers(trx, identifier);
  return user;
}

export async function requireUser(trx, identifier) {
  const user = await findUser(trx, identifier);
  if (!user) throw new Error(`There is no account for ${identifier}. "user list" shows them.`);
  return user;
}

export async function addUser(trx, { identifier, name, password }) {
  if (!name.trim()) throw new Error('The name must not be blank.');
  const alreadyExists = new Error(`An account for ${identifier} already exists.`);
  if (await findUser(trx, identifier)) throw alreadyExists;
  const user = await trx
    .insertInto('accounts.users')
    .values({
      identifier: parseIdentifier(identifier),
      display_name: name.trim(),
      password_hash: await hashNewPassword(password),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'identifier', 'display_name'])
    .executeTakeFirst();
  if (!user) throw alreadyExists;
  return user;
}

/** Also ends every sign-in but the one to keep, and lifts any wait after failed logins. */
export async function storePassword(trx, { id, identifier }, { passwordHash, signInToKeep = null }) {
  await trx.updateTable('accounts.users').set('password_hash', passwordHash).where('id', '=', id).execute();
  await trx
    .deleteFrom('accounts.sign_ins')
    .where('user_id', '=', id)
    .where('id', 'is distinct from', signInToKeep)
    .execute();
  await resetThrottling(trx, { id, identifier: parseIdentifier(identifier) });
}

export async function changePassword(trx, identifier, password) {
  const user = await requireUser(trx, identifier);
  await storePassword(trx, user, { passwordHash: await hashNewPassword(password) });
}

export async function removeUser(trx, identifier) {
  const { id } = await requireUser(trx, identifier);
  await trx.deleteFrom('accounts.users').where('id', '=', id).execute();
}

export async function listUsers(trx) {
  const { rows } = await sql`
    select u.identifier, u.display_name,
      string_agg(c.name || ' (' || m.role || ')', ', ' order by c.name) as companies
    from accounts.users u
    left join accounts.memberships m on m.user_id = u.id
    left join companies c on c.id = m.company_id
    group by u.id
    order by u.identifier`.execute(trx);
  return rows;
}
