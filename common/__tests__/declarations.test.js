import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, formatField } from '../books/columns.js';
import { declaredCopy } from '../copy.js';
import { DECLARATIONS, drillParams, layoutOf, variantsOf } from '../reports/layout.js';

const FORMS = [{}, { drill: 'any' }, { rows: 'none' }];

const LAYOUTS = Object.keys(DECLARATIONS).flatMap((name) =>
  variantsOf(name).flatMap((variant) => FORMS.map((form) => layoutOf(name, { ...variant, ...form }))),
);

test('a missing figure fails, a null one is a dash, and text that a row lacks is blank', () => {
  assert.throws(() => formatField('freight', {}), /freight is missing/);
  assert.throws(() => column('frieght'), /frieght/);
  assert.equal(formatField('avg_rate', { avg_rate: null }), '—');
  assert.equal(formatField('mode', {}), '');
});

test("a choice is worded in English, or in the app's language", () => {
  const t = (key) => ({ 'field.mode.cash': 'नकद' })[key];
  assert.equal(formatField('mode', { mode: 'cash' }), 'Cash');
  assert.equal(formatField('mode', { mode: 'cash' }, { t }), 'नकद');
});

test("a party's balance reads Dr or Cr, and the cash book's has a sign", () => {
  const closing = (name) => formatField(layoutOf(name).lead, { closing: '-500.00' });
  assert.deepEqual([closing('account'), closing('cash')], ['₹500 Cr', '−₹500']);
});

test('every title that the server writes is in the copy under its key', () => {
  for (const layout of LAYOUTS) {
    for (const { title, titleKey } of [layout, ...layout.columns, ...layout.figures]) {
      assert.ok(title, `${titleKey} has no title`);
      assert.equal(declaredCopy[titleKey], title);
    }
  }
});

test('every declaration leads with one of its figures, is in an order that it offers, and repeats no heading', () => {
  for (const { name, lead, figures, order, sorts, columns } of LAYOUTS) {
    assert.ok(
      figures.some(({ field }) => field === lead.field),
      name,
    );
    assert.ok(order === undefined || sorts.includes(order.replace('-', '')), name);
    assert.equal(new Set(columns.map(({ title }) => title)).size, columns.length, name);
  }
});

test('a drill keeps the range and filters, and the search only where that shapes a line', () => {
  const range = { from: '2026-12-01', to: '2026-12-31' };
  const params = {
    ...range,
    q: 'mh 12',
    match: 'loose',
    truck: 'T',
    group: 'G',
    sort: 'label',
    rows: 'none',
  };
  const kept = { ...range, truck: 'T', drill: 'D' };
  assert.deepEqual(drillParams('destination', params, 'D'), kept);
  assert.deepEqual(drillParams('diesel', params, 'D'), { ...kept, q: 'mh 12', match: 'loose' });
});
