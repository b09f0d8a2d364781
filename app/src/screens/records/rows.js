import { isNegative } from '../../../../common/format';
import { t } from '../../i18n/translate';
import { palette } from '../../theme/palette';
import { factOf, factsOf, fieldText, joinWithDots, labelled, labelledUnlessZero } from '../../utils/text';

// How each kind of record reads as a row, wherever it is listed.

export const recordLink = (type, id) => [type, { id }];
export const linkedRow = (type, { id }) => ({ key: id, opens: recordLink(type, id) });

/** "24.000 t at ₹485" */
export const atRate = (field, row) =>
  t('row.atRate', { quantity: fieldText(field, row), rate: fieldText('rate', row) });

export const weighment = (trip) =>
  t('row.weighment', { gross: fieldText('gross_wt', trip), tare: fieldText('tare_wt', trip) });

export const tripRow = (trip) => ({
  ...linkedRow('trip', trip),
  title: joinWithDots(trip.reg_no, trip.destination),
  figure: fieldText('freight', trip),
  note: labelledUnlessZero('advance', trip),
  details: [
    joinWithDots(fieldText('date', trip), trip.party_name),
    joinWithDots(trip.material, atRate('net_wt', trip)),
    joinWithDots(labelled('challan_no', trip), labelled('slip_no', trip)),
  ],
});

export const billRow = (bill) => ({
  ...linkedRow('bill', bill),
  title: bill.party_name,
  figure: fieldText('net', bill),
  note: labelled('gross', bill),
  details: [
    joinWithDots(bill.bill_no, fieldText('date', bill)),
    joinWithDots(atRate('quantity', bill), labelledUnlessZero('deductions', bill)),
  ],
});

export const nonBilledTag = (invoice) =>
  invoice.status === 'non_billed' && { label: fieldText('status', invoice) };

export const invoiceRow = (invoice) => ({
  ...linkedRow('invoice', invoice),
  title: invoice.customer_name,
  tags: [nonBilledTag(invoice)],
  figure: fieldText('total', invoice),
  note: labelledUnlessZero('paid', invoice),
  details: [joinWithDots(invoice.invoice_no, fieldText('date', invoice)), invoice.contact],
});

const TRUCKS_NAMED = 2;

function trucksText(trucks) {
  const named = trucks.slice(0, TRUCKS_NAMED).join(', ');
  return trucks.length > TRUCKS_NAMED
    ? t('voucher.moreTrucks', { named, count: trucks.length - TRUCKS_NAMED })
    : named;
}

export const voucherRow = (voucher) => ({
  ...linkedRow('voucher', voucher),
  title: voucher.payee,
  tags: [
    voucher.mode === 'cash' && { label: fieldText('mode', voucher) },
    voucher.mismatch && { label: t('voucher.checkNet'), tone: 'amber' },
  ],
  figure: fieldText('net', voucher),
  details: [
    joinWithDots(voucher.voucher_no, fieldText('date', voucher), trucksText(voucher.trucks)),
    joinWithDots(labelledUnlessZero('tds', voucher), labelledUnlessZero('diesel_deduction', voucher)) ||
      t('voucher.noDeductions'),
  ],
});

const fuelRow = (entry) => ({
  title: fieldText('date', entry),
  tags: [{ label: fieldText('mode', entry) }],
  figure: fieldText('amount', entry),
  note: fieldText('litres', entry),
  details: [joinWithDots(entry.reg_no, entry.pump)],
  facts: factsOf(['date', 'reg_no', 'pump', 'litres', 'amount', 'mode'], entry),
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

export const recordRow = (record) => ROWS_BY_TYPE[record.type](record);
