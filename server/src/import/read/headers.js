import { compactText, foldText } from '../../../../common/text.js';
import { KINDS } from '../kinds.js';
import { remembering } from './cells.js';

const UNIT_WORDS = {
  rupees: /^(?:₹|rs|inr|rupees?)$/,
  kg: /^(?:kgs?|kilos?|kilograms?)$/,
  quintal: /^(?:q|qtls?|qntls?|quintals?)$/,
  t: /^(?:t|p?mts?|m?tons?|m?tonnes?)$/,
  litres: /^(?:l|lts?|ltrs?|lit|litres?|liters?)$/,
  percent: /^(?:%|pct|percent|percentage)$/,
  other:
    /^(?:kms?|bags?|nos|pcs|pkgs?|box(?:es)?|cft|cum|cbm|brass|kl|lbs?|gms?|grams?|days?|hrs?|hours?|lakhs?|lacs?|crores?|thousands?|000s?|usd|eur|\$|€)$/,
  trip: /^trips?$/,
};
const WEIGHT_UNITS = ['kg', 'quintal', 't'];
const ANY_UNIT = [...WEIGHT_UNITS, 'litres', 'trip', 'other'];
const UNITS_OF_MEASURE = {
  money: ['rupees'],
  weight: WEIGHT_UNITS,
  litres: ['litres'],
  quantity: ANY_UNIT,
  rate: ['rupees', ...WEIGHT_UNITS],
  price: ['rupees', ...ANY_UNIT],
  percent: ['percent'],
};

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
const unitOf = (word) => Object.keys(UNIT_WORDS).find((unit) => UNIT_WORDS[unit].test(word));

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
    const allowed = UNITS_OF_MEASURE[KINDS[kind].fields[field].measure] ?? [];
    return parseHeader(header).units.every((unit) => allowed.includes(unit));
  });
  const plain = claims.filter((claim) => !claim.vague);
  return plain.length > 0 ? plain : claims;
}

/** The amount that a header such as "CGST @ 9%" names together with its rate. */
export function amountAtStatedRate(header, kind) {
  if (!/\d ?%/.test(header)) return undefined;
  const isAmount = ({ field, vague }) => !vague && KINDS[kind].fields[field].measure === 'money';
  return meaningsOf(header, kind).find(isAmount)?.field;
}

export const weightUnitOf = (header) => parseHeader(header).units.find((unit) => WEIGHT_UNITS.includes(unit));

/** The same for headers that differ only in case, spaces and punctuation. "TDS %" is not "TDS". */
export const spellingOf = (header) => compactText(header.replaceAll('%', 'percent'));
