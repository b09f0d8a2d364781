import fc from 'fast-check';
import { sorted, total, written } from '../../books/exact.js';

const oneOf = fc.constantFrom;

// Few, so that records share days, and within 90 days, so that any trip can be on any bill or voucher.
export const DAYS = ['2026-10-10', '2026-10-31', '2026-11-01', '2026-12-07', '2026-12-31', '2027-01-06'];

// Few small amounts too, so that some rows are equal in every value.
function decimal(places, max) {
  const units = fc.oneof(fc.bigInt(1n, 2n), fc.bigInt(1n, max));
  return units.map((count) => written(count * 10n ** BigInt(4 - places), places));
}

const date = oneOf(...DAYS);
const money = decimal(2, 10n ** 15n);
const weight = decimal(3, 60000n);
const rate = decimal(4, 10n ** 8n);
const truck = oneOf('MH 12 AB 1234', 'KA 22 C 4410', 'GJ 1 R 10');
const party = oneOf('Ram Roadlines', 'A & B <Carriers>', 'श्री गणेश');
const number = oneOf('S-9', 'S-10', '0012', '');
const link = fc.option(fc.nat(11), { freq: 3 });
const some = (fields, maxLength = 10) =>
  fc.array(fc.record(fields), { minLength: 3, maxLength, size: 'max' });

const generated = fc.record({
  bills: some({ date, party, quantity: weight, rate, gross: money, deductions: money, net: money }),
  vouchers: some({
    ...{ date, payee: party, mode: oneOf('cash', 'bank') },
    ...{ gross: money, tds: money, diesel_deduction: money, net: money },
  }),
  trips: some(
    {
      ...{ date, truck, party, destination: oneOf('Wai', 'Pune'), material: oneOf('Sand', 'Gram') },
      ...{ challan_no: number, slip_no: number, gross_wt: weight, tare_wt: weight, net_wt: weight },
      ...{ rate, freight: money, advance: money, owner: fc.option(party), hire: fc.option(money) },
      ...{ bill: link, voucher: link },
    },
    24,
  ),
  fuel: some({ date, truck, pump: party, litres: weight, amount: money, mode: oneOf('cash', 'credit') }),
  invoices: some({
    ...{ date, due_date: date, party, status: oneOf('billed', 'non_billed') },
    ...{ taxable: money, cgst: money, sgst: money, igst: money, total: money },
  }),
  'invoice-lines': some({ invoice: fc.nat(11), description: oneOf('Freight', 'Halting'), amount: money }),
  receipts: some({ date, party, invoice: link, amount: decimal(2, 10n ** 14n), mode: oneOf('cash', 'bank') }),
});

const pick = (rows, choice) => (choice === null ? undefined : rows[choice % rows.length]);
const ofParty = (rows, row) => rows.filter((other) => other.party === row.party);
const byDate = (rows) => sorted(rows, (row) => [row.date]);
const numbered = (rows, field) => byDate(rows).map((row, i) => ({ ...row, [field]: `N-${i}` }));

/** Adds an exact twin of the first row, and a twin of the second that differs in `field`. */
const withTwins = (rows, field) => byDate([...rows, { ...rows[0] }, { ...rows[1], [field]: '7.00' }]);

function linkRegisters(rows) {
  const bills = numbered(rows.bills, 'bill_no');
  const vouchers = numbered(rows.vouchers, 'voucher_no');
  const invoices = numbered(rows.invoices, 'invoice_no');

  const trips = withTwins(rows.trips, 'freight').map((trip) => {
    const bill = pick(ofParty(bills, trip), trip.bill);
    const voucher = pick(vouchers, trip.voucher);
    return { ...trip, bill, bill_no: bill?.bill_no, voucher, voucher_no: voucher?.voucher_no };
  });
  const receipts = withTwins(rows.receipts, 'amount').map((receipt) => {
    const invoice = pick(ofParty(invoices, receipt), receipt.invoice);
    return { ...receipt, invoice, invoice_no: invoice?.invoice_no };
  });
  const lines = rows['invoice-lines'].map((line) => {
    const invoice = pick(invoices, line.invoice);
    return { ...line, invoice, invoice_no: invoice.invoice_no, date: invoice.date, party: invoice.party };
  });
  for (const invoice of invoices) {
    invoice.paid = total(
      receipts.filter((receipt) => receipt.invoice === invoice),
      'amount',
    );
  }
  const fuel = withTwins(rows.fuel, 'amount');
  return { trips, fuel, vouchers, bills, invoices, 'invoice-lines': withTwins(lines, 'amount'), receipts };
}

/** A business's registers by kind, each in order of date. A row refers to its `bill`, `voucher` or `invoice`. */
export const randomRegisters = generated.map(linkRegisters);
