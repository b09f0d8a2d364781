import { test } from 'node:test';
import { useStage } from './support/stage.js';

const stage = useStage();

test('a pump’s heading under a search for one truck opens only that truck’s entries', async () => {
  const books = await stage.books();
  await books.fuel({ truck: 'KA 22 C 4410', amount: 30000, date: '2027-01-02' });
  await books.fuel({ truck: 'KA 22 C 4410', amount: 7470 });
  await books.fuel({ amount: 304540 });
  const phone = await stage.open(books);
  await phone.openReport('Diesel Report');
  await phone.tap('By pump');
  await phone.search('4410');
  await phone.seeGroups(/^Highway Fuels .*₹37,470/);
  await phone.tap('All entries of Highway Fuels');
  await phone.seeTotals({ 'Diesel · 2 entries': '₹37,470' });
  await phone.seeRows(/₹30,000/, /₹7,470/);
});

test('a day that was opened from this month’s income keeps its trips when the month ends', async () => {
  const now = '2026-12-31T18:28:00Z';
  stage.server.setNow(now);
  const books = await stage.books();
  await books.trip({ date: '2026-12-31' });
  const phone = await stage.open(books, { now });
  await phone.openReport('Trip Income Report');
  await phone.tapRow('31 Dec');
  await phone.seeRows(/Challan C-1/);

  stage.server.setNow('2026-12-31T18:31:00Z');
  await phone.page.clock.fastForward('03:00');
  await phone.see(/Updated 12:0\d am/);
  await phone.seeTotals({ 'Trip income · 1 trip': '₹10,000' });
  await phone.seeRows(/Challan C-1/);
});
