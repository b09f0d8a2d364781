import { toWords } from 'to-words/en-IN';
import { isNegative, unsigned } from '../../../../common/format';

const CRORE = 10000000n;

// Business papers count on in crores, where the library would say arab and kharab.
function spelt(count) {
  if (count < CRORE) return toWords(count);
  return `${spelt(count / CRORE)} crore${count % CRORE ? ` ${toWords(count % CRORE)}` : ''}`;
}

const counted = (count, one, many) => `${spelt(count)} ${count === 1n ? one : many}`;

/** Rupees and paise are spelt apart, as whole numbers, because the library reads a decimal as a float. */
export function amountInWords(decimal) {
  const [whole, fraction = ''] = unsigned(decimal).split('.');
  const paise = BigInt(fraction.padEnd(2, '0'));
  const ending = paise ? `and ${counted(paise, 'paisa', 'paise')}` : 'only';
  const words = `${isNegative(decimal) ? 'minus ' : ''}${counted(BigInt(whole), 'rupee', 'rupees')} ${ending}`;
  return words[0].toUpperCase() + words.slice(1).toLowerCase();
}
