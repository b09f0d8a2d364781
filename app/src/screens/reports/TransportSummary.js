import { t } from '../../i18n/translate';
import { fieldText, isRecorded, labelled } from '../../utils/text';
import Report from './Report';

// Fuel belongs to no party or trip, so there is none under a party's filter or behind a line.
function card(totals) {
  const hasFuel = totals.fuel_amount !== null;
  const figures = [
    { label: t('report.weight'), value: fieldText('net_wt', totals) },
    hasFuel && { label: t('field.fuel_amount'), value: fieldText('fuel_amount', totals) },
    hasFuel && { label: t('report.fuelOfFreight'), value: fieldText('fuel_percent', totals) },
  ];
  return { figures: figures.filter(Boolean) };
}

function fuelNote(truck) {
  if (!isRecorded('fuel_amount', truck)) return '';
  if (truck.fuel_percent === null) return labelled('fuel_amount', truck);
  return t('report.fuelShare', { share: fieldText('fuel_percent', truck) });
}

export default function TransportSummary({ report }) {
  return <Report report={report} card={card} summaryRow={(truck) => ({ note: fuelNote(truck) })} />;
}
