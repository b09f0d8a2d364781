import { formatDeduction, formatMoney } from '../../../../../common/format';
import { t } from '../../../i18n/translate';
import { dateWithin } from '../../../utils/dateText';
import { fieldText, joinWithDots, labelled, labelledUnlessZero } from '../../../utils/text';
import LedgerDifference from '../LedgerDifference';
import RunningBalanceReport from './RunningBalanceReport';

const invoiceEntry = (invoice, date) => ({
  title: t('record.invoice', { number: invoice.invoice_no }),
  tags: [],
  figure: formatMoney(invoice.debit),
  details: [date],
});

const receiptEntry = (receipt, date) => ({
  title: receipt.invoice_id
    ? t('report.receiptFor', { invoice: receipt.invoice_no })
    : t('report.receiptOnAccount'),
  figure: formatDeduction(receipt.credit),
  details: [joinWithDots(date, fieldText('mode', receipt))],
});

function entryRow(entry, { range }) {
  const describe = entry.type === 'invoice' ? invoiceEntry : receiptEntry;
  return {
    ...describe(entry, dateWithin(entry.date, range)),
    note: labelled('balance', entry),
    noteTone: '',
  };
}

const monthHeading = ({ totals }) => ({
  figure: '',
  note: joinWithDots(labelledUnlessZero('debit', totals), labelledUnlessZero('credit', totals)),
});

/** One party's invoices and receipts. */
export default function Ledger({ report }) {
  const { params, period, query } = report;
  return (
    <RunningBalanceReport report={report} heading={monthHeading} row={entryRow} hint={t('search.ledger')}>
      <LedgerDifference partyId={params.drill} range={period.range} query={query} />
    </RunningBalanceReport>
  );
}
