import { formatDate, formatMoney, isZero } from '../../../../../common/format';
import { plural, t } from '../../../i18n/translate';

function invoiceText(invoice) {
  const text = t('reminder.invoice', {
    invoice: invoice.invoice_no,
    amount: formatMoney(invoice.outstanding),
    date: formatDate(invoice.due_date),
  });
  return invoice.days_overdue > 0 ? `${text} (${plural('report.daysOverdue', invoice.days_overdue)})` : text;
}

function requestText({ amounts, invoices, asOf }) {
  if (isZero(amounts.payable)) return t('reminder.nothingToPay');
  const amount = formatMoney(amounts.payable);
  if (invoices.every((invoice) => invoice.due_date <= asOf)) return t('reminder.pay', { amount });
  return plural('reminder.payWhenDue', invoices.length, { amount });
}

/**
 * The paragraphs that go before and after the list of invoices, in the message and in the PDF.
 * @param {import('./reminder').Reminder} reminder
 */
export function reminderParagraphs(reminder) {
  const { company, party, asOf, invoices, amounts } = reminder;
  const before = [
    party.name.trim() ? t('reminder.greeting', { party: party.name }) : t('reminder.greetingUnnamed'),
    plural('reminder.total', invoices.length, {
      amount: formatMoney(amounts.unpaid),
      date: formatDate(asOf),
    }),
  ];
  const credits = ['on_account', 'overpaid']
    .filter((credit) => !isZero(amounts[credit]))
    .map((credit) => t(`reminder.${credit}`, { amount: formatMoney(amounts[credit]) }));
  return { before, after: [...credits, requestText(reminder), company.name] };
}

export function reminderText(reminder) {
  const { before, after } = reminderParagraphs(reminder);
  return [...before, reminder.invoices.map(invoiceText).join('\n'), ...after].join('\n\n');
}
