import { formatField } from '../../../../common/books/columns';
import { t } from '../../i18n/translate';
import { palette } from '../../theme/palette';
import { amountInWords } from '../../utils/amountInWords';
import { fullMoment } from '../../utils/dateText';
import { joinWithDots } from '../../utils/text';
import { markup } from './markup';

/** Papers always show paise. */
export const ON_PAPER = { paise: true };

const STYLE = markup`
  @page { size: A4; margin: 12mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt Helvetica, Arial, sans-serif; } }
  body { margin: 0; font: 9.5pt/1.35 Helvetica, Arial, sans-serif; color: ${palette.text}; font-variant-numeric: tabular-nums; overflow-wrap: break-word; }
  header { display: flex; justify-content: space-between; gap: 8mm; padding-bottom: 3mm; border-bottom: 2px solid ${palette.accent}; }
  header > div { min-width: 0; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 15pt; }
  h2 { font-size: 13pt; text-align: right; }
  small, .muted { color: ${palette.muted}; }
  small { display: block; font-size: 8pt; }
  .lines { white-space: pre-line; }
  .facts { display: flex; flex-wrap: wrap; gap: 2mm 9mm; margin: 4mm 0; }
  .facts > div { max-width: 100%; }
  table { width: 100%; border-collapse: collapse; margin: 3mm 0; font-size: 9pt; }
  table.dense { font-size: 7.5pt; }
  tr, .sum { break-inside: avoid; }
  th, td { padding: 1.2mm 1mm; text-align: left; vertical-align: top; border-bottom: 1px solid ${palette.border}; }
  thead td { padding-left: 1mm; border: 0; color: ${palette.muted}; font-size: 7.5pt; }
  thead th { border-bottom: 1px solid ${palette.text}; vertical-align: bottom; }
  .long { overflow-wrap: anywhere; }
  .date, td.truck, td.figure { white-space: nowrap; }
  .figure { text-align: right; }
  .figure + .text { padding-left: 3mm; }
  .group { break-after: avoid; }
  .group td { padding-top: 3mm; }
  .group td, .total td { font-weight: bold; }
  .total { break-before: avoid; }
  .total td { border-top: 1px solid ${palette.muted}; }
  .sum { width: 60%; margin-left: auto; }
  .sum table { font-size: 10pt; }
  footer { margin-top: 5mm; font-size: 8pt; color: ${palette.muted}; }
`;

// Past these, a table needs smaller type, and an unbroken word must be allowed to wrap, to fit the page.
const ROOMY_COLUMNS = 7;
const LONG_WORD = /\S{25}/;

function classOf({ key, kind }) {
  if (key === 'reg_no') return 'truck';
  return kind === 'text' || kind === 'date' ? kind : 'figure';
}

export const cell = (column, text) =>
  markup`<td class="${classOf(column)}${LONG_WORD.test(text) && ' long'}">${text}</td>`;

export const dataRow = (columns, row) =>
  markup`<tr>${columns.map((column) => cell(column, formatField(column, row, ON_PAPER)))}</tr>`;

/** A bold line with each total under its column. The label spans the columns before the first total. */
export function totalRow(columns, label, totals) {
  const hasTotal = (column) => classOf(column) === 'figure' && totals[column.key] !== undefined;
  const first = columns.findIndex(hasTotal);
  const cells = columns
    .slice(first)
    .map((column) => cell(column, hasTotal(column) ? formatField(column, totals, ON_PAPER) : ''));
  return markup`<tr class="total"><td colspan="${first}">${label}</td>${cells}</tr>`;
}

/** A browser repeats the `caption` and the headings on every printed page, so a loose page says whose it is. */
export const table = (
  caption,
  columns,
  rows,
) => markup`<table class="${columns.length > ROOMY_COLUMNS && 'dense'}">
  <thead><tr><td colspan="${columns.length}" class="long">${caption}</td></tr><tr>${columns.map((column) => markup`<th class="${classOf(column)}">${column.title}</th>`)}</tr></thead>
  <tbody>${rows}</tbody></table>`;

export const factStrip = (facts) =>
  markup`<div class="facts">${facts.map(({ label, value }) => markup`<div><small>${label}</small><b>${value}</b></div>`)}</div>`;

export const sumBlock = (lines, amount) =>
  markup`<div class="sum"><table>${lines.map(
    ({ label, value, isSum }) =>
      markup`<tr class="${isSum && 'total'}"><td>${label}</td><td class="figure">${value}</td></tr>`,
  )}</table><p class="figure">${amountInWords(amount)}</p></div>`;

/** One A4 paper under the company's letterhead, as `{ fileName, html }`. */
export function paper({ company, title, fileName, fetchedAt, content }) {
  const registrations = joinWithDots(
    company.gstin && `GSTIN ${company.gstin}`,
    company.pan && `PAN ${company.pan}`,
  );
  const { text } = markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${fileName.replace(/\.pdf$/, '')}</title><style>${STYLE}</style></head><body>
    <header><div><h1>${company.name}</h1><p class="muted lines">${company.address}</p>
      <p class="muted">${joinWithDots(company.phone, company.email)}</p><p>${registrations}</p></div>
      <h2>${title}</h2></header>
    ${content}
    <footer>${t('paper.fetched', { time: fullMoment(fetchedAt) })}</footer></body></html>`;
  return { fileName, html: text };
}
