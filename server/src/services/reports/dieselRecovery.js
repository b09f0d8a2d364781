import { sql } from 'kysely';
import { byPayee, oneGroup, readLabel, withDetails } from '../books/groupings.js';
import { byMonth } from '../books/periods.js';
import { allOf } from '../books/request.js';
import { accountsView, runningView } from './shared/balances.js';
import { readHiredTrucks, withTruckOwners } from './shared/truckOwners.js';

const dieselBook = (trucks, where, matches = {}) => ({
  addedAs: 'given',
  takenAs: 'deducted',
  postings: [
    {
      type: 'fuel',
      amount: 'amount',
      adds: true,
      from: sql`(select *, truck_owner as payee_key from ${withTruckOwners('fuel_entries', trucks)} fuel) given`,
      where: allOf(where, sql`payee_key is not null`),
      matches: matches.fuel,
    },
    {
      type: 'voucher',
      amount: 'diesel_deduction',
      where: allOf(where, sql`diesel_deduction <> 0`),
      matches: matches.voucher,
    },
  ],
});

export async function view(request) {
  const { narrowing, search, query } = request;
  const trucks = await readHiredTrucks(request, query.payee);
  const book = dieselBook(trucks, allOf(narrowing, await search?.owner(sql`payee_key`)));
  const line = withDetails(byPayee(request), (owners) => owners.map(({ key }) => ({ key, payee: key })));
  return { ...accountsView(request, book, line), group: oneGroup };
}

export async function drill(request, owner) {
  const { narrowing, search } = request;
  const line = byPayee(request);
  if (!line.isKey(owner)) return undefined;
  const book = dieselBook(
    await readHiredTrucks(request, owner),
    allOf(narrowing, sql`payee_key = ${owner}`),
    {
      fuel: await search?.fuel(),
      voucher: await search?.voucher(),
    },
  );
  return { ...runningView(request, book, byMonth), subject: () => readLabel(request, line, owner) };
}
