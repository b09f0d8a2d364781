import assert from 'node:assert/strict';
import { test } from 'node:test';
import ExcelJS from 'exceljs';
import { pluck } from '../books/office.js';
import { useExportingOffice } from './files.js';

const office = useExportingOffice();

/** The rows between a sheet's header and its totals. */
function tableOf({ rows }) {
  const gaps = [...rows.keys()].filter((index) => rows[index].length === 0);
  return rows.slice(gaps[0] + 2, gaps[1]);
}

test('a search for two trucks of six says so above its rows, and has their totals below', async () => {
  const company = await office.newCompany();
  const numbers = ['KA 22 C 1', 'KA 22 C 2', 'MH 12 A 3', 'MH 12 A 4', 'MH 12 A 5', 'MH 12 A 6'];
  for (const [index, reg_no] of numbers.entries()) {
    const truck = await company.add('trucks', { reg_no });
    await company.add('trips', { truck_id: truck.id, net_wt: '20.5', freight: 100000 * (index + 1) });
  }

  const sheets = await office.workbook(company, '/reports/transport-summary', { q: 'ka22' });
  assert.deepEqual(pluck(sheets, 'name'), ['Transport Summary']);
  assert.deepEqual(sheets[0].rows, [
    ['Test Roadlines'],
    ['Transport Summary'],
    ['Period: 1 Jan 2027 – 31 Jan 2027'],
    ['Search: ka22'],
    ['Exported: 6 Jan 2027, 12:00 pm'],
    [],
    ['Truck', 'Trips', 'Net weight', 'Freight', 'Fuel', 'Fuel %'],
    ['KA 22 C 2', '1', '20.500', '2,00,000.00', '0.00', '0.00'],
    ['KA 22 C 1', '1', '20.500', '1,00,000.00', '0.00', '0.00'],
    [],
    ['Total', '2', '41.000', '3,00,000.00', '0.00', '0.00'],
  ]);
});

test('the totals keep their label under a column of dates', async () => {
  const company = await office.newCompany();
  await company.add('vouchers');
  const [{ rows }] = await office.workbook(company, '/vouchers');
  assert.equal(rows.filter(([first]) => first === 'Total').length, 1);
});

test('an owner whose trips have no hire has no amount to pay among the subtotals', async () => {
  const company = await office.newCompany();
  await company.add('trips', { owner: 'Patil Transport', advance: 500 });
  const [, { rows }] = await office.workbook(company, '/reports/unpaid-trips');
  const header = rows.find((cells) => cells.includes('To pay'));
  const [owner] = tableOf({ rows });
  const cellsUnder = (...titles) => titles.map((title) => owner[header.indexOf(title)]);
  assert.deepEqual(cellsUnder('Advance', 'Hire', 'To pay'), ['500.00', '', '']);
});

test('text stands clear of the figure on its left', async () => {
  const { content } = await office.download(await office.newCompany(), '/vouchers', { format: 'xlsx' });
  const [sheet] = (await new ExcelJS.Workbook().xlsx.load(content)).worksheets;
  const indented = [];
  sheet.eachRow((row) => row.eachCell((cell) => cell.alignment?.indent && indented.push(cell.value)));
  assert.deepEqual(indented.filter(Boolean), ['Check']);
});

test('the header is frozen, and the file says what it is', async () => {
  const { headers, content } = await office.download(await office.newCompany(), '/bills', { format: 'xlsx' });
  assert.equal(headers['content-type'], 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet');
  const [sheet] = (await new ExcelJS.Workbook().xlsx.load(content)).worksheets;
  const [{ state, ySplit }] = sheet.views;
  assert.deepEqual([state, sheet.getCell(ySplit, 2).value], ['frozen', 'Bill']);
});

test('the heading names every filter, the subject, the sort and a loose search', async () => {
  const company = await office.newCompany();
  const { id: party } = await company.add('parties', { name: 'Shree Cement' });
  const { id: namesake } = await company.add('parties', { name: 'Shree Cement Works' });
  const { id: truck } = await company.add('trucks', { reg_no: 'MH 12 AB 1234' });
  await company.add('trips', { party_id: party, truck_id: truck, freight: 700 });
  await company.add('trips', { party_id: namesake, truck_id: truck, freight: 900 });
  await company.add('vouchers', { payee: 'R.K. Transport', tds: 10 });

  async function headingOf(path, query) {
    const [{ rows }] = await office.workbook(company, path, query);
    return rows
      .slice(
        1,
        rows.findIndex(([text]) => text.startsWith('Exported')),
      )
      .flat();
  }
  const period = 'Period: 1 Jan 2027 – 31 Jan 2027';

  assert.deepEqual(await headingOf('/trips', { party, truck, status: 'no_voucher' }), [
    'Trips',
    period,
    'Status: No voucher',
    'Party: Shree Cement',
    'Truck: MH 12 AB 1234',
  ]);
  assert.deepEqual(
    await headingOf('/vouchers', { q: 'rk', match: 'loose', mode: 'bank', has: 'tds', sort: '-tds' }),
    [
      'Vouchers',
      period,
      'Search, loosely matched: rk',
      'Mode: Bank',
      'Deductions: With TDS',
      'Sorted, falling: TDS',
    ],
  );
  assert.deepEqual(await headingOf('/vouchers', { payee: 'r.k. transport' }), [
    'Vouchers',
    'For: R.K. Transport',
    period,
  ]);
  assert.deepEqual(await headingOf('/reports/trip-income', { drill: '2027-01-06' }), [
    'Trip Income Report',
    'Period: 6 Jan 2027',
  ]);
  assert.deepEqual(await headingOf('/reports/outstanding', { bucket: 'overdue', rows: 'none' }), [
    'Outstanding Report (summary)',
    'As of: 6 Jan 2027',
    'Ageing: Overdue',
  ]);
  assert.deepEqual(await headingOf('/reports/pending-challan', { group: party, q: 'nothing' }), [
    'Pending Challan List',
    'For: Shree Cement',
    'As of: 6 Jan 2027',
    'Search: nothing',
  ]);

  const [sheet] = await office.workbook(company, '/reports/pending-challan', { group: party });
  assert.deepEqual(pluck(tableOf(sheet), 0, 9), [['Shree Cement', '700.00']]);
});

test("another company's party is not named", async () => {
  const [company, other] = [await office.newCompany(), await office.newCompany()];
  const { id } = await other.add('parties', { name: 'Their Customer' });
  for (const [path, query] of [
    ['/bills', { party: id }],
    ['/reports/account', { drill: id }],
    ['/reports/outstanding', { group: id }],
  ]) {
    assert.doesNotMatch(JSON.stringify(await office.workbook(company, path, query)), /Their Customer/);
  }
});

test('subtotals are on a second sheet, where a part of a month says so', async () => {
  const company = await office.newCompany();
  await company.addAll('trips', [
    { date: '2026-11-05', freight: 9 },
    { date: '2026-11-20', freight: 100 },
    { date: '2026-12-01', freight: 20 },
    { date: '2026-12-31', freight: 30 },
  ]);
  const [, subtotals] = await office.workbook(company, '/reports/trip-income', {
    from: '2026-11-10',
    to: '2026-12-31',
  });
  assert.equal(subtotals.name, 'Subtotals');
  assert.deepEqual(subtotals.rows.slice(-5), [
    ['Month', 'Trips', 'Freight'],
    ['November 2026 (only 10 Nov 2026 – 30 Nov 2026)', '1', '100.00'],
    ['December 2026', '2', '50.00'],
    [],
    ['Total', '3', '150.00'],
  ]);
});

test('a statement with no entries still has its balances', async () => {
  const company = await office.newCompany();
  const { party_id: drill } = await company.add('invoices', { date: '2026-11-20', total: 50000 });
  const [sheet] = await office.workbook(company, '/reports/account', { drill });
  assert.deepEqual(sheet.rows.slice(1, 3), [['Statement of account'], ['For: Some Works']]);
  assert.deepEqual(tableOf(sheet), [
    ['', '1 Jan 2027', 'Opening balance', '', '', '', '', '50,000.00'],
    ['', '31 Jan 2027', 'Closing balance', '', '', '', '', '50,000.00'],
  ]);
});

test('text stays as it was typed, and is never a number, a date or a formula', async () => {
  const company = await office.newCompany();
  const challans = ['0012', '12-3', '1e5', '=SUM(A1)', '<b>&', ' two\nlines ', 'श्री', '_x0041_', '__proto__'];
  await company.addAll(
    'trips',
    challans.map((challan_no) => ({ challan_no })),
  );
  const [{ cells }] = await office.workbook(company, '/trips');
  for (const [index, challan] of challans.toReversed().entries()) {
    const { t: type, v: value, f: formula } = cells[`F${7 + index}`];
    assert.deepEqual([type, value, formula], ['s', challan, undefined]);
  }
});

test('dates are dates, and amounts are numbers in Indian grouping unless Excel would round them', async () => {
  const company = await office.newCompany();
  const amounts = [
    ['0.05', 0.05, '0.05'],
    ['99999.99', 99999.99, '99,999.99'],
    ['123456.50', 123456.5, '1,23,456.50'],
    ['-123456.50', -123456.5, '-1,23,456.50'],
    ['123456789.01', 123456789.01, '12,34,56,789.01'],
    ['12345678901.23', 12345678901.23, '12,34,56,78,901.23'],
    ['99999999999999.99', '99999999999999.99', '99999999999999.99'],
  ];
  await company.addAll(
    'bills',
    amounts.map(([net]) => ({ net })),
  );
  const [{ cells }] = await office.workbook(company, '/bills');
  // 46393 is the day that Excel counts 6 January 2027 as.
  assert.deepEqual([cells.A7.v, cells.A7.w], [46393, '6 Jan 2027']);
  for (const [index, [, value, shown]] of amounts.toReversed().entries()) {
    assert.deepEqual([cells[`H${7 + index}`].v, cells[`H${7 + index}`].w], [value, shown]);
  }
});

test('TDS with no PAN is marked, but only in books that record PANs', async () => {
  const company = await office.newCompany();
  await company.add('vouchers', { payee: 'Khan Roadways', gross: 1000, tds: 20 });
  await company.add('vouchers', { payee: 'Om Sai Carriers', gross: 1000 });
  async function pans() {
    const [list] = await office.workbook(company, '/vouchers', { sort: '-tds' });
    const [summary] = await office.workbook(company, '/vouchers/summary', { by: 'payee' });
    assert.deepEqual(pluck(tableOf(list), 10), pluck(tableOf(summary), 6));
    return pluck(tableOf(list), 10);
  }
  assert.deepEqual(await pans(), ['', '']);

  await company.add('vouchers', { payee: 'Patil Transport', payee_pan: 'AAAPZ0000A', gross: 1000, tds: 10 });
  assert.deepEqual(await pans(), ['No PAN', 'AAAPZ0000A', '']);
});
