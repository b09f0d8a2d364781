import { formatField } from '../../../../common/books/columns';
import { balanceRows, totalledColumns } from '../../../../common/exports/rows';
import { isZero } from '../../../../common/format';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';

/**
 * A row of a PDF's table.
 * @typedef {object} Row
 * @property {Object<string, string|string[]>} [cells] By column key. Text may wrap; an array's parts stay whole.
 * @property {string} [label] Text across the columns before the first cell
 * @property {'total'|'note'|'detail'} [style]
 * @property {boolean} [isBold]
 * @property {boolean} [endsGroup] Whether it is ruled off as a total is
 * @property {boolean} [keepsWithPrevious] Whether it must not begin a page
 * @property {Row} [continuation] What goes above it when it is the first on a page
 */

/** PDFs always show paise, so that amounts line up. */
export const IN_PRINT = { paise: true, t };

/** Stands for a figure that is zero or not recorded, as in a ledger. */
export const NIL = '–';

function cellOf(column, record, group) {
  const { key, kind, isFigure } = column;
  if (kind === 'texts')
    return record[key].map((text, index, all) => (index < all.length - 1 ? `${text},` : text));
  const showsZero = column.showsZero || key === 'balance';
  const value = column.value(record, group);
  if (isFigure && (value === null || (isZero(value) && !showsZero))) return NIL;
  const text = formatField(column, record, { ...IN_PRINT, group });
  const staysWhole = isFigure || kind === 'date' || column.field === 'reg_no';
  return staysWhole && text ? [text] : text;
}

export function recordRow(columns, record, group) {
  return { cells: Object.fromEntries(columns.map((column) => [column.key, cellOf(column, record, group)])) };
}

export function totalRow(columns, label, totals) {
  return {
    ...recordRow(totalledColumns(columns, totals), totals),
    label,
    style: 'total',
    isBold: true,
    keepsWithPrevious: true,
  };
}

export const noteRow = (label) => ({ label, style: 'note', keepsWithPrevious: true });

/** `rows` as those that belong under a heading, whose `name` comes again on each page that they run on to. */
export function belongingTo(name, rows) {
  const continuation = { label: t('pdf.continued', { heading: name }), isBold: true };
  return rows.map((row, index) => ({ keepsWithPrevious: index === 0, ...row, continuation }));
}

function balanceRow(columns, { type, ...values }) {
  const filled = columns.filter(({ key }) => key in values);
  return { cells: { ...recordRow(filled, values).cells, type: [type] }, style: 'total', isBold: true };
}

/** The `rows` of a running balance, with their total, between the opening and the closing balance. */
export function betweenBalances(columns, rows, totals, range) {
  const { opening, closing } = balanceRows(totals, range, t);
  const entries = rows.length > 0 ? [...rows, totalRow(columns, t('export.total'), totals)] : [];
  return [
    balanceRow(columns, opening),
    ...entries,
    { ...balanceRow(columns, closing), keepsWithPrevious: true },
  ];
}

export const unlessZero = (figures, record) => figures.filter((figure) => !isZero(figure.value(record)));

/** Fields of a record as the `{ label, value }` pairs of a fact strip. Blank ones are left out. */
export function printedFacts(columns, record) {
  return columns
    .map((column) => ({ label: t(column.titleKey), value: formatField(column, record, IN_PRINT) }))
    .filter(({ value }) => value.trim());
}

/** The same in one line: "Hire ₹10,000.00 · Advance ₹2,000.00". */
export function factsInLine(columns, record) {
  return joinWithDots(...printedFacts(columns, record).map(({ label, value }) => `${label} ${value}`));
}
