import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { foldText } from '../../common/text.js';

const HOME_COUNTRY = 'IN';
const LONGEST_NUMBER = 17;
const RUN_OF_DIGITS = /\+?\d[\d ().-]*/g;
const GROUP_OF_DIGITS = /\+?\d+/g;
// A mobile number, one with its trunk prefix, or a toll-free one. Any other needs its country code.
const DIALLED_AS_WRITTEN = /^(?:[6-9]\d{9}$|0[1-9]|18[06]0)/;

/** The number that the first of `groups` begins, and how many of them it takes up. */
function numberAtStart(groups) {
  let digits = '';
  for (const [index, group] of groups.entries()) {
    digits += group;
    if (digits.length > LONGEST_NUMBER) break;
    const parsed = parsePhoneNumberFromString(digits, HOME_COUNTRY);
    if (parsed?.isValid()) {
      return { dialled: DIALLED_AS_WRITTEN.test(digits) ? digits : parsed.number, groupCount: index + 1 };
    }
  }
  return null;
}

/**
 * The numbers to dial in free text such as "Pune 411019, Mob 98220 33333 / 98220 44444". The library's own
 * search reads a number after a comma as an extension, and finds neither of two that a space separates.
 */
export function findPhoneNumbers(text) {
  const found = new Set();
  for (const run of foldText(text ?? '').match(RUN_OF_DIGITS) ?? []) {
    const groups = run.match(GROUP_OF_DIGITS);
    while (groups.length > 0) {
      const number = numberAtStart(groups);
      if (number) found.add(number.dialled);
      groups.splice(0, number?.groupCount ?? 1);
    }
  }
  return [...found];
}
