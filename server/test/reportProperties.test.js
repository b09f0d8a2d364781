import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layoutOf } from '../../common/reports/layout.js';
import { folded } from './books/exact.js';
import { EXPECTED_REPORTS, expectedLedger } from './books/expectedReports.js';
import { useOffice } from './books/office.js';
import { forRandomBooks } from './books/randomBooks.js';

const office = useOffice();

/** Every page of a report as one, checking that each repeats the whole totals. */
async function wholeReport(company, name, query) {
  const pages = await company.pages(`/reports/${name}`, query);
  const groups = [];
  for (const page of pages) {
    assert.deepEqual(page.totals, pages[0].totals);
    if (page.next_page) assert.equal(page.groups.flatMap((group) => group.rows).length, query.page_size);
    for (const { rows, ...heading } of page.groups) {
      if (groups.at(-1)?.key !== heading.key) groups.push({ ...heading, rows: [] });
      assert.deepEqual({ ...groups.at(-1), rows }, { ...heading, rows });
      groups.at(-1).rows.push(...rows);
    }
  }
  return { totals: pages[0].totals, groups };
}

/** As much of `actual` as `expected` speaks of. Any spelling of a label will do. */
function shaped(actual, expected) {
  if (Array.isArray(actual)) return actual.map((item, i) => shaped(item, expected[i] ?? item));
  if (typeof actual !== 'object' || actual === null) return actual;
  const field = (name) => {
    if (name === 'label' && folded(actual.label) === folded(expected.label)) return expected.label;
    if (name === 'records') return expected.records;
    return name === 'totals' ? actual.totals : shaped(actual[name], expected[name]);
  };
  return Object.fromEntries(Object.keys(expected).map((name) => [name, field(name)]));
}

async function checkReport(company, name, query, expected) {
  const actual = await wholeReport(company, name, query);
  assert.deepEqual(shaped(actual, expected), expected);

  const { columns } = layoutOf(name, query);
  const cell = ({ kind, value }, row, group) => {
    const text = String(value(row, group) ?? '');
    return kind === 'text' && text.startsWith('=') ? `'${text}` : text;
  };
  const lines = actual.groups.flatMap((group) =>
    group.rows.map((row) =>
      Object.fromEntries(columns.map((column) => [column.title, cell(column, row, group)])),
    ),
  );
  assert.deepEqual(await company.csv(`/reports/${name}`, query), lines);
  return actual;
}

const VARIANTS = [...Object.keys(EXPECTED_REPORTS).map((name) => [name]), ['diesel', 'pump']];

for (const [seed, [name, by]] of VARIANTS.entries()) {
  const title = by ? `${name} by ${by}` : name;
  test(`${title}: pages, totals, drills and CSV equal a plain calculation`, () =>
    forRandomBooks(office, { seed, numRuns: 8 }, async ({ company, books, range, q: search, page_size }) => {
      for (const q of [undefined, search]) {
        const expected = EXPECTED_REPORTS[name](books, { range, q, by });
        const actual = await checkReport(company, name, { ...range, q, by, page_size }, expected);

        const drills = actual.groups.flatMap((group) => group.rows.map((row) => row.drill)).filter(Boolean);
        assert.equal(new Set(drills).size, drills.length);
        const expectedLines = expected.groups.flatMap((group) => group.rows);
        for (const [i, drill] of drills.slice(0, 3).entries()) {
          const query = { ...range, by, page_size, drill, q: name === 'trip-income' ? q : undefined };
          await checkReport(company, name, query, expectedLines[i].records);
        }
      }
    }));
}

test('a searched ledger keeps its balances', () =>
  forRandomBooks(office, { seed: 20, numRuns: 8 }, async ({ company, books, range, page_size }) => {
    const drill = books.parties[0].id;
    const expected = expectedLedger(books, drill, { range, q: 's-1' });
    await checkReport(company, 'account', { ...range, drill, q: 's-1', page_size }, expected);
  }));

test("one month's closing balance is the next month's opening", () =>
  forRandomBooks(office, { seed: 21, numRuns: 8 }, async ({ company, books }) => {
    for (const [name, drill] of [['cash'], ['account'], ['account', books.parties[0].id]]) {
      const november = await company.report(name, { from: '2026-11-01', to: '2026-11-30', drill });
      const december = await company.report(name, { from: '2026-12-01', to: '2026-12-31', drill });
      assert.equal(december.totals.opening, november.totals.closing);
    }
  }));

test('reports agree with the dashboard', () =>
  forRandomBooks(office, { seed: 22, numRuns: 8 }, async ({ company, books, range }) => {
    const dashboard = await company.get('/dashboard', range);
    const totals = async (name) => (await company.report(name, range)).totals;
    for (const name of ['trip-income', 'destination', 'transport-summary']) {
      const { freight, trips } = await totals(name);
      assert.deepEqual([freight, trips], [dashboard.trip_income, dashboard.trip_count]);
    }
    const { amount, entries } = await totals('diesel');
    assert.deepEqual([amount, entries], [dashboard.fuel_spend, dashboard.fuel_entry_count]);
    assert.equal((await totals('bill-register')).net, dashboard.bill_total);

    const trips = books.trips.filter(({ date }) => date >= range.from && date <= range.to);
    const distinct = (field) => new Set(trips.map((trip) => trip[field]).filter(Boolean)).size;
    assert.deepEqual(
      [dashboard.trucks_used, dashboard.drivers],
      [distinct('truck_id'), distinct('driver_id')],
    );
  }));
