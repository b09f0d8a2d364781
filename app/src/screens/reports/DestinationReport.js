import { PARTY } from '../../../../common/reports/filters';
import PickerChip from '../../components/controls/filters/PickerChip';
import { t } from '../../i18n/translate';
import { factsOf, fieldText } from '../../utils/text';
import Report from './Report';

const card = (totals) => ({
  figures: [
    { label: t('report.weight'), value: fieldText('net_wt', totals) },
    { label: t('report.averageRate'), value: fieldText('avg_rate', totals) },
  ],
  more: totals.min_rate === null ? [] : factsOf(['min_rate', 'max_rate'], totals),
});

/** "₹425/t (₹400–₹500)" */
function rateText(line) {
  if (line.avg_rate === null) return t('report.fixedFreight');
  const average = t('report.perTonne', { rate: fieldText('avg_rate', line) });
  if (line.min_rate === line.max_rate) return average;
  const [lowest, highest] = [fieldText('min_rate', line), fieldText('max_rate', line)];
  return t('report.rateSpread', { average, lowest, highest });
}

export default function DestinationReport({ report }) {
  // Rates are agreed party by party, so that filter stays in view.
  const asksForParty = !report.params.party && !report.params.drill;
  return (
    <Report report={report} card={card} summaryRow={(line) => ({ note: rateText(line) })}>
      {asksForParty && <PickerChip listing={report} filter={PARTY} />}
    </Report>
  );
}
