import { formatMoney, isZero, unsigned } from '../../../../common/format';
import { plural, t } from '../../i18n/translate';
import { rangeText } from '../../utils/dateText';
import { directionOf } from '../records/mismatchText';
import { factsOf, joinWithDots, labelled } from '../../utils/text';
import { leadFigure } from '../../utils/totals';

/** Says why gross less the deductions is not the net on the card. */
function mismatchNote({ mismatch_count: count, difference }) {
  if (count === 0) return '';
  const effect = isZero(difference)
    ? t('voucher.cancelOut')
    : t('voucher.netDiffers', {
        difference: formatMoney(unsigned(difference)),
        direction: directionOf(difference),
      });
  return `\n${plural('voucher.mismatches', count)} ${effect}`;
}

export const voucherCard = (layout, totals) => ({
  lead: leadFigure(layout, totals, t('sum.netPaid')),
  figures: factsOf(['gross', 'tds', 'diesel_deduction'], totals),
  note: joinWithDots(labelled('bank_net', totals), labelled('cash_net', totals)) + mismatchNote(totals),
});

/** A summary line leads with TDS, which is what the summaries are drawn up for. */
export const summaryRow = (line, opens) => ({
  key: line.key,
  opens,
  title: line.label,
  // A quarter's TDS must not be read from a line that holds only some of its days.
  tags: [line.partial && { label: t('voucher.partial', { range: rangeText(line) }), tone: 'amber' }],
  figure: labelled('tds', line),
  note: labelled('diesel_deduction', line),
  details: [
    plural('count.vouchers', line.count),
    joinWithDots(labelled('gross', line), labelled('net', line)),
  ],
});
