import { resources } from '../../../api/resources';
import { fetchForPrint } from '../../../services/exports';

/**
 * What a party is reminded of.
 * @typedef {object} Reminder
 * @property {object} company
 * @property {{id: string, name: string}} party
 * @property {string} asOf
 * @property {object[]} invoices Every unpaid one that is dated up to today
 * @property {{unpaid: string, on_account: string, overpaid: string, payable: string}} amounts
 * @property {string} fetchedAt
 */

/**
 * It is never cached, searched or filtered, so that it cannot misstate the debt.
 * @returns {Promise<Reminder|null>} Null when the party has no such invoice
 */
export async function fetchReminder(companyId, partyId, signal) {
  const resource = resources.report(companyId, 'outstanding', { party: partyId });
  const { body, fetchedAt } = await fetchForPrint(resource, signal);
  const { company, as_of: asOf } = body.scope;
  const [debtor] = body.groups;

  const invoices = debtor?.rows.filter(({ date }) => date <= asOf) ?? [];
  if (invoices.length === 0) return null;
  return {
    company,
    party: { id: partyId, name: debtor.label },
    asOf,
    invoices,
    amounts: { ...debtor.reminder, on_account: debtor.totals.on_account },
    fetchedAt,
  };
}
