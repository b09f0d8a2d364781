import { AGEING_BUCKETS } from '../../../../../common/reports/filters';
import Chips from '../../../components/controls/Chips';
import AppText from '../../../components/layout/AppText';
import { t } from '../../../i18n/translate';
import { ageingColours } from '../../../theme/palette';
import { factOf, fieldText, optionsOf } from '../../../utils/text';
import Report, { loneGroupOf } from '../Report';
import DebtorBar from './DebtorBar';
import { creditNotes, debtorRow, unpaidInvoiceRow } from './rows';
import { useDebtorActions } from './useDebtorActions';

const [NOT_DUE, ...OVERDUE_BUCKETS] = AGEING_BUCKETS;
const BUCKET_CHIPS = ['', 'overdue', ...OVERDUE_BUCKETS, NOT_DUE];

function card(totals) {
  // The swatches are the bar's key, so that no bucket is told by colour alone.
  const withSwatch = (bucket) => ({ ...factOf(bucket, totals), colour: ageingColours[bucket] });
  return {
    bar: AGEING_BUCKETS.map((bucket) => ({ amount: totals[bucket], colour: ageingColours[bucket] })),
    figures: [factOf('overdue', totals), withSwatch(NOT_DUE)],
    more: OVERDUE_BUCKETS.map(withSwatch),
  };
}

export default function OutstandingReport({ report }) {
  const { actionsFor, sheets } = useDebtorActions();
  const { bucket = '' } = report.params;
  const debtor = loneGroupOf(report);

  function heading(group) {
    const { call, remind } = actionsFor(group);
    return {
      figure: fieldText('outstanding', group.totals),
      note: creditNotes(group.totals).join('\n'),
      actions: [call, remind].filter(Boolean),
    };
  }

  return (
    <Report
      report={report}
      card={card}
      heading={heading}
      groupRow={(group) => debtorRow(group, bucket)}
      row={unpaidInvoiceRow}
      allClear={t('report.allPaid')}
      showsSort={false}
      ownFilters={['bucket']}
      dock={debtor && <DebtorBar actions={Object.values(actionsFor(debtor)).filter(Boolean)} />}
    >
      <Chips
        label={t('parameter.bucket')}
        options={optionsOf('report.bucket', BUCKET_CHIPS)}
        value={bucket}
        onChange={(value) => report.setParams({ bucket: value })}
      />
      {debtor &&
        creditNotes(debtor.totals).map((note) => (
          <AppText key={note} variant="small">
            {note}
          </AppText>
        ))}
      {sheets}
    </Report>
  );
}
