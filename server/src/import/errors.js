/** A refused import. The app shows the message, so it names files and never paths. */
export class ImportError extends Error {
  /** `isTransient` says that the cause, such as a lock, may pass without the file's changing. */
  constructor(message, { isTransient = false, ...options } = {}) {
    super(message, options);
    this.isTransient = isTransient;
  }
}

/**
 * Something that the importer cannot tell and will not guess.
 *
 * @typedef {object} Question
 * @property {string} message The cause, naming the file, and what is asked.
 * @property {{ value: string, label: string, hint?: string }[]} choices
 * @property {string} option The command-line text that settles it, such as `--replace or --keep`.
 */

/** @typedef {(question: Question) => Promise<string>} Ask Gives the `value` of the chosen answer. */

/**
 * The `ask` for when nobody is there to answer.
 *
 * @type {Ask}
 */
export async function refuseToGuess({ message, option }) {
  throw new ImportError(`${message} To settle it, run import with ${option}.`);
}
