import { fireEvent, screen } from '@testing-library/react-native';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { eventually, pickSegment, see, tap } from './phone';

// Each list, some text of a row, and of the record that it opens.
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

export const search = (hint, words) =>
  fireEvent.changeText(screen.getAllByPlaceholderText(hint).at(-1), words);

async function dashboard() {
  await see('Trips per month');
  await see('Compared with 1 – 6 Dec 2026');
  await tap('To pay truck owners');
  await see('Patil Transport');
  await tap('Back', 'Check the books');
  await see('8 checks found nothing');
  await tap('Back', 'Compare companies');
  await see('₹7,500');
  await tap('Back', 'Find');
  search('Name, number or amount', '4471');
  await tap('₹12,000');
  await see('Trip 4471');
  await tap('Back', 'Back');
}

async function transactions() {
  await tap('Transactions');
  for (const [list, row, detail] of RECORDS) {
    await pickSegment(list);
    await tap(row);
    await see(detail);
    await tap('Back');
  }
  await tap('Periods', 'By quarter', '2026-27 Q4');
  await see(/^PV-212/);

  await tap('Back', 'Payees');
  await see(/^1 voucher/);
  await tap('Patil Transport');
  await see('Given to their trucks');
  Print.printToFileAsync.mockResolvedValue({ base64: btoa('%PDF') });
  await tap('Share statement');
  await eventually(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  await tap('Given to their trucks');
  await see(/Highway Fuels/);
  await tap('Back', 'Back');
}

async function reports() {
  await tap('Reports');
  for (const [report, row, behind] of REPORTS) {
    await tap(report);
    await see(/Updated/);
    await tap(row);
    await see(behind);
    await tap('Back', 'Back');
  }
  await tap('Cash Report', 'Highway Fuels');
  await see('50 L');
  await tap('Back');
}

/** Goes from the dashboard through every screen, on the books of e2e/support/phoneServer.js, and signs out. */
export async function walkEveryScreen() {
  await dashboard();
  await transactions();
  await reports();
  await tap('Organisation');
  await see('27AAAAA0000A1Z5');
  await tap('Sign out');
}
