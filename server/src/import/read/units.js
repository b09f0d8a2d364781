import { HEAVIEST_LOAD_TONNES } from './formulas.js';
import { weightUnitOf } from './headers.js';
import { isNumber, parseNumber } from './numbers.js';
import { anyOf, describeColumn, firstValues } from './wording.js';

const LIGHTEST_LOAD_KG = 1000;
const UNITS = { kg: 'kilogram', quintal: 'quintal', t: 'tonne' };

// These sizes only choose a unit, so floating point is exact enough.
function sizesOf({ grid, columns }, records, field) {
  const column = columns.get(field);
  if (!column) return [];
  return records.map((index) => {
    const cell = grid.rows[index][column.index];
    if (typeof cell === 'number') return Math.abs(cell);
    const number = parseNumber(cell, 'weight');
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
  return sheet.ask({
    message: `${sheet.place} does not give the unit of ${describeColumn(column)}, which starts ${firstValues(sheet, column)}. ${query}`,
    choices: Object.entries(UNITS).map(([value, unit]) => ({ value, label: labelOf(unit) })),
    option: anyOf(Object.keys(UNITS).map((unit) => `${option} ${unit}`)),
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

async function chooseTripUnits(sheet, records) {
  const [gross, tare, net] = ['gross_wt', 'tare_wt', 'net_wt'].map((field) => {
    const column = sheet.columns.get(field);
    const sizes = sizesOf(sheet, records, field);
    const middle = middleOf(sizes);
    return { column, sizes, middle, stated: column && statedUnit(sheet, column, middle) };
  });
  const weighed = middleOf(gross.sizes.map((size, index) => size - (tare.sizes[index] ?? 0)));
  const load = net.middle ?? weighed ?? tare.middle;
  // A weighbridge prints kilograms, and the net beside them is often worked out in tonnes.
  const scalesDiffer = net.middle / weighed > 5 || weighed / net.middle > 5;

  const scaleStated = gross.stated ?? tare.stated;
  const loadColumn = (net.middle ? net : gross).column ?? tare.column;
  const netUnit =
    net.stated ?? (scalesDiffer ? undefined : scaleStated) ?? (await chooseLoadUnit(sheet, loadColumn, load));
  const standsApart = scalesDiffer || (net.stated && net.middle === undefined);
  const scaleUnit = scaleStated ?? (standsApart ? unitBySize(weighed) : undefined) ?? netUnit;
  return { gross_wt: gross.stated ?? scaleUnit, tare_wt: tare.stated ?? scaleUnit, net_wt: netUnit };
}

// A bill's quantity is many loads, so its size says nothing of its unit.
function billUnits({ columns, layout }) {
  return { quantity: weightUnitOf(columns.get('quantity')?.header ?? '') ?? layout.weights ?? 't' };
}

async function chooseRateUnit(sheet, records, weightUnit) {
  const column = sheet.columns.get('rate');
  const known = weightUnitOf(column?.header ?? '') ?? sheet.layout.ratePer;
  if (known) return known;
  if (weightUnit !== 'quintal' || middleOf(sizesOf(sheet, records, 'rate')) === undefined) return 't';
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
