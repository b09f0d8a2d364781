import { formatDeduction, formatMoney } from '../../../../../common/format';
import { t } from '../../../i18n/translate';
import { fieldText, joinWithDots, labelled } from '../../../utils/text';
import RunningBalanceReport from './RunningBalanceReport';

const invoiceEntry = (invoice) => ({
  title: t('record.invoice', { number: invoice.invoice_no }),
  tags: [],
  figure: formatMoney(invoice.debit),
  details: [fieldText('date', invoice)],
});

const receiptEntry = (receipt) => ({
  title: receipt.invoice_id
    ? t('report.receiptFor', { invoice: receipt.invoice_no })
    : t('report.receiptOnAccount'),
  figure: formatDeduction(receipt.credit),
  details: [joinWithDots(fieldText('date', receipt), fieldText('mode', receipt))],
});

const monthHeading = ({ totals }) => ({
  figure: '',
  note: joinWithDots(labelled('debit', totals), labelled('credit', totals)),
});

/** One party's invoices and receipts. */
export default function Ledger({ report }) {
  const entryRow = (entry) => ({
    ...(entry.type === 'invoice' ? invoiceEntry(entry) : receiptEntry(entry)),
    note: labelled('balance', entry),
  });

  return (
    <RunningBalanceReport report={report} heading={monthHeading} row={entryRow} hint={t('search.ledger')} />
  );
}
