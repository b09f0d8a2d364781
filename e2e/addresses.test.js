import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/phone.js';
import { useStage } from './support/stage.js';

const stage = useStage();

const addressOf = (phone) => phone.page.url().slice(stage.server.url.length);
const goTo = (phone, address) => phone.page.goto(stage.server.url + address);
const seeSearch = (phone, text) =>
  eventually(async () => assert.equal(await phone.page.getByRole('searchbox').inputValue(), text));

async function booksWithDiesel(name) {
  const books = await stage.books(name);
  await books.fuel({ date: '2026-12-04', amount: 9000 });
  await books.fuel({ date: '2026-12-05', amount: 1800, pump: 'Satara Auto Centre' });
  return books;
}

test('reload, Back and Forward keep a report’s range, search and filter', async () => {
  const books = await booksWithDiesel();
  const phone = await stage.open(books);
  await phone.openReport('Diesel Report');
  await phone.pickRange('Last month');
  await phone.tap('By pump');
  await phone.search('highway');
  const seeReport = async () => {
    await phone.seeGroups(/^Highway Fuels .*₹9,000/);
    await seeSearch(phone, 'highway');
  };
  await seeReport();
  assert.equal(addressOf(phone), `/app/${books.id}/reports/diesel?period=lastMonth&by=pump&q=highway`);

  await phone.page.goBack();
  await phone.see('Who owes what, and for how long?');
  await phone.page.goForward();
  await seeReport();
  await phone.page.reload();
  await seeReport();

  await phone.tapRow('MH 12 AB 1234');
  await phone.seeRows(/^4 Dec/);
  await phone.page.reload();
  await phone.seeRows(/^4 Dec/);
  await phone.page.goBack();
  await seeReport();
});

test('a list keeps its search and filters through a record, another list and a reload', async () => {
  const books = await stage.books();
  const payee = 'A & B श्री #1? 100%';
  await books.voucher({ payee, mode: 'cash' });
  await books.voucher({ payee, voucher_no: 'PV-213' });
  await books.voucher({ voucher_no: 'PV-214', mode: 'cash' });
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Vouchers', /^Filters/, 'Cash', 'Done');
  await phone.search(payee);
  await phone.seeRows(/PV-212/);

  await phone.tap('Trips');
  await seeSearch(phone, '');
  await phone.tap('Vouchers');
  await phone.seeRows(/PV-212/);
  await phone.page.reload();
  await phone.seeRows(/PV-212/);
  await seeSearch(phone, payee);

  await phone.tapRow('PV-212');
  await phone.see('Voucher PV-212');
  await phone.page.reload();
  await phone.see('Voucher PV-212');
  await phone.tap('Back');
  await phone.see('Trip income');
});

test('a bad address says so, and bad parameters give way to the defaults', async () => {
  const books = await stage.books();
  await books.voucher();
  const phone = await stage.open(books);
  const badReports = ['reports/account?drill=zz', 'reports/profit', 'reports/constructor'];
  for (const path of [...badReports, 'trips/7', 'trips/..%2Fcompanies', 'a/b/c']) {
    await goTo(phone, `/app/${books.id}/${path}`);
    await phone.see('There is nothing at this address');
  }
  await phone.tap('Go to the dashboard');
  await phone.seeTotals({ 'Voucher total': '₹14,800' });

  const query = 'from=2027-02-30&to=x&period=constructor&mode=gold&by=1&q=a&q=b&has&sort=colour';
  await goTo(phone, `/app/${books.id}/transactions/vouchers?${query}`);
  await phone.seeRows(/PV-212/);
});

test('an address left from another company offers the switch, and shows nothing until then', async () => {
  const [a, b] = [await booksWithDiesel('A Roadways'), await stage.books('B Roadways')];
  const phone = await stage.open([a, b]);
  await phone.openReport('Diesel Report');
  await phone.pickRange('Last month');
  await phone.seeRows(/₹9,000/, /₹1,800/);
  const address = addressOf(phone);

  await phone.tap('Back');
  await phone.switchTo('B Roadways');
  await phone.openReport('Cash Report');
  await phone.seeRange('1 Dec 2026 – 31 Dec 2026');

  await goTo(phone, address);
  await phone.see('This address belongs to A Roadways');
  await phone.seeRows();
  await phone.tap('Switch to A Roadways');
  await phone.seeRows(/₹9,000/, /₹1,800/);
});

test('an address opens after sign-in, unless it is of a company that the user is not in', async () => {
  const [a, b] = [await booksWithDiesel('A Roadways'), await stage.books('B Roadways')];
  const address = `/app/${a.id}/reports/diesel?period=lastMonth`;
  const phone = await stage.visit();
  await goTo(phone, address);
  await phone.signIn(await stage.account(a));
  await phone.seeRows(/₹9,000/, /₹1,800/);
  await phone.tap('Back', 'Organisation', 'Sign out');
  await eventually(() => assert.equal(addressOf(phone), '/'));

  await goTo(phone, address);
  await phone.signIn(await stage.account(b));
  await phone.see('There is nothing at this address');
  await phone.seeNo(/A Roadways/);
});
