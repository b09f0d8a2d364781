import { isSameContent } from './listing.js';

/**
 * A file that is new or was saved, or without a `fingerprint` one that has left.
 *
 * @typedef {object} Change
 * @property {string} name
 * @property {string} [fingerprint]
 * @property {string} [formerName] What a renamed file was called, under which its answers are remembered.
 */

/**
 * What differs between a folder's `listing` and the files `known` there. A file that differs from the
 * `earlier` listing is left for later: it may be half written, or away for the moment that Excel swaps it.
 *
 * @returns {Change[]}
 */
export function findChanges({ known, earlier, listing }) {
  const isSettled = (name) => earlier.get(name) === listing.get(name);
  const knownByName = new Map(known.map((file) => [file.name, file]));
  const gone = known.filter(({ name }) => !listing.has(name) && isSettled(name));

  const changes = [];
  for (const [name, fingerprint] of listing) {
    const file = knownByName.get(name);
    const isInBooks = file?.fingerprint === fingerprint && !file.problem;
    if (isInBooks || !isSettled(name)) continue;
    const former = gone.find((other) => other.fingerprint && isSameContent(other.fingerprint, fingerprint));
    changes.push({ name, fingerprint, formerName: former?.name });
  }
  return [...changes, ...gone.map(({ name }) => ({ name }))];
}
