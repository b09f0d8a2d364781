import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/phone.js';
import { useStage } from './support/stage.js';

const stage = useStage();

async function openManyVouchers(count) {
  const books = await stage.books();
  await stage.server.sql(
    `insert into vouchers (company_id, voucher_no, date, payee, gross, tds, diesel_deduction, net, mode)
     select $1, 'PV-' || n, '2027-01-02', 'Patil Transport', 1000, 0, 0, 1000, 'bank' from generate_series(1, $2::int) n`,
    [books.id, count],
  );
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Vouchers');
  await phone.see(/Updated/);
  return { books, phone };
}

async function voucherNumbersScrolledPast(phone) {
  const seen = new Set();
  await phone.scrollTo(0);
  for (let step = 0; !seen.has('PV-1'); step++) {
    assert.ok(step < 200, 'The last row never came');
    // Six rows are taller than a step, so none is passed unseen.
    await eventually(async () => assert.ok((await phone.rowsInView()).length >= 6));
    const numbers = (await phone.rows()).map((row) => row.match(/PV-\d+/)[0]);
    assert.equal(new Set(numbers).size, numbers.length);
    numbers.forEach((number) => seen.add(number));
    await phone.list().evaluate((list) => (list.scrollTop += 280));
  }
  return seen;
}

test('totals cover all 120 vouchers from the first page, and scrolling brings the rest in fifties', async () => {
  const { phone } = await openManyVouchers(120);
  await phone.seeTotals({ 'Net paid · 120 vouchers': '₹1,20,000' });
  const pages = [];
  phone.page.on('request', (request) => pages.push(...new URL(request.url()).searchParams.getAll('page')));
  await phone.scrollToEnd(/PV-1 /);
  assert.deepEqual(pages, ['2', '3']);
  await phone.see('₹1,20,000 · Net paid · 120 vouchers');
});

test('a write between pages reloads the list instead of mixing two states', async () => {
  const { books, phone } = await openManyVouchers(120);
  await books.voucher({ voucher_no: 'PV-121', gross: 500, tds: 0, diesel_deduction: 0, net: 500 });
  await phone.scrollToEnd(/PV-1 /);
  await phone.see('₹1,20,500 · Net paid · 121 vouchers');
  assert.equal((await voucherNumbersScrolledPast(phone)).size, 121);
});

test('a trip deleted between pages makes no other trip go missing', async () => {
  const books = await stage.books();
  const trips = [];
  for (let count = 1; count <= 51; count++) trips.push(await books.trip({ challan_no: `C-${count}` }));
  const phone = await stage.open(books);
  await phone.tap('Transactions');
  await phone.see(/C-51/);
  await stage.server.sql('delete from trips where id = $1', [trips[50].id]);
  await phone.scrollToEnd(/Challan C-1 /);
});

test('a page that fails can be tried again', async () => {
  const { phone } = await openManyVouchers(60);
  await phone.page.route(/page=2/, (route) => route.abort(), { times: 1 });
  await phone.scrollToEnd(/PV-11 /);
  await phone.tap('Retry');
  await phone.scrollToEnd(/PV-1 /);
});

test('search, range and scroll position survive a visit to a detail', async () => {
  const { phone } = await openManyVouchers(120);
  await phone.pickRange('This quarter');
  await phone.search('patil');
  await phone.page.waitForResponse(/q=patil/);
  await phone.scrollToEnd(/PV-1 /);
  await phone.scrollTo(3000);
  await eventually(async () => assert.doesNotMatch((await phone.rows()).at(-1), /PV-1 /));
  await phone.page.mouse.click(150, 400);
  await phone.see('How it adds up');
  await phone.tap('Back');
  await phone.settle();
  await eventually(async () => assert.equal(await phone.list().evaluate((node) => node.scrollTop), 3000));
  assert.equal(await phone.page.getByRole('searchbox').inputValue(), 'patil');
  await phone.seeRange('1 Jan 2027 – 31 Mar 2027');
});

test('an empty range and an unmatched search say which they are, and offer a wider range', async () => {
  const books = await stage.books();
  await books.trip({ date: '2026-06-15', truck: 'MH 12 AB 1234' });
  await books.trip({ date: '2026-06-16', truck: 'KA 22 C 4410', voucher_id: (await books.voucher()).id });
  const phone = await stage.open(books);
  await phone.tap('Transactions');
  await phone.see('Nothing in this date range');
  await phone.tap('Show this financial year');
  await phone.seeRows(
    /KA 22/,
    /^MH 12 AB 1234 · Nashik ₹10,000 15 Jun · Shree Logistics 10.000 t at ₹1,000 Cement · Challan C-1 · Slip S-1 Gross 18.000 t · Tare 8.000 t$/,
  );
  await phone.search('%');
  await phone.see('No match for “%”');
  await phone.tap('Show three financial years');
  await phone.seeRange('1 Apr 2024 – 31 Mar 2027');
  await phone.seeNo(/^Show .* financial/);
  await phone.search(' mh12ab1234 ');
  await phone.seeRows(/MH 12 AB 1234/);
  await phone.tap('Clear search');
  await phone.seeRows(/KA 22/, /MH 12/);
  await phone.tap('Filters', 'No voucher', 'Done');
  await phone.seeRows(/MH 12 AB 1234/);
});
