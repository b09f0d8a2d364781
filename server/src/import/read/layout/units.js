import { isNumber, parseNumber } from '../cells/numbers.js';
import { WEIGHT_UNIT_NAMES, WEIGHT_UNITS } from '../cells/unitWords.js';
import { HEAVIEST_LOAD_TONNES } from '../rows/formulas.js';
import { anyOf, describeColumn, firstValues } from '../wording.js';
import { weightUnitOf } from './headers.js';

const LIGHTEST_LOAD_KG = 1000;
const WIDEST_GAP_IN_ONE_UNIT = 5;

// These sizes only choose a unit, so floating point is exact enough.
function sizesOf({ grid, columns }, records, field) {
  const column = columns.get(field);
  if (!column) return [];
  return records.map((index) => {
    const cell = grid.rows[index][column.index];
    if (typeof cell === 'number') return Math.abs(cell);
    // One that names its own unit, such as "24 MT", is no plain number and has no say.
    const number = parseNumber(cell);
    return isNumber(number) ? Math.abs(number.toNumber()) : 0;
  });
}

function middleOf(sizes) {
  const sorted = Float64Array.from(sizes.filter((size) => size > 0)).sort();
  return sorted[Math.floor(sorted.length / 2)];
}

function unitBySize(middle) {
  if (middle <= HEAVIEST_LOAD_TONNES) return 't';
  return middle >= LIGHTEST_LOAD_KG ? 'kg' : undefined;
}

function askUnit(sheet, column, { query, option, labelOf }) {
  const subject = column
    ? `${describeColumn(column)}, which starts ${firstValues(sheet, column)}`
    : 'the value that is set';
  return sheet.ask({
    message: `${sheet.place} does not give the unit of ${subject}. ${query}`,
    choices: Object.entries(WEIGHT_UNIT_NAMES).map(([value, unit]) => ({ value, label: labelOf(unit) })),
    option: anyOf(WEIGHT_UNITS.map((unit) => `${option} ${unit}`)),
  });
}

// One --weights may be meant for another sheet, so it overrules a header only where the weights bear it out.
function statedUnit({ layout }, column, middle) {
  const named = weightUnitOf(column.header);
  return named && layout.weights && unitBySize(middle) === layout.weights ? layout.weights : named;
}

async function chooseLoadUnit(sheet, column, middle) {
  if (sheet.layout.weights || middle === undefined) return sheet.layout.weights ?? 't';
  if (unitBySize(middle)) return unitBySize(middle);
  const question = {
    query: 'What are the weights in?',
    option: '--weights',
    labelOf: (unit) => `In ${unit}s`,
  };
  sheet.layout.weights = await askUnit(sheet, column, question);
  return sheet.layout.weights;
}

function weightsOf(sheet, records, field) {
  const column = sheet.columns.get(field);
  const sizes = sizesOf(sheet, records, field);
  const middle = middleOf(sizes);
  return { column, sizes, middle, stated: column && statedUnit(sheet, column, middle) };
}

async function chooseTripUnits(sheet, records) {
  const gross = weightsOf(sheet, records, 'gross_wt');
  const tare = weightsOf(sheet, records, 'tare_wt');
  const net = weightsOf(sheet, records, 'net_wt');
  const weighed = middleOf(gross.sizes.map((size, index) => size - (tare.sizes[index] ?? 0)));
  // A weighbridge prints kilograms, and the net beside them is often worked out in tonnes.
  const unitsDiffer = Math.max(net.middle / weighed, weighed / net.middle) > WIDEST_GAP_IN_ONE_UNIT;

  let weighbridgeUnit = gross.stated ?? tare.stated;
  let netUnit = net.stated;
  if (!unitsDiffer) netUnit ??= weighbridgeUnit;
  if (net.middle) netUnit ??= await chooseLoadUnit(sheet, net.column, net.middle);
  else netUnit ??= await chooseLoadUnit(sheet, gross.column ?? tare.column, weighed ?? tare.middle);

  if (unitsDiffer || (net.stated && !net.middle)) weighbridgeUnit ??= unitBySize(weighed);
  weighbridgeUnit ??= netUnit;
  return {
    gross_wt: gross.stated ?? weighbridgeUnit,
    tare_wt: tare.stated ?? weighbridgeUnit,
    net_wt: netUnit,
  };
}

// A bill's quantity is many loads, so its size says nothing of its unit.
function billUnits({ columns, layout }) {
  return { quantity: weightUnitOf(columns.get('quantity')?.header ?? '') ?? layout.weights ?? 't' };
}

async function chooseRateUnit(sheet, records, weightUnit) {
  const column = sheet.columns.get('rate');
  const known = weightUnitOf(column?.header ?? '') ?? sheet.layout.ratePer;
  if (known) return known;
  if (weightUnit !== 'quintal') return 't';
  if (!sheet.givenValues.rate && middleOf(sizesOf(sheet, records, 'rate')) === undefined) return 't';
  sheet.layout.ratePer = await askUnit(sheet, column, {
    query: 'The weights are in quintals. What is the rate for?',
    option: '--rate-per',
    labelOf: (unit) => `Each ${unit}`,
  });
  return sheet.layout.ratePer;
}

/** By field, the unit that each weight is in and that the rate is per. */
export async function chooseUnits(sheet, records) {
  const { kind, layout, options } = sheet;
  if (kind !== 'trips' && kind !== 'bills') return {};
  layout.weights = options.weights ?? layout.weights;
  layout.ratePer = options.ratePer ?? layout.ratePer;
  const weights = kind === 'trips' ? await chooseTripUnits(sheet, records) : billUnits(sheet);
  return { ...weights, rate: await chooseRateUnit(sheet, records, weights.net_wt ?? weights.quantity) };
}
