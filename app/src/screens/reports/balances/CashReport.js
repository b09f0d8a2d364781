import { formatDeduction } from '../../../../../common/format';
import AppText from '../../../components/layout/AppText';
import { t } from '../../../i18n/translate';
import { fieldText, joinWithDots, labelled, labelledUnlessZero } from '../../../utils/text';
import RunningBalanceReport from './RunningBalanceReport';

const CASH_ENTRIES = {
  receipt: (receipt) => ({ details: [fieldText('type', receipt)] }),
  voucher: (voucher) => ({
    figure: formatDeduction(voucher.cash_out),
    details: [t('record.voucher', { number: voucher.voucher_no })],
  }),
  fuel: (entry) => ({
    title: entry.pump,
    figure: formatDeduction(entry.cash_out),
    details: [joinWithDots(fieldText('type', entry), entry.reg_no)],
  }),
};

const entryRow = (entry) => ({
  ...CASH_ENTRIES[entry.type](entry),
  tags: [],
  note: labelled('signed_balance', entry),
});

const dayHeading = ({ totals }) => ({
  figure: labelled('signed_closing', totals),
  note: joinWithDots(labelledUnlessZero('cash_in', totals), labelledUnlessZero('cash_out', totals)),
});

export default function CashReport({ report }) {
  return (
    <RunningBalanceReport
      report={report}
      heading={dayHeading}
      row={entryRow}
      footer={<AppText variant="small">{t('export.note.cash')}</AppText>}
    />
  );
}
