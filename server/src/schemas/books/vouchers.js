import { layoutOf, variantsOf } from '../../../../common/reports/layout.js';
import { text } from '../basics.js';
import { fieldProperties, listOf, object, page, recordProperties, totalsOf, whole } from './fields.js';
import { listingQuery } from './queries.js';

const SUMMARY = 'vouchers/summary';

const summaryColumns = variantsOf(SUMMARY).flatMap((params) => layoutOf(SUMMARY, params).columns);

const pageOf = (item) =>
  page({ totals: totalsOf(layoutOf('vouchers').figures), row_count: whole, items: listOf(object(item)) });

export const vouchersQuery = listingQuery('vouchers');

export const vouchersResponse = pageOf(recordProperties('voucher'));

export const voucherSummaryQuery = { ...listingQuery(SUMMARY), required: ['by'] };

export const voucherSummaryResponse = pageOf({
  key: text,
  ...fieldProperties([...summaryColumns, 'pan_missing']),
});
