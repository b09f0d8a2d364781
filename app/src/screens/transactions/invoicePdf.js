import { column } from '../../../../common/books/columns';
import { safeFileName } from '../../../../common/format';
import { t } from '../../i18n/translate';
import { invoiceSum } from '../../utils/sums';
import { joinWithDots, factsOf } from '../../utils/text';
import { dataRow, factStrip, ON_PAPER, paper, sumBlock, table } from '../../services/pdf/page';

const COLUMNS = ['description', 'hsn', 'quantity', 'rate', 'gst_rate', 'amount'].map((field) =>
  column(field),
);

// It is titled a copy: a GST tax invoice needs particulars that the books do not hold.
export function invoicePdf(invoice, details) {
  return paper({
    ...details,
    title: t('paper.invoice'),
    fileName: safeFileName(invoice.invoice_no, 'pdf'),
    content: [
      factStrip(factsOf(['customer_name', 'contact', 'invoice_no', 'date', 'due_date'], invoice)),
      table(
        joinWithDots(details.company.name, invoice.customer_name, invoice.invoice_no),
        COLUMNS,
        invoice.lines.map((line) => dataRow(COLUMNS, line)),
      ),
      sumBlock(invoiceSum(invoice, ON_PAPER), invoice.total),
    ],
  });
}
