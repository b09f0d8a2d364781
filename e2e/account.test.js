import assert from 'node:assert/strict';
import { test } from 'node:test';
import { statusWith, tokensOf } from './support/signIns.js';
import { useStage } from './support/stage.js';

const stage = useStage();
const NEW_PASSWORD = ' नया passw0rd ';

const field = (phone, label) => phone.page.getByLabel(label, { exact: true });

async function openPasswordSheet() {
  const phone = await stage.open(await stage.books());
  await phone.tap('Organisation', 'Change password');
  return phone;
}

async function savePassword(phone, current, chosen, repeated = chosen) {
  await field(phone, 'Current password').fill(current);
  await field(phone, 'New password').fill(chosen);
  await field(phone, 'New password again').fill(repeated);
  await phone.tap('Save new password');
}

test('a changed password ends the other sign-ins, and only the new one signs in', async () => {
  const phone = await openPasswordSheet();
  const elsewhere = await stage.visit();
  await elsewhere.signIn(phone.account);
  await elsewhere.see(/Updated /);

  // By now the access token has to be renewed first.
  stage.server.setNow('2027-01-06T08:00:00Z');
  await savePassword(phone, phone.account.password, NEW_PASSWORD);
  await phone.see('Password changed');
  assert.equal(await statusWith(stage, (await tokensOf(phone)).token), 200);

  await elsewhere.tap('Refresh');
  await elsewhere.see('Please sign in again');
  await elsewhere.signIn(phone.account);
  await elsewhere.see('Wrong email/phone or password');
  await elsewhere.signIn({ ...phone.account, password: NEW_PASSWORD });
  await elsewhere.see(/Updated /);
});

test('the password form names what is wrong, and keeps what was typed', async () => {
  const phone = await openPasswordSheet();
  await savePassword(phone, '', '1234567', '123456');
  await phone.see('Enter your current password');
  await phone.see('A password has 8 to 256 characters');
  await phone.see('The two new passwords are not the same');

  await savePassword(phone, 'not my password', NEW_PASSWORD);
  await phone.see('That is not your current password');

  await phone.page.route('**/auth/password', (route) => route.fulfill({ body: 'Log in to Wi-Fi' }));
  await savePassword(phone, phone.account.password, NEW_PASSWORD);
  await phone.see(/^The server cannot be reached/);

  await phone.tap('Close', 'Keep editing');
  assert.equal(await field(phone, 'New password').inputValue(), NEW_PASSWORD);
  await phone.tap('Close', 'Close without changing');
  await phone.seeNo('Close without changing');
});

test('a user with no company sees who is signed in, and whom to ask', async () => {
  await stage.server.setSupport({ email: 'help@example.com', phone: '020 5550 0199' });
  const account = await stage.account();
  const phone = await stage.visit();
  await phone.signIn(account);
  await phone.see('No company linked to this account');
  await phone.see('Signed in as Test user');
  await phone.see(account.identifier);
  await phone.see(/help@example\.com.+020 5550 0199/);
});
