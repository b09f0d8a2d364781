import { normaliseIdentifier } from '../../../../common/identifier.js';
import { findPhoneNumbers } from '../../phoneNumbers.js';

// Wider than a sign-in number: a help line may be a landline or a short toll-free number.
const DIALABLE = /^\+?(?:[ ()-]*\d){6,15}$/;

export async function setSupportContact(trx, { email, phone }) {
  const contact = { email: email.trim(), phone: phone.trim() };
  if (!normaliseIdentifier(email)?.includes('@')) throw new Error(`"${email}" is not an email address.`);
  if (!DIALABLE.test(contact.phone)) throw new Error(`"${phone}" is not a phone number of 6 to 15 digits.`);
  await trx
    .insertInto('accounts.support_contact')
    .values(contact)
    .onConflict((conflict) => conflict.column('only_row').doUpdateSet(contact))
    .execute();
}

export async function getSupportContact(trx) {
  const contact = await trx
    .selectFrom('accounts.support_contact')
    .select(['email', 'phone'])
    .executeTakeFirst();
  return contact ? { ...contact, phones: findPhoneNumbers(contact.phone) } : null;
}
