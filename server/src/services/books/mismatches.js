import { sql } from 'kysely';
import { tableOf } from './records.js';

const INVOICE_TOTAL = 'taxable + cgst + sgst + igst';

// What each derived amount should be. A recorded amount is never replaced, only flagged.
//   expected   its formula; `parts` is the sum of a bill's trips or an invoice's lines, null without any
//   when       what must be recorded for the formula to apply, since zero stands for "not recorded"
//   rounds     whether offices round it off to a whole rupee
const RULES = {
  trip: [
    { field: 'net_wt', expected: 'gross_wt - tare_wt', when: 'gross_wt <> 0 or tare_wt <> 0' },
    {
      field: 'freight',
      expected: 'round(net_wt * rate, 2)',
      when: 'net_wt <> 0 and rate <> 0',
      rounds: true,
    },
  ],
  bill: [
    { field: 'net', expected: 'gross - deductions', rounds: true },
    { field: 'gross', expected: 'parts', rounds: true },
  ],
  invoice: [
    { field: 'total', expected: INVOICE_TOTAL, rounds: true },
    { field: 'igst', expected: '0.00', when: 'cgst <> 0 or sgst <> 0' },
    { field: 'taxable', expected: 'parts', rounds: true },
  ],
  voucher: [{ field: 'net', expected: 'net - excess' }],
};

export const CHECKED_TYPES = Object.keys(RULES);

// No foreign key keeps another company's trip off a bill. Finding the few such trips once is quicker
// than asking after each billed trip, and two ranges can use an index where <> cannot.
const foreignTrips = (companyId, where) => sql`array(
  select trip_id from bill_trips
  where bill_id in (select id from bills where ${where})
    and trip_id in (select id from trips where company_id < ${companyId} or company_id > ${companyId}))`;

const PARTS = {
  bill: (companyId, where) =>
    sql`bill_trips where bill_id = bills.id and trip_id <> all(${foreignTrips(companyId, where)})`,
  invoice: () => sql`invoice_lines where invoice_id = invoices.id`,
};

const isRoundedOff = (field, expected) => `${field} = trunc(${field}) and abs(${field} - (${expected})) < 1`;

function isBroken({ field, expected, when, rounds }) {
  const conditions = [`${field} <> ${expected}`, when, rounds && `not (${isRoundedOff(field, expected)})`];
  return conditions
    .filter(Boolean)
    .map((condition) => `(${condition})`)
    .join(' and ');
}

/** What was added to an invoice's total to make it a whole rupee. */
export const INVOICE_ROUND_OFF = sql.raw(
  `case when ${isRoundedOff('total', INVOICE_TOTAL)} then total - (${INVOICE_TOTAL}) else 0.00 end`,
);

function withParts(type, companyId, where) {
  const table = tableOf(type);
  if (!PARTS[type]) return table;
  const parts = PARTS[type](companyId, where);
  return sql`${table}, lateral (select sum(amount) as parts from ${parts} and amount <> 0) sums`;
}

/** A query for the `id`, `date`, `entry_no` and `mismatches` of a company's records in `where` that break a rule. */
export function mismatchedRecords(type, companyId, where) {
  const rules = RULES[type];
  const results = rules.map(
    (rule) => `('${rule.field}', ${rule.field}, ${rule.expected}, ${isBroken(rule)})`,
  );
  return sql`
    select id, date, entry_no, (
      select json_agg(json_build_object('field', field, 'recorded', recorded::text,
        'expected', expected::text, 'difference', (recorded - expected)::text))
      from (values ${sql.raw(results.join(', '))}) results (field, recorded, expected, is_broken)
      where is_broken) as mismatches
    from ${withParts(type, companyId, where)}
    where ${where} and (${sql.raw(rules.map(isBroken).join(' or '))})`;
}
