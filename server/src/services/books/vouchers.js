import { sql } from 'kysely';
import { count, derived, money, remainder } from '../engine/figures.js';
import { totalsQuery } from '../engine/overview.js';
import { answerExport, answerPage, readPresence } from './answer.js';
import { byPayee, oneGroup, withDetails } from './groupings.js';
import { readRecordPage } from './items.js';
import { readListing } from './listing.js';
import { byMonth, byQuarter } from './periods.js';
import { NEWEST_FIRST, OLDEST_FIRST } from './records.js';
import { recordView } from './recordView.js';
import { allOf } from './request.js';
import { readPans, recordsPans, tdsPercent } from './tds.js';

const HAS = {
  tds: 'tds <> 0',
  diesel: 'diesel_deduction <> 0',
  mismatch: 'excess <> 0',
  no_trip:
    'not exists (select from trips where company_id = vouchers.company_id and voucher_id = vouchers.id)',
};

const figures = {
  count: count(),
  gross: money('gross'),
  tds: money('tds'),
  diesel_deduction: money('diesel_deduction'),
  net: money('net'),
  cash_net: money('net', "mode = 'cash'"),
  bank_net: remainder('net', 'cash_net'),
  mismatch_count: count(HAS.mismatch),
  difference: money('excess', HAS.mismatch),
};

async function matching({ scope, search, query: { mode, has } }) {
  return allOf(scope, await search?.voucher(), mode && sql`mode = ${mode}`, has && sql.raw(HAS[has]));
}

function voucherOrder({ by, descending }) {
  if (by === 'date') return descending ? NEWEST_FIRST : OLDEST_FIRST;
  return sql`${sql.ref(by)} ${sql.raw(descending ? 'desc' : 'asc')}, ${NEWEST_FIRST}`;
}

const withSpans = (period, range) =>
  withDetails(period, (lines) => lines.map(({ key }) => ({ key, ...period.span(key, range) })));

const SUMMARY_LINES = {
  payee: (request) => withDetails(byPayee(request), (payees) => readPans(request, payees)),
  month: ({ range }) => withSpans(byMonth, range),
  quarter: ({ range }) => withSpans(byQuarter, range),
};

// An export marks a missing PAN only in books that record some.
const exportItems = (request, view) =>
  answerExport(request, { ...view, recordsPans: () => recordsPans(request) });

export async function listVouchers(input) {
  const request = readListing('vouchers', input);
  const order = voucherOrder(request.sort);
  const view = recordView('voucher', { where: await matching(request), figures, order });
  if (request.isExport) return exportItems(request, view);
  const page = await readRecordPage(request, 'voucher', {
    where: view.where,
    order,
    totals: totalsQuery(view),
  });
  const { count: rowCount } = page.totals;
  return { ...page, row_count: rowCount, ...(await readPresence(request, rowCount > 0)) };
}

export async function summariseVouchers(input) {
  const request = readListing('vouchers/summary', input);
  const view = {
    from: sql`vouchers`,
    where: await matching(request),
    figures: { ...figures, tds_percent: derived(tdsPercent('sum(tds)', 'sum(gross)')) },
    group: oneGroup,
    line: SUMMARY_LINES[request.query.by](request),
  };
  if (request.isExport) return exportItems(request, view);
  const { groups, ...page } = await answerPage(request, view);
  const lines = groups.flatMap((group) => group.rows);
  return { ...page, items: lines.map(({ drill, ...line }) => ({ ...line, key: drill })) };
}
