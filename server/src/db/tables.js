/** The tables that a desktop writes. */
export const BUSINESS_TABLES = [
  'companies',
  'trucks',
  'drivers',
  'parties',
  'trips',
  'fuel_entries',
  'bills',
  'bill_trips',
  'invoices',
  'invoice_lines',
  'vouchers',
  'receipts',
];
