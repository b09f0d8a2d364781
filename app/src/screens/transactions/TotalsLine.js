import { formatMoney } from '../../../../common/format';
import { fromPaise, toPaise } from '../../../../common/paise';
import GroupHeading from '../../components/lists/GroupHeading';
import { t } from '../../i18n/translate';
import { layout as styles } from '../../theme/layout';
import { joinWithDots, labelledUnlessZero, unlessZero } from '../../utils/text';
import { countText } from '../../utils/totals';

const INVOICE_PARTS = ['taxable', 'cgst', 'sgst', 'igst'];

const recorded = (fields, totals) => fields.map((field) => labelledUnlessZero(field, totals));

/** What the invoices' totals hold besides taxable value and GST, so that the line adds up. */
function invoiceRemainder(totals) {
  const rest = INVOICE_PARTS.reduce((left, field) => left - toPaise(totals[field]), toPaise(totals.total));
  return rest !== 0n && t('list.otherDifference', { amount: formatMoney(fromPaise(rest)) });
}

const LESSER_FIGURES = {
  trips: (totals) => ({ beside: unlessZero('net_wt', totals), below: recorded(['advance'], totals) }),
  bills: (totals) => ({
    beside: labelledUnlessZero('quantity', totals),
    below: recorded(['gross', 'deductions'], totals),
  }),
  invoices: (totals) => ({
    below: [...recorded(INVOICE_PARTS, totals), invoiceRemainder(totals), ...recorded(['paid'], totals)],
  }),
};

// A line breaks between figures, and never between one and its name.
const keptWhole = (figure) => figure && figure.replace(/ (?=\S+$)/, '\u00a0');

/** The totals of all the trips, bills or invoices in a list. */
export default function TotalsLine({ layout, totals, outdated }) {
  const { beside, below } = LESSER_FIGURES[layout.name](totals);
  return (
    <GroupHeading
      testID="totals-line"
      label={joinWithDots(countText(layout, totals), beside)}
      figure={unlessZero(layout.lead, totals)}
      note={joinWithDots(...below.map(keptWhole))}
      style={outdated && styles.dimmed}
    />
  );
}
