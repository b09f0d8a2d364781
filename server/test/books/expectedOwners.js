import { exact, folded, sorted, total, written } from './exact.js';
import {
  asOne,
  byText,
  finds,
  matching,
  monthOf,
  oldestFirst,
  post,
  records,
  report,
  runningBook,
  totalsOf,
  TRIP_TEXT,
  where,
} from './expectedParts.js';

// The reports on truck owners as plain calculations. An owner goes by their folded name, and nobody by ''.

const DAY_MS = 86400000;

function ownerNamedBy(books, trip) {
  const [voucher] = where(books.vouchers, 'id', trip.voucher_id);
  return folded(voucher?.payee ?? '') || folded(trip.owner ?? '');
}

/** Whose the truck of a trip or a fuel entry was on its date. */
export function truckOwner(books, { truck_id, reg_no, date }) {
  const naming = oldestFirst(where(books.trips, 'truck_id', truck_id)).filter((trip) =>
    ownerNamedBy(books, trip),
  );
  if (reg_no === '' || naming.length === 0) return '';
  const latest = naming.findLast((trip) => trip.date <= date);
  if (latest) return ownerNamedBy(books, latest);
  const daysToFirst = (Date.parse(naming[0].date) - Date.parse(date)) / DAY_MS;
  return daysToFirst <= 30 ? ownerNamedBy(books, naming[0]) : '';
}

const toPay = ({ hire, advance }) => (exact(hire ?? 0) === 0n ? null : written(exact(hire) - exact(advance)));

export function expectedUnpaidTrips(books, { q, party, truck }) {
  const unpaid = oldestFirst(where(books.trips, 'voucher_id', null))
    .map((trip) => ({
      ...trip,
      owner: ownerNamedBy(books, trip) || truckOwner(books, trip),
      to_pay: toPay(trip),
    }))
    .filter((trip) => trip.owner !== '');
  const figures = (rows) => ({
    trips: rows.length,
    net_wt: total(rows, 'net_wt', 3),
    ...totalsOf(['advance', 'hire', 'to_pay'])(rows),
    trips_without_hire: where(rows, 'to_pay', null).length,
  });
  const owners = byText(matching(unpaid, { q, party, truck }, ['owner', ...TRIP_TEXT]), 'owner');
  const expected = report(
    owners,
    figures,
    records('trip', ({ to_pay }) => ({ to_pay })),
  );

  const unlinked = books.vouchers.filter(
    (voucher) => where(books.trips, 'voucher_id', voucher.id).length === 0,
  );
  for (const { label: owner, totals } of expected.groups) {
    const [oldest] = where(unpaid, 'owner', owner);
    const since = unlinked.filter(({ payee, date }) => folded(payee) === owner && date >= oldest.date);
    totals.paid_unlinked = total(since, 'gross');
  }
  return expected;
}

export function expectedDieselRecovery(books, { range, q }) {
  const given = books.fuel_entries
    .map((entry) => ({ ...entry, owner: truckOwner(books, entry) }))
    .filter((entry) => entry.owner !== '');
  const deducted = books.vouchers
    .map((voucher) => ({ ...voucher, owner: folded(voucher.payee) }))
    .filter((voucher) => exact(voucher.diesel_deduction) !== 0n);

  function lineOf({ label, rows: [{ owner }] }) {
    const postings = [
      ...post('fuel', where(given, 'owner', owner), 'plus', 'amount'),
      ...post('voucher', where(deducted, 'owner', owner), 'minus', 'diesel_deduction'),
    ];
    const book = runningBook(postings, range, ['given', 'deducted'], monthOf);
    return { label, ...book.totals, records: book };
  }
  const found = [...given, ...deducted].filter((row) => finds(q, row, ['owner']));
  const lines = byText(found, 'owner')
    .map(lineOf)
    .filter((line) => line.records.groups.length > 0 || exact(line.opening) !== 0n);
  const highestFirst = sorted(lines, (line) => [-exact(line.closing)]);
  return report(asOne(highestFirst), totalsOf(['opening', 'given', 'deducted', 'closing']), (rows) => rows);
}
