import { formatDeduction, formatMoney, formatNumber, isZero } from '../../../common/format';
import { fromPaise, toPaise } from '../../../common/paise';
import { t } from '../i18n/translate';
import { factsOf, fieldTitle } from './text';

// How each record's amounts add up, line by line, for its screen and its paper alike.

/** The recorded result, after a line for any amount by which it departs from the lines above. */
function result(record, field, label, options) {
  const mismatch = record.mismatches.find((entry) => entry.field === field);
  return [
    ...(mismatch ? [{ label: t('sum.difference'), value: formatMoney(mismatch.difference, options) }] : []),
    { field, label, value: formatMoney(record[field], options), isSum: true },
  ];
}

const deduction = (record, field, label, options) => ({
  field,
  label,
  value: formatDeduction(record[field], options),
});

export function voucherSum(voucher, options) {
  const hasPercent = voucher.tds_percent !== null && !isZero(voucher.tds_percent);
  const tdsLabel = hasPercent
    ? t('sum.tdsPercent', { percent: formatNumber(voucher.tds_percent) })
    : fieldTitle('tds');
  return [
    { label: t('sum.gross'), value: formatMoney(voucher.gross, options) },
    deduction(voucher, 'tds', tdsLabel, options),
    deduction(voucher, 'diesel_deduction', t('sum.diesel'), options),
    ...result(voucher, 'net', t('sum.netPaid'), options),
  ];
}

const roundOff = (amount, options) =>
  isZero(amount) ? [] : factsOf(['round_off'], { round_off: amount }, options);

/** What is left between a bill's net and its formula is a round off, unless the API calls it a mismatch. */
function billRoundOff({ gross, deductions, net, mismatches }) {
  if (mismatches.some(({ field }) => field === 'net')) return [];
  return roundOff(fromPaise(toPaise(net) - toPaise(gross) + toPaise(deductions)));
}

export const billSum = (bill) => [
  { label: t('sum.gross'), value: formatMoney(bill.gross) },
  deduction(bill, 'deductions', fieldTitle('deductions')),
  ...billRoundOff(bill),
  ...result(bill, 'net', t('sum.netAmount')),
];

export function invoiceSum(invoice, options) {
  const charged = (field) => !isZero(invoice[field]);
  const withinState = charged('cgst') || charged('sgst') || !charged('igst');
  const taxes = [...(withinState ? ['cgst', 'sgst'] : []), ...(charged('igst') ? ['igst'] : [])];
  return [
    ...factsOf(['taxable', ...taxes], invoice, options),
    ...roundOff(invoice.round_off, options),
    ...result(invoice, 'total', fieldTitle('total'), options),
  ];
}
