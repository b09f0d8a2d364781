import { sql } from 'kysely';
import { normaliseIdentifier } from '../../../../common/identifier.js';
import { ApiError } from '../../errors.js';
import { hashPassword, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './secrets.js';
import { resetThrottling } from './throttle.js';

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

export function findUser(trx, identifier) {
  return trx
    .selectFrom('accounts.users')
    .selectAll()
    .where('identifier', '=', parseIdentifier(identifier))
    .executeTakeFirst();
}

export async function requireUser(trx, identifier) {
  const user = await findUser(trx, identifier);
  if (!user) throw new Error(`There is no account for ${identifier}. "user list" shows them.`);
  return user;
}

export async function addUser(trx, { identifier, name, password }) {
  if (!name.trim()) throw new Error('The name must not be blank.');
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
  if (!user) throw new Error(`An account for ${identifier} already exists.`);
  return user;
}

/** Also ends every sign-in made with the old password, and lifts any wait after failed logins. */
export async function changePassword(trx, identifier, password) {
  const { id, identifier: stored } = await requireUser(trx, identifier);
  const passwordHash = await hashNewPassword(password);
  await trx.updateTable('accounts.users').set('password_hash', passwordHash).where('id', '=', id).execute();
  await trx.deleteFrom('accounts.sign_ins').where('user_id', '=', id).execute();
  await resetThrottling(trx, { id, identifier: stored });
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
