import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedCompany } from '../server/src/seed/books.js';
import { TODAY } from './support/desktop.js';
import { useStage } from './support/stage.js';

const stage = useStage();

test('“where is that ₹14,800?” takes three taps and no scrolling, among 30,000 trips', async () => {
  // The id seeds the books.
  const books = await stage.books('Sahyadri Roadlines', { id: '00000000-0000-4000-8000-000000014800' });
  await stage.server.db.write((trx) =>
    seedCompany(trx, { id: books.id, profile: 0, trips: 30000, today: TODAY }),
  );
  await books.voucher({ voucher_no: 'PV-96', payee: 'Deccan Tippers', date: '2023-09-19' });
  const phone = await stage.open(books, { width: 360, height: 640 });

  await phone.tap('Find');
  await phone.page.keyboard.type('₹14,800');
  await phone.see('₹14,800');
  await phone.tap('Vouchers');
  await phone.see(/^PV-96 · 19 Sep 2023/);
  await phone.settle();
  const inView = await phone.rowsInView();
  assert.match(inView.at(-1), /^Deccan Tippers Voucher ₹14,800 PV-96/);
  await phone.tapRow('PV-96');
  await phone.see('Voucher PV-96');
});

test('Find opens from every tab, and asks nothing until something is typed', async () => {
  const phone = await stage.open(await stage.books());
  const asked = [];
  phone.page.on('request', (request) => request.url().includes('/find?') && asked.push(request.url()));
  for (const tab of ['Dashboard', 'Transactions', 'Reports', 'Organisation']) {
    await phone.tap(tab, 'Find');
    await phone.see('Find any record, of any date');
    await phone.tap('Back');
  }
  assert.deepEqual(asked, []);
});

test('an amount is found in all four kinds of record, newest first, and a reload keeps the search and kind', async () => {
  const books = await stage.books();
  await books.trip({ date: '2025-08-02', freight: 14800 });
  await books.bill({ date: '2026-02-03', gross: 14800, deductions: 300, net: 14500 });
  await books.invoice({ date: '2026-06-11', total: 14800, paid: 14800 });
  await books.voucher({ date: '2023-09-19' });
  await books.invoice({ invoice_no: 'INV-105', total: 114800 });
  const phone = await stage.open(books);
  await phone.tap('Find');
  await phone.search('14800');
  await phone.seeRows(
    /^Shree Logistics Invoice ₹14,800 INV-104 · 11 Jun 2026 Paid$/,
    /^Shree Logistics Bill ₹14,500 B-7 · 3 Feb 2026 Gross ₹14,800$/,
    /^MH 12 AB 1234 · Nashik Trip ₹14,800 Challan C-1 · Slip S-1 · 2 Aug 2025 Shree Logistics · Cement$/,
    /^Patil Transport Voucher ₹14,800 PV-212 · 19 Sep 2023 Gross ₹20,000$/,
  );

  await phone.tap('Bills');
  await phone.seeRows(/B-7/);
  await phone.page.reload();
  await phone.seeRows(/B-7/);
  assert.equal(await phone.page.getByRole('searchbox').inputValue(), '14800');

  await phone.search('patil');
  await phone.see('No match for “patil”');
  await phone.tap('Look in all kinds of record');
  await phone.seeRows(/PV-212/);
  await phone.tap('Clear search');
  await phone.see('Find any record, of any date');
  await phone.seeRows();
});

test('the record whose number was typed comes before newer ones that only contain it', async () => {
  const books = await stage.books();
  await books.trip({ challan_no: '1007', date: '2024-03-01' });
  await books.trip({ challan_no: '10071' });
  const phone = await stage.open(books);
  await phone.tap('Find');
  await phone.search('1007');
  await phone.seeRows(/Challan 1007 /, /Challan 10071 /);
});

test('a search with no match in the period leads to Find, and Back returns to it', async () => {
  const books = await stage.books();
  await books.trip();
  await books.trip({ destination: 'Belagavi', date: '2022-05-09' });
  const phone = await stage.open(books);
  await phone.openReport('Loading Slip Report');
  await phone.search('belagavi');
  await phone.tap('Find in all dates');
  await phone.seeRows(/Belagavi Trip .* 9 May 2022/);
  await phone.tap('Back');
  await phone.see('No match for “belagavi”');
});
