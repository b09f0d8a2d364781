import { sql } from 'kysely';

/**
 * A figure is summed twice. First the records of each cell, the smallest part of a view, are reduced to `cells`.
 * Then `total` reduces cells to a line, a group or the top totals, so those three cannot disagree.
 * @callback Figure
 * @param {string} name What the view calls it
 * @returns {{cells?: Object<string, import('./view.js').Sql>, total: string, isCount?: boolean}}
 */

const aggregate = (call, condition) => sql.raw(condition ? `${call} filter (where ${condition})` : call);

const added = (cell, zero) => (name) => ({
  cells: { [name]: cell },
  total: `coalesce(sum(${name}), ${zero})`,
});

export const money = (value, condition) => added(aggregate(`sum(${value})`, condition), '0.00');

export const measure = (value, condition) => added(aggregate(`sum(${value})`, condition), '0.000');

/** Money that `lookUp` finds for each cell, from outside the view's own rows. */
export const moneyFrom = (lookUp) => added(lookUp, '0.00');

export const count = (condition) => (name) => ({
  ...added(aggregate('count(*)', condition), '0')(name),
  isCount: true,
});

/** A figure worked out from the cells of the view's other figures, and any `cells` of its own. */
export const derived = (total, cells) => () => ({ cells, total });

/** What is left of the money figure `whole` after `part`; cheaper than a second sum over the records. */
export const remainder = (whole, part) =>
  derived(`coalesce(sum(${whole}), 0.00) - coalesce(sum(${part}), 0.00)`);

/** A figure that has no meaning in this view. */
export const notApplicable = derived('null::numeric');

/** SQL for a rounded quotient, null at a zero divisor. The wide scale keeps it from being rounded twice. */
export const quotient = (dividend, divisor, decimals) =>
  `round(round(${dividend}, 24) / nullif(${divisor}, 0), ${decimals})`;
