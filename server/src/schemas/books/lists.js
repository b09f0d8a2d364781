import { layoutOf } from '../../../../common/reports/layout.js';
import { date, listOf, object, page, PAGE_LINKS, recordProperties, totalsOf } from './fields.js';
import { listingQuery, oneOf } from './queries.js';

/** A page of items that has no totals and no period. */
export const itemsPage = (item) => object({ as_of: date, items: listOf(item), ...PAGE_LINKS });

/** The properties of an item that may be a record of any of `types`. */
export const anyRecordProperties = (types) => Object.assign({}, ...types.map(recordProperties));

export const listResponse = (type) => page({ items: listOf(object(recordProperties(type))) });

export const listTotalsQuery = (name) => object({ ...listingQuery(name).properties, format: oneOf('json') });

export const listTotalsResponse = (name) => object({ as_of: date, totals: totalsOf(layoutOf(name).figures) });
