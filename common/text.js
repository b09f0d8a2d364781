// Text that looks the same is the same. The database follows these rules in fleet_fold and
// fleet_compact, so a change here needs a migration that changes those and refolds stored books.

const PLAIN_ASCII = /^[ -~]*$/;
const SPACES = /[\t-\r\u0085\u1680\u2028\u2029\u2800]/g;
const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
const SINGLE_QUOTES = /[\u02b9\u02bb\u02bc\u2018-\u201b\u2032]/g;
const DOUBLE_QUOTES = /[\u02ba\u201c-\u201f]/g;
const DASHES = /[\u2010-\u2015\u2043\u2212]/g;
// Latin, Greek and Cyrillic.
const CASED_LETTERS = /[A-Z\u00c0-\u04ff\u1e00-\u1eff]/g;

// The zero of Urdu (in both its forms), Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu,
// Kannada, Malayalam, Ol Chiki and Meetei Mayek. The other nine digits follow each.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0x1c50, 0xabf0];

// Listed, because what PostgreSQL takes for a letter depends on the database's locale.
const SPACES_AND_PUNCTUATION =
  /[ -/:-@[-`{-\u00bf\u00d7\u00f7\u060c\u061b\u061f\u06d4\u0964\u0965\u0970\u2000-\u2bff\u2e00-\u2e7f\u3001-\u3020]/g;

const PHONE_NUMBER = /^(?:tel:)?[\d +()[\]./'"-]+$/;
const INDIAN_PREFIX = /^(?:0{0,2}91)?0?(?=\d{10}$)/;

function toAsciiDigit(digit) {
  const code = digit.codePointAt(0);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? digit : String(code - zero);
}

function foldCharacters(text) {
  // Normalising would take an acute accent and a double prime apart, and people type them as quotes.
  const quoted = text.replaceAll('\u00b4', "'").replaceAll('\u2033', '"');
  return quoted
    .normalize('NFKD')
    .replace(SPACES, ' ')
    .replace(INVISIBLE, '')
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .replace(DASHES, '-')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(CASED_LETTERS, (letter) => letter.toLowerCase())
    .normalize('NFC');
}

/** The one spelling of all text that looks like `text`: " D’Souza  १२" gives "d'souza 12". Blank gives "". */
export function foldText(text) {
  const folded = PLAIN_ASCII.test(text) ? text.toLowerCase() : foldCharacters(text);
  return folded.replace(/ {2,}/g, ' ').trim();
}

/** Folded text without spaces and punctuation, as numbers are compared: "MH/31 FC-9090" gives "mh31fc9090". */
export function compactText(text) {
  return foldText(text).replace(SPACES_AND_PUNCTUATION, '');
}

/**
 * The digits of text that is written as a phone number, of any length, or else null.
 * A ten-digit number loses its Indian prefix (+91, 0091, 0).
 */
export function phoneDigits(text) {
  const folded = foldText(text);
  if (!PHONE_NUMBER.test(folded)) return null;
  return folded.replace(/\D/g, '').replace(INDIAN_PREFIX, '') || null;
}
