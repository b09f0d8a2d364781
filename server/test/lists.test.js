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

test('a trip is found by any one column of its text', async () => {
  const company = await office.newCompany();
  const truck = await company.add('trucks', { reg_no: 'MH 12 AB 1234' });
  const party = await company.add('parties', { name: 'श्री गणेश ट्रान्सपोर्ट' });
  const text = { destination: 'Navi  Mumbai', material: 'Émery', challan_no: 'C-77', slip_no: 'S-88' };
  await company.addAll('trips', [{ ...text, truck_id: truck.id, party_id: party.id }, {}]);

  for (const q of ['mh12ab1234', 'MH-12.AB', '12 ab', 'गणेश', ' NAVI MUM ', 'éMERY', 'c-77', '88']) {
    assert.deepEqual(await found(company, '/trips', { q }, 'slip_no'), ['S-88'], q);
  }
  for (const q of ['mumbai émery', 'mumbai\némery', '77s', '.']) {
    assert.deepEqual(await found(company, '/trips', { q }, 'slip_no'), [], q);
  }
  assert.equal((await company.get('/trips', { q: '  ' })).items.length, 2);
});

test('%, _, \\ and quotes are ordinary characters', async () => {
  const company = await office.newCompany();
  const materials = ['50% fines', 'mix_a', 'a\\b', "O'Neil", 'A & B <Carriers>'];
  await company.addAll(
    'trips',
    materials.map((material) => ({ material })),
  );
  for (const [i, q] of ['%', '_', '\\', "'", '& b <'].entries()) {
    assert.deepEqual(await found(company, '/trips', { q }, 'material'), [materials[i]]);
  }
});

test('a search may have 100 characters once trimmed', async () => {
  const company = await office.newCompany();
  await company.get('/trips', { q: ` ${'🚚'.repeat(100)} ` });
  const { status, body } = await company.ask('/trips', { q: 'x'.repeat(101) });
  assert.deepEqual([status, body.code], [400, 'invalid_request']);
  assert.match(body.message, /^q .*100/);
});

test('the no_voucher filter shows the trips that no voucher has paid', async () => {
  const company = await office.newCompany();
  const voucher = await company.add('vouchers');
  await company.addAll('trips', [{ slip_no: 'paid', voucher_id: voucher.id }, { slip_no: 'unpaid' }]);
  assert.deepEqual(await found(company, '/trips', { status: 'no_voucher' }, 'slip_no'), ['unpaid']);
});

test('a bill is found by its number or its party', async () => {
  const company = await office.newCompany();
  const party = await company.add('parties', { name: 'Konkan Cement' });
  await company.addAll('bills', [{ bill_no: 'B-1', party_id: party.id }, { bill_no: 'B-2' }]);
  assert.deepEqual(await found(company, '/bills', { q: 'KONKAN' }, 'party_name'), ['Konkan Cement']);
  assert.deepEqual(await found(company, '/bills', { q: 'b-2' }, 'bill_no'), ['B-2']);
});

test('an invoice is found by number, customer or contact, within its status', async () => {
  const company = await office.newCompany();
  await company.addAll('invoices', [
    {
      invoice_no: 'INV-104',
      customer_name: 'Shree Logistics',
      status: 'non_billed',
      contact: '(020) 5550-1234',
    },
    { invoice_no: 'INV-105' },
  ]);
  const numbers = (query) => found(company, '/invoices', query, 'invoice_no');
  for (const q of ['shree', 'inv-104', '02055501234', '555 01 234', '(020)']) {
    assert.deepEqual(await numbers({ q, status: 'non_billed' }), ['INV-104'], q);
    assert.deepEqual(await numbers({ q, status: 'billed' }), [], q);
  }
  assert.deepEqual(await numbers({}), ['INV-105', 'INV-104']);
});

test('a bad parameter is refused by name', async () => {
  const company = await office.newCompany();
  const requests = [
    ['/trips', { status: 'billed' }],
    ['/trips', { page: 0 }],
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
