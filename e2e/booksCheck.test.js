import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useStage } from './support/stage.js';

const stage = useStage();
const PLAIN = { tds: 0, diesel_deduction: 0 };

async function openCheck(books) {
  const phone = await stage.open(books);
  await phone.tapRow('Books check');
  return phone;
}

// Each check, a fault that only it finds, the rows that it shows, and what its first row opens.
const FAULTS = {
  'Does not add up': {
    async plant(books) {
      await books.voucher({ net: 14900 });
      const bill = await books.bill({ date: '2026-10-09', gross: 30000, net: 29750 });
      await books.billTrip(bill, await books.trip({ freight: 23000, bill_id: bill.id }));
    },
    rows: [
      /Patil Transport ₹14,900 Voucher PV-212 · 6 Jan 2027 Net ₹100 over/,
      /Bill B-7 · 9 Oct 2026 Its trips make ₹23,000/,
    ],
    opens: 'Voucher PV-212',
  },
  'Possibly paid twice': {
    async plant(books) {
      await books.trip({ voucher_id: (await books.voucher()).id });
      await books.voucher();
    },
    rows: [/₹14,800 .* Pays (no|1) trip$/, /₹14,800 .* Pays (no|1) trip$/],
    opens: 'Voucher PV-212',
  },
  'Trips possibly entered twice': {
    async plant(books) {
      await books.trip();
      await books.trip();
    },
    rows: [/Challan C-1 · 6 Jan 2027 Entered 2 times$/, /Entered 2 times$/],
    opens: 'Trip C-1',
  },
  'Over ₹35,000 in cash in a day': {
    async plant(books) {
      await books.voucher({ ...PLAIN, mode: 'cash', gross: 20000, net: 20000 });
      await books.voucher({ ...PLAIN, mode: 'cash', gross: 15001, net: 15001 });
    },
    rows: [/₹35,001 that day$/, /₹35,001 that day$/],
    opens: 'Voucher PV-212',
  },
  'Trip and bill disagree': {
    plant: async (books) => books.billTrip(await books.bill(), await books.trip()),
    rows: [/Marked unbilled · listed on B-7$/],
    opens: 'Trip C-1',
  },
  'Unlikely dates': {
    async plant(books) {
      await books.fuel({ date: '2028-01-06' });
      await books.receipt({ date: '2027-01-07', amount: 500 });
      await books.voucher({ date: '0026-12-30' });
    },
    rows: [
      /Fuel entry · 6 Jan 2028 After today$/,
      /₹500 Receipt · 7 Jan 2027 After today$/,
      /30 Dec 0026 Before 2000$/,
    ],
    opens: '50 L',
  },
  'One truck under two numbers': {
    async plant(books) {
      await books.trip({ truck: 'MH 12 AB 1234', date: '2025-05-01' });
      await books.trip({ truck: 'mh12-ab-1234', date: '2025-05-02' });
    },
    rows: [
      /^MH 12 AB 1234 Also written mh12-ab-1234 1 trip$/,
      /^mh12-ab-1234 Also written MH 12 AB 1234 1 trip$/,
    ],
    opens: /^1 trip\b/,
  },
  'Marked paid without a receipt': {
    async plant(books) {
      await books.invoice({ total: 50000, paid: 50000 });
      await books.receipt({ amount: 49000 });
    },
    rows: [/^Shree Logistics ₹1,000 Marked paid ₹50,000 · receipts ₹49,000$/],
    opens: 'Marked paid without a receipt, often TDS: ₹1,000',
  },
};

for (const [title, { plant, rows, opens }] of Object.entries(FAULTS)) {
  test(`“${title}” says what looks wrong, and opens its records`, async () => {
    const books = await stage.books();
    await plant(books);
    const phone = await openCheck(books);
    await phone.seeTotals({ 'To look at': String(rows.length), 'Checks passed': '7 of 8' });
    await phone.seeGroups(new RegExp(`^${title} ${rows.length} .{40,}\\.$`));
    await phone.seeRows(...rows);
    await phone.tapRow(/./);
    await phone.see(opens);
  });
}

test('each spelling of a truck opens the records that it has, however old', async () => {
  const books = await stage.books();
  await books.trip({ truck: 'MH 1 A 1', date: '2022-01-01', freight: 7500 });
  await books.fuel({ truck: 'MH-1-A-1', date: '2021-06-01' });
  await stage.server.sql("insert into trucks (company_id, reg_no) values ($1, 'MH1A1')", [books.id]);
  const phone = await openCheck(books);
  await phone.seeRows(/^MH 1 A 1 .* 1 trip$/, /^MH-1-A-1 .* Diesel only$/, /^MH1A1 .* Never used$/);
  await phone.tapRow('1 trip');
  await phone.seeRows(/₹7,500/);
  await phone.tap('Back');
  await phone.tapRow('Diesel only');
  await phone.seeRows(/Highway Fuels ₹4,600/);
});

test('payments that may have gone twice come before other findings', async () => {
  const books = await stage.books();
  await books.voucher({ net: 14900 });
  await books.voucher({ net: 14900 });
  const phone = await openCheck(books);
  await phone.seeGroups(/^Possibly paid twice 2 /, /^Does not add up 2 /);
});

test('a heading counts its own rows when the books change after the check', async () => {
  const books = await stage.books();
  await books.voucher();
  const copy = await books.voucher();
  const phone = await stage.open(books);
  const release = await phone.hold(/checks\/repeated_voucher/);
  await Promise.all([phone.page.waitForRequest(/checks\/repeated_voucher/), phone.tapRow('Books check')]);
  await stage.server.sql('delete from vouchers where id = $1', [copy.id]);
  release();
  await phone.seeGroups(/^Possibly paid twice 0 No voucher looks like a copy of another\.$/);
});

test('a period with nothing wrong says what was checked', async () => {
  const books = await stage.books();
  await books.voucher({ net: 14900 });
  const phone = await openCheck(books);
  await phone.pickRange('Last financial year');
  await phone.seeTotals({ 'To look at': '0', 'Checks passed': '8 of 8' });
  await phone.tap('8 checks found nothing');
  await phone.see(/The lower limit for other expenses is not checked\.$/);
});

test('when this year is clean, the dashboard still leads to another year’s findings', async () => {
  const books = await stage.books();
  await books.voucher({ date: '2026-03-31', net: 14900 });
  const phone = await stage.open(books);
  await phone.tap('Check the books');
  await phone.seeTotals({ 'To look at': '0' });
  await phone.pickRange('Last financial year');
  await phone.seeRows(/31 Mar 2026 Net ₹100 over$/);
});

test('a check with many findings shows the first few, and opens them all', async () => {
  const books = await stage.books();
  for (let number = 1; number <= 60; number++) await books.voucher({ payee: `Payee ${number}`, net: 14900 });
  const phone = await openCheck(books);
  await phone.see('Payee 60');
  assert.equal((await phone.rows()).length, 7);
  await phone.tap('Show all 60');
  await phone.scrollToEnd(/^Payee 1 /);
});

test('a ledger says why it differs from the party’s outstanding, and only then', async () => {
  const books = await stage.books();
  await books.invoice({ total: 10000 });
  const phone = await stage.open(books);
  await phone.openReport('Account');
  await Promise.all([phone.page.waitForResponse(/reconciliation/), phone.tapRow('Shree Logistics')]);
  await phone.see(/INV-104/);
  await phone.seeNo(/^Outstanding Report shows/);

  await books.receipt({ amount: 6000 });
  await books.invoice({ invoice_no: 'CN-1', total: -1500 });
  await books.invoice({ invoice_no: 'INV-105', date: '2027-02-02', total: 7000 });
  await phone.tap('Refresh');
  await phone.tapRow('Outstanding Report shows');
  await phone.see('Invoiced after these dates');
  assert.match(
    (await phone.rows())[0],
    /Closing balance ₹2,500 Invoiced after these dates \+₹7,000 Received, but marked on no invoice \+₹6,000 Credit notes and overpayments \+₹1,500 Outstanding ₹17,000$/,
  );
});

test('a ledger that could not be held against the outstanding says so', async () => {
  const books = await stage.books();
  await books.invoice();
  const phone = await stage.open(books);
  await phone.page.route(/reconciliation/, (route) => route.fulfill({ status: 502 }));
  await phone.openReport('Account');
  await phone.tapRow('Shree Logistics');
  await phone.see('Could not compare with the Outstanding Report');
});
