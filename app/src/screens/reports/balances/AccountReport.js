import { joinWithDots, labelled } from '../../../utils/text';
import Report from '../Report';
import Ledger from './Ledger';

const partyRow = (party) => ({
  details: [labelled('opening', party), joinWithDots(labelled('debit', party), labelled('credit', party))],
});

export default function AccountReport({ report }) {
  if (report.params.drill) return <Ledger report={report} />;
  return <Report report={report} summaryRow={partyRow} />;
}
