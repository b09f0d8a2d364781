import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { exact, written } from './exact.js';

const DAY_MS = 86400000;
const oneOf = fc.constantFrom;

// Few distinct dates, so that records share days, at the edges of months, quarters and ageing buckets.
const day = fc
  .tuple(
    oneOf('2026-10-01', '2026-10-08', '2026-11-07', '2026-12-01', '2026-12-07', '2027-01-01', '2027-01-06'),
    oneOf(-1, 0, 1),
  )
  .map(([date, shift]) => new Date(Date.parse(date) + shift * DAY_MS).toISOString().slice(0, 10));

const decimal = (decimals, max) =>
  fc
    .oneof(fc.constant(0n), fc.bigInt(-max / 10n, max), fc.bigInt(1n, max), fc.bigInt(1n, 99n))
    .map((units) => written(units * 10n ** BigInt(4 - decimals), decimals));
// Large enough that a float would lose paise.
const money = decimal(2, 10n ** 15n);
const weight = decimal(3, 60000n);
const rate = decimal(4, 10n ** 8n);

const firm = oneOf(
  'Ram Roadlines',
  ' ram  roadlines ',
  'Ram Roadline',
  'A & B <Carriers>',
  'श्री गणेश',
  '',
  ' ',
  'Élan 100%',
  'élan 100%',
  '=a_b',
);
const number = oneOf('S-2', 's-9', 'S-10', 'S-010', '12', '7/A', '', 'T-1');
const link = fc.nat(11);
const some = (fields, maxLength = 14) => fc.array(fc.record(fields), { maxLength, size: 'max' });
const atLeastOne = (fields) => fc.array(fc.record(fields), { minLength: 1, maxLength: 4, size: 'max' });

const tables = fc.record({
  trucks: atLeastOne({ reg_no: oneOf('MH 12 AB 1234', 'mh-12.ab-1234', 'KA 22 C 4410', 'GJ 1 R 10', '') }),
  drivers: atLeastOne({ name: oneOf('Driver 01', 'Driver 02') }),
  parties: atLeastOne({ name: firm }),
  bills: some({
    date: day,
    bill_no: number,
    party_id: link,
    quantity: weight,
    rate,
    gross: money,
    deductions: money,
    net: money,
  }),
  vouchers: some({
    ...{ date: day, voucher_no: number, payee: firm, mode: oneOf('cash', 'bank') },
    ...{ gross: money, tds: money, diesel_deduction: money, net: fc.option(money, { freq: 2 }) },
  }),
  trips: some(
    {
      ...{
        date: day,
        destination: firm,
        material: oneOf('Sand', 'Gram'),
        challan_no: number,
        slip_no: number,
      },
      ...{ gross_wt: weight, tare_wt: weight, net_wt: weight, rate, freight: money, advance: money },
      ...{ owner: fc.option(firm, { freq: 2 }), hire: fc.option(money) },
      ...{ truck_id: link, party_id: link, driver_id: fc.option(link) },
      ...{ bill_id: fc.option(link, { freq: 2 }), voucher_id: fc.option(link) },
    },
    24,
  ),
  fuel_entries: some({
    date: day,
    truck_id: link,
    pump: firm,
    litres: weight,
    amount: money,
    mode: oneOf('cash', 'credit'),
  }),
  invoices: some({
    ...{ date: day, due_date: day, invoice_no: number, party_id: link, customer_name: firm },
    ...{ status: oneOf('billed', 'non_billed'), taxable: money, cgst: money, sgst: money, igst: money },
    ...{ total: money, paid: money },
  }),
  receipts: some({
    date: day,
    party_id: link,
    invoice_id: fc.option(link),
    amount: money,
    mode: oneOf('cash', 'bank'),
  }),
});

const LINKS = {
  truck_id: 'trucks',
  driver_id: 'drivers',
  party_id: 'parties',
  bill_id: 'bills',
  voucher_id: 'vouchers',
  invoice_id: 'invoices',
};

export const formulaNet = (voucher) =>
  exact(voucher.gross) - exact(voucher.tds) - exact(voucher.diesel_deduction);

/** Writes generated tables into a company, and returns their rows with ids and the names that they show. */
async function writeBooks(company, generated) {
  const books = {};
  for (const [table, rows] of Object.entries(generated)) {
    books[table] = rows.map((fields) => {
      const row = { ...fields, id: randomUUID() };
      for (const [column, target] of Object.entries(LINKS).filter(([name]) => Number.isInteger(row[name]))) {
        row[column] = books[target][row[column] % books[target].length]?.id ?? null;
      }
      if (table === 'vouchers') row.net ??= written(formulaNet(row));
      return row;
    });
    await company.insert(table, books[table]);
    const find = (target, id) => books[target]?.find((row) => row.id === id);
    for (const row of books[table]) {
      row.reg_no ??= find('trucks', row.truck_id)?.reg_no;
      row.invoice_no ??= find('invoices', row.invoice_id)?.invoice_no;
      row.party_name = find('parties', row.party_id)?.name;
    }
  }
  return books;
}

const request = fc.record({
  range: fc.oneof(
    fc.constant({ from: '2026-04-01', to: '2027-03-31' }),
    fc.constant({ from: '2026-11-01', to: '2027-01-31' }),
    fc.tuple(day, day).map((days) => ({ from: days.sort()[0], to: days[1] })),
  ),
  q: oneOf('RAM', ' ram road ', 'mh12ab', '1', 's-', '%', '_', 'ÉLAN', 'गणेश', 'a'),
  page_size: fc.integer({ min: 1, max: 9 }),
});

/** Checks `property({ company, books, range, q, page_size })` on seeded random books, all in one database. */
export function forRandomBooks(office, { seed, numRuns }, property) {
  const check = async (generated, asked) => {
    const company = await office.newCompany();
    await property({ company, books: await writeBooks(company, generated), ...asked });
  };
  return fc.assert(fc.asyncProperty(fc.noBias(tables), fc.noBias(request), check), {
    seed,
    numRuns,
    endOnFailure: true,
  });
}
