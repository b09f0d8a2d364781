import { formatField } from '../../../../common/books/columns';
import { totalledColumns } from '../../../../common/exports/rows';
import { isZero } from '../../../../common/format';
import { t } from '../../i18n/translate';

/**
 * A row of a PDF's table.
 * @typedef {object} Row
 * @property {Object<string, string|string[]>} [cells] By column key. Text may wrap; an array's parts stay whole.
 * @property {string} [label] Text across the columns before the first cell
 * @property {'heading'|'total'|'note'} [style]
 * @property {boolean} [isBold]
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
  if (isFigure && !column.showsZero && isZero(column.value(record, group))) return NIL;
  const text = formatField(column, record, { ...IN_PRINT, group });
  const staysWhole = isFigure || kind === 'date' || column.field === 'reg_no';
  return staysWhole && text ? [text] : text;
}

export function recordRow(columns, record, group) {
  return { cells: Object.fromEntries(columns.map((column) => [column.key, cellOf(column, record, group)])) };
}

export function totalRow(columns, label, totals) {
  return { ...recordRow(totalledColumns(columns, totals), totals), label, style: 'total', isBold: true };
}

export const noteRow = (label) => ({ label, style: 'note' });

/** `rows` under a heading, which comes again on each page that they run on to. */
export function underHeading(label, rows) {
  const heading = { label, style: 'heading', isBold: true };
  const continuation = { ...heading, label: t('pdf.continued', { heading: label }) };
  return [heading, ...rows.map((row) => ({ ...row, continuation }))];
}

/** Fields of a record as the `{ label, value }` pairs of a fact strip. Blank ones are left out. */
export function printedFacts(columns, record) {
  return columns
    .map((column) => ({ label: t(column.titleKey), value: formatField(column, record, IN_PRINT) }))
    .filter(({ value }) => value.trim());
}
