import { sql } from 'kysely';
import { AGEING_BUCKETS } from '../../../../common/reports/filters.js';
import { byParty, withDetails } from '../books/groupings.js';
import { OLDEST_FIRST } from '../books/records.js';
import { recordView } from '../books/recordView.js';
import { allOf } from '../books/request.js';
import { count, money, remainder } from '../engine/figures.js';
import { readDebtors } from './shared/debtors.js';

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

export async function view(request) {
  const { scope, search, today, query } = request;
  return recordView('invoice', {
    from: sql`(select *, total - paid as outstanding, greatest(0, ${today}::date - due_date) as days_overdue
      from invoices where total > paid) unpaid`,
    where: allOf(scope, await search?.debt(), query.bucket && sql.raw(AGES[query.bucket])),
    extras: ['outstanding', 'days_overdue'],
    figures,
    group: withDetails(byParty(request), (parties) => readDebtors(request, parties)),
    order: sql`due_date, ${OLDEST_FIRST}`,
  });
}
