import { addUp, exact, folded, quotient, sorted, total, written } from './exact.js';
import { expectedDieselRecovery, expectedUnpaidTrips } from './expectedOwners.js';
import {
  asOne,
  byDate,
  byName,
  byText,
  finds,
  inRange,
  lines,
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
import { TODAY } from './office.js';

// Each report as a plain calculation over arrays. A line's `records` are what it must drill to.

const income = (rows) => ({ trips: rows.length, freight: total(rows, 'freight') });
const haulage = (rows) => ({ ...income(rows), net_wt: total(rows, 'net_wt', 3) });
const highestFreight = (parts) => sorted(parts, ({ rows }) => [-addUp(rows, 'freight')]);
const dayLabel = ({ date }) => new Date(date).toUTCString().slice(5, 16).replace(/^0/, '');

function rates(rows) {
  const rated = rows.filter((row) => exact(row.rate) !== 0n && exact(row.net_wt) !== 0n);
  const inOrder = sorted(rated, (row) => [exact(row.rate)]);
  const weight = addUp(rated, 'net_wt');
  return {
    ...haulage(rows),
    avg_rate: weight === 0n ? null : quotient(addUp(rated, 'freight'), weight),
    min_rate: inOrder[0]?.rate ?? null,
    max_rate: inOrder.at(-1)?.rate ?? null,
  };
}

const fuelFigures = (rows) => ({
  entries: rows.length,
  litres: total(rows, 'litres', 3),
  amount: total(rows, 'amount'),
  cash_amount: total(where(rows, 'mode', 'cash'), 'amount'),
  credit_amount: total(where(rows, 'mode', 'credit'), 'amount'),
});

export function expectedLedger(books, party, { range, q }) {
  const postings = [
    ...post('invoice', where(books.invoices, 'party_id', party), 'plus', 'total', q, ['invoice_no']),
    ...post('receipt', where(books.receipts, 'party_id', party), 'minus', 'amount', q, ['invoice_no']),
  ];
  return runningBook(postings, range, ['debit', 'credit'], monthOf);
}

const AGES = { not_due: 0, days_1_30: 30, days_31_60: 60, days_61_90: 90, days_over_90: Infinity };

function debt(invoice) {
  const days = Math.max(0, (Date.parse(TODAY) - Date.parse(invoice.due_date)) / 86400000);
  return { outstanding: written(exact(invoice.total) - exact(invoice.paid)), days_overdue: days };
}

function ageing(rows) {
  const ageOf = (row) => Object.keys(AGES).find((name) => row.days_overdue <= AGES[name]);
  const owed = (isCounted) => total(rows.filter(isCounted), 'outstanding');
  return {
    count: rows.length,
    outstanding: owed(Boolean),
    overdue: owed((row) => row.days_overdue > 0),
    ...Object.fromEntries(Object.keys(AGES).map((name) => [name, owed((row) => ageOf(row) === name)])),
  };
}

export const EXPECTED_REPORTS = {
  account(books, { range, q, party: chosen }) {
    const accounts = sorted(books.parties, (party) => [folded(party.name), party.id])
      .filter((party) => chosen === undefined || party.id === chosen)
      .filter((party) => finds(q, party, ['name']))
      .map((party) => ({
        label: party.name.trim() || '(blank)',
        records: expectedLedger(books, party.id, { range }),
      }))
      .map((line) => ({ ...line, ...line.records.totals }))
      .filter((line) => line.records.groups.length > 0 || exact(line.opening) !== 0n);
    const groups = [
      { label: 'Owing', rows: accounts.filter((line) => exact(line.closing) > 0n) },
      { label: 'In advance', rows: accounts.filter((line) => exact(line.closing) < 0n) },
      { label: 'Settled', rows: accounts.filter((line) => exact(line.closing) === 0n) },
    ];
    const figures = totalsOf(['opening', 'debit', 'credit', 'closing']);
    return report(
      groups.filter(({ rows }) => rows.length > 0),
      figures,
      (rows) => rows,
    );
  },

  'bill-register'(books, asked) {
    const figures = (rows) => ({
      count: rows.length,
      quantity: total(rows, 'quantity', 3),
      ...totalsOf(['gross', 'deductions', 'net'])(rows),
    });
    const bills = matching(books.bills, asked, ['bill_no', 'party_name']);
    return report(
      byDate(bills, (bill) => bill.date),
      figures,
      records('bill'),
    );
  },

  cash(books, { range, q }) {
    const inCash = (rows) => where(rows, 'mode', 'cash');
    const postings = [
      ...post('receipt', inCash(books.receipts), 'plus', 'amount', q, ['party_name', 'invoice_no']),
      ...post('voucher', inCash(books.vouchers), 'minus', 'net', q, ['payee', 'voucher_no']),
      ...post('fuel', inCash(books.fuel_entries), 'minus', 'amount', q, ['pump', 'reg_no']),
    ];
    return runningBook(postings, range, ['cash_in', 'cash_out'], (row) => row.date);
  },

  destination: (books, asked) =>
    report(asOne(matching(books.trips, asked, ['destination'])), rates, (rows) =>
      lines('trip', rates, highestFreight(byText(rows, 'destination'))),
    ),

  diesel(books, asked) {
    const pumps = (rows) => byText(rows, 'pump');
    const trucks = (rows) => byName(rows, 'truck_id', 'reg_no');
    const [outer, inner] = asked.by === 'pump' ? [pumps, trucks] : [trucks, pumps];
    return report(outer(matching(books.fuel_entries, asked, ['reg_no', 'pump'])), fuelFigures, (rows) =>
      lines('fuel', fuelFigures, inner(rows), (row) => row.reg_no),
    );
  },

  'trip-income': (books, asked) =>
    report(byDate(matching(books.trips, asked, TRIP_TEXT), monthOf), income, (rows) =>
      lines('trip', income, byDate(rows, dayLabel), dayLabel),
    ),

  'loading-slip'(books, asked) {
    const padded = (slip) => folded(slip).replace(/\d+/g, (digits) => digits.padStart(9, '0'));
    const trips = sorted(matching(books.trips, asked, TRIP_TEXT), (trip) => [
      trip.slip_no === '',
      padded(trip.slip_no),
      trip.date,
    ]);
    const figures = (rows) => ({
      trips: rows.length,
      ...Object.fromEntries(['gross_wt', 'tare_wt', 'net_wt'].map((name) => [name, total(rows, name, 3)])),
    });
    return report(asOne(trips), figures, records('trip'));
  },

  'pending-challan'(books, { q, party, truck }) {
    const trips = oldestFirst(matching(where(books.trips, 'bill_id', null), { q, party, truck }, TRIP_TEXT));
    return report(byName(trips, 'party_id', 'party_name'), haulage, records('trip'));
  },

  outstanding(books, { q, party, bucket }) {
    const debts = matching(books.invoices, { q, party }, ['party_name', 'invoice_no'])
      .map((invoice) => ({ ...invoice, ...debt(invoice) }))
      .filter((invoice) => exact(invoice.outstanding) > 0n)
      .filter((invoice) => bucket !== 'overdue' || invoice.days_overdue > 0);
    const parties = byName(
      sorted(debts, (row) => [row.due_date, row.date]),
      'party_id',
      'party_name',
    );
    const byDebt = sorted(parties, ({ rows }) => [-addUp(rows, 'outstanding')]);
    const expected = report(byDebt, ageing, records('invoice', debt));
    for (const { key, totals } of expected.groups) {
      const received = where(books.receipts, 'party_id', key).filter((receipt) => receipt.date <= TODAY);
      const spare = addUp(received, 'amount') - addUp(where(books.invoices, 'party_id', key), 'paid');
      totals.on_account = written(spare > 0n ? spare : 0n);
      const overpaid = where(books.invoices, 'party_id', key).filter(
        (row) => exact(row.paid) > exact(row.total),
      );
      totals.overpaid = written(addUp(overpaid, 'paid') - addUp(overpaid, 'total'));
    }
    return expected;
  },

  'transport-summary'(books, asked) {
    const withoutFuel = (rows) => ({ ...haulage(rows), fuel_amount: null, fuel_percent: null });
    function withFuel(rows) {
      const isListed = (entry) => rows.some((trip) => trip.truck_id === entry.truck_id);
      const fuel = addUp(inRange(books.fuel_entries, asked.range).filter(isListed), 'amount');
      const freight = addUp(rows, 'freight');
      const percent = freight === 0n ? null : quotient(100n * fuel, freight, 1);
      return { ...haulage(rows), fuel_amount: written(fuel), fuel_percent: percent };
    }
    const figures = asked.party ? withoutFuel : withFuel;
    return report(asOne(matching(books.trips, asked, ['reg_no'])), figures, (rows) => {
      const trucks = highestFreight(byName(rows, 'truck_id', 'reg_no'));
      return lines('trip', withoutFuel, trucks, (row) => row.reg_no).map((line, i) => ({
        ...line,
        ...figures(trucks[i].rows),
      }));
    });
  },

  'unpaid-trips': expectedUnpaidTrips,

  'diesel-recovery': expectedDieselRecovery,
};
