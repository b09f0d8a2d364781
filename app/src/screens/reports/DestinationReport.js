import { plural, t } from '../../i18n/translate';
import { factsOf, fieldText, labelled } from '../../utils/text';
import Report from './Report';

const rateSpread = (figures) =>
  figures.min_rate !== null &&
  t('report.rateSpread', { lowest: fieldText('min_rate', figures), highest: fieldText('max_rate', figures) });

const card = (totals) => ({ figures: factsOf(['net_wt', 'avg_rate'], totals), note: rateSpread(totals) });

const destinationRow = (destination) => ({
  details: [
    plural('count.trips', destination.trips),
    labelled('avg_rate', destination),
    rateSpread(destination),
  ],
});

export default function DestinationReport({ report }) {
  return <Report report={report} card={card} summaryRow={destinationRow} />;
}
