import { formatDate, formatNumber } from '../../../../common/format.js';
import { compareSaved, countsIn } from './entries.js';
import { askAbout, describeRow, describeSheet, describeSome } from './refusals.js';

const dateOf = (entry) => (entry.invoice ?? entry).row.date;

/** The sheets of newer files that share a row with this one. */
function newerOverlapping(sheet) {
  const others = new Set();
  for (const entry of sheet.entries) {
    for (const holder of entry.holders) others.add(holder);
  }
  return [...others].filter((other) => compareSaved(other.source, sheet.source) > 0);
}

function datesOf(sheet) {
  const dates = [...new Set(sheet.entries.map(dateOf))].filter(Boolean).sort();
  return { first: dates[0], last: dates.at(-1) };
}

/** How `newer` looks like a later version of `older`, with the positions of the rows that it lacks. Else null. */
function compareVersions(older, newer) {
  const { first, last } = datesOf(newer);
  const lacking = [];
  let shared = 0;
  for (const [position, entry] of older.entries.entries()) {
    const date = dateOf(entry);
    if (!date || date < first || date > last || older.rows[position].cancelled) continue;
    if (entry.holders.includes(newer)) shared += 1;
    else if (countsIn(older, entry)) lacking.push(position);
  }
  return lacking.length > 0 && shared >= lacking.length
    ? { older, newer, first, last, shared, lacking }
    : null;
}

function questionAbout({ older, newer, first, last, shared, lacking }, positions) {
  const olderName = describeSheet(older.source.name, older.name);
  const newerName = describeSheet(newer.source.name, newer.name);
  return {
    message:
      `${newerName} looks like a newer version of ${olderName}: it holds ${formatNumber(shared)} of its ` +
      `${formatNumber(shared + lacking.length)} rows from ${formatDate(first)} to ${formatDate(last)}. ` +
      `The rest were probably corrected or deleted, and would count twice. Only ${olderName} has ` +
      `${describeSome(positions, (position) => describeRow(older.rows[position]))}.`,
    choices: [
      { value: 'replace', label: 'Drop those rows', hint: 'they were corrected or deleted' },
      { value: 'keep', label: 'Keep those rows', hint: 'they are records of their own' },
    ],
    option: '--replace to drop those rows or --keep to keep them, or take one file out with source remove',
    inFolder: `move ${older.source.name} out of the folder if it is an old copy`,
  };
}

/** Decides about the rows that a newer version lacks. It gives true if it dropped any. */
async function settleVersions(versions, { replace, keep, ask }) {
  const { older, newer, lacking } = versions;
  const { dropped, kept } = older.source;
  const imported = [newer.source, older.source].filter((source) => source.isNew);
  const idAt = (position) => older.entries[position].id;

  // Typing --replace overrules an earlier decision to keep.
  const replacesAll = replace && !keep;
  const undecided = replacesAll ? lacking : lacking.filter((position) => !kept.has(idAt(position)));
  if (undecided.length === 0) return false;

  let answer = replacesAll ? 'replace' : 'keep';
  if (!replacesAll && !imported.some((source) => source.keep)) {
    answer = await askAbout(imported[0].name, ask, questionAbout(versions, undecided));
    imported[0].keep = answer === 'keep';
  }
  for (const id of undecided.map(idAt)) {
    kept.delete(id);
    (answer === 'keep' ? kept : dropped).add(id);
  }
  return answer === 'replace';
}

/**
 * A decision about a row lasts while a newer file overlaps its sheet. Without one, the older file is all
 * that there is, and counts in full. It gives true if any row came back.
 */
function forgetOutdatedDecisions(sources, newerSheets) {
  let hasRestored = false;
  for (const source of sources.filter(({ dropped, kept }) => dropped.size + kept.size > 0)) {
    const overlapped = [...newerSheets].filter(
      ([sheet, newer]) => sheet.source === source && newer.length > 0,
    );
    const ids = overlapped.flatMap(([sheet]) => sheet.entries.map((entry) => entry.id));
    const dropped = new Set(ids.filter((id) => source.dropped.has(id)));
    if (dropped.size < source.dropped.size) hasRestored = true;
    source.dropped = dropped;
    source.kept = new Set(ids.filter((id) => source.kept.has(id)));
  }
  return hasRestored;
}

/**
 * Finds the sheets that look like older versions of others, where either is being imported, and notes on
 * their sources which rows are dropped and which kept. It gives true if that changed which rows count.
 */
export async function settleOlderVersions(sources, merged, options) {
  const sheets = Object.values(merged).flatMap((ofKind) => ofKind.sheets);
  const newerSheets = new Map(sheets.map((sheet) => [sheet, newerOverlapping(sheet)]));
  let hasChanged = forgetOutdatedDecisions(sources, newerSheets);
  for (const [older, overlapping] of newerSheets) {
    for (const newer of overlapping.filter(({ source }) => source.isNew || older.source.isNew)) {
      const versions = compareVersions(older, newer);
      if (versions && (await settleVersions(versions, options))) hasChanged = true;
    }
  }
  return hasChanged;
}
