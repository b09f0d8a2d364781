import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/phone.js';
import { useStage } from './support/stage.js';

const stage = useStage();
const A_VOUCHER = /\/vouchers\/[0-9a-f-]{36}$/;

/** Vouchers of ₹100 to "Payee 1", "Payee 2" and so on, and the replies for single vouchers that the app gets. */
async function openBooksWithVouchers(count, options) {
  const books = await stage.books();
  await stage.server.sql(
    `insert into vouchers (company_id, date, voucher_no, payee, gross, tds, diesel_deduction, net, mode)
     select $1, '2027-01-03', 'PV-' || n, 'Payee ' || n, 100, 0, 0, 100, 'bank' from generate_series(1, $2) n`,
    [books.id, count],
  );
  const phone = await stage.open(books, options);
  const read = [];
  phone.page.on('requestfinished', (request) => A_VOUCHER.test(request.url()) && read.push(request.url()));
  return { books, phone, read };
}

test('a voucher that was read ahead opens at once with its time, and is then brought up to date', async () => {
  const { books, phone, read } = await openBooksWithVouchers(1);
  await phone.tap('Transactions', 'Vouchers');
  await eventually(() => assert.equal(read.length, 1));
  assert.doesNotMatch(await phone.storage(), /mismatches/, 'Only what the user has seen is stored');

  await stage.server.sql('update vouchers set gross = 250, net = 250 where company_id = $1', [books.id]);
  await phone.page.clock.fastForward('02:00');
  const release = await phone.hold(A_VOUCHER);
  await phone.tapRow('Payee 1');
  await phone.seeTotals({ 'Net paid': '₹100' });
  await phone.see(/Updated 12:00 pm/);
  await phone.shown(phone.page.getByRole('progressbar')).waitFor();

  release();
  await phone.seeTotals({ 'Net paid': '₹250' });
  await phone.see(/Updated 12:02 pm/);
});

test('only the rows in view are read ahead, and each once', async () => {
  const { phone, read } = await openBooksWithVouchers(50, { height: 640 });
  await phone.tap('Transactions', 'Vouchers');
  await phone.see('Payee 50');
  const inView = (await phone.rowsInView()).length;
  await eventually(() => assert.ok(read.length >= inView));

  await phone.tap('Reports', 'Transactions');
  await phone.rest();
  assert.ok(read.length <= inView + 1, `${read.length} were read for ${inView} whole rows`);
  assert.equal(new Set(read).size, read.length);
});

test('no more than 200 replies are read ahead, however many rows come into view', async () => {
  // So tall a window has every row in view.
  const { phone, read } = await openBooksWithVouchers(230, { height: 16000 });
  await phone.tap('Transactions', 'Vouchers');
  await phone.see('Payee 1');
  await eventually(() => assert.ok(read.length >= 180));
  await phone.rest();
  assert.ok(read.length <= 200, `${read.length} were read`);
});

test('nothing is read ahead in a browser that is set to save data', async () => {
  const { phone, read } = await openBooksWithVouchers(3);
  await phone.page.evaluate(() => Object.defineProperty(navigator.connection, 'saveData', { value: true }));
  await phone.tap('Transactions', 'Vouchers');
  await phone.see('Payee 2');
  await phone.rest();
  await phone.tapRow('Payee 2');
  await phone.seeTotals({ 'Net paid': '₹100' });
  await eventually(() => assert.equal(read.length, 1));
});
