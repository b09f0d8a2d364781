import * as queries from '../../schemas/books/queries.js';
import * as responses from '../../schemas/books/responses.js';
import { readDashboard } from '../../services/books/dashboard.js';
import { readBill, readInvoice, readTrip, readVoucher } from '../../services/books/details.js';
import { listRecords } from '../../services/books/lists.js';
import { listVouchers, summariseVouchers } from '../../services/books/vouchers.js';
import { readReport } from '../../services/reports/index.js';

/** Served under /companies/:id, to that company's members. */
export const companyRoutes = [
  {
    path: '/dashboard',
    summary: 'The figures of a period, and trips in each of the last twelve months',
    query: queries.dashboardQuery,
    response: responses.dashboardResponse,
    handle: readDashboard,
  },
  ...Object.entries(queries.listQueries).map(([type, query]) => ({
    path: `/${type}s`,
    summary: `A page of ${type}s, newest first`,
    query,
    response: responses.listResponse(type),
    handle: (input) => listRecords(type, input),
  })),
  {
    path: '/vouchers',
    summary: 'A page of vouchers, newest first, with the totals of all that match',
    query: queries.vouchersQuery,
    response: responses.vouchersResponse,
    csv: true,
    handle: listVouchers,
  },
  {
    path: '/vouchers/summary',
    summary: 'Vouchers summed by payee, month or TDS quarter',
    query: queries.voucherSummaryQuery,
    response: responses.voucherSummaryResponse,
    csv: true,
    handle: summariseVouchers,
  },
  {
    path: '/reports/:name',
    summary: 'A page of a report, or of the records behind one of its lines',
    params: queries.reportParams,
    query: queries.reportQuery,
    response: responses.reportResponse,
    csv: true,
    handle: readReport,
  },
];

/** Served at /<table>/:id, to the members of the record's company. */
export const recordRoutes = [
  {
    table: 'trips',
    summary: 'A trip, with its bill and its voucher',
    response: responses.tripResponse,
    handle: readTrip,
  },
  { table: 'bills', summary: 'A bill, with its trips', response: responses.billResponse, handle: readBill },
  {
    table: 'invoices',
    summary: 'An invoice, with its lines',
    response: responses.invoiceResponse,
    handle: readInvoice,
  },
  {
    table: 'vouchers',
    summary: 'A voucher, with every trip that it paid',
    response: responses.voucherResponse,
    handle: readVoucher,
  },
];
