import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { written } from './books/exact.js';
import { pluck, useOffice } from './books/office.js';

const office = useOffice();

const YEAR = { from: '2026-04-01', to: '2027-03-31' };
const TABLES = [
  'trucks',
  'parties',
  'bills',
  'vouchers',
  'trips',
  'bill_trips',
  'invoices',
  'invoice_lines',
  'receipts',
  'fuel_entries',
];

// Amounts are counted in paise and weights in kilograms.
const rupees = (paise) => written(paise * 100n);
const tonnes = (kilograms) => written(kilograms * 10n, 3);
const toWholeRupee = (paise) => ((paise + 50n) / 100n) * 100n;

// Few days, payees and loads, so that many records are nearly repeats.
const haul = fc.record({
  date: fc.constantFrom('2026-03-31', '2026-04-01', '2026-11-04', '2027-01-06'),
  payee: fc.constantFrom('Om Sai Carriers', 'om sai  carriers', 'Patil Transport'),
  load: fc.oneof(fc.constantFrom(0n, 20000n), fc.bigInt(1n, 40000n)),
  rate: fc.oneof(fc.constantFrom(0n, 48500n), fc.bigInt(10000n, 99999n)),
  isWeighed: fc.boolean(),
  isRounded: fc.boolean(),
  isInterstate: fc.boolean(),
  isCash: fc.boolean(),
});

/** The records of one haul that was billed, paid for and settled without a mistake, by table. */
function cleanRecords(
  { date, payee, load, rate, isWeighed, isRounded, isInterstate, isCash },
  number,
  truck_id,
) {
  const asKept = (paise) => (isRounded ? toWholeRupee(paise) : paise);
  const freight = load * rate === 0n ? 900000n : asKept((load * rate + 500n) / 1000n);
  const halfTax = (freight * 9n) / 100n;
  const taxes = isInterstate
    ? { igst: rupees(2n * halfTax) }
    : { cgst: rupees(halfTax), sgst: rupees(halfTax) };
  const amount = rupees(freight);
  const total = rupees(asKept(freight + 2n * halfTax));
  const [party_id, bill_id, voucher_id, trip_id, invoice_id] = Array.from({ length: 5 }, () => randomUUID());
  const weights = isWeighed ? { gross_wt: tonnes(load + 9500n), tare_wt: tonnes(9500n) } : {};
  return {
    trucks: [],
    parties: [{ id: party_id }],
    bills: [
      {
        id: bill_id,
        date,
        party_id,
        gross: amount,
        deductions: '10.25',
        net: rupees(asKept(freight + 100000n - 1025n) - 100000n),
      },
    ],
    vouchers: [
      {
        id: voucher_id,
        date,
        payee,
        voucher_no: `PV-${number}`,
        gross: 2000,
        tds: 20,
        net: 1980,
        mode: isCash ? 'cash' : 'bank',
      },
    ],
    trips: [
      {
        id: trip_id,
        date,
        truck_id,
        party_id,
        bill_id,
        voucher_id,
        challan_no: `C-${number}`,
        ...weights,
        net_wt: tonnes(load),
        rate: rupees(rate),
        freight: amount,
      },
    ],
    bill_trips: [{ bill_id, trip_id, amount }],
    invoices: [{ id: invoice_id, date, party_id, taxable: amount, ...taxes, total, paid: total }],
    invoice_lines: [{ invoice_id, amount }],
    receipts: [{ id: randomUUID(), date, party_id, invoice_id, amount: total }],
    fuel_entries: [{ id: randomUUID(), date, truck_id }],
  };
}

function addCopy(rows, changes) {
  rows.push({ ...rows[0], id: randomUUID(), ...changes });
  return rows.at(-1);
}

const change = (rows, changes) => [Object.assign(rows[0], changes)];

/** Each fault: the check that must find it, and how to plant it in one haul, giving the rows to be found. */
const FAULTS = [
  ['does_not_add_up', ({ trips }) => change(trips, { gross_wt: 99, tare_wt: 1 })],
  ['does_not_add_up', ({ bills }) => change(bills, { deductions: 500 })],
  ['does_not_add_up', ({ bills }) => change(bills, { gross: 999999, deductions: 0, net: 999998 })],
  ['does_not_add_up', ({ vouchers }) => change(vouchers, { tds: '20.01' })],
  [
    'does_not_add_up',
    ({ invoices, invoice_lines: lines }) => {
      lines.push({ ...lines[0], amount: 250 });
      return invoices;
    },
  ],
  [
    'repeated_voucher',
    ({ vouchers }, number) => [
      ...change(vouchers, { payee: `Paid twice ${number}` }),
      addCopy(vouchers, { voucher_no: '' }),
    ],
  ],
  ['repeated_trip', ({ trips }) => [trips[0], addCopy(trips, { bill_id: null, destination: 'Elsewhere' })]],
  [
    'large_cash',
    ({ vouchers }, number) => [
      ...change(vouchers, { payee: `In cash ${number}`, mode: 'cash' }),
      addCopy(vouchers, { gross: 33041, net: 33021 }),
    ],
  ],
  ['bill_link', ({ trips }) => change(trips, { bill_id: null })],
  [
    'bill_link',
    ({ trips, bills, bill_trips: listings }) => {
      listings.push({ ...listings[0], bill_id: addCopy(bills).id });
      return trips;
    },
  ],
  ['odd_date', ({ fuel_entries: entries }) => change(entries, { date: '0026-12-30' })],
  ['odd_date', ({ receipts }) => change(receipts, { date: '2027-01-07' })],
  [
    'twin_truck',
    ({ trucks }, number) => [
      addCopy(trucks, { reg_no: `KA 22 C ${number}` }),
      addCopy(trucks, { reg_no: `ka22-c.${number}` }),
    ],
  ],
  [
    'paid_without_receipt',
    ({ parties, receipts }) => {
      addCopy(receipts, { amount: '-0.01' });
      return parties;
    },
  ],
];
const OF_ALL_DATES = ['odd_date', 'twin_truck', 'paid_without_receipt'];

/** Writes the hauls into a new company, with `faults[i]` in haul i, and compares each check with what was planted. */
async function assertFindings(hauls, faults) {
  const company = await office.newCompany();
  const truck = await company.add('trucks', { reg_no: 'MH 12 AB 1234' });
  const books = hauls.map((fields, number) => cleanRecords(fields, number, truck.id));
  const planted = faults.flatMap(([key, plant], number) => {
    const rows = plant(books[number], number);
    const isLookedAt = OF_ALL_DATES.includes(key) || hauls[number].date >= YEAR.from;
    return isLookedAt ? rows.map(({ id }) => ({ key, id })) : [];
  });
  for (const table of TABLES)
    await company.addAll(
      table,
      books.flatMap((records) => records[table]),
    );

  for (const { key, count } of (await company.get('/checks', YEAR)).items) {
    const expected = pluck(
      planted.filter((fault) => fault.key === key),
      'id',
    );
    const pages = await company.pages(`/checks/${key}`, { ...YEAR, page_size: 2 });
    assert.deepEqual(pages.flatMap(({ items }) => pluck(items, 'id')).sort(), expected.sort(), key);
    assert.equal(count, expected.length, key);
  }
}

const hauls = fc.noBias(fc.array(haul, { minLength: FAULTS.length, maxLength: 17 }));
const RUNS = { seed: 14, numRuns: 12, endOnFailure: true };

test('on random clean books the check finds nothing', () =>
  fc.assert(
    fc.asyncProperty(hauls, (clean) => assertFindings(clean, [])),
    RUNS,
  ));

test('with faults of each kind planted in them, it finds exactly those', () => {
  const faults = fc.shuffledSubarray(FAULTS, { minLength: FAULTS.length - 4 });
  return fc.assert(fc.asyncProperty(hauls, faults, assertFindings), RUNS);
});
