import { nullable, text } from '../basics.js';
import { decimal, fieldProperties, listOf, object, recordProperties, totalsOf } from './fields.js';

export const mismatches = listOf(
  object({ field: text, recorded: decimal, expected: decimal, difference: decimal }),
);

export const billLink = object(fieldProperties(['id', 'bill_no']));

const detail = (type, properties) => object({ ...recordProperties(type), ...properties, mismatches });

export const tripResponse = detail('trip', {
  ...fieldProperties(['driver_name']),
  owner_key: nullable(text),
  payee: nullable(text),
  payee_key: nullable(text),
  bill: nullable(billLink),
  voucher: nullable(object(fieldProperties(['id', 'voucher_no']))),
});

export const billResponse = detail('bill', {
  trips: listOf(object({ ...recordProperties('trip'), ...fieldProperties(['quantity', 'amount']) })),
  trip_totals: totalsOf(['count', 'quantity', 'amount']),
});

export const invoiceResponse = detail('invoice', {
  ...fieldProperties(['round_off', 'outstanding']),
  lines: listOf(
    object(fieldProperties(['invoice_id', 'description', 'hsn', 'quantity', 'rate', 'amount', 'gst_rate'])),
  ),
});

export const voucherResponse = detail('voucher', {
  ...fieldProperties(['tds_percent']),
  trips: listOf(object(recordProperties('trip'))),
  trip_totals: totalsOf(['count', 'net_wt', 'freight', 'advance', 'hire']),
});
