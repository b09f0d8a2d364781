import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exact } from './books/exact.js';
import { DECEMBER, pluck, TODAY, useOffice } from './books/office.js';
import { forRandomBooks } from './books/randomBooks.js';

const office = useOffice();

/** Some fields of a check's items, of which there must be as many as its count says. */
async function findings(company, key, ...fields) {
  const { items } = await company.get(`/checks/${key}`);
  const counts = (await company.get('/checks')).items;
  assert.equal(counts.find((check) => check.key === key).count, items.length);
  return pluck(items, ...fields);
}

test('every check is listed, passed ones too, and an unknown one is refused', async () => {
  const company = await office.newCompany();
  const keys = `does_not_add_up repeated_voucher repeated_trip large_cash bill_link odd_date twin_truck
    paid_without_receipt`;
  const { as_of, items } = await company.get('/checks', DECEMBER);
  assert.deepEqual([as_of, items], [TODAY, keys.split(/\s+/).map((key) => ({ key, count: 0 }))]);
  const { status, body } = await company.ask('/checks/spelling');
  assert.deepEqual([status, body.code], [400, 'invalid_request']);
});

test('records that do not add up are found once each, with the mismatches of their details', async () => {
  const company = await office.newCompany();
  await company.addAll('trips', [
    { date: '2027-01-04', gross_wt: 30, tare_wt: 10, net_wt: 21, rate: 500, freight: 10000 },
    { date: '2026-12-31', net_wt: 1, rate: 1, freight: 50 },
    { freight: 9000 },
  ]);
  await company.add('bills', { date: '2027-01-03', gross: 900, net: 850 });
  await company.addAll('invoices', [
    { date: '2027-01-02', total: 5 },
    { taxable: '99.60', total: 100 },
  ]);
  await company.add('vouchers', { date: '2027-01-01', gross: 3000, tds: 30, net: 3000 });

  const found = await findings(company, 'does_not_add_up', 'type', 'id', 'mismatches');
  assert.deepEqual(
    found.map(([type, , mismatches]) => [type, ...pluck(mismatches, 'difference')]),
    [
      ['trip', '1.000', '-500.00'],
      ['bill', '-50.00'],
      ['invoice', '5.00'],
      ['voucher', '30.00'],
    ],
  );
  for (const [type, id, mismatches] of found) {
    assert.deepEqual((await company.detail(`${type}s`, { id })).mismatches, mismatches);
  }
});

test('equal payments are repeats if they share a number or one pays no trip', async () => {
  const company = await office.newCompany();
  async function pay(payee, vouchers) {
    for (const { trips = 1, ...fields } of vouchers) {
      const { id } = await company.add('vouchers', { payee, net: 22770, ...fields });
      await company.addAll('trips', Array(trips).fill({ voucher_id: id }));
    }
  }
  await pay('No trip', [
    { voucher_no: 'PV-171', trips: 2 },
    { voucher_no: 'PV-172', payee: 'NO  TRIP', trips: 0 },
  ]);
  await pay(
    'One number',
    ['PV-9', 'pv–9 ', 'PV-10'].map((voucher_no) => ({ voucher_no, date: '2027-01-05' })),
  );
  await pay('Different trips', [{ voucher_no: 'PV-1' }, { voucher_no: 'PV-2' }]);
  await pay('No numbers', [{ voucher_no: '' }, { voucher_no: ' ' }]);
  await pay('Nothing paid', [{ net: 0 }, { net: 0 }]);
  await pay('Different nets', [{}, { net: '22770.01' }]);
  await pay('Different days', [{}, { date: '2027-01-05' }]);

  assert.deepEqual(await findings(company, 'repeated_voucher', 'voucher_no', 'trips_paid'), [
    ['PV-171', 2],
    ['PV-172', 0],
    ['PV-9', 1],
    ['pv–9 ', 1],
  ]);
});

test('trips are repeats if all that identifies them is the same, and they have a number', async () => {
  const company = await office.newCompany();
  const truck = await company.add('trucks', { reg_no: 'KA 22 C 4410' });
  const trip = { challan_no: 'C-1', slip_no: '', material: 'Sand', net_wt: 20 };
  const differences = [
    { date: '2027-01-05' },
    { truck_id: truck.id },
    { material: 'Grit' },
    { net_wt: '20.001' },
    { challan_no: 'C-2' },
    { slip_no: 'S-1' },
    { challan_no: '', slip_no: 'C-1' },
  ];
  await company.addAll('trips', [
    { ...trip, destination: 'First' },
    ...differences.map((difference) => ({ ...trip, ...difference })),
    { ...trip, destination: 'Second', material: ' SAND', freight: 5 },
    { ...trip, challan_no: '' },
    { ...trip, challan_no: ' ' },
  ]);
  assert.deepEqual(await findings(company, 'repeated_trip', 'destination', 'copies'), [
    ['First', 2],
    ['Second', 2],
  ]);
});

test("a payee's cash of one day may reach ₹35,000 and no more", async () => {
  const company = await office.newCompany();
  const payments = [
    { payee: 'Over', net: 20000 },
    { payee: 'over', net: '15000.01' },
    { payee: 'Over', net: 90000, mode: 'bank' },
    { payee: 'At the limit', net: 35000, gross: 40000 },
    { payee: 'Two days', net: 20000 },
    { payee: 'Two days', net: 20000, date: '2027-01-05' },
  ];
  await company.addAll(
    'vouchers',
    payments.map((payment) => ({ mode: 'cash', ...payment })),
  );
  assert.deepEqual(await findings(company, 'large_cash', 'net', 'day_total', 'day_vouchers'), [
    ['20000.00', '35000.01', 2],
    ['15000.01', '35000.01', 2],
  ]);
});

test("a trip's bill must be the one bill that lists it", async () => {
  const [company, other] = [await office.newCompany(), await office.newCompany()];
  const [first, second] = await company.addAll('bills', [{ bill_no: 'B-1' }, { bill_no: 'B-2' }]);
  const foreign = await other.add('bills', { bill_no: 'Secret' });
  const links = {
    right: [first, [first, foreign]],
    unbilled: [null, [foreign]],
    'not listed': [first, []],
    'not linked': [null, [first, foreign]],
    crossed: [first, [second]],
    twice: [first, [first, second]],
  };
  for (const [slip_no, [bill, listedOn]] of Object.entries(links)) {
    const trip = await company.add('trips', { slip_no, bill_id: bill?.id });
    await company.addAll(
      'bill_trips',
      listedOn.map(({ id }) => ({ bill_id: id, trip_id: trip.id })),
    );
  }
  const found = await findings(company, 'bill_link', 'slip_no', 'bill', 'listed_on');
  const [one, two] = [first, second].map(({ id, bill_no }) => ({ id, bill_no }));
  assert.deepEqual(found, [
    ['twice', one, [one, two]],
    ['crossed', one, [two]],
    ['not linked', null, [one]],
    ['not listed', one, []],
  ]);
});

test('records of any kind dated after today or before 2000 are found, whatever the range', async () => {
  const company = await office.newCompany();
  const dates = {
    trips: '2072-01-06',
    fuel_entries: '2027-02-01',
    bills: '2027-01-07',
    invoices: '1999-12-31',
    receipts: '1926-12-30',
    vouchers: '0026-12-30',
  };
  for (const [table, date] of Object.entries(dates)) {
    await company.addAll(table, [{ date }, { date: TODAY }, { date: '2000-01-01' }]);
  }
  assert.deepEqual(await findings(company, 'odd_date', 'date'), Object.values(dates));
  assert.deepEqual(await findings(company, 'odd_date', 'type'), [
    'trip',
    'fuel',
    'bill',
    'invoice',
    'receipt',
    'voucher',
  ]);
});

test('trucks whose numbers differ only in case, spaces or punctuation are twins', async () => {
  const [company, other] = [await office.newCompany(), await office.newCompany()];
  const numbers = ['MH 12 AB 1234', 'mh12/ab-1234', 'MH 12 AB 1235', '', ' '];
  const [truck] = await company.addAll(
    'trucks',
    numbers.map((reg_no) => ({ reg_no })),
  );
  await other.addAll(
    'trucks',
    numbers.map((reg_no) => ({ reg_no })),
  );
  await company.addAll('trips', [{ truck_id: truck.id }, { truck_id: truck.id, date: '2020-01-01' }]);
  assert.deepEqual(await findings(company, 'twin_truck', 'type', 'reg_no', 'twins', 'trips'), [
    ['truck', 'MH 12 AB 1234', ['mh12/ab-1234'], 2],
    ['truck', 'mh12/ab-1234', ['MH 12 AB 1234'], 0],
  ]);
  assert.deepEqual(await findings(company, 'twin_truck', 'trips', 'last_used'), [
    [2, '2027-01-06'],
    [0, null],
  ]);
});

test('a party marked as paying more than its receipts is found, once the books keep receipts', async () => {
  const company = await office.newCompany();
  const names = ['Deccan Cement', 'Bhima Agro', 'Konkan Steel'];
  const [deccan, bhima, konkan] = await company.addAll(
    'parties',
    names.map((name) => ({ name })),
  );
  await company.addAll('invoices', [
    { party_id: deccan.id, paid: 60000, date: '2021-05-01' },
    { party_id: deccan.id, paid: 40000 },
    { party_id: bhima.id, paid: 500 },
    { party_id: konkan.id, paid: 700 },
  ]);
  assert.deepEqual(await findings(company, 'paid_without_receipt', 'id'), []);

  await company.addAll('receipts', [
    { party_id: deccan.id, amount: 98000 },
    { party_id: konkan.id, amount: 700 },
  ]);
  assert.deepEqual(
    await findings(company, 'paid_without_receipt', 'type', 'id', 'name', 'paid', 'received', 'difference'),
    [
      ['party', deccan.id, 'Deccan Cement', '100000.00', '98000.00', '2000.00'],
      ['party', bhima.id, 'Bhima Agro', '500.00', '0.00', '500.00'],
    ],
  );
});

test("the reconciliation names each reason why a party's ledger and outstanding differ", async () => {
  const company = await office.newCompany();
  const [{ party_id }] = await company.addAll('invoices', [
    { date: '2026-11-01', total: 100000, paid: 100000 },
    { date: '2026-12-31', total: 10000 },
    { date: '2026-12-15', total: -4000 },
    { date: '2027-01-01', total: 7000 },
  ]);
  await company.addAll('receipts', [
    { date: '2026-12-31', amount: 90000 },
    { date: '2027-01-01', amount: 8000 },
  ]);
  assert.deepEqual(await company.get('/reconciliation', { party: party_id, ...DECEMBER }), {
    as_of: TODAY,
    closing: '16000.00',
    invoiced_later: '7000.00',
    received_later: '8000.00',
    not_set_off: '0.00',
    paid_without_receipt: '2000.00',
    overpaid: '4000.00',
    outstanding: '17000.00',
  });
});

test("on random books, the reconciliation leads from the ledger's balance to the outstanding", () =>
  forRandomBooks(office, { seed: 14, numRuns: 12 }, async ({ company, books, range }) => {
    for (const { id: party } of books.parties) {
      const steps = await company.get('/reconciliation', { party, ...range });
      assert.equal(
        steps.closing,
        (await company.report('account', { drill: party, ...range })).totals.closing,
      );
      assert.equal(steps.outstanding, (await company.report('outstanding', { party })).totals.outstanding);
      const added = exact(steps.invoiced_later) + exact(steps.not_set_off) + exact(steps.overpaid);
      const taken = exact(steps.received_later) + exact(steps.paid_without_receipt);
      assert.equal(exact(steps.closing) + added - taken, exact(steps.outstanding));
    }
  }));
