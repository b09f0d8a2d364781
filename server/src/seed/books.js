import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { subMonths } from 'date-fns/subMonths';
import { sql } from 'kysely';
import { toCalendarDate, toIsoDate } from '../../../common/dates.js';
import { billCustomers } from './books/billing.js';
import { createChance } from './books/chance.js';
import { createFleet, sellTrucks } from './books/fleet.js';
import { COMPANY_PROFILES } from './books/names.js';
import { payOwners } from './books/payments.js';
import { driveTrips, spreadTrips } from './books/trips.js';
import { createWriter, TABLES } from './books/writer.js';

export { COMPANY_PROFILES };

const MONTHS = 14;
const WEEK = 7;
const WEEKS_SINCE_TRUCKS_WERE_SOLD = 10;

async function resetCompany(trx, id, profile) {
  await trx
    .insertInto('companies')
    .values({ id, ...profile })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(profile))
    .execute();
  const owned = TABLES.filter((table) => !['bill_trips', 'invoice_lines'].includes(table));
  for (const table of owned.reverse()) await trx.deleteFrom(table).where('company_id', '=', id).execute();
}

/**
 * Creates or renews a company with `trips` trips and the records that follow from them, over the 14
 * months up to `today`. The same arguments give the same books. Each week's trips are billed and paid
 * for in the week after, so only one week is ever held in memory.
 */
export async function seedCompany(trx, { id, profile, trips, today, seed = 1, onProgress }) {
  await resetCompany(trx, id, COMPANY_PROFILES[profile]);
  if (!trips) return;

  const end = toCalendarDate(today);
  const days = eachDayOfInterval({ start: subMonths(end, MONTHS), end }).map(toIsoDate);
  const tripsOn = spreadTrips(days, trips);
  const writer = createWriter(trx, id);
  const books = { today, add: writer.add, ...createChance(`${id} ${seed}`) };
  const fleet = createFleet(books, trips);

  for (let weeksBack = Math.ceil(days.length / WEEK) - 1; weeksBack >= 0; weeksBack--) {
    if (weeksBack === WEEKS_SINCE_TRUCKS_WERE_SOLD) sellTrucks(fleet);
    const next = days.length - weeksBack * WEEK;
    const week = days.slice(Math.max(0, next - WEEK), next);
    const driven = week.flatMap((day) => driveTrips(books, fleet, day, tripsOn[day]));
    if (weeksBack > 0) {
      const settling = { days: days.slice(next, next + WEEK), weeksAgo: weeksBack - 1 };
      billCustomers(books, fleet, driven, settling);
      payOwners(books, driven, settling);
    }
    await writer.flush();
    onProgress?.(next / days.length);
  }
  // The embedded database has no autovacuum to gather statistics.
  await sql.raw(`analyze ${TABLES}`).execute(trx);
}
