// Every export of one small set of books, written out in full. No two amounts in a row are alike,
// so a heading or a value in the wrong place fails.
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { rowsOf } from '../books/office.js';
import { csvLines, useExportingOffice } from './files.js';

const office = useExportingOffice();

async function writeBooks() {
  const company = await office.newCompany();
  const { id: party_id } = await company.add('parties', { name: 'Deccan Cement' });
  const { id: truck_id } = await company.add('trucks', { reg_no: 'MH 12 AB 1234' });
  await company.add('trips', {
    ...{ party_id, truck_id, date: '2027-01-02', destination: 'Pune', material: 'Clinker' },
    ...{ challan_no: '0012', slip_no: 'S-9', gross_wt: 32, tare_wt: 8, net_wt: 24 },
    ...{ rate: 500, freight: 12000, advance: 2000, owner: 'Patil Transport', hire: 10500 },
  });
  await company.add('fuel_entries', {
    ...{ truck_id, date: '2027-01-03', pump: 'Highway Fuels' },
    ...{ litres: 80, amount: 7200, mode: 'cash' },
  });
  await company.add('bills', {
    ...{ party_id, date: '2027-01-04', bill_no: 'B-7' },
    ...{ quantity: 46, rate: 500, gross: 23000, deductions: 250, net: 22750 },
  });
  const invoice = await company.add('invoices', {
    ...{
      party_id,
      date: '2027-01-01',
      due_date: '2027-01-04',
      invoice_no: 'INV-104',
      customer_name: 'Deccan Ltd',
    },
    ...{ taxable: 20000, cgst: 500, sgst: 400, igst: 100, total: 21000, paid: 6000 },
  });
  await company.add('receipts', {
    party_id,
    date: '2027-01-05',
    invoice_id: invoice.id,
    amount: 9000,
    mode: 'cash',
  });
  await company.add('vouchers', {
    ...{ voucher_no: 'PV-212', payee: 'Patil Transport', payee_pan: 'AAAPZ0000A', mode: 'cash' },
    ...{ gross: 20000, tds: 300, diesel_deduction: 5000, net: 14800 },
  });
  return company;
}

const TRIP_HEADINGS = 'Date,Truck,Party,Destination,Material,Challan,Slip,Net weight,Rate,Freight';
const TRIP = '2027-01-02,MH 12 AB 1234,Deccan Cement,Pune,Clinker,0012,S-9,24.000,500.0000,12000.00';
const TRIPS_BEHIND = [`Month,${TRIP_HEADINGS}`, `January 2027,${TRIP}`];

// `behind` is the export of the records behind the first summary line, and `folded` that with rows=none.
const EXPORTS = [
  { path: 'trips', lines: [`${TRIP_HEADINGS},Advance`, `${TRIP},2000.00`] },
  {
    path: 'bills',
    lines: [
      'Date,Bill,Party,Quantity,Rate,Gross,Deductions,Net',
      '2027-01-04,B-7,Deccan Cement,46.000,500.0000,23000.00,250.00,22750.00',
    ],
  },
  {
    path: 'invoices',
    lines: [
      'Date,Invoice,Party,Customer,Status,Due date,Taxable value,CGST,SGST,IGST,Total,Paid',
      '2027-01-01,INV-104,Deccan Cement,Deccan Ltd,Billed,2027-01-04,20000.00,500.00,400.00,100.00,21000.00,6000.00',
    ],
  },
  {
    path: 'vouchers',
    lines: [
      'Date,Voucher,Payee,Trucks,Mode,Gross,TDS,Diesel,Net,Check,PAN,TDS %',
      '2027-01-06,PV-212,Patil Transport,,Cash,20000.00,300.00,5000.00,14800.00,Does not add up,AAAPZ0000A,1.5',
    ],
  },
  {
    path: 'vouchers/summary',
    query: { by: 'payee' },
    lines: [
      'Payee,Vouchers,Gross,TDS,Diesel,Net,PAN,TDS %',
      'Patil Transport,1,20000.00,300.00,5000.00,14800.00,AAAPZ0000A,1.5',
    ],
  },
  {
    path: 'vouchers/summary',
    query: { by: 'month' },
    lines: [
      'Month,Vouchers,Gross,TDS,Diesel,Net,TDS %,From,To,Partial',
      'January 2027,1,20000.00,300.00,5000.00,14800.00,1.5,2027-01-01,2027-01-31,No',
    ],
  },
  {
    path: 'vouchers/summary',
    query: { by: 'quarter' },
    lines: [
      'Quarter,Vouchers,Gross,TDS,Diesel,Net,TDS %,From,To,Partial',
      '2026-27 Q4,1,20000.00,300.00,5000.00,14800.00,1.5,2027-01-01,2027-01-31,Yes',
    ],
  },
  {
    path: 'reports/account',
    lines: [
      'Position,Party,Opening,Invoiced,Received,Closing',
      'Owing,Deccan Cement,0.00,21000.00,9000.00,12000.00',
    ],
    behind: [
      'Month,Date,Type,Invoice,Mode,Invoiced,Received,Balance',
      ',2027-01-01,Opening balance,,,,,0.00',
      'January 2027,2027-01-01,Invoice,INV-104,,21000.00,0.00,21000.00',
      'January 2027,2027-01-05,Receipt,INV-104,Cash,0.00,9000.00,12000.00',
      ',2027-01-31,Closing balance,,,,,12000.00',
    ],
  },
  {
    path: 'reports/bill-register',
    lines: [
      'Day,Date,Bill,Party,Quantity,Rate,Gross,Deductions,Net',
      '4 Jan 2027,2027-01-04,B-7,Deccan Cement,46.000,500.0000,23000.00,250.00,22750.00',
    ],
  },
  {
    path: 'reports/cash',
    lines: [
      'Day,Date,Type,Particulars,Reference,Cash in,Cash out,Balance',
      ',2027-01-01,Opening balance,,,,,0.00',
      '3 Jan 2027,2027-01-03,Fuel,Highway Fuels,MH 12 AB 1234,0.00,7200.00,-7200.00',
      '5 Jan 2027,2027-01-05,Receipt,Deccan Cement,INV-104,9000.00,0.00,1800.00',
      '6 Jan 2027,2027-01-06,Voucher,Patil Transport,PV-212,0.00,14800.00,-13000.00',
      ',2027-01-31,Closing balance,,,,,-13000.00',
    ],
  },
  {
    path: 'reports/destination',
    lines: [
      'Destination,Trips,Net weight,Freight,Weighted average rate,Lowest rate,Highest rate',
      'Pune,1,24.000,12000.00,500.00,500.0000,500.0000',
    ],
    behind: TRIPS_BEHIND,
  },
  {
    path: 'reports/diesel',
    lines: [
      'Truck,Pump,Entries,Litres,Amount,Cash,Credit',
      'MH 12 AB 1234,Highway Fuels,1,80.000,7200.00,7200.00,0.00',
    ],
    behind: [
      'Month,Date,Truck,Pump,Mode,Litres,Amount',
      'January 2027,2027-01-03,MH 12 AB 1234,Highway Fuels,Cash,80.000,7200.00',
    ],
  },
  {
    path: 'reports/diesel',
    query: { by: 'pump' },
    lines: [
      'Pump,Truck,Entries,Litres,Amount,Cash,Credit',
      'Highway Fuels,MH 12 AB 1234,1,80.000,7200.00,7200.00,0.00',
    ],
    folded: ['Pump,Entries,Litres,Amount,Cash,Credit', 'Highway Fuels,1,80.000,7200.00,7200.00,0.00'],
  },
  {
    path: 'reports/trip-income',
    lines: ['Month,Day,Trips,Freight', 'January 2027,2 Jan 2027,1,12000.00'],
    behind: TRIPS_BEHIND,
  },
  {
    path: 'reports/loading-slip',
    lines: [
      'Slip,Date,Truck,Party,Destination,Material,Challan,Gross weight,Tare weight,Net weight',
      'S-9,2027-01-02,MH 12 AB 1234,Deccan Cement,Pune,Clinker,0012,32.000,8.000,24.000',
    ],
  },
  {
    path: 'reports/pending-challan',
    lines: [
      'Party,Date,Truck,Destination,Material,Challan,Slip,Net weight,Rate,Freight',
      'Deccan Cement,2027-01-02,MH 12 AB 1234,Pune,Clinker,0012,S-9,24.000,500.0000,12000.00',
    ],
    folded: ['Party,Trips,Net weight,Freight', 'Deccan Cement,1,24.000,12000.00'],
  },
  {
    path: 'reports/outstanding',
    lines: [
      'Party,Invoice,Status,Date,Due date,Days overdue,Total,Paid,Outstanding,On account,Credit notes and overpayments',
      'Deccan Cement,INV-104,Billed,2027-01-01,2027-01-04,2,21000.00,6000.00,15000.00,3000.00,0.00',
    ],
    folded: [
      'Party,Count,Outstanding,Overdue,Not due,1–30 days,31–60 days,61–90 days,Over 90 days,On account,Credit notes and overpayments',
      'Deccan Cement,1,15000.00,15000.00,0.00,15000.00,0.00,0.00,0.00,3000.00,0.00',
    ],
  },
  {
    path: 'reports/transport-summary',
    lines: ['Truck,Trips,Net weight,Freight,Fuel,Fuel %', 'MH 12 AB 1234,1,24.000,12000.00,7200.00,60.0'],
    behind: TRIPS_BEHIND,
  },
  {
    path: 'reports/unpaid-trips',
    lines: [
      'Owner,Date,Truck,Challan,Destination,Net weight,Hire,Advance,To pay,Paid against no trip',
      'Patil Transport,2027-01-02,MH 12 AB 1234,0012,Pune,24.000,10500.00,2000.00,8500.00,20000.00',
    ],
    folded: [
      'Owner,Trips,Net weight,Advance,Hire,To pay,Trips without hire,Paid against no trip',
      'Patil Transport,1,24.000,2000.00,10500.00,8500.00,0,20000.00',
    ],
  },
  {
    path: 'reports/diesel-recovery',
    lines: ['Owner,Opening,Given,Deducted,Not yet deducted', 'Patil Transport,0.00,7200.00,5000.00,2200.00'],
    behind: [
      'Month,Date,Type,Particulars,Reference,Given,Deducted,Balance',
      ',2027-01-01,Opening balance,,,,,0.00',
      'January 2027,2027-01-03,Fuel,Highway Fuels,MH 12 AB 1234,7200.00,0.00,7200.00',
      'January 2027,2027-01-06,Voucher,Patil Transport,PV-212,0.00,5000.00,2200.00',
      ',2027-01-31,Closing balance,,,,,2200.00',
    ],
  },
];

describe('the columns of each export', () => {
  let company;
  before(async () => {
    company = await writeBooks();
  });

  async function check(path, query, lines) {
    assert.deepEqual(await csvLines(company, `/${path}`, query), lines);
    const [{ rows }] = await office.workbook(company, `/${path}`, query);
    assert.ok(rows.some((cells) => cells.join() === lines[0]));
  }

  for (const { path, query, lines, behind, folded } of EXPORTS) {
    test(`${path} ${query?.by ?? ''}`, async () => {
      await check(path, query, lines);
      if (folded) await check(path, { ...query, rows: 'none' }, folded);
      if (behind) await check(path, { drill: rowsOf(await company.get(`/${path}`, query))[0].drill }, behind);
    });
  }
});
