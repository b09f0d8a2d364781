import assert from 'node:assert/strict';
import { test } from 'node:test';
import { printedBy } from './support/printing.js';
import { useStage } from './support/stage.js';

const stage = useStage();

async function openOutstanding(fill) {
  const books = await stage.books();
  await fill(books);
  const phone = await stage.open(books);
  await phone.openReport('Outstanding Report');
  return phone;
}

async function reminderOf(phone, party = 'Shree Logistics') {
  await phone.tap(`Remind ${party}`);
  return phone.page.getByTestId('reminder').innerText();
}

const numbered = (count) => Array.from({ length: count }, (unused, index) => `INV-${101 + index}`);

async function unpaidInvoices(books, count) {
  for (const number of numbered(count)) await books.invoice({ invoice_no: number, total: 1000 });
}

test('a reminder for 22 invoices has all 22, in its text and its PDF, whatever the search', async () => {
  const phone = await openOutstanding((books) => unpaidInvoices(books, 22));
  await phone.search('INV-105');
  await phone.seeRows(/^INV-105 /);
  const text = await reminderOf(phone);
  assert.deepEqual(text.match(/INV-\d+/g), numbered(22));
  assert.match(text, /Please arrange payment of ₹22,000/);
  assert.deepEqual((await printedBy(phone, 'Share PDF')).text.match(/INV-\d+/g), numbered(22));
});

test('a reminder that is too long for a message goes whole as a PDF', async () => {
  const phone = await openOutstanding((books) => unpaidInvoices(books, 61));
  await phone.tap('Remind Shree Logistics');
  await phone.see(/^61 invoices are too many for a message/);
  assert.deepEqual((await printedBy(phone, 'Share PDF')).text.match(/INV-\d+/g), numbered(61));
});

test('a reminder asks for nothing when a credit note and money on account cover the debt', async () => {
  const phone = await openOutstanding(async (books) => {
    await books.invoice({ total: 10000 });
    await books.invoice({ invoice_no: 'CN-1', total: -4000 });
    await books.receipt({ amount: 6000 });
  });
  await phone.see(/Credit notes and overpayments, not set off: ₹4,000/);
  const csv = await phone.download('Share or export', 'Share CSV');
  assert.match(
    csv.text,
    /Outstanding,On account,Credit notes and overpayments\r?\n.*,10000.00,6000.00,4000.00/,
  );

  const text = await reminderOf(phone);
  assert.match(text, /received ₹6,000 on account.*₹4,000 to your credit.*no payment is needed/s);
  assert.doesNotMatch(text, /arrange payment/);
});

test('a reminder counts neither a receipt nor an invoice that is dated next week', async () => {
  const phone = await openOutstanding(async (books) => {
    await books.invoice({ total: 10000 });
    await books.invoice({ invoice_no: 'INV-105', total: 7000, date: '2027-01-13' });
    await books.receipt({ amount: 5000, date: '2027-01-13' });
  });
  await phone.seeGroups(/^Shree Logistics ₹17,000$/);
  const text = await reminderOf(phone);
  assert.match(text, /Please arrange payment of ₹10,000 by the due date above/);
  assert.doesNotMatch(text, /INV-105|on account/);
});

async function openDebtorWith(contact) {
  const phone = await openOutstanding(async (books) => {
    const { party_id: id } = await books.invoice();
    await stage.server.sql('update parties set contact = $1 where id = $2', [contact, id]);
  });
  const devtools = await phone.page.context().newCDPSession(phone.page);
  await devtools.send('Page.enable');
  const dialled = new Promise((resolve) =>
    devtools.once('Page.frameRequestedNavigation', ({ url }) => resolve(url)),
  );
  return { phone, dialled };
}

for (const contact of ['Desk 98220 33333 (2nd floor)', 'Pune 411019, Mob 98220 33333']) {
  test(`the call button dials the phone number in “${contact}”`, async () => {
    const { phone, dialled } = await openDebtorWith(contact);
    await phone.tap('Call Shree Logistics');
    assert.equal(await dialled, 'tel:9822033333');
  });
}

test('the call button offers both of two numbers', async () => {
  const { phone, dialled } = await openDebtorWith('98220 33333 / 98220 44444');
  await phone.tap('Call Shree Logistics');
  await phone.control('Call 9822033333').waitFor();
  await phone.tap('Call 9822044444');
  assert.equal(await dialled, 'tel:9822044444');
});

test('a debtor’s page leads to a ledger, which says why it closes at another amount', async () => {
  const phone = await openOutstanding(async (books) => {
    await books.invoice({ date: '2026-03-10', total: 10000 });
    await books.receipt({ amount: 4000 });
  });
  await phone.tap(/^Open Shree Logistics/);
  await phone.see('Received on account, not set off: ₹4,000');
  await phone.tap('Ledger of Shree Logistics');
  await phone.seeTotals({ 'Closing balance': '₹6,000 Dr', Opening: '₹10,000 Dr' });
  await phone.seeRows(
    /^Outstanding Report shows ₹10,000 .*: ₹4,000$/,
    /^Opening/,
    /^Receipt on account/,
    /^Closing/,
  );
});
