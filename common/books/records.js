/** The types of record that have a list and a detail, in the order that Find gives those of one day. */
export const DETAILED_TYPES = ['trip', 'bill', 'invoice', 'voucher'];

const SHARED = ['id', 'company_id', 'date'];

/** The fields that each type of record has wherever the API sends one. */
export const RECORD_FIELDS = {
  trip: [
    ...SHARED,
    ...['truck_id', 'driver_id', 'party_id', 'destination', 'material', 'gross_wt', 'tare_wt', 'net_wt'],
    ...['challan_no', 'slip_no', 'rate', 'freight', 'advance', 'bill_id', 'voucher_id'],
    ...['owner', 'hire', 'reg_no', 'party_name'],
  ],
  bill: [...SHARED, 'bill_no', 'party_id', 'quantity', 'rate', 'gross', 'deductions', 'net', 'party_name'],
  invoice: [
    ...SHARED,
    ...['invoice_no', 'due_date', 'party_id', 'customer_name', 'contact', 'status'],
    ...['taxable', 'cgst', 'sgst', 'igst', 'total', 'paid', 'party_name'],
  ],
  voucher: [
    ...SHARED,
    ...['voucher_no', 'payee', 'gross', 'tds', 'diesel_deduction', 'net', 'mode'],
    ...['payee_pan', 'payee_key', 'mismatch', 'trucks'],
  ],
  receipt: [...SHARED, 'party_id', 'invoice_id', 'amount', 'mode', 'party_name', 'invoice_no'],
  fuel: [...SHARED, 'truck_id', 'pump', 'litres', 'amount', 'mode', 'reg_no'],
};
