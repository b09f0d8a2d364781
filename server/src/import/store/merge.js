import { KINDS } from '../kinds.js';
import { compareSaved } from './entries.js';
import { identityOf, recordId, valuesOf } from './identity.js';
import { findInvoicesOfLines, indexByNumber } from './links.js';
import { compareText, groupBy, inBatches, mapInBatches } from './lists.js';

// Where several rows are known the same way, the most alike are paired first.
const LIKENESSES = [(kind, row) => `${row.cancelled} ${valuesOf(kind, row)}`, valuesOf, () => ''];

// A cancelled row cancels its twin in files saved earlier, but not on another sheet of its own file.
function canPair(sheet, position, entry) {
  return !entry.row.cancelled || sheet.rows[position].cancelled || entry.holders[0].source !== sheet.source;
}

function pair(sheet, position, entry) {
  entry.holders.push(sheet);
  sheet.entries[position] = entry;
}

/** Pairs some rows of a sheet, all known one way, with the entries that newer sheets hold for them. */
function pairRows(sheet, positions, entries) {
  if (positions.length === 1 && entries.length === 1) {
    if (canPair(sheet, positions[0], entries[0])) pair(sheet, positions[0], entries[0]);
    return;
  }
  for (const likenessOf of LIKENESSES) {
    const unpaired = entries.filter((entry) => entry.holders.at(-1) !== sheet);
    // Reversed, because taking from the end of a long list is quick.
    const byLikeness = groupBy(unpaired.reverse(), (entry) => likenessOf(sheet.kind, entry.row));
    for (const position of positions) {
      if (sheet.entries[position]) continue;
      const alike = byLikeness.get(likenessOf(sheet.kind, sheet.rows[position])) ?? [];
      const found = alike.findLastIndex((entry) => canPair(sheet, position, entry));
      if (found >= 0) pair(sheet, position, alike.splice(found, 1)[0]);
    }
  }
}

/** Gives each row of a sheet its entry: one that a newer sheet put into `known`, or else a new one. */
async function mergeSheet(companyId, sheet, known, invoiceOf) {
  const { kind, rows } = sheet;
  // Numbers restart each year, so two equal lines are one only if they are on one invoice.
  const identities = await mapInBatches(rows, (row) => identityOf(kind, row) + (invoiceOf(row)?.id ?? ''));
  // Cancelled rows go last, so that deleting one leaves its twin's id as it is.
  const positions = [...rows.keys()].sort((a, b) => rows[a].cancelled - rows[b].cancelled);
  const twins = groupBy(positions, (position) => identities[position]);

  for await (const batch of inBatches([...twins])) {
    for (const [identity, twinPositions] of batch) {
      const entries = known.get(identity) ?? [];
      if (entries.length > 0) pairRows(sheet, twinPositions, entries);
      const newPositions = twinPositions.filter((position) => !sheet.entries[position]);
      const added = newPositions.map((position, index) => {
        const id = recordId(companyId, kind, identity, entries.length + index);
        const row = rows[position];
        sheet.entries[position] = { id, row, holders: [sheet], invoice: invoiceOf(row) };
        return sheet.entries[position];
      });
      known.set(identity, entries.concat(added));
    }
  }
}

/** All entries in one order that keeps each sheet's own. Where sheets disagree, the earlier one decides. */
function inSheetOrder(sheets) {
  const placed = new Set();
  const positions = new Map(sheets.map((sheet) => [sheet, 0]));

  function firstUnplaced(sheet) {
    let position = positions.get(sheet);
    while (placed.has(sheet.entries[position])) position += 1;
    positions.set(sheet, position);
    return sheet.entries[position];
  }

  // The sheet's next entry, unless another sheet has one that must come before it.
  function nextEntry(sheet, consulted) {
    const entry = firstUnplaced(sheet);
    const other = entry.holders.find(
      (holder) => !consulted.includes(holder) && firstUnplaced(holder) !== entry,
    );
    return other ? nextEntry(other, [...consulted, other]) : entry;
  }

  for (const sheet of sheets) {
    while (firstUnplaced(sheet)) placed.add(nextEntry(sheet, []));
  }
  return [...placed];
}

function sheetsOfKind(sources, kind) {
  return sources.flatMap((source) =>
    source.sheets
      .filter((sheet) => sheet.kind === kind)
      .map(({ name, rows }) => ({ source, name, kind, rows, entries: rows.map(() => null) })),
  );
}

/**
 * Works out which rows of a company's files are the same row.
 *
 * @param {string} companyId
 * @param {import('./entries.js').HeldSource[]} sources
 * @returns {Promise<import('./entries.js').Merged>}
 */
export async function mergeSources(companyId, sources) {
  // By name, because the order of a day's records must not change whenever one of the files is saved.
  const byName = sources.toSorted((a, b) => compareText(a.name, b.name));
  const merged = {};
  for (const kind of Object.keys(KINDS)) {
    const sheets = sheetsOfKind(byName, kind);
    const newestFirst = sheets.toSorted((a, b) => compareSaved(a.source, b.source)).reverse();
    const invoices = kind === 'invoice-lines' && indexByNumber(merged.invoices.entries, 'invoice_no');
    const known = new Map();
    for (const sheet of newestFirst) {
      const invoiceOf = invoices ? findInvoicesOfLines(sheet, invoices) : () => undefined;
      await mergeSheet(companyId, sheet, known, invoiceOf);
    }
    merged[kind] = { sheets, entries: inSheetOrder(sheets) };
  }
  return merged;
}
