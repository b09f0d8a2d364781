import { joinWithDots, labelledUnlessZero } from '../../../utils/text';
import Report from '../Report';
import Ledger from './Ledger';

const partyRow = (party) => ({
  details: [joinWithDots(...['opening', 'debit', 'credit'].map((field) => labelledUnlessZero(field, party)))],
});

export default function AccountReport({ report }) {
  if (report.params.drill) return <Ledger report={report} />;
  return <Report report={report} summaryRow={partyRow} />;
}
