import { fieldText, joinWithDots } from '../../utils/text';
import { paymentNote } from './invoices';
import { grossUnlessNet, recordHead, tripNumbers } from './recordHeads';
import { voucherDetails } from './voucherDetails';

const numberAndDate = (number, record) => joinWithDots(number, fieldText('date', record));

// An amount is also found as a gross, so that is shown in place of the deductions.
const DETAILS = {
  trip: (trip) => ({
    details: [numberAndDate(tripNumbers(trip), trip), joinWithDots(trip.party_name, trip.material)],
  }),
  bill: (bill) => ({ details: [numberAndDate(bill.bill_no, bill)], note: grossUnlessNet(bill) }),
  invoice: (invoice, { today }) => ({
    details: [numberAndDate(invoice.invoice_no, invoice)],
    ...paymentNote(invoice, today),
  }),
  voucher(voucher, { q }) {
    const note = grossUnlessNet(voucher);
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
