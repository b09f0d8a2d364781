import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useStage } from './support/stage.js';

const stage = useStage();

async function openTripIncome(options) {
  const books = await stage.books();
  await books.trip({ date: '2026-12-01', freight: 1000 });
  await books.trip({ date: '2026-12-31', freight: 2000 });
  await books.trip({ date: '2027-01-05', freight: 4000 });
  await books.trip({ date: '2027-01-06', freight: 8000 });
  const phone = await stage.open(books, options);
  await phone.openReport('Trip Income Report');
  return phone;
}

test('the arrows step a month by months, and Today and Yesterday by days', async () => {
  const phone = await openTripIncome();
  await phone.tap('Previous period');
  await phone.seeTotals({ 'Trip income · 2 trips': '₹3,000' });
  await phone.pickRange('Today');
  await phone.seeTotals({ 'Trip income · 1 trip': '₹8,000' });
  await phone.pickRange('Yesterday');
  await phone.seeTotals({ 'Trip income · 1 trip': '₹4,000' });
  await phone.tap('Next period');
  await phone.seeRange('6 Jan 2027');
  await phone.seeTotals({ 'Trip income · 1 trip': '₹8,000' });
});

test('dates are typed day first in an American browser, and the limit is a hint apart from the error', async () => {
  const phone = await openTripIncome();
  assert.equal(await phone.page.evaluate(() => navigator.language), 'en-US');
  await phone.tap(/^Date range, /);
  assert.equal(await phone.page.getByLabel('To', { exact: true }).inputValue(), '31/01/2027');
  await phone.enterDates('1/12/2023', '5/1/2027');
  await phone.see('Choose a shorter range');
  await phone.see('A range can cover up to 3 years.');
  await phone.enterDates('1/12/2026', '5/1/2027');
  await phone.seeRange('1 Dec 2026 – 5 Jan 2027');
  await phone.seeTotals({ 'Trip income · 3 trips': '₹7,000' });
});

test('31 December’s trips stay open when midnight passes and the month changes', async () => {
  const now = '2026-12-31T18:28:00Z';
  stage.server.setNow(now);
  const phone = await openTripIncome({ now });
  await phone.tapRow('31 Dec');
  await phone.seeTotals({ 'Trip income · 1 trip': '₹2,000' });

  stage.server.setNow('2026-12-31T18:31:00Z');
  await phone.page.clock.fastForward('03:00');
  await phone.tap('Refresh');
  await phone.see(/Updated 12:0\d am/);
  await phone.seeTotals({ 'Trip income · 1 trip': '₹2,000' });
  await phone.seeRows(/₹2,000/);

  await phone.tap('Back');
  await phone.seeRange('1 Jan 2027 – 31 Jan 2027');
});
