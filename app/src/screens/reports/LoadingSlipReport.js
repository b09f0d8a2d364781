import { t } from '../../i18n/translate';
import { fieldText, joinWithDots, labelled } from '../../utils/text';
import { weighment } from '../records/rows';
import Report from './Report';

const slipRow = (trip) => ({
  title: joinWithDots(trip.slip_no.trim() || t('report.noSlip'), trip.reg_no),
  figure: fieldText('net_wt', trip),
  note: '',
  details: [
    joinWithDots(fieldText('date', trip), trip.party_name),
    joinWithDots(trip.destination, trip.material, labelled('challan_no', trip)),
    weighment(trip),
  ],
});

export default function LoadingSlipReport({ report }) {
  return <Report report={report} row={slipRow} />;
}
