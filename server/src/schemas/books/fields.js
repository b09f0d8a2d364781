import { column } from '../../../../common/books/columns.js';
import { RECORD_FIELDS } from '../../../../common/books/records.js';
import { isDecimal } from '../../services/books/records.js';
import { nullable, text } from '../basics.js';

export const whole = { type: 'integer' };
export const flag = { type: 'boolean' };
export const date = { type: 'string', description: 'YYYY-MM-DD' };
export const decimal = { type: 'string', description: 'A decimal number' };

export const namesake = {
  ...whole,
  description: 'Its number among the parties or trucks of that name, if there are several',
};

export const listOf = (items) => ({ type: 'array', items });

/** An object whose properties are all optional. Only those listed are sent, so no helper column is. */
export const object = (properties) => ({ type: 'object', properties });

const SCHEMA_BY_KIND = { id: text, text, texts: listOf(text), flag, date, count: whole };

function schemaOf(field) {
  const schema = isDecimal(field) ? decimal : SCHEMA_BY_KIND[field.kind];
  return field.nullable ? nullable(schema) : schema;
}

/** The properties for some declared fields, given by name or as columns. */
export function fieldProperties(fields) {
  return Object.fromEntries(fields.map((field) => [column(field).key, schemaOf(column(field))]));
}

export const recordProperties = (type) => fieldProperties(RECORD_FIELDS[type]);

/** Totals with every one of `figures`. A reply that lacks one fails instead of being sent. */
export function totalsOf(figures) {
  const properties = fieldProperties(figures);
  return { ...object(properties), required: Object.keys(properties) };
}

export const PAGE_LINKS = {
  follows: { ...nullable(text), description: 'The id, drill or key of the row before this page' },
  next_page: nullable(whole),
};

/** A page of a list or a report. */
export const page = (properties) =>
  object({ as_of: date, has_records: flag, latest_date: nullable(date), ...properties, ...PAGE_LINKS });
