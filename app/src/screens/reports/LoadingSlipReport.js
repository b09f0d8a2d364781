import { t } from '../../i18n/translate';
import { dateWithin } from '../../utils/dateText';
import { fieldText, joinWithDots, labelled } from '../../utils/text';
import { weighment } from '../records/rows';
import Report from './Report';

const slipRow = (trip, { range }) => ({
  title: joinWithDots(trip.slip_no.trim() || t('report.noSlip'), trip.reg_no),
  figure: fieldText('net_wt', trip),
  note: weighment(trip),
  details: [
    dateWithin(trip.date, range),
    joinWithDots(labelled('challan_no', trip), trip.party_name, trip.destination, trip.material),
  ],
});

export default function LoadingSlipReport({ report }) {
  return <Report report={report} row={slipRow} />;
}
