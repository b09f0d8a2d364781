import { sql } from 'kysely';
import { fillRecords, hasRecords, NEWEST_FIRST, RECORDS } from './records.js';
import { allOf, pageSlice, readRequest } from './request.js';

const STATUS_FILTERS = {
  trip: { no_voucher: sql`voucher_id is null` },
  invoice: { billed: sql`status = 'billed'`, non_billed: sql`status = 'non_billed'` },
};

/** A page of trips, bills or invoices. Nothing is counted, so a page costs the same in any size of books. */
export async function listRecords(type, input) {
  const request = readRequest(input);
  const { trx, query, scope, search } = request;
  const { table } = RECORDS[type];
  const { offset, limit } = pageSlice(query);
  // One row more at each end: the row before tells a client whether its earlier pages still join this one.
  const before = Math.min(offset, 1);
  const { rows: around } = await sql`select ${sql.lit(type)} as type, id from ${sql.table(table)}
    where ${allOf(scope, await search?.[type](), STATUS_FILTERS[type]?.[query.status])}
    order by ${NEWEST_FIRST} offset ${offset - before} limit ${before + limit + 1}`.execute(trx);
  const rows = around.slice(before);
  return {
    as_of: request.today,
    has_records: rows.length > 0 || (await hasRecords(request, [table])),
    items: await fillRecords(trx, rows.slice(0, limit)),
    follows: (before && around[0]?.id) || null,
    next_page: rows.length > limit ? query.page + 1 : null,
  };
}
