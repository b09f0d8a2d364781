import { hash } from 'node:crypto';
import { compactText, foldText } from '../../../../common/text.js';
import { KINDS } from '../kinds.js';

const DOCUMENT_NUMBERS = ['challan_no', 'slip_no', 'bill_no', 'voucher_no', 'invoice_no'];

/** What a row is known by, provided that it has one of the `numbers`. */
const KNOWN_BY = {
  trips: { numbers: ['challan_no', 'slip_no'], others: ['date', 'truck', 'material'] },
  bills: { numbers: ['bill_no'], others: ['date', 'party'] },
  invoices: { numbers: ['invoice_no'], others: ['date', 'party'] },
  vouchers: { numbers: ['voucher_no'], others: ['date', 'payee'] },
};

// How a column with the format of an amount saves 1007 in a CSV: "1,007" or "1007.00".
const FORMATTED_AS_AMOUNT = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.0+)?$/;
const PLAIN_NUMBER = /^(?:[1-9]\d*)?$/;

/**
 * One spelling for "PV-012", "pv 12" and "PV12", since a spreadsheet drops leading zeros when it saves
 * a copy. Groups of digits stay apart, so 1/23 is not 12/3. It is empty for no number, which exports and
 * formulas also write as 0.
 */
export function numberKey(number) {
  if (PLAIN_NUMBER.test(number)) return number;
  const text = foldText(number).replace(FORMATTED_AS_AMOUNT, (_, whole) => whole.replaceAll(',', ''));
  const parts = text.match(/[\p{L}\p{M}]+|[1-9]\d*|0(?!\d)/gu) ?? [];
  const key = parts.join(' ');
  return key === '0' ? '' : key;
}

function comparable(kind, row, field) {
  const value = row[field] ?? '';
  if (field === 'truck') return compactText(value);
  if (DOCUMENT_NUMBERS.includes(field)) return numberKey(value);
  return KINDS[kind].fields[field].type === 'text' ? foldText(value) : value;
}

// Folded text holds no line break, so values cannot run into each other.
const SEPARATOR = '\n';

/** Text that is equal for rows whose values all look the same. */
export function valuesOf(kind, row) {
  const fields = Object.keys(KINDS[kind].fields);
  return fields.map((field) => comparable(kind, row, field)).join(SEPARATOR);
}

/** Text that is equal for rows that are known the same way. */
export function identityOf(kind, row) {
  const { numbers = [], others } = KNOWN_BY[kind] ?? {};
  const keys = numbers.map((field) => numberKey(row[field]));
  if (keys.every((key) => key === '')) return valuesOf(kind, row);
  return [...keys, ...others.map((field) => comparable(kind, row, field))].join(SEPARATOR);
}

/**
 * A version 8 UUID that depends on nothing but what the record is, so no order of importing changes it.
 * `occurrence` tells apart records that are known the same way.
 */
export function recordId(companyId, kind, identity, occurrence = 0) {
  const hex = hash('sha256', [companyId, kind, occurrence, identity].join(SEPARATOR));
  const groups = [hex.slice(0, 8), hex.slice(8, 12), `8${hex.slice(12, 15)}`, `8${hex.slice(15, 18)}`];
  return [...groups, hex.slice(18, 30)].join('-');
}
