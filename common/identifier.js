const EMAIL = /^[^\s@\p{Cc}]+@[^\s@.\p{Cc}]+(\.[^\s@.\p{Cc}]+)+$/u;
const MAX_EMAIL_LENGTH = 254;
const PHONE = /^\+?\d{10,15}$/;
// Spaces, hyphens and dashes, and the invisible direction marks that address books copy with a number.
const PHONE_SEPARATORS = /[\s\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;
const INDIAN_PREFIX = /^(?:91|0)(?=\d{10}$)/;

/** The one spelling of an email address or phone number that accounts are kept under, or null. */
export function normaliseIdentifier(text) {
  const trimmed = text.trim();
  if (trimmed.includes('@')) {
    return trimmed.length <= MAX_EMAIL_LENGTH && EMAIL.test(trimmed) ? trimmed.toLowerCase() : null;
  }
  const phone = trimmed.replace(PHONE_SEPARATORS, '');
  return PHONE.test(phone) ? phone.replace('+', '').replace(INDIAN_PREFIX, '') : null;
}
