import { formatDeduction, isNegative } from '../../../../common/format';
import { isAllowedRange, longestRangeBefore } from '../../../../common/ranges';
import { t } from '../../i18n/translate';
import { dateWithin, shortRangeText } from '../../utils/dateText';
import { fieldText, fieldTitle, isRecorded, joinWithDots } from '../../utils/text';
import { unbroken } from '../../utils/unbroken';
import { voucherRow } from '../records/rows';
import { leftOutText, ownerLine } from '../reports/owners/unpaidRows';

// The cards of a payee's page. Each takes the API's reply, and each figure opens the records that make it.

const rangeOf = ({ from, to }) => ({ from, to });

const vouchersLink = (payee, params) => [
  'vouchers',
  { payee: payee.key, label: payee.name, ...rangeOf(payee), ...params },
];

function unlinkedRow(payee) {
  const range = payee.unlinked_range;
  return {
    key: 'unlinked',
    title: fieldTitle('paid_unlinked'),
    figure: fieldText('paid_unlinked', payee.unpaid),
    details: [t('payee.unlinkedGross', { dates: shortRangeText(range) }), t('payee.unlinkedHint')],
    opens: isAllowedRange(range) && vouchersLink(payee, { ...range, has: 'no_trip' }),
  };
}

function unpaidSection(payee) {
  const { key, name, unpaid } = payee;
  if (unpaid.trips === 0)
    return { key: 'unpaid', rows: [{ key: 'none', title: t('payee.noUnpaid'), quiet: true }] };
  const { figure, details } = ownerLine(unpaid);
  const toPay = {
    figure,
    details: [...details, leftOutText(unpaid)],
    key: 'toPay',
    title: t('payee.anyDate'),
    opens: ['report', { name: 'unpaid-trips', group: key, label: name, ...rangeOf(payee) }],
  };
  return { key: 'unpaid', rows: isRecorded('paid_unlinked', unpaid) ? [toPay, unlinkedRow(payee)] : [toPay] };
}

function dieselRows(payee) {
  const { key, name, diesel } = payee;
  if (!['signed_opening', 'given', 'deducted'].some((field) => isRecorded(field, diesel))) {
    return [{ key: 'none', title: t('payee.noDiesel'), quiet: true }];
  }

  const entries = (range) => ['report', { name: 'diesel-recovery', drill: key, label: name, ...range }];
  const step = (field, title, opens) => ({
    key: field,
    title,
    quiet: true,
    figure: fieldText(field, diesel),
    opens: isRecorded(field, diesel) && opens,
  });
  // What is brought forward may come from any earlier day.
  const before = longestRangeBefore(payee.from);
  // A later voucher may have deducted it, so an earlier balance must not pass for today's.
  const isPast = payee.to < payee.as_of;
  return [
    step('signed_opening', t('payee.broughtForward'), isAllowedRange(before) && entries(before)),
    step('given', t('payee.given'), entries(rangeOf(payee))),
    {
      ...step('deducted', t('payee.deducted'), vouchersLink(payee, { has: 'diesel' })),
      figure: formatDeduction(diesel.deducted),
    },
    {
      key: 'closing',
      title: isPast
        ? t('payee.closingOn', { date: unbroken(dateWithin(payee.to, rangeOf(payee))) })
        : fieldTitle('not_yet_deducted'),
      tags: [isNegative(diesel.closing) && { label: t('owners.overDeducted') }],
      figure: fieldText('not_yet_deducted', diesel),
      opens: entries(rangeOf(payee)),
    },
  ];
}

/** The page names the payee, so a voucher goes by its number and date. */
function ownVoucherRow(voucher, range) {
  return {
    ...voucherRow(voucher),
    title: joinWithDots(voucher.voucher_no, dateWithin(voucher.date, range)),
    details: [voucher.trucks.map(unbroken).join(', ')],
  };
}

function vouchersSection(payee, open) {
  const heading = { label: t('list.vouchers') };
  if (payee.items.length === 0) {
    return {
      key: 'vouchers',
      heading,
      rows: [{ key: 'none', title: t('statement.noVouchers'), quiet: true }],
    };
  }
  const openList = { icon: 'list', label: t('payee.openVouchers'), onPress: open(vouchersLink(payee)) };
  return {
    key: 'vouchers',
    heading: { ...heading, actions: [openList] },
    rows: payee.items,
    toRow: (voucher) => ownVoucherRow(voucher, rangeOf(payee)),
  };
}

export const payeeSections = (payee, open) => [
  unpaidSection(payee),
  { key: 'diesel', heading: { label: fieldTitle('diesel_deduction') }, rows: dieselRows(payee) },
  vouchersSection(payee, open),
];
