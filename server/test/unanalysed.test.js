import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { seedCompany } from '../src/seed/books.js';
import { TABLES } from '../src/seed/books/writer.js';
import { readChecks } from '../src/services/books/checks.js';
import { findRecords } from '../src/services/books/find.js';
import { listVouchers } from '../src/services/books/vouchers.js';
import { TODAY, useOffice } from './books/office.js';

const office = useOffice();

const NEW_TRIPS = 400;

const ROWS_READ = sql`
  select sum(pg_stat_get_xact_tuples_returned(oid))::bigint as count
  from pg_class where relnamespace = 'public'::regnamespace`;

const REQUESTS = {
  'vouchers by truck': async (input) => (await listVouchers(input)).totals.count,
  find: async (input) =>
    (await findRecords({ ...input, query: { ...input.query, type: 'voucher' } })).items.length,
  'books check': async (input) => (await readChecks(input)).items[0].count,
};

/** Runs a request about this month, and counts the table rows and index entries that it took. */
function measure(companyId, request) {
  return office.server.db.read(async (trx) => {
    const rowsRead = async () => (await ROWS_READ.execute(trx)).rows[0].count;
    const before = await rowsRead();
    const query = { q: 'tn01x', page: 1, page_size: NEW_TRIPS };
    assert.equal(await request({ trx, companyId, today: TODAY, query }), NEW_TRIPS);
    return (await rowsRead()) - before;
  });
}

/** This month's trips by one truck, each with its own voucher, and its own bill that does not add up. */
async function addNewRecords(company) {
  const truck = await company.add('trucks', { reg_no: 'TN 01 X 0007' });
  const ids = Array.from({ length: NEW_TRIPS }, () => randomUUID());
  const rowsOf = {
    vouchers: (id) => ({ id }),
    bills: (id) => ({ id }),
    trips: (id) => ({ id, truck_id: truck.id, voucher_id: id, bill_id: id }),
    bill_trips: (id) => ({ bill_id: id, trip_id: id, amount: 500 }),
  };
  for (const [table, toRow] of Object.entries(rowsOf)) await company.addAll(table, ids.map(toRow));
}

for (const whose of ['a known company', 'a new company']) {
  test(`requests do about the same work before the newest records of ${whose} are analysed as after`, async () => {
    for (const table of TABLES)
      await office.server.sql(`alter table ${table} set (autovacuum_enabled = off)`);
    const known = { id: randomUUID(), profile: 0, trips: 1500, today: '2026-12-31' };
    await office.server.db.write((trx) => seedCompany(trx, known));
    const company = await (whose === 'a new company' ? office.newCompany() : office.joinCompany(known.id));
    await addNewRecords(company);

    const unanalysed = {};
    for (const [name, request] of Object.entries(REQUESTS))
      unanalysed[name] = await measure(company.id, request);
    await office.server.sql('analyze');
    for (const [name, request] of Object.entries(REQUESTS)) {
      const analysed = await measure(company.id, request);
      assert.ok(analysed >= NEW_TRIPS, name);
      assert.ok(unanalysed[name] <= 3 * analysed, `${name}: ${unanalysed[name]} rows against ${analysed}`);
    }
  });
}
