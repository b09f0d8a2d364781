import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exact, folded, sorted } from './books/exact.js';
import { pluck, useOffice } from './books/office.js';
import { forRandomBooks } from './books/randomBooks.js';

const office = useOffice();

test('an amount finds records of every kind and any date, newest first', async () => {
  const [company, other] = [await office.newCompany(), await office.newCompany()];
  await other.add('vouchers', { net: 14800 });
  await company.addAll('vouchers', [{ date: '2023-09-19', voucher_no: 'PV-96', net: 14800 }, { net: 1480 }]);
  await company.add('trips', { date: '2025-08-02', freight: 14800 });
  await company.add('bills', { date: '2028-01-01', gross: 14800 });
  await company.add('invoices', { date: '2026-06-11', total: 14800 });

  const { items, next_page } = await company.get('/find', { q: '₹14,800' });
  assert.deepEqual([pluck(items, 'type'), next_page], [['bill', 'invoice', 'trip', 'voucher'], null]);
  const narrowed = await company.get('/find', { q: '₹14,800', type: 'voucher' });
  assert.deepEqual(pluck(narrowed.items, 'voucher_no', 'date', 'net'), [['PV-96', '2023-09-19', '14800.00']]);
});

test('a record whose own number is the whole search comes first', async () => {
  const company = await office.newCompany();
  await company.addAll('trips', [
    { date: '2024-02-01', challan_no: '1007' },
    { challan_no: '10071' },
    { date: '2027-01-05', challan_no: 'none', material: '1007' },
  ]);
  await company.add('bills', { date: '2023-01-01', bill_no: '10/07' });
  const { items } = await company.get('/find', { q: '1007' });
  assert.deepEqual(
    items.map((item) => [item.challan_no ?? item.bill_no, item.number_match]),
    [
      ['1007', true],
      ['10/07', true],
      ['10071', false],
      ['none', false],
    ],
  );
});

test("match=number gives an old slip alone, though a truck's number finds many newer trips", async () => {
  const company = await office.newCompany();
  const truck = await company.add('trucks', { reg_no: 'MH 14 CD 1007' });
  await company.addAll('trips', Array(109).fill({ truck_id: truck.id }));
  const slips = await company.addAll(
    'trips',
    ['1007', '7', 'क-अ'].map((slip_no) => ({ date: '2025-12-01', slip_no })),
  );

  for (const [i, q] of ['1007', '७', 'क अ'].entries()) {
    const { items } = await company.get('/find', { q, type: 'trip', match: 'number' });
    assert.deepEqual(pluck(items, 'id'), [slips[i].id]);
  }
  assert.deepEqual((await company.get('/find', { q: '-', match: 'number' })).items, []);
  assert.equal((await company.report('loading-slip', { q: '1007' })).totals.trips, 109);
});

test('Find needs something to look for', async () => {
  const company = await office.newCompany();
  for (const query of [{}, { q: '' }, { q: ' \u200b' }]) {
    const { status, body } = await company.ask('/find', query);
    assert.deepEqual([status, body.code], [400, 'invalid_request']);
    assert.match(body.message, /^q /);
  }
});

const lettersOf = (text) => folded(text ?? '').replace(/[^\p{L}\p{M}\p{N}]/gu, '');

function searchable(books) {
  const trucksPaidBy = ({ id }) =>
    pluck(
      books.trips.filter((trip) => trip.voucher_id === id),
      'reg_no',
    );
  const kinds = {
    trip: (row) => ({
      numbers: [row.challan_no, row.slip_no],
      texts: [row.reg_no, row.party_name, row.destination, row.material],
      amounts: [row.freight],
    }),
    bill: (row) => ({ numbers: [row.bill_no], texts: [row.party_name], amounts: [row.gross, row.net] }),
    invoice: (row) => ({
      numbers: [row.invoice_no],
      texts: [row.party_name, row.customer_name],
      amounts: [row.total],
    }),
    voucher: (row) => ({
      numbers: [row.voucher_no],
      texts: [row.payee, ...trucksPaidBy(row)],
      amounts: [row.gross, row.net],
    }),
  };
  return Object.entries(kinds).flatMap(([type, describe]) =>
    books[`${type}s`].toReversed().map((row) => ({ id: row.id, date: row.date, ...describe(row) })),
  );
}

function expectedIds(books, q) {
  const words = q.split(' ').map(lettersOf).filter(Boolean);
  const matching = searchable(books).filter(({ numbers, texts, amounts }) => {
    const columns = [...numbers, ...texts];
    const hasWord = (word) => columns.some((column) => lettersOf(column).includes(word));
    return (
      columns.some((column) => folded(column).includes(folded(q))) ||
      (words.length > 0 && words.every(hasWord)) ||
      (/^-?[\d.]+$/.test(q) && amounts.some((amount) => exact(amount) === exact(q)))
    );
  });
  const hasNumber = ({ numbers }) => lettersOf(q) !== '' && numbers.map(lettersOf).includes(lettersOf(q));
  return pluck(
    sorted(matching, (record) => [!hasNumber(record), -Date.parse(record.date)]),
    'id',
  );
}

test('on random books, Find gives each matching record once and in order, at any page size', () =>
  forRandomBooks(office, { seed: 12, numRuns: 12 }, async ({ company, books, q, page_size }) => {
    for (const text of [q, 's 10', 'roadline 1234', 'carriers a&b s2', books.vouchers[0]?.net ?? '0']) {
      const pages = await company.pages('/find', { q: text, page_size: page_size * 3 });
      const ids = pages.flatMap(({ items }) => pluck(items, 'id'));
      assert.deepEqual(ids, expectedIds(books, text), text);
      assert.deepEqual(pluck(pages, 'follows'), [
        null,
        ...pages.slice(0, -1).map(({ items }) => items.at(-1).id),
      ]);
    }
  }));
