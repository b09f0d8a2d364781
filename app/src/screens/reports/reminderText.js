import { formatField } from '../../../../common/books/columns';
import { formatDate, formatMoney } from '../../../../common/format';
import { plural, t } from '../../i18n/translate';
import { creditLines } from './credits';

// A message is read on a phone; the total covers every invoice, however many are named.
const INVOICES_NAMED = 15;

function invoiceLine(invoice) {
  const values = {
    invoice: invoice.invoice_no,
    amount: formatField('outstanding', invoice),
    date: formatField('due_date', invoice),
  };
  const late = invoice.days_overdue > 0 ? ` (${plural('report.daysOverdue', invoice.days_overdue)})` : '';
  return t('reminder.invoice', values) + late;
}

/** The message for the one party in an Outstanding reply. */
export function reminderText(company, { as_of: asOf, groups: [{ label, totals, rows }] }) {
  const unnamed = totals.count - Math.min(rows.length, INVOICES_NAMED);
  const paragraphs = [
    t('reminder.greeting', { party: label }),
    plural('reminder.total', totals.count, {
      amount: formatMoney(totals.outstanding),
      date: formatDate(asOf),
    }),
    [
      ...rows.slice(0, INVOICES_NAMED).map(invoiceLine),
      ...(unnamed ? [t('reminder.more', { count: unnamed })] : []),
    ].join('\n'),
    ...creditLines('reminder', totals),
    t('reminder.closing', { company }),
  ];
  return paragraphs.join('\n\n');
}
