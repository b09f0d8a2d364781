import { isNegative } from '../../../../common/format';
import { grossUnlessNet, recordHead, recordLink, tripNumbers } from '../../components/records/recordHeads';
import { voucherDetails } from '../../components/records/voucherDetails';
import { t } from '../../i18n/translate';
import { palette } from '../../theme/palette';
import { dateWithin } from '../../utils/dateText';
import {
  factOf,
  factsOf,
  fieldText,
  isRecorded,
  joinWithDots,
  labelledUnlessZero,
  unlessZero,
} from '../../utils/text';

// How each kind of record reads as a row, wherever it is listed. Zero stands for "not recorded", and is left out.

/**
 * What a row is listed for.
 * @typedef {object} RowContext
 * @property {{from: string, to: string}} [range] Dates within it need no year
 * @property {string} [q] The search
 * @property {string} [today]
 */

const dateOf = (record, context) => dateWithin(record.date, context?.range);

/** "24.000 t at ₹485", or whichever of the two is recorded. */
export function atRate(field, row) {
  if (!isRecorded(field, row)) return labelledUnlessZero('rate', row);
  if (!isRecorded('rate', row)) return fieldText(field, row);
  return t('row.atRate', { quantity: fieldText(field, row), rate: fieldText('rate', row) });
}

export const weighment = (trip) =>
  joinWithDots(
    isRecorded('gross_wt', trip) && t('row.gross', { weight: fieldText('gross_wt', trip) }),
    isRecorded('tare_wt', trip) && t('row.tare', { weight: fieldText('tare_wt', trip) }),
  );

export const tripRow = (trip, context) => ({
  ...recordHead('trip', trip),
  note: atRate('net_wt', trip),
  details: [
    joinWithDots(dateOf(trip, context), trip.party_name),
    joinWithDots(trip.material, tripNumbers(trip)),
  ],
});

export const billRow = (bill, context) => ({
  ...recordHead('bill', bill),
  note: atRate('quantity', bill),
  details: [
    joinWithDots(bill.bill_no, dateOf(bill, context)),
    joinWithDots(grossUnlessNet(bill), labelledUnlessZero('deductions', bill)),
  ],
});

const withUnbrokenNumbers = (contact) => contact?.replace(/(\d) (?=\d)/g, '$1\u00a0');

export const invoiceRow = (invoice, context) => ({
  ...recordHead('invoice', invoice),
  tags: [invoice.status === 'non_billed' && { label: fieldText('status', invoice) }],
  details: [joinWithDots(invoice.invoice_no, dateOf(invoice, context), withUnbrokenNumbers(invoice.contact))],
});

export function voucherRow(voucher, context) {
  const note = joinWithDots(
    labelledUnlessZero('tds', voucher),
    labelledUnlessZero('diesel_deduction', voucher),
  );
  const line = joinWithDots(voucher.voucher_no, dateOf(voucher, context));
  return {
    ...recordHead('voucher', voucher),
    tags: [
      voucher.mode === 'cash' && { label: fieldText('mode', voucher) },
      voucher.mismatch && { label: t('row.checkNet'), tone: 'amber' },
    ],
    note,
    details: voucherDetails(voucher.trucks, { line, note, q: context?.q }),
  };
}

export const fuelFacts = (entry) => factsOf(['date', 'reg_no', 'pump', 'litres', 'amount', 'mode'], entry);

const fuelRow = (entry, context) => ({
  title: dateOf(entry, context),
  tags: [{ label: fieldText('mode', entry) }],
  figure: fieldText('amount', entry),
  note: unlessZero('litres', entry),
  details: [joinWithDots(entry.reg_no, entry.pump)],
  facts: fuelFacts(entry),
});

function receiptRow(receipt) {
  const facts = factsOf(['date', 'party_name', 'amount', 'mode'], receipt);
  if (receipt.invoice_id) {
    facts.push({ ...factOf('invoice_no', receipt), opens: recordLink('invoice', receipt.invoice_id) });
  }
  return {
    title: receipt.party_name,
    figure: fieldText('amount', receipt),
    figureColour: isNegative(receipt.amount) ? palette.text : palette.green,
    facts,
  };
}

const ROWS_BY_TYPE = {
  trip: tripRow,
  bill: billRow,
  invoice: invoiceRow,
  voucher: voucherRow,
  fuel: fuelRow,
  receipt: receiptRow,
};

export const recordRow = (record, context) => ROWS_BY_TYPE[record.type](record, context);
