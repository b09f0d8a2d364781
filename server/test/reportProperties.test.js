import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drillParams } from '../../common/reports/layout.js';
import { checkReport, EVERY_REPORT } from './books/checkReport.js';
import { EXPECTED_REPORTS, expectedLedger } from './books/expectedReports.js';
import { useOffice } from './books/office.js';
import { forRandomBooks } from './books/randomBooks.js';

const office = useOffice();

for (const [seed, { name, by, title }] of EVERY_REPORT.entries()) {
  test(`${title}: pages, totals, drills and CSV equal a plain calculation`, () =>
    forRandomBooks(office, { seed, numRuns: 8 }, async ({ company, books, range, q: search, page_size }) => {
      for (const q of [undefined, search]) {
        const expected = EXPECTED_REPORTS[name](books, { range, q, by });
        const actual = await checkReport(company, name, { ...range, q, by, page_size }, expected);

        const drills = actual.groups.flatMap((group) => group.rows.map((row) => row.drill)).filter(Boolean);
        assert.equal(new Set(drills).size, drills.length);
        const expectedLines = expected.groups.flatMap((group) => group.rows);
        for (const [i, drill] of drills.slice(0, 3).entries()) {
          const query = { ...drillParams(name, { ...range, q, by }, drill), page_size };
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
    const distinct = (rows, field) => new Set(rows.map((trip) => trip[field]).filter(Boolean)).size;
    const numbered = trips.filter((trip) => trip.reg_no !== '');
    assert.deepEqual(
      [dashboard.trucks_used, dashboard.drivers],
      [distinct(numbered, 'truck_id'), distinct(trips, 'driver_id')],
    );
  }));
