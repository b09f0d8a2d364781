import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { eventually, openRecord, see, signIn, tap } from '../../../test/phone';

const PDF_BYTES = '%PDF-1.4';

async function sharedFile() {
  await eventually(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  return new File(Sharing.shareAsync.mock.lastCall[0]);
}

beforeEach(async () => {
  Print.printToFileAsync.mockResolvedValue({ base64: btoa(PDF_BYTES) });
  Linking.canOpenURL.mockResolvedValue(true);
  Clipboard.setStringAsync.mockResolvedValue(true);
  await signIn();
});

test('8. Invoice PDF', async () => {
  await openRecord('Invoices', /INV-104/);
  await tap('Save PDF');
  const file = await sharedFile();
  expect(file.name).toBe('INV-104.pdf');
  expect(await file.text()).toBe(PDF_BYTES);
  expect(Sharing.shareAsync.mock.lastCall[1].mimeType).toBe('application/pdf');
  const { html, width, height } = Print.printToFileAsync.mock.lastCall[0];
  expect([width, height]).toEqual([595, 842]);
  expect(html).toMatch(
    /Freight Pune to Nashik.*₹12,000.00.*Freight Pune to Satara.*CGST.*₹500.00.*SGST.*₹500.00/s,
  );

  await tap('Back', 'Organisation', 'Sign out');
  await eventually(() => expect(file.exists).toBe(false));
});

test('12. Help email', async () => {
  await tap('Organisation', 'Email support');
  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:help@example.com');
  await tap('Call support');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:02055500199');
  expect(screen.queryByText('Copy the contact')).toBeNull();

  Linking.canOpenURL.mockResolvedValueOnce(false).mockRejectedValueOnce(new Error('Scheme not listed'));
  await tap('Email support', 'Copy');
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('help@example.com');
  await tap('Close', 'Call support', 'Copy');
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('020 5550 0199');
});

test('a cancelled print is silent, and a failed one says so', async () => {
  await openRecord('Vouchers', 'Patil Transport');
  Print.printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Cancelled'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await tap('Print');
  await eventually(() => expect(Print.printAsync).toHaveBeenCalledTimes(1));
  await eventually(() => expect(screen.getByLabelText('Print')).not.toBeBusy());
  expect(screen.queryByText('Could not create PDF')).toBeNull();

  Print.printToFileAsync.mockRejectedValueOnce(new Error('Disk full'));
  await tap('Share payment advice');
  await see('Could not create PDF');
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

test("a payee's statement goes from their voucher to the share sheet", async () => {
  await openRecord('Vouchers', 'Patil Transport');
  await tap(/Dues and statement/, 'Share statement');
  expect((await sharedFile()).name).toMatch(/^Sahyadri-Roadlines-Payee-statement-Patil-Transport-.*\.pdf$/);
  expect(Print.printToFileAsync.mock.lastCall[0].html).toMatch(/PV-212.*₹14,800.00/s);
});

test("a report's PDF numbers its own pages, which iOS would not", async () => {
  await tap('Reports', 'Outstanding Report');
  await see('10 days overdue');
  await tap('Share or export', 'Share PDF');
  expect((await sharedFile()).name).toMatch(/^Sahyadri-Roadlines-Outstanding-Report-2027-01-06-\w{5}\.pdf$/);
  const { html, margins } = Print.printToFileAsync.mock.lastCall[0];
  expect(html).toMatch(/Shree Logistics.*INV-104.*₹21,000.00.*On account ₹5,000.00.*Page 1 of 1/s);
  expect(margins).toEqual({ top: 34, right: 34, bottom: 34, left: 34 });
});

test('a debtor is called on the dialer, and reminded through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await tap('Reports', 'Outstanding Report', 'Call Shree Logistics');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:9876543210');

  await tap('Remind Shree Logistics', 'Send reminder');
  expect(share.mock.lastCall[0].message).toMatch(
    /₹21,000 outstanding.*₹5,000 on account.*payment of ₹16,000/s,
  );
});
