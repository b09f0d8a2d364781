import { formatValue } from './format.js';

const MODES = { cash: 'Cash', bank: 'Bank', credit: 'Credit' };
const STATUSES = { billed: 'Billed', non_billed: 'Non-billed' };
const TYPES = { invoice: 'Invoice', receipt: 'Receipt', voucher: 'Voucher', fuel: 'Fuel' };

// Title, kind and, where the row's own field is not what a person reads, how to get the value.
const FIELDS = {
  date: ['Date', 'date'],
  due_date: ['Due date', 'date'],
  reg_no: ['Truck', 'text'],
  trucks: ['Trucks', 'text', (row) => row.trucks?.join(', ')],
  driver_name: ['Driver', 'text'],
  party_name: ['Party', 'text'],
  customer_name: ['Customer', 'text'],
  contact: ['Contact', 'text'],
  payee: ['Payee', 'text'],
  pump: ['Pump', 'text'],
  destination: ['Destination', 'text'],
  material: ['Material', 'text'],
  description: ['Description', 'text'],
  hsn: ['HSN', 'text'],
  challan_no: ['Challan', 'text'],
  slip_no: ['Slip', 'text'],
  bill_no: ['Bill', 'text'],
  invoice_no: ['Invoice', 'text'],
  voucher_no: ['Voucher', 'text'],
  type: ['Type', 'text', (row) => TYPES[row.type]],
  mode: ['Mode', 'text', (row) => MODES[row.mode]],
  status: ['Status', 'text', (row) => STATUSES[row.status]],
  mismatch: ['Check', 'text', (row) => (row.mismatch ? 'Does not add up' : '')],
  particulars: ['Particulars', 'text', (row) => row.party_name ?? row.payee ?? row.pump],
  reference: ['Reference', 'text', (row) => row.voucher_no ?? row.invoice_no ?? row.reg_no],

  count: ['Count', 'count'],
  trips: ['Trips', 'count'],
  entries: ['Entries', 'count'],
  days_overdue: ['Days overdue', 'count'],
  gross_wt: ['Gross weight', 'weight'],
  tare_wt: ['Tare weight', 'weight'],
  net_wt: ['Net weight', 'weight'],
  quantity: ['Quantity', 'quantity'],
  litres: ['Litres', 'litres'],
  gst_rate: ['GST', 'percent'],
  rate: ['Rate', 'rate'],
  avg_rate: ['Weighted average rate', 'rate'],
  min_rate: ['Lowest rate', 'rate'],
  max_rate: ['Highest rate', 'rate'],

  freight: ['Freight', 'money'],
  advance: ['Advance', 'money'],
  amount: ['Amount', 'money'],
  cash_amount: ['Cash', 'money'],
  credit_amount: ['Credit', 'money'],
  gross: ['Gross', 'money'],
  deductions: ['Deductions', 'money'],
  tds: ['TDS', 'money'],
  diesel_deduction: ['Diesel', 'money'],
  net: ['Net', 'money'],
  cash_net: ['In cash', 'money'],
  bank_net: ['By bank', 'money'],
  taxable: ['Taxable value', 'money'],
  cgst: ['CGST', 'money'],
  sgst: ['SGST', 'money'],
  igst: ['IGST', 'money'],
  total: ['Total', 'money'],
  paid: ['Paid', 'money'],
  outstanding: ['Outstanding', 'money'],
  overdue: ['Overdue', 'money'],
  not_due: ['Not due', 'money'],
  days_1_30: ['1–30 days', 'money'],
  days_31_60: ['31–60 days', 'money'],
  days_61_90: ['61–90 days', 'money'],
  days_over_90: ['Over 90 days', 'money'],
  cash_in: ['Cash in', 'money'],
  cash_out: ['Cash out', 'money'],
  debit: ['Invoiced', 'money'],
  credit: ['Received', 'money'],
  opening: ['Opening', 'balance'],
  closing: ['Closing', 'balance'],
  balance: ['Balance', 'balance'],
};

/** A field as a column, `{ key, title, kind, value(row, group) }`. A column passes through. */
export function column(field, overrides) {
  if (typeof field !== 'string') return field;
  const [title, kind, value = (row) => row[field]] = FIELDS[field];
  return { key: field, title, kind, value, ...overrides };
}

export function formatField(field, row, options) {
  const { kind, value } = column(field);
  return formatValue(kind, value(row), options);
}
