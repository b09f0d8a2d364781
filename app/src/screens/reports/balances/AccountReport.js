import { t } from '../../../i18n/translate';
import { joinWithDots, labelledUnlessZero } from '../../../utils/text';
import Report from '../Report';
import Ledger from './Ledger';

// The opening balance is in the party's ledger, which leaves each party two lines here.
const partyRow = (party) => ({
  details: [
    joinWithDots(labelledUnlessZero('debit', party), labelledUnlessZero('credit', party)) ||
      t('report.noMovement'),
  ],
});

export default function AccountReport({ report }) {
  if (report.params.drill) return <Ledger report={report} />;
  return <Report report={report} summaryRow={partyRow} />;
}
