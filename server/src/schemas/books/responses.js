import { RECORDS } from '../../services/books/records.js';
import { SUMMARY_FIGURES, VOUCHER_FIGURES } from '../../services/books/vouchers.js';
import { REPORTS } from '../../services/reports/index.js';
import { nullable, text } from '../basics.js';
import {
  date,
  decimal,
  each,
  figureProperties,
  flag,
  listOf,
  object,
  recordProperties,
  whole,
} from './fields.js';

const page = (properties) =>
  object({ as_of: date, has_records: flag, ...properties, next_page: nullable(whole) });

export const dashboardResponse = object({
  ...each('as_of from to', date),
  has_records: flag,
  ...each('trip_income fuel_spend voucher_total bill_total', decimal),
  ...each('trip_count fuel_entry_count trucks_used drivers', whole),
  trips_by_month: listOf(object({ month: text, count: whole })),
});

export const listResponse = (type, properties = { follows: nullable(text) }) =>
  page({ ...properties, items: listOf(object(recordProperties(type))) });

const VOUCHER_TOTALS = { totals: object(figureProperties(VOUCHER_FIGURES)), row_count: whole };

export const vouchersResponse = listResponse('voucher', VOUCHER_TOTALS);

export const voucherSummaryResponse = page({
  ...VOUCHER_TOTALS,
  items: listOf(
    object({
      ...each('key label', text),
      ...each('from to', date),
      partial: flag,
      ...figureProperties(SUMMARY_FIGURES),
    }),
  ),
});

const REPORT_FIGURES = Object.assign(
  {},
  ...Object.values(REPORTS).map((report) => figureProperties(report.figures)),
);

const reportRow = {
  ...object({
    type: { type: 'string', enum: Object.keys(RECORDS) },
    ...Object.assign({}, ...Object.keys(RECORDS).map(recordProperties)),
    ...each('label drill', text),
    ...REPORT_FIGURES,
    balance: decimal,
    days_overdue: whole,
  }),
  description: "A record, with type and that type's fields, or a summary line, with label, drill and figures",
};

export const reportResponse = page({
  totals: { ...object(REPORT_FIGURES), description: 'The figures of the report that was asked for' },
  row_count: whole,
  groups: listOf(
    object({
      ...each('key label drill', text),
      contact: nullable(text),
      totals: object({ ...REPORT_FIGURES, ...each('on_account overpaid', decimal) }),
      rows: listOf(reportRow),
    }),
  ),
});

const detail = (type, properties) =>
  object({
    ...recordProperties(type),
    ...properties,
    mismatches: listOf(object({ field: text, ...each('recorded expected difference', decimal) })),
  });

export const tripResponse = detail('trip', {
  driver_name: nullable(text),
  bill: nullable(object(each('id bill_no', text))),
  voucher: nullable(object(each('id voucher_no', text))),
});

export const billResponse = detail('bill', {
  trips: listOf(object({ ...recordProperties('trip'), ...each('quantity amount', decimal) })),
  trip_totals: object({ count: whole, ...each('quantity amount', decimal) }),
});

export const invoiceResponse = detail('invoice', {
  outstanding: decimal,
  lines: listOf(
    object({
      ...each('invoice_id description', text),
      hsn: nullable(text),
      ...each('quantity rate amount gst_rate', decimal),
    }),
  ),
});

export const voucherResponse = detail('voucher', {
  tds_percent: nullable(decimal),
  trips: listOf(object(recordProperties('trip'))),
  trip_totals: object({ count: whole, ...each('net_wt freight advance', decimal) }),
});
