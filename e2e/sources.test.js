import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useStage } from './support/stage.js';

const stage = useStage();
const SAVED_AT = '2027-01-06T09:15:00+05:30';
const PROBLEM = 'Trips.xlsx, sheet Jan, cell D4: “abc” is not a number';
const NOTICE = 'Trips.xlsx could not be read. Showing it as saved at 9:15 am.';

/** Books with one trip, and the importer's record of a followed folder. */
async function followedBooks(name) {
  const books = await stage.books(name);
  const { sql } = stage.server;
  await books.trip();
  await sql(`insert into sources.folders (folder, name, company_id) values ($1, 'Registers', $2)`, [
    books.id,
    books.id,
  ]);
  const addFile = (file) =>
    sql('insert into sources.folder_files (folder, name) values ($1, $2)', [books.id, file]);
  return {
    ...books,
    addFile,
    async addImportedFile(file, savedAt, records) {
      await addFile(file);
      await sql(
        `insert into sources.files (company_id, name, saved_at, imported_at, records, answers, keep, dropped_ids, kept_ids)
         values ($1, $2, $3, $3::timestamptz + '1 minute', $4, '{}', false, '{}', '{}')`,
        [books.id, file, savedAt, records],
      );
    },
    setProblem: (file, problem) =>
      sql('update sources.folder_files set problem = $1 where folder = $2 and name = $3', [
        problem,
        books.id,
        file,
      ]),
  };
}

test('the dashboard says when the books were saved, and Organisation lists their files', async () => {
  const books = await followedBooks();
  await books.addImportedFile('Trips.xlsx', SAVED_AT, 1204);
  await books.addImportedFile('Diesel.csv', '2027-01-04T18:00:00+05:30', 1);
  const phone = await stage.open(books);
  await phone.see(/^Updated 12:0\d pm · books saved 9:15 am$/);
  await phone.tap('Organisation');
  await phone.see('Diesel.csv');
  assert.deepEqual(await phone.page.getByTestId('source').allInnerTexts(), [
    'Diesel.csv\n1 record\nSaved 4 Jan 2027, 6:00 pm · read 4 Jan 2027, 6:01 pm',
    'Trips.xlsx\n1,204 records\nSaved 9:15 am · read 9:16 am',
  ]);
});

test('while a file cannot be read, every screen of figures says so and opens the cause', async () => {
  const books = await followedBooks('A Roadways');
  await books.addImportedFile('Trips.xlsx', SAVED_AT, 1);
  await books.setProblem('Trips.xlsx', PROBLEM);
  const phone = await stage.open([books, await stage.books('B Roadways')]);
  await phone.tap(NOTICE);
  await phone.see(PROBLEM);

  await phone.tap('Close', 'Compare companies');
  await phone.page.getByTestId('company').filter({ hasText: 'A Roadways' }).getByText(NOTICE).waitFor();
  await phone.tap('Back', 'Transactions');
  await phone.seeRows(/₹10,000/);
  await phone.see(NOTICE);
  await phone.tapRow('₹10,000');
  await phone.see('Trip C-1');
  await phone.see(NOTICE);
  await phone.tap('Back');
  await phone.openReport('Diesel Report');
  await phone.see(NOTICE);

  for (const address of [
    'checks',
    'checks/odd_date',
    'find?q=C-1',
    'payee?payee=Patil',
    'vouchers',
    'reports/unpaid-trips',
  ]) {
    await phone.page.goto(`${stage.server.url}/app/${books.id}/${address}`);
    await phone.see(NOTICE);
  }

  await phone.tap('Back', 'Dashboard');
  await phone.switchTo('B Roadways');
  await phone.see('Nothing recorded yet for B Roadways');
  await phone.seeNo(/could not be read|books saved/);
});

test('a file that was never read, and a folder that is gone, are told as such', async () => {
  const books = await followedBooks();
  await books.addImportedFile('Trips.xlsx', SAVED_AT, 1);
  await books.addFile('Diesel.csv');
  await books.setProblem('Diesel.csv', 'Was this diesel paid in cash?');
  const phone = await stage.open(books);
  await phone.see('Diesel.csv could not be read. It is not in these figures.');

  await stage.server.sql(`update sources.folders set problem = 'The folder is gone' where folder = $1`, [
    books.id,
  ]);
  await phone.tap('Refresh', /^2 files could not be read/);
  await phone.see('Diesel.csv, Trips.xlsx');
  assert.equal(await phone.text('The folder is gone').count(), 1);
});

test('an open screen follows a file that breaks and is mended, without a tap', async () => {
  const books = await followedBooks();
  await books.addImportedFile('Trips.xlsx', SAVED_AT, 1);
  const phone = await stage.open(books);
  await phone.see(/books saved 9:15 am$/);
  await books.setProblem('Trips.xlsx', PROBLEM);
  await phone.page.clock.fastForward(10000);
  await phone.see(NOTICE);

  await books.trip({ freight: 7500 });
  await books.setProblem('Trips.xlsx', null);
  await stage.server.sql('update sources.files set saved_at = $1, imported_at = $1 where company_id = $2', [
    '2027-01-06T11:59:00+05:30',
    books.id,
  ]);
  await phone.page.clock.fastForward(10000);
  await phone.seeTotals({ 'Trip income': '₹17,500' });
  await phone.see(/books saved 11:59 am$/);
  await phone.seeNo(NOTICE);
});

test('books that end months ago give their last date, and one tap goes there', async () => {
  const books = await stage.books();
  await books.trip({ date: '2025-08-12' });
  await books.fuel({ date: '2025-03-30' });
  await books.voucher({ date: '2025-06-02' });
  const phone = await stage.open(books);
  await phone.see('The newest record is dated 12 Aug 2025.');
  await phone.tap('Show August 2025');
  await phone.seeTotals({ 'Trip income': '₹10,000' });
  await phone.seeNo(/^The newest record/);

  await phone.tap('Transactions', 'Show August 2025');
  await phone.seeRows(/₹10,000/);
  await phone.tap('Vouchers', 'Show June 2025');
  await phone.seeRows(/₹14,800/);

  await phone.openReport('Diesel Report');
  await phone.see('The newest record is dated 30 Mar 2025.');
  await phone.tap('Show March 2025');
  await phone.seeRows(/₹4,600/);
});
