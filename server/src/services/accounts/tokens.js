import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { ApiError } from '../../errors.js';
import { digest, newToken } from './secrets.js';

const ACCESS_MINUTES = 15;
const IDLE_DAYS = 60;
const MAX_UNUSED_SUCCESSORS = 20;

export const sessionExpired = () => new ApiError('session_expired', 'Please sign in again');

async function issuePair(trx, { signInId, parentId, user, now }) {
  const tokens = { token: newToken(), refresh_token: newToken() };
  await trx
    .insertInto('accounts.token_pairs')
    .values({
      sign_in_id: signInId,
      parent_id: parentId,
      access_hash: digest(tokens.token),
      refresh_hash: digest(tokens.refresh_token),
      access_expires_at: addMinutes(now, ACCESS_MINUTES),
    })
    .execute();
  return { ...tokens, user: { id: user.id, identifier: user.identifier, display_name: user.display_name } };
}

/** Gives null if the user's password has changed since it was checked. */
export async function startSignIn(trx, user, now) {
  const { rows } = await sql`
    insert into accounts.sign_ins (user_id, expires_at)
    select id, ${addDays(now, IDLE_DAYS)} from accounts.users
    where id = ${user.id} and password_hash = ${user.password_hash}
    for share
    returning id`.execute(trx);
  return rows[0] ? issuePair(trx, { signInId: rows[0].id, user, now }) : null;
}

/** Retires every pair of the sign-in but `pair` and its latest successors, which a phone may yet receive. */
async function retireOtherPairs(trx, pair) {
  await sql`
    update accounts.token_pairs set retired = true
    where sign_in_id = ${pair.sign_in_id} and not retired and id <> ${pair.id} and id not in (
      select id from accounts.token_pairs
      where sign_in_id = ${pair.sign_in_id} and not retired and parent_id = ${pair.id}
      order by id desc limit ${MAX_UNUSED_SUCCESSORS - 1}
    )`.execute(trx);
}

/**
 * Swaps a refresh token for a new pair, or gives null. The reply may be lost on its way, so the used
 * token stays good until one of its successors is used; that retires it and its other successors.
 * A retired token that comes back shows that two devices hold the sign-in, which then ends for both.
 */
export async function renewSignIn(trx, refreshToken, now) {
  const pairOf = sql`accounts.token_pairs where refresh_hash = ${digest(refreshToken)}`;
  // The update locks the sign-in, so that its refreshes and its sign-out happen one at a time.
  const renewed = await sql`
    update accounts.sign_ins s set expires_at = ${addDays(now, IDLE_DAYS)}
    from accounts.users u
    where u.id = s.user_id and s.expires_at > ${now} and s.id = (select sign_in_id from ${pairOf})
    returning u.id, u.identifier, u.display_name`.execute(trx);
  const [user] = renewed.rows;
  if (!user) return null;

  const [pair] = (await sql`select id, sign_in_id, retired from ${pairOf}`.execute(trx)).rows;
  if (pair.retired) {
    await trx.deleteFrom('accounts.sign_ins').where('id', '=', pair.sign_in_id).execute();
    return null;
  }
  await retireOtherPairs(trx, pair);
  return issuePair(trx, { signInId: pair.sign_in_id, parentId: pair.id, user, now });
}

/** An expired or retired access token will do: signing out must not need a refresh first. */
export async function endSignIn(trx, accessToken) {
  const { numAffectedRows } = await sql`
    delete from accounts.sign_ins
    where id = (select sign_in_id from accounts.token_pairs where access_hash = ${digest(accessToken)})
  `.execute(trx);
  if (!numAffectedRows) throw sessionExpired();
}

/** The holder of an access token, with the companies they belong to at this moment. */
export async function identify(trx, accessToken, now) {
  const { rows } = await sql`
    select s.user_id as id, s.id as "signInId",
      array(select company_id::text from accounts.memberships m where m.user_id = s.user_id) as "companyIds"
    from accounts.token_pairs p
    join accounts.sign_ins s on s.id = p.sign_in_id
    where p.access_hash = ${digest(accessToken)} and p.access_expires_at > ${now}
      and not p.retired`.execute(trx);
  if (!rows[0]) throw sessionExpired();
  return rows[0];
}
