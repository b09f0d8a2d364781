import { formatValue } from '../format.js';
import { FIELDS } from './fields.js';

/**
 * A field, ready to be read from a row.
 * @typedef {object} Column
 * @property {string} field Its name in FIELDS
 * @property {string} key Its name in a row or in totals
 * @property {string} kind
 * @property {boolean} isFigure Whether it is a number
 * @property {string} title In English, for the server's files
 * @property {string} titleKey The title's key in the app's copy
 * @property {(row: object, group?: object) => *} value As the API sent it, but for choices, which are in English
 */

export const DASH = '—';

const WORDED_KINDS = ['id', 'text', 'texts', 'flag', 'date'];

export const fieldCopyKey = (name) => `field.${name}`;

function readFigure(row, key) {
  // A figure left blank would pass for nothing owed or nothing paid.
  if (row[key] === undefined) throw new Error(`The figure ${key} is missing`);
  return row[key];
}

function readWords(row, key, { kind, choices, firstOf }) {
  if (choices) return choices[row[key]];
  if (firstOf) return firstOf.map((name) => row[name]).find((value) => value !== undefined && value !== null);
  return kind === 'texts' ? row[key]?.join(', ') : row[key];
}

/**
 * The column of a field's name. A column passes through.
 * @returns {Column}
 */
export function column(name, overrides) {
  if (typeof name !== 'string') return name;
  const field = FIELDS[name];
  if (!field) throw new Error(`No field is declared as ${name}`);
  const key = field.key ?? name;
  const isFigure = !WORDED_KINDS.includes(field.kind);
  return {
    ...field,
    field: name,
    key,
    isFigure,
    titleKey: fieldCopyKey(name),
    value: isFigure ? (row) => readFigure(row, key) : (row) => readWords(row, key, field),
    ...overrides,
  };
}

/**
 * A row's field as people read it. A null figure is a dash, and text that is absent is blank.
 * `options` may hold `paise` (see formatMoney), the row's `group`, and the app's `t` to word a choice.
 */
export function formatField(name, row, options = {}) {
  const { key, kind, isFigure, choices, titleKey, value: read } = column(name);
  const value = read(row, options.group);
  if (value === null || value === undefined) return isFigure ? DASH : '';
  if (choices && options.t) return options.t(`${titleKey}.${row[key]}`);
  return isFigure || kind === 'date' ? formatValue(kind, value, options) : value;
}
