import { addDays } from 'date-fns/addDays';
import { toCalendarDate, toIsoDate } from '../../../../common/dates.js';
import { percentOf, roundDown, rupees, sumOf } from './amounts.js';

// The law caps a cash payment to a transporter, and any cash receipt.
const MAX_CASH_PAYMENT = rupees(35000);
const MAX_CASH_RECEIPT = rupees(199999);
// Long enough to leave a debt in every ageing bucket.
const WEEKS_WITH_A_LATE_PAYER = 22;
const WEEKS_BETWEEN_WRONG_NETS = 13;

const later = (date, days) => toIsoDate(addDays(toCalendarDate(date), days));
const serial = (prefix, number) => `${prefix}-${String(number).padStart(3, '0')}`;

/** Sorts trips into lots by `keyOf`, and dates the lots in order over `days`, ending on the last. */
function lotsOf(driven, keyOf, days) {
  const lots = new Map();
  for (const trip of driven) {
    const key = keyOf(trip);
    if (key) (lots.get(key) ?? lots.set(key, []).get(key)).push(trip);
  }
  return [...lots].map(([key, trips], i) => ({
    key,
    trips,
    rows: trips.map((trip) => trip.row),
    date: days[Math.ceil(((i + 1) * days.length) / lots.size) - 1],
  }));
}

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
  receive(books, { party, date, amount: invoice.paid, invoiceId: invoice.id });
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

function pay({ add, newId, nextNumber, percent }, { date, payee, gross, tds, diesel = 0n, error = 0n }) {
  const net = gross - tds - diesel + error;
  return add('vouchers', {
    id: newId(),
    voucher_no: serial('PV', nextNumber('voucher')),
    date,
    payee,
    gross,
    tds,
    diesel_deduction: diesel,
    net,
    mode: net <= MAX_CASH_PAYMENT && percent(22) ? 'cash' : 'bank',
  });
}

/** Pays each owner for a week's hired trips, less TDS and the diesel drawn on the company's credit. */
export function payOwners(books, driven, { days, weeksAgo }) {
  if (weeksAgo % 4 === 1) {
    const gross = rupees(500 * books.between(8, 40));
    pay(books, { date: days[0], payee: 'Highway Tyres and Repairs', gross, tds: percentOf(gross, 2) });
  }
  lotsOf(driven, (trip) => trip.truck.owner, days).forEach(({ key: owner, trips, rows, date }, i, lots) => {
    const gross = roundDown(percentOf(sumOf(rows, 'freight'), 85), 100);
    const tds = percentOf(gross, owner.tds);
    const fills = trips.map((trip) => trip.fuel).filter((fuel) => fuel?.mode === 'credit');
    const drawn = roundDown(sumOf(fills, 'amount'), 1);
    const diesel = drawn < gross - tds ? drawn : roundDown(gross / 2n, 100);
    // On purpose, so that the demo shows how a voucher that does not add up is flagged.
    const isWrong = weeksAgo % WEEKS_BETWEEN_WRONG_NETS === 0 && i === Math.max(0, lots.length - 3);
    const voucher = pay(books, {
      date,
      payee: owner.name,
      gross,
      tds,
      diesel,
      error: rupees(isWrong ? 100 : 0),
    });
    for (const row of rows) row.voucher_id = voucher.id;
  });
}
