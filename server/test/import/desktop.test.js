import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { saveSources } from '../../src/import/store/save.js';
import { TABLES } from '../../src/seed/books/writer.js';
import { counted, useImporter } from './support/importer.js';
import { challans, csv } from './support/sources.js';

const newCompany = useImporter();

test("a desktop's records are used but never written, even one that a file repeats", async () => {
  const company = await newCompany();
  const truck = await company.add('trucks', { reg_no: 'mh-12-ab-1234' });
  const party = await company.add('parties', { name: 'KONKAN CEMENT' });
  const driver = await company.add('drivers', { name: 'DRIVER 01' });
  const names = { truck_id: truck.id, party_id: party.id, driver_id: driver.id };
  await company.add('trips', { ...names, date: '2026-12-10', challan_no: '1' });
  const before = await company.everything();

  const register = csv('a.csv', 'trips', challans(1, 1, { driver: 'Driver 01' }));
  assert.deepEqual(await company.writtenBy(() => company.put(register)), { trips: 1 });
  const ids = Object.values(names);
  assert.deepEqual(await company.values('trips', ...Object.keys(names)), [ids, ids]);

  await company.remove('a.csv');
  assert.deepEqual(await company.everything(), before);
});

test('an imported truck or party stays for as long as a desktop refers to it', async () => {
  const company = await newCompany();
  await company.put(csv('a.csv', 'trips', [{}]));
  const [{ truck_id, party_id }] = await company.records('trips');
  const entry = { date: '2026-12-10', amount: 1, mode: 'cash' };
  await company.insert('fuel_entries', [{ ...entry, truck_id, pump: '', litres: 0 }]);
  await company.insert('receipts', [{ ...entry, party_id }]);

  await company.remove('a.csv');
  assert.deepEqual(await company.values('trucks', 'id'), [truck_id]);

  await company.sql('delete from fuel_entries where truck_id = $1', [truck_id]);
  await company.put(csv('b.csv', 'vouchers', [{}]));
  assert.deepEqual(await company.values('trucks', 'id'), []);
  assert.deepEqual(await company.values('parties', 'id'), [party_id]);
});

test("a party's contact and credit days are the desktop's to set", async () => {
  const company = await newCompany();
  await company.put(csv('a.csv', 'invoices', [{ party: 'konkan cement' }]));
  await company.sql("update parties set contact = '1', credit_days = 5 where company_id = $1", [company.id]);
  await company.put(csv('a.csv', 'invoices', [{ party: 'Konkan Cement' }]));
  assert.deepEqual(await company.values('parties', 'name', 'contact', 'credit_days'), [
    ['Konkan Cement', '1', 5],
  ]);
  assert.deepEqual(await company.values('invoices', 'due_date'), ['2026-12-15']);
});

describe("an import is refused if it would take a desktop's record with", () => {
  const REFERENCES = {
    'a bill, which its trip is on': ['bills', (company, id) => company.add('trips', { bill_id: id })],
    'a voucher, which pays its trip': ['vouchers', (company, id) => company.add('trips', { voucher_id: id })],
    'an invoice, which its receipt pays': [
      'invoices',
      (company, id) => company.add('receipts', { invoice_id: id }),
    ],
    'an invoice, which has its line': [
      'invoices',
      (company, id) => company.add('invoice_lines', { invoice_id: id }),
    ],
    'a trip, which is on its bill': [
      'trips',
      async (company, id) =>
        company.add('bill_trips', { trip_id: id, bill_id: (await company.add('bills')).id }),
    ],
  };
  for (const [title, [kind, refer]] of Object.entries(REFERENCES)) {
    test(title, async () => {
      const company = await newCompany();
      const number = kind === 'trips' ? 'challan_no' : kind.replace(/s$/, '_no');
      await company.put(csv('b.csv', kind, [{ [number]: 'N-1' }]));
      await refer(company, (await company.records(kind))[0].id);
      const before = await company.everything();

      const refusal = { source: 'b.csv', message: new RegExp(`remove ${kind} .*: N-1 of 10 Dec 2026`) };
      await assert.rejects(company.remove('b.csv'), refusal);
      const corrected = csv('b.csv', kind, [{ [number]: 'N-2' }]);
      await assert.rejects(company.put([csv('a.csv', 'fuel', [{}]), corrected]), refusal);
      await assert.rejects(company.put(corrected, { dryRun: true }), refusal);
      assert.deepEqual(await company.everything(), before);
      assert.deepEqual(await company.sources('name'), ['b.csv']);
    });
  }
});

test("an imported trip stays on a desktop's bill and voucher when its row is edited", async () => {
  const company = await newCompany();
  await company.put(csv('a.csv', 'trips', challans(1, 1)));
  const [trip] = await company.records('trips');
  const [bill, voucher] = [await company.add('bills'), await company.add('vouchers')];
  await company.add('bill_trips', { bill_id: bill.id, trip_id: trip.id, amount: 5 });
  await company.sql('update trips set bill_id = $1, voucher_id = $2 where id = $3', [
    bill.id,
    voucher.id,
    trip.id,
  ]);

  await company.put(csv('a.csv', 'trips', challans(1, 1, { freight: 9 })));
  assert.deepEqual(await company.values('trips', 'freight', 'bill_id', 'voucher_id'), [
    ['9.00', bill.id, voucher.id],
  ]);
  assert.deepEqual(await company.values('bill_trips', 'amount'), ['5.00']);
});

test('imported records that a desktop edits or deletes are put back by the next import', async () => {
  const company = await newCompany();
  const register = csv('a.csv', 'trips', challans(1, 3, { freight: 100 }));
  await company.put(register);
  const before = await company.values('trips', 'id', 'freight');
  await company.sql('update trips set freight = 1 where id = $1', [before[0][0]]);
  await company.sql('delete from trips where id = $1', [before[1][0]]);

  const { counts } = await company.put(register);
  assert.deepEqual(counts, { trips: counted({ added: 1, changed: 1, unchanged: 1 }) });
  assert.deepEqual(await company.values('trips', 'id', 'freight'), before);
});

test("a desktop's trip comes after the imported ones of its day", async () => {
  const company = await newCompany();
  await company.put(csv('a.csv', 'trips', challans(1, 2)));
  await company.add('trips', { date: '2026-12-10', challan_no: '3' });
  assert.deepEqual(await company.values('trips', 'challan_no'), ['1', '2', '3']);
});

describe('a desktop that writes between the comparing and the writing', () => {
  function saveAfter(desktopWork, company, request) {
    async function write(work) {
      await desktopWork();
      return company.db.write(work);
    }
    return saveSources({ ...company.db, write }, company.id, request);
  }

  test('may delete a truck, which is then created', async () => {
    const company = await newCompany();
    const truck = await company.add('trucks', { reg_no: 'mh12ab1234' });
    const deleteTruck = () => company.sql('delete from trucks where id = $1', [truck.id]);
    await saveAfter(deleteTruck, company, { put: [csv('a.csv', 'fuel', [{}])] });
    assert.deepEqual(await company.values('trucks', 'reg_no'), ['MH 12 AB 1234']);
  });

  test('may refer to a voucher, which then stays', async () => {
    const company = await newCompany();
    await company.put(csv('a.csv', 'vouchers', [{}]));
    const [voucher_id] = await company.values('vouchers', 'id');
    const addTrip = () => company.add('trips', { voucher_id });
    await assert.rejects(saveAfter(addTrip, company, { remove: ['a.csv'] }), /desktop's own records/);
    assert.deepEqual(await company.values('trips', 'voucher_id'), [voucher_id]);
  });
});

const skip = !process.env.TEST_DATABASE_URL && 'PGlite runs one transaction at a time';

test('an import gives way to a desktop that locks tables in another order', { skip }, async () => {
  const company = await newCompany();
  const attempts = new EventEmitter();
  const write = (work) => company.db.write(work).finally(() => attempts.emit('end'));
  let importing;
  await company.db.write(async (desktop) => {
    await sql`lock table fuel_entries`.execute(desktop);
    importing = saveSources({ ...company.db, write }, company.id, { put: [csv('a.csv', 'fuel', [{}])] });
    await once(attempts, 'end', { signal: AbortSignal.timeout(60_000) });
    await sql`lock table trucks`.execute(desktop);
  });
  assert.deepEqual((await importing).counts, { fuel: counted({ added: 1 }) });
});

test("no role can reach the importer's own tables without a grant", async () => {
  const company = await newCompany();
  const rows = await company.sql("select has_schema_privilege('public', 'sources', 'usage') as reaches");
  assert.deepEqual(rows, [{ reaches: false }]);
});

test('sources outlast a desktop that truncates everything and inserts the company again', async () => {
  const company = await newCompany();
  const register = csv('a.csv', 'trips', challans(1, 2, { bill_no: 'B' }));
  await company.put(register);
  const ids = await company.values('trips', 'id');

  await company.sql(`truncate companies, ${TABLES}`);
  await assert.rejects(company.put(register), { source: 'a.csv', message: /company has been deleted/ });
  await company.sql("insert into companies (id, name, address, phone, email) values ($1, '', '', '', '')", [
    company.id,
  ]);
  assert.deepEqual(await company.sources('name'), ['a.csv']);

  await company.put(register);
  assert.deepEqual(await company.values('trips', 'id'), ids);
  assert.equal((await company.records('bill_trips')).length, 2);
});
