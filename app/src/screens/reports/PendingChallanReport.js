import { t } from '../../i18n/translate';
import { tripRow } from '../records/rows';
import Report from './Report';

// The heading or the title already names the party.
const unbilledTripRow = (trip, context) => tripRow({ ...trip, party_name: '' }, context);

export default function PendingChallanReport({ report }) {
  return <Report report={report} row={unbilledTripRow} allClear={t('report.allBilled')} />;
}
