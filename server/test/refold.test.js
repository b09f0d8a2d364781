import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { connectPglite } from '../src/db/embedded/index.js';
import { connectPostgres } from '../src/db/postgres.js';
import { pluck, rowsOf, useOffice } from './books/office.js';
import { createFolder } from './support/command.js';
import { createTestDatabase } from './support/database.js';

const ALL_DATES = { from: '2025-01-01', to: '2027-12-31' };

// Written under 1.0.0's rules, which took these for other text than their plain spellings.
const RESPELL = `
  update vouchers set tds = 200,
    payee = case when entry_no % 2 = 0 then 'D''Souza Roadways' else 'D’Souza Roadways' end;
  update trips set slip_no = 'S–१०', destination = case when entry_no % 2 = 0 then 'Pune' else 'Pu\u200bne' end;
  update fuel_entries set pump = case when entry_no % 2 = 0 then 'Café Fuels' else 'Cafe\u0301 Fuels' end;
  update trucks set reg_no = 'MH–१२ AB 1234';
  update parties set name = 'Ｋonkan';
  update bills set bill_no = 'B–७';
  update invoices set contact = '५५५०२ ३३३३३'`;

let scratch, database;

const office = useOffice(async () => {
  [scratch, database] = [await createFolder(), await createTestDatabase()];
  const dump = await readFile(new URL('releases/1.0.0.sql', import.meta.url), 'utf8');
  const old = database
    ? connectPostgres(database.url)
    : await connectPglite(path.join(scratch.folder, 'pglite'));
  await old.writer.query(`${dump}; set search_path = public; ${RESPELL}`).finally(old.close);
  return { databaseUrl: database?.url, dataDir: scratch.folder };
});

after(async () => {
  await database?.drop();
  await scratch.remove();
});

async function openStoredBooks() {
  const [{ id }] = await office.server.sql('select id from companies');
  return office.joinCompany(id);
}

const countOf = async (table) => (await office.server.sql(`select count(*) from ${table}`))[0].count;

test('names that 1.0.0 stored apart are grouped together', async () => {
  const company = await openStoredBooks();
  const { items } = await company.get('/vouchers/summary', { ...ALL_DATES, by: 'payee' });
  assert.deepEqual(pluck(items, 'tds'), [`${200 * (await countOf('vouchers'))}.00`]);
  assert.deepEqual(pluck(rowsOf(await company.report('destination', ALL_DATES)), 'trips'), [
    await countOf('trips'),
  ]);
  assert.equal((await company.report('diesel', { ...ALL_DATES, by: 'pump' })).groups.length, 1);
});

test('text that 1.0.0 stored is found by its plain spelling', async () => {
  const company = await openStoredBooks();
  const searches = [
    ['vouchers', "d'souza"],
    ['trips', 's-10'],
    ['trips', 'mh12ab'],
    ['bills', 'konkan'],
    ['bills', 'b-7'],
    ['invoices', '02 33'],
  ];
  for (const [table, q] of searches) {
    const { items } = await company.get(`/${table}`, { ...ALL_DATES, q, page_size: 2000 });
    assert.equal(items.length, await countOf(table), q);
  }
});
