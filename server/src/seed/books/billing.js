import { addDays } from 'date-fns/addDays';
import { toCalendarDate, toIsoDate } from '../../../../common/dates.js';
import { percentOf, roundDown, rupees, sumOf } from './amounts.js';
import { lotsOf, serial } from './lots.js';

// The law caps a cash receipt.
const MAX_CASH_RECEIPT = rupees(199999);
// Long enough to leave a debt in every ageing bucket.
const WEEKS_WITH_A_LATE_PAYER = 22;

const later = (date, days) => toIsoDate(addDays(toCalendarDate(date), days));

function receive({ add, newId, percent }, { party, date, amount, invoiceId = null }) {
  const mode = amount <= MAX_CASH_RECEIPT && percent(20) ? 'cash' : 'bank';
  add('receipts', { id: newId(), date, party_id: party.id, invoice_id: invoiceId, amount, mode });
}

function raiseBill({ add, newId, nextNumber, between, percent }, { key: contract, rows, date }) {
  const gross = sumOf(rows, 'freight');
  const deductions = percent(25) ? rupees(50 * between(2, 10)) : 0n;
  const bill = add('bills', {
    id: newId(),
    bill_no: serial('B', nextNumber('bill')),
    date,
    party_id: contract.party.id,
    quantity: sumOf(rows, 'net_wt'),
    rate: contract.rate,
    gross,
    deductions,
    net: gross - deductions,
  });
  for (const row of rows) {
    row.bill_id = bill.id;
    const billed = { quantity: row.net_wt, rate: row.rate, amount: row.freight };
    add('bill_trips', { bill_id: bill.id, trip_id: row.id, ...billed });
  }
  return bill;
}

function raiseInvoice({ add, newId, nextNumber, between, percent }, { party, destination }, bill) {
  const id = newId();
  const line = (description, hsn, quantity, rate, amount) =>
    add('invoice_lines', {
      invoice_id: id,
      description,
      hsn,
      quantity,
      rate,
      amount,
      gst_rate: party.gstRate,
    });
  const freight = `Carriage of ${party.material.toLowerCase()} to ${destination}`;
  const lines = [line(freight, '996511', bill.quantity, bill.rate, bill.gross)];
  if (percent(35)) {
    const charge = rupees(250 * between(2, 8));
    lines.push(line('Loading and unloading', '996719', 1000n, charge, charge));
  }
  const taxable = sumOf(lines, 'amount');
  const igst = party.isInterstate ? percentOf(taxable, party.gstRate) : 0n;
  const half = party.isInterstate ? 0n : (percentOf(taxable, party.gstRate) + 1n) / 2n;
  return add('invoices', {
    id,
    invoice_no: serial('INV', nextNumber('invoice')),
    date: bill.date,
    due_date: later(bill.date, party.credit_days),
    party_id: party.id,
    customer_name: party.name,
    contact: party.contact,
    status: percent(18) ? 'non_billed' : 'billed',
    taxable,
    cgst: half,
    sgst: half,
    igst,
    total: taxable + half + half + igst,
    paid: 0n,
  });
}

function collect(books, party, invoice, isLate) {
  const date = later(invoice.due_date, books.between(-14, 12));
  if (date > books.today || (isLate && books.percent(60))) return;
  invoice.paid = isLate ? roundDown(percentOf(invoice.total, 40), 1000) : invoice.total;
  // The office marks such an invoice as paid in full, which the books check points out.
  const keptBack = party.keepsBackTds && !isLate ? roundDown(percentOf(invoice.taxable, 2), 1) : 0n;
  receive(books, { party, date, amount: invoice.paid - keptBack, invoiceId: invoice.id });
}

/** Bills and invoices a week's trips, and records what has been received for them since. */
export function billCustomers(books, fleet, driven, { days, weeksAgo }) {
  const isHeldBack = () => weeksAgo > 0 && weeksAgo < 8 && books.percent(6);
  lotsOf(driven, (trip) => trip.contract, days).forEach((lot, i) => {
    if (i > 0 && isHeldBack()) return;
    const invoice = raiseInvoice(books, lot.key, raiseBill(books, lot));
    const isLate = weeksAgo < WEEKS_WITH_A_LATE_PAYER && (i === 0 || books.percent(4));
    collect(books, lot.key.party, invoice, isLate);
  });
  // Money on account: from regular customers, and ahead of a new one's first load.
  if (weeksAgo < 3) {
    const party = [fleet.newcomer, ...fleet.parties][weeksAgo];
    receive(books, { party, date: days.at(-1), amount: rupees(5000 * books.between(1, 5)) });
  }
}
