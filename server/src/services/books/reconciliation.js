import { sql } from 'kysely';
import { readRequest } from './request.js';

/**
 * The steps from a party's ledger balance at the end of a range to its outstanding. The ledger sets receipts
 * against invoices up to a day, while Outstanding reads what each invoice of any date is marked as paid.
 */
export async function readReconciliation(input) {
  const { trx, owned, range, today, query } = readRequest(input);
  const ofParty = sql`${owned} and party_id = ${query.party}`;
  const isLater = sql`date > ${range.to}::date`;
  const { rows } = await sql`
    select (invoiced - invoiced_later) - (received - received_later) as closing,
      invoiced_later, received_later,
      greatest(received - paid, 0.00) as not_set_off,
      greatest(paid - received, 0.00) as paid_without_receipt,
      overpaid, outstanding
    from (
      select coalesce(sum(total), 0.00) as invoiced,
        coalesce(sum(total) filter (where ${isLater}), 0.00) as invoiced_later,
        coalesce(sum(paid), 0.00) as paid,
        coalesce(sum(paid - total) filter (where paid > total), 0.00) as overpaid,
        coalesce(sum(total - paid) filter (where total > paid), 0.00) as outstanding
      from invoices where ${ofParty}) invoices, (
      select coalesce(sum(amount), 0.00) as received,
        coalesce(sum(amount) filter (where ${isLater}), 0.00) as received_later
      from receipts where ${ofParty}) receipts`.execute(trx);
  return { as_of: today, ...rows[0] };
}
