import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { pluck, rowsOf, useOffice } from './books/office.js';

const office = useOffice();

const run = (...args) => office.server.sql(...args);
const FOREIGN_KEY_VIOLATION = { code: '23503' };
const CHECK_VIOLATION = { code: '23514' };

test('the example in docs/desktop.md gives the figures that it promises', async () => {
  const page = await readFile(new URL('../../docs/desktop.md', import.meta.url), 'utf8');
  await office.server.db.write((trx) => sql.raw(/```sql\n(.*?)```/s.exec(page)[1]).execute(trx));
  const [{ id }] = await run("select id from companies where name = 'Example Roadlines'");
  const company = await office.joinCompany(id);
  const [{ date }] = await run('select date from trips where company_id = $1', [id]);
  const dashboard = await company.get('/dashboard', { from: date, to: date });
  assert.deepEqual([dashboard.trip_income, dashboard.trip_count], ['30000.00', 3]);
  const [paid] = await run('select id from vouchers where company_id = $1', [id]);
  const voucher = await company.detail('vouchers', paid);
  assert.deepEqual([voucher.net, voucher.trips.length, voucher.mismatches], ['14800.00', 2, []]);
});

test("a record cannot refer to another company's", async () => {
  const [company, other] = [await office.newCompany(), await office.newCompany()];
  const targets = {
    truck: 'trucks',
    driver: 'drivers',
    party: 'parties',
    bill: 'bills',
    voucher: 'vouchers',
    invoice: 'invoices',
  };
  const links = {
    trips: ['truck', 'driver', 'party', 'bill', 'voucher'],
    fuel_entries: ['truck'],
    bills: ['party'],
    invoices: ['party'],
    receipts: ['party', 'invoice'],
  };
  for (const [table, names] of Object.entries(links)) {
    for (const name of names) {
      const { id } = await other.add(targets[name]);
      await assert.rejects(company.add(table, { [`${name}_id`]: id }), FOREIGN_KEY_VIOLATION);
    }
  }
});

test('deleting a document unlinks or removes what depends on it', async () => {
  const company = await office.newCompany();
  const [bill, keptBill] = await company.addAll('bills', [{}, {}]);
  const voucher = await company.add('vouchers');
  const invoice = await company.add('invoices');
  const [trip, lostTrip] = await company.addAll('trips', [{ bill_id: bill.id, voucher_id: voucher.id }, {}]);
  await company.addAll('bill_trips', [
    { bill_id: bill.id, trip_id: trip.id },
    { bill_id: keptBill.id, trip_id: lostTrip.id },
  ]);
  await company.add('invoice_lines', { invoice_id: invoice.id });
  await company.add('receipts', { invoice_id: invoice.id });

  for (const [table, { id }] of Object.entries({
    bills: bill,
    vouchers: voucher,
    invoices: invoice,
    trips: lostTrip,
  })) {
    await run(`delete from ${table} where id = $1`, [id]);
  }
  assert.deepEqual(pluck((await company.get('/trips')).items, 'id', 'bill_id', 'voucher_id'), [
    [trip.id, null, null],
  ]);
  assert.deepEqual(
    pluck(rowsOf(await company.report('account', { drill: invoice.party_id })), 'invoice_id'),
    [null],
  );
  assert.deepEqual(await run('select from bill_trips where bill_id in ($1, $2)', [bill.id, keptBill.id]), []);
  assert.deepEqual(await run('select from invoice_lines where invoice_id = $1', [invoice.id]), []);
});

test('every foreign key is deferrable, and no table has a trigger of ours', async () => {
  const keys = await run(
    "select condeferrable from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace",
  );
  assert.deepEqual(new Set(pluck(keys, 'condeferrable')), new Set([true]));
  assert.deepEqual(await run('select tgname from pg_trigger where not tgisinternal'), []);
});

test('values that would spoil a total are refused', async () => {
  const company = await office.newCompany();
  await assert.rejects(company.add('trips', { freight: 'NaN' }), CHECK_VIOLATION);
  await assert.rejects(company.add('trips', { hire: 'NaN' }), CHECK_VIOLATION);
  await assert.rejects(company.add('invoices', { due_date: 'infinity' }), CHECK_VIOLATION);
  await assert.rejects(company.add('vouchers', { mode: 'credit' }), CHECK_VIOLATION);
});

test('text of any length can be written and found, and follows an edit', async () => {
  const company = await office.newCompany();
  const long = randomBytes(5000).toString('hex');
  const trip = await company.add('trips', { destination: long, slip_no: long, owner: long });
  await company.add('vouchers', { payee: long, payee_pan: long });
  await company.add('fuel_entries', { pump: long });
  assert.equal((await company.report('destination', { q: long.slice(-20) })).totals.trips, 1);

  await run("update trips set destination = 'Pune' where id = $1", [trip.id]);
  assert.deepEqual(pluck(rowsOf(await company.report('destination', { q: 'pune' })), 'label'), ['Pune']);
});
