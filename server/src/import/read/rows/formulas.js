import Big from 'big.js';
import { isNonZero } from '../cells/numbers.js';

/** What stands between a kind's two main amounts. */
export const ADJUSTMENTS = {
  vouchers: ['tds', 'diesel_deduction'],
  bills: ['deductions'],
  invoices: ['cgst', 'sgst', 'igst'],
};

/** The most that a truck is taken to carry. */
export const HEAVIEST_LOAD_TONNES = 60;

const sumOf = (row, fields) => fields.reduce((sum, field) => sum.plus(row[field] ?? 0), new Big(0));

// Zero is a weight that was not recorded, so nothing follows from it.
function completeWeights({ gross_wt: gross, tare_wt: tare, net_wt: net }, fill) {
  if (net === null && isNonZero(gross) && tare !== null) fill('net_wt', new Big(gross).minus(tare));
  if (gross === null && isNonZero(net) && isNonZero(tare)) fill('gross_wt', new Big(net).plus(tare));
  if (tare === null && isNonZero(net) && isNonZero(gross)) fill('tare_wt', new Big(gross).minus(net));
}

// A rate by the trip or the bag would give a weight that nobody carried.
function weightFromFreight({ freight, rate }, fill) {
  const tonnes = new Big(freight).div(rate).round(3);
  const isLoad = tonnes.gt(0) && !tonnes.eq(1) && tonnes.lte(HEAVIEST_LOAD_TONNES);
  if (isLoad && tonnes.times(rate).round(2).eq(freight)) fill('net_wt', tonnes);
}

function completeTrip(row, fill) {
  completeWeights(row, fill);
  if (row.net_wt === null && isNonZero(row.freight) && isNonZero(row.rate)) {
    weightFromFreight(row, fill);
    completeWeights(row, fill);
  }
  if (row.freight === null && row.net_wt !== null && row.rate !== null) {
    fill('freight', new Big(row.net_wt).times(row.rate));
  }
}

function completeDeductions(row, fill, deductions) {
  const deducted = sumOf(row, deductions);
  if (row.gross === null && row.net === null) return;
  if (row.net === null) return fill('net', new Big(row.gross).minus(deducted));
  if (row.gross === null) return fill('gross', deducted.plus(row.net));

  const missing = deductions.filter((field) => row[field] === null);
  const rest = new Big(row.gross).minus(row.net).minus(deducted);
  // A net above the gross is a mistake to flag, not a negative deduction.
  if (missing.length === 1 && rest.times(row.gross).gt(0)) fill(missing[0], rest);
}

// An invoice has CGST and SGST, or else IGST.
function missingTaxes(row) {
  if (isNonZero(row.igst)) return [];
  const possible = isNonZero(row.cgst) || isNonZero(row.sgst) ? ['cgst', 'sgst'] : ADJUSTMENTS.invoices;
  return possible.filter((field) => row[field] === null);
}

function completeInvoice(row, fill) {
  const tax = sumOf(row, ADJUSTMENTS.invoices);
  if (row.total === null && row.taxable === null && row.paid !== null && row.balance !== null) {
    fill('total', new Big(row.paid).plus(row.balance));
  }
  if (row.total !== null && row.taxable !== null) {
    const missing = missingTaxes(row);
    const rest = new Big(row.total).minus(row.taxable).minus(tax);
    // Under a rupee is the round-off.
    if (missing.length === 1 && rest.abs().gte(1) && rest.times(row.total).gt(0)) fill(missing[0], rest);
  }
  if (row.total === null && row.taxable !== null) fill('total', tax.plus(row.taxable));
  if (row.taxable === null && row.total !== null) fill('taxable', new Big(row.total).minus(tax));
  if (row.paid === null && row.balance !== null) fill('paid', new Big(row.total ?? 0).minus(row.balance));
}

/**
 * Works out a row's missing (null) values from those that it has, and hands each to `fill`, which puts it in
 * the row.
 *
 * @param {(field: string, value: Big) => void} fill
 */
export function applyFormulas(kind, row, fill) {
  if (kind === 'trips') completeTrip(row, fill);
  if (kind === 'vouchers' || kind === 'bills') completeDeductions(row, fill, ADJUSTMENTS[kind]);
  if (kind === 'invoices') completeInvoice(row, fill);
}
