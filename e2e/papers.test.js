import assert from 'node:assert/strict';
import { test } from 'node:test';
import { invoice104 } from './support/desktop.js';
import { patilTransport } from './support/owners.js';
import { printedBy } from './support/printing.js';
import { useStage } from './support/stage.js';

const stage = useStage();

const SHARE_PDF = ['Share or export', 'Share PDF'];
const MARGIN_SECRETS = /freight|rate\b|customer|party|Konkan|777|7,770/i;

async function openBooks(fill, name) {
  const books = await stage.books(name);
  await fill(books);
  return stage.open(books);
}

async function openDecemberVouchers(fill) {
  const phone = await openBooks(fill);
  await phone.tap('Transactions', 'Vouchers', 'Previous period');
  return phone;
}

function assertHasInOrder(text, lines) {
  let position = 0;
  for (const line of lines) {
    position = text.indexOf(line, position);
    assert.notEqual(position, -1, `"${line}" is missing or out of order in: ${text}`);
  }
}

/** Vouchers of 1,000 less 10 of TDS, each paying trips of two trucks. */
async function manyVouchers(books, count) {
  for (let number = 1; number <= count; number++) {
    const date = `2026-12-${String((number % 28) + 1).padStart(2, '0')}`;
    const amounts = { gross: 1000, tds: 10, diesel_deduction: 0, net: 990 };
    const { id } = await books.voucher({ voucher_no: `PV-${number}`, date, ...amounts });
    for (const truck of ['MH 12 AB 1234', 'KA 22 C 4410']) {
      await books.trip({ date, truck, voucher_id: id, hire: 500 });
    }
  }
}

test('a payee’s statement has all their records, and no freight, customer, rate or other payee', async () => {
  const phone = await openDecemberVouchers(patilTransport);
  await phone.tap('Payees');
  await phone.tapRow('Patil Transport');
  const { text, html, fileName } = await printedBy(phone, 'Share statement');

  assert.match(
    fileName,
    /^Sahyadri-Roadlines-Payee-statement-Patil-Transport-2026-12-01-to-2026-12-31-\w{5}\.pdf$/,
  );
  assertHasInOrder(text, [
    'Payee statement',
    'Patil Transport AAAPZ0000A 1 Dec 2026 – 31 Dec 2026',
    'Date Voucher Mode Gross TDS TDS % Diesel Net',
    '24 Dec 2026 PV-208 Bank ₹18,000.00 ₹180.00 1% ₹6,000.00 ₹11,820.00',
    '25 Nov 2026 · MH 12 AB 1234 · Challan 4401 · Nashik · 10.000 t · Hire ₹18,000.00',
    '30 Dec 2026 PV-212 Bank ₹20,000.00 ₹200.00 1% ₹5,000.00 ₹14,800.00',
    'Total ₹38,000.00 ₹380.00 ₹11,000.00 ₹26,620.00',
    'Date Type Reference Pump Litres Given Deducted Balance',
    '1 Dec 2026 Opening balance ₹1,400.00',
    '18 Dec 2026 Fuel MH 12 AB 1234 Highway Fuels 140 L ₹13,200.00 – ₹14,600.00',
    '24 Dec 2026 Voucher PV-208 – – ₹6,000.00 ₹8,600.00',
    '31 Dec 2026 Closing balance ₹3,600.00',
    'Date Truck Challan Destination Net weight Hire Advance To pay',
    '28 Dec 2026 MH 12 AB 1234 4510 Nashik 10.000 t ₹11,000.00 ₹2,000.00 ₹9,000.00',
    '2 trips 20.000 t ₹20,500.00 ₹3,000.00 ₹17,500.00',
  ]);
  assert.doesNotMatch(text, MARGIN_SECRETS);
  assert.doesNotMatch(html, /Konkan|7,770|Khan|PV-210|KA 22/);
});

test('a statement of 200 vouchers has each once, and its headings and number on every page', async () => {
  const phone = await openDecemberVouchers((books) => manyVouchers(books, 200));
  await phone.tap('Payees');
  await phone.tapRow('Patil Transport');
  const { text, pages } = await printedBy(phone, 'Share statement');

  const numbers = text.match(/PV-\d+(?= Bank)/g);
  assert.deepEqual([numbers.length, new Set(numbers).size], [200, 200]);
  assert.match(text, /Total ₹2,00,000.00 ₹2,000.00 ₹1,98,000.00/);
  for (const [index, page] of pages.entries()) {
    assertHasInOrder(page, ['Date Voucher Mode Gross TDS TDS % Net', `Page ${index + 1} of ${pages.length}`]);
  }
});

test('a voucher and its advice give each trip’s hire, and the advice no freight', async () => {
  const phone = await openDecemberVouchers(patilTransport);
  await phone.tapRow('PV-212');
  await phone.seeRows(
    /^Patil Transport PAN AAAPZ0000A/,
    /Nashik ₹10,500 18 Dec 2026 · Challan 4471 · 10.000 t Freight ₹7,770/,
    /Nashik ₹9,500 21 Dec 2026 · Challan 4502 · 10.000 t Freight ₹7,770/,
    /^Hire of these trips ₹20,000 Freight ₹15,540$/,
  );
  const { text, fileName } = await printedBy(phone, 'Share payment advice');

  assert.equal(fileName, 'PV-212.pdf');
  assertHasInOrder(text, [
    'Date Truck Challan Destination Net weight Hire',
    '18 Dec 2026 MH 12 AB 1234 4471 Nashik 10.000 t ₹10,500.00',
    '2 trips 20.000 t ₹20,000.00',
    'Net paid ₹14,800.00 Fourteen thousand eight hundred rupees only',
  ]);
  assert.doesNotMatch(text, MARGIN_SECRETS);
});

test('an advice shows the advances that make its gross less than the hire', async () => {
  const phone = await openDecemberVouchers(async (books) => {
    const { id } = await books.voucher({ date: '2026-12-30' });
    await books.trip({ voucher_id: id, hire: 23000, advance: 3000 });
  });
  await phone.tapRow('PV-212');
  const { text } = await printedBy(phone, 'Share payment advice');
  assertHasInOrder(text, ['Hire Advance', '1 trip 10.000 t ₹23,000.00 ₹3,000.00', 'Gross amount ₹20,000.00']);
});

test('298 vouchers print compactly, with whole truck numbers and no column of zeros', async () => {
  const phone = await openDecemberVouchers((books) => manyVouchers(books, 298));
  const { text, pages } = await printedBy(phone, ...SHARE_PDF);

  assert.equal(text.match(/MH 12 AB 1234/g).length, 298);
  assert.equal(text.match(/KA 22 C 4410/g).length, 298);
  assert.doesNotMatch(text, /₹0\.00|Diesel|Subtotal/);
  assert.match(text, /Total ₹2,98,000.00 ₹2,980.00 ₹2,95,020.00/);
  for (const page of pages) assert.match(page, /Date Voucher Payee Trucks Mode Gross TDS Net TDS %/);
  assert.ok(pages.length <= 7, `${pages.length} pages`);
});

test('an 80-letter truck name wraps, a blank party has its heading and subtotal, and one row has none', async () => {
  const longName = 'Q'.repeat(80);
  const phone = await openBooks(async (books) => {
    await books.trip({ party: ' ', truck: longName });
    await books.trip({ party: ' ', freight: 2500 });
    await books.trip({ party: 'Shree Logistics', freight: 4000 });
  });
  await phone.openReport('Pending Challan List');
  const { text, typeSizeOf } = await printedBy(phone, ...SHARE_PDF);

  assert.equal(text.match(/Q/g).length, 80);
  assert.ok(typeSizeOf('Nashik') >= 7);
  assertHasInOrder(text, ['(blank)', 'Subtotal, (blank) 20.000 t ₹12,500.00', 'Total 30.000 t ₹16,500.00']);
  assert.doesNotMatch(text, /Subtotal, Shree/);
});

test('a part-paid invoice gives its round off, what is paid and the balance, and keeps a line break', async () => {
  const phone = await openBooks(async (books) => {
    const invoice = await invoice104(books, { taxable: '20000.40', paid: 6000 });
    const description = 'Detention\nTwo days';
    await books.invoiceLine(invoice, { description, quantity: 1, rate: '0.40', amount: '0.40' });
  });
  await phone.tap('Transactions', 'Invoices');
  await phone.tapRow('INV-104');
  const { text, lines, fileName } = await printedBy(phone, 'Save PDF');

  assert.equal(fileName, 'INV-104.pdf');
  assertHasInOrder(text, [
    'Description HSN Quantity Rate GST Amount',
    'Taxable value ₹20,000.40 CGST ₹500.00 SGST ₹500.00 Round off −₹0.40 Total ₹21,000.00',
    'Paid −₹6,000.00 Balance ₹15,000.00',
  ]);
  assert.equal(lines[lines.findIndex((line) => line.startsWith('Detention')) + 1], 'Two days');
});

test('TDS by quarter for November and December prints as a part of Q3', async () => {
  const phone = await openDecemberVouchers(async (books) => {
    for (const date of ['2026-10-05', '2026-11-05']) await books.voucher({ date });
  });
  await phone.tap('Periods', 'By quarter', /^Date range, /);
  await phone.enterDates('01/11/2026', '31/12/2026');
  await phone.seeRows(/^2026-27 Q3 Only 1 Nov – 31 Dec TDS ₹200/);
  const { text } = await printedBy(phone, ...SHARE_PDF);

  assertHasInOrder(text, [
    'Quarter From To Partial Vouchers Gross TDS Diesel Net TDS %',
    '2026-27 Q3 1 Nov 2026 31 Dec 2026 Yes 1 ₹20,000.00 ₹200.00 ₹5,000.00 ₹14,800.00 1%',
  ]);
});

test('PDFs that differ in company or in search have different names', async () => {
  const names = [];
  for (const company of ['Sahyadri Roadlines', 'Sahyadri Tippers']) {
    const phone = await openBooks((books) => books.voucher(), company);
    await phone.tap('Transactions', 'Vouchers');
    for (const search of ['', 'patil', 'PV-2']) {
      await phone.search(search);
      await phone.page.waitForURL((address) => (address.searchParams.get('q') ?? '') === search);
      names.push((await printedBy(phone, ...SHARE_PDF)).fileName);
    }
  }
  assert.equal(new Set(names).size, 6);
  assert.match(names[4], /^Sahyadri-Tippers-Vouchers-2027-01-01-to-2027-01-31-narrowed-\w{5}\.pdf$/);
});
