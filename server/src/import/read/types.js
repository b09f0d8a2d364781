/**
 * The options of `import` that bear on reading, as they were typed.
 *
 * @typedef {object} ReadOptions
 * @property {string[]} [sheet]
 * @property {string} [as] A key of `KINDS`.
 * @property {string[]} [map] Each is `HEADER=FIELD`.
 * @property {string[]} [set] Each is `FIELD=VALUE`.
 * @property {'kg' | 'quintal' | 't'} [weights]
 * @property {'kg' | 'quintal' | 't'} [ratePer]
 * @property {'dmy' | 'mdy'} [dates]
 * @property {boolean} [replace] Accepts the loss of a column.
 */

/**
 * What is remembered between imports, as plain JSON.
 *
 * @typedef {object} Answers
 * @property {object | null} source For this source. Each import's replaces the one before.
 * @property {Record<string, object>} layouts For the company, by a digest of a sheet's headers. A reading is
 *   given them all, and gives back those of its own sheets, each to replace the one of its key.
 */

/**
 * A row holds `row` (its number in the sheet), `cancelled`, and each field of its kind but the `sheetOnly` ones.
 *
 * - Dates are `YYYY-MM-DD`. Numbers are decimal text at the field's places, in tonnes and per tonne.
 * - Text is trimmed. `mode` and an invoice's `status` are as their tables hold them.
 * - What is missing is zero or `''`, or null in a `nullable` field. A null `due_date` stands for the party's
 *   credit days, and a null `paid` for the sum of the receipts that name the invoice.
 * - A cancelled row has its date, but may lack anything else, and its `mode` may be null.
 *
 * @typedef {{ row: number, cancelled: boolean } & Record<string, string | null>} Row
 */

/**
 * Cancelled rows are among those passed over, and in no other figure. Lists of rows stop at twenty.
 *
 * @typedef {object} SheetSummary
 * @property {number} count The rows taken.
 * @property {{ field: string, header: string, letter: string, unit?: string }[]} columns A weight has the
 *   `unit` that it was read in (`kg`, `quintal` or `t`), and a rate the one that it was per.
 * @property {{ header: string, letter: string }[]} ignored `header` may be blank.
 * @property {{ field: string, value: string }[]} set
 * @property {'dmy' | 'mdy' | null} dates Null where no date is written so that the order matters.
 * @property {{ reason: string, count: number, rows: number[] }[]} passedOver `reason` is ready to print.
 * @property {{ count: number, rows: { row: number, sameAs: number }[] }} repeated
 * @property {{ field: string, count: number }[]} workedOut Values that came from a formula.
 * @property {string | null} firstDate
 * @property {string | null} lastDate
 * @property {Record<string, string>} sums By field, for amounts, weights and quantities.
 */

/**
 * @typedef {object} Source
 * @property {string} name
 * @property {Date} savedAt When the file was last written.
 * @property {{ name: string, kind: string, rows: Row[], summary: SheetSummary }[]} sheets A CSV's one sheet
 *   has the name `''`.
 * @property {{ name: string, reason: string }[]} skippedSheets `reason` is ready to print.
 * @property {Answers} answers
 * @property {string[]} unusedOptions Each `--sheet`, `--map` and `--set` that nothing in this file took, as
 *   command-line text. One that no file of a command takes is a mistake.
 */

/** @typedef {{ step: 'opening' } | { step: 'reading', sheet: string, done: number, total: number }} Progress */
