import { sql } from 'kysely';
import { count, measure, money } from '../engine/figures.js';
import { totalsQuery } from '../engine/overview.js';
import { answerExport, readPresence } from './answer.js';
import { readRecordPage } from './items.js';
import { readListing } from './listing.js';
import { NEWEST_FIRST, RECORDS } from './records.js';
import { recordView } from './recordView.js';
import { allOf } from './request.js';

const HAS_STATUS = {
  no_voucher: sql`voucher_id is null`,
  billed: sql`status = 'billed'`,
  non_billed: sql`status = 'non_billed'`,
};

export const BILL_FIGURES = {
  count: count(),
  quantity: measure('quantity'),
  gross: money('gross'),
  deductions: money('deductions'),
  net: money('net'),
};

const FIGURES = {
  trip: { count: count(), net_wt: measure('net_wt'), freight: money('freight'), advance: money('advance') },
  bill: BILL_FIGURES,
  invoice: {
    count: count(),
    taxable: money('taxable'),
    cgst: money('cgst'),
    sgst: money('sgst'),
    igst: money('igst'),
    total: money('total'),
    paid: money('paid'),
  },
};

async function openList(type, input) {
  const request = readListing(RECORDS[type].table, input);
  const { scope, search, query } = request;
  const where = allOf(scope, await search?.[type](), HAS_STATUS[query.status]);
  return { request, view: recordView(type, { where, figures: FIGURES[type], order: NEWEST_FIRST }) };
}

/** A page of trips, bills or invoices, or all of them as a file. */
export async function listRecords(type, input) {
  const { request, view } = await openList(type, input);
  if (request.isExport) return answerExport(request, view);
  const page = await readRecordPage(request, type, { where: view.where, order: NEWEST_FIRST });
  return { ...page, ...(await readPresence(request, page.items.length > 0)) };
}

/** The totals have a request of their own, so that a list's first rows never wait for them. */
export async function totalRecords(type, input) {
  const { request, view } = await openList(type, input);
  const { rows } = await sql`select (${totalsQuery(view)}) as totals`.execute(request.trx);
  return { as_of: request.today, totals: rows[0].totals };
}
