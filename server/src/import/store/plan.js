import { linkBooks } from './books.js';
import { compareRecords } from './compare.js';
import { protectDesktopRecords } from './desktopReferences.js';
import { countsIn } from './entries.js';
import { confirmLargeLosses, findHolder, mayBeLargeLoss } from './losses.js';
import { mergeSources } from './merge.js';
import { readNames } from './names.js';
import { settleOlderVersions } from './olderVersions.js';
import { buildRecords } from './records.js';
import { namesIn } from './request.js';
import { readSheets, readSources } from './sources.js';

async function withSheets(db, companyId, sources) {
  const whole = [];
  for (const source of sources) {
    whole.push({ ...source, sheets: await readSheets(db, companyId, source.name) });
  }
  return whole;
}

/** The company's rows as they are before the import. */
async function mergeStored(db, companyId) {
  const stored = await db.autocommit((trx) => readSources(trx, companyId));
  return mergeSources(companyId, await withSheets(db, companyId, stored));
}

/** @returns {Promise<import('./entries.js').HeldSource[]>} The company's sources as they are to be. */
async function sourcesAfter(db, companyId, request, { replace, keep }) {
  const stored = await db.autocommit((trx) => readSources(trx, companyId));
  const removed = [...request.remove, ...request.left];

  const imported = request.put.map(({ name, savedAt, sheets }) => {
    // Renaming a file leaves its time alone.
    const isRenamed = (source) => removed.includes(source.name) && source.savedAt - savedAt === 0;
    const earlier = stored.find((source) => source.name === name) ?? stored.find(isRenamed);
    return {
      name,
      savedAt,
      sheets,
      isNew: true,
      keep: Boolean(keep || (earlier?.keep && !replace)),
      dropped: new Set(earlier?.dropped),
      kept: new Set(earlier?.kept),
    };
  });
  const going = namesIn(request);
  const staying = stored.filter((source) => !source.hasLeft && !going.includes(source.name));
  return [...imported, ...(await withSheets(db, companyId, staying))];
}

/** How many records each source holds. Made-up bills are no file's rows, and are left out. */
function countRecords(sources, books) {
  const counts = new Map(sources.map((source) => [source, 0]));
  const entries = Object.values(books.entries).flat();
  for (const entry of entries.filter(({ isMadeUp }) => !isMadeUp)) {
    const sheets = entry.holders.filter((sheet) => countsIn(sheet, entry));
    for (const source of new Set(sheets.map((sheet) => sheet.source))) {
      counts.set(source, counts.get(source) + 1);
    }
  }
  return counts;
}

/**
 * Works out what an import must write, and asks its questions. The records follow from all of the company's
 * sources together, which is why the order of importing makes no difference.
 */
export async function planImport(db, companyId, request, options) {
  const sources = await sourcesAfter(db, companyId, request, options);
  let merged;
  do {
    // Again after rows are dropped, since an invoice's lines then go to the invoice that replaced it.
    merged = await mergeSources(companyId, sources);
  } while (await settleOlderVersions(sources, merged, options));

  const books = await linkBooks(companyId, merged);
  const names = await db.autocommit((trx) => readNames(trx, companyId));
  const records = await buildRecords(companyId, books, names);
  const changes = await compareRecords(db, companyId, records, options.onProgress);
  const findSource = async (ids) => findHolder(namesIn(request), await mergeStored(db, companyId), ids);
  await protectDesktopRecords(db, companyId, changes, findSource);

  if (request.put.length > 0 && !options.replace && mayBeLargeLoss(changes)) {
    const imported = request.put.map((source) => source.name);
    await confirmLargeLosses(imported, await mergeStored(db, companyId), merged, options.ask);
  }
  return { changes, unlinked: books.unlinked, recordCounts: countRecords(sources, books) };
}
