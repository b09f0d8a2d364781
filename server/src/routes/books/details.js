import { billResponse, invoiceResponse, tripResponse, voucherResponse } from '../../schemas/books/details.js';
import { readBill, readInvoice, readTrip, readVoucher } from '../../services/books/details.js';

/** Served at /<table>/:id, to the members of the record's company. */
export const recordRoutes = [
  {
    table: 'trips',
    summary: 'A trip, with its bill and its voucher',
    response: tripResponse,
    find: readTrip,
  },
  { table: 'bills', summary: 'A bill, with its trips', response: billResponse, find: readBill },
  {
    table: 'invoices',
    summary: 'An invoice, with its lines',
    response: invoiceResponse,
    find: readInvoice,
  },
  {
    table: 'vouchers',
    summary: 'A voucher, with every trip that it paid',
    response: voucherResponse,
    find: readVoucher,
  },
];
