import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useStage } from './support/stage.js';

const stage = useStage();

async function openReport(title, fill) {
  const books = await stage.books();
  await fill(books);
  const phone = await stage.open(books, { height: 1100 });
  await phone.openReport(title);
  return phone;
}

test('Month end: send a party its statement', async () => {
  const phone = await openReport('Account', async (books) => {
    const { id } = await books.invoice({ invoice_no: 'INV-1', date: '2026-11-20', total: 10000, paid: 4000 });
    await books.receipt({ date: '2026-12-05', amount: 4000, invoice_id: id });
    await books.invoice({ invoice_no: 'INV-2', date: '2026-12-09', total: 2500 });
    await books.invoice({ invoice_no: 'INV-3', date: '2026-11-21', total: 7000, party: 'Konkan Cement' });
  });
  await phone.pickRange('Last month');
  await phone.seeTotals({ 'Closing balance': '₹15,500 Dr', Opening: '₹17,000 Dr' });
  await phone.tapRow('Shree Logistics');
  await phone.seeRows(
    /^Opening balance ₹10,000 Dr/,
    /^Receipt for INV-1 −₹4,000 .*Balance ₹6,000 Dr/,
    /^Invoice INV-2 ₹2,500 .*Balance ₹8,500 Dr/,
    /^Closing balance ₹8,500 Dr/,
  );

  await phone.search('inv-2');
  await phone.seeRows(
    /^Opening balance ₹10,000 Dr/,
    /INV-2 .*Balance ₹8,500 Dr/,
    /^Closing balance ₹8,500 Dr/,
  );

  await phone.tap('Clear search');
  await phone.tapRow('Receipt for INV-1');
  await phone.tap(/^Invoice INV-1/);
  await phone.seeTotals({ Total: '₹10,000' });
});

test('Month end: check a pump’s bill', async () => {
  const phone = await openReport('Diesel Report', async (books) => {
    await books.fuel({ litres: 100, amount: 9000, mode: 'credit' });
    await books.fuel();
    await books.fuel({ truck: 'KA 22 C 4410', litres: 20, amount: 1800, mode: 'credit' });
    await books.fuel({ pump: 'Satara Auto Centre' });
  });
  await phone.tap('By pump');
  await phone.search('highway');
  await phone.seeGroups(/^Highway Fuels 170 L · ₹15,400 Credit ₹10,800 · Cash ₹4,600$/);
  await phone.tap('All entries of Highway Fuels');
  await phone.seeRows(/₹9,000/, /₹4,600/, /₹1,800 KA 22 C 4410/);
  await phone.seeTotals({ Credit: '₹10,800' });
  await phone.tap('Back');
  await phone.tapRow('MH 12 AB 1234');
  await phone.seeTotals({
    'Diesel · 2 entries': '₹13,600',
    Litres: '150 L',
    Credit: '₹9,000',
    Cash: '₹4,600',
  });
  await phone.tapRow('₹9,000');
  await phone.seeRows(/Pump Highway Fuels Litres 100 L Amount ₹9,000 Mode Credit$/, /₹4,600/);
});

test('a pump’s heading, searched for one truck, opens entries that add up to it', async () => {
  const phone = await openReport('Diesel Report', async (books) => {
    await books.fuel({ amount: 30000 });
    await books.fuel({ amount: 7470 });
    await books.fuel({ amount: 304540, truck: 'KA 22 C 4410' });
  });
  await phone.tap('By pump');
  await phone.seeGroups(/^Highway Fuels .*₹3,42,010 /);
  await phone.search('1234');
  await phone.seeGroups(/^Highway Fuels .*₹37,470 /);
  await phone.tap('All entries of Highway Fuels');
  await phone.seeRows(/₹30,000/, /₹7,470/);
  await phone.seeTotals({ 'Diesel · 2 entries': '₹37,470' });

  await phone.tap('Back', /^Open Highway Fuels/, 'All entries');
  await phone.seeRows(/₹30,000/, /₹7,470/);
});

test('Month end: see who owes what and for how long', async () => {
  const phone = await openReport('Outstanding Report', async (books) => {
    const { id } = await books.invoice({ due_date: '2026-12-27', paid: 20000, status: 'non_billed' });
    await books.receipt({ amount: 20000, invoice_id: id });
    await books.receipt({ amount: 5000 });
    await books.invoice({ invoice_no: 'INV-105', due_date: '2027-01-20', total: 5000 });
    await books.invoice({
      invoice_no: 'INV-071',
      due_date: '2026-10-02',
      total: 100000,
      party: 'Konkan Cement',
    });
  });
  await phone.see(/^Outstanding · /);
  await phone.press(phone.page.getByTestId('totals').last());
  await phone.seeTotals({
    'Outstanding · 3 invoices': '₹1,35,000',
    'Not due': '₹5,000',
    '1–30 days': '₹30,000',
    'Over 90 days': '₹1,00,000',
    Overdue: '₹1,30,000',
  });
  await phone.seeRows(
    /INV-071 .*96 days overdue/,
    /INV-104 Non-billed ₹30,000 .*Paid ₹20,000 of ₹50,000/,
    /INV-105 .*Not due/,
  );

  await phone.tap('Not due');
  await phone.seeGroups(/^Shree Logistics ₹5,000 Received on account, not set off: ₹5,000$/);
});

test('Month end: find the trips not yet billed', async () => {
  const phone = await openReport('Pending Challan List', async (books) => {
    await books.trip({ challan_no: '4471', date: '2026-08-01' });
    await books.trip({ challan_no: '4502', party: 'Konkan Cement', freight: 7500 });
    await books.trip({ bill_id: (await books.bill()).id });
  });
  await phone.seeTotals({ 'Freight not billed · 2 trips': '₹17,500' });
  await phone.seeGroups(/Konkan Cement 1 trip · ₹7,500/, /Shree Logistics 1 trip · ₹10,000/);
  await phone.see(/As of 6 Jan 2027/);
  await phone.tapRow('4471');
  await phone.see('Not billed yet');
});

test('cash balances hold under a search, and the range carries to the next report', async () => {
  const phone = await openReport('Cash Report', async (books) => {
    await books.receipt({ date: '2026-11-10', amount: 50000, mode: 'cash' });
    await books.voucher({ date: '2026-12-03', mode: 'cash' });
    await books.fuel({ date: '2026-12-04' });
    await books.bill({ date: '2026-12-08' });
  });
  await phone.pickRange('Last month');
  await phone.seeTotals({ 'Recorded cash balance': '₹30,600', Opening: '₹50,000', 'Cash out': '₹19,400' });
  await phone.search('highway');
  await phone.seeTotals({ 'Recorded cash balance': '₹30,600', 'Cash out': '₹4,600' });
  await phone.seeRows(/^Opening/, /^Highway Fuels −₹4,600 .*Balance ₹30,600$/, /^Closing balance ₹30,600/);

  await phone.tap('Back');
  await phone.openReport('Bill Register');
  await phone.seeGroups(/^8 Dec 2026 1 bill · ₹9,750/);
  await phone.tapRow('B-7');
  await phone.see('Bill B-7');
});

async function threeTrips(books) {
  await books.trip({ slip_no: 'S-10', rate: 500, freight: 5000 });
  await books.trip({
    slip_no: '',
    gross_wt: 38,
    net_wt: 30,
    rate: 400,
    freight: 12000,
    truck: 'KA 22 C 4410',
  });
  await books.trip({ slip_no: 'S-2', destination: 'Satara', date: '2027-01-02', freight: 3000 });
}

test('summary lines have bars scaled to the largest, and open trips with the same totals', async () => {
  const phone = await openReport('Destination Report', threeTrips);
  await phone.seeRows(/^Nashik ₹17,000 2 trips · 40.000 t ₹425\/t \(₹400–₹500\)$/, /^Satara/);
  const widths = await phone.page
    .getByTestId('share-bar')
    .evaluateAll((bars) => bars.map((bar) => Math.round(parseFloat(bar.style.width))));
  assert.deepEqual(widths.sort(), [100, 18]);
  await phone.tapRow('Nashik');
  await phone.seeTotals({ 'Freight · 2 trips': '₹17,000', 'Average rate': '₹425' });

  await phone.tap('Back', 'Back');
  await phone.openReport('Trip Income Report');
  await phone.search('mh12');
  await phone.seeRows(/^2 Jan 2027 ₹3,000/, /^6 Jan 2027 ₹5,000 1 trip/);
  await phone.tapRow('6 Jan 2027');
  await phone.seeTotals({ 'Trip income · 1 trip': '₹5,000' });

  await phone.tap('Back', 'Back');
  await phone.openReport('Loading Slip Report');
  await phone.seeRows(/^S-2 /, /^S-10 /, /^No slip .*30.000 t/);
});

test('a group cut by a page keeps one heading, which sticks, and its whole subtotal', async () => {
  const phone = await openReport('Pending Challan List', async (books) => {
    for (let trip = 1; trip <= 70; trip++) await books.trip({ challan_no: `C-${trip}`, freight: 1000 });
  });
  await phone.scrollToEnd(/C-70 /);
  const headings = await phone
    .shown(phone.page.getByTestId('group'))
    .evaluateAll((nodes) =>
      nodes.filter((node) => node.getBoundingClientRect().top > 0).map((node) => node.innerText),
    );
  assert.equal(headings.length, 1);
  assert.match(headings[0], /^Shree Logistics\s+70 trips · ₹70,000\b/);
});
