import { addUp, folded, groupedBy, sorted, total, written } from './exact.js';

// What the plain calculations of the reports are made of.

export const inRange = (rows, { from, to }) => rows.filter((row) => row.date >= from && row.date <= to);

const compact = (text) => folded(text).replace(/[ .-]/g, '');

export function finds(q, row, fields) {
  const has = (field) =>
    folded(row[field]).includes(folded(q)) ||
    (field === 'reg_no' && compact(row[field]).includes(compact(q)));
  return q === undefined || fields.some((field) => row[field] !== undefined && has(field));
}

export const TRIP_TEXT = ['reg_no', 'party_name', 'destination', 'material', 'challan_no', 'slip_no'];

export const matching = (rows, { range, q, party, truck }, fields) =>
  (range ? inRange(rows, range) : rows)
    .filter((row) => party === undefined || row.party_id === party)
    .filter((row) => truck === undefined || row.truck_id === truck)
    .filter((row) => finds(q, row, fields));

export const oldestFirst = (rows) => sorted(rows, (row) => [row.date]);
export const monthOf = (row) => row.date.slice(0, 7);
export const byDate = (rows, keyOf) => groupedBy(oldestFirst(rows), keyOf);
export const asOne = (rows) => groupedBy(rows, () => 'all');
export const byName = (rows, id, name) =>
  sorted(
    groupedBy(rows, (row) => row[id]),
    ({ key, rows: [row] }) => [folded(row[name]), key],
  );
// Free text has no id. Blank text comes last.
export const byText = (rows, field) =>
  sorted(
    groupedBy(rows, (row) => folded(row[field])),
    ({ key }) => [key === '', key],
  ).map(({ key, rows: group }) => ({ label: key || '(blank)', rows: group }));

export const records = (type, extras) => (rows) =>
  rows.map((row) => ({ type, id: row.id, ...extras?.(row) }));

export const report = (groups, figures, rowsOf) => ({
  totals: figures(groups.flatMap((group) => group.rows)),
  groups: groups.map(({ rows, ...group }) => ({ ...group, totals: figures(rows), rows: rowsOf(rows) })),
});

export const lines = (type, figures, parts, labelOf) =>
  parts.map(({ label, rows }) => ({
    label: label ?? (labelOf(rows[0]) || '(blank)'),
    ...figures(rows),
    records: report(byDate(rows, monthOf), figures, records(type)),
  }));

export const where = (rows, field, value) => rows.filter((row) => row[field] === value);

/** A book of postings `{ type, id, date, plus, minus, shown }` with its running balance. */
export function runningBook(postings, range, [plus, minus], periodOf) {
  const all = oldestFirst(postings).filter((row) => row.date <= range.to);
  const balance = (rows) => written(addUp(rows, 'plus') - addUp(rows, 'minus'));
  const figures = (rows, isBefore, isUpToEnd) => ({
    opening: balance(all.filter((row) => row.date < range.from || isBefore(row))),
    [plus]: total(rows, 'plus'),
    [minus]: total(rows, 'minus'),
    closing: balance(all.filter(isUpToEnd)),
  });
  const shown = inRange(all, range).filter((row) => row.shown);
  return {
    totals: figures(shown, () => false, Boolean),
    groups: groupedBy(shown, periodOf).map(({ key, rows }) => ({
      key,
      totals: figures(
        rows,
        (row) => periodOf(row) < key,
        (row) => periodOf(row) <= key,
      ),
      rows: rows.map((row) => ({
        type: row.type,
        id: row.id,
        [plus]: row.plus ?? '0.00',
        [minus]: row.minus ?? '0.00',
        balance: balance(all.slice(0, all.indexOf(row) + 1)),
      })),
    })),
  };
}

export const post = (type, rows, side, field, q, fields) =>
  rows.map((row) => ({ type, id: row.id, date: row.date, [side]: row[field], shown: finds(q, row, fields) }));

export const totalsOf = (names) => (rows) =>
  Object.fromEntries(names.map((name) => [name, total(rows, name)]));
