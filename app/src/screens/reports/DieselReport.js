import Chips from '../../components/controls/Chips';
import { useOpen } from '../../hooks/useOpen';
import { plural, t } from '../../i18n/translate';
import { fieldText, joinWithDots, labelled, labelledUnlessZero, optionsOf } from '../../utils/text';
import { drillLink, nameOf } from './links';
import Report from './Report';

export default function DieselReport({ report }) {
  const open = useOpen();
  const { by } = report.params;

  // A pump's bill lists its entries by date, across all trucks.
  const allEntries = (group) => ({
    icon: 'list',
    label: t('report.allEntries', { name: group.label }),
    onPress: open(drillLink(report, group)),
  });

  const heading = (group) => ({
    figure: joinWithDots(fieldText('litres', group.totals), fieldText('amount', group.totals)),
    note: joinWithDots(labelled('credit_amount', group.totals), labelled('cash_amount', group.totals)),
    actions: group.drill ? [allEntries(group)] : [],
  });

  const summaryRow = (summary, group) => ({
    note: fieldText('litres', summary),
    details: [
      plural('count.fuels', summary.entries),
      joinWithDots(labelledUnlessZero('credit_amount', summary), labelledUnlessZero('cash_amount', summary)),
    ],
    // It is one truck at one pump, and its own label names only one of them.
    opens: drillLink(report, summary, joinWithDots(nameOf(group), nameOf(summary))),
  });

  return (
    <Report report={report} heading={heading} summaryRow={summaryRow}>
      {by && (
        <Chips
          label={t('report.by')}
          options={optionsOf('report.by', ['truck', 'pump'])}
          value={by}
          onChange={(value) => report.setParams({ by: value })}
        />
      )}
    </Report>
  );
}
