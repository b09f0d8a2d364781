import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { seedCompany } from '../src/seed/books.js';
import { listVouchers } from '../src/services/books/vouchers.js';
import { TODAY, useOffice } from './books/office.js';

const office = useOffice();

const NEW_VOUCHERS = 400;

const ROWS_READ = sql`
  select sum(pg_stat_get_xact_tuples_returned(oid))::bigint as count
  from pg_class where relnamespace = 'public'::regnamespace`;

/** Searches this month's vouchers, and counts the table rows and index entries that it took. */
function search(companyId, q) {
  return office.server.db.read(async (trx) => {
    const rowsRead = async () => (await ROWS_READ.execute(trx)).rows[0].count;
    const before = await rowsRead();
    const { totals } = await listVouchers({
      trx,
      companyId,
      today: TODAY,
      query: { q, page: 1, page_size: 50 },
    });
    return { found: totals.count, work: (await rowsRead()) - before };
  });
}

test('searching vouchers by truck does about the same work before the newest are analysed as after', async () => {
  const id = randomUUID();
  for (const table of ['trips', 'vouchers']) {
    await office.server.sql(`alter table ${table} set (autovacuum_enabled = off)`);
  }
  await office.server.db.write((trx) =>
    seedCompany(trx, { id, profile: 0, trips: 1500, today: '2026-12-31' }),
  );
  const company = await office.joinCompany(id);
  const truck = await company.add('trucks', { reg_no: 'TN 01 X 0007' });
  const vouchers = await company.addAll('vouchers', Array(NEW_VOUCHERS).fill({}));
  await company.addAll(
    'trips',
    vouchers.map((voucher) => ({ truck_id: truck.id, voucher_id: voucher.id })),
  );

  const unanalysed = await search(id, 'tn01x');
  await office.server.sql('analyze trips, vouchers');
  const analysed = await search(id, 'tn01x');
  assert.deepEqual([unanalysed.found, analysed.found], [NEW_VOUCHERS, NEW_VOUCHERS]);
  assert.ok(analysed.work >= NEW_VOUCHERS);
  assert.ok(unanalysed.work <= 3 * analysed.work, `${unanalysed.work} rows against ${analysed.work}`);
});
