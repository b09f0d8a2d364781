import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useStage } from './support/stage.js';

const stage = useStage();
const API = /\/companies/;

async function openWithTrip(trip, options) {
  const books = await stage.books();
  await books.trip(trip);
  return { books, phone: await stage.open(books, options) };
}

test('the app opens offline with its cached figures, dated when they are not today’s', async () => {
  const { phone } = await openWithTrip();
  await phone.page.route(API, (route) => route.abort());
  await phone.page.clock.setSystemTime(new Date('2027-01-08T04:00:00Z'));
  await phone.page.reload();
  await phone.seeTotals({ 'Trip income': '₹10,000' });
  await phone.see(/^No connection — showing data from 6 Jan 2027, 12:0\d pm$/);

  await phone.tap('Transactions');
  await phone.see('Could not load the latest figures');
  await phone.page.unroute(API);
  await phone.tap('Retry');
  await phone.seeRows(/₹10,000/);
});

test('a 5xx shows the retry card above the cached figures', async () => {
  const { phone } = await openWithTrip();
  await phone.page.route(API, (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await phone.tap('Refresh');
  await phone.see('The server had a problem. Try again in a moment.');
  await phone.seeTotals({ 'Trip income': '₹10,000' });
  await phone.page.unroute(API);
  await phone.tap('Retry');
  await phone.seeNo('Could not load the latest figures');
});

for (const reply of [
  { body: '<h1>Log in to Wi-Fi</h1>' },
  { json: { portal: true } },
  { status: 403, body: 'Blocked' },
]) {
  test(`a reply that is not ours counts as no connection: ${JSON.stringify(reply)}`, async () => {
    const { phone } = await openWithTrip();
    await phone.page.route(API, (route) => route.fulfill(reply));
    await phone.page.reload();
    await phone.see(/^No connection/);
    await phone.seeTotals({ 'Trip income': '₹10,000' });
  });
}

test('a previous range is dimmed while the next loads, and goes if that fails', async () => {
  const { phone } = await openWithTrip();
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await phone.page.route(/from=2026-04-01/, (route) => failing.then(() => route.abort()));
  await phone.tap('Financial year');
  await phone.page.locator('[data-testid=totals][aria-busy=true]').waitFor();
  await phone.seeNo(/Updated/);
  fail();
  await phone.see('Could not load the latest figures');
  await phone.seeTotals({ 'Trip income': '—' });
});

const DAMAGE = {
  'is not JSON': () => '{"key":',
  'has no payload': (entry) => JSON.stringify({ ...entry, payload: null }),
  'has a payload of the wrong shape': (entry) =>
    JSON.stringify({ ...entry, payload: { items: 7, trips_by_month: 7, support: 7 } }),
};

for (const [name, damage] of Object.entries(DAMAGE)) {
  test(`a cache entry that ${name} breaks nothing`, async () => {
    const { phone } = await openWithTrip();
    const cached = Object.entries(JSON.parse(await phone.storage())).filter(([key]) =>
      key.startsWith('cache:'),
    );
    const damaged = Object.fromEntries(cached.map(([key, entry]) => [key, damage(JSON.parse(entry))]));
    await phone.page.evaluate((entries) => Object.assign(sessionStorage, entries) && null, damaged);
    await phone.page.reload();
    await phone.seeTotals({ 'Trip income': '₹10,000' });
  });
}

test('a full store breaks nothing', async () => {
  const books = await stage.books();
  await books.trip();
  const phone = await stage.visit();
  await phone.page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        sessionStorage.setItem(`filler${size}`, 'x'.repeat(size));
      } catch {
        continue;
      }
    }
  });
  await phone.signIn(await stage.account(books));
  await phone.seeTotals({ 'Trip income': '₹10,000' });
  await phone.tap('Transactions');
  await phone.seeRows(/₹10,000/);
  assert.doesNotMatch(await phone.storage(), /cache:/);
});

test('at the month’s end in India, an open app moves to the new month', async () => {
  const now = '2027-01-31T18:28:00Z';
  stage.server.setNow(now);
  const { books, phone } = await openWithTrip({}, { now, timezoneId: 'America/Los_Angeles' });
  await books.trip({ date: '2027-02-01', freight: 7500 });
  await phone.seeTotals({ 'Trip income': '₹10,000' });
  stage.server.setNow('2027-01-31T18:31:00Z');
  await phone.page.clock.fastForward('03:00');
  await phone.see('February 2027');
  await phone.seeTotals({ 'Trip income': '₹7,500' });
});

test('at midnight in India, an open Outstanding Report ages by a day', async () => {
  const now = '2027-01-05T18:28:00Z';
  stage.server.setNow(now);
  const books = await stage.books();
  await books.invoice({ date: '2026-12-01', due_date: '2026-12-27' });
  const phone = await stage.open(books, { now });
  await phone.openReport('Outstanding Report');
  await phone.seeRows(/ 9 days overdue/);
  stage.server.setNow('2027-01-05T18:31:00Z');
  await phone.page.clock.fastForward('03:00');
  await phone.seeRows(/10 days overdue/);
  await phone.see(/^As of 6 Jan 2027/);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a trip of 1 January is shown and counted as that in ${timezoneId}`, async () => {
    const { phone } = await openWithTrip({ date: '2027-01-01' }, { timezoneId });
    await phone.tap('Custom');
    await phone.enterDates('2027-01-01', '2027-01-01');
    await phone.see('Compared with 31 Dec 2026');
    await phone.seeTotals({ Trips: '1' });
    await phone.tap('Transactions');
    await phone.seeRows(/ 1 Jan · /);
  });
}

test('the financial year follows the company, and a bad range never reaches the server', async () => {
  const [april, january] = [
    await stage.books('A Roadways'),
    await stage.books('B Roadways', { fy_start_month: 1 }),
  ];
  const phone = await stage.open([april, january]);
  await phone.tap('Financial year');
  await phone.see(/^1 Apr 2026 – 31 Mar 2027/);
  await phone.switchTo('B Roadways');
  await phone.see('1 Jan 2027 – 31 Dec 2027');

  const asked = [];
  phone.page.on('request', (request) => asked.push(request.url()));
  await phone.tap('Custom');
  await phone.enterDates('2024-04-01', '2027-04-01');
  await phone.see('Choose a shorter range');
  await phone.enterDates('2027-01-07', '2027-01-06');
  await phone.see('The start date must not be later than the end date');
  await phone.enterDates('2024-04-01', '2027-03-31');
  await phone.see('1 Apr 2024 – 31 Mar 2027');
  assert.deepEqual(
    asked.filter((url) => /2027-04-01|2027-01-07/.test(url)),
    [],
  );
});
