import { MAX_PAGE_SIZE, MAX_SEARCH_LENGTH, PAGE_SIZE } from '../../../../common/limits.js';
import { REPORTS } from '../../services/reports/index.js';
import { BUCKETS } from '../../services/reports/outstanding.js';
import { text, uuid } from '../basics.js';
import { object } from './fields.js';

const MAX_PAGE = 1000000;

const oneOf = (...values) => ({ ...text, enum: values });
const freeText = (description, maxLength) => ({ ...text, maxLength, description });

const RANGE = {
  from: freeText('First day, as YYYY-MM-DD. Without from and to, the range is the current month.', 40),
  to: freeText('Last day, as YYYY-MM-DD', 40),
};

const LIST = {
  ...RANGE,
  q: freeText(`Text to find, ignoring case: ${MAX_SEARCH_LENGTH} characters at most once trimmed`, 1000),
  page: { type: 'integer', minimum: 1, maximum: MAX_PAGE, default: 1 },
  page_size: { type: 'integer', minimum: 1, maximum: MAX_PAGE_SIZE, default: PAGE_SIZE },
};

const EXPORTABLE = { ...LIST, format: oneOf('json', 'csv') };

const VOUCHERS = {
  ...EXPORTABLE,
  mode: oneOf('cash', 'bank'),
  has: oneOf('tds', 'diesel', 'mismatch'),
  payee: { ...freeText("A key from the summary by payee, or a payee's name", 200), minLength: 1 },
};

export const dashboardQuery = object(RANGE);

export const listQueries = {
  trip: object({ ...LIST, status: oneOf('no_voucher') }),
  bill: object(LIST),
  invoice: object({ ...LIST, status: oneOf('billed', 'non_billed') }),
};

export const vouchersQuery = object(VOUCHERS);

export const voucherSummaryQuery = {
  ...object({ ...VOUCHERS, by: oneOf('payee', 'month', 'quarter') }),
  required: ['by'],
};

export const reportParams = { ...object({ name: oneOf(...Object.keys(REPORTS)) }), required: ['name'] };

export const reportQuery = object({
  ...EXPORTABLE,
  drill: freeText("A summary line's drill key, for the records behind it", 100),
  by: { ...oneOf('truck', 'pump'), description: 'Diesel: what forms the groups' },
  bucket: { ...oneOf(...Object.keys(BUCKETS)), description: 'Outstanding: one age only' },
  party: { ...uuid, description: "Outstanding: one party's id" },
});
