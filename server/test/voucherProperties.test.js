import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addUp, exact, folded, groupedBy, sorted, total, written } from './books/exact.js';
import { finds, inRange } from './books/expectedParts.js';
import { pluck, useOffice } from './books/office.js';
import { formulaNet, forRandomBooks } from './books/randomBooks.js';

const office = useOffice();

const AMOUNTS = { gross: 'Gross', tds: 'TDS', diesel_deduction: 'Diesel', net: 'Net' };
const sums = (rows, fieldOf = (name) => name) =>
  Object.fromEntries(Object.keys(AMOUNTS).map((name) => [name, total(rows, fieldOf(name))]));
const isWrong = (voucher) => exact(voucher.net) !== formulaNet(voucher);

const FILTERS = [
  [{}, () => true],
  [{ mode: 'cash' }, (voucher) => voucher.mode === 'cash'],
  [{ has: 'tds' }, (voucher) => exact(voucher.tds) !== 0n],
  [
    { has: 'diesel', mode: 'bank' },
    (voucher) => exact(voucher.diesel_deduction) !== 0n && voucher.mode === 'bank',
  ],
  [{ has: 'mismatch' }, isWrong],
];

function totalsOf(vouchers) {
  const netBy = (mode) =>
    total(
      vouchers.filter((voucher) => voucher.mode === mode),
      'net',
    );
  return {
    count: vouchers.length,
    ...sums(vouchers),
    cash_net: netBy('cash'),
    bank_net: netBy('bank'),
    mismatch_count: vouchers.filter(isWrong).length,
    difference: written(
      vouchers.reduce((sum, voucher) => sum + exact(voucher.net) - formulaNet(voucher), 0n),
    ),
  };
}

function quarterOf({ date }) {
  const [year, month] = date.split('-').map(Number);
  const start = month >= 4 ? year : year - 1;
  return `${start}-${String(start + 1).slice(2)} Q${[4, 1, 2, 3][Math.floor((month - 1) / 3)]}`;
}

const byPeriod = (keyOf) => (vouchers) => sorted(groupedBy(vouchers, keyOf), ({ key }) => [key]);
const SUMMARIES = {
  payee: (vouchers) =>
    sorted(
      groupedBy(vouchers, (voucher) => folded(voucher.payee)),
      ({ key, rows }) => [-addUp(rows, 'tds'), key === '', key],
    ),
  month: byPeriod((voucher) => voucher.date.slice(0, 7)),
  quarter: byPeriod(quarterOf),
};

async function allItems(company, path, query, totals) {
  const pages = await company.pages(path, query);
  for (const page of pages) assert.deepEqual(page.totals, totals);
  const items = pages.flatMap((page) => page.items);
  const lines = await company.csv(path, query);
  assert.equal(lines.length, items.length);
  assert.deepEqual(
    sums(lines, (name) => AMOUNTS[name]),
    sums([totals]),
  );
  return items;
}

for (const [seed, [filter, passes]] of FILTERS.entries()) {
  test(`pages, summaries and CSV give the same sums for ${JSON.stringify(filter)}`, () =>
    forRandomBooks(office, { seed, numRuns: 6 }, async ({ company, books, range, q: search, page_size }) => {
      const tripsOf = (voucher) => books.trips.filter((trip) => trip.voucher_id === voucher.id);
      const tile = (await company.get('/dashboard', range)).voucher_total;
      assert.equal(tile, total(inRange(books.vouchers, range), 'net'));

      for (const q of [undefined, search]) {
        const query = { ...range, ...filter, q, page_size };
        const isFound = (voucher) =>
          finds(q, voucher, ['voucher_no', 'payee']) ||
          tripsOf(voucher).some((trip) => finds(q, trip, ['reg_no']));
        const vouchers = inRange(books.vouchers, range).filter(passes).filter(isFound);
        const totals = totalsOf(vouchers);

        assert.deepEqual(
          pluck(await allItems(company, '/vouchers', query, totals), 'id', 'net', 'mismatch', 'trucks'),
          sorted(vouchers, (voucher) => [voucher.date])
            .reverse()
            .map((row) => [
              row.id,
              row.net,
              isWrong(row),
              [...new Set(pluck(tripsOf(row), 'reg_no'))].sort(),
            ]),
        );

        for (const [by, split] of Object.entries(SUMMARIES)) {
          const lines = await allItems(company, '/vouchers/summary', { ...query, by }, totals);
          const parts = split(vouchers);
          assert.equal(lines.length, parts.length);
          for (const [
            i,
            { key, label, from, to, partial, pan, pan_missing, tds_percent, ...figures },
          ] of lines.entries()) {
            if (by === 'month')
              assert.equal(
                partial,
                !from.endsWith('-01') || new Date(Date.parse(to) + 864e5).getUTCDate() !== 1,
              );
            assert.deepEqual(figures, { count: parts[i].rows.length, ...sums(parts[i].rows) });
            assert.equal(by === 'payee' ? folded(label) : key, parts[i].key || '(blank)');
            const behind = await company.get('/vouchers', {
              ...query,
              ...(from ? { from, to } : { payee: key }),
            });
            assert.deepEqual(behind.totals, totalsOf(parts[i].rows));
          }
        }
      }
    }));
}
