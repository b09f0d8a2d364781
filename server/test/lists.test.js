import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DECEMBER, pluck, useOffice } from './books/office.js';

const office = useOffice();

const found = async (company, list, query, field) => pluck((await company.get(list, query)).items, field);

test('pages of fifty run newest first, with no row twice', async () => {
  const company = await office.newCompany();
  const trips = Array.from({ length: 100 }, (_, i) => ({
    date: `2027-01-0${1 + Math.floor(i / 40)}`,
    slip_no: `${i}`,
  }));
  await company.addAll('trips', trips);
  const pages = await company.pages('/trips');
  assert.deepEqual(pluck(pages, 'next_page'), [2, null]);
  assert.deepEqual(
    pages.flatMap((page) => pluck(page.items, 'slip_no')),
    pluck(trips, 'slip_no').reverse(),
  );
  assert.deepEqual((await company.get('/trips', { page: 3 })).items, []);
});

test("an item has its table's columns and the names that it shows, and nothing else", async () => {
  const company = await office.newCompany();
  await company.add('trips');
  const [trip] = (await company.get('/trips')).items;
  const fields = `id company_id date truck_id driver_id party_id destination material gross_wt tare_wt net_wt
    challan_no slip_no rate freight advance bill_id voucher_id reg_no party_name owner hire`;
  assert.deepEqual(Object.keys(trip).sort(), fields.split(/\s+/).sort());
  assert.deepEqual([trip.net_wt, trip.rate, trip.freight, trip.bill_id], ['0.000', '0.0000', '0.00', null]);
});

test('has_records tells an empty company from an empty range or search', async () => {
  const company = await office.newCompany();
  for (const table of ['trips', 'bills', 'invoices', 'vouchers']) {
    assert.equal((await company.get(`/${table}`)).has_records, false);
    await company.add(table);
    for (const query of [DECEMBER, { q: 'nothing like it' }]) {
      const { items, has_records } = await company.get(`/${table}`, query);
      assert.deepEqual([items, has_records], [[], true]);
    }
  }
});

test('the no_voucher filter shows the trips that no voucher has paid', async () => {
  const company = await office.newCompany();
  const voucher = await company.add('vouchers');
  await company.addAll('trips', [{ slip_no: 'paid', voucher_id: voucher.id }, { slip_no: 'unpaid' }]);
  assert.deepEqual(await found(company, '/trips', { status: 'no_voucher' }, 'slip_no'), ['unpaid']);
});

test('an empty list gives the date of its newest record up to today', async () => {
  const company = await office.newCompany();
  assert.equal((await company.get('/trips')).latest_date, null);
  await company.addAll('trips', [{ date: '2026-03-02' }, { date: '2026-08-14' }, { date: '2027-05-01' }]);
  await company.add('bills', { date: '2026-10-01' });
  assert.equal((await company.get('/trips')).latest_date, '2026-08-14');
});

test("a list's totals cover every page of what it matches", async () => {
  const company = await office.newCompany();
  const trip = { net_wt: '20.005', freight: '9702.43', advance: '0.10' };
  await company.addAll('trips', [trip, { ...trip, advance: '0.20' }, { ...trip, date: '2026-12-31' }]);
  assert.deepEqual((await company.get('/trips/totals', { page_size: 1 })).totals, {
    count: 2,
    net_wt: '40.010',
    freight: '19404.86',
    advance: '0.30',
  });

  const bill = { quantity: '1.5', gross: 900, deductions: 50, net: 850 };
  await company.addAll('bills', [bill, bill, { ...bill, bill_no: 'X' }]);
  assert.deepEqual((await company.get('/bills/totals', { q: 'b' })).totals, {
    count: 2,
    quantity: '3.000',
    gross: '1800.00',
    deductions: '100.00',
    net: '1700.00',
  });

  await company.addAll('invoices', [
    { taxable: 1000, cgst: 90, sgst: 91, total: 1181, paid: 500 },
    { taxable: 2000, igst: 100, total: 2100 },
    { taxable: 7, total: 7, status: 'non_billed' },
  ]);
  assert.deepEqual((await company.get('/invoices/totals', { status: 'billed' })).totals, {
    count: 2,
    taxable: '3000.00',
    cgst: '90.00',
    sgst: '91.00',
    igst: '100.00',
    total: '3281.00',
    paid: '500.00',
  });
  assert.equal((await company.get('/invoices/totals', DECEMBER)).totals.total, '0.00');
});

test('the party filter tells a party from its near namesake, in the list, its totals and its export', async () => {
  const company = await office.newCompany();
  const [cement, works] = await company.addAll('parties', [
    { name: 'Shree Cement' },
    { name: 'Shree Cement Works' },
  ]);
  for (const [table, amount, title] of [
    ['trips', 'freight', 'Freight'],
    ['bills', 'net', 'Net'],
    ['invoices', 'total', 'Total'],
  ]) {
    await company.addAll(table, [
      { party_id: cement.id, [amount]: 100 },
      { party_id: works.id, [amount]: 7 },
    ]);
    const query = { party: cement.id };
    assert.deepEqual(await found(company, `/${table}`, query, amount), ['100.00']);
    assert.equal((await company.get(`/${table}/totals`, query)).totals[amount], '100.00');
    assert.deepEqual(pluck(await company.csv(`/${table}`, query), 'Party', title), [
      ['Shree Cement', '100.00'],
    ]);
  }
});

test('the truck filter narrows trips, together with the party filter', async () => {
  const company = await office.newCompany();
  const truck = await company.add('trucks');
  const party = await company.add('parties');
  await company.addAll('trips', [
    { slip_no: 'both', truck_id: truck.id, party_id: party.id },
    { slip_no: 'truck', truck_id: truck.id },
    { slip_no: 'party', party_id: party.id },
  ]);
  assert.deepEqual(await found(company, '/trips', { truck: truck.id }, 'slip_no'), ['truck', 'both']);
  assert.deepEqual(pluck(await company.csv('/trips', { truck: truck.id }), 'Slip'), ['truck', 'both']);
  assert.deepEqual(await found(company, '/trips', { truck: truck.id, party: party.id }, 'slip_no'), ['both']);
});

test('parties are listed by name in pages, with the contacts that tell namesakes apart', async () => {
  const [company, other] = [await office.newCompany(), await office.newCompany()];
  const stranger = await other.add('parties', { name: 'Bhima Agro' });
  const [konkan] = await company.addAll('parties', [
    { name: 'Konkan Steel', contact: '55502-10001' },
    { name: '' },
    { name: 'bhima Agro', contact: 'Pune depot' },
  ]);
  const pages = await company.pages('/parties', { page_size: 2 });
  assert.deepEqual(
    pages.map(({ items }) => pluck(items, 'name')),
    [['bhima Agro', 'Konkan Steel'], ['']],
  );
  assert.equal(pages[1].follows, konkan.id);

  const choice = { id: konkan.id, name: 'Konkan Steel', contact: '55502-10001' };
  for (const query of [
    { q: 'KAN st' },
    { q: '+91 5550210001' },
    { q: 'steel konkan', match: 'loose' },
    { party: konkan.id },
  ]) {
    assert.deepEqual((await company.get('/parties', query)).items, [choice]);
  }
  assert.deepEqual((await company.get('/parties', { party: stranger.id })).items, []);
});

test('trucks are listed by number, and found however the number is spaced', async () => {
  const company = await office.newCompany();
  const [truck] = await company.addAll('trucks', [{ reg_no: 'MH 12 AB 1234' }, { reg_no: 'ka 22 C 4410' }]);
  assert.deepEqual(await found(company, '/trucks', {}, 'reg_no'), ['ka 22 C 4410', 'MH 12 AB 1234']);
  for (const query of [{ q: 'mh12ab' }, { truck: truck.id }]) {
    assert.deepEqual((await company.get('/trucks', query)).items, [
      { id: truck.id, reg_no: 'MH 12 AB 1234' },
    ]);
  }
});

test('a bad parameter is refused by name', async () => {
  const company = await office.newCompany();
  const requests = [
    ['/trips', { status: 'billed' }],
    ['/trips', { page: 0 }],
    ['/trips', { sort: 'freight' }],
    ['/trips', { match: 'fuzzy' }],
    ['/trips/totals', { format: 'csv' }],
    ['/bills', { truck: company.id }],
    ['/invoices/totals', { truck: company.id }],
    ['/dashboard', { party: company.id }],
    ['/find', { party: company.id, q: '1' }],
    ['/parties', { sort: 'label' }],
    ['/checks', { truck: company.id }],
    ['/trips', { page: '1e999' }],
    ['/vouchers', { page_size: 'Infinity' }],
    ['/bills', { page_size: 2001 }],
    ['/vouchers', { has: 'gst' }],
    ['/vouchers/summary', { by: 'truck' }],
    ['/reports/outstanding', { party: 'Konkan' }],
    ['/reports/outstanding', { bucket: 'old' }],
    ['/reports/cash', { format: 'pdf' }],
  ];
  for (const [path, query] of requests) {
    const { status, body } = await company.ask(path, query);
    assert.deepEqual([status, body.code], [400, 'invalid_request'], JSON.stringify(query));
    assert.ok(body.message.startsWith(Object.keys(query)[0]), body.message);
  }
});
