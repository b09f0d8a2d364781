import { addUp, exact, folded, groupedBy, quotient, sorted, total, written } from './exact.js';
import { TODAY } from './office.js';

// Each report as a plain calculation over arrays. A line's `records` are what it must drill to.

export const inRange = (rows, { from, to }) => rows.filter((row) => row.date >= from && row.date <= to);

const compact = (text) => folded(text).replace(/[ .-]/g, '');

export function finds(q, row, fields) {
  const has = (field) =>
    folded(row[field]).includes(folded(q)) ||
    (field === 'reg_no' && compact(row[field]).includes(compact(q)));
  return q === undefined || fields.some((field) => row[field] !== undefined && has(field));
}

const TRIP_TEXT = ['reg_no', 'party_name', 'destination', 'material', 'challan_no', 'slip_no'];
const matching = (rows, { range, q }, fields) =>
  (range ? inRange(rows, range) : rows).filter((row) => finds(q, row, fields));

const oldestFirst = (rows) => sorted(rows, (row) => [row.date]);
const monthOf = (row) => row.date.slice(0, 7);
const byDate = (rows, keyOf) => groupedBy(oldestFirst(rows), keyOf);
const asOne = (rows) => groupedBy(rows, () => 'all');
const byName = (rows, id, name) =>
  sorted(
    groupedBy(rows, (row) => row[id]),
    ({ key, rows: [row] }) => [folded(row[name]), key],
  );
// Free text has no id. Blank text comes last.
const byText = (rows, field) =>
  sorted(
    groupedBy(rows, (row) => folded(row[field])),
    ({ key }) => [key === '', key],
  ).map(({ key, rows: group }) => ({ label: key || '(blank)', rows: group }));

const records = (type, extras) => (rows) => rows.map((row) => ({ type, id: row.id, ...extras?.(row) }));

const report = (groups, figures, rowsOf) => ({
  totals: figures(groups.flatMap((group) => group.rows)),
  groups: groups.map(({ rows, ...group }) => ({ ...group, totals: figures(rows), rows: rowsOf(rows) })),
});

const lines = (type, figures, parts, labelOf) =>
  parts.map(({ label, rows }) => ({
    label: label ?? labelOf(rows[0]),
    ...figures(rows),
    records: report(byDate(rows, monthOf), figures, records(type)),
  }));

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

const where = (rows, field, value) => rows.filter((row) => row[field] === value);

const fuelFigures = (rows) => ({
  entries: rows.length,
  litres: total(rows, 'litres', 3),
  amount: total(rows, 'amount'),
  cash_amount: total(where(rows, 'mode', 'cash'), 'amount'),
  credit_amount: total(where(rows, 'mode', 'credit'), 'amount'),
});

/** A book of postings `{ type, id, date, plus, minus, shown }` with its running balance. */
function runningBook(postings, range, [plus, minus], periodOf) {
  const all = oldestFirst(postings).filter((row) => row.date <= range.to);
  const balance = (rows) => written(addUp(rows, 'plus') - addUp(rows, 'minus'));
  const figures = (rows, isBefore, isUpToEnd) => ({
    opening: balance(all.filter((row) => row.date < range.from || isBefore(row))),
    [plus]: total(rows, 'plus'),
    [minus]: total(rows, 'minus'),
    closing: balance(all.filter(isUpToEnd)),
  });
  const shown = inRange(all, range).filter((row) => row.shown);
  return {
    totals: figures(shown, () => false, Boolean),
    groups: groupedBy(shown, periodOf).map(({ key, rows }) => ({
      key,
      totals: figures(
        rows,
        (row) => periodOf(row) < key,
        (row) => periodOf(row) <= key,
      ),
      rows: rows.map((row) => ({
        type: row.type,
        id: row.id,
        [plus]: row.plus ?? '0.00',
        [minus]: row.minus ?? '0.00',
        balance: balance(all.slice(0, all.indexOf(row) + 1)),
      })),
    })),
  };
}

const post = (type, rows, side, field, q, fields) =>
  rows.map((row) => ({ type, id: row.id, date: row.date, [side]: row[field], shown: finds(q, row, fields) }));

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
  account(books, { range, q }) {
    const accounts = sorted(books.parties, (party) => [folded(party.name), party.id])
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
    const figures = (rows) =>
      Object.fromEntries(['opening', 'debit', 'credit', 'closing'].map((name) => [name, total(rows, name)]));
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
      ...Object.fromEntries(['gross', 'deductions', 'net'].map((name) => [name, total(rows, name)])),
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

  'pending-challan'(books, { q }) {
    const trips = oldestFirst(matching(where(books.trips, 'bill_id', null), { q }, TRIP_TEXT));
    return report(byName(trips, 'party_id', 'party_name'), haulage, records('trip'));
  },

  outstanding(books, { q }) {
    const debts = matching(books.invoices, { q }, ['party_name', 'invoice_no'])
      .map((invoice) => ({ ...invoice, ...debt(invoice) }))
      .filter((invoice) => exact(invoice.outstanding) > 0n);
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
};
