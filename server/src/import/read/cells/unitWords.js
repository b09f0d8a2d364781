const UNIT_WORDS = {
  rupees: /^(?:₹|rs|inr|rupees?)$/,
  otherMoney: /^(?:lakhs?|lacs?|crores?|thousands?|000s?|usd|eur|\$|€)$/,
  kg: /^(?:kgs?|kilos?|kilograms?)$/,
  quintal: /^(?:q|qtls?|qntls?|quintals?)$/,
  t: /^(?:t|p?mts?|m?tons?|m?tonnes?)$/,
  litres: /^(?:l|lts?|ltrs?|lit|litres?|liters?)$/,
  percent: /^(?:%|pct|percent|percentage)$/,
  other:
    /^(?:kms?|trips?|bags?|nos|pcs|pkgs?|box(?:es)?|cft|cum|cbm|brass|kl|lbs?|gms?|grams?|days?|hrs?|hours?)$/,
};

export const WEIGHT_UNIT_NAMES = { kg: 'kilogram', quintal: 'quintal', t: 'tonne' };
export const WEIGHT_UNITS = Object.keys(WEIGHT_UNIT_NAMES);
const COUNTING_UNITS = [...WEIGHT_UNITS, 'litres', 'other'];

const UNITS_OF_MEASURE = {
  money: ['rupees'],
  weight: WEIGHT_UNITS,
  litres: ['litres'],
  quantity: COUNTING_UNITS,
  rate: ['rupees', ...WEIGHT_UNITS],
  price: ['rupees', ...COUNTING_UNITS],
  percent: ['percent'],
};

/** The unit that a folded word names, if any. */
export const unitOf = (word) => Object.keys(UNIT_WORDS).find((unit) => UNIT_WORDS[unit].test(word));

/** Whether a field can be written in a unit. One that is no number has no measure, and takes none. */
export const suitsMeasure = (unit, measure) => UNITS_OF_MEASURE[measure]?.includes(unit) ?? false;
