import { plural, t } from '../../../i18n/translate';
import { fieldText, fieldTitle, isRecorded } from '../../../utils/text';

const LONG_OVERDUE_DAYS = 30;

function lateness({ days_overdue: days }) {
  if (days === 0) return { note: fieldTitle('not_due'), noteTone: 'plain' };
  return { note: plural('report.daysOverdue', days), noteTone: days > LONG_OVERDUE_DAYS ? 'red' : 'amber' };
}

export const unpaidInvoiceRow = (invoice) => ({
  ...lateness(invoice),
  title: invoice.invoice_no,
  figure: fieldText('outstanding', invoice),
  details: [
    t('report.due', { date: fieldText('due_date', invoice) }),
    isRecorded('paid', invoice) &&
      t('report.paidOf', { paid: fieldText('paid', invoice), total: fieldText('total', invoice) }),
  ],
});

/** What stands to a party's credit without lowering its outstanding. */
export const creditNotes = (totals) =>
  ['on_account', 'overpaid']
    .filter((field) => isRecorded(field, totals))
    .map((field) => t(`report.${field}`, { amount: fieldText(field, totals) }));

/** A party as one line. Under an ageing `bucket`, its figure already says how much is overdue. */
export function debtorRow({ totals }, bucket) {
  const showsOverdue = !bucket && isRecorded('overdue', totals);
  return {
    details: [plural('count.invoices', totals.count), ...creditNotes(totals)],
    note: showsOverdue && t('report.amountOverdue', { amount: fieldText('overdue', totals) }),
    noteTone: 'red',
  };
}
