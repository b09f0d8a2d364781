// The engine totals, groups, sorts, pages and exports a view. It is told everything about tables through these types.

/** @typedef {import('kysely').RawBuilder<*>} Sql */

/** @typedef {{offset: number, limit: number}} Slice A run of a view's rows, or of its groups when it is folded. */

/**
 * One answer of a report or a list. Its rows are summary lines if it has `line`, and otherwise records.
 * @typedef {object} View
 * @property {Sql} from The table or subquery that it adds up
 * @property {Sql} where Which rows of that count
 * @property {Object<string, import('./figures.js').Figure>} figures What is totalled, by name
 * @property {Grouping} group How rows form groups
 * @property {Grouping} [line] How a group's rows form summary lines
 * @property {(view: View, groups: Group[], slice: Slice) => Sql} [findRecords] The query for a slice of those
 *   groups' records, in order and in brief. Each has a `group_key`.
 * @property {(records: object[]) => Promise<object[]>} [fillRecords] Completes some of those records
 * @property {string} [splitBy] A further column that cells are split by, for figures that total only some cells
 * @property {string} [rowCount] SQL that counts a cell's records, when `from` has already summed some together
 * @property {{change: string, balances: string[]}} [carried] For a running balance: the figures that start each
 *   group where the earlier groups left off, and the figure by which a group changes them
 * @property {{by: string, descending: boolean}} [sort] Orders groups and lines by `label` or by a figure
 * @property {boolean} [isFolded] Whether it gives its groups without their rows
 * @property {() => Promise<string>} [subject] The name of what its records stand behind, such as a ledger's party
 */

/**
 * How rows form groups or summary lines.
 * @typedef {object} Grouping
 * @property {string} [column] The column that rows are split by
 * @property {string} key SQL for the key, from that column
 * @property {Sql} [name] A query for the `label` of `keys.key`, and the `label_order` that sorts it; or else
 * @property {(key: string) => string} [label] for keys that sort as their labels should
 * @property {string} [order] SQL that orders the keys when the view has no sort
 * @property {Sql} [isBlank] The condition for a column's value that names nothing
 * @property {ReadDetails[]} [details]
 * @property {(key: string, groupKey: string) => string} [drill] What opens its records. A line's default is its key.
 */

/**
 * Finds further fields for the groups or lines of a slice.
 * @callback ReadDetails
 * @param {{key: string, totals: object}[]} entries
 * @returns {Promise<object[]>|object[]} Each with its `key`. Fields under `totals` join the figures.
 */

/**
 * @typedef {object} Group
 * @property {string} key
 * @property {string} label
 * @property {number} row_count
 * @property {Object<string, string|number|null>} totals Of the whole group, wherever a slice cuts it
 */

export {};
