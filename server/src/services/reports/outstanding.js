import { sql } from 'kysely';
import { AGEING_BUCKETS } from '../../../../common/reports/filters.js';
import { byParty, keysOf } from '../books/groupings.js';
import { NEWEST_FIRST, OLDEST_FIRST } from '../books/records.js';
import { recordView } from '../books/recordView.js';
import { allOf } from '../books/request.js';
import { count, money, remainder } from '../engine/figures.js';

const AGES = {
  overdue: 'days_overdue > 0',
  not_due: 'days_overdue = 0',
  days_1_30: 'days_overdue between 1 and 30',
  days_31_60: 'days_overdue between 31 and 60',
  days_61_90: 'days_overdue between 61 and 90',
  days_over_90: 'days_overdue > 90',
};

const figures = {
  count: count(),
  outstanding: money('outstanding'),
  overdue: remainder('outstanding', 'not_due'),
  ...Object.fromEntries(AGEING_BUCKETS.map((bucket) => [bucket, money('outstanding', AGES[bucket])])),
};

// These follow the party, not the rows: a search or a bucket must not change what it has paid.
async function readDebtors({ trx, owned }, groups) {
  const ofParty = sql`${owned} and party_id = debtor.key`;
  const { rows } = await sql`select key,
      coalesce(
        (select contact from parties where id = debtor.key and fleet_tidy(contact) <> ''),
        (select contact from invoices where ${ofParty} and contact_text <> '' order by ${NEWEST_FIRST} limit 1)
      ) as contact,
      greatest(0.00, received - paid) as on_account, overpaid
    from unnest(${keysOf(groups)}) debtor (key),
      lateral (select coalesce(sum(amount), 0.00) as received from receipts where ${ofParty}) receipts,
      lateral (select coalesce(sum(paid), 0.00) as paid,
          coalesce(sum(paid - total) filter (where paid > total), 0.00) as overpaid
        from invoices where ${ofParty}) invoices`.execute(trx);
  return rows.map(({ key, contact, ...totals }) => ({ key, contact, totals }));
}

export async function view(request) {
  const { scope, search, today, query } = request;
  return recordView('invoice', {
    from: sql`(select *, total - paid as outstanding, greatest(0, ${today}::date - due_date) as days_overdue
      from invoices where total > paid) unpaid`,
    where: allOf(scope, await search?.debt(), query.bucket && sql.raw(AGES[query.bucket])),
    extras: ['outstanding', 'days_overdue'],
    figures,
    group: { ...byParty(request), details: (groups) => readDebtors(request, groups) },
    order: sql`due_date, ${OLDEST_FIRST}`,
  });
}
