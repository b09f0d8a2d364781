import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/phone.js';
import { useStage } from './support/stage.js';

const stage = useStage();
const LOOSE = 'No exact match. Showing close matches.';

async function seeLoosely(phone, search, row) {
  await phone.search(search);
  await phone.seeRows(row);
  await phone.see(LOOSE);
}

test('names and numbers are found however they are typed, and the screen says that the match is loose', async () => {
  const books = await stage.books();
  for (const payee of ['R.K. Transport', 'Om Sai Carriers', 'Patil Ramesh Roadways'])
    await books.voucher({ payee });
  await books.invoice();
  await books.invoice({ invoice_no: 'INV-105' });
  await books.trip({ challan_no: 'CH-5590' });
  await books.trip({ truck: 'MH/31/FC/9090' });
  const phone = await stage.open(books);

  await phone.tap('Transactions');
  await seeLoosely(phone, 'CH5590', /Challan CH-5590/);
  await seeLoosely(phone, 'mh31fc9090', /^MH\/31\/FC\/9090/);
  await phone.tap('Invoices');
  await seeLoosely(phone, 'inv104', /INV-104/);
  await phone.tap('Vouchers');
  await seeLoosely(phone, 'RK Transport', /^R.K. Transport/);
  await seeLoosely(phone, 'omsai', /^Om Sai Carriers/);
  await seeLoosely(phone, 'ramesh patil', /^Patil Ramesh Roadways/);

  await phone.search('nobody');
  await phone.see('No match for “nobody”');
  await phone.seeNo(LOOSE);
});

test('an exact match keeps loose ones out, and a loose search carries into the totals and the export', async () => {
  const books = await stage.books();
  await books.trip({ party: 'Shree Cement', material: 'Clinker', freight: 7000 });
  await books.trip({ party: 'Shree Logistics', material: 'Cement', freight: 5000 });
  await books.trip({ party: 'Konkan Steel', material: 'Coils', freight: 900 });
  const phone = await stage.open(books);
  const looseRequests = [];
  phone.page.on(
    'request',
    (request) => request.url().includes('match=loose') && looseRequests.push(request.url()),
  );

  await phone.tap('Transactions');
  await phone.search('shree cement');
  await phone.seeRows(/Shree Cement/);
  await phone.seeTotalsLine('1 trip · 10.000 t ₹7,000');
  assert.deepEqual(looseRequests, []);

  await phone.search('cement shree');
  await phone.seeRows(/Shree Logistics/, /Shree Cement/);
  await phone.seeTotalsLine('2 trips · 20.000 t ₹12,000');
  const { text } = await phone.download('Share or export', 'Share CSV');
  assert.deepEqual(text.match(/Shree \w+|Konkan/g), ['Shree Logistics', 'Shree Cement']);
});

test('a line that a loose search found opens the records that make its figure', async () => {
  const books = await stage.books();
  await books.fuel({ pump: 'H.P. Highway', amount: 4000 });
  await books.fuel({ pump: 'H.P. Highway', amount: 500, date: '2027-01-02' });
  await books.fuel({ pump: 'City Fuels', amount: 70 });
  await books.trip({ party: 'R.K. Transport', freight: 6000 });
  await books.trip({ party: 'Konkan Steel', freight: 900 });
  const phone = await stage.open(books);

  await phone.openReport('Diesel Report');
  await seeLoosely(phone, 'hp highway', /^H.P. Highway ₹4,500/);
  await phone.tapRow('H.P. Highway');
  await phone.seeRows(/₹500/, /₹4,000/);
  await phone.tap('Back', 'Back');

  await phone.openReport('Trip Income Report');
  await seeLoosely(phone, 'rk', /₹6,000/);
  await phone.tapRow('₹6,000');
  await phone.seeRows(/R.K. Transport/);
  await phone.see(LOOSE);
});

test('“no match” is not said while the loose search is under way, or when it fails', async () => {
  const books = await stage.books();
  await books.voucher({ payee: 'Om Sai Carriers' });
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Vouchers');
  await phone.seeRows(/Om Sai/);

  const asked = new Promise((resolve) => phone.page.route(/match=loose/, resolve, { times: 1 }));
  await phone.search('omsai');
  const route = await asked;
  assert.equal(await phone.text(/^No match/).count(), 0);
  await route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Busy' } });
  await phone.control('Retry').waitFor();
  assert.equal(await phone.text(/^No match/).count(), 0);
  await phone.tap('Retry');
  await phone.seeRows(/Om Sai/);
});

test('last year’s slip 1007 shows above the 109 trips of truck 1007, and outside their totals', async () => {
  const books = await stage.books();
  await books.trip({ slip_no: '1007', date: '2025-11-20', truck: 'KA 22 C 4410' });
  for (let slip = 1; slip <= 109; slip++) await books.trip({ truck: 'MH 14 CD 1007', slip_no: `S-${slip}` });
  const phone = await stage.open(books, { width: 360, height: 640 });
  await phone.openReport('Loading Slip Report');
  await phone.search('1007');
  await phone.see(/^With this number/);

  const [first, second] = await phone.rowsInView();
  assert.match(first, /^KA 22 C 4410 .* Slip 1007 · 20 Nov 2025/);
  assert.match(second, /MH 14 CD 1007/);
  assert.match(await phone.shown(phone.page.getByTestId('totals')).innerText(), /109 trips\s+1,090.000 t/);
  await phone.tapRow('20 Nov 2025');
  await phone.see('Trip C-1');
});

test('a number shows its record once, in any list, and leads to Find when several share it', async () => {
  const books = await stage.books();
  await books.trip({ challan_no: '4471' });
  await books.invoice({ date: '2024-02-01' });
  for (const year of [2023, 2024, 2025]) await books.bill({ date: `${year}-05-01` });
  const phone = await stage.open(books);
  await phone.tap('Transactions');

  await phone.search('4471');
  await phone.page.waitForResponse(/match=number/);
  await phone.settle();
  await phone.seeRows(/Challan 4471/);
  await phone.search('inv 104');
  await phone.seeRows(/Invoice ₹50,000 INV-104 · 1 Feb 2024/);
  await phone.see('Nothing else here matches “inv 104”');
  await phone.search('B-7');
  await phone.seeRows(/2025/, /2024/, /^Find all with this number/);
  await phone.tapRow('Find all');
  await phone.seeRows(/2025/, /2024/, /2023/);
});

test('the party filter tells Shree Cement from Shree Cement Works, on screen and in the export', async () => {
  const books = await stage.books();
  await books.trip({ party: 'Shree Cement', freight: 7000 });
  await books.trip({ party: 'Shree Cement Works', freight: 5000 });
  const phone = await stage.open(books);
  await phone.tap('Transactions', 'Filters', /All parties/, /^Shree Cement(?! Works)/);
  await phone.seeRows(/₹7,000/);
  await phone.seeTotalsLine('1 trip · 10.000 t ₹7,000');
  const { text } = await phone.download('Share or export', 'Share CSV');
  assert.deepEqual(text.match(/Shree Cement[ \w]*/g), ['Shree Cement']);
});

test('a word that is typed without a pause is one search', async () => {
  const books = await stage.books();
  await books.trip();
  const phone = await stage.open(books);
  await phone.tap('Transactions');
  await phone.seeRows(/Nashik/);
  const searches = [];
  phone.page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname.endsWith('/trips')) searches.push(searchParams.get('q'));
  });
  await phone.page.clock.pauseAt('2027-01-06T07:30:00Z');
  await phone.page.getByRole('searchbox').pressSequentially('nashik');
  await phone.page.clock.resume();
  await eventually(() => assert.deepEqual(searches.filter(Boolean), ['nashik']));
});
