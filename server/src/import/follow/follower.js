import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { isDiskFull } from '../../db/outage.js';
import { ImportError, OpenQuestion } from '../errors.js';
import { readSource } from '../read/index.js';
import { listFolderFiles, setFileProblem, setFolderProblem } from '../store/folders.js';
import { saveSources } from '../store/save.js';
import { readRevision, rememberedAnswers } from '../store/sources.js';
import { findChanges } from './changes.js';
import { fingerprintOf, listRegisters } from './listing.js';

// The folder is listed again and again, since change events do not come from a network drive, nor
// from a folder that went away and came back.
const LOOK_EVERY_MS = 700;
const RETRY_FAULT_AFTER_MS = 10_000;

/** A locked file or an absent database may mend by itself. A cell that cannot be read never does. */
const mayPass = (error) => !(error instanceof ImportError) || error.isTransient;

// The app shows this, and other errors' messages can hold the server's paths.
function problemText(name, error) {
  if (error instanceof OpenQuestion) return error.messageInFolder;
  if (error instanceof ImportError) return error.message;
  const cause = isDiskFull(error) ? "the server's disk is full" : 'of a fault on the server';
  return `${name} could not be imported because ${cause}. It will be tried again shortly.`;
}

/** Keeps a company's imported records equal to the spreadsheets in a folder. */
export class Follower {
  #db;
  #folder;
  #companyId;
  #signal;
  #report;
  #listing = new Map();
  #folderProblem;
  /** By file name: the state in which it was last refused, so that it is not read again for nothing. */
  #refusals = new Map();

  /** `report` is told `saved({ put, left }, outcome)`, `refused(name, error)` and `failed(error)`. */
  constructor(db, { folder, companyId, signal, report }) {
    this.#db = db;
    this.#folder = folder;
    this.#companyId = companyId;
    this.#signal = signal;
    this.#report = report;
  }

  /** Imports what has changed since the last run. `terminal` has the `ask` and `onProgress` to use. */
  async catchUp(terminal) {
    await this.#look();
    await this.#update(terminal);
  }

  /** Runs until the signal aborts. Nobody is asked anything, so a question becomes its file's problem. */
  async follow() {
    while (!this.#signal.aborted) {
      try {
        await this.#update({});
      } catch (error) {
        if (!this.#signal.aborted) this.#report.failed(error);
      }
    }
  }

  /** Lists the folder, and tells whether it could. */
  async #look() {
    let problem = null;
    try {
      this.#listing = await listRegisters(this.#folder);
    } catch (error) {
      const cause = error.code === 'ENOENT' ? 'is missing' : `cannot be opened (${error.code})`;
      problem = `The folder ${path.basename(this.#folder)} ${cause}.`;
    }
    if (problem !== this.#folderProblem) {
      await this.#db.write((trx) => setFolderProblem(trx, this.#folder, problem));
      this.#folderProblem = problem;
      if (problem) this.#report.failed(new Error(`${problem} Its records stay as they were.`));
    }
    return !problem;
  }

  async #update(terminal) {
    const earlier = this.#listing;
    await pause(LOOK_EVERY_MS, undefined, { signal: this.#signal });
    if (!(await this.#look())) return;

    const known = await this.#db.autocommit((trx) => listFolderFiles(trx, this.#folder));
    const changes = findChanges({ known, earlier, listing: this.#listing });
    if (changes.length === 0) return;

    const revision = await this.#db.autocommit((trx) => readRevision(trx, this.#companyId));
    const attempts = changes
      .map((change) => ({ ...change, revision }))
      .filter((attempt) => this.#isWorthTrying(attempt));
    const readable = [];
    for (const attempt of attempts) {
      try {
        const source = attempt.fingerprint && (await this.#read(attempt, terminal));
        // A file that was saved while it was read comes round again.
        const isCurrent = attempt.fingerprint === (await fingerprintOf(this.#folder, attempt.name));
        if (isCurrent) readable.push({ ...attempt, source });
      } catch (error) {
        await this.#refuse(attempt, error);
      }
    }
    await this.#saveOrRefuse(readable, terminal);
  }

  // Any import into the company raises its revision, and may have answered this file's question.
  #isWorthTrying({ name, fingerprint, revision }) {
    const refusal = this.#refusals.get(name);
    if (!refusal) return true;
    return (
      refusal.fingerprint !== fingerprint || refusal.revision !== revision || Date.now() >= refusal.retryAt
    );
  }

  async #read({ name, fingerprint, formerName }, terminal) {
    const remembered = await this.#db.autocommit((trx) =>
      rememberedAnswers(trx, this.#companyId, formerName ?? name),
    );
    const source = await readSource(path.join(this.#folder, name), {
      ...terminal,
      remembered,
      signal: this.#signal,
    });
    return { ...source, seen: { folder: this.#folder, fingerprint } };
  }

  /** Saves the changes together, so that rows which move between files keep their ids. None holds up another. */
  async #saveOrRefuse(attempts, terminal) {
    if (attempts.length === 0) return;
    try {
      await this.#save(attempts, terminal);
    } catch (error) {
      const culprit =
        attempts.length === 1 ? attempts[0] : attempts.find(({ name }) => name === error.source);
      if (culprit) {
        await this.#refuse(culprit, error);
        await this.#saveOrRefuse(
          attempts.filter((attempt) => attempt !== culprit),
          terminal,
        );
      } else {
        for (const attempt of attempts) await this.#saveOrRefuse([attempt], terminal);
      }
    }
  }

  async #save(attempts, terminal) {
    this.#signal.throwIfAborted();
    const put = attempts.filter(({ source }) => source).map(({ source }) => source);
    const left = attempts.filter(({ source }) => !source).map(({ name }) => name);
    const outcome = await saveSources(this.#db, this.#companyId, { put, left }, terminal);
    for (const { name } of attempts) this.#refusals.delete(name);
    this.#report.saved({ put, left }, outcome);
  }

  async #refuse({ name, fingerprint, revision }, error) {
    // Being stopped is no fault of the file's.
    this.#signal.throwIfAborted();
    const problem = problemText(name, error);
    await this.#db.write((trx) => setFileProblem(trx, this.#folder, name, problem));
    if (this.#refusals.get(name)?.problem !== problem)
      this.#report.refused(name, error instanceof ImportError ? new ImportError(problem) : error);
    const retryAt = mayPass(error) ? Date.now() + RETRY_FAULT_AFTER_MS : Infinity;
    this.#refusals.set(name, { fingerprint, revision, problem, retryAt });
  }
}
