import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/phone.js';
import { useStage } from './support/stage.js';

const stage = useStage();
const fail = (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Busy' } });

/** Six days of January, the same days of December, and a trip of 7 December that is no part of either. */
async function twoMonthsOfBooks() {
  const books = await stage.books();
  await books.trip({ freight: 10000, driver: 'Ramesh' });
  await books.trip({ freight: 12400, driver: 'Ramesh', truck: 'KA 22 C 4410', challan_no: 'C-2' });
  await books.trip({ freight: 0, driver: 'Ramesh', truck: '', challan_no: 'C-3' });
  await books.fuel({ amount: 4600 });
  await books.fuel({ amount: 400 });
  await books.voucher();
  await books.bill();

  await books.trip({ date: '2026-12-01', freight: 8000, driver: 'Ramesh' });
  await books.trip({ date: '2026-12-06', freight: 12000, driver: 'Suresh', truck: 'KA 22 C 4410' });
  await books.trip({ date: '2026-12-07', freight: 99000 });
  await books.voucher({ date: '2026-12-03', gross: 23700, net: 18500 });
  await books.bill({ date: '2026-12-03', gross: 10001, net: 9751 });
  return books;
}

/** A figure's change as a screen reader gives it. */
async function changeOf(phone, field) {
  const change = phone.shown(phone.page.getByTestId(`change:${field}`));
  return change.evaluate((node) =>
    [...node.children].map((child) => child.ariaLabel ?? child.innerText).join(' '),
  );
}

test('each figure shows its change against the same days of last month', async () => {
  const phone = await stage.open(await twoMonthsOfBooks());
  await phone.see(/^Compared with 1 – 6 Dec/);
  const expected = {
    trip_income: 'Up 12% from ₹20,000',
    trip_count: 'Up 1',
    fuel_spend: 'Up from ₹0',
    fuel_entry_count: 'Up 2',
    voucher_total: 'Down 20% from ₹18,500',
    bill_total: 'Down <1% from ₹9,751',
    trucks_used: 'Same',
    drivers: 'Down 1',
  };
  for (const [field, change] of Object.entries(expected)) assert.equal(await changeOf(phone, field), change);

  await phone.tap('Financial year');
  await phone.see('Compared with 1 Apr 2025 – 6 Jan 2026');
  await eventually(async () => assert.equal(await changeOf(phone, 'trip_count'), 'Up 6'));
});

test('records dated after today count in a figure, but not in its change', async () => {
  const books = await twoMonthsOfBooks();
  await books.trip({ date: '2027-01-20', freight: 50000 });
  const phone = await stage.open(books);
  await phone.seeTotals({ 'Trip income': '₹72,400', Trips: '4' });
  await phone.see('The changes leave out records dated after today.');
  await eventually(async () => assert.equal(await changeOf(phone, 'trip_income'), 'Up 12% as of today'));
  assert.equal(await changeOf(phone, 'trip_count'), 'Up 1 as of today');
  assert.equal(await changeOf(phone, 'voucher_total'), 'Down 20% from ₹18,500');
});

test('a long change under the trips does not break the income across two lines', async () => {
  const books = await twoMonthsOfBooks();
  await books.trip({ date: '2027-01-20', freight: '9132403.40' });
  const phone = await stage.open(books, { width: 320, height: 640 });
  await phone.see('1 as of today');
  const lines = await phone
    .text('₹91,54,803.40')
    .first()
    .evaluate((node) => {
      const range = node.ownerDocument.createRange();
      range.selectNodeContents(node);
      return range.getClientRects().length;
    });
  assert.equal(lines, 1);
});

test('books that begin part way through the earlier period say so', async () => {
  const books = await twoMonthsOfBooks();
  await books.trip({ date: '2025-11-07' });
  const phone = await stage.open(books);
  await phone.tap('Financial year');
  await phone.see('The earlier period is incomplete: the first trip is dated 7 Nov 2025.');

  await books.trip({ date: '2025-04-03' });
  await phone.tap('Refresh');
  await phone.seeNo(/^The earlier period is incomplete/);
});

test('on a narrow tile, a change with a long earlier amount keeps to its percentage', async () => {
  const books = await stage.books();
  await books.fuel({ amount: 50000 });
  await books.fuel({ date: '2026-12-02', amount: '200000.50' });
  const phone = await stage.open(books, { width: 360, height: 640 });
  assert.equal(await changeOf(phone, 'fuel_spend'), 'Down 75%');
});

test('fresh figures are not held against earlier ones that could not be refreshed', async () => {
  const phone = await stage.open(await twoMonthsOfBooks());
  await phone.see('12% from ₹20,000');
  await phone.page.route(/dashboard\?from=2026-12-01/, fail);
  await phone.tap('Refresh');
  await phone.see(/^Could not compare with 1 – 6 Dec/);
  await phone.seeNo('12% from ₹20,000');
  await phone.seeTotals({ 'Trip income': '₹22,400' });
});

test('choosing Custom and cancelling leaves the earlier period selected', async () => {
  const phone = await stage.open(await twoMonthsOfBooks());
  await phone.tap('Financial year', 'Custom', 'Close');
  await phone.seeNo('Date range');
  assert.equal(await phone.control(/^Date range, /).count(), 0);
  assert.match(phone.page.url(), /period=thisYear$/);
  await phone.seeTotals({ 'Trip income': '₹1,41,400' });
});

// Each tile, its figure from 2 December to 6 January, and how the screen behind it gives that figure.
const TILES = [
  ['Trip income', '₹1,33,400', 'Trip Income Report', '₹1,33,400'],
  ['Trips', '5', 'Trips', /^5 trips/],
  ['Fuel spend', '₹5,000', 'Diesel Report', '₹5,000'],
  ['Fuel entries', '2', 'Diesel Report', /\b2 entries/],
  ['Voucher total', '₹33,300', 'Vouchers', '₹33,300'],
  ['Bill total', '₹19,501', 'Bill Register', '₹19,501'],
  ['Trucks used', '2', 'Transport Summary', /^2 trucks/],
  ['Drivers', '2', 'Trips', /^5 trips/],
];

test('every tile opens what is behind it, for the same dates and with the same total', async () => {
  const phone = await stage.open(await twoMonthsOfBooks());
  await phone.tap('Custom');
  await phone.enterDates('2026-12-02', '2027-01-06');
  for (const [tile, figure, title, total] of TILES) {
    await phone.seeTotals({ [tile]: figure });
    await phone.tap(new RegExp(`^${tile} ${figure}`));
    await phone.page.getByRole('heading', { name: title, exact: true }).waitFor();
    await phone.see(total);
    assert.match(phone.page.url(), /from=2026-12-02&to=2027-01-06/);
    await phone.tap('Back');
  }
});

test('the chart marks the current month as unfinished, and gives a month’s count on a tap', async () => {
  const phone = await stage.open(await twoMonthsOfBooks());
  await phone.see('January 2027: 3 so far');
  const chart = phone.page.getByRole('img', { name: /^Trips per month/ });
  await eventually(async () => assert.equal(await chart.locator('path[stroke-dasharray]').count(), 1));

  await chart.scrollIntoViewIfNeeded();
  const dots = await chart
    .locator('circle')
    .evaluateAll((nodes) => nodes.map((node) => node.getBoundingClientRect().toJSON()));
  const january = Math.max(...dots.map(({ x }) => x));
  const december = dots.filter(({ x }) => x < january - 10).sort((a, b) => b.x - a.x)[0];
  await phone.page.mouse.click(december.x + 3, december.y + 3);
  await phone.see('December 2026: 3');
});

async function booksThatNeedAttention() {
  const books = await stage.books();
  await books.invoice({ date: '2026-11-01', due_date: '2026-12-01', total: 50000, paid: 20000 });
  await books.invoice({ invoice_no: 'INV-105', total: 7000 });
  await books.trip({ date: '2025-02-01', owner: 'Patil Transport', hire: 9000, advance: 1000 });
  await books.trip({ freight: 7500, owner: 'Patil Transport', advance: 500 });
  await books.voucher({ date: '2026-04-02', payee: 'Khan Roadways', net: 14900 });
  await books.voucher({ date: '2026-03-31', payee: 'Khan Roadways', net: 15900 });
  return books;
}

const ATTENTION_ROWS = [
  /^Overdue ₹30,000 1 invoice$/,
  /^Not yet billed ₹17,500 2 trips$/,
  /^To pay truck owners ₹8,000 2 trips, 1 without a hire$/,
  /^Books check 1 to look at This financial year$/,
];

test('each row of Needs attention opens its screen, which has the same figure', async () => {
  const phone = await stage.open(await booksThatNeedAttention());
  await phone.seeRows(...ATTENTION_ROWS);
  const screens = {
    Overdue: /₹30,000/,
    'Not yet billed': /₹17,500/,
    'To pay truck owners': /₹8,000/,
    'Books check': /^To look at\s1\s/,
  };
  for (const [row, figure] of Object.entries(screens)) {
    await phone.tapRow(row);
    await phone.control('Back').waitFor();
    await eventually(async () =>
      assert.match(await phone.shown(phone.page.getByTestId('totals')).innerText(), figure),
    );
    await phone.tap('Back');
  }
});

test('a row with nothing to say is left out, and books with no hire never have ₹0 to pay', async () => {
  const books = await stage.books();
  await books.invoice();
  const phone = await stage.open(books);
  await phone.see('Check the books');
  await phone.page.waitForLoadState('networkidle');
  await phone.seeNo('Needs attention');

  await books.trip({ freight: 0, owner: 'Patil Transport' });
  await phone.tap('Refresh');
  await phone.seeRows(
    /^Not yet billed 1 trip$/,
    /^To pay truck owners 1 trip, 1 without a hire$/,
    /^Check the books$/,
  );
});

test('the rows are asked for after the eight figures, never delay them, and say when they fail', async () => {
  const books = await booksThatNeedAttention();
  const phone = await stage.visit();
  const ROWS = /\/reports\/|\/checks/;
  const asked = [];
  phone.page.on('request', (request) => ROWS.test(request.url()) && asked.push(request.url()));
  const releaseFigures = await phone.hold(/\/companies.*dashboard/);
  const releaseRows = await phone.hold(ROWS);
  await phone.page.route(/pending-challan/, fail);
  await phone.signIn(await stage.account(books));
  await phone.seeTotals({ 'Trip income': '—' });
  assert.deepEqual(asked, []);

  releaseFigures();
  await phone.seeTotals({ 'Trip income': '₹7,500' });
  await phone.seeRows(/^Not yet billed Could not load$/);
  releaseRows();
  await phone.seeRows(...ATTENTION_ROWS.with(1, /^Not yet billed Could not load$/));

  await phone.page.unroute(/pending-challan/);
  await phone.page.route(/outstanding/, fail);
  await phone.tap('Refresh');
  await phone.seeRows(...ATTENTION_ROWS.with(0, /^Overdue ₹30,000 1 invoice Not refreshed since 12:0\d pm$/));
});

test('the count of findings stays in view when it cannot be refreshed', async () => {
  const phone = await stage.open(await booksThatNeedAttention());
  await phone.seeRows(...ATTENTION_ROWS);
  await phone.page.route(/\/checks/, fail);
  await phone.tap('Refresh');
  await phone.seeRows(
    ...ATTENTION_ROWS.with(3, /^Books check 1 to look at .* Not refreshed since 12:0\d pm$/),
  );
});

test('a failure of the whole dashboard is told once, and not again on every row', async () => {
  const phone = await stage.open(await booksThatNeedAttention());
  await phone.seeRows(...ATTENTION_ROWS);
  await phone.page.route(/\/companies/, fail);
  await Promise.all([phone.page.waitForResponse(/\/checks/), phone.tap('Refresh')]);
  await phone.see(/^Showing data from/);
  await phone.settle();
  await phone.seeRows(...ATTENTION_ROWS);
});

test('Needs attention stays when a period’s figures cannot be loaded', async () => {
  const phone = await stage.open(await booksThatNeedAttention());
  await phone.page.route(/\/companies.*dashboard/, fail);
  await phone.tap('Financial year');
  await phone.seeTotals({ 'Trip income': '—' });
  await phone.seeRows(...ATTENTION_ROWS);
});
