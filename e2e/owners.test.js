import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveSources } from '../server/src/import/store/save.js';
import { readAsFile, sampleText } from '../server/test/import/support/files.js';
import { paidInFull, patilTransport } from './support/owners.js';
import { printedBy } from './support/printing.js';
import { useStage } from './support/stage.js';

const stage = useStage();

/** December's vouchers, in one of their views. */
async function openView(view, fill) {
  const books = await stage.books();
  await fill(books);
  const phone = await stage.open(books, { height: 1000 });
  await phone.tap('Transactions', 'Vouchers', 'Previous period', view);
  return phone;
}

async function paidTrip(books, payee, date) {
  const voucher = await books.voucher({ ...paidInFull(9000), payee, date });
  await books.trip({ date, voucher_id: voucher.id });
}

test('diesel is given to whoever’s the truck was that day', async () => {
  const phone = await openView('Diesel', async (books) => {
    await paidTrip(books, 'Anand Carriers', '2026-10-15');
    await paidTrip(books, 'Bharat Tippers', '2026-12-10');
    await books.fuel({ date: '2026-12-05', amount: 4000 });
    await books.fuel({ date: '2026-12-12', amount: 3000 });
  });
  await phone.seeRows(/^Anand Carriers ₹4,000 Given ₹4,000$/, /^Bharat Tippers ₹3,000 Given ₹3,000$/);
  await phone.seeTotals({ 'Not yet deducted': '₹7,000', Given: '₹7,000', Deducted: '₹0' });
  await phone.see(/owner is worked out from its trips/);
  await phone.seeNo(/\bowed?\b/i);
});

test('diesel is carried forward, down to its entries and their running balance', async () => {
  const phone = await openView('Diesel', async (books) => {
    await paidTrip(books, 'Patil Transport', '2026-11-02');
    await books.fuel({ date: '2026-11-10', amount: 6000 });
    await books.fuel({ date: '2026-12-04', amount: 2000, litres: 22 });
    await books.voucher({ date: '2026-12-30' });
  });
  await phone.seeRows(/^Patil Transport ₹3,000 B\/f ₹6,000 · Given ₹2,000 · Less ₹5,000$/);
  await phone.tapRow('Patil Transport');
  await phone.tapRow('Not yet deducted');
  await phone.seeTotals({ 'Not yet deducted': '₹3,000', Opening: '₹6,000' });
  await phone.seeRows(
    /^Opening balance ₹6,000$/,
    /^MH 12 AB 1234 · 22 L ₹2,000 4 Dec · Highway Fuels Balance ₹8,000$/,
    /^Voucher PV-212 −₹5,000 30 Dec Balance ₹3,000$/,
    /^Closing balance ₹3,000$/,
  );
  await phone.page.reload();
  await phone.tapRow('Voucher PV-212');
  await phone.seeTotals({ 'Net paid': '₹14,800' });
});

test('only the last 30 days’ fuel of an own truck that was sold is the buyer’s', async () => {
  const phone = await openView('Diesel', async (books) => {
    await books.trip({ date: '2024-12-20' });
    await books.fuel({ date: '2024-12-20', amount: 50000 });
    await books.fuel({ date: '2026-11-19', amount: 4000 });
    await books.fuel({ date: '2026-11-20', amount: 300 });
    await books.fuel({ date: '2026-12-20', amount: 20 });
    await paidTrip(books, 'Khan Roadways', '2026-12-20');
  });
  await phone.seeRows(/^Khan Roadways ₹320 B\/f ₹300 · Given ₹20$/);
});

test('a deduction on a voucher with no payee has its line, which opens no payee’s page', async () => {
  const phone = await openView('Diesel', (books) => books.voucher({ date: '2026-12-30', payee: ' ' }));
  await phone.seeRows(/^\(blank\) Over-deducted −₹5,000 Less ₹5,000$/);
  await phone.tapRow('(blank)');
  await phone.seeRows(/^Opening balance ₹0$/, /^Voucher PV-212 −₹5,000/, /^Closing balance −₹5,000$/);
});

test('a truck whose trips name no owner is in neither view', async () => {
  const phone = await openView('To pay', async (books) => {
    await books.trip({ date: '2026-12-10' });
    await books.fuel({ date: '2026-12-10' });
  });
  await phone.see('No truck owner has an unpaid trip');
  await phone.seeNo('₹0');
  await phone.tap('Diesel');
  await phone.see('No diesel given or deducted');
});

test('to pay is hire less advance, oldest first, and says what it leaves out', async () => {
  const phone = await openView('To pay', async (books) => {
    await books.trip({ owner: 'Om Sai Carriers', advance: 500, challan_no: '4502' });
    await books.trip({ owner: 'Om Sai Carriers', date: '2025-03-08', hire: 10000, advance: 2000 });
  });
  await phone.seeTotals({ 'To pay · 2 trips': '₹8,000', Hire: '₹10,000', Advance: '₹2,500' });
  await phone.see('Leaves out 1 trip with no hire (advance ₹500)');
  await phone.seeGroups(/^Om Sai Carriers ₹8,000 2 trips \(1 no hire\) · Hire ₹10,000 · Advance ₹2,500$/);
  await phone.seeRows(
    /^MH 12 AB 1234 · Nashik ₹8,000 8 Mar 2025 · Challan C-1 · 10.000 t Hire ₹10,000 · Advance ₹2,000$/,
    /^MH 12 AB 1234 · Nashik Hire not entered 6 Jan 2027 · Challan 4502 · 10.000 t Advance ₹500$/,
  );

  await phone.tapRow('8 Mar 2025');
  await phone.see('Hire');
  await phone.tap(/^Owner Om Sai Carriers/);
  await phone.control('Share statement').waitFor();
  await phone.seeRange('1 Mar 2025 – 31 Mar 2025');
});

test('books with no hire show trips, weights and advances, and nowhere ₹0 to pay', async () => {
  const phone = await openView('To pay', async (books) => {
    await paidTrip(books, 'Patil Transport', '2026-12-01');
    await books.trip({ date: '2026-12-10', advance: 1500 });
    await books.trip({ date: '2026-12-11' });
  });
  await phone.seeTotals({ 'Not yet paid': '2 trips', 'Net weight': '20.000 t', Advance: '₹1,500' });
  await phone.seeGroups(/^Patil Transport Hire not entered 2 trips · 20.000 t · Advance ₹1,500$/);
  await phone.seeNo(/₹0/);
  assert.doesNotMatch((await printedBy(phone, 'Share or export', 'Share PDF')).text, /₹0/);

  await phone.tap('Dues and statement of Patil Transport');
  await phone.seeRows(
    /^To pay, of any date Hire not entered 2 trips · 20.000 t · Advance ₹1,500$/,
    /^None /,
    /^PV-212/,
  );
  assert.doesNotMatch((await printedBy(phone, 'Share statement')).text, /To pay/);
});

test('an office’s three registers: Om Sai’s 8,000 to pay is never shown without the 3,000 paid against no trip', async () => {
  const phone = await openView('To pay', async (books) => {
    const files = { 'Trip register.csv': {}, 'Vouchers.csv': {}, 'Diesel.csv': { set: ['mode=credit'] } };
    for (const [name, options] of Object.entries(files)) {
      const source = await readAsFile(name, await sampleText(name), { options });
      await saveSources(stage.server.db, books.id, { put: [source] }, options);
    }
  });
  await phone.seeGroups(/^Om Sai Carriers ₹8,000 .* ₹3,000 paid against no trip$/);
  await phone.tap('Diesel');
  await phone.seeRows(/^Patil Transport ₹2,200 Given ₹7,200 · Less ₹5,000$/);

  await phone.tap('To pay', 'Dues and statement of Om Sai Carriers');
  await phone.see('TDS was deducted, but none of their vouchers has a PAN.');
  const statement = await printedBy(phone, 'Share statement');
  assert.match(statement.text, /Om Sai Carriers No PAN/);
  assert.match(
    statement.text,
    /Not taken off above: Paid against no trip ₹3,000.00 · Gross of the vouchers of \d+ \w+ 202\d/,
  );

  await phone.tapRow('To pay');
  await phone.seeTotals({ 'To pay · 2 trips': '₹8,000' });
  await phone.see(/^₹3,000 paid against no trip/);
  await phone.tap('Back');
  await phone.tapRow('Paid against no trip');
  await phone.seeTotals({ Gross: '₹3,000' });
  await phone.seeRows(/PV-214/);
});

test('many unpaid trips fold to a line an owner, which opens figures that match it', async () => {
  const phone = await openView('To pay', async (books) => {
    const om = { owner: 'Om Sai Carriers', date: '2026-12-01', hire: 1000, truck: 'MH 14 GD 7702' };
    for (let trip = 0; trip < 20; trip++) await books.trip(om);
    await books.trip({ ...om, destination: 'Satara' });
    await books.trip({ owner: 'Deccan Tippers', hire: 700, advance: 700 });
    await books.voucher({ ...paidInFull(3000), payee: 'Om Sai Carriers' });
  });
  await phone.seeRows(
    /^Deccan Tippers Paid in advance 1 trip · Hire ₹700 · Advance ₹700$/,
    /^Om Sai Carriers ₹21,000 21 trips · Hire ₹21,000 ₹3,000 paid against no trip$/,
  );
  await phone.tapRow('Om Sai');
  await phone.seeRows(
    /^To pay, of any date ₹21,000/,
    /^Paid against no trip ₹3,000/,
    /^None /,
    /^No vouchers/,
  );

  await phone.tap('Back');
  await phone.search('nashik');
  await phone.tapRow('₹20,000');
  await phone.seeTotals({ 'To pay · 20 trips': '₹20,000' });
  await phone.see(/^₹3,000 paid against no trip/);
});

test('a voucher leads to its payee’s page, where each figure opens records that add up to it', async () => {
  const phone = await openView('List', patilTransport);
  await phone.tapRow('PV-212');
  await phone.tapRow('Dues and statement');
  await phone.see(/^PAN AAAPZ0000A · Updated/);
  await phone.seeTotals({
    'Net paid · 2 vouchers': '₹26,620',
    Gross: '₹38,000',
    TDS: '₹380',
    Diesel: '₹11,000',
  });
  await phone.seeRows(
    /^To pay, of any date ₹17,500 2 trips · Hire ₹20,500 · Advance ₹3,000$/,
    /^Brought forward ₹1,400$/,
    /^Given to their trucks ₹13,200$/,
    /^Deducted on vouchers −₹11,000$/,
    /^Not yet deducted on 31 Dec ₹3,600$/,
    /^PV-212 · 30 Dec ₹14,800 MH 12 AB 1234 TDS ₹200 · Diesel ₹5,000$/,
    /^PV-208 · 24 Dec ₹11,820 MH 12 AB 1234 TDS ₹180 · Diesel ₹6,000$/,
  );

  const totalsBehind = {
    'To pay': { 'To pay · 2 trips': '₹17,500' },
    'Brought forward': { 'Not yet deducted': '₹1,400' },
    'Given to their trucks': { Given: '₹13,200' },
    'Deducted on vouchers': { Diesel: '₹11,000' },
    'Not yet deducted': { 'Not yet deducted': '₹3,600' },
  };
  for (const [row, totals] of Object.entries(totalsBehind)) {
    await phone.tapRow(row);
    await phone.seeNo('Share statement');
    await phone.seeTotals(totals);
    await phone.tap('Back');
  }

  await phone.tap('Next period');
  await phone.see('No vouchers in this period.');
  await phone.seeRows(
    /^To pay, of any date ₹17,500/,
    /^Brought forward ₹3,600$/,
    /₹0$/,
    /₹0$/,
    /^Not yet deducted ₹3,600$/,
    /^No /,
  );
});

test('diesel brought forward opens its entries however old they are, and a zero opens nothing', async () => {
  const phone = await openView('Diesel', async (books) => {
    await paidTrip(books, 'Patil Transport', '2025-03-02');
    await books.fuel({ date: '2025-03-02', amount: 6000 });
    await books.voucher({ date: '2026-08-30' });
  });
  await phone.tapRow('Patil Transport');
  await phone.see('Given to their trucks');
  assert.equal(await phone.control(/^(Given to their trucks|Deducted on vouchers)/).count(), 0);
  await phone.tapRow('Brought forward');
  await phone.seeRows(
    /^Opening balance ₹0$/,
    /₹6,000 2 Mar 2025/,
    /^Voucher PV-212 −₹5,000 30 Aug 2026/,
    /^Closing balance ₹1,000$/,
  );
});

test('an earlier diesel balance has its date, so that nobody deducts it again', async () => {
  const phone = await openView('Diesel', async (books) => {
    await paidTrip(books, 'Patil Transport', '2026-12-02');
    await books.fuel({ date: '2026-12-02', amount: 4800 });
    await books.voucher({ date: '2027-01-04' });
  });
  await phone.tapRow('Patil Transport');
  await phone.see('Not yet deducted on 31 Dec');
  assert.match(
    (await printedBy(phone, 'Share statement')).html,
    /not yet deducted on 31 Dec 2026.*?₹4,800.00/s,
  );

  await phone.tap('Next period');
  await phone.see('Over-deducted');
  assert.match(
    (await printedBy(phone, 'Share statement')).html,
    /over-deducted on 31 Jan 2027<[^₹−]*₹200.00/,
  );
});

test('a payee’s page and statement say how much advance their amount to pay leaves out', async () => {
  const phone = await openView('To pay', async (books) => {
    await books.trip({ owner: 'Om Sai Carriers', advance: '500.25' });
    await books.trip({ owner: 'Om Sai Carriers', hire: 10000, advance: 2000 });
  });
  const leftOut = 'Leaves out 1 trip with no hire (advance ₹500.25)';
  await phone.tap('Dues and statement of Om Sai Carriers');
  await phone.control('Share statement').waitFor();
  await phone.see(leftOut);
  assert.ok((await printedBy(phone, 'Share statement')).text.includes(leftOut));
});

test('a paid trip leads to whoever was paid for it, whether it names no owner or another', async () => {
  for (const owner of [null, 'Khan Roadways']) {
    const phone = await openView('List', async (books) => {
      const { id } = await books.voucher({ date: '2026-12-30' });
      await books.trip({ date: '2026-12-18', voucher_id: id, owner });
    });
    await phone.tapRow('PV-212');
    await phone.tapRow('Nashik');
    await phone.control(/^Paid to Patil Transport/).waitFor();
    assert.equal(await phone.control(/^Owner /).count(), 0);
    await phone.tap(/^Paid to Patil Transport/);
    await phone.seeTotals({ 'Net paid · 1 voucher': '₹14,800' });
  }
});

test('the address of a payee whom the books do not know says so', async () => {
  const books = await stage.books();
  const phone = await stage.open(books);
  await phone.page.goto(`${stage.server.url}/app/${books.id}/payee?payee=Nobody`);
  await phone.see('These books have no such payee');
  await phone.seeNo('Share statement');
});

test('TDS with no PAN is marked, but only once the books record PANs', async () => {
  let books;
  const phone = await openView('Payees', async (created) => {
    books = created;
    await books.voucher({ date: '2026-12-10', payee: 'Khan Roadways' });
    await books.voucher({ ...paidInFull(9500), date: '2026-12-10', payee: 'Jai Malhar Carriers' });
  });
  await phone.seeRows(/^Khan Roadways TDS ₹200/, /^Jai Malhar Carriers TDS ₹0/);

  await books.voucher({ date: '2026-12-10', tds: 100, net: 14900 });
  await books.voucher({ date: '2025-04-01', payee_pan: 'AAAPZ0000A' });
  await phone.tap('Refresh');
  await phone.seeRows(
    /^Khan Roadways No PAN TDS ₹200/,
    /^Patil Transport TDS ₹100/,
    /^Jai Malhar Carriers TDS ₹0/,
  );
});
