import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { drillParams } from '../../common/reports/layout.js';
import { REPORTS } from '../../common/reports/reports.js';
import { pluck, rowsOf, TODAY, useOffice } from './books/office.js';

const office = useOffice();

test('every report of an empty company has zero totals and no groups', async () => {
  const company = await office.newCompany();
  await (await office.newCompany()).add('trips');
  for (const name of Object.keys(REPORTS)) {
    const { totals, ...report } = await company.report(name);
    assert.deepEqual(report, {
      as_of: TODAY,
      has_records: false,
      latest_date: null,
      blank_count: 0,
      group_count: 0,
      follows: null,
      row_count: 0,
      groups: [],
      next_page: null,
    });
    for (const [figure, value] of Object.entries(totals)) {
      assert.match(
        String(value),
        /_(rate|percent)$/.test(figure) ? /^null$/ : /^0(\.0+)?$/,
        `${name} ${figure}`,
      );
    }
  }
});

test("Transport Summary's totals follow the search", async () => {
  const company = await office.newCompany();
  const [x, y] = await company.addAll('trucks', [{ reg_no: 'X' }, { reg_no: 'Y' }]);
  await company.addAll('trips', [
    { truck_id: x.id, freight: 10000 },
    { truck_id: x.id, freight: 12500 },
    { truck_id: y.id, freight: 7500 },
  ]);
  const report = await company.report('transport-summary', { q: 'X' });
  assert.deepEqual(report.totals, {
    trips: 2,
    net_wt: '0.000',
    freight: '22500.00',
    fuel_amount: '0.00',
    fuel_percent: '0.0',
  });
  assert.deepEqual(pluck(report.groups, 'key', 'label'), [['all', '']]);
});

test('the average rate is weighted, on the line and at the top', async () => {
  const company = await office.newCompany();
  await company.addAll('trips', [
    { net_wt: 10, rate: 500, freight: 5000 },
    { net_wt: 30, rate: 400, freight: 12000 },
  ]);
  const report = await company.report('destination');
  assert.deepEqual(
    pluck([report.totals, ...rowsOf(report)], 'avg_rate', 'min_rate', 'max_rate'),
    Array(2).fill(['425.00', '400.0000', '500.0000']),
  );
});

test('a fixed freight counts in the freight, and in none of the rates', async () => {
  const company = await office.newCompany();
  await company.addAll('trips', [
    { destination: 'Pune', net_wt: 10, rate: 500, freight: 5000 },
    { destination: 'Pune', freight: 9000 },
    { destination: 'Pune', net_wt: 12, freight: 700 },
    { destination: 'Wai', rate: 80, freight: 80 },
  ]);
  const report = await company.report('destination');
  const [pune, wai] = rowsOf(report);
  const behindPune = await company.report('destination', { drill: pune.drill });
  assert.deepEqual(
    pluck([report.totals, pune, behindPune.totals, wai], 'freight', 'avg_rate', 'min_rate', 'max_rate'),
    [
      ['14780.00', '500.00', '500.0000', '500.0000'],
      ['14700.00', '500.00', '500.0000', '500.0000'],
      ['14700.00', '500.00', '500.0000', '500.0000'],
      ['80.00', null, null, null],
    ],
  );
});

test("Transport Summary sets the listed trucks' fuel against their freight", async () => {
  const company = await office.newCompany();
  const [busy, unpaid, idle] = await company.addAll('trucks', [
    { reg_no: 'A' },
    { reg_no: 'B' },
    { reg_no: 'C' },
  ]);
  const [{ party_id: party }] = await company.addAll('trips', [
    { truck_id: busy.id, freight: 20000 },
    { truck_id: busy.id, freight: 10000 },
    { truck_id: unpaid.id },
  ]);
  await company.addAll('fuel_entries', [
    { truck_id: busy.id, amount: 6735 },
    { truck_id: busy.id, amount: 999, date: '2026-12-31' },
    { truck_id: unpaid.id, amount: 3265 },
    { truck_id: idle.id, amount: 888 },
  ]);
  const fuelOf = (...totals) => pluck(totals, 'fuel_amount', 'fuel_percent');
  const report = await company.report('transport-summary');
  assert.deepEqual(fuelOf(report.totals, ...rowsOf(report)), [
    ['10000.00', '33.3'],
    ['6735.00', '22.5'],
    ['3265.00', null],
  ]);
  for (const query of [{ party }, { drill: busy.id }]) {
    assert.deepEqual(fuelOf((await company.report('transport-summary', query)).totals), [[null, null]]);
  }
});

test("a pump's heading under a search for one truck opens only that truck's entries", async () => {
  const company = await office.newCompany();
  const truck = await company.add('trucks', { reg_no: 'KA 22 C 4410' });
  await company.addAll('fuel_entries', [{ truck_id: truck.id, amount: 37470 }, { amount: 304540 }]);
  const params = { by: 'pump', q: '4410' };
  const [pump] = (await company.report('diesel', params)).groups;
  const entries = await company.report('diesel', drillParams('diesel', params, pump.drill));
  assert.deepEqual([pump.totals.amount, entries.totals.amount], ['37470.00', '37470.00']);
});

test('a party or a truck with a blank name still has a label', async () => {
  const company = await office.newCompany();
  const truck = await company.add('trucks', { reg_no: '' });
  const party = await company.add('parties', { name: ' \u200b' });
  await company.add('trips', { truck_id: truck.id, party_id: party.id });
  const [group] = (await company.report('pending-challan')).groups;
  const [line] = rowsOf(await company.report('transport-summary'));
  assert.deepEqual([group.label, line.label], ['(blank)', '(blank)']);
});

test('Diesel keeps cash and credit apart, by truck or by pump', async () => {
  const company = await office.newCompany();
  await company.addAll('fuel_entries', [
    { pump: 'Highway Fuels', litres: 100, amount: 9000, mode: 'credit' },
    { pump: 'highway  fuels', litres: 50, amount: 4600, mode: 'cash' },
  ]);
  const totals = {
    entries: 2,
    litres: '150.000',
    amount: '13600.00',
    cash_amount: '4600.00',
    credit_amount: '9000.00',
  };
  for (const [by, labels] of [
    ['truck', ['MH 01 ZZ 0001', 'Highway Fuels']],
    ['pump', ['Highway Fuels', 'MH 01 ZZ 0001']],
  ]) {
    const report = await company.report('diesel', { by });
    assert.deepEqual(
      [report.totals, pluck([...report.groups, ...rowsOf(report)], 'label')],
      [totals, labels],
    );
  }
});

test('slips run in natural order, with blanks last', async () => {
  const company = await office.newCompany();
  const slips = ['7', '0012', 'S-2', 'S-9', 'S-9/2', 'S-9/10', 's-10', `S-${'9'.repeat(30)}`, ' '];
  await company.addAll(
    'trips',
    slips.toReversed().map((slip_no) => ({ slip_no })),
  );
  assert.deepEqual(pluck(rowsOf(await company.report('loading-slip')), 'slip_no'), slips);
});

test('Pending Challan lists the unbilled trips of all dates', async () => {
  const company = await office.newCompany();
  const bill = await company.add('bills');
  await company.addAll('trips', [{}, { date: '2019-05-01' }, { bill_id: bill.id }]);
  const report = await company.report('pending-challan', { from: TODAY, to: TODAY });
  assert.deepEqual(pluck(rowsOf(report), 'date'), ['2019-05-01', TODAY]);
});

test("with a drill, the search covers the records' own text", async () => {
  const company = await office.newCompany();
  await company.addAll('trips', [
    { material: 'Urea', freight: 5 },
    { material: 'Sugar', freight: 7 },
  ]);
  for (const name of ['destination', 'trip-income', 'transport-summary']) {
    const [{ drill }] = rowsOf(await company.report(name));
    const report = await company.report(name, { drill, q: 'urea' });
    assert.deepEqual([report.totals.freight, pluck(rowsOf(report), 'material')], ['5.00', ['Urea']]);
  }
});

test("a stale or another company's drill key is empty, and a malformed one is refused", async () => {
  const [company, other] = [await office.newCompany(), await office.newCompany()];
  await company.add('trips');
  const { truck_id, party_id } = await other.add('trips', { freight: 1 });
  await other.add('invoices', { total: 1 });
  const stale = {
    account: party_id,
    destination: randomUUID(),
    diesel: `${truck_id}.${randomUUID()}`,
    'trip-income': '2020-01-01',
    'transport-summary': truck_id,
    'diesel-recovery': randomUUID(),
  };
  for (const name of Object.keys(REPORTS)) {
    if (stale[name]) assert.equal((await company.report(name, { drill: stale[name] })).row_count, 0);
    for (const drill of ['', "x'", '2027-02-30', 'a.b']) {
      const { status, body } = await company.ask(`/reports/${name}`, { drill });
      assert.deepEqual([status, body.code], [400, 'invalid_request']);
      assert.match(body.message, /^drill/);
    }
  }
});

test('an unknown report is refused with the names of the known ones', async () => {
  const company = await office.newCompany();
  for (const name of ['profit', 'constructor']) {
    const { status, body } = await company.ask(`/reports/${name}`);
    assert.equal(status, 400);
    assert.match(body.message, /account, bill-register, cash/);
  }
});
