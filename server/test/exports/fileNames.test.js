import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordFileName } from '../../../common/exports/fileName.js';
import { DECEMBER, rowsOf } from '../books/office.js';
import { useExportingOffice } from './files.js';

const office = useExportingOffice();

async function nameOf(company, path, query) {
  const { headers } = await office.download(company, path, { format: 'csv', ...query });
  const [, ascii, encoded] = headers['content-disposition'].match(
    /^attachment; filename="([\w.-]+)"(?:; filename\*=UTF-8''([\w.%-]+))?$/,
  );
  return encoded ? decodeURIComponent(encoded) : ascii;
}

test('a name gives the company, report, subject and dates, and says if it was narrowed', async () => {
  const company = await office.newCompany();
  const { party_id: drill } = await company.add('invoices');
  assert.match(
    await nameOf(company, '/reports/account', { ...DECEMBER, drill, format: 'xlsx' }),
    /^Test-Roadlines-Statement-of-account-Some-Works-2026-12-01-to-2026-12-31-\w{5}\.xlsx$/,
  );
  assert.match(
    await nameOf(company, '/reports/outstanding', { bucket: 'overdue', rows: 'none' }),
    /^Test-Roadlines-Outstanding-Report-summary-2027-01-06-narrowed-\w{5}\.csv$/,
  );
});

test('exports that differ in company, filter or search have different names, and the same export the same', async () => {
  const [company, namesake] = [await office.newCompany(), await office.newCompany()];
  const names = [await nameOf(namesake, '/vouchers')];
  for (const query of [{}, { mode: 'cash' }, { mode: 'bank' }, { q: 'patil' }, { q: 'khan' }, DECEMBER]) {
    names.push(await nameOf(company, '/vouchers', query));
  }
  assert.equal(new Set(names).size, 7);
  assert.equal(await nameOf(company, '/vouchers', { page: 2, q: ' ' }), names[1]);
});

test('two trucks at a pump with a 55-letter name have different names', async () => {
  const company = await office.newCompany();
  for (const reg_no of ['MH 12 AB 1234', 'MH 12 AB 1235']) {
    const truck = await company.add('trucks', { reg_no });
    await company.add('fuel_entries', { truck_id: truck.id, pump: 'P'.repeat(55) });
  }
  const [first, second] = rowsOf(await company.report('diesel', { by: 'pump' }));
  assert.notEqual(
    await nameOf(company, '/reports/diesel', { drill: first.drill }),
    await nameOf(company, '/reports/diesel', { drill: second.drill }),
  );
});

test('long names in any script fit a file system, and add nothing to the header or a path', async () => {
  const company = await office.newCompany();
  const name = 'श्रीगणेश'.repeat(20);
  await office.server.sql('update companies set name = $1 where id = $2', [name, company.id]);
  const party = await company.add('parties', { name });
  const query = { drill: party.id, q: 'x', rows: 'none', format: 'xlsx' };
  const fileName = await nameOf(company, '/reports/account', query);
  assert.match(fileName, /^श्रीगणेश.*-narrowed-\w{5}\.xlsx$/);
  assert.ok(Buffer.byteLength(fileName) <= 255);

  await office.server.sql('update companies set name = $1 where id = $2', ['../"A"\r\nB: c', company.id]);
  assert.match(await nameOf(company, '/bills'), /^A-B-c-Bills-/);
});

test("a record's PDF is named after its number", () => {
  assert.equal(recordFileName('INV-104'), 'INV-104.pdf');
  assert.equal(recordFileName('INV/26-27/104'), 'INV-26-27-104.pdf');
  assert.equal(recordFileName('../श्री गणेश\n'), 'श्री-गणेश.pdf');
  assert.equal(recordFileName(' / '), 'document.pdf');
  assert.ok(Buffer.byteLength(recordFileName('श'.repeat(500))) <= 255);
});
