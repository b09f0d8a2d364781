import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pluck, useOffice } from './books/office.js';

const office = useOffice();

const PAID = { gross: 20000, tds: 200, diesel_deduction: 5000, net: 14800 };
const WINTER = { from: '2026-12-15', to: '2027-01-20' };

test('totals cover all 120 vouchers while the first page holds 50', async () => {
  const company = await office.newCompany();
  await company.addAll('vouchers', Array(120).fill({ gross: 1000, net: 1000 }));
  const { totals, items, next_page } = await company.get('/vouchers');
  assert.deepEqual([totals.count, totals.net, items.length, next_page], [120, '120000.00', 50, 2]);
  assert.deepEqual((await company.get('/vouchers', { page: 9 })).totals, totals);
});

test('a voucher whose three trips match a truck search is counted once', async () => {
  const company = await office.newCompany();
  const truck = await company.add('trucks', { reg_no: 'MH 12 AB 1234' });
  const [voucher] = await company.addAll('vouchers', [{ gross: 20000, net: 20000 }, PAID]);
  await company.addAll('trips', Array(3).fill({ truck_id: truck.id, voucher_id: voucher.id }));
  const { totals, items } = await company.get('/vouchers', { q: 'mh12ab1234' });
  assert.deepEqual(
    [totals.count, totals.gross, pluck(items, 'trucks')],
    [1, '20000.00', [['MH 12 AB 1234']]],
  );
});

test('a search that matches hundreds of trucks finds their vouchers, and those that match by name', async () => {
  const company = await office.newCompany();
  const trucks = await company.addAll(
    'trucks',
    Array.from({ length: 200 }, (_, i) => ({ reg_no: `KA 22 C ${i}` })),
  );
  const [voucher] = await company.addAll('vouchers', [
    { net: 1 },
    { net: 20, payee: 'KA22 Tippers' },
    { net: 300 },
  ]);
  await company.addAll(
    'trips',
    trucks.map((truck) => ({ truck_id: truck.id, voucher_id: voucher.id })),
  );
  const { totals, items } = await company.get('/vouchers', { q: 'ka22' });
  assert.deepEqual([totals.net, pluck(items, 'net')], ['21.00', ['20.00', '1.00']]);
});

test('TDS counts whether or not a voucher has trips', async () => {
  const company = await office.newCompany();
  const [voucher] = await company.addAll('vouchers', [{ tds: 200 }, { tds: 250 }]);
  await company.add('trips', { voucher_id: voucher.id });
  assert.equal((await company.get('/vouchers')).totals.tds, '450.00');
  assert.deepEqual(pluck((await company.get('/vouchers/summary', { by: 'payee' })).items, 'tds'), ['450.00']);
});

test("TDS quarters start in April whatever the company's year, and lines carry their dates", async () => {
  const company = await office.newCompany({ fy_start_month: 1 });
  await company.addAll('vouchers', [
    { date: '2026-12-31', tds: 200 },
    { date: '2027-01-01', tds: 300 },
  ]);
  const lines = async (by, range) =>
    pluck(
      (await company.get('/vouchers/summary', { ...range, by })).items,
      'key',
      'label',
      'from',
      'to',
      'tds',
    );
  assert.deepEqual(await lines('quarter', { from: '2026-04-01', to: '2027-04-30' }), [
    ['2026-27 Q3', '2026-27 Q3', '2026-10-01', '2026-12-31', '200.00'],
    ['2026-27 Q4', '2026-27 Q4', '2027-01-01', '2027-03-31', '300.00'],
  ]);
  assert.deepEqual(await lines('month', WINTER), [
    ['2026-12', 'December 2026', '2026-12-15', '2026-12-31', '200.00'],
    ['2027-01', 'January 2027', '2027-01-01', '2027-01-20', '300.00'],
  ]);
});

test('payees group ignoring case and extra spaces, and no further', async () => {
  const company = await office.newCompany();
  const payees = ['Ram Roadlines', ' ram  roadlines ', 'Ram Roadline', ' '];
  await company.addAll(
    'vouchers',
    payees.map((payee, i) => ({ payee, tds: 10 - i })),
  );
  const { items } = await company.get('/vouchers/summary', { by: 'payee' });
  assert.deepEqual(pluck(items, 'label', 'count'), [
    ['Ram Roadlines', 2],
    ['Ram Roadline', 1],
    ['(blank)', 1],
  ]);
  for (const [payee, count] of [...pluck(items, 'key', 'count'), ['RAM roadlines', 2], ['nobody', 0]]) {
    assert.equal((await company.get('/vouchers', { payee })).totals.count, count);
  }
});

test('a net that breaks the formula is shown, totalled and flagged as recorded', async () => {
  const company = await office.newCompany();
  const [wrong] = await company.addAll('vouchers', [{ ...PAID, net: 14900 }, PAID]);
  const { totals, items } = await company.get('/vouchers');
  assert.deepEqual([totals.net, totals.mismatch_count, totals.difference], ['29700.00', 1, '100.00']);
  assert.deepEqual(pluck(items, 'net', 'mismatch'), [
    ['14800.00', false],
    ['14900.00', true],
  ]);
  assert.deepEqual((await company.detail('vouchers', wrong)).mismatches, [
    { field: 'net', recorded: '14900.00', expected: '14800.00', difference: '100.00' },
  ]);
});

test('a negative net keeps its sign', async () => {
  const company = await office.newCompany();
  const voucher = await company.add('vouchers', {
    gross: 5000,
    diesel_deduction: 6000,
    net: -1000,
    mode: 'cash',
  });
  const { net, mismatches } = await company.detail('vouchers', voucher);
  assert.deepEqual([net, mismatches], ['-1000.00', []]);
  assert.equal((await company.get('/vouchers')).totals.cash_net, '-1000.00');
  assert.equal((await company.get('/dashboard')).voucher_total, '-1000.00');
  assert.equal((await company.report('cash')).totals.closing, '1000.00');
});

test('a January voucher lists all its 500 December trips, oldest first', async () => {
  const company = await office.newCompany();
  const voucher = await company.add('vouchers', PAID);
  const trip = { voucher_id: voucher.id, net_wt: '20.005', freight: '0.10', advance: 3 };
  await company.addAll('trips', [
    ...Array(499).fill({ ...trip, date: '2026-12-21' }),
    { ...trip, date: '2026-12-18' },
  ]);
  const { net, tds_percent, trips, trip_totals } = await company.detail('vouchers', voucher);
  assert.deepEqual([net, tds_percent, trips.length, trips[0].date], ['14800.00', '1', 500, '2026-12-18']);
  assert.deepEqual(trip_totals, {
    count: 500,
    net_wt: '10002.500',
    freight: '50.00',
    advance: '1500.00',
    hire: null,
  });
});

test('a voucher with no trips and no gross has zero totals and no TDS share', async () => {
  const company = await office.newCompany();
  const [empty, third] = await company.addAll('vouchers', [{}, { gross: 300, tds: 2 }]);
  const { tds_percent, trips, trip_totals } = await company.detail('vouchers', empty);
  assert.deepEqual([tds_percent, trips], [null, []]);
  assert.deepEqual(trip_totals, { count: 0, net_wt: '0.000', freight: '0.00', advance: '0.00', hire: null });
  assert.equal((await company.detail('vouchers', third)).tds_percent, '0.67');
});

test('two spellings of a quote are one payee, and either finds both', async () => {
  const company = await office.newCompany();
  const spellings = ["D'Souza Roadways", 'D’Souza Roadways'];
  await company.addAll(
    'vouchers',
    spellings.map((payee) => ({ payee, tds: 200 })),
  );
  for (const q of spellings) {
    const { items } = await company.get('/vouchers/summary', { by: 'payee', q });
    assert.deepEqual(pluck(items, 'count', 'tds'), [[2, '400.00']]);
  }
});

test("a payee's PAN is that of their latest voucher with one, on any date", async () => {
  const company = await office.newCompany();
  await company.addAll('vouchers', [
    { payee: 'Patil', date: '2025-05-01', payee_pan: 'NEWPZ0000A' },
    { payee: 'Patil', date: '2024-05-01', payee_pan: 'OLDPZ0000A' },
    { payee: 'patil', gross: 20000, tds: 300, payee_pan: ' ' },
    { payee: 'Khan', gross: 300, tds: 2 },
    { payee: 'Om Sai' },
  ]);
  const { items } = await company.get('/vouchers/summary', { by: 'payee' });
  assert.deepEqual(pluck(items, 'label', 'pan', 'pan_missing'), [
    ['Patil', 'NEWPZ0000A', false],
    ['Khan', null, true],
    ['Om Sai', null, false],
  ]);
  assert.deepEqual(
    pluck(await company.csv('/vouchers', { from: '2024-04-01', to: '2027-03-31' }), 'PAN', 'TDS %'),
    [
      ['', ''],
      ['', '0.67'],
      ['NEWPZ0000A', '1.5'],
      ['NEWPZ0000A', ''],
      ['OLDPZ0000A', ''],
    ],
  );
});

test('no PAN is missed in books that record none', async () => {
  await (await office.newCompany()).add('vouchers', { payee_pan: 'AAAPZ0000A' });
  const company = await office.newCompany();
  await company.add('vouchers', PAID);
  const { items } = await company.get('/vouchers/summary', { by: 'payee' });
  assert.deepEqual(pluck(items, 'pan', 'pan_missing'), [[null, false]]);
});

test("a voucher with no payee is never given another's PAN", async () => {
  const company = await office.newCompany();
  await company.addAll('vouchers', [{ payee: '', payee_pan: 'AAAPZ0000A' }, { payee: '' }]);
  assert.deepEqual(pluck(await company.csv('/vouchers'), 'PAN'), ['', 'AAAPZ0000A']);
});
