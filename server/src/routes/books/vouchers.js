import * as payeeSchemas from '../../schemas/books/payees.js';
import * as schemas from '../../schemas/books/vouchers.js';
import { isPlainPage } from '../../services/books/listing.js';
import { listVouchers, summariseVouchers } from '../../services/books/vouchers.js';
import { readPayeePage } from '../../services/reports/payees/page.js';
import { readPayeeStatement } from '../../services/reports/payees/statement.js';

export const voucherRoutes = [
  {
    path: '/vouchers',
    summary: 'A page of vouchers, newest first, with the totals of all that match',
    query: schemas.vouchersQuery,
    response: schemas.vouchersResponse,
    isOneStatement: isPlainPage,
    handle: listVouchers,
  },
  {
    path: '/vouchers/summary',
    summary: 'Vouchers summed by payee, month or TDS quarter',
    query: schemas.voucherSummaryQuery,
    response: schemas.voucherSummaryResponse,
    handle: summariseVouchers,
  },
  {
    path: '/payees/:payee',
    summary: "A payee's vouchers, unpaid trips and diesel in figures, with a page of the vouchers",
    params: payeeSchemas.payeeParams,
    query: payeeSchemas.payeeQuery,
    response: payeeSchemas.payeeResponse,
    handle: readPayeePage,
  },
  {
    path: '/payees/:payee/statement',
    summary: 'The same figures with every record behind them, fit to be sent to the payee',
    params: payeeSchemas.payeeParams,
    query: payeeSchemas.statementQuery,
    response: payeeSchemas.statementResponse,
    handle: readPayeeStatement,
  },
];
