import { column, formatField } from '../../../common/books/columns';
import { isZero } from '../../../common/format';
import { t } from '../i18n/translate';

/** The parts that have a value, as "A · B". */
export const joinWithDots = (...parts) => parts.filter(Boolean).join(' · ');

/** "Challan 4471", or nothing when the field is blank. */
export function labelled(field, row, options) {
  const value = formatField(field, row, options);
  return value && `${column(field).title} ${value}`;
}

export const labelledUnlessZero = (field, row) => !isZero(column(field).value(row)) && labelled(field, row);

/** Fields as the `{ label, value }` pairs that cards and papers show. */
export const factsOf = (fields, row, options) =>
  fields.map((field) => ({ label: column(field).title, value: formatField(field, row, options) || '—' }));

/** Chip options whose labels are the copy under `prefix`. The blank value means no filter. */
export const optionsOf = (prefix, values) =>
  values.map((value) => ({ value, label: t(`${prefix}.${value || 'all'}`) }));

export const nameOrBlank = (name) => name.trim() || t('row.blank');
