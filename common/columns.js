import { column } from './fields.js';

const groupLabel = (title) => ({ key: 'group', title, kind: 'text', value: (row, group) => group.label });
const lineLabel = (title) => ({ key: 'label', title, kind: 'text', value: (row) => row.label });

// Cash in hand is neither Dr nor Cr to the people who count it; it is simply negative when short.
export const cashBalance = (field, title) => column(field, { kind: 'money', ...(title && { title }) });

const TRIP_NAMES = ['date', 'reg_no', 'party_name', 'destination', 'material', 'challan_no'];
const TRIP_FIGURES = ['net_wt', 'rate', 'freight'];
const TRIPS = [...TRIP_NAMES, 'slip_no', ...TRIP_FIGURES];
const VOUCHER_FIGURES = ['gross', 'tds', 'diesel_deduction', 'net'];

const REPORTS = {
  account: {
    rows: () => [groupLabel('Position'), lineLabel('Party'), 'opening', 'debit', 'credit', 'closing'],
    drill: ['date', 'type', 'invoice_no', 'mode', 'debit', 'credit', 'balance'],
  },
  'bill-register': {
    rows: () => [
      groupLabel('Day'),
      'date',
      'bill_no',
      'party_name',
      'quantity',
      'rate',
      'gross',
      'deductions',
      'net',
    ],
  },
  cash: {
    rows: () => [
      groupLabel('Day'),
      'date',
      'type',
      'particulars',
      'reference',
      'cash_in',
      'cash_out',
      cashBalance('balance'),
    ],
  },
  destination: {
    rows: () => [lineLabel('Destination'), 'trips', 'net_wt', 'freight', 'avg_rate', 'min_rate', 'max_rate'],
    drill: TRIPS,
  },
  diesel: {
    rows: (by) => [
      groupLabel(by === 'pump' ? 'Pump' : 'Truck'),
      lineLabel(by === 'pump' ? 'Truck' : 'Pump'),
      ...['entries', 'litres', 'amount', 'cash_amount', 'credit_amount'],
    ],
    drill: ['date', 'reg_no', 'pump', 'mode', 'litres', 'amount'],
  },
  'trip-income': { rows: () => [groupLabel('Month'), lineLabel('Day'), 'trips', 'freight'], drill: TRIPS },
  'loading-slip': { rows: () => ['slip_no', ...TRIP_NAMES, 'gross_wt', 'tare_wt', 'net_wt'] },
  'pending-challan': {
    rows: () => [groupLabel('Party'), ...TRIPS.filter((field) => field !== 'party_name')],
  },
  outstanding: {
    rows: () => [
      groupLabel('Party'),
      'invoice_no',
      'status',
      'date',
      'due_date',
      'days_overdue',
      'total',
      'paid',
      'outstanding',
    ],
  },
  'transport-summary': { rows: () => [lineLabel('Truck'), 'trips', 'net_wt', 'freight'], drill: TRIPS },
};

const toColumns = (fields) => fields.map((field) => column(field));

/** The columns of a report, or with `drill` of the records behind one of its lines. */
export function reportColumns(name, { drill, by } = {}) {
  const report = REPORTS[name];
  return toColumns(drill && report.drill ? [groupLabel('Month'), ...report.drill] : report.rows(by));
}

const SUMMARY_TITLES = { payee: 'Payee', month: 'Month', quarter: 'Quarter' };

/** The columns of the vouchers list, or with `by` of its summary. */
export function voucherColumns(by) {
  return toColumns(
    by
      ? [lineLabel(SUMMARY_TITLES[by]), column('count', { title: 'Vouchers' }), ...VOUCHER_FIGURES]
      : ['date', 'voucher_no', 'payee', 'trucks', 'mode', ...VOUCHER_FIGURES, 'mismatch'],
  );
}
