/** A refused import. The app shows the message, so it names files and never paths. */
export class ImportError extends Error {
  /** `isTransient` says that the cause, such as a lock, may pass without the file's changing. */
  constructor(message, { isTransient = false, ...options } = {}) {
    super(message, options);
    this.isTransient = isTransient;
  }
}

/** A refusal for want of an answer. */
export class OpenQuestion extends ImportError {
  constructor(question, { option, inFolder = 'start the server again on a terminal, where it asks' }) {
    super(`${question} To settle it, run import with ${option}.`);
    /** For a clerk, who has never typed `import`. */
    this.messageInFolder = `${question} To settle it, ${inFolder}. Or run import with ${option}.`;
  }
}

/**
 * Something that the importer cannot tell and will not guess.
 *
 * @typedef {object} Question
 * @property {string} message The cause, naming the file, and what is asked.
 * @property {{ value: string, label: string, hint?: string }[]} choices
 * @property {string} [option] The command-line text that settles it, such as `--replace or --keep`.
 * @property {string} [inFolder] What settles it in a followed folder, with no command.
 * @property {boolean} [isOptional] The import can go on without an answer.
 */

/**
 * Gives the `value` of the chosen answer, or null for an optional question that nobody answered.
 *
 * @typedef {(question: Question) => Promise<string | null>} Ask
 */

/**
 * The `ask` for when nobody is there to answer.
 *
 * @type {Ask}
 */
export async function refuseToGuess({ message, option, inFolder, isOptional }) {
  if (isOptional) return null;
  throw new OpenQuestion(message, { option, inFolder });
}
