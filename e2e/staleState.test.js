import assert from 'node:assert/strict';
import { test } from 'node:test';
import { invoice104 } from './support/desktop.js';
import { eventually } from './support/phone.js';
import { useStage } from './support/stage.js';

const stage = useStage();
const isApi = ({ pathname }) => /^\/(companies|trips|invoices)/.test(pathname);
const UNAVAILABLE = { status: 503, json: { code: 'unavailable', message: 'The database is away' } };

const answerWith = ({ page }, reply) => page.route(isApi, (route) => route.fulfill(reply));
const cutOff = ({ page }) => page.route(isApi, (route) => route.abort());

async function seeInView(phone, words) {
  await phone.see(words);
  const { y, height } = await phone.text(words).first().boundingBox();
  assert.ok(y >= 0 && y + height <= phone.page.viewportSize().height, `${words} is at ${y}`);
}

test('a failed refresh and the figures’ time are in view wherever the list is scrolled', async () => {
  const books = await stage.books();
  for (let count = 0; count < 40; count++) await books.trip();
  const phone = await stage.open(books);
  await phone.tap('Transactions');
  await phone.see('₹10,000');
  await phone.settle();
  await phone.scrollTo(1200);
  await phone.page.clock.fastForward('30:00');
  await answerWith(phone, UNAVAILABLE);
  await phone.tap('Refresh');
  await seeInView(phone, 'The server had a problem. Try again in a moment.');
  await seeInView(phone, /^Showing data from 12:0\d pm$/);

  await phone.page.unroute(isApi);
  await phone.tap('Retry');
  await seeInView(phone, /^Updated 12:3\d pm$/);
  await phone.seeNo('Could not load the latest figures');
  assert.equal(await phone.list().evaluate((list) => list.scrollTop), 1200);
});

test('a list whose totals alone could not be refreshed says so, and keeps their time', async () => {
  const books = await stage.books();
  await books.trip();
  const phone = await stage.open(books);
  await phone.tap('Transactions');
  await phone.seeRows(/₹10,000/);
  await phone.settle();
  await phone.page.clock.fastForward('30:00');
  await books.trip({ freight: 7500 });
  await phone.page.route(/trips\/totals/, (route) => route.fulfill(UNAVAILABLE));
  await phone.tap('Refresh');
  await phone.seeRows(/₹7,500/, /₹10,000/);
  await phone.see(/^Showing data from 12:0\d pm$/);
});

for (const [status, code] of [
  [409, 'books_closed'],
  [404, 'not_found'],
]) {
  test(`a dashboard refused with ${code} gives the server’s message`, async () => {
    const phone = await stage.open(await stage.books());
    await answerWith(phone, { status, json: { code, message: 'Ask the office to open the books' } });
    await phone.tap('Refresh');
    await phone.see('Ask the office to open the books');
    await phone.seeNo(/^No connection|deleted$/);
  });
}

test('a refresh follows a company that is added, renamed, given another year or taken away', async () => {
  const [a, b] = [await stage.books('A Roadways'), await stage.books('B Roadways')];
  await b.trip({ freight: 22000 });
  const phone = await stage.open([a, b]);
  await phone.switchTo('B Roadways');
  await phone.seeTotals({ 'Trip income': '₹22,000' });
  await phone.switchTo('A Roadways');
  await phone.tap('Financial year');
  await phone.see('1 Apr 2026 – 31 Mar 2027');

  const c = await stage.books('C Roadways');
  await stage.server.addMember(phone.account.identifier, c.id);
  await stage.server.removeMember(phone.account.identifier, b.id);
  await stage.server.sql(`update companies set name = 'A Carriers', fy_start_month = 7 where id = $1`, [
    a.id,
  ]);
  await phone.tap('Refresh');
  await phone.see('A Carriers');
  await phone.see('1 Jul 2026 – 30 Jun 2027');
  await eventually(async () => assert.ok(!(await phone.storage()).includes(b.id)));

  await phone.press(phone.text('A Carriers'));
  await phone.see('C Roadways');
  await phone.seeNo('B Roadways');
});

test('the company picker fetches its list, and dates one that it could not refresh', async () => {
  const phone = await stage.open(await stage.books('A Roadways'));
  await stage.server.addMember(phone.account.identifier, (await stage.books('B Roadways')).id);
  await phone.tap(/, switch company$/);
  await phone.see('B Roadways');
  await cutOff(phone);
  await phone.tap('Close', /, switch company$/);
  await phone.see(/^Could not refresh this list\. It is from 12:0\d pm\.$/);
});

test('a deleted record stays deleted when a refresh fails, and after a restart', async () => {
  const books = await stage.books();
  const invoice = await books.invoice();
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Invoices');
  await phone.tapRow('INV-104');
  await phone.see('Save PDF');

  async function seeItGone() {
    await phone.see('This record has been deleted');
    await phone.settle();
    await phone.seeNo(/₹50,000|^Save PDF$/);
  }

  await stage.server.sql('delete from invoices where id = $1', [invoice.id]);
  await phone.tap('Refresh');
  await seeItGone();
  await answerWith(phone, UNAVAILABLE);
  await Promise.all([phone.page.waitForResponse(new RegExp(invoice.id)), phone.tap('Refresh')]);
  await seeItGone();
  await phone.page.reload();
  await seeItGone();
});

test('a record that is found deleted on sharing leaves the screen', async () => {
  const books = await stage.books();
  const invoice = await invoice104(books);
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Invoices');
  await phone.tapRow('INV-104');
  await phone.see('Save PDF');
  await stage.server.sql('delete from invoices where id = $1', [invoice.id]);
  await phone.tap('Save PDF');
  await phone.see('This record has been deleted');
  assert.equal(await phone.page.locator('iframe').count(), 0);
});

test('another company’s record shows under no address, and costs no membership', async () => {
  const [own, second, foreign] = [
    await stage.books('A Roadways'),
    await stage.books('B Roadways'),
    await stage.books('C Roadways'),
  ];
  const phone = await stage.open([own, second]);
  for (const books of [second, foreign]) {
    const trip = await books.trip({ freight: 22000 });
    await phone.page.goto(`${stage.server.url}/app/${own.id}/trips/${trip.id}`);
    await phone.see(/^It is not in this company’s books/);
    await phone.seeNo(/₹22,000|no longer have access/);
    await phone.see('A Roadways');
  }
});

test('many searches do not push the dashboard out of the cache', async () => {
  const books = await stage.books();
  const letters = 'abcdefghijklmnopqrstuvwxyz';
  await books.trip({ material: letters });
  const phone = await stage.open(books);
  await phone.tap('Transactions');
  for (let count = 0; count < 160; count++) {
    const start = count % 16;
    const words = letters.slice(start, start + 1 + Math.floor(count / 16));
    const answered = phone.page.waitForResponse(new RegExp(`/trips\\?.*q=${words}(&|$)`));
    await phone.search(words);
    await phone.page.clock.fastForward(1000);
    await answered;
  }
  await cutOff(phone);
  await phone.page.goto(stage.server.url);
  await phone.seeTotals({ 'Trip income': '₹10,000' });
  await phone.see(/^No connection/);
});
