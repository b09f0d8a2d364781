import { column } from '../../../../../common/books/columns';
import { describedFileName } from '../../../../../common/exports/fileName';
import { t } from '../../../i18n/translate';
import { paragraph } from '../../../services/pdf/blocks';
import { pdfDocument } from '../../../services/pdf/document';
import { recordRow, totalRow } from '../../../services/pdf/rows';
import { table } from '../../../services/pdf/table';
import { reminderParagraphs } from './reminderText';

const FIELDS = ['invoice_no', 'date', 'due_date', 'days_overdue', 'total', 'paid', 'outstanding'];
const COLUMNS = FIELDS.map((field) => column(field));

/** @param {import('./reminder').Reminder} reminder */
export function reminderPdf(reminder) {
  const { company, party, asOf, invoices, amounts, fetchedAt } = reminder;
  const title = t('reminder.title');
  const { before, after } = reminderParagraphs(reminder);
  const rows = invoices.map((invoice) => recordRow(COLUMNS, invoice));
  rows.push(totalRow(COLUMNS, t('export.total'), { outstanding: amounts.unpaid }));
  const description = { company, title, subject: party.name, dates: { from: asOf, to: asOf }, params: party };

  return pdfDocument({
    company,
    title,
    subject: party.name,
    fileName: describedFileName(description, 'pdf'),
    fetchedAt,
    blocks: [
      ...before.map((text) => paragraph(text)),
      table(COLUMNS, rows),
      ...after.map((text) => paragraph(text)),
    ],
  });
}
