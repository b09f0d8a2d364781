import assert from 'node:assert/strict';
import { test } from 'node:test';
import { invoice104, voucher212 } from './support/desktop.js';
import { printedBy } from './support/printing.js';
import { useStage } from './support/stage.js';

const stage = useStage();

test('1. Failed sign-in', async () => {
  const phone = await stage.visit();
  await phone.signIn({ identifier: '9000000001', password: 'anything' });
  await phone.see('Wrong email/phone or password');
  assert.equal(await phone.page.getByLabel('Email or phone number').inputValue(), '9000000001');
});

test('2. Empty company', async () => {
  const phone = await stage.open(await stage.books('New Carriers'));
  await phone.seeTotals({
    'Trip income': '₹0',
    Trips: '0',
    'Fuel spend': '₹0',
    'Fuel entries': '0',
    'Voucher total': '₹0',
    'Bill total': '₹0',
    'Trucks used': '0',
    Drivers: '0',
  });
  await phone.see('Nothing recorded yet for New Carriers');
  const chart = await phone.page.getByRole('img', { name: /^Trips per month/ }).getAttribute('aria-label');
  assert.equal(chart.match(/20\d\d: 0/g).length, 12);
  assert.match(chart, /February 2026: 0.*January 2027: 0 so far$/);

  await phone.tap('Transactions');
  for (const list of ['Bills', 'Invoices', 'Vouchers', 'Trips']) {
    await phone.tap(list);
    await phone.see('Nothing recorded yet for New Carriers');
  }
  await phone.openReport('Outstanding Report');
  await phone.see('Nothing recorded yet for New Carriers');
});

test('3. Dashboard totals', async () => {
  const books = await stage.books();
  for (const freight of [10000, 12500, 7500]) await books.trip({ freight });
  const phone = await stage.open(books);
  await phone.seeTotals({ 'Trip income': '₹30,000', Trips: '3' });
});

test('4. Company switch', async () => {
  const [a, b] = [await stage.books('A Roadways'), await stage.books('B Roadways')];
  await a.trip({ freight: 11000, truck: 'MH 01 A 1' });
  await b.trip({ freight: 22000, truck: 'KA 02 B 2' });
  const phone = await stage.open([a, b]);
  await phone.tap('Transactions');
  await phone.seeRows(/MH 01 A 1/);

  await phone.switchTo('B Roadways');
  await phone.seeRows(/KA 02 B 2/);
  await phone.tap('Dashboard');
  await phone.seeTotals({ 'Trip income': '₹22,000' });
  await phone.openReport('Transport Summary');
  await phone.seeRows(/KA 02 B 2 ₹22,000/);

  await phone.page.reload();
  await phone.seeRows(/KA 02 B 2 ₹22,000/);
  await phone.page.goto(stage.server.url);
  await phone.see('B Roadways');
  await phone.seeTotals({ 'Trip income': '₹22,000' });
});

test('5. Cache while loading', async () => {
  const books = await stage.books();
  await books.trip({ freight: 10000 });
  const phone = await stage.open(books);
  await books.trip({ freight: 12500 });

  const release = await phone.hold(/\/companies/);
  await phone.page.reload();
  await phone.seeTotals({ 'Trip income': '₹10,000' });
  await phone.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  release();
  await phone.seeTotals({ 'Trip income': '₹22,500' });
  await phone.settle();
});

// A browser has no pull-down, so this uses the Refresh button; the phone tests pull down.
test('6. Offline refresh', async () => {
  const books = await stage.books();
  await books.trip();
  const phone = await stage.open(books);
  await phone.page.context().setOffline(true);
  await phone.tap('Refresh');
  await phone.see(/^No connection — showing data from 12:0\d pm$/);
  await phone.see('Connect to the internet to refresh');
  await phone.seeTotals({ 'Trip income': '₹10,000' });

  await books.trip();
  await phone.page.context().setOffline(false);
  await phone.seeTotals({ 'Trip income': '₹20,000' });
  await phone.seeNo(/^No connection/);
});

test('7. Invoice search and filter', async () => {
  const books = await stage.books();
  await invoice104(books);
  await books.invoice({ invoice_no: 'INV-105', party: 'Konkan Cement', status: 'non_billed' });
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Invoices', 'Non-billed');
  await phone.search('shree');
  await phone.seeRows(/Shree Logistics.*INV-104/);
  await phone.tap('Billed');
  await phone.see('No match for “shree”');
  await phone.seeRows();
});

test('8. Invoice PDF', async () => {
  const books = await stage.books();
  await invoice104(books);
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Invoices');
  await phone.tapRow('INV-104');
  const { fileName, text, info } = await printedBy(phone, 'Save PDF');
  assert.equal(fileName, 'INV-104.pdf');
  assert.match(info, /\(A4\)/);
  assert.match(text, /Sahyadri Roadlines Invoice copy.*GSTIN 27AAAAA0000A1Z5/);
  assert.match(
    text,
    /Freight Pune to Nashik 996511 24 ₹500.00 5% ₹12,000.00 Freight Pune to Satara 996511 20 ₹400.00 5% ₹8,000.00/,
  );
  assert.match(
    text,
    /Taxable value ₹20,000.00 CGST ₹500.00 SGST ₹500.00 Total ₹21,000.00 Twenty one thousand rupees only/,
  );
});

test('9. Voucher detail', async () => {
  const books = await stage.books();
  await voucher212(books);
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Vouchers');
  await phone.tapRow('PV-212');
  await phone.seeTotals({ 'Net paid': '₹14,800', Mode: 'Bank' });
  await phone.seeRows(/^Patil Transport/, /Pune ₹12,000/, /Nashik ₹11,000/, /Freight on these trips ₹23,000/);
});

test('10. Outstanding Report', async () => {
  const books = await stage.books();
  await books.invoice({ date: '2026-11-27', due_date: '2026-12-27', total: 50000, paid: 20000 });
  const phone = await stage.open(books);
  await phone.openReport('Outstanding Report');
  await phone.seeGroups(/Shree Logistics ₹30,000/);
  await phone.seeRows(/INV-104 ₹30,000 .*10 days overdue/);
});

test('11. Pending Challan List', async () => {
  const books = await stage.books();
  await books.trip({ challan_no: '1', date: '2025-03-01' });
  await books.trip({ challan_no: '2' });
  await books.trip({ challan_no: '3', bill_id: (await books.bill()).id });
  const phone = await stage.open(books);
  await phone.openReport('Pending Challan List');
  await phone.seeRows(/Challan 1/, /Challan 2/);
});

test('12. Help email', async () => {
  const phone = await stage.open(await stage.books());
  await phone.tap('Organisation');
  await phone.see(/^No support contact has been set/);
  await stage.server.setSupport({ email: 'help@example.com', phone: '020 5550 0199' });
  await phone.tap('Refresh');

  const devtools = await phone.page.context().newCDPSession(phone.page);
  await devtools.send('Page.enable');
  const opened = new Promise((resolve) => devtools.once('Page.frameRequestedNavigation', resolve));
  await phone.tap('Email support');
  assert.equal((await opened).url, 'mailto:help@example.com');
  await phone.see('Copy the contact');
  await phone.see('help@example.com');
});
