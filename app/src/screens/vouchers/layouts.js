import { formatMoney, isNegative, isZero, unsigned } from '../../../../common/format';
import { layoutOf } from '../../../../common/reports/layout';
import { plural, t } from '../../i18n/translate';
import { shortRangeText } from '../../utils/dateText';
import { factsOf, fieldText, joinWithDots, labelled, labelledUnlessZero } from '../../utils/text';
import { leadFigure } from '../../utils/totals';
import { unbroken } from '../../utils/unbroken';

/** Says why gross less the deductions is not the net on the card. */
function mismatchNote({ mismatch_count: count, difference }) {
  if (count === 0) return '';
  const direction = isNegative(difference) ? 'voucher.netUnder' : 'voucher.netOver';
  const effect = isZero(difference)
    ? t('voucher.cancelOut')
    : t(direction, { difference: formatMoney(unsigned(difference)) });
  return `${plural('voucher.mismatches', count)} ${effect}`;
}

export const voucherCard = (totals) => ({
  lead: leadFigure(layoutOf('vouchers'), totals, t('sum.netPaid')),
  figures: factsOf(['gross', 'tds', 'diesel_deduction'], totals),
  more: factsOf(['bank_net', 'cash_net'], totals),
  note: mismatchNote(totals),
});

/** A summary line leads with TDS, which is what the summaries are drawn up for. */
export const summaryRow = (line, opens) => ({
  key: line.key,
  opens,
  title: line.label,
  tags: [
    // A quarter's TDS must not be read from a line that holds only some of its days.
    line.partial && {
      label: t('voucher.partial', { range: shortRangeText(line, { withYear: false }) }),
      tone: 'amber',
    },
    line.pan_missing && { label: fieldText('pan_missing', line), tone: 'amber' },
  ],
  figure: labelled('tds', line),
  details: [
    joinWithDots(
      plural('count.vouchers', line.count),
      unbroken(labelledUnlessZero('diesel_deduction', line)),
    ),
  ],
  note: labelled('net', line),
});
