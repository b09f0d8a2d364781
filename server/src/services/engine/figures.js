// A figure is summed twice. `cell` reduces the records of one cell, the smallest part of a report;
// `total` reduces cells to a line, a group or the top totals, so the three cannot disagree.

const filter = (condition) => (condition ? ` filter (where ${condition})` : '');

const added = (zero) => (value, condition) => ({
  cell: `sum(${value})${filter(condition)}`,
  total: (name) => `coalesce(sum(${name}), ${zero})`,
});

export const money = added('0.00');
export const measure = added('0.000');

export const count = (condition) => ({
  cell: `count(*)${filter(condition)}`,
  total: (name) => `coalesce(sum(${name}), 0)`,
  isCount: true,
});

export const lowest = (value) => ({ cell: `min(${value})`, total: (name) => `min(${name})` });
export const highest = (value) => ({ cell: `max(${value})`, total: (name) => `max(${name})` });

/** A figure worked out from the cells of other figures. */
export const derived = (value) => ({ total: () => value });

/** What is left of the money figure `whole` after `part`; cheaper than a second sum over the records. */
export const remainder = (whole, part) =>
  derived(`coalesce(sum(${whole}), 0.00) - coalesce(sum(${part}), 0.00)`);

export const HAULAGE = { trips: count(), net_wt: measure('net_wt'), freight: money('freight') };
