import { sql } from 'kysely';
import { NEWEST_FIRST, OLDEST_FIRST } from '../books/records.js';
import { allOf } from '../books/request.js';
import { count, money, remainder } from '../engine/figures.js';
import { byParty } from './groupings.js';
import { recordView } from './recordView.js';

export const BUCKETS = {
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
  ...Object.fromEntries(Object.entries(BUCKETS).map(([name, age]) => [name, money('outstanding', age)])),
};

// These follow the party, not the rows: a search or a bucket must not change what it has paid.
function partyDetails(owned) {
  const ofParty = sql`${owned} and party_id = shown.key`;
  return sql`json_build_object(
    'contact', coalesce(
      (select contact from parties where id = shown.key and fleet_tidy(contact) <> ''),
      (select contact from invoices where ${ofParty} and contact_text <> '' order by ${NEWEST_FIRST} limit 1)),
    'totals', (select json_build_object(
        'on_account', greatest(0.00,
          (select coalesce(sum(amount), 0.00) from receipts where ${ofParty}) - coalesce(sum(paid), 0.00))::text,
        'overpaid', coalesce(sum(paid - total) filter (where paid > total), 0.00)::text)
      from invoices where ${ofParty}))`;
}

export default {
  sources: ['invoices'],
  allDates: true,
  figures,
  view: async ({ owned, search, today, query: { bucket, party } }) =>
    recordView('invoice', {
      from: sql`(select *, total - paid as outstanding, greatest(0, ${today}::date - due_date) as days_overdue
        from invoices where total > paid) unpaid`,
      where: allOf(
        owned,
        await search?.debt(),
        bucket && sql.raw(BUCKETS[bucket]),
        party && sql`party_id = ${party}`,
      ),
      extras: ['outstanding', 'days_overdue'],
      figures,
      group: { ...byParty, order: 'outstanding desc, sort' },
      groupDetails: partyDetails(owned),
      order: sql`due_date, ${OLDEST_FIRST}`,
    }),
};
