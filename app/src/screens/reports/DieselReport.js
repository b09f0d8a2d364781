import Chip from '../../components/controls/Chip';
import Chips, { WrappingChips } from '../../components/controls/Chips';
import { useOpen } from '../../hooks/useOpen';
import { plural, t } from '../../i18n/translate';
import { fieldText, joinWithDots, labelledUnlessZero, optionsOf, unlessZero } from '../../utils/text';
import { drillLink, nameOf } from './links';
import Report, { loneGroupOf } from './Report';

const creditAndCash = (figures) =>
  joinWithDots(labelledUnlessZero('credit_amount', figures), labelledUnlessZero('cash_amount', figures));

// A line has room for one of the two, and what is on credit is what a pump will bill.
const fuelLine = (figures) => ({
  details: [joinWithDots(plural('count.fuels', figures.entries), unlessZero('litres', figures))],
  note: labelledUnlessZero('credit_amount', figures) || labelledUnlessZero('cash_amount', figures),
});

export default function DieselReport({ report }) {
  const open = useOpen();
  const { by, group: groupKey } = report.params;
  const loneGroup = loneGroupOf(report);

  // A pump's bill lists its entries by date, across all trucks.
  const allEntries = (group) => ({
    icon: 'list',
    label: t('report.allEntriesOf', { name: nameOf(group) }),
    onPress: open(drillLink(report, group)),
  });

  // Behind a line the groups are months, which have no drill.
  const heading = (group) => ({
    figure: joinWithDots(fieldText('litres', group.totals), fieldText('amount', group.totals)),
    note: creditAndCash(group.totals),
    actions: group.drill ? [allEntries(group)] : [],
  });

  const summaryRow = (line, group) => ({
    ...fuelLine(line),
    // It is one truck at one pump, and its own label names only one of them.
    opens: drillLink(report, line, joinWithDots(nameOf(group), nameOf(line))),
  });

  return (
    <Report
      report={report}
      heading={heading}
      groupRow={({ totals }) => fuelLine(totals)}
      summaryRow={summaryRow}
    >
      {by && !groupKey && (
        <Chips
          label={t('report.by')}
          options={optionsOf('report.by', ['truck', 'pump'])}
          value={by}
          onChange={(value) => report.setParams({ by: value })}
        />
      )}
      {loneGroup && !report.query.outdated && (
        <WrappingChips label={nameOf(loneGroup)}>
          <Chip {...allEntries(loneGroup)} look="tinted" label={t('report.allEntries')} />
        </WrappingChips>
      )}
    </Report>
  );
}
