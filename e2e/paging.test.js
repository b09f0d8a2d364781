import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/phone.js';
import { useStage } from './support/stage.js';

const stage = useStage();

/** Cash vouchers of ₹100 to "Payee 1", "Payee 2" and so on, entered in that order on 3 January. */
async function booksWithVouchers(count) {
  const books = await stage.books();
  await stage.server.sql(
    `insert into vouchers (company_id, date, voucher_no, payee, gross, tds, diesel_deduction, net, mode)
     select $1, '2027-01-03', 'PV-' || n, 'Payee ' || n, 100, 0, 0, 100, 'cash' from generate_series(1, $2) n`,
    [books.id, count],
  );
  const move = (number, date) =>
    stage.server.sql('update vouchers set date = $1 where company_id = $2 and payee = $3', [
      date,
      books.id,
      `Payee ${number}`,
    ]);
  return { ...books, move };
}

const payeesShown = async (phone) =>
  (await phone.rows()).flatMap((row) => Number(row.match(/Payee (\d+)/)?.[1]) || []);
const scrollTop = (phone) => phone.list().evaluate((list) => list.scrollTop);
const numbers = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

const MOVES = {
  'a loaded entry moves to a later day': {
    moves: [[7, '2027-01-05']],
    expected: [...numbers(1, 6), ...numbers(8, 120), 7],
  },
  'an entry not yet loaded moves to an earlier day': {
    moves: [[110, '2027-01-01']],
    expected: [110, ...numbers(1, 109), ...numbers(111, 120)],
  },
  'both happen at once': {
    moves: [
      [7, '2027-01-05'],
      [110, '2027-01-01'],
    ],
    expected: [110, ...numbers(1, 6), ...numbers(8, 109), ...numbers(111, 120), 7],
  },
};

for (const [name, { moves, expected }] of Object.entries(MOVES)) {
  test(`the cash book shows each row once when ${name}`, async () => {
    const books = await booksWithVouchers(120);
    // So tall a window draws every row, and asks for each next page by itself.
    const phone = await stage.open(books, { height: 9000 });
    const releaseSecondPage = await phone.hold(/page=2/);
    const releaseThirdPage = await phone.hold(/page=3/);
    await phone.openReport('Cash Report');
    await eventually(async () => assert.deepEqual(await payeesShown(phone), numbers(1, 50)));

    for (const [number, date] of moves) await books.move(number, date);
    releaseSecondPage();
    await eventually(async () => assert.deepEqual(await payeesShown(phone), expected.slice(0, 100)));
    releaseThirdPage();
    await eventually(async () => assert.deepEqual(await payeesShown(phone), expected));
  });
}

test('past 2,000 rows, a list keeps its place through a refresh and a visit to a record', async () => {
  const books = await booksWithVouchers(2130);
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Vouchers');
  for (let oldest = 2130 - 49; oldest > 50; oldest -= 50) {
    await eventually(async () => {
      await phone.scrollTo(1e7);
      assert.ok((await payeesShown(phone)).at(-1) <= oldest);
    });
  }
  await phone.scrollToEnd(/^Payee 1 /);
  const place = await scrollTop(phone);

  async function seeSamePlace(amount) {
    await phone.see(amount);
    assert.deepEqual((await payeesShown(phone)).slice(-3), [3, 2, 1]);
    assert.ok(Math.abs((await scrollTop(phone)) - place) < 200);
  }
  const setAmount = (amount) =>
    stage.server.sql(`update vouchers set gross = $1, net = $1 where company_id = $2 and payee = 'Payee 2'`, [
      amount,
      books.id,
    ]);

  await setAmount(222);
  await phone.tap('Refresh');
  await seeSamePlace('₹222');

  await phone.tapRow('₹222');
  await phone.see('Voucher PV-2');
  await setAmount(333);
  await phone.tap('Back');
  await seeSamePlace('₹333');
});

test('rows that could not be refreshed get no fresh page beneath them', async () => {
  const books = await booksWithVouchers(60);
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Vouchers');
  await phone.see('Payee 60');
  await phone.page.route(/\/vouchers\?/, (route) => route.fulfill({ status: 502 }), { times: 1 });
  await phone.tap('Refresh');
  await phone.see(/^Showing data from/);
  await stage.server.sql(
    `update vouchers set payee = 'Renamed' where company_id = $1 and payee = 'Payee 11'`,
    [books.id],
  );
  await phone.scrollToEnd(/^Payee 11 /);
  await phone.tap('Retry');
  await phone.see('Renamed');
  await phone.scrollToEnd(/^Payee 1 /);
});
