import assert from 'node:assert/strict';
import { test } from 'node:test';
import { invoice104 } from './support/desktop.js';
import { useStage } from './support/stage.js';

const stage = useStage();

test('a month’s taxable value and GST can be read off the invoices, and add up to their total', async () => {
  const books = await stage.books();
  await invoice104(books, { paid: 1000 });
  await books.invoice({ invoice_no: 'INV-105', taxable: '10000.40', igst: '500.02', total: 10500 });
  await books.invoice({ invoice_no: 'INV-90', date: '2026-12-31' });
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Invoices');
  await phone.seeTotalsLine(
    '2 invoices ₹31,500 Taxable value ₹30,000.40 · CGST ₹500 · SGST ₹500 · IGST ₹500.02 · Round off and differences −₹0.42 · Paid ₹1,000',
  );
  await phone.tap('Non-billed');
  await phone.seeTotalsLine('1 invoice ₹21,000 Taxable value ₹20,000 · CGST ₹500 · SGST ₹500 · Paid ₹1,000');
  const { text } = await phone.download('Share or export', 'Share CSV');
  assert.deepEqual(text.match(/INV-\d+/g), ['INV-104']);
});

test('the totals of trips and bills cover every page, and totals that fail say so', async () => {
  const books = await stage.books();
  for (let count = 0; count < 60; count++) await books.trip({ freight: 1001, advance: 10 });
  await books.bill();
  await books.bill({ deductions: 0, net: 10000 });
  const phone = await stage.open(books);
  await phone.page.route(/bills\/totals/, (route) => route.fulfill({ status: 503 }));
  await phone.tap('Transactions');
  await phone.seeTotalsLine('60 trips · 600.000 t ₹60,060 Advance ₹600');
  await phone.tap('Bills');
  await phone.see('Could not load the latest figures');
  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await phone.seeTotalsLine('2 bills · Quantity 20 ₹19,750 Gross ₹20,000 · Deductions ₹250');
});

test('an invoice’s row says whether it is paid, part paid or overdue', async () => {
  const books = await stage.books();
  const invoices = {
    'due-today': { due_date: '2027-01-06' },
    late: { due_date: '2027-01-05' },
    part: { paid: '49999.99' },
    'part-late': { paid: 1, due_date: '2027-01-05' },
    full: { paid: 50000, due_date: '2026-01-01' },
    credit: { total: -4000, due_date: '2026-01-01' },
  };
  for (const [number, invoice] of Object.entries(invoices).reverse())
    await books.invoice({ invoice_no: number, contact: null, ...invoice });
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Invoices');
  await phone.seeRows(
    /due-today · 6 Jan$/,
    /late · 6 Jan Overdue$/,
    /part · 6 Jan Part paid$/,
    /part-late · 6 Jan Part paid, overdue$/,
    /full · 6 Jan Paid$/,
    /−₹4,000 credit · 6 Jan$/,
  );
});

test('books with no weights, rate, truck or freight show no zeros', async () => {
  const books = await stage.books();
  const bare = { gross_wt: 0, tare_wt: 0, net_wt: 0, rate: 0, truck: '', material: '', slip_no: '' };
  const trip = await books.trip({ ...bare, freight: 9000 });
  await books.trip({ ...bare, freight: 0, destination: '', challan_no: '' });
  await books.billTrip(
    await books.bill({ quantity: 0, rate: 0, gross: 9000, deductions: 0, net: 9000 }),
    trip,
  );
  await books.voucher({ tds: 0, diesel_deduction: 0, net: 20000 });
  const phone = await stage.open(books);
  await phone.tap('Transactions');
  await phone.seeRows(
    /^Trip 6 Jan · Shree Logistics$/,
    /^Nashik ₹9,000 6 Jan · Shree Logistics Challan C-1$/,
  );
  await phone.seeTotalsLine('2 trips ₹9,000');
  await phone.tap('Vouchers');
  await phone.seeRows(/^Patil Transport ₹20,000 PV-212 · 6 Jan$/);
  await phone.tap('Bills');
  await phone.seeRows(/^Shree Logistics ₹9,000 B-7 · 6 Jan$/);
  await phone.tapRow('B-7');
  await phone.seeRows(/^Nashik ₹9,000 6 Jan 2027 · Challan C-1$/);
  await phone.seeNo(/^(Quantity|Rate)$/);
});

test('a voucher’s row names a truck where it fits, and always the one that was searched for', async () => {
  const books = await stage.books();
  const deducted = await books.voucher();
  const plain = await books.voucher({ voucher_no: 'PV-213', tds: 0, diesel_deduction: 0, net: 20000 });
  await books.trip({ voucher_id: plain.id, truck: 'GJ 5 X 1' });
  for (const truck of ['KA 22 C 4410', 'MH 09 EM 310', 'MH 14 GD 7702'])
    await books.trip({ voucher_id: deducted.id, truck });
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Vouchers');
  await phone.seeRows(/PV-213 · 6 Jan · GJ 5 X 1$/, /PV-212 · 6 Jan TDS ₹200 · Diesel ₹5,000$/);
  await phone.search('gd7702');
  await phone.seeRows(/Diesel ₹5,000 MH 14 GD 7702 \+2$/);
});

test('trips, bills and invoices flag what does not add up', async () => {
  const books = await stage.books();
  await books.trip({
    challan_no: 'exact',
    gross_wt: '28.005',
    net_wt: '20.005',
    rate: 485,
    freight: '9702.43',
  });
  const trip = await books.trip({ challan_no: 'wrong', net_wt: '10.5', rate: 1000, freight: 10000 });
  await books.billTrip(await books.bill({ gross: 30000, net: 29700 }), trip);
  await invoice104(books, { invoice_no: 'INV/26-27/104', taxable: 19000, igst: 1000 });
  const phone = await stage.open(books);
  await phone.tap('Transactions');
  await phone.tapRow('exact');
  await phone.seeTotals({ Freight: '₹9,702.43' });
  await phone.seeNo(/^The recorded/);
  await phone.tap('Back');
  await phone.tapRow('wrong');
  await phone.see(/^The recorded net weight of 10.500 t is 0.500 t more than gross less tare/);
  await phone.see(/^The recorded freight of ₹10,000 is ₹500 less than net weight times rate/);
  await phone.tap('Back', 'Bills');
  await phone.tapRow('B-7');
  await phone.see(/^The recorded net of ₹29,700 is ₹50 less than gross less deductions/);
  await phone.see(/^The recorded gross of ₹30,000 is ₹20,000 more than the sum of its trips/);
  await phone.tap('Back', 'Invoices');
  await phone.tapRow('INV/26-27/104');
  await phone.see(/^This invoice has IGST of ₹1,000 as well as CGST or SGST/);
  await phone.see(/^The recorded taxable value of ₹19,000 is ₹1,000 less than the sum of its line items/);
});

test('a bill or an invoice that was rounded to the rupee shows its round off, and no warning', async () => {
  const books = await stage.books();
  await books.bill({ gross: '10000.60', deductions: 250, net: 9751 });
  await books.invoice({ taxable: '10000.40', igst: '500.02', total: 10500 });
  const phone = await stage.open(books);
  await phone.tap('Transactions');
  for (const [list, roundOff] of Object.entries({ Bills: '₹0.40', Invoices: '−₹0.42' })) {
    await phone.tap(list);
    await phone.tapRow(list === 'Bills' ? 'B-7' : 'INV-104');
    await phone.see('Round off');
    await phone.see(roundOff);
    await phone.seeNo(/^The recorded/);
    await phone.tap('Back');
  }
});
