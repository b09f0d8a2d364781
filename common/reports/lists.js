import { INVOICE_STATUS, PARTY, PAYEE, TRIP_STATUS, TRUCK, VOUCHER_HAS, VOUCHER_MODE } from './filters.js';
import { REPORTS, TRIP_COLUMNS } from './reports.js';

const INVOICE_AMOUNTS = ['taxable', 'cgst', 'sgst', 'igst', 'total', 'paid'];
const VOUCHER_AMOUNTS = ['gross', 'tds', 'diesel_deduction', 'net'];
const VOUCHER_FIGURES = ['count', ...VOUCHER_AMOUNTS, 'cash_net', 'bank_net', 'mismatch_count', 'difference'];
const VOUCHER_FILTERS = [VOUCHER_MODE, VOUCHER_HAS, PAYEE];
const PAYEE_COLUMNS = ['voucher_count', ...VOUCHER_AMOUNTS, 'pan', 'tds_percent'];
const PERIOD_COLUMNS = ['voucher_count', ...VOUCHER_AMOUNTS, 'tds_percent', 'from', 'to', 'partial'];

/**
 * The lists of the Transactions tab, by their path under a company.
 * @type {Object<string, import('./reports.js').Declaration>}
 */
export const LISTS = {
  trips: {
    title: 'Trips',
    types: ['trip'],
    lead: 'freight',
    figures: ['count', 'net_wt', 'freight', 'advance'],
    columns: [...TRIP_COLUMNS, 'advance'],
    filters: [TRIP_STATUS, PARTY, TRUCK],
  },
  bills: {
    title: 'Bills',
    types: ['bill'],
    lead: 'net',
    figures: REPORTS['bill-register'].figures,
    columns: REPORTS['bill-register'].columns,
    filters: [PARTY],
  },
  invoices: {
    title: 'Invoices',
    types: ['invoice'],
    lead: 'total',
    figures: ['count', ...INVOICE_AMOUNTS],
    columns: ['date', 'invoice_no', 'party_name', 'customer_name', 'status', 'due_date', ...INVOICE_AMOUNTS],
    filters: [INVOICE_STATUS, PARTY],
  },
  vouchers: {
    title: 'Vouchers',
    types: ['voucher'],
    lead: 'net',
    order: '-date',
    figures: VOUCHER_FIGURES,
    columns: [
      'date',
      'voucher_no',
      'payee',
      'trucks',
      'mode',
      ...VOUCHER_AMOUNTS,
      'mismatch',
      'pan',
      'tds_percent',
    ],
    filters: VOUCHER_FILTERS,
    sorts: ['date', ...VOUCHER_AMOUNTS],
  },
  'vouchers/summary': {
    types: ['voucher'],
    lead: 'net',
    figures: VOUCHER_FIGURES,
    by: {
      payee: { title: 'Vouchers by payee', lines: 'payee', order: '-tds', columns: PAYEE_COLUMNS },
      month: { title: 'Vouchers by month', lines: 'month', order: 'label', columns: PERIOD_COLUMNS },
      quarter: { title: 'Vouchers by quarter', lines: 'quarter', order: 'label', columns: PERIOD_COLUMNS },
    },
    filters: VOUCHER_FILTERS,
    sorts: ['label', 'count', ...VOUCHER_AMOUNTS],
  },
};

/** The lists whose totals have a request of their own. */
export const PLAIN_LISTS = ['trips', 'bills', 'invoices'];
