import { sql } from 'kysely';
import { byPayee, oneGroup, readLabel, withDetails } from '../books/groupings.js';
import { byMonth } from '../books/periods.js';
import { allOf } from '../books/request.js';
import { accountsView, runningView } from './shared/balances.js';
import { readHiredTrucks, withTruckOwners } from './shared/truckOwners.js';

/** The diesel given to and deducted from the owners who meet `where`. Naming the only `payee` among them saves work. */
async function readDieselBook(request, { payee, where, matches = {} }) {
  const entries = { table: 'fuel_entries', where: request.owned, indexOrder: sql`truck_id` };
  const fuel = withTruckOwners(entries, await readHiredTrucks(request, payee));
  const given = {
    type: 'fuel',
    amount: 'amount',
    adds: true,
    from: sql`(select *, truck_owner as payee_key from ${fuel} fuel) given`,
    where: allOf(where, sql`payee_key is not null`),
    matches: matches.fuel,
  };
  const deducted = {
    type: 'voucher',
    amount: 'diesel_deduction',
    where: allOf(where, sql`diesel_deduction <> 0`),
    matches: matches.voucher,
  };
  return { addedAs: 'given', takenAs: 'deducted', postings: [given, deducted] };
}

export async function view(request) {
  const { narrowing, search, query } = request;
  const where = allOf(narrowing, await search?.owner(sql`payee_key`));
  const book = await readDieselBook(request, { payee: query.payee, where });
  const line = withDetails(byPayee(request), (owners) => owners.map(({ key }) => ({ key, payee: key })));
  return { ...accountsView(request, book, line), group: oneGroup };
}

export async function drill(request, payee) {
  const { narrowing, search } = request;
  const line = byPayee(request);
  if (!line.isKey(payee)) return undefined;
  const book = await readDieselBook(request, {
    payee,
    where: allOf(narrowing, sql`payee_key = ${payee}`),
    matches: { fuel: await search?.fuel(), voucher: await search?.voucher() },
  });
  return { ...runningView(request, book, byMonth), subject: () => readLabel(request, line, payee) };
}
