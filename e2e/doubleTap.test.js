import assert from 'node:assert/strict';
import { test } from 'node:test';
import { voucher212 } from './support/desktop.js';
import { useStage } from './support/stage.js';

const stage = useStage();

/** Two taps on one spot. The second waits for `firstTapToShow`, so it meets whatever the first has put there. */
async function doubleTap({ page, press }, control, firstTapToShow) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  await press(control);
  await firstTapToShow();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

test('on Check again, it does not sign out', async () => {
  const phone = await stage.visit();
  const account = await stage.account();
  await phone.signIn(account);
  await phone.see('No company linked to this account');
  await stage.server.addMember(account.identifier, (await stage.books()).id);
  const release = await phone.hold(/\/companies$/);
  await doubleTap(phone, phone.control('Check again'), () => phone.page.getByRole('progressbar').waitFor());
  release();
  await phone.see('Sahyadri Roadlines');
});

test('on a row it opens one screen, and on Back it closes one', async () => {
  const books = await stage.books();
  await voucher212(books);
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Vouchers');
  await doubleTap(phone, phone.text('Patil Transport'), () => phone.see('Voucher PV-212'));
  await phone.tapRow('4471');
  await phone.see('Trip 4471');
  await doubleTap(phone, phone.control('Back'), () => phone.see('Voucher PV-212'));
  await phone.tapRow('4502');
  await phone.see('Trip 4502');
});

test('on a button that opens a sheet it leaves the sheet open, and in a sheet it spares what is beneath', async () => {
  const phone = await stage.open([await stage.books('A Roadways'), await stage.books('B Roadways')]);
  await doubleTap(phone, phone.text('A Roadways'), () => phone.see('Choose a company'));
  // The last choice lies over the tab bar.
  await doubleTap(phone, phone.control('B Roadways'), () => phone.see('Nothing recorded yet for B Roadways'));
  assert.equal(await phone.control('Dashboard').getAttribute('aria-selected'), 'true');
});

test('on Share CSV, it saves one file and does not cancel', async () => {
  const books = await stage.books();
  await voucher212(books);
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Vouchers', 'Share or export');
  const asked = [];
  phone.page.on('request', (request) => request.url().includes('format=csv') && asked.push(request));
  const release = await phone.hold(/format=csv/);
  const saved = phone.page.waitForEvent('download');
  await doubleTap(phone, phone.control('Share CSV'), () => phone.control('Cancel').waitFor());
  release();
  assert.match((await saved).suggestedFilename(), /Vouchers.*\.csv$/);
  assert.equal(asked.length, 1);
});

test('a browser that does not count taps is judged by their time', async () => {
  const phone = await stage.visit();
  const { page } = phone;
  const password = page.getByLabel('Password', { exact: true });
  const { x, y } = await phone.control('Show password').boundingBox();
  await page.clock.pauseAt('2027-01-06T07:00:00Z');
  await page.mouse.click(x + 15, y + 15);
  await page.clock.runFor(200);
  await page.mouse.click(x + 25, y + 20);
  assert.equal(await password.evaluate((input) => input.type), 'text');

  await page.clock.runFor(500);
  await page.mouse.click(x + 15, y + 15);
  assert.equal(await password.evaluate((input) => input.type), 'password');
});
