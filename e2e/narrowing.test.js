import assert from 'node:assert/strict';
import { test } from 'node:test';
import { printedBy } from './support/printing.js';
import { useStage } from './support/stage.js';

const stage = useStage();

/** The lines of the CSV that the open screen exports, without its header, after tapping any `choices`. */
async function exportedLines(phone, ...choices) {
  const { text } = await phone.download('Share or export', ...choices, 'Share CSV');
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  return text.trim().split(/\r?\n/).slice(1);
}

/** 21 invoices: Shree Cement owes 12 × 1,000, and Shree Cement Works 9 × 2,000, of which 4,000 is overdue. */
async function twoDebtors() {
  const books = await stage.books();
  for (let number = 1; number <= 12; number++) {
    await books.invoice({ invoice_no: `A-${number}`, party: 'Shree Cement', total: 1000 });
  }
  for (let number = 1; number <= 9; number++) {
    const due = number <= 2 ? '2026-12-27' : '2027-02-05';
    await books.invoice({
      invoice_no: `B-${number}`,
      party: 'Shree Cement Works',
      total: 2000,
      due_date: due,
    });
  }
  await books.receipt({ party: 'Shree Cement', amount: 500 });
  const phone = await stage.open(books, { height: 1800 });
  await phone.openReport('Outstanding Report');
  return { books, phone };
}

const WORKS = /^Shree Cement Works ₹18,000 9 invoices ₹4,000 overdue$/;
const CEMENT = /^Shree Cement ₹12,000 12 invoices Received on account, not set off: ₹500$/;
const times = (count, pattern) => Array(count).fill(pattern);

test('21 invoices fold into a line per party, and 20 or fewer show at once', async () => {
  const { phone } = await twoDebtors();
  await phone.seeRows(WORKS, CEMENT);
  await phone.tap('Overdue');
  await phone.seeTotals({ 'Outstanding · 2 invoices': '₹4,000' });
  await phone.seeRows(/^B-[12] .*10 days overdue/, /^B-[12] /);
  await phone.tap('All');
  await phone.seeRows(WORKS, CEMENT);

  await stage.server.sql("update invoices set paid = total where invoice_no = 'A-12'");
  await phone.tap('Refresh');
  await phone.seeRows(...times(9, /^B-/), ...times(11, /^A-/));
});

test('a line opens its party alone, on screen and in the export, with its own search', async () => {
  const { phone } = await twoDebtors();
  await phone.tapRow('12 invoices');
  await phone.see('Outstanding Report · Shree Cement');
  await phone.seeTotals({ 'Outstanding · 12 invoices': '₹12,000' });
  await phone.seeRows(...times(12, /^A-/));
  for (const action of ['Call', 'Remind', 'Ledger of'])
    await phone.control(`${action} Shree Cement`).waitFor();
  const lines = await exportedLines(phone);
  assert.equal(lines.length, 12);
  assert.doesNotMatch(lines.join(), /Works/);

  await phone.search('A-11');
  await phone.seeTotals({ 'Outstanding · 1 invoice': '₹1,000' });
  await phone.page.reload();
  await phone.seeRows(/^A-11 /);
});

test('a folded report exports as its summary or in full', async () => {
  const { phone } = await twoDebtors();
  await phone.seeRows(WORKS, CEMENT);
  const summary = await exportedLines(phone);
  assert.equal(summary.length, 2);
  assert.match(summary[0], /^Shree Cement Works,9,18000/);
  assert.equal((await exportedLines(phone, 'In full')).length, 21);
  const { text } = await printedBy(phone, 'Share or export', 'Share PDF');
  assert.match(text, /Outstanding Report \(summary\).*Total 21 ₹30,000/);
});

test('the party filter and the sort each show as a chip that removes them', async () => {
  const { phone } = await twoDebtors();
  await phone.tap('Filters and sort', 'Invoices', 'Done');
  await phone.seeRows(CEMENT, WORKS);
  await phone.tap('Remove: Most invoices');
  await phone.seeRows(WORKS, CEMENT);

  await phone.tap('Filters and sort', /^Party/, 'Shree Cement');
  await phone.seeGroups(/^Shree Cement ₹12,000/);
  assert.doesNotMatch((await exportedLines(phone)).join(), /Works/);
  await phone.page.reload();
  await phone.seeTotals({ 'Outstanding · 12 invoices': '₹12,000' });
  await phone.tap('Remove: Shree Cement');
  await phone.seeRows(WORKS, CEMENT);
});

test('namesakes are told apart on their lines, on their pages and in the picker', async () => {
  const books = await stage.books();
  for (const [number, contact] of [
    [1, 'Pune office'],
    [2, 'Satara office'],
  ]) {
    const id = `00000000-0000-4000-8000-00000000000${number}`;
    await stage.server.sql(
      "insert into parties (id, company_id, name, contact) values ($1, $2, 'Shree Cement', $3)",
      [id, books.id, contact],
    );
    for (let trip = 1; trip <= 11; trip++) await books.trip({ party_id: id, freight: number * 1000 });
  }
  const phone = await stage.open(books);
  await phone.openReport('Pending Challan List');
  await phone.seeRows(
    /^Shree Cement \(1\) ₹11,000 .*Pune office$/,
    /^Shree Cement \(2\) ₹22,000 .*Satara office$/,
  );
  await phone.tapRow('Satara office');
  await phone.see('Pending Challan List · Shree Cement (2)');
  await phone.seeTotals({ 'Freight not billed · 11 trips': '₹22,000' });

  await phone.tap('Back', 'Filters and sort', /^Party/, /^Shree Cement \(1\) Pune office/);
  await phone.seeTotals({ 'Freight not billed · 11 trips': '₹11,000' });
  await phone.control('Remove: Shree Cement (1)').waitFor();
});

test('Diesel folds by truck or by pump, and a pump alone leads to all its entries', async () => {
  const books = await stage.books();
  for (let truck = 1; truck <= 11; truck++) {
    await books.fuel({ truck: `MH 12 AB ${1000 + truck}`, amount: 1000 });
    await books.fuel({ truck: `MH 12 AB ${1000 + truck}`, amount: 300, pump: 'Satara Auto', mode: 'credit' });
  }
  const phone = await stage.open(books, { height: 1200 });
  await phone.openReport('Diesel Report');
  await phone.seeRows(...times(11, /^MH 12 AB 10\d\d ₹1,300 2 entries · 100 L Credit ₹300$/));
  await phone.see('11 trucks');
  await phone.tap('By pump');
  await phone.seeRows(/^Highway Fuels ₹11,000 /, /^Satara Auto ₹3,300 /);
  await phone.tapRow('Satara Auto');
  await phone.seeRows(...times(11, /^MH 12 AB 10\d\d ₹300 1 entry/));
  await phone.tap('All entries');
  await phone.seeTotals({ 'Diesel · 11 entries': '₹3,300' });
  await phone.seeRows(...times(11, /^6 Jan Credit ₹300 /));
});

test('Transport Summary gives fuel and its share, sorts by either, and has none for one party', async () => {
  const books = await stage.books();
  await books.trip({ truck: 'MH 01 A 1', freight: 20000 });
  await books.trip({ truck: 'MH 02 B 2', freight: 10000, party: 'Konkan Cement' });
  await books.fuel({ truck: 'MH 01 A 1', amount: 4500 });
  await books.fuel({ truck: 'MH 02 B 2', amount: 3670 });
  const phone = await stage.open(books);
  await phone.openReport('Transport Summary');
  await phone.seeTotals({ 'Freight · 2 trips': '₹30,000', Fuel: '₹8,170', 'Fuel share': '27.2%' });
  await phone.seeRows(/^MH 01 A 1 ₹20,000 1 trip · 10.000 t Fuel 22.5%$/, /Fuel 36.7%$/);

  await phone.tap('Sort: Highest freight', 'Fuel %', 'Done');
  await phone.seeRows(/^MH 02 B 2 /, /^MH 01 A 1 /);
  await phone.tap('Sort: Highest fuel share', 'Fuel', 'Lowest first', 'Done');
  await phone.seeRows(/^MH 02 B 2 .*Fuel ₹3,670$/, /^MH 01 A 1 .*Fuel ₹4,500$/);

  await phone.tap('Filters and sort', /^Party/, 'Konkan Cement');
  await phone.seeRows(/^MH 02 B 2 ₹10,000 1 trip · 10.000 t$/);
  await phone.seeNo('Fuel share');
});

test('a truck’s filter follows a line to its trips, and an empty result offers to clear it', async () => {
  const books = await stage.books();
  await books.trip({ truck: 'MH 01 A 1', freight: 20000 });
  await books.trip({ truck: 'MH 02 B 2', freight: 7000 });
  await books.fuel({ truck: 'MH 03 C 3' });
  const phone = await stage.open(books);
  await phone.openReport('Destination Report');
  await phone.tap('Filters and sort', /^Truck/);
  await phone.page.getByRole('dialog').getByRole('searchbox').fill('mh02');
  await phone.tap('MH 02 B 2');
  await phone.tapRow('₹7,000');
  await phone.seeRows(/^MH 02 B 2 · Nashik ₹7,000/);

  await phone.tap('Back', 'Filters and sort', /^Truck/, 'MH 03 C 3', 'Clear filter');
  await phone.seeRows(/^Nashik ₹27,000/);
});
