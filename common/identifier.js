import { foldText, phoneDigits } from './text.js';

const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const MAX_EMAIL_LENGTH = 254;
const CONTROL_CHARACTER = /\p{Cc}/u;
const PHONE_DIGITS = /^\d{10,15}$/;
const PLUS_AFTER_A_DIGIT = /\d.*\+/;
// Dialled in place of "+" before a country's code.
const INTERNATIONAL_PREFIX = /^00(?=[1-9]\d{9})/;

function normaliseEmail(folded) {
  // As it is copied from a link or from a mail's header.
  const email = folded.replace(/^mailto:|^<|>$/g, '').toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email) ? email : null;
}

function normalisePhone(folded) {
  const digits = (phoneDigits(folded) ?? '').replace(INTERNATIONAL_PREFIX, '');
  return PHONE_DIGITS.test(digits) && !PLUS_AFTER_A_DIGIT.test(folded) ? digits : null;
}

/** The one spelling of an email address or phone number, however it was typed or pasted, or null. */
export function normaliseIdentifier(text) {
  if (CONTROL_CHARACTER.test(text.replace(/\s/g, ''))) return null;
  const folded = foldText(text);
  return folded.includes('@') ? normaliseEmail(folded) : normalisePhone(folded);
}
