import { compactText, foldText } from '../../../../common/text.js';
import { ImportError } from '../errors.js';
import { KINDS } from '../kinds.js';
import { Unreadable } from './cells/cells.js';
import { readValue } from './cells/values.js';
import { spellingOf } from './layout/headers.js';

export const IGNORED = 'none';
export const FROM_RECEIPTS = 'receipts';

const FIELD_NAMES = [...new Set(Object.values(KINDS).flatMap(({ fields }) => Object.keys(fields)))];

function fieldNamed(typed, names, text) {
  const field = names.find((name) => compactText(name) === compactText(typed));
  if (field) return field;
  throw new ImportError(`${text} names no field. The fields are ${names.join(', ')}.`);
}

function parseMap(pair) {
  const text = `--map "${pair}"`;
  const at = pair.lastIndexOf('=');
  if (at < 1) throw new ImportError(`${text} must be written HEADER=FIELD, as in --map "Frt Amt=freight".`);
  const field = fieldNamed(pair.slice(at + 1), [...FIELD_NAMES, IGNORED], text);
  return { text, header: pair.slice(0, at).trim(), field };
}

/** Whether a kind has the field and can take the value: only fuel is bought on credit. */
export function suitsKind({ field, value }, kind, order) {
  const declared = KINDS[kind].fields[field];
  if (!declared) return false;
  if (field === 'paid' && value === FROM_RECEIPTS) return true;
  const read = readValue(value, declared, { order });
  return read === null ? field !== 'date' && field !== 'mode' : !(read instanceof Unreadable);
}

function parseSet(pair, order) {
  const text = `--set "${pair}"`;
  const at = pair.indexOf('=');
  if (at < 1) throw new ImportError(`${text} must be written FIELD=VALUE, as in --set "mode=cash".`);
  const field = fieldNamed(pair.slice(0, at), FIELD_NAMES, text);
  const typed = pair.slice(at + 1).trim();
  const value = field === 'paid' && foldText(typed) === FROM_RECEIPTS ? FROM_RECEIPTS : typed;
  if (!Object.keys(KINDS).some((kind) => suitsKind({ field, value }, kind, order))) {
    throw new ImportError(`${text} gives a value that ${field} cannot have.`);
  }
  return { text, field, value };
}

/**
 * Each `--sheet`, `--map` and `--set` keeps its `text`, to be named if nothing takes it.
 *
 * @param {import('./types.js').ReadOptions} options
 */
export function parseOptions({ sheet, map, set, ...others }) {
  return {
    ...others,
    sheets: (sheet ?? []).map((name) => ({ text: `--sheet "${name}"`, name })),
    maps: (map ?? []).map(parseMap),
    sets: (set ?? []).map((pair) => parseSet(pair, others.dates)),
  };
}

/** The columns that a `--map` speaks of: by exact header, else by a header spelt alike, else by letter. */
export function columnsNamed(typed, columns) {
  const spelling = spellingOf(typed);
  const ways = [
    ({ header }) => header === typed,
    ({ header }) => spelling !== '' && spellingOf(header) === spelling,
    ({ letter }) => letter === typed.toUpperCase(),
    ({ header }) => spelling !== '' && spellingOf(header.replace(/\(.*\)$/, '')) === spelling,
  ];
  return ways.map((matches) => columns.filter(matches)).find((found) => found.length > 0) ?? [];
}
