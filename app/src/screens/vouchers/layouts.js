import { column, formatField } from '../../../../common/books/columns';
import { formatMoney, isZero, unsigned } from '../../../../common/format';
import { plural, t } from '../../i18n/translate';
import { rangeText } from '../../utils/dateText';
import { directionOf } from '../../utils/mismatchText';
import { joinWithDots, labelled, labelledUnlessZero } from '../../utils/text';
import { totalsCard } from '../../utils/totals';
import { linkedRow } from '../transactions/rows';

const TRUCKS_NAMED = 2;

function trucksText(trucks) {
  const named = trucks.slice(0, TRUCKS_NAMED).join(', ');
  return trucks.length > TRUCKS_NAMED
    ? t('voucher.moreTrucks', { named, count: trucks.length - TRUCKS_NAMED })
    : named;
}

/** Says why gross less the deductions is not the net on the card. */
function mismatchNote({ mismatch_count: count, difference }, options) {
  if (count === 0) return '';
  const effect = isZero(difference)
    ? t('voucher.cancelOut')
    : t('voucher.netDiffers', {
        difference: formatMoney(unsigned(difference), options),
        direction: directionOf(difference),
      });
  return `\n${plural('voucher.mismatches', count)} ${effect}`;
}

export const voucherTotals = totalsCard({
  lead: column('net', { title: t('sum.netPaid') }),
  counts: ['count', 'vouchers'],
  figures: ['gross', 'tds', 'diesel_deduction'],
  extra: (totals, options) => ({
    note:
      joinWithDots(labelled('bank_net', totals, options), labelled('cash_net', totals, options)) +
      mismatchNote(totals, options),
  }),
});

export const voucherRow = (voucher) => ({
  ...linkedRow('voucher', voucher),
  title: voucher.payee,
  tags: [
    voucher.mode === 'cash' && { label: formatField('mode', voucher) },
    voucher.mismatch && { label: t('voucher.checkNet'), tone: 'amber' },
  ],
  figure: formatField('net', voucher),
  details: [
    joinWithDots(voucher.voucher_no, formatField('date', voucher), trucksText(voucher.trucks)),
    joinWithDots(labelledUnlessZero('tds', voucher), labelledUnlessZero('diesel_deduction', voucher)) ||
      t('voucher.noDeductions'),
  ],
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
