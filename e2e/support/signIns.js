import assert from 'node:assert/strict';
import { eventually, phoneOn } from './phone.js';

const savedBy = async (phone) => JSON.parse(await phone.storage());

export const tokensOf = async (phone) => JSON.parse((await savedBy(phone)).tokens);
export const statusWith = async (stage, token) => (await stage.server.get('/companies', token)).status;

/** All that may stay is the random mark of the last sign-out. */
export const seeNothingSaved = (phone) =>
  eventually(async () => {
    const { last_sign_out, ...rest } = await savedBy(phone);
    assert.deepEqual(rest, {});
  });

export const keepBox = ({ page }) => page.getByRole('checkbox', { name: /Keep me signed in/ });

export async function signInAndKeep(phone, account) {
  await keepBox(phone).check();
  await phone.signIn(account);
  await phone.see(/Updated /);
}

/** Another tab of the same browser. A duplicated or reloaded one starts with a copy of a tab's `storage`. */
export async function openTab(stage, phone, storage = '{}') {
  const page = await phone.page.context().newPage();
  await page.addInitScript((copy) => void Object.assign(sessionStorage, JSON.parse(copy)), storage);
  await page.goto(stage.server.url);
  return phoneOn(page);
}

/** Lets the access token expire, and refreshes until the screen shows one more trip. */
export async function renewAt(stage, hour, phone, books) {
  stage.server.setNow(`2027-01-06T${hour}:00:00Z`);
  await books.trip();
  const [{ count }] = await stage.server.sql('select count(*)::text from trips where company_id = $1', [
    books.id,
  ]);
  await phone.tap('Refresh');
  await phone.seeTotals({ Trips: count });
}
