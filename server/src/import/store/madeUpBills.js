import { sumOf } from '../amounts.js';
import { daysBetween } from './days.js';
import { identityOf, recordId } from './identity.js';
import { indexByNumber } from './links.js';
import { compareText } from './lists.js';

// Trips further apart than this are on two bills that share a number.
const MAX_DAYS_IN_A_BILL = 180;

function splitByDate(trips) {
  const runs = [];
  for (const trip of trips.toSorted((a, b) => compareText(a.row.date, b.row.date))) {
    const run = runs.at(-1);
    if (run && daysBetween(run[0].row.date, trip.row.date) <= MAX_DAYS_IN_A_BILL) run.push(trip);
    else runs.push([trip]);
  }
  return runs;
}

function billOf(rows) {
  const [first] = rows;
  const billDates = rows.map((row) => row.bill_date).filter(Boolean);
  const freight = sumOf(rows, 'freight');
  return {
    date: billDates.sort().at(-1) ?? rows.at(-1).date,
    bill_no: first.bill_no,
    party: first.party,
    quantity: sumOf(rows, 'net_wt', 3),
    rate: rows.every((row) => row.rate === first.rate) ? first.rate : '0.0000',
    gross: freight,
    deductions: '0.00',
    net: freight,
  };
}

/**
 * Bills for the trips whose bill number no sheet holds. Each has the shape of an entry, and its `trips`.
 * `heldBills` are the entries of the sheets of bills.
 */
export function makeUpBills(companyId, trips, heldBills) {
  const takenIds = new Set(heldBills.map((bill) => bill.id));

  // The id that the bill would have in a sheet, so that it keeps it when such a sheet is imported.
  function takeId(row) {
    for (let occurrence = 0; ; occurrence += 1) {
      const id = recordId(companyId, 'bills', identityOf('bills', row), occurrence);
      if (takenIds.has(id)) continue;
      takenIds.add(id);
      return id;
    }
  }

  const { groups } = indexByNumber(trips, 'bill_no', { perParty: true });
  return groups.flatMap(splitByDate).map((billedTrips) => {
    const row = billOf(billedTrips.map((trip) => trip.row));
    const holders = [...new Set(billedTrips.flatMap((trip) => trip.holders))];
    return { id: takeId(row), row, holders, isMadeUp: true, trips: billedTrips };
  });
}
