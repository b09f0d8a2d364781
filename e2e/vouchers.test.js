import assert from 'node:assert/strict';
import { test } from 'node:test';
import { voucher212 } from './support/desktop.js';
import { useStage } from './support/stage.js';

const stage = useStage();

async function openVouchers(fill) {
  const books = await stage.books();
  await fill(books);
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Vouchers');
  return phone;
}

async function lastQuarter(books) {
  await books.voucher({ voucher_no: 'PV-1', date: '2026-10-05', payee: 'Ram Roadlines' });
  await books.voucher({
    voucher_no: 'PV-2',
    date: '2026-12-31',
    payee: ' ram  roadlines ',
    tds: 250,
    diesel_deduction: 1500,
    net: 18250,
    mode: 'cash',
  });
  await books.voucher({ voucher_no: 'PV-3', date: '2026-12-10', payee: 'Ram Roadline', tds: 0, net: 15000 });
  await books.voucher({
    voucher_no: 'PV-4',
    date: '2027-01-01',
    payee: 'Ram Roadlines',
    tds: 300,
    net: 14700,
  });
}

test('Why was this truck owner paid ₹14,800 and not ₹20,000?', async () => {
  const phone = await openVouchers(voucher212);
  await phone.seeRows(/^Patil Transport ₹14,800 PV-212 · 6 Jan( · MH 12 AB 1234)? TDS ₹200 · Diesel ₹5,000$/);
  await phone.tapRow('Patil Transport');
  await phone.see('How it adds up');
  const sum = await phone.text('How it adds up').locator('..').innerText();
  assert.match(
    sum.replace(/\s+/g, ' '),
    /Gross amount ₹20,000 TDS \(1% of gross\) −₹200 Diesel deduction −₹5,000 Net paid ₹14,800$/,
  );
});

test('Which trips did that cover?', async () => {
  const phone = await openVouchers(voucher212);
  await phone.tapRow('Patil Transport');
  await phone.seeGroups(/Trips paid · 2 46.000 t/);
  await phone.seeRows(
    /^Patil Transport/,
    /^MH 12 AB 1234 · Pune ₹12,000 18 Dec 2026 · Challan 4471 · 24.000 t Advance ₹2,000$/,
    /^MH 12 AB 1234 · Nashik ₹11,000 21 Dec 2026 · Challan 4502 · 22.000 t Advance ₹1,000$/,
    /^Freight on these trips ₹23,000 .*Advance ₹3,000$/,
  );
});

test('How much TDS did we deduct from each payee last quarter?', async () => {
  const phone = await openVouchers(lastQuarter);
  await phone.pickRange('Last quarter');
  await phone.tap('Payees');
  await phone.seeRows(/^Ram Roadlines TDS ₹450 2 vouchers/i, /^Ram Roadline TDS ₹0 1 voucher /);
  await phone.tapRow('2 vouchers');
  await phone.tap('Search or export these vouchers');
  await phone.seeRows(/PV-2/, /PV-1/);
  await phone.seeTotals({
    'Net paid · 2 vouchers': '₹33,050',
    Gross: '₹40,000',
    TDS: '₹450',
    Diesel: '₹6,500',
  });
});

test('How much diesel did we recover in December?', async () => {
  const phone = await openVouchers(lastQuarter);
  await phone.pickRange('Last month');
  await phone.seeTotals({ Diesel: '₹6,500' });
  await phone.tap(/^Net paid/);
  await phone.seeTotals({ 'By bank': '₹15,000', 'In cash': '₹18,250' });
});

test('a quarter’s line lists only what the range and filter let into it', async () => {
  const phone = await openVouchers(lastQuarter);
  await phone.tap(/^Date range, /);
  await phone.enterDates('01/12/2026', '31/01/2027');
  await phone.tap(/^Filters/, 'With TDS', 'Done', 'Periods', 'By quarter');
  await phone.seeRows(/^2026-27 Q3 Only 1 – 31 Dec TDS ₹250/, /^2026-27 Q4 Only 1 – 31 Jan TDS ₹300/);
  await phone.tapRow('Q3');
  await phone.seeRows(/PV-2/);
  await phone.seeTotals({ TDS: '₹250' });
});

test('a payee’s line under a filter opens just the vouchers that it adds up', async () => {
  const phone = await openVouchers(lastQuarter);
  await phone.pickRange('Last quarter');
  await phone.tap('Payees', /^Filters/, 'Cash', 'Done');
  await phone.tapRow('TDS ₹250');
  await phone.seeRows(/PV-2/);
  await phone.seeTotals({ TDS: '₹250' });
});

test('a net that breaks the formula is shown as recorded, with the difference', async () => {
  const phone = await openVouchers(async (books) => {
    await books.voucher({ net: 14900 });
    await books.voucher({ voucher_no: 'PV-213' });
  });
  await phone.seeTotals({ 'Net paid · 2 vouchers': '₹29,700' });
  await phone.see(/1 voucher does not add up: net is ₹100 over/);
  await phone.tap(/^Filters/, 'Not adding up', 'Done');
  await phone.seeRows(/Check net ₹14,900/);
  await phone.tapRow('PV-212');
  await phone.see(
    /^The recorded net of ₹14,900 is ₹100 more than gross less TDS and diesel, which comes to ₹14,800/,
  );
  await phone.see('No trips are linked to this voucher.');
});

test('a 500-trip voucher scrolls to its totals', async () => {
  const phone = await openVouchers(async (books) => {
    const { id } = await books.voucher({ voucher_no: 'PV-500' });
    for (let trip = 1; trip <= 500; trip++) await books.trip({ voucher_id: id, challan_no: `C-${trip}` });
  });
  await phone.tapRow('PV-500');
  await phone.see('Trips paid · 500');
  assert.ok((await phone.rows()).length < 50);
  await phone.scrollToEnd(/Freight on these trips ₹50,00,000/);
});

test('voucher, trip and bill lead to each other, and a deleted record says so', async () => {
  let bill;
  const phone = await openVouchers(async (books) => {
    const { trips } = await voucher212(books);
    bill = await books.bill({ gross: 12000, net: 11750 });
    await books.billTrip(bill, trips[0]);
    await stage.server.sql('update trips set bill_id = $1 where id = $2', [bill.id, trips[0].id]);
  });
  await phone.tapRow('PV-212');
  await phone.tapRow('Challan 4471');
  await phone.tap(/^Bill B-7/);
  await phone.seeTotals({ 'Net amount': '₹11,750' });
  await phone.tapRow('24 at ₹500');
  await phone.tap(/^Paying voucher PV-212/);
  await phone.see('Voucher PV-212');

  await stage.server.sql('delete from bills where id = $1', [bill.id]);
  await phone.page.goBack();
  await phone.see('Trip 4471');
  await phone.page.goBack();
  await phone.see('This record has been deleted');
  await phone.seeNo('₹11,750');
});

test('text stays text on screen and in search', async () => {
  const payees = ['A & B <Carriers>', 'श्री गणेश ट्रान्सपोर्ट', '=SUM(A1)'];
  const phone = await openVouchers(async (books) => {
    for (const payee of payees) await books.voucher({ payee, gross: '128656.50', net: '123456.50' });
  });
  for (const payee of payees) await phone.see(payee);

  await phone.search('गणेश');
  await phone.seeRows(/श्री गणेश/);
  await phone.search('b <c');
  await phone.seeRows(/A & B <Carriers>/);
});
