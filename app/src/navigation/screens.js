import { CHECKS } from '../../../common/books/checks';
import { PLAIN_LISTS } from '../../../common/reports/lists';
import { REPORTS } from '../../../common/reports/reports';
import BooksCheckScreen from '../screens/booksCheck/BooksCheckScreen';
import FindingsScreen from '../screens/booksCheck/FindingsScreen';
import CompareScreen from '../screens/dashboard/CompareScreen';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import FindScreen from '../screens/find/FindScreen';
import OrganisationScreen from '../screens/organisation/OrganisationScreen';
import ReportMenuScreen from '../screens/reports/ReportMenuScreen';
import ReportScreen from '../screens/reports/ReportScreen';
import BillScreen from '../screens/transactions/BillScreen';
import InvoiceScreen from '../screens/transactions/InvoiceScreen';
import RecordListScreen from '../screens/transactions/RecordListScreen';
import TransactionsScreen from '../screens/transactions/TransactionsScreen';
import TripScreen from '../screens/transactions/TripScreen';
import PayeeScreen from '../screens/vouchers/PayeeScreen';
import VoucherListScreen from '../screens/vouchers/VoucherListScreen';
import VoucherScreen from '../screens/vouchers/VoucherScreen';

// Every screen, with its address on the web. Parameters that the path does not name go in the query.

const ID = ':id([0-9a-f-]{36})';
const nameAmong = (names) => `:name(${names.join('|')})`;

export const TABS = [
  { name: 'dashboard', path: 'dashboard', icon: 'grid', component: DashboardScreen },
  { name: 'transactions', path: 'transactions/:list?', icon: 'repeat', component: TransactionsScreen },
  { name: 'reports', path: 'reports', icon: 'file-text', component: ReportMenuScreen },
  { name: 'organisation', path: 'organisation', icon: 'briefcase', component: OrganisationScreen },
];

/** These open on top of the tabs. A record's screen is named after its type, so any row can open it. */
export const STACKED_SCREENS = [
  { name: 'trip', path: `trips/${ID}`, component: TripScreen },
  { name: 'bill', path: `bills/${ID}`, component: BillScreen },
  { name: 'invoice', path: `invoices/${ID}`, component: InvoiceScreen },
  { name: 'voucher', path: `vouchers/${ID}`, component: VoucherScreen },
  { name: 'list', path: nameAmong(PLAIN_LISTS), component: RecordListScreen },
  { name: 'vouchers', path: 'vouchers', component: VoucherListScreen },
  { name: 'report', path: `reports/${nameAmong(Object.keys(REPORTS))}`, component: ReportScreen },
  { name: 'payee', path: 'payee', component: PayeeScreen },
  { name: 'find', path: 'find', component: FindScreen },
  { name: 'compare', path: 'compare', component: CompareScreen },
  { name: 'booksCheck', path: 'checks', component: BooksCheckScreen },
  { name: 'findings', path: `checks/:check(${Object.keys(CHECKS).join('|')})`, component: FindingsScreen },
];
