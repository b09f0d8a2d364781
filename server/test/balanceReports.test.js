import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DECEMBER, pluck, rowsOf, useOffice } from './books/office.js';

const office = useOffice();

test('Account brings forward earlier invoices and receipts, and posts no bill', async () => {
  const company = await office.newCompany();
  await company.add('invoices', { date: '2026-11-20', total: 10000 });
  await company.add('receipts', { date: '2026-12-05', amount: 4000 });
  await company.add('bills', { date: '2026-12-05', net: 777 });
  const report = await company.report('account', DECEMBER);
  const totals = { opening: '10000.00', debit: '0.00', credit: '4000.00', closing: '6000.00' };
  assert.deepEqual([report.totals, pluck(report.groups, 'label')], [totals, ['Owing']]);

  const { drill } = rowsOf(report)[0];
  const ledger = await company.report('account', { ...DECEMBER, drill });
  assert.deepEqual(pluck(ledger.groups, 'key', 'label', 'totals'), [['2026-12', 'December 2026', totals]]);
  assert.deepEqual(pluck(rowsOf(ledger), 'type', 'credit', 'balance'), [['receipt', '4000.00', '6000.00']]);

  const quiet = await company.report('account', { drill });
  assert.deepEqual([quiet.groups, quiet.totals.opening, quiet.totals.closing], [[], '6000.00', '6000.00']);
});

test("Account's totals add up the matching parties, and namesakes stay apart", async () => {
  const company = await office.newCompany();
  const parties = await company.addAll('parties', [
    { name: 'A' },
    { name: 'B' },
    { name: 'B' },
    { name: 'Idle' },
  ]);
  await company.addAll(
    'invoices',
    [10000, 7000, 50].map((total, i) => ({ date: '2026-11-10', total, party_id: parties[i].id })),
  );
  assert.equal((await company.report('account', { ...DECEMBER, q: 'A' })).totals.opening, '10000.00');
  assert.deepEqual(pluck(rowsOf(await company.report('account', DECEMBER)), 'label'), ['A', 'B', 'B']);
});

test('Cash brings forward its balance, which a search never changes', async () => {
  const company = await office.newCompany();
  const date = '2026-12-05';
  await company.addAll('receipts', [
    { date: '2026-11-10', amount: 50000, mode: 'cash' },
    { date, amount: 9, mode: 'bank' },
  ]);
  await company.add('fuel_entries', { date, pump: 'Highway Fuels', amount: 4600, mode: 'cash' });
  await company.add('vouchers', {
    date,
    gross: 20000,
    tds: 200,
    diesel_deduction: 5000,
    net: 14800,
    mode: 'cash',
  });

  const totals = { opening: '50000.00', cash_in: '0.00', cash_out: '19400.00', closing: '30600.00' };
  const report = await company.report('cash', DECEMBER);
  assert.deepEqual(report.totals, totals);
  assert.deepEqual(pluck(report.groups, 'key', 'label'), [[date, '5 Dec 2026']]);
  assert.deepEqual(pluck(rowsOf(report), 'type', 'balance'), [
    ['voucher', '35200.00'],
    ['fuel', '30600.00'],
  ]);

  const searched = await company.report('cash', { ...DECEMBER, q: 'highway' });
  assert.deepEqual(searched.totals, { ...totals, cash_out: '4600.00' });
  assert.deepEqual(pluck(rowsOf(searched), 'pump', 'balance'), [['Highway Fuels', '30600.00']]);
});

test('days overdue count to today in India', async (t) => {
  const company = await office.newCompany();
  await company.add('invoices', { due_date: '2026-12-27', total: 50000, paid: 20000 });
  t.after(() => office.server.setNow('2027-01-06T06:30:00Z'));
  office.server.setNow('2027-01-05T19:00:00Z');
  const report = await company.report('outstanding');
  assert.equal(report.as_of, '2027-01-06');
  assert.deepEqual(pluck(rowsOf(report), 'outstanding', 'days_overdue'), [['30000.00', 10]]);
});

test('Outstanding ages each debt, and narrows to a bucket or a party', async () => {
  const company = await office.newCompany();
  const party = await company.add('parties', { name: 'Konkan Cement' });
  await company.addAll('invoices', [
    { due_date: '2027-01-20', total: 5000, status: 'non_billed' },
    { due_date: '2026-12-27', total: 3000, party_id: party.id },
    { due_date: '2026-12-27', total: 10000, paid: 12000, party_id: party.id },
  ]);
  assert.deepEqual((await company.report('outstanding', { from: '2020-01-01' })).totals, {
    ...{ count: 2, outstanding: '8000.00', overdue: '3000.00', not_due: '5000.00', days_1_30: '3000.00' },
    ...{ days_31_60: '0.00', days_61_90: '0.00', days_over_90: '0.00' },
  });
  const owed = async (query) =>
    pluck(rowsOf(await company.report('outstanding', query)), 'outstanding', 'status');
  assert.deepEqual(await owed({ bucket: 'not_due' }), [['5000.00', 'non_billed']]);
  assert.deepEqual(await owed({ party: party.id }), [['3000.00', 'billed']]);
  assert.deepEqual(await owed({ party: party.id, bucket: 'days_over_90' }), []);
});

test('each bucket holds its first and its last day, and due today is not overdue', async () => {
  const company = await office.newCompany();
  const edges = {
    not_due: ['2027-01-07', '2027-01-06'],
    days_1_30: ['2027-01-05', '2026-12-07'],
    days_31_60: ['2026-12-06', '2026-11-07'],
    days_61_90: ['2026-11-06', '2026-10-08'],
    days_over_90: ['2026-10-07', '2020-01-01'],
  };
  await company.addAll(
    'invoices',
    Object.values(edges)
      .flat()
      .map((due_date) => ({ due_date, total: 1 })),
  );
  for (const [bucket, dates] of Object.entries(edges)) {
    const report = await company.report('outstanding', { bucket });
    assert.deepEqual(
      [report.totals[bucket], pluck(rowsOf(report), 'due_date')],
      ['2.00', dates.toReversed()],
    );
  }
});

test('money that is not set off shows as on account', async () => {
  const company = await office.newCompany();
  const invoice = await company.add('invoices', { invoice_no: 'INV-104', total: 50000, paid: 20000 });
  await company.addAll('receipts', [{ amount: 20000, invoice_id: invoice.id }, { amount: 5000 }]);
  const [{ key, totals }] = (await company.report('outstanding')).groups;
  assert.deepEqual([key, totals.outstanding, totals.on_account], [invoice.party_id, '30000.00', '5000.00']);
  assert.deepEqual(pluck(rowsOf(await company.report('account', { drill: key })), 'invoice_no', 'balance'), [
    ['INV-104', '50000.00'],
    ['INV-104', '30000.00'],
    [null, '25000.00'],
  ]);
});

test('an unlinked receipt that has paid invoices is not on account', async () => {
  const company = await office.newCompany();
  await company.addAll('invoices', [...Array(2).fill({ total: 10000, paid: 10000 }), { total: 8000 }]);
  await company.add('receipts', { amount: 20000 });
  const [{ totals }] = (await company.report('outstanding')).groups;
  assert.deepEqual([totals.outstanding, totals.on_account], ['8000.00', '0.00']);
});

test("a debtor's contact is the party's, or else that of its latest invoice with one", async () => {
  const company = await office.newCompany();
  const [own, blank, none] = await company.addAll('parties', [{ contact: '111' }, { contact: ' ' }, {}]);
  await company.addAll('invoices', [
    { party_id: own.id, total: 30, contact: '999' },
    { party_id: blank.id, total: 20, contact: '888', date: '2026-01-01' },
    { party_id: blank.id, contact: '222', date: '2026-06-01' },
    { party_id: blank.id, contact: '' },
    { party_id: none.id, total: 10 },
  ]);
  assert.deepEqual(pluck((await company.report('outstanding')).groups, 'contact'), ['111', '222', null]);
});

test("a debtor's phones are the numbers in its contact", async () => {
  const company = await office.newCompany();
  await company.add('invoices', { total: 1, contact: 'Pune 411019, 98220 33333 / 98220 44444' });
  assert.deepEqual((await company.report('outstanding')).groups[0].phones, ['9822033333', '9822044444']);
});

test('a reminder leaves out whatever is dated after today', async () => {
  const company = await office.newCompany();
  const nextWeek = '2027-01-13';
  await company.addAll('invoices', [
    { total: 10000 },
    { total: 7000, date: nextWeek },
    { total: -300, date: nextWeek },
  ]);
  await company.add('receipts', { amount: 5000, date: nextWeek });
  const [{ totals, reminder }] = (await company.report('outstanding')).groups;
  assert.deepEqual([totals.outstanding, totals.on_account], ['17000.00', '0.00']);
  assert.deepEqual(reminder, { unpaid: '10000.00', overpaid: '0.00', payable: '10000.00' });
});

test('credit notes and money on account leave nothing payable, whatever the search', async () => {
  const company = await office.newCompany();
  await company.addAll('invoices', [{ total: 9000 }, { total: 1000, invoice_no: 'INV-7' }, { total: -4000 }]);
  await company.add('receipts', { amount: 6000 });
  const [{ reminder }] = (await company.report('outstanding', { q: 'INV-7' })).groups;
  assert.deepEqual(reminder, { unpaid: '10000.00', overpaid: '4000.00', payable: '0.00' });
});

test("the cash book finds a receipt by its invoice's number", async () => {
  const company = await office.newCompany();
  const invoice = await company.add('invoices', { invoice_no: 'INV-104' });
  await company.addAll('receipts', [
    { amount: 700, mode: 'cash', invoice_id: invoice.id },
    { amount: 50, mode: 'cash' },
  ]);
  for (const query of [{ q: 'inv-104' }, { q: 'works inv104', match: 'loose' }]) {
    const { totals } = await company.report('cash', query);
    assert.deepEqual([totals.cash_in, totals.closing], ['700.00', '750.00']);
  }
});

test('a page names the row before it, which shows that an entry has moved although no total has', async () => {
  const company = await office.newCompany();
  const days = ['2026-12-01', '2026-12-02', '2026-12-03', '2026-12-04'];
  const [first, second, third] = await company.addAll(
    'receipts',
    days.map((date) => ({ date, amount: 100, mode: 'cash' })),
  );
  const page = (number) => company.report('cash', { ...DECEMBER, page: number, page_size: 2 });
  const shown = await page(1);
  assert.deepEqual([shown.follows, (await page(2)).follows], [null, second.id]);

  await office.server.sql("update receipts set date = '2026-12-20' where id = $1", [first.id]);
  const next = await page(2);
  assert.deepEqual([next.totals, next.follows], [shown.totals, third.id]);
});

test('an empty report gives the date of its newest record up to today', async () => {
  const company = await office.newCompany();
  await company.addAll('receipts', [{ date: '2026-08-14', mode: 'cash' }, { date: '2026-09-30' }]);
  await company.addAll('fuel_entries', [
    { date: '2026-07-01', mode: 'cash' },
    { date: '2027-03-01', mode: 'cash' },
  ]);
  await company.add('bills', { date: '2027-03-01' });
  const replies = [
    await company.report('cash'),
    await company.report('bill-register'),
    await company.get('/vouchers'),
  ];
  assert.deepEqual(pluck(replies, 'has_records', 'latest_date'), [
    [true, '2026-08-14'],
    [true, null],
    [false, null],
  ]);
});
