import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { pluck, rowsOf, useOffice } from './books/office.js';

const office = useOffice();

const WINTER = { from: '2026-11-01', to: '2027-01-31' };

async function companyWithDebtors() {
  const company = await office.newCompany();
  const [shree, works, deccan] = await company.addAll('parties', [
    { name: 'Shree Cement' },
    { name: 'Shree Cement Works' },
    { name: 'Deccan Steel' },
  ]);
  await company.addAll('invoices', [
    { party_id: shree.id, total: 500, due_date: '2026-12-27' },
    { party_id: shree.id, total: 40, due_date: '2026-01-01' },
    { party_id: works.id, total: 9000 },
    { party_id: deccan.id, total: 700, due_date: '2027-01-05' },
  ]);
  return { company, shree };
}

test('folded, pages count groups and row_count still counts rows', async () => {
  const { company } = await companyWithDebtors();
  const pages = await company.pages('/reports/outstanding', { rows: 'none', page_size: 2 });
  assert.deepEqual(
    pages.map((page) => pluck(page.groups, 'label', 'row_count', 'rows')),
    [
      [
        ['Shree Cement Works', 1, []],
        ['Deccan Steel', 1, []],
      ],
      [['Shree Cement', 2, []]],
    ],
  );
  assert.deepEqual(pluck(pages, 'row_count', 'group_count', 'follows'), [
    [4, 3, null],
    [4, 3, pages[0].groups[1].key],
  ]);
});

test("a party's filter or its group gives it alone, where a search gives its longer namesake too", async () => {
  const { company, shree } = await companyWithDebtors();
  assert.equal((await company.report('outstanding', { q: 'Shree Cement' })).totals.outstanding, '9540.00');
  for (const query of [{ party: shree.id }, { group: shree.id }]) {
    assert.equal((await company.report('outstanding', query)).totals.outstanding, '540.00');
    assert.deepEqual(pluck(await company.csv('/reports/outstanding', query), 'Party'), [
      'Shree Cement',
      'Shree Cement',
    ]);
  }
});

test('overdue is the four late buckets together', async () => {
  const { company } = await companyWithDebtors();
  const { totals, groups } = await company.report('outstanding', { bucket: 'overdue' });
  assert.deepEqual([totals.outstanding, totals.overdue, totals.not_due], ['1240.00', '1240.00', '0.00']);
  assert.deepEqual(pluck(groups, 'label'), ['Deccan Steel', 'Shree Cement']);
});

test('nulls come last whichever way a report is sorted', async () => {
  const company = await office.newCompany();
  await company.addAll('trips', [
    { destination: 'Akola', freight: 9000 },
    { destination: 'Pune', net_wt: 10, rate: 500, freight: 5000 },
    { destination: 'Wai', net_wt: 10, rate: 90, freight: 900 },
  ]);
  const labels = async (sort) => pluck(rowsOf(await company.report('destination', { sort })), 'label');
  assert.deepEqual(await labels('avg_rate'), ['Wai', 'Pune', 'Akola']);
  assert.deepEqual(await labels('-avg_rate'), ['Pune', 'Wai', 'Akola']);
});

test('days and months sort by date for their label', async () => {
  const company = await office.newCompany();
  const dates = ['2026-11-30', '2026-12-09', '2026-12-10', '2027-01-02'];
  await company.addAll(
    'trips',
    dates.map((date) => ({ date })),
  );
  const report = await company.report('trip-income', { ...WINTER, sort: '-label' });
  assert.deepEqual(pluck(report.groups, 'label'), ['January 2027', 'December 2026', 'November 2026']);
  assert.deepEqual(pluck(rowsOf(report), 'date'), dates.toReversed());
});

test('namesakes keep their numbers when only one is listed', async () => {
  const company = await office.newCompany();
  const [first, second] = [randomUUID(), randomUUID()].sort();
  const parties = await company.addAll('parties', [
    { id: first, name: 'Shree Cement', contact: '98220 33333' },
    { id: second, name: 'SHREE  CEMENT' },
    { id: randomUUID(), name: 'Shree Cement Works' },
  ]);
  await company.addAll(
    'trips',
    parties.map(({ id }) => ({ party_id: id })),
  );
  const groups = async (query) => (await company.report('pending-challan', query)).groups;
  assert.deepEqual(pluck(await groups(), 'namesake', 'contact'), [
    [1, '98220 33333'],
    [2, null],
    [undefined, null],
  ]);
  assert.deepEqual(pluck(await groups({ party: second }), 'namesake'), [2]);
});

test('a parameter that cannot apply is refused by name', async () => {
  const company = await office.newCompany();
  const id = randomUUID();
  const refused = [
    ['/reports/cash', { sort: 'closing' }],
    ['/reports/cash', { party: id }],
    ['/reports/account', { sort: 'debit', drill: id }],
    ['/reports/account', { group: id }],
    ['/reports/account', { truck: id }],
    ['/reports/bill-register', { sort: 'net' }],
    ['/reports/loading-slip', { sort: 'label' }],
    ['/reports/diesel', { party: id }],
    ['/reports/diesel', { group: id, drill: `${id}.` }],
    ['/reports/diesel', { sort: 'freight' }],
    ['/reports/destination', { payee: 'Patil' }],
    ['/reports/pending-challan', { bucket: 'overdue' }],
    ['/reports/transport-summary', { group: id }],
    ['/vouchers', { rows: 'none' }],
    ['/vouchers', { truck: id }],
    ['/vouchers', { sort: 'label' }],
    ['/vouchers/summary', { sort: 'date', by: 'month' }],
    ['/vouchers/summary', { party: 'anything', by: 'payee' }],
  ];
  for (const [path, query] of refused) {
    const { status, body } = await company.ask(path, query);
    assert.deepEqual([status, body.code], [400, 'invalid_request'], `${path} ${JSON.stringify(query)}`);
    assert.ok(body.message.startsWith(`${Object.keys(query)[0]} `), body.message);
  }
});
