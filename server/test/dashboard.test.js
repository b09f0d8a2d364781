import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DECEMBER, pluck, TODAY, useOffice } from './books/office.js';

const office = useOffice();

test('an empty company has zeros and twelve empty months', async () => {
  const { trips_by_month, ...figures } = await (await office.newCompany()).get('/dashboard');
  assert.deepEqual(figures, {
    ...{ as_of: TODAY, has_records: false, latest_date: null, from: '2027-01-01', to: '2027-01-31' },
    ...{ trip_income: '0.00', fuel_spend: '0.00', voucher_total: '0.00', bill_total: '0.00' },
    ...{ trip_count: 0, fuel_entry_count: 0, trucks_used: 0, drivers: 0 },
    ...{ first_trip_date: null, up_to_today: null },
  });
  assert.deepEqual(pluck(trips_by_month, 'count'), Array(12).fill(0));
  assert.deepEqual([trips_by_month[0].month, trips_by_month[11].month], ['2026-02', '2027-01']);
});

test("the eight figures cover the whole current month, and only the company's own records", async () => {
  const [company, other] = [await office.newCompany(), await office.newCompany()];
  const [truck] = await company.addAll('trucks', [{}, { reg_no: 'Idle' }]);
  const [driver] = await company.addAll('drivers', [{}, { name: 'Idle' }]);
  await company.addAll('trips', [
    { date: '2027-01-01', freight: 10000, driver_id: driver.id },
    { date: '2027-01-06', freight: 12500, driver_id: driver.id },
    { date: '2027-01-31', freight: 7500, truck_id: truck.id },
    { date: '2026-12-31', freight: 1 },
    { date: '2027-02-01', freight: 1 },
  ]);
  await company.addAll('fuel_entries', [{ amount: '0.10' }, { amount: '0.20' }]);
  await company.add('vouchers', { gross: 20000, net: 14800 });
  await company.add('bills', { gross: 9000, net: 8500 });
  await other.add('trips', { freight: 999 });

  const dashboard = [await company.get('/dashboard')];
  assert.deepEqual(pluck(dashboard, 'trip_income', 'fuel_spend', 'voucher_total', 'bill_total'), [
    ['30000.00', '0.30', '14800.00', '8500.00'],
  ]);
  assert.deepEqual(pluck(dashboard, 'trip_count', 'fuel_entry_count', 'trucks_used', 'drivers'), [
    [3, 2, 2, 1],
  ]);
});

test('a truck with a blank number is not among the trucks used', async () => {
  const company = await office.newCompany();
  const trucks = await company.addAll('trucks', [
    { reg_no: '' },
    { reg_no: ' \u200b' },
    { reg_no: 'MH 12 AB 1234' },
  ]);
  await company.addAll(
    'trips',
    trucks.map(({ id }) => ({ truck_id: id })),
  );
  const { trip_count, trucks_used } = await company.get('/dashboard');
  assert.deepEqual([trip_count, trucks_used], [3, 1]);
  const { row_count, blank_count } = await company.report('transport-summary', { page_size: 1 });
  assert.deepEqual([row_count, blank_count], [3, 2]);
});

test('latest_date is that of the newest record of any kind, up to today', async () => {
  const [company, other] = [await office.newCompany(), await office.newCompany()];
  await other.add('trips');
  await company.add('trips', { date: '2027-01-07' });
  assert.deepEqual(pluck([await company.get('/dashboard', DECEMBER)], 'has_records', 'latest_date'), [
    [true, null],
  ]);

  const tables = ['trips', 'fuel_entries', 'bills', 'invoices', 'vouchers', 'receipts'];
  for (const [i, table] of tables.entries()) {
    const date = `2026-0${i + 1}-15`;
    await company.add(table, { date });
    assert.equal((await company.get('/dashboard')).latest_date, date);
  }
});

test('the chart ends with the current month whatever the period', async () => {
  const company = await office.newCompany();
  const dates = ['2026-01-31', '2026-02-01', '2026-12-01', '2026-12-31', '2027-01-31', '2027-02-01'];
  await company.addAll(
    'trips',
    dates.map((date) => ({ date })),
  );
  for (const range of [
    DECEMBER,
    { from: '2026-02-02', to: '2026-12-30' },
    { from: '2025-01-01', to: '2027-12-31' },
  ]) {
    const { trips_by_month, trip_count } = await company.get('/dashboard', range);
    assert.deepEqual(pluck(trips_by_month, 'count'), [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 1]);
    assert.equal(trip_count, dates.filter((date) => date >= range.from && date <= range.to).length);
  }
});

test('a record keeps its date in any time zone of the server', async (t) => {
  const { TZ = 'UTC' } = process.env;
  t.after(() => (process.env.TZ = TZ));
  const company = await office.newCompany();
  await company.add('trips', { date: '2027-01-01' });
  for (const zone of ['America/Los_Angeles', 'Pacific/Auckland']) {
    process.env.TZ = zone;
    assert.equal((await company.get('/dashboard')).trip_count, 1);
    assert.equal((await company.get('/dashboard', DECEMBER)).trip_count, 0);
    assert.equal((await company.get('/trips')).items[0].date, '2027-01-01');
    assert.equal((await company.report('trip-income')).groups[0].rows[0].label, '1 Jan 2027');
  }
});

test('a range is inclusive, whole, in order and three years at most', async () => {
  const company = await office.newCompany();
  const refusals = [
    [{ from: '2024-04-01', to: '2027-04-01' }, 'range_too_long', /shorter range/],
    [{ from: '2027-01-02', to: '2027-01-01' }, 'invalid_range', /later/],
    [{ from: '2027-01-01' }, 'invalid_range', /together/],
    [{ to: '2027-01-01' }, 'invalid_range', /together/],
    [{ from: '2027-02-30', to: '2027-03-01' }, 'invalid_request', /from .*2027-02-30/],
    [{ from: '2027-02-30' }, 'invalid_request', /2027-02-30/],
    [{ from: '0000-01-01', to: '0000-01-02' }, 'invalid_request', /from/],
    [{ from: '2027-01-01', to: '06/01/2027' }, 'invalid_request', /to /],
  ];
  for (const path of ['/dashboard', '/trips', '/vouchers', '/reports/cash']) {
    await company.get(path, { from: '2024-04-01', to: '2027-03-31' });
    for (const [range, code, message] of refusals) {
      const { status, body } = await company.ask(path, range);
      assert.deepEqual([status, body.code], [400, code]);
      assert.match(body.message, message);
    }
  }
});

test('a range with records dated after today also has its figures without them', async () => {
  const company = await office.newCompany();
  await company.addAll('trips', [
    { date: '2027-01-06', freight: 12500 },
    { date: '2027-02-01', freight: 1 },
  ]);
  assert.equal((await company.get('/dashboard')).up_to_today, null);

  await company.add('vouchers', { date: '2027-01-07', gross: 500, net: 500 });
  const dashboard = await company.get('/dashboard');
  assert.deepEqual(pluck([dashboard, dashboard.up_to_today], 'trip_income', 'voucher_total'), [
    ['12500.00', '500.00'],
    ['12500.00', '0.00'],
  ]);
});

test('first_trip_date passes over a mistyped year', async () => {
  const company = await office.newCompany();
  await company.addAll('trips', [{ date: '0026-12-01' }, { date: '2025-11-07' }, { date: '2026-01-01' }]);
  assert.equal((await company.get('/dashboard')).first_trip_date, '2025-11-07');
});
