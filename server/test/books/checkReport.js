import assert from 'node:assert/strict';
import { layoutOf, variantsOf } from '../../../common/reports/layout.js';
import { REPORTS } from '../../../common/reports/reports.js';
import { folded } from './exact.js';

export const EVERY_REPORT = Object.keys(REPORTS).flatMap((name) =>
  variantsOf(name).map(({ by }) => ({ name, by, title: by ? `${name} by ${by}` : name })),
);

/** Every page of a report as one, checking that each repeats the whole totals and follows the one before. */
export async function wholeReport(company, name, query) {
  const pages = await company.pages(`/reports/${name}`, query);
  const groups = [];
  for (const page of pages) {
    assert.deepEqual(page.totals, pages[0].totals);
    const lastRow = groups.at(-1)?.rows.at(-1);
    assert.equal(page.follows, lastRow?.id ?? lastRow?.drill ?? null);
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

function expectedCell({ kind, value, ofGroup }, row, group) {
  if (ofGroup && row !== group.rows[0]) return '';
  const text = String(value(row, group) ?? '');
  return kind === 'text' && text.startsWith('=') ? `'${text}` : text;
}

/** Checks that a report's CSV has the rows of its `groups`, in their order. */
export async function checkCsv(company, name, query, { totals, groups }) {
  const { columns, hasBalance } = layoutOf(name, query);
  const lines = await company.csv(`/reports/${name}`, query);
  if (hasBalance) {
    assert.deepEqual([lines.shift().Balance, lines.pop().Balance], [totals.opening, totals.closing]);
  }
  const expectedLine = (row, group) =>
    Object.fromEntries(columns.map((column) => [column.title, expectedCell(column, row, group)]));
  assert.deepEqual(
    lines,
    groups.flatMap((group) => group.rows.map((row) => expectedLine(row, group))),
  );
}

/** Checks every page of a report, and its CSV, against a plain calculation, and gives the whole report. */
export async function checkReport(company, name, query, expected) {
  const actual = await wholeReport(company, name, query);
  assert.deepEqual(shaped(actual, expected), expected);
  await checkCsv(company, name, query, actual);
  return actual;
}
