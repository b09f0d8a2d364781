import { toPaise } from '../../../../common/paise';
import { foldText } from '../../../../common/text';
import { t } from '../../i18n/translate';

/** Whether an invoice is made out to another name than that of the party whose account it is on. */
export const isBilledToOther = (invoice) =>
  !['', foldText(invoice.party_name)].includes(foldText(invoice.customer_name));

/** The tag of an invoice's row. One that is simply not due yet has none, and neither has a credit note. */
export function paymentNote(invoice, today) {
  const total = toPaise(invoice.total);
  const paid = toPaise(invoice.paid);
  if (paid >= total) return total > 0n ? { note: t('row.paid'), noteTone: 'green' } : {};
  if (invoice.due_date < today) {
    return { note: t(paid > 0n ? 'row.partPaidOverdue' : 'row.overdue'), noteTone: 'red' };
  }
  return paid > 0n ? { note: t('row.partPaid'), noteTone: 'amber' } : {};
}
