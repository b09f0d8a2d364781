import { column } from '../../../../common/books/columns';
import { recordFileName } from '../../../../common/exports/fileName';
import { formatDeduction, formatMoney, isZero } from '../../../../common/format';
import { t } from '../../i18n/translate';
import { factStrip, sumBlock } from '../../services/pdf/blocks';
import { pdfDocument } from '../../services/pdf/document';
import { IN_PRINT, printedFacts, recordRow } from '../../services/pdf/rows';
import { table } from '../../services/pdf/table';
import { invoiceSum } from '../../utils/sums';
import { joinWithDots } from '../../utils/text';

const FACTS = ['customer_name', 'contact', 'invoice_no', 'date', 'due_date'].map((field) => column(field));
const COLUMNS = ['description', 'hsn', 'quantity', 'rate', 'gst_rate', 'amount'].map((field) =>
  column(field),
);

function paymentSteps({ paid, outstanding }) {
  if (isZero(paid)) return [];
  return [
    { label: t(column('paid').titleKey), value: formatDeduction(paid, IN_PRINT) },
    { label: t('pdf.balance'), value: formatMoney(outstanding, IN_PRINT), isSum: true },
  ];
}

// It is titled a copy: a GST tax invoice needs particulars that the books do not hold.
export function invoicePdf(invoice, { company, fetchedAt }) {
  const rows = invoice.lines.map((item) => recordRow(COLUMNS, item));
  return pdfDocument({
    company,
    fetchedAt,
    title: t('pdf.invoice'),
    subject: joinWithDots(invoice.invoice_no, invoice.customer_name),
    fileName: recordFileName(invoice.invoice_no),
    blocks: [
      factStrip(printedFacts(FACTS, invoice)),
      table(COLUMNS, rows),
      sumBlock([...invoiceSum(invoice, IN_PRINT), ...paymentSteps(invoice)], invoice.total),
    ],
  });
}
