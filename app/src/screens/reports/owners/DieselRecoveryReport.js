import { formatDeduction, isNegative } from '../../../../../common/format';
import AppText from '../../../components/layout/AppText';
import { t } from '../../../i18n/translate';
import { dateWithin } from '../../../utils/dateText';
import {
  factsOf,
  fieldText,
  isRecorded,
  joinWithDots,
  labelled,
  labelledUnlessZero,
  unlessZero,
} from '../../../utils/text';
import { unbroken } from '../../../utils/unbroken';
import { isWholePayee, payeeLink } from '../../vouchers/links';
import RunningBalanceReport from '../balances/RunningBalanceReport';
import Report from '../Report';

const card = (totals) => ({ figures: factsOf(['signed_opening', 'given', 'deducted'], totals), more: [] });

/** In a bookkeeper's short words, so that three amounts with paise fit on one line. */
const sumInBrief = (owner) =>
  joinWithDots(
    ...['signed_opening', 'given', 'deducted']
      .filter((field) => isRecorded(field, owner))
      .map((field) => unbroken(t(`owners.brief.${field}`, { amount: fieldText(field, owner) }))),
  );

const ENTRIES = {
  fuel: (entry, date) => ({
    title: joinWithDots(entry.reg_no, unlessZero('litres', entry)),
    figure: fieldText('given', entry),
    details: [joinWithDots(date, entry.pump)],
  }),
  voucher: (voucher, date) => ({
    title: t('record.voucher', { number: voucher.voucher_no }),
    figure: formatDeduction(voucher.deducted),
    details: [date],
  }),
};

const entryRow = (entry, { range }) => ({
  ...ENTRIES[entry.type](entry, dateWithin(entry.date, range)),
  tags: [],
  note: labelled('signed_balance', entry),
});

const monthHeading = ({ totals }) => ({
  figure: '',
  note: joinWithDots(labelledUnlessZero('given', totals), labelledUnlessZero('deducted', totals)),
});

/** Diesel given against diesel deducted: a line for each owner, or one owner's entries. */
export default function DieselRecoveryReport(props) {
  const { report } = props;
  const footer = <AppText variant="small">{t('owners.howKnown')}</AppText>;
  if (report.params.drill) {
    return (
      <RunningBalanceReport
        card={card}
        heading={monthHeading}
        row={entryRow}
        hint={t('owners.searchEntries')}
        footer={footer}
        {...props}
      />
    );
  }

  const ownerRow = (owner) => ({
    tags: [isNegative(owner.closing) && { label: t('owners.overDeducted') }],
    details: [sumInBrief(owner)],
    ...(isWholePayee(owner, report) && {
      opens: payeeLink({ key: owner.payee, label: owner.label }, report.period.range),
    }),
  });
  return (
    <Report
      card={card}
      summaryRow={ownerRow}
      showsSort={false}
      allClear={t('owners.noDiesel')}
      footer={footer}
      {...props}
    />
  );
}
