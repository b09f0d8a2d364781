import { rowKey } from '../../api/pages';

/**
 * One card of a list.
 * @typedef {object} Section
 * @property {string} key
 * @property {object} [heading] What GroupHeading takes
 * @property {object[]} rows Records or summary lines as the API sent them, or Rows with a `key`
 * @property {(item: object) => import('./RecordRow').Row} [toRow] Called only for the rows in view
 */

const asItIs = (row) => row;

/** @param {Section[]} sections */
export function toEntries(sections) {
  return sections.flatMap(({ key, heading, rows, toRow = asItIs }, position) => {
    const isLastSection = position === sections.length - 1;
    const entries = rows.map((item, index) => {
      const last = index === rows.length - 1;
      return {
        key: `${key}/${rowKey(item)}`,
        item,
        toRow,
        first: index === 0,
        last,
        apart: last && !isLastSection,
      };
    });
    return heading ? [{ key, heading }, ...entries] : entries;
  });
}

/** The screen and parameters that a tap on an entry's row leads to, if any. */
export const linkOf = (entry) => entry.toRow?.(entry.item).opens;
