import * as schemas from '../../schemas/books/vouchers.js';
import { listVouchers, summariseVouchers } from '../../services/books/vouchers.js';

export const voucherRoutes = [
  {
    path: '/vouchers',
    summary: 'A page of vouchers, newest first, with the totals of all that match',
    query: schemas.vouchersQuery,
    response: schemas.vouchersResponse,
    csv: true,
    handle: listVouchers,
  },
  {
    path: '/vouchers/summary',
    summary: 'Vouchers summed by payee, month or TDS quarter',
    query: schemas.voucherSummaryQuery,
    response: schemas.voucherSummaryResponse,
    csv: true,
    handle: summariseVouchers,
  },
];
