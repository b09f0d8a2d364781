import { useListing } from '../../hooks/useListing';
import AccountReport from './balances/AccountReport';
import CashReport from './balances/CashReport';
import DestinationReport from './DestinationReport';
import DieselReport from './DieselReport';
import LoadingSlipReport from './LoadingSlipReport';
import OutstandingReport from './outstanding/OutstandingReport';
import DieselRecoveryReport from './owners/DieselRecoveryReport';
import UnpaidTripsReport from './owners/UnpaidTripsReport';
import PendingChallanReport from './PendingChallanReport';
import Report from './Report';
import TransportSummary from './TransportSummary';
import TripIncomeReport from './TripIncomeReport';

// A report that is not named here is drawn from its declaration alone.
const OWN_COMPONENTS = {
  account: AccountReport,
  cash: CashReport,
  destination: DestinationReport,
  diesel: DieselReport,
  'trip-income': TripIncomeReport,
  'loading-slip': LoadingSlipReport,
  'pending-challan': PendingChallanReport,
  outstanding: OutstandingReport,
  'transport-summary': TransportSummary,
  'unpaid-trips': UnpaidTripsReport,
  'diesel-recovery': DieselRecoveryReport,
};

export default function ReportScreen({ route }) {
  const { name } = route.params;
  const report = useListing(name);
  const Component = OWN_COMPONENTS[name] ?? Report;
  return <Component report={report} />;
}
