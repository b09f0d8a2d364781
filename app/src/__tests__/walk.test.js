import { pickSegment, see, signIn, tap } from '../../test/phone';

const RECORDS = [
  ['Trips', '₹10,000', 'Paying voucher'],
  ['Bills', '₹9,750', 'Trips · 1'],
  ['Invoices', '₹21,000', 'Line items · 2'],
  ['Vouchers', 'Patil Transport', 'Trips paid · 2'],
];

// Each report, some text of a row, and what a tap on it leads to.
const REPORTS = [
  ['Account', 'Shree Logistics', 'Receipt on account'],
  ['Bill Register', '₹9,750', 'Bill B-7'],
  ['Destination Report', 'Nashik', 'Destination Report · Nashik'],
  ['Diesel Report', 'Highway Fuels', 'Diesel Report · MH 12 AB 1234 · Highway Fuels'],
  ['Trip Income Report', '6 Jan 2027', 'Trip Income Report · 6 Jan 2027'],
  ['Loading Slip Report', 'S-1 · MH 12 AB 1234', 'Trip C-1'],
  ['Pending Challan List', '₹12,000', 'Trip 4471'],
  ['Outstanding Report', '10 days overdue', 'Invoice INV-104'],
  ['Transport Summary', 'MH 12 AB 1234', 'Transport Summary · MH 12 AB 1234'],
];

test('a walk from sign-in through every screen', async () => {
  await signIn();
  await see('Trips per month');

  await tap('Transactions');
  for (const [list, row, detail] of RECORDS) {
    await pickSegment(list);
    await tap(row);
    await see(detail);
    await tap('Back');
  }
  await tap('By quarter', '2026-27 Q4');
  await see(/^PV-212/);
  await tap('Back', 'Reports');

  for (const [report, row, behind] of REPORTS) {
    await tap(report);
    await see(/Updated/);
    await tap(row);
    await see(behind);
    await tap('Back', 'Back');
  }
  await tap('Cash Report', 'Highway Fuels');
  await see('50 L');

  await tap('Back', 'Organisation');
  await see('27AAAAA0000A1Z5');
  await tap('Sign out');
  expect(await see('Email or phone number')).toBeOnTheScreen();
});
