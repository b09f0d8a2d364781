import { sql } from 'kysely';
import { pageSlice } from '../engine/page.js';
import { fillRecords, RECORDS } from './records.js';

/** How many rows from the start of an order are enough for the requested page. */
export function rowsNeeded({ query }) {
  const { offset, limit } = pageSlice(query);
  return offset + limit + 1;
}

/**
 * The requested page of an ordered query, whose rows each have an `id`. Those with the `type` of a record are
 * filled in with its fields. Nothing is counted, so a page costs the same in any size of books.
 */
export async function readItems({ trx, query, today }, ordered) {
  const { offset, limit } = pageSlice(query);
  // One row more at each end: the row before tells a client whether its earlier pages still join this one.
  const before = Math.min(offset, 1);
  const { rows } = await sql`${ordered} offset ${offset - before} limit ${before + limit + 1}`.execute(trx);
  const previous = before > 0 ? rows.shift() : undefined;
  const page = rows.slice(0, limit);
  const areRecords = page.every((row) => row.type in RECORDS);
  return {
    as_of: today,
    items: areRecords ? await fillRecords(trx, page) : page,
    follows: previous?.id ?? null,
    next_page: rows.length > limit ? query.page + 1 : null,
  };
}
