import { compactText, foldText } from '../../../../../common/text.js';
import { KINDS } from '../../kinds.js';
import { remembering } from '../cells/cells.js';
import { suitsMeasure, unitOf, WEIGHT_UNITS } from '../cells/unitWords.js';

const SHORT_FORMS = [
  [/number|num$/g, 'no'],
  [/amount/g, 'amt'],
  [/weight|wght/g, 'wt'],
  [/quantity|qnty/g, 'qty'],
  [/dated?/g, 'dt'],
  [/voucher/g, 'vch'],
  [/invoice/g, 'inv'],
  [/vehicle|vehical/g, 'veh'],
  [/advance/g, 'adv'],
  [/balance/g, 'bal'],
  [/received|rcvd/g, 'recd'],
  [/litres?|liters?|ltrs/g, 'ltr'],
  [/^nett/g, 'net'],
  [/chalan/g, 'challan'],
];
const BRACKETED = /[([{][^)\]}]*[)\]}]/g;
const UNIT_LEAD_IN = /^(?:in|per|metric|\d+)$/;
const LONGEST_HEADER = 100;

const wordsOf = (text) => text.replaceAll('.', '').match(/[\p{L}\p{M}]+|\d+|[%₹$€]/gu) ?? [];

function keyOf(words) {
  // "Name of the Party" is "Party Name".
  const phrase = words.join(' ').replace(/^(.+) of (?:the )?(.+)$/, '$2 $1');
  return SHORT_FORMS.reduce((key, [long, short]) => key.replace(long, short), compactText(phrase));
}

/** "Net Wt. in Kgs" and "NET WEIGHT (kg)" both give the key `netwt` and the unit `kg`. */
const parseHeader = remembering((header) => {
  if (header.length > LONGEST_HEADER) return { key: '', units: [] };
  const text = foldText(header).replaceAll('#', ' no ');
  const outside = wordsOf(text.replace(BRACKETED, ' '));
  const words = outside.length > 0 ? outside : wordsOf(text);
  const unitWords = wordsOf(text.match(BRACKETED)?.join(' ') ?? '');

  while (words.length > 1 && unitOf(words.at(-1)) && !words.every((word) => word.length === 1)) {
    unitWords.push(words.pop());
    while (words.length > 1 && UNIT_LEAD_IN.test(words.at(-1))) words.pop();
  }
  if (words.length === 1) unitWords.push(words[0]);
  if (words.includes('%')) unitWords.push('%');
  return { key: keyOf(words), units: unitWords.map(unitOf).filter(Boolean) };
});

/** @type {Map<string, { kind: string, field: string, vague: boolean, beside?: string }[]>} */
const MEANINGS = new Map();

function addMeaning(headers, meaning) {
  for (const key of new Set(headers.map((header) => parseHeader(header).key))) {
    MEANINGS.set(key, [...(MEANINGS.get(key) ?? []), meaning]);
  }
}

for (const [kind, { fields }] of Object.entries(KINDS)) {
  for (const [field, { headers, vagueHeaders, beside }] of Object.entries(fields)) {
    addMeaning([field, ...headers], { kind, field, vague: false });
    addMeaning(vagueHeaders, { kind, field, vague: true });
    if (beside) addMeaning([beside.header], { kind, field, vague: true, beside: beside.field });
  }
}

export const isKnownHeader = (header) => MEANINGS.has(parseHeader(header).key);

function meaningsOf(header, kind) {
  return (MEANINGS.get(parseHeader(header).key) ?? []).filter((meaning) => meaning.kind === kind);
}

/** The fields of `kind` that a header may stand for: one plainly, or any number vaguely. */
export function claimsOf(header, kind) {
  const claims = meaningsOf(header, kind).filter(({ field }) => {
    const { measure } = KINDS[kind].fields[field];
    return parseHeader(header).units.every((unit) => suitsMeasure(unit, measure));
  });
  const plain = claims.filter((claim) => !claim.vague);
  return plain.length > 0 ? plain : claims;
}

/** The amount that a header names in a way that may not be rupees: "CGST @ 9%", "Freight (Lakhs)". */
export function doubtfulAmount(header, kind) {
  if (!/\d ?%/.test(header) && !parseHeader(header).units.includes('otherMoney')) return undefined;
  const isAmount = ({ field, vague }) => !vague && KINDS[kind].fields[field].measure === 'money';
  return meaningsOf(header, kind).find(isAmount)?.field;
}

export const weightUnitOf = (header) => parseHeader(header).units.find((unit) => WEIGHT_UNITS.includes(unit));

/** The same for headers that differ only in case, spaces and punctuation. "TDS %" is not "TDS". */
export const spellingOf = (header) => compactText(header.replaceAll('%', 'percent'));
