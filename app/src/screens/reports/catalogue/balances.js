import { column, formatField } from '../../../../../common/books/columns';
import { formatDeduction, formatMoney, isNegative } from '../../../../../common/format';
import { t } from '../../../i18n/translate';
import { palette } from '../../../theme/palette';
import { joinWithDots, factsOf, labelled } from '../../../utils/text';
import { totalsCard } from '../../../utils/totals';
import { linkedRow, recordLink } from '../../transactions/rows';
import { fuelFacts } from './registers';

const receiptTitle = (receipt) =>
  receipt.invoice_id ? t('report.receiptFor', { invoice: receipt.invoice_no }) : t('report.receiptOnAccount');

const receiptColour = ({ amount }) => (isNegative(amount) ? palette.text : palette.green);

const receiptFacts = (receipt) => [
  ...factsOf(['date', 'party_name', 'amount', 'mode'], receipt),
  ...(receipt.invoice_id
    ? [{ ...factsOf(['invoice_no'], receipt)[0], opens: recordLink('invoice', receipt.invoice_id) }]
    : []),
];

const accountTotals = totalsCard({
  lead: column('closing', { title: t('report.closing') }),
  figures: ['opening', 'debit', 'credit'],
});

const LEDGER_ROWS = {
  invoice: (invoice) => ({
    ...linkedRow('invoice', invoice),
    title: t('record.invoice', { number: invoice.invoice_no }),
    figure: formatMoney(invoice.debit),
    details: [formatField('date', invoice)],
  }),
  receipt: (receipt) => ({
    title: receiptTitle(receipt),
    figure: formatDeduction(receipt.credit),
    figureColour: receiptColour(receipt),
    details: [joinWithDots(formatField('date', receipt), formatField('mode', receipt))],
    facts: receiptFacts(receipt),
  }),
};

export const account = {
  icon: 'book-open',
  search: 'party',
  totals: accountTotals,
  heading: ({ totals }) => ({ figure: formatField('closing', totals) }),
  row: (line) => ({
    title: line.label,
    figure: formatField('closing', line),
    details: [labelled('opening', line), joinWithDots(labelled('debit', line), labelled('credit', line))],
  }),
  drill: {
    search: 'invoiceNumber',
    totals: accountTotals,
    balanceKind: 'balance',
    // What a party is sent must hold its whole account, whatever is being searched for.
    paper: {
      title: t('report.statement'),
      hint: t('report.statementHint'),
      params: { q: '' },
      // The party may have been renamed since its line was tapped.
      subjectIn: ({ groups }) => groups[0]?.rows[0].party_name,
    },
    heading: ({ totals }) => ({ note: joinWithDots(labelled('debit', totals), labelled('credit', totals)) }),
    row: (entry) => ({ ...LEDGER_ROWS[entry.type](entry), note: labelled('balance', entry) }),
  },
};

const CASH_ROWS = {
  receipt: (receipt) => ({
    title: receipt.party_name,
    figure: formatMoney(receipt.cash_in),
    figureColour: receiptColour(receipt),
    details: [formatField('type', receipt)],
    facts: receiptFacts(receipt),
  }),
  voucher: (voucher) => ({
    ...linkedRow('voucher', voucher),
    title: voucher.payee,
    figure: formatDeduction(voucher.cash_out),
    details: [t('record.voucher', { number: voucher.voucher_no })],
  }),
  fuel: (entry) => ({
    title: entry.pump,
    figure: formatDeduction(entry.cash_out),
    details: [joinWithDots(formatField('type', entry), entry.reg_no)],
    facts: fuelFacts(entry),
  }),
};

export const cash = {
  icon: 'credit-card',
  search: 'cash',
  balanceKind: 'money',
  footnote: t('report.cashNote'),
  totals: totalsCard({
    lead: column('signed_closing', { title: t('report.cashBalance') }),
    figures: ['signed_opening', 'cash_in', 'cash_out'],
  }),
  heading: ({ totals }) => ({
    figure: labelled('signed_closing', totals),
    note: joinWithDots(labelled('cash_in', totals), labelled('cash_out', totals)),
  }),
  row: (entry) => ({ ...CASH_ROWS[entry.type](entry), note: labelled('signed_balance', entry) }),
};
