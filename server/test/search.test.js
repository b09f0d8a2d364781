import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pluck, rowsOf, useOffice } from './books/office.js';

const office = useOffice();

async function found(company, path, query, field) {
  const reply = await company.get(path, query);
  return pluck(reply.items ?? rowsOf(reply), field);
}

async function assertFoundOnlyLoosely(company, path, q, field, expected) {
  assert.deepEqual(await found(company, path, { q }, field), [], `${path} ${q}`);
  assert.deepEqual(await found(company, path, { q, match: 'loose' }, field), expected, `${path} ${q}`);
}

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

test("an invoice is found by its party's name, whatever customer it was made out to", async () => {
  const company = await office.newCompany();
  const party = await company.add('parties', { name: 'Konkan Cement' });
  await company.addAll('invoices', [{ invoice_no: 'I-1', party_id: party.id, customer_name: 'Unit 2' }, {}]);
  assert.deepEqual(await found(company, '/invoices', { q: 'konkan' }, 'invoice_no'), ['I-1']);
});

test('a phone number matches however it is punctuated, prefixed or pasted', async () => {
  const company = await office.newCompany();
  const spellings = [
    '5550233333',
    '(+91) 55502 33333',
    '0091 55502.33333',
    '055502/33333',
    '\u202a५५५०२\u201133333\u202c',
  ];
  await company.addAll(
    'invoices',
    [...spellings, '55502 33334'].map((contact) => ({ contact })),
  );
  for (const q of [...spellings, 'tel:+915550233333']) {
    for (const match of [undefined, 'loose']) {
      assert.deepEqual(await found(company, '/invoices', { q, match }, 'contact'), spellings.toReversed(), q);
    }
  }
  assert.equal((await company.get('/invoices', { q: '+91 55502 3' })).items.length, 6);
});

test('text that looks the same is found and grouped as the same', async () => {
  const company = await office.newCompany();
  const spellings = ["D'Souza Roadways 2", 'D’Souza Road\u00adways २\u200b'];
  for (const name of spellings) {
    await company.add('vouchers', { payee: name, tds: 200 });
    await company.add('trips', { destination: name });
    await company.add('fuel_entries', { pump: name });
  }
  for (const q of spellings) {
    assert.deepEqual(await found(company, '/vouchers', { q }, 'payee'), spellings.toReversed());
    assert.deepEqual(await found(company, '/vouchers', { payee: q }, 'payee'), spellings.toReversed());
    assert.deepEqual(await found(company, '/vouchers/summary', { by: 'payee', q }, 'tds'), ['400.00']);
    assert.deepEqual(await found(company, '/reports/destination', { q }, 'trips'), [2]);
    assert.deepEqual(await found(company, '/reports/diesel', { q }, 'entries'), [2]);
  }
});

test('text with nothing to see is blank, in a name and in a search', async () => {
  const company = await office.newCompany();
  await company.addAll('vouchers', [{ payee: '\u200b' }, { payee: '\ufeff\u3000' }, { payee: '\u200b' }]);
  const { items } = await company.get('/vouchers/summary', { by: 'payee', q: '\u200e' });
  assert.deepEqual(pluck(items, 'label', 'count'), [['(blank)', 3]]);
});

test('a loose search finds its words in any order, whatever their spaces and punctuation', async () => {
  const company = await office.newCompany();
  const payees = {
    'RK Transport': 'R.K. Transport',
    omsai: 'Om Sai Carriers',
    'ramesh - patil': 'Patil Ramesh Roadways',
  };
  await company.addAll(
    'vouchers',
    Object.values(payees).map((payee) => ({ payee })),
  );
  for (const [q, payee] of Object.entries(payees)) {
    await assertFoundOnlyLoosely(company, '/vouchers', q, 'payee', [payee]);
  }

  const truck = await company.add('trucks', { reg_no: 'MH/31/FC/9090' });
  await company.addAll('trips', [{ challan_no: 'CH-5590' }, { challan_no: 'C', truck_id: truck.id }]);
  await company.addAll('invoices', [{ invoice_no: 'INV-104' }, { invoice_no: 'INV-105' }]);
  await assertFoundOnlyLoosely(company, '/invoices', 'inv104', 'invoice_no', ['INV-104']);
  await assertFoundOnlyLoosely(company, '/trips', 'CH5590', 'challan_no', ['CH-5590']);
  await assertFoundOnlyLoosely(company, '/trips', 'mh31fc9090', 'challan_no', ['C']);
});

test('punctuation alone is no word, and a word never spans two columns', async () => {
  const company = await office.newCompany();
  await company.addAll('trips', [{ challan_no: '12', slip_no: '34' }, { challan_no: 'A/B' }]);
  assert.deepEqual(await found(company, '/trips', { q: '/', match: 'loose' }, 'challan_no'), ['A/B']);
  assert.deepEqual(await found(company, '/trips', { q: '1234', match: 'loose' }, 'challan_no'), []);
});

test('an exact search leaves out rows that only have its words in different columns', async () => {
  const company = await office.newCompany();
  const parties = await company.addAll('parties', [{ name: 'Shree Logistics' }, { name: 'Shree Cement' }]);
  await company.addAll(
    'trips',
    parties.map(({ id }) => ({ party_id: id, material: 'Cement' })),
  );
  const q = 'shree cement';
  assert.deepEqual(await found(company, '/trips', { q }, 'party_name'), ['Shree Cement']);
  const both = ['Shree Cement', 'Shree Logistics'];
  assert.deepEqual(await found(company, '/trips', { q, match: 'loose' }, 'party_name'), both);
  assert.deepEqual(pluck(await company.csv('/trips', { q, match: 'loose' }), 'Party'), both);
});

test('a loose search finds an amount, however it is written', async () => {
  const company = await office.newCompany();
  await company.addAll('vouchers', [
    { voucher_no: 'tds', tds: 114800 },
    { voucher_no: 'near', net: '114800.01' },
    { voucher_no: 'minus', net: -114800 },
    { voucher_no: 'net', net: 114800 },
    { voucher_no: 'gross', gross: 114800 },
  ]);
  for (const q of ['114800', '₹1,14,800.00', '114,800', 'Rs. 1,14,800/-', 'INR 114800', '₹ १,१४,८००']) {
    await assertFoundOnlyLoosely(company, '/vouchers', q, 'voucher_no', ['gross', 'net']);
  }
  await assertFoundOnlyLoosely(company, '/vouchers', '−₹1,14,800', 'voucher_no', ['minus']);
  for (const q of ['11480', '1148,00', '9'.repeat(100)]) {
    await assertFoundOnlyLoosely(company, '/vouchers', q, 'voucher_no', []);
  }
});

test('each report searches its own columns loosely', async () => {
  const company = await office.newCompany();
  const truck = await company.add('trucks', { reg_no: 'MH/31/FC/9090' });
  const party = await company.add('parties', { name: 'R.K. Cement' });
  const links = { truck_id: truck.id, party_id: party.id };
  await company.addAll('trips', [
    { ...links, destination: 'Navi Mumbai', slip_no: 'S-1', freight: 9000, owner: 'Om Sai Carriers' },
    { owner: 'Khan Roadways' },
  ]);
  await company.addAll('bills', [{ party_id: party.id, bill_no: 'B-7', gross: 23000 }, {}]);
  const [invoice] = await company.addAll('invoices', [
    { party_id: party.id, invoice_no: 'INV-104', total: 7000 },
    { total: 1 },
  ]);
  await company.add('receipts', { party_id: party.id, invoice_id: invoice.id, mode: 'cash', amount: 5 });
  await company.add('vouchers', { voucher_no: 'PV-212', payee: 'Patil Transport', mode: 'cash', net: 14800 });
  await company.addAll('fuel_entries', [
    { truck_id: truck.id, pump: 'H.P. Highway', mode: 'cash', amount: 50 },
    { amount: 60 },
  ]);

  const searches = [
    ['account', 'cement rk', 'label', 'R.K. Cement'],
    ['bill-register', 'b7 rk', 'bill_no', 'B-7'],
    ['bill-register', '23,000', 'bill_no', 'B-7'],
    ['cash', 'rk inv104', 'type', 'receipt'],
    ['cash', 'patil pv212', 'type', 'voucher'],
    ['cash', '14800', 'type', 'voucher'],
    ['cash', 'hp fc9090', 'type', 'fuel'],
    ['destination', 'navimumbai', 'label', 'Navi Mumbai'],
    ['diesel', 'fc9090 hp', 'label', 'H.P. Highway'],
    ['trip-income', 'mumbai rk', 'freight', '9000.00'],
    ['loading-slip', 's1 mh31', 'slip_no', 'S-1'],
    ['pending-challan', '₹9,000', 'slip_no', 'S-1'],
    ['outstanding', 'inv104 rk', 'invoice_no', 'INV-104'],
    ['outstanding', '7000', 'invoice_no', 'INV-104'],
    ['transport-summary', '9090 mh31', 'label', 'MH/31/FC/9090'],
    ['unpaid-trips', 'omsai mumbai', 'slip_no', 'S-1'],
    ['diesel-recovery', 'carriers omsai', 'label', 'Om Sai Carriers'],
  ];
  for (const [report, q, field, value] of searches) {
    await assertFoundOnlyLoosely(company, `/reports/${report}`, q, field, [value]);
  }
  const ledger = { drill: party.id, q: 'inv104', match: 'loose' };
  assert.deepEqual(await found(company, '/reports/account', ledger, 'type'), ['invoice', 'receipt']);
  assert.deepEqual(await found(company, '/reports/cash', { q: 'inv-104' }, 'type'), ['receipt']);
});

test('parties that share a name keep their numbers, whatever the request', async () => {
  const company = await office.newCompany();
  await company.addAll('parties', [
    { id: '00000000-0000-4000-8000-000000000001', name: 'Shree Cement' },
    { id: '00000000-0000-4000-8000-000000000002', name: 'shree  cement', contact: 'Wai depot' },
    { id: '00000000-0000-4000-8000-000000000003', name: 'Tata Works' },
  ]);
  const numbers = async (query) => pluck((await company.get('/parties', query)).items, 'namesake');
  assert.deepEqual(await numbers(), [1, 2, undefined]);
  assert.deepEqual(await numbers({ q: 'depot' }), [2]);
  assert.deepEqual(await numbers({ party: '00000000-0000-4000-8000-000000000002' }), [2]);
});
