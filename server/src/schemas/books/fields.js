import { RECORDS } from '../../services/books/records.js';
import { nullable, text } from '../basics.js';

export const whole = { type: 'integer' };
export const flag = { type: 'boolean' };
export const date = { type: 'string', description: 'YYYY-MM-DD' };
export const decimal = { type: 'string', description: 'A decimal number' };

export const listOf = (items) => ({ type: 'array', items });

/** An object whose properties are all optional. Only those listed are sent, so no helper column is. */
export const object = (properties) => ({ type: 'object', properties });

export const each = (names, schema) => Object.fromEntries(names.split(/\s+/).map((name) => [name, schema]));

// Any other field of a record is text.
const FIELDS = {
  ...each('date due_date', date),
  ...each('driver_id bill_id voucher_id invoice_id invoice_no contact', nullable(text)),
  ...each(
    `gross_wt tare_wt net_wt rate freight advance quantity gross deductions net taxable cgst sgst igst
     total paid tds diesel_deduction amount litres`,
    decimal,
  ),
  mismatch: flag,
  trucks: listOf(text),
};

export function recordProperties(type) {
  const { columns, shown } = RECORDS[type];
  return Object.fromEntries([...columns, ...Object.keys(shown)].map((name) => [name, FIELDS[name] ?? text]));
}

export function figureProperties(figures) {
  const schemaOf = (name) => (name.endsWith('_rate') ? nullable(decimal) : decimal);
  return Object.fromEntries(
    Object.entries(figures).map(([name, { isCount }]) => [name, isCount ? whole : schemaOf(name)]),
  );
}
