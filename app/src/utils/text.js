import { column, DASH, formatField } from '../../../common/books/columns';
import { nameOrBlank as nameOrBlankIn } from '../../../common/exports/rows';
import { isZero } from '../../../common/format';
import { t } from '../i18n/translate';

/** The parts that have a value, as "A · B". */
export const joinWithDots = (...parts) => parts.filter((part) => part && part.trim()).join(' · ');

export const nameOrBlank = (name) => nameOrBlankIn(name, t);

export const fieldTitle = (field) => t(column(field).titleKey);

export const fieldText = (field, row, options) => formatField(field, row, { ...options, t });

/** "Challan 4471", or nothing when the field is blank. */
export function labelled(field, row) {
  const value = fieldText(field, row).trim();
  return value && `${fieldTitle(field)} ${value}`;
}

/** Whether a figure says anything: in the books, zero means that it was not recorded. */
export const isRecorded = (field, row) => !isZero(column(field).value(row));

export const unlessZero = (field, row) => isRecorded(field, row) && fieldText(field, row);

export const labelledUnlessZero = (field, row) => isRecorded(field, row) && labelled(field, row);

/** A field as the `{ label, value }` pair that cards show. */
export const factOf = (field, row, options) => ({
  label: fieldTitle(field),
  value: fieldText(field, row, options) || DASH,
});

export const factsOf = (fields, row, options) => fields.map((field) => factOf(field, row, options));

/** Chip options whose labels are the copy under `prefix`. The blank value means no filter. */
export const optionsOf = (prefix, values) =>
  values.map((value) => ({ value, label: t(`${prefix}.${value || 'all'}`) }));
