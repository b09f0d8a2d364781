import { fieldText, joinWithDots, labelled } from '../../utils/text';
import { paymentNote } from './invoices';
import { recordHead, tripNumbers } from './recordHeads';
import { voucherDetails } from './voucherDetails';

// An amount is also found as a gross, which the row must then show.
const grossNote = (record) => (record.gross === record.net ? '' : labelled('gross', record));

const numberAndDate = (number, record) => joinWithDots(number, fieldText('date', record));

const DETAILS = {
  trip: (trip) => ({
    details: [numberAndDate(tripNumbers(trip), trip), joinWithDots(trip.party_name, trip.material)],
  }),
  bill: (bill) => ({ details: [numberAndDate(bill.bill_no, bill)], note: grossNote(bill) }),
  invoice: (invoice, { today }) => ({
    details: [numberAndDate(invoice.invoice_no, invoice)],
    ...paymentNote(invoice, today),
  }),
  voucher(voucher, { q }) {
    const note = grossNote(voucher);
    const line = numberAndDate(voucher.voucher_no, voucher);
    return { note, details: voucherDetails(voucher.trucks, { line, note, q }) };
  },
};

/** A record among others of any kind and date, so it says which kind it is and gives its year. */
export const foundRow = (record, context) => ({
  ...recordHead(record.type, record),
  ...DETAILS[record.type](record, context),
  tags: [{ label: fieldText('type', record) }],
});
