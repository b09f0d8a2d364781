import { withoutMonth } from './cells/dates.js';

/**
 * What a company has said about sheets with one set of headers.
 *
 * @typedef {object} Layout
 * @property {Record<string, string>} kinds By what the sheet's name said.
 * @property {Record<string, Record<string, string>>} maps By kind, then by column id: a field, or `none`.
 * @property {string} [weights]
 * @property {string} [ratePer]
 * @property {string} [dates]
 */

/**
 * @typedef {object} SheetMemory
 * @property {string} name
 * @property {string} kind
 * @property {string} signature
 * @property {{ field: string, id: string, letter: string, header: string }[]} columns
 * @property {Record<string, string>} values
 */

/** The answers that one reading starts with, and those that it leaves for the next. */
export class Memory {
  #before;
  #knownLayouts;
  #sheetNames;
  #layouts = {};
  #sheets = [];

  /**
   * @param {import('./types.js').Answers | undefined} remembered
   * @param {string[]} sheetNames All that the file has.
   */
  constructor(remembered, sheetNames) {
    this.#before = {
      chosen: [],
      leftOut: [],
      values: {},
      sheets: [],
      ...structuredClone(remembered?.source),
    };
    this.#knownLayouts = remembered?.layouts ?? {};
    this.#sheetNames = sheetNames;
    /** The names given with `--sheet`. */
    this.chosen = this.#before.chosen;
    /** The sheets that were left out in answer to a question. */
    this.leftOut = this.#before.leftOut;
  }

  sheetNamed(name) {
    return this.#before.sheets.find((sheet) => sheet.name === name);
  }

  /** The same sheet at the last import, under this name or under one that has since gone. */
  predecessorOf(name, kind) {
    const ofKind = this.#before.sheets.filter((sheet) => sheet.kind === kind);
    return (
      ofKind.find((sheet) => sheet.name === name) ??
      ofKind.find((sheet) => !this.#sheetNames.includes(sheet.name))
    );
  }

  /** The values that were given in answer for this sheet, or else for another month of the same register. */
  answeredValuesFor(name, kind, signature) {
    const earlier = this.predecessorOf(name, kind);
    if (earlier) {
      // A value that was taken from the sheet's name follows that name.
      const follow = ([field, value]) => [field, value && value === earlier.name ? name : value];
      return Object.fromEntries(Object.entries(earlier.values).map(follow));
    }
    const register = withoutMonth(name);
    const isOtherMonth = (sheet) =>
      sheet.kind === kind && sheet.signature === signature && withoutMonth(sheet.name) === register;
    if (register === null) return {};
    return { ...[...this.#before.sheets, ...this.#sheets].findLast(isOtherMonth)?.values };
  }

  /** The ids of the columns that were given a field under these headers. */
  mappedIds(signature) {
    return Object.values(this.#knownLayouts[signature]?.maps ?? {}).flatMap(Object.keys);
  }

  /** A sheet that gains a column keeps the answers that were given for its earlier headers. */
  layoutFor(name, signature) {
    const known =
      this.#layouts[signature] ??
      this.#knownLayouts[signature] ??
      this.#knownLayouts[this.sheetNamed(name)?.signature];
    return { kinds: {}, maps: {}, ...structuredClone(known) };
  }

  /** The `--set` values for the file's sheets of a kind, to be changed in place. */
  valuesFor(kind) {
    this.#before.values[kind] ??= {};
    return this.#before.values[kind];
  }

  keep(sheet, layout) {
    this.#sheets.push(sheet);
    this.#layouts[sheet.signature] = layout;
  }

  /** @returns {import('./types.js').Answers} */
  get answers() {
    const { chosen, leftOut } = this;
    return {
      source: { chosen, leftOut, values: this.#before.values, sheets: this.#sheets },
      layouts: this.#layouts,
    };
  }
}
