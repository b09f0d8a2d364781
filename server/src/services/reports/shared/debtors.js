import { sql } from 'kysely';
import { findPhoneNumbers } from '../../../phoneNumbers.js';
import { keysOf } from '../../books/groupings.js';
import { NEWEST_FIRST } from '../../books/records.js';

/**
 * How to reach each of some parties, their credits, and what a reminder may ask of them today. These follow the
 * party and not a report's rows, since a search or an ageing filter must not change what it has paid.
 */
export async function readDebtors({ trx, owned, today }, parties) {
  const ofParty = sql`${owned} and party_id = debtor.key`;
  const upToToday = sql`date <= ${today}::date`;
  const { rows } = await sql`select key, on_account, overpaid, unpaid_so_far, overpaid_so_far,
      greatest(0.00, unpaid_so_far - overpaid_so_far - on_account) as payable,
      coalesce(
        (select contact from parties where id = debtor.key and fleet_tidy(contact) <> ''),
        (select contact from invoices where ${ofParty} and contact_text <> '' order by ${NEWEST_FIRST} limit 1)
      ) as contact
    from unnest(${keysOf(parties)}) debtor (key),
      lateral (select coalesce(sum(amount), 0.00) as received from receipts
        where ${ofParty} and ${upToToday}) receipts,
      lateral (select coalesce(sum(paid), 0.00) as set_off,
          coalesce(sum(paid - total) filter (where paid > total), 0.00) as overpaid,
          coalesce(sum(paid - total) filter (where paid > total and ${upToToday}), 0.00) as overpaid_so_far,
          coalesce(sum(total - paid) filter (where total > paid and ${upToToday}), 0.00) as unpaid_so_far
        from invoices where ${ofParty}) invoices,
      greatest(0.00, received - set_off) as on_account`.execute(trx);

  return rows.map((row) => ({
    key: row.key,
    contact: row.contact,
    phones: findPhoneNumbers(row.contact),
    totals: { on_account: row.on_account, overpaid: row.overpaid },
    reminder: { unpaid: row.unpaid_so_far, overpaid: row.overpaid_so_far, payable: row.payable },
  }));
}
