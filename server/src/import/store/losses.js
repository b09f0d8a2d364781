import { formatDate, formatNumber } from '../../../../common/format.js';
import { countsIn } from './entries.js';
import { askAbout } from './refusals.js';

const SMALL_LOSS_RECORDS = 10;
const SMALL_LOSS_PARTS = 5;

/** The entries that a source brings to the books. */
function entriesOf(merged, sourceName) {
  const sheets = Object.values(merged).flatMap((ofKind) => ofKind.sheets);
  const own = sheets.filter((sheet) => sheet.source.name === sourceName);
  return [...new Set(own.flatMap((sheet) => sheet.entries.filter((entry) => countsIn(sheet, entry))))];
}

function questionAbout(name, lost, count) {
  const dates = lost
    .map((entry) => entry.row.date)
    .filter(Boolean)
    .sort();
  const period = dates.length > 0 ? `, dated ${formatDate(dates[0])} to ${formatDate(dates.at(-1))}` : '';
  return {
    message:
      `${name} has lost ${formatNumber(lost.length)} of its ${formatNumber(count)} records${period}. ` +
      'No other file holds them, so they would leave the books.',
    choices: [{ value: 'replace', label: 'Remove those records' }],
    option: '--replace to remove them, or, if this is a new period, with --name or under a new file name',
    inFolder:
      'put the old file back and give a new period its own name, or to remove them start the server again on a terminal',
  };
}

/** Whether so many records go that the books as they were must be looked at. */
export function mayBeLargeLoss(changes) {
  const counted = changes.filter(({ table }) => table.kind);
  return counted.reduce((sum, { removed }) => sum + removed, 0) > SMALL_LOSS_RECORDS;
}

/** Asks about each of the named sources that has lost many records which no other file holds. */
export async function confirmLargeLosses(names, before, after, ask) {
  const heldIds = new Set(Object.values(after).flatMap(({ entries }) => entries.map((entry) => entry.id)));
  for (const name of names) {
    const entries = entriesOf(before, name);
    const lost = entries.filter((entry) => !heldIds.has(entry.id));
    if (lost.length > SMALL_LOSS_RECORDS && lost.length * SMALL_LOSS_PARTS > entries.length) {
      await askAbout(name, ask, questionAbout(name, lost, entries.length));
    }
  }
}

/** Which of the named sources held any of some records. For a made-up bill, which none held, it is the first. */
export function findHolder(names, merged, ids) {
  return names.find((name) => entriesOf(merged, name).some((entry) => ids.has(entry.id))) ?? names[0];
}
