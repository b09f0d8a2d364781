import { layoutOf } from '../../../../common/reports/layout.js';
import { nullable, text } from '../basics.js';
import { date, fieldProperties, listOf, object, totalsOf } from './fields.js';
import { keyOrName, PAGING, RANGE } from './queries.js';
import { vouchersResponse } from './vouchers.js';

const UNPAID = layoutOf('unpaid-trips');

const SUMMARY = {
  as_of: date,
  key: text,
  name: nullable(text),
  ...fieldProperties(['from', 'to', 'pan', 'pan_missing']),
  totals: totalsOf(layoutOf('vouchers').figures),
  unpaid: totalsOf([...UNPAID.figures, ...UNPAID.groupFigures]),
  unlinked_range: nullable(object({ from: date, to: date })),
  diesel: totalsOf(layoutOf('diesel-recovery').figures),
};

// A statement goes to the payee, so these lists have no customer, rate or freight, and name no other payee.
const TRIP = ['id', 'date', 'reg_no', 'challan_no', 'destination', 'net_wt', 'hire', 'advance'];
const VOUCHER = [
  'id',
  'date',
  'voucher_no',
  'mode',
  'gross',
  'tds',
  'tds_percent',
  'diesel_deduction',
  'difference',
  'net',
];
const DIESEL_ENTRY = [
  'type',
  'id',
  'date',
  'reg_no',
  'pump',
  'litres',
  'voucher_no',
  'given',
  'deducted',
  'balance',
];

const rowsWith = (fields, properties) => listOf(object({ ...fieldProperties(fields), ...properties }));

export const payeeParams = { ...object({ payee: keyOrName }), required: ['payee'] };

export const payeeQuery = object({ ...RANGE, ...PAGING });

export const payeeResponse = object({ ...SUMMARY, ...vouchersResponse.properties });

export const statementQuery = object(RANGE);

export const statementResponse = object({
  ...SUMMARY,
  vouchers: rowsWith(VOUCHER, { trips: rowsWith(TRIP) }),
  diesel_entries: rowsWith(DIESEL_ENTRY),
  unpaid_trips: rowsWith([...TRIP, 'to_pay']),
});
