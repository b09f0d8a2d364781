import { formatField } from '../../../../common/books/columns';
import { t } from '../../i18n/translate';
import { joinWithDots, labelled, labelledUnlessZero } from '../../utils/text';

// How each kind of record reads as a row, wherever it is listed.

export const recordLink = (type, id) => [type, { id }];
export const linkedRow = (type, { id }) => ({ key: id, opens: recordLink(type, id) });

/** "24.000 t at ₹485" */
export const atRate = (field, row) =>
  t('row.atRate', { quantity: formatField(field, row), rate: formatField('rate', row) });

export const weighment = (trip) =>
  t('row.weighment', { gross: formatField('gross_wt', trip), tare: formatField('tare_wt', trip) });

export const tripRow = (trip) => ({
  ...linkedRow('trip', trip),
  title: joinWithDots(trip.reg_no, trip.destination),
  figure: formatField('freight', trip),
  note: labelledUnlessZero('advance', trip),
  details: [
    joinWithDots(formatField('date', trip), trip.party_name),
    joinWithDots(trip.material, atRate('net_wt', trip)),
    joinWithDots(labelled('challan_no', trip), labelled('slip_no', trip)),
  ],
});

export const billRow = (bill) => ({
  ...linkedRow('bill', bill),
  title: bill.party_name,
  figure: formatField('net', bill),
  note: labelled('gross', bill),
  details: [
    joinWithDots(bill.bill_no, formatField('date', bill)),
    joinWithDots(atRate('quantity', bill), labelledUnlessZero('deductions', bill)),
  ],
});

export const nonBilledTag = (invoice) =>
  invoice.status === 'non_billed' && { label: formatField('status', invoice) };

export const invoiceRow = (invoice) => ({
  ...linkedRow('invoice', invoice),
  title: invoice.customer_name,
  tags: [nonBilledTag(invoice)],
  figure: formatField('total', invoice),
  note: labelledUnlessZero('paid', invoice),
  details: [joinWithDots(invoice.invoice_no, formatField('date', invoice)), invoice.contact],
});
