import { sql } from 'kysely';
import { pageSlice } from '../engine/page.js';
import { fillRecords, recordFields, RECORDS, recordSource, rowsJson, tableOf } from './records.js';

/** How many rows from the start of an order are enough for the requested page. */
export function rowsNeeded({ query }) {
  const { offset, limit } = pageSlice(query);
  return offset + limit + 1;
}

// One row more at each end: the row before tells a client whether its earlier pages still join this one.
function aroundPage(query, ordered) {
  const { offset, limit } = pageSlice(query);
  const before = Math.min(offset, 1);
  return sql`${ordered} offset ${offset - before} limit ${before + limit + 1}`;
}

/** The page among the rows that `aroundPage` found. Nothing is counted, so it costs the same in any size of books. */
function toPage({ query, today }, rows) {
  const previous = query.page > 1 ? rows.shift() : undefined;
  return {
    as_of: today,
    items: rows.slice(0, query.page_size),
    follows: previous?.id ?? null,
    next_page: rows.length > query.page_size ? query.page + 1 : null,
  };
}

/**
 * The requested page of an ordered query, whose rows each have an `id`. Those with the `type` of a record are
 * filled in with its fields.
 */
export async function readItems(request, ordered) {
  const { trx, query } = request;
  const page = toPage(request, (await aroundPage(query, ordered).execute(trx)).rows);
  const areRecords = page.items.every((row) => row.type in RECORDS);
  return areRecords ? { ...page, items: await fillRecords(trx, page.items) } : page;
}

/**
 * The requested page of the records of one type, in one statement, with the result of the query for its `totals`
 * if there is one. Ids are paged first, so that skipped records are never read from their table.
 */
export async function readRecordPage(request, type, { where, order, totals = sql`select null` }) {
  const ids = aroundPage(
    request.query,
    sql`select id from ${tableOf(type)} where ${where} order by ${order}`,
  );
  const records = sql`select ${recordFields(type)}
    from ${recordSource(type)} join unnest(array(${ids})) with ordinality page (id, position) using (id)
    order by position`;
  const { rows } = await sql`select ${rowsJson(records)} as records, (${totals}) as totals`.execute(
    request.trx,
  );
  return { ...toPage(request, rows[0].records), totals: rows[0].totals };
}
