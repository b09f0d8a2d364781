import { formatDate, formatRange } from '../format.js';
import { filterCopyKey } from '../reports/filters.js';
import { layoutOf } from '../reports/layout.js';
import { exportCopy } from './copy.js';
import { nameOrBlank } from './rows.js';

/**
 * What an export covers, as the server read it.
 * @typedef {object} Scope
 * @property {string} name Of the report or list
 * @property {object} params Those that chose its rows and their order
 * @property {object} company With what its letterhead needs
 * @property {string} as_of
 * @property {{from: string, to: string}} [range]
 * @property {string} [subject] The name of the one group, summary line or payee that it is about
 * @property {Object<string, string>} names The name behind each filter that takes an id
 * @property {boolean} records_pans Whether the company's vouchers have PANs at all
 */

/** Whether a request is for one party's ledger, which is sent to that party. */
export const isStatement = (name, params) => name === 'account' && Boolean(params.drill);

export function titleOf(name, params, t) {
  const { titleKey, isFolded } = layoutOf(name, params);
  const title = t(isStatement(name, params) ? 'export.statement' : titleKey);
  return isFolded ? `${title} (${t('export.summary')})` : title;
}

function filterFacts(layout, { params, names }, t) {
  // A payee is the subject.
  const filters = layout.filters.filter(({ name, kind }) => params[name] && kind !== 'key');
  return filters.map(({ name, kind }) => ({
    label: t(filterCopyKey(name)),
    value: kind === 'choice' ? t(`${filterCopyKey(name)}.${params[name]}`) : nameOrBlank(names[name], t),
  }));
}

function sortFact({ columns, figures, line, group }, sort, t) {
  const key = sort.replace('-', '');
  const sorted =
    key === 'label' ? (group ?? line) : [...columns, ...figures].find((each) => each.key === key);
  return {
    label: t(key === sort ? 'export.sortedRising' : 'export.sortedFalling'),
    value: t(sorted.titleKey),
  };
}

/**
 * What a workbook or a PDF says above its rows, so that a part of the books never reads as the whole.
 * @param {Scope} scope
 * @returns {{title: string, facts: {label: string, value: string}[], notes: string[]}}
 */
export function headingOf(scope, t) {
  const { name, params, range, subject } = scope;
  const layout = layoutOf(name, params);

  const facts = [];
  if (subject !== undefined) facts.push({ label: t('export.subject'), value: nameOrBlank(subject, t) });
  if (range) facts.push({ label: t('export.period'), value: formatRange(range) });
  else facts.push({ label: t('export.asOf'), value: formatDate(scope.as_of) });
  if (params.q) {
    const label = t(params.match === 'loose' ? 'export.looseSearch' : 'export.search');
    facts.push({ label, value: params.q });
  }
  facts.push(...filterFacts(layout, scope, t));
  if (params.sort) facts.push(sortFact(layout, params.sort, t));

  const notes = [];
  if (`export.note.${name}` in exportCopy) notes.push(t(`export.note.${name}`));
  if (params.q && layout.hasBalance) notes.push(t('export.balancesWhole'));

  return { title: titleOf(name, params, t), facts, notes };
}
