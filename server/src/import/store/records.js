import { sumOf } from '../amounts.js';
import { addDays } from './days.js';
import { isInImport } from './entries.js';
import { groupBy, mapInBatches } from './lists.js';
import { resolveNames } from './names.js';
import { allColumns, TABLES } from './tables.js';

// What the parties table gives a new party.
const DEFAULT_CREDIT_DAYS = 30;

/** By table, a function that gives the columns of an entry's record that are not simply its row's fields. */
function derivedColumns({ entries, billOf, voucherOf, invoiceOf }, { trucks, drivers, parties }, existing) {
  const creditDays = new Map(existing.parties.map((party) => [party.id, party.credit_days]));
  const receiptsOf = groupBy(entries.receipts, (receipt) => invoiceOf.get(receipt));

  function invoiceColumns(invoice) {
    const { date, party, contact, due_date, paid } = invoice.row;
    const partyId = parties.ids.get(party);
    const receipts = (receiptsOf.get(invoice) ?? []).map((receipt) => receipt.row);
    return {
      party_id: partyId,
      customer_name: party,
      contact: contact || null,
      due_date: due_date ?? addDays(date, creditDays.get(partyId) ?? DEFAULT_CREDIT_DAYS),
      paid: paid ?? sumOf(receipts, 'amount'),
    };
  }

  return {
    bills: (bill) => ({ party_id: parties.ids.get(bill.row.party) }),
    vouchers: () => ({}),
    trips: (trip) => ({
      truck_id: trucks.ids.get(trip.row.truck),
      driver_id: drivers.ids.get(trip.row.driver) ?? null,
      party_id: parties.ids.get(trip.row.party),
      bill_id: billOf.get(trip)?.id ?? null,
      voucher_id: voucherOf.get(trip)?.id ?? null,
    }),
    fuel_entries: (fuel) => ({ truck_id: trucks.ids.get(fuel.row.truck) }),
    invoices: invoiceColumns,
    invoice_lines: (line) => ({ invoice_id: invoiceOf.get(line).id, hsn: line.row.hsn || null }),
    receipts: (receipt) => ({
      party_id: parties.ids.get(receipt.row.party),
      invoice_id: invoiceOf.get(receipt)?.id ?? null,
    }),
  };
}

/** Gives the function that makes a table's record of an entry. */
function recordMaker(table, derive) {
  // Copies of one object share its shape, and are much quicker to fill and to write as JSON.
  const blank = Object.fromEntries(
    ['id', 'isInImport', ...allColumns(table)].map((name) => [name, undefined]),
  );
  return (entry) => {
    const record = { ...blank, id: entry.id, isInImport: isInImport(entry) };
    for (const column of table.columns) record[column] = entry.row[column];
    return Object.assign(record, derive(entry));
  };
}

function toBillTrip([trip, bill]) {
  const { net_wt, rate, freight } = trip.row;
  return { bill_id: bill.id, trip_id: trip.id, quantity: net_wt, rate, amount: freight };
}

/**
 * What the importer's part of each business table should hold, by table.
 * `books` is from `linkBooks`, and `existing` from `readNames`.
 */
export async function buildRecords(companyId, books, existing) {
  const everyEntry = Object.values(books.entries).flat();
  const names = {
    trucks: resolveNames(companyId, everyEntry, 'truck', existing),
    drivers: resolveNames(companyId, everyEntry, 'driver', existing),
    parties: resolveNames(companyId, everyEntry, 'party', existing),
  };
  const records = {
    trucks: names.trucks.records,
    drivers: names.drivers.records,
    parties: names.parties.records,
    bill_trips: Array.from(books.billOf, toBillTrip),
  };
  const derive = derivedColumns(books, names, existing);
  for (const table of TABLES.filter(({ kind }) => kind)) {
    const convert = recordMaker(table, derive[table.name]);
    records[table.name] = await mapInBatches(books.entries[table.kind], convert);
  }
  return records;
}
