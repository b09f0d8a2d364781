import { AGEING_BUCKETS, BUCKET, PARTY, PAYEE, TRUCK } from './filters.js';

/**
 * What a report or a list shows and takes. Names of fields are those of books/fields.js.
 * @typedef {object} Declaration
 * @property {string} title In English
 * @property {string[]} types The types of record that it is drawn from
 * @property {string} lead The one of its `figures` that it is read for
 * @property {string} [order] The `sort` that it has when none is asked for, if one describes that order
 * @property {string[]} figures The fields of its totals, at the top, on each group and on each summary line
 * @property {string[]} [groupFigures] Further fields in a group's totals, which are no sum of its rows
 * @property {string} [groups] The field that its groups are named after, unless it has just one
 * @property {string} [lines] The same for its summary lines, unless its rows are records
 * @property {string[]} [columns] What follows those names in an export. Summary lines default to `figures`.
 * @property {import('./filters.js').Filter[]} [filters]
 * @property {string[]} [sorts] For a list. A report's follow from its groups and lines.
 * @property {boolean} [forOwners] Whether it is about truck owners, and so reached from Vouchers and not Reports
 * @property {number} [unfoldsUpTo] The most rows that the app shows under their groups' headings, if not the usual
 * @property {boolean} [allDates] Whether it ignores the range
 * @property {Object<string, object>} [by] What each value of `by` changes in this declaration, the default first
 * @property {{columns: string[], keepsSearch?: boolean}} [drill] The records behind a line. They keep the search
 *   where it decides what a line adds up, and not only which lines are shown.
 */

const TRIP_NAMES = ['date', 'reg_no', 'party_name', 'destination', 'material', 'challan_no'];

export const TRIP_COLUMNS = [...TRIP_NAMES, 'slip_no', 'net_wt', 'rate', 'freight'];

/** @type {Object<string, Declaration>} */
export const REPORTS = {
  account: {
    title: 'Account',
    types: ['invoice', 'receipt'],
    lead: 'closing',
    figures: ['opening', 'debit', 'credit', 'closing'],
    groups: 'position',
    lines: 'party_name',
    filters: [PARTY],
    drill: { columns: ['date', 'type', 'invoice_no', 'mode', 'debit', 'credit', 'balance'] },
  },
  'bill-register': {
    title: 'Bill Register',
    types: ['bill'],
    lead: 'net',
    figures: ['count', 'quantity', 'gross', 'deductions', 'net'],
    groups: 'day',
    columns: ['date', 'bill_no', 'party_name', 'quantity', 'rate', 'gross', 'deductions', 'net'],
    filters: [PARTY],
  },
  cash: {
    title: 'Cash Report',
    types: ['receipt', 'voucher', 'fuel'],
    lead: 'signed_closing',
    figures: ['signed_opening', 'cash_in', 'cash_out', 'signed_closing'],
    groups: 'day',
    columns: ['date', 'type', 'particulars', 'reference', 'cash_in', 'cash_out', 'signed_balance'],
  },
  destination: {
    title: 'Destination Report',
    types: ['trip'],
    lead: 'freight',
    order: '-freight',
    figures: ['trips', 'net_wt', 'freight', 'avg_rate', 'min_rate', 'max_rate'],
    lines: 'destination',
    filters: [PARTY, TRUCK],
    drill: { columns: TRIP_COLUMNS },
  },
  diesel: {
    title: 'Diesel Report',
    types: ['fuel'],
    lead: 'amount',
    order: 'label',
    figures: ['entries', 'litres', 'amount', 'cash_amount', 'credit_amount'],
    by: {
      truck: { groups: 'reg_no', lines: 'pump' },
      pump: { groups: 'pump', lines: 'reg_no' },
    },
    filters: [TRUCK],
    drill: { columns: ['date', 'reg_no', 'pump', 'mode', 'litres', 'amount'], keepsSearch: true },
  },
  'trip-income': {
    title: 'Trip Income Report',
    types: ['trip'],
    lead: 'freight',
    order: 'label',
    figures: ['trips', 'freight'],
    groups: 'month',
    lines: 'day',
    filters: [PARTY, TRUCK],
    drill: { columns: TRIP_COLUMNS, keepsSearch: true },
  },
  'loading-slip': {
    title: 'Loading Slip Report',
    types: ['trip'],
    lead: 'net_wt',
    figures: ['trips', 'gross_wt', 'tare_wt', 'net_wt'],
    columns: ['slip_no', ...TRIP_NAMES, 'gross_wt', 'tare_wt', 'net_wt'],
    filters: [PARTY, TRUCK],
  },
  'pending-challan': {
    title: 'Pending Challan List',
    types: ['trip'],
    lead: 'freight',
    order: 'label',
    allDates: true,
    figures: ['trips', 'net_wt', 'freight'],
    groups: 'party_name',
    columns: TRIP_COLUMNS.filter((field) => field !== 'party_name'),
    filters: [PARTY, TRUCK],
  },
  outstanding: {
    title: 'Outstanding Report',
    types: ['invoice'],
    lead: 'outstanding',
    order: '-outstanding',
    allDates: true,
    figures: ['count', 'outstanding', 'overdue', ...AGEING_BUCKETS],
    groupFigures: ['on_account', 'overpaid'],
    groups: 'party_name',
    columns: [
      'invoice_no',
      'status',
      'date',
      'due_date',
      'days_overdue',
      'total',
      'paid',
      'outstanding',
      'on_account',
      'overpaid',
    ],
    filters: [BUCKET, PARTY],
  },
  'transport-summary': {
    title: 'Transport Summary',
    types: ['trip'],
    lead: 'freight',
    order: '-freight',
    figures: ['trips', 'net_wt', 'freight', 'fuel_amount', 'fuel_percent'],
    lines: 'reg_no',
    filters: [PARTY, TRUCK],
    drill: { columns: TRIP_COLUMNS },
  },
  'unpaid-trips': {
    title: 'Unpaid Trips',
    types: ['trip'],
    lead: 'to_pay',
    order: 'label',
    forOwners: true,
    allDates: true,
    unfoldsUpTo: 4,
    figures: ['trips', 'net_wt', 'advance', 'hire', 'to_pay', 'trips_without_hire'],
    groupFigures: ['paid_unlinked'],
    groups: 'owner',
    columns: [
      'date',
      'reg_no',
      'challan_no',
      'destination',
      'net_wt',
      'hire',
      'advance',
      'to_pay',
      'paid_unlinked',
    ],
    filters: [PAYEE, PARTY, TRUCK],
  },
  'diesel-recovery': {
    title: 'Diesel Recovery',
    types: ['fuel', 'voucher'],
    lead: 'not_yet_deducted',
    order: '-closing',
    forOwners: true,
    figures: ['signed_opening', 'given', 'deducted', 'not_yet_deducted'],
    lines: 'owner',
    filters: [PAYEE],
    drill: { columns: ['date', 'type', 'particulars', 'reference', 'given', 'deducted', 'signed_balance'] },
  },
};
