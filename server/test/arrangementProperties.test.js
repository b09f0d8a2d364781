import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drillParams, layoutOf, variantsOf } from '../../common/reports/layout.js';
import { checkCsv, checkReport, EVERY_REPORT, wholeReport } from './books/checkReport.js';
import { exact, folded, sorted } from './books/exact.js';
import { EXPECTED_REPORTS } from './books/expectedReports.js';
import { useOffice } from './books/office.js';
import { forRandomBooks } from './books/randomBooks.js';

const office = useOffice();

const PERIODS = ['day', 'month', 'quarter'];
// These are records with a name that may be empty. Other blank text is no name at all.
const REGISTERS = ['party_name', 'reg_no'];

const identityOf = (entry) => entry.id ?? entry.key ?? entry.drill;
const inAnyOrder = (entries) => sorted(entries, (entry) => [identityOf(entry)]);
const bothWays = (sorts) => sorts.flatMap((by) => [by, `-${by}`]);

/** What a group, a line or a voucher is sorted by. `named` is the column of its label. */
function sortValue(entry, by, named) {
  if (by === 'date') return entry.date;
  if (by !== 'label') {
    const figure = (entry.totals ?? entry)[by];
    return figure === null ? null : exact(figure);
  }
  if (PERIODS.includes(named?.field)) return identityOf(entry);
  if (entry.label !== '(blank)') return folded(entry.label);
  return REGISTERS.includes(named.field) ? '' : null;
}

function assertSorted(entries, sort, named) {
  const values = entries.map((entry) => sortValue(entry, sort.replace('-', ''), named));
  const rising = sorted(
    values.filter((value) => value !== null),
    (value) => [value],
  );
  const nulls = values.filter((value) => value === null);
  assert.deepEqual(values, [...(sort.startsWith('-') ? rising.toReversed() : rising), ...nulls], sort);
}

/** No filter, and each of those that a report takes. */
function filtersFor({ parameters }, books, q) {
  const [party, truck] = [books.parties[0].id, books.trucks[0].id];
  const filters = [{ party }, { truck }, { party, truck }, { bucket: 'overdue' }];
  const taken = filters.filter((filter) => Object.keys(filter).every((name) => parameters.includes(name)));
  return [{}, { q }, ...taken];
}

async function checkFolded(company, name, query, whole) {
  const pages = await company.pages(`/reports/${name}`, { ...query, rows: 'none' });
  assert.deepEqual(
    pages.flatMap((page) => page.groups),
    whole.groups.map((group) => ({ ...group, rows: [] })),
  );
  assert.equal(pages.length, Math.ceil(whole.groups.length / query.page_size) || 1);
  const rowCount = whole.groups.flatMap((group) => group.rows).length;
  for (const page of pages) assert.deepEqual([page.totals, page.row_count], [whole.totals, rowCount]);
}

async function checkSorted(company, name, query, unsorted) {
  const layout = layoutOf(name, query);
  const whole = await wholeReport(company, name, query);
  const contents = ({ totals, groups }) => [
    totals,
    inAnyOrder(groups).map((group) => ({
      ...group,
      rows: layout.line ? inAnyOrder(group.rows) : group.rows,
    })),
  ];
  assert.deepEqual(contents(whole), contents(unsorted));
  assertSorted(whole.groups, query.sort, layout.group);
  if (layout.line) whole.groups.forEach((group) => assertSorted(group.rows, query.sort, layout.line));
  await checkFolded(company, name, query, whole);
  await checkCsv(company, name, query, whole);
}

for (const [index, { name, by, title }] of EVERY_REPORT.entries()) {
  const layout = layoutOf(name, { by });

  test(`${title}: each row comes once, under its own group, with every filter, sort and fold`, () =>
    forRandomBooks(
      office,
      { seed: 100 + index, numRuns: 3 },
      async ({ company, books, range, q, page_size }) => {
        const sorts = bothWays(layout.sorts);
        for (const [turn, filter] of filtersFor(layout, books, q).entries()) {
          const query = { ...range, ...filter, by, page_size };
          const expected = EXPECTED_REPORTS[name](books, { range, ...filter, by });
          const whole = await checkReport(company, name, query, expected);
          await checkFolded(company, name, query, whole);

          // Every sort is tried on the whole report, and a few of them with each filter.
          for (const sort of sorts.filter((each, position) => turn === 0 || position % 5 === turn)) {
            await checkSorted(company, name, { ...query, sort }, whole);
          }
          for (const group of layout.parameters.includes('group') ? whole.groups : []) {
            const alone = await wholeReport(company, name, { ...query, group: group.key });
            assert.deepEqual(alone.groups, [group]);
            assert.deepEqual({ ...group.totals, ...alone.totals }, group.totals);
          }
        }
      },
    ));

  if (!layout.parameters.includes('drill')) continue;

  test(`${title}: the records behind a line or a group add up to it under any search and filter`, () =>
    forRandomBooks(office, { seed: 200 + index, numRuns: 4 }, async ({ company, books, range, q }) => {
      const figures = layout.figures.map(({ key }) => key).filter((key) => !key.startsWith('fuel_'));
      const figuresOf = (totals) => figures.map((key) => totals[key]);
      const searches = [
        { q: '1 a', match: 'loose' },
        { q: books.trips[0]?.freight, match: 'loose' },
      ];

      for (const filter of [...filtersFor(layout, books, q), ...searches]) {
        const query = { ...range, ...filter, by };
        const { groups } = await company.report(name, query);
        for (const tapped of groups.flatMap((group) => [group, ...group.rows]).filter(({ drill }) => drill)) {
          const behind = await company.report(name, drillParams(name, query, tapped.drill));
          assert.deepEqual(figuresOf(behind.totals), figuresOf(tapped.totals ?? tapped));
        }
      }
    }));
}

test('vouchers and their summaries keep every row under every sort', () =>
  forRandomBooks(office, { seed: 300, numRuns: 4 }, async ({ company, range, page_size }) => {
    for (const name of ['vouchers', 'vouchers/summary']) {
      for (const variant of variantsOf(name)) {
        const { sorts, line } = layoutOf(name, variant);
        const itemsBy = async (sort) =>
          (await company.pages(`/${name}`, { ...range, ...variant, page_size, sort })).flatMap(
            (page) => page.items,
          );
        const unsorted = await itemsBy();
        for (const sort of bothWays(sorts)) {
          const items = await itemsBy(sort);
          assert.deepEqual(inAnyOrder(items), inAnyOrder(unsorted));
          assertSorted(items, sort, line);
        }
      }
    }
  }));
