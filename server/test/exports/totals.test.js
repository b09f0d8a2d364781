import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DECLARATIONS, layoutOf, variantsOf } from '../../../common/reports/layout.js';
import { exact } from '../books/exact.js';
import { forRandomBooks } from '../books/randomBooks.js';
import { useExportingOffice } from './files.js';

const office = useExportingOffice();

const ADDED_KINDS = ['count', 'weight', 'quantity', 'litres', 'money', 'balance'];

const valueOf = (cell) => exact(String(cell ?? '').replaceAll(',', '') || 0);

const sometimes = (values) => fc.option(fc.constantFrom(...values), { freq: 2 });

const withoutAbsent = (params) => Object.fromEntries(Object.entries(params).filter(([, value]) => value));

/** Any search, sort, fold and narrowing that the layout takes. */
function anyParams(layout, books, q) {
  const choices = {
    sort: layout.sorts.flatMap((name) => [name, `-${name}`]),
    rows: layout.group ? ['none'] : [],
    party: books.parties.map(({ id }) => id),
    truck: books.trucks.map(({ id }) => id),
    ...Object.fromEntries(
      layout.filters
        .filter((filter) => filter.choices)
        .map((filter) => [filter.name, Object.keys(filter.choices)]),
    ),
  };
  const taken = layout.parameters.filter((name) => choices[name]?.length > 0);
  const model = Object.fromEntries(taken.map((name) => [name, sometimes(choices[name])]));
  return fc.record({ ...model, q: sometimes([q]), match: sometimes(['loose']) }).map(withoutAbsent);
}

/** A workbook's totals by title: those under its columns, and those listed below them. */
function workbookTotals({ values: rows }) {
  const gaps = [...rows.keys()].filter((index) => rows[index].length === 0);
  const [totalRow, ...listed] = rows.slice(gaps.at(-1) + 1);
  const underColumns = rows[gaps[0] + 1].map((title, index) => [title, totalRow[index]]);
  return Object.fromEntries([...underColumns, ...listed]);
}

async function checkExports(company, name, query) {
  const layout = layoutOf(name, query);
  const path = `/${layout.path}`;
  const about = `${name} ${JSON.stringify(query)}`;

  const screen = await company.get(path, { ...query, page_size: 2000 });
  const { totals } = screen.totals ? screen : await company.get(`${path}/totals`, query);
  const print = await company.get(path, { ...query, format: 'print' });
  const csv = await company.csv(path, query);
  const sheets = await office.workbook(company, path, query);

  const identify = (row) => row.id ?? row.label;
  const screenRows = screen.items ?? screen.groups.flatMap((group) => group.rows);
  assert.deepEqual(
    print.groups.flatMap((group) => group.rows).map(identify),
    screenRows.map(identify),
    about,
  );

  const csvRows = layout.hasBalance ? csv.slice(1, -1) : csv;
  const shownRows = layout.isFolded ? screen.groups.map((group) => group.totals) : screenRows;
  assert.equal(csvRows.length, shownRows.length, about);

  for (const { key, title, kind } of layout.figures) {
    const expected = valueOf(totals[key]);
    const heading = layout.columns.find((column) => column.key === key)?.title;
    assert.equal(print.totals[key], totals[key], `${about}: ${key} in print`);
    assert.equal(
      valueOf(workbookTotals(sheets[0])[heading ?? title]),
      expected,
      `${about}: ${key} in the workbook`,
    );
    if (sheets[1])
      assert.equal(valueOf(workbookTotals(sheets[1])[title]), expected, `${about}: ${key} subtotalled`);
    if (!heading) continue;

    const cells = csvRows.map((row) => valueOf(row[heading]));
    assert.deepEqual(
      cells,
      shownRows.map((row) => valueOf(row[key])),
      `${about}: ${key} in the CSV`,
    );
    const isCarried = layout.isFolded && ['opening', 'closing'].includes(key);
    if (ADDED_KINDS.includes(kind) && !isCarried) {
      assert.equal(
        cells.reduce((sum, cell) => sum + cell, 0n),
        expected,
        `${about}: ${key} summed`,
      );
    }
  }
  if (layout.hasBalance) {
    assert.deepEqual([csv[0].Balance, csv.at(-1).Balance], [totals.opening, totals.closing], about);
  }
  return screenRows;
}

test('screen, print, CSV and workbook have the same rows and totals under any sort, fold and filter', async () => {
  let seed = 0;
  let rowsSeen = 0;
  await forRandomBooks(office, { seed: 612, numRuns: 4 }, async ({ company, books, range, q }) => {
    for (const name of Object.keys(DECLARATIONS)) {
      for (const variant of variantsOf(name)) {
        const layout = layoutOf(name, variant);
        const [first] = await checkExports(company, name, { ...range, ...variant });
        if (first && layout.parameters.includes('drill')) {
          await checkExports(company, name, { ...range, drill: first.drill });
        }
        seed += 1;
        for (const params of fc.sample(anyParams(layout, books, q), { seed, numRuns: 2 })) {
          rowsSeen += (await checkExports(company, name, { ...range, ...variant, ...params })).length;
        }
      }
    }
  });
  assert.ok(rowsSeen > 100, `only ${rowsSeen} rows were compared`);
});
