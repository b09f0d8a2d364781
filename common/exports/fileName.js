import { layoutOf } from '../reports/layout.js';
import { inEnglish } from './copy.js';
import { EXPORT_FORMATS } from './formats.js';
import { titleOf } from './heading.js';

// At three bytes a letter, these keep a name within the 255 bytes that file systems allow.
const NUMBER_LENGTH = 80;
const COMPANY_LENGTH = 24;
const SUBJECT_LENGTH = 30;
const TAG_LENGTH = 5;

function safeWords(text) {
  return text.replace(/[^\p{L}\p{M}\p{N}_.]+/gu, '-').replace(/^[-.]+|[-.]+$/g, '');
}

/** A few letters and digits that follow from all of `text`. */
function tagOf(text) {
  let hash = 0;
  for (const character of text) hash = (hash * 65599 + character.codePointAt(0)) % 36 ** TAG_LENGTH;
  return hash.toString(36).padStart(TAG_LENGTH, '0');
}

/** The PDF of an invoice or a voucher is named after its number: INV/26-27/104 gives INV-26-27-104.pdf. */
export const recordFileName = (number) => `${safeWords(number.slice(0, NUMBER_LENGTH)) || 'document'}.pdf`;

/**
 * Company, title, subject, dates and "narrowed", then a tag. The tag tells apart what those words cannot:
 * two searches, two namesakes, and long names that begin alike.
 */
export function describedFileName({ company, title, subject, dates, isNarrowed, params }, extension) {
  const words = [
    company.name.slice(0, COMPANY_LENGTH),
    title,
    subject?.slice(0, SUBJECT_LENGTH),
    dates.from === dates.to ? dates.from : `${dates.from} to ${dates.to}`,
    isNarrowed && 'narrowed',
    tagOf(JSON.stringify([company.id, Object.entries(params).sort()])),
  ];
  return `${safeWords(words.filter(Boolean).join(' '))}.${extension}`;
}

/** @param {import('./heading.js').Scope} scope */
export function exportFileName({ name, params, company, subject, range, as_of: asOf }, format) {
  const narrowing = ['q', ...layoutOf(name, params).filters.map((filter) => filter.name)];
  const description = {
    company,
    title: titleOf(name, params, inEnglish),
    subject,
    dates: range ?? { from: asOf, to: asOf },
    isNarrowed: narrowing.some((parameter) => params[parameter]),
    params,
  };
  return describedFileName(description, EXPORT_FORMATS[format].extension);
}
