// The words by which a row says that it is not a record.

import { foldedText, remembering } from '../cells/cells.js';
import { MONTHS } from '../cells/dates.js';

const oneOf = (...patterns) => `(?:${patterns.join('|')})`;

const BEFORE_TOTAL = oneOf('grand|g|sub|page|net|day|daily|month|monthly|running');
const TOTAL_WORD = oneOf('totals?|कुल|योग|कुल योग|एकूण');
// These are listed because "Total Logistics" is somebody's name.
const THING_TOTALLED = oneOf(
  'amount|amt|rs|value|freight|weight|qty|paid|received|diesel|fuel|sales|[bc] [fd]|\\d+',
  '(?:trip|payment|receipt|bill|invoice|voucher)s?',
  ...MONTHS.flatMap((month) => [month, month.slice(0, 3)]),
);
const AFTER_TOTAL = oneOf(' (?:for|of|as on|up ?to|till) .*', `(?: ${THING_TOTALLED})*`);

const MENTIONS_TOTAL = new RegExp(TOTAL_WORD, 'i');
const TOTAL = new RegExp(`^(?:${BEFORE_TOTAL} ?)?${TOTAL_WORD}${AFTER_TOTAL}$`);
const SUBTOTAL = / (?:sub ?)?total$/;
const BALANCE =
  /^(?:(?:opening|closing) balance|(?:balance )?(?:(?:carried|brought) (?:forward|over|down)|[bc] [fd]))$/;
const SIGN_OFF =
  /^(?:page \d|continued|contd|(?:printed|generated|exported|prepared|checked|approved) |authori[sz]ed sign|signature|for |notes? |e o e|end of )/;

const IDLE_DAY = /^(?:sunday|holiday|closed|office closed|off|weekly off|no (?:trips?|loading|work|entry))$/;

function wordsOf(cell) {
  if (typeof cell !== 'string') return '';
  return foldedText(cell)
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim();
}

/** "Total", "Grand Total:", "Total for December". */
export const saysTotal = (cell) =>
  typeof cell === 'string' && MENTIONS_TOTAL.test(cell) && TOTAL.test(wordsOf(cell));

/** "Konkan Cement Total", as Excel's Subtotal writes it. */
export const saysSubtotal = (cell) => SUBTOTAL.test(wordsOf(cell));

/** "Opening Balance", "Carried over", "B/F". */
export const saysBalance = remembering((cell) => BALANCE.test(wordsOf(cell)));

/** "Page 1 of 3", "Prepared by", "For Sahyadri Roadlines". */
export const isSignOff = (cell) => SIGN_OFF.test(wordsOf(cell));

/** "Sunday", "Holiday", "No loading". */
export const saysIdleDay = (cell) => IDLE_DAY.test(wordsOf(cell));
