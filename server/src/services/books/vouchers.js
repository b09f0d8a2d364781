import { sql } from 'kysely';
import { voucherColumns } from '../../../../common/columns.js';
import { exportCsv } from '../engine/exports/csv.js';
import { readPage } from '../engine/page.js';
import { count, money, remainder } from '../engine/figures.js';
import { byFreeText, byMonth, byQuarter, isUuid, oneGroup } from '../reports/groupings.js';
import { recordView } from '../reports/recordView.js';
import { NEWEST_FIRST } from './records.js';
import { allOf, readRequest } from './request.js';

const HAS = { tds: 'tds <> 0', diesel: 'diesel_deduction <> 0', mismatch: 'excess <> 0' };

export const SUMMARY_FIGURES = {
  count: count(),
  gross: money('gross'),
  tds: money('tds'),
  diesel_deduction: money('diesel_deduction'),
  net: money('net'),
};

export const VOUCHER_FIGURES = {
  ...SUMMARY_FIGURES,
  cash_net: money('net', "mode = 'cash'"),
  bank_net: remainder('net', 'cash_net'),
  mismatch_count: count(HAS.mismatch),
  difference: money('excess', HAS.mismatch),
};

async function matching({ scope, search, query: { mode, has, payee } }) {
  return allOf(
    scope,
    await search?.voucher(),
    mode && sql`mode = ${mode}`,
    has && sql.raw(HAS[has]),
    payee && sql`payee_key = ${isUuid(payee) ? payee : sql`fleet_key(${payee})`}`,
  );
}

async function respond(request, view, { by, toItem = (row) => row }) {
  if (request.query.format === 'csv') {
    return exportCsv(request, view, by ? `vouchers-by-${by}` : 'vouchers', voucherColumns(by));
  }
  const { groups, ...page } = await readPage(request, view, ['vouchers']);
  return { ...page, items: groups.flatMap((group) => group.rows.map(toItem)) };
}

export async function listVouchers(input) {
  const request = readRequest(input);
  const view = recordView('voucher', {
    where: await matching(request),
    figures: VOUCHER_FIGURES,
    group: oneGroup,
    order: NEWEST_FIRST,
  });
  return respond(request, view, {});
}

export async function summariseVouchers(input) {
  const request = readRequest(input);
  const { by } = request.query;
  const line = {
    payee: { ...byFreeText(request, 'vouchers', 'payee'), order: 'tds desc, sort' },
    month: byMonth,
    quarter: byQuarter,
  }[by];
  const view = {
    source: sql`vouchers where ${await matching(request)}`,
    figures: VOUCHER_FIGURES,
    group: oneGroup,
    line,
  };
  const toItem = (row) => ({ ...row, key: row.drill, ...line.span?.(row.drill, request.range) });
  return respond(request, view, { by, toItem });
}
