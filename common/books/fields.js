/**
 * @typedef {object} Field
 * @property {'id'|'text'|'texts'|'flag'|'date'|'count'|'weight'|'quantity'|'litres'|'percent'|'rate'|'money'|'balance'} kind
 *   How the API sends it and how it is shown. A balance is money that reads as Dr or Cr.
 * @property {string} [title] Its heading in English. An id has none, since nobody reads it.
 * @property {boolean} [nullable]
 * @property {Object<string, string>} [choices] The English words for each value that it can have
 * @property {string} [key] Its name in the API, when it is another field under a different title or kind
 * @property {string[]} [firstOf] For rows of mixed types: the fields that it shows, whichever a row has
 */

const LINKS = {
  id: { kind: 'id' },
  company_id: { kind: 'id' },
  truck_id: { kind: 'id' },
  party_id: { kind: 'id' },
  driver_id: { kind: 'id', nullable: true },
  bill_id: { kind: 'id', nullable: true },
  voucher_id: { kind: 'id', nullable: true },
  invoice_id: { kind: 'id', nullable: true },
  payee_key: { kind: 'id' },
};

const DATES = {
  date: { kind: 'date', title: 'Date' },
  due_date: { kind: 'date', title: 'Due date' },
  from: { kind: 'date', title: 'From' },
  to: { kind: 'date', title: 'To' },
};

const TEXTS = {
  reg_no: { kind: 'text', title: 'Truck' },
  trucks: { kind: 'texts', title: 'Trucks' },
  driver_name: { kind: 'text', title: 'Driver', nullable: true },
  party_name: { kind: 'text', title: 'Party' },
  customer_name: { kind: 'text', title: 'Customer' },
  contact: { kind: 'text', title: 'Contact', nullable: true },
  phones: { kind: 'texts', title: 'Phone numbers' },
  payee: { kind: 'text', title: 'Payee' },
  owner: { kind: 'text', title: 'Owner', nullable: true },
  payee_pan: { kind: 'text', title: 'PAN', nullable: true },
  pan: { kind: 'text', title: 'PAN', nullable: true },
  pump: { kind: 'text', title: 'Pump' },
  destination: { kind: 'text', title: 'Destination' },
  material: { kind: 'text', title: 'Material' },
  description: { kind: 'text', title: 'Description' },
  hsn: { kind: 'text', title: 'HSN', nullable: true },
  challan_no: { kind: 'text', title: 'Challan' },
  slip_no: { kind: 'text', title: 'Slip' },
  bill_no: { kind: 'text', title: 'Bill' },
  invoice_no: { kind: 'text', title: 'Invoice', nullable: true },
  voucher_no: { kind: 'text', title: 'Voucher' },
  particulars: { kind: 'text', title: 'Particulars', firstOf: ['party_name', 'payee', 'pump'] },
  reference: { kind: 'text', title: 'Reference', firstOf: ['voucher_no', 'invoice_no', 'reg_no'] },
  position: { kind: 'text', title: 'Position' },
  day: { kind: 'text', title: 'Day' },
  month: { kind: 'text', title: 'Month' },
  quarter: { kind: 'text', title: 'Quarter' },
};

const CHOICES = {
  type: {
    kind: 'text',
    title: 'Type',
    choices: {
      trip: 'Trip',
      bill: 'Bill',
      invoice: 'Invoice',
      voucher: 'Voucher',
      receipt: 'Receipt',
      fuel: 'Fuel',
    },
  },
  mode: { kind: 'text', title: 'Mode', choices: { cash: 'Cash', bank: 'Bank', credit: 'Credit' } },
  status: { kind: 'text', title: 'Status', choices: { billed: 'Billed', non_billed: 'Non-billed' } },
  mismatch: { kind: 'flag', title: 'Check', choices: { true: 'Does not add up' } },
  pan_missing: { kind: 'flag', title: 'PAN', choices: { true: 'No PAN' } },
  partial: { kind: 'flag', title: 'Partial', choices: { true: 'Yes', false: 'No' } },
};

const COUNTS = {
  count: { kind: 'count', title: 'Count' },
  voucher_count: { kind: 'count', title: 'Vouchers', key: 'count' },
  trips: { kind: 'count', title: 'Trips' },
  trips_without_hire: { kind: 'count', title: 'Trips without hire' },
  entries: { kind: 'count', title: 'Entries' },
  trips_paid: { kind: 'count', title: 'Trips paid' },
  copies: { kind: 'count', title: 'Copies' },
  day_vouchers: { kind: 'count', title: 'Vouchers that day' },
  days_overdue: { kind: 'count', title: 'Days overdue' },
  mismatch_count: { kind: 'count', title: 'Vouchers that do not add up' },
};

const MEASURES = {
  gross_wt: { kind: 'weight', title: 'Gross weight' },
  tare_wt: { kind: 'weight', title: 'Tare weight' },
  net_wt: { kind: 'weight', title: 'Net weight' },
  quantity: { kind: 'quantity', title: 'Quantity' },
  litres: { kind: 'litres', title: 'Litres' },
  gst_rate: { kind: 'percent', title: 'GST' },
  tds_percent: { kind: 'percent', title: 'TDS %', nullable: true },
  fuel_percent: { kind: 'percent', title: 'Fuel %', nullable: true },
  rate: { kind: 'rate', title: 'Rate' },
  avg_rate: { kind: 'rate', title: 'Weighted average rate', nullable: true },
  min_rate: { kind: 'rate', title: 'Lowest rate', nullable: true },
  max_rate: { kind: 'rate', title: 'Highest rate', nullable: true },
};

const AMOUNTS = {
  freight: { kind: 'money', title: 'Freight' },
  advance: { kind: 'money', title: 'Advance' },
  hire: { kind: 'money', title: 'Hire', nullable: true },
  to_pay: { kind: 'money', title: 'To pay', nullable: true },
  paid_unlinked: { kind: 'money', title: 'Paid against no trip' },
  amount: { kind: 'money', title: 'Amount' },
  cash_amount: { kind: 'money', title: 'Cash' },
  credit_amount: { kind: 'money', title: 'Credit' },
  fuel_amount: { kind: 'money', title: 'Fuel', nullable: true },
  given: { kind: 'money', title: 'Given' },
  deducted: { kind: 'money', title: 'Deducted' },
  gross: { kind: 'money', title: 'Gross' },
  deductions: { kind: 'money', title: 'Deductions' },
  tds: { kind: 'money', title: 'TDS' },
  diesel_deduction: { kind: 'money', title: 'Diesel' },
  net: { kind: 'money', title: 'Net' },
  cash_net: { kind: 'money', title: 'In cash' },
  bank_net: { kind: 'money', title: 'By bank' },
  difference: { kind: 'money', title: 'Difference' },
  taxable: { kind: 'money', title: 'Taxable value' },
  cgst: { kind: 'money', title: 'CGST' },
  sgst: { kind: 'money', title: 'SGST' },
  igst: { kind: 'money', title: 'IGST' },
  round_off: { kind: 'money', title: 'Round off' },
  total: { kind: 'money', title: 'Total' },
  paid: { kind: 'money', title: 'Paid' },
  outstanding: { kind: 'money', title: 'Outstanding' },
  on_account: { kind: 'money', title: 'On account' },
  overpaid: { kind: 'money', title: 'Credit notes and overpayments' },
  unpaid: { kind: 'money', title: 'Unpaid' },
  payable: { kind: 'money', title: 'Payable today' },
  overdue: { kind: 'money', title: 'Overdue' },
  not_due: { kind: 'money', title: 'Not due' },
  days_1_30: { kind: 'money', title: '1–30 days' },
  days_31_60: { kind: 'money', title: '31–60 days' },
  days_61_90: { kind: 'money', title: '61–90 days' },
  days_over_90: { kind: 'money', title: 'Over 90 days' },
  received: { kind: 'money', title: 'Received' },
  day_total: { kind: 'money', title: 'Total that day' },
  invoiced_later: { kind: 'money', title: 'Invoiced after these dates' },
  received_later: { kind: 'money', title: 'Received after these dates' },
  not_set_off: { kind: 'money', title: 'Received but not set off' },
  paid_without_receipt: { kind: 'money', title: 'Marked paid without a receipt' },
  cash_in: { kind: 'money', title: 'Cash in' },
  cash_out: { kind: 'money', title: 'Cash out' },
  debit: { kind: 'money', title: 'Invoiced' },
  credit: { kind: 'money', title: 'Received' },
};

const BALANCES = {
  opening: { kind: 'balance', title: 'Opening' },
  closing: { kind: 'balance', title: 'Closing' },
  balance: { kind: 'balance', title: 'Balance' },
};

// Cash in hand and diesel are neither Dr nor Cr to the people who count them: they are negative when short.
const SIGNED_BALANCES = {
  signed_opening: { ...BALANCES.opening, kind: 'money', key: 'opening' },
  signed_closing: { ...BALANCES.closing, kind: 'money', key: 'closing' },
  signed_balance: { ...BALANCES.balance, kind: 'money', key: 'balance' },
  not_yet_deducted: { kind: 'money', title: 'Not yet deducted', key: 'closing' },
};

/** @type {Object<string, Field>} */
export const FIELDS = {
  ...LINKS,
  ...DATES,
  ...TEXTS,
  ...CHOICES,
  ...COUNTS,
  ...MEASURES,
  ...AMOUNTS,
  ...BALANCES,
  ...SIGNED_BALANCES,
};
