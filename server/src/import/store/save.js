import { setTimeout as pause } from 'node:timers/promises';
import { ImportError, refuseToGuess } from '../errors.js';
import { KINDS } from '../kinds.js';
import { clearProblem } from './folders.js';
import { planImport } from './plan.js';
import { refuseRepeatedInvoices } from './repeatedInvoices.js';
import {
  desktopIsBusy,
  namesIn,
  refuseMissingCompany,
  refuseSharedNames,
  refuseUnknownSources,
  sumTooLarge,
} from './request.js';
import {
  advanceRevision,
  deleteSource,
  markLeft,
  packSheets,
  readRevision,
  replaceSource,
  updateSource,
} from './sources.js';
import { isClashWithDesktop, isSumTooLarge, writeChanges } from './write.js';

const MAX_CLASHES = 7;
const FIRST_PAUSE_MS = 100;

/**
 * @typedef {object} Saved
 * @property {Record<string, { added: number, changed: number, removed: number, unchanged: number }>} counts
 *   By kind, for the kinds that have any. `unchanged` counts only what the imported files hold.
 * @property {{ kind: string, field: string, number: string, rows: number }[]} unlinked The numbers in the
 *   imported files that name no record.
 */

function countByKind(changes) {
  const counts = {};
  for (const kind of Object.keys(KINDS)) {
    const { added, changed, removed, unchanged } = changes.find(({ table }) => table.kind === kind);
    const ofKind = { added: added.length, changed: changed.length, removed, unchanged };
    if (Object.values(ofKind).some((count) => count > 0)) counts[kind] = ofKind;
  }
  return counts;
}

// An import that has to start again does not ask again.
function askingOnce(ask) {
  const answers = new Map();
  return async (question) => {
    if (!answers.has(question.message)) answers.set(question.message, await ask(question));
    return answers.get(question.message);
  };
}

async function packSources(sources) {
  const packed = new Map();
  for (const source of sources) packed.set(source, await packSheets(source.sheets));
  return packed;
}

/** Writes a plan, unless another import has finished since `revision`. It gives whether it did. */
function commitPlan(db, companyId, request, plan, { packed, revision, onProgress }) {
  return db.write(async (trx) => {
    if (!(await advanceRevision(trx, companyId, revision))) return false;
    await writeChanges(trx, companyId, plan.changes, onProgress);
    for (const name of request.remove) await deleteSource(trx, companyId, name);
    for (const name of request.left) await markLeft(trx, companyId, name);
    for (const [source, batches] of packed) await replaceSource(trx, companyId, source, batches);
    for (const [source, records] of plan.recordCounts) await updateSource(trx, companyId, source, records);
    for (const name of namesIn(request)) await clearProblem(trx, companyId, name);
    return true;
  });
}

/** One try at an import. It gives null if another import overtook it. */
async function trySaving(db, companyId, request, options) {
  const currentRevision = () => db.autocommit((trx) => readRevision(trx, companyId));
  const revision = await currentRevision();
  await db.autocommit((trx) => refuseMissingCompany(trx, companyId, request));
  await db.autocommit((trx) => refuseUnknownSources(trx, companyId, request.remove));
  try {
    // Compressing has a thread of its own, so it goes on while the plan is worked out.
    const [plan, packed] = await Promise.all([
      planImport(db, companyId, request, options),
      packSources(options.dryRun ? [] : request.put),
    ]);
    const isCurrent = options.dryRun
      ? revision === (await currentRevision())
      : await commitPlan(db, companyId, request, plan, { ...options, packed, revision });
    return isCurrent ? { counts: countByKind(plan.changes), unlinked: plan.unlinked } : null;
  } catch (error) {
    if (isSumTooLarge(error)) throw sumTooLarge(request);
    // A refusal may rest on a mixture of the states before and after another import.
    if (error instanceof ImportError && revision !== (await currentRevision())) return null;
    throw error;
  }
}

async function keepTrying(db, companyId, request, options) {
  let clashes = 0;
  let saved = null;
  while (!saved) {
    try {
      saved = await trySaving(db, companyId, request, options);
    } catch (error) {
      if (!isClashWithDesktop(error)) throw error;
      if (clashes === MAX_CLASHES) throw desktopIsBusy(request);
      await pause(FIRST_PAUSE_MS * 2 ** clashes);
      clashes += 1;
    }
  }
  return saved;
}

/**
 * Imports files and removes sources, all or nothing. No transaction is open while it compares or asks.
 * A refusal is an `ImportError` whose `source` names the source that it is about, if it is about one.
 *
 * @param {object} db
 * @param {string} companyId
 * @param {object} request
 * @param {import('../read/types.js').Source[]} [request.put] One from a followed folder also has
 *   `seen: { folder, fingerprint }`.
 * @param {string[]} [request.remove] Names from `listSources`.
 * @param {string[]} [request.left] Files that have left a followed folder, imported or not. They are removed
 *   too, but their answers are remembered.
 * @param {object} [settings]
 * @param {boolean} [settings.replace]
 * @param {boolean} [settings.keep]
 * @param {boolean} [settings.dryRun]
 * @param {import('../errors.js').Ask} [settings.ask]
 * @param {(progress: { step: 'comparing' | 'writing', done: number, total: number }) => void} [settings.onProgress]
 * @returns {Promise<Saved>}
 */
export async function saveSources(db, companyId, { put = [], remove = [], left = [] }, settings = {}) {
  const { ask = refuseToGuess, onProgress = () => {} } = settings;
  const options = { ...settings, ask: askingOnce(ask), onProgress };
  refuseSharedNames(put);
  for (const source of put) await refuseRepeatedInvoices(source);
  // Records' ids are made from the company's, so it must have one spelling.
  return keepTrying(db, companyId.toLowerCase(), { put, remove, left }, options);
}
