import { isCounted, isInImport } from './entries.js';
import { numberKey } from './identity.js';
import { findInvoiceOfReceipt, findRecordOfTrip, indexByNumber } from './links.js';
import { groupBy, inBatches } from './lists.js';
import { makeUpBills } from './madeUpBills.js';

/** A Map from each entry to the one that its number names. */
async function linkEntries(entries, index, find) {
  const links = new Map();
  if (index.groups.length === 0) return links;
  // Thousands of records may share a number such as "Cash", so each day's is looked for only once.
  const targets = new Map();
  for await (const batch of inBatches(entries)) {
    for (const entry of batch) {
      const { row } = entry;
      const key = [row.date, index.keyOf(row), row[index.field]].join('\n');
      if (!targets.has(key)) targets.set(key, find(row, index));
      const target = targets.get(key);
      if (target) links.set(entry, target);
    }
  }
  return links;
}

/** Gives every bill, held or made up, and the bill of each trip. */
async function billTrips(companyId, trips, heldBills) {
  // A cancelled bill is looked for too, so that its trips do not make it up again.
  const known = heldBills.filter((bill) => isCounted(bill) || bill.row.cancelled);
  const billOf = await linkEntries(
    trips,
    indexByNumber(known, 'bill_no', { perParty: true }),
    findRecordOfTrip,
  );
  const withoutBill = trips.filter((trip) => !billOf.has(trip));
  const madeUp = makeUpBills(companyId, withoutBill, known);
  for (const [trip, bill] of billOf) {
    if (bill.row.cancelled) billOf.delete(trip);
  }
  for (const bill of madeUp) {
    for (const trip of bill.trips) billOf.set(trip, bill);
  }
  return { bills: [...heldBills.filter(isCounted), ...madeUp], billOf };
}

/** The numbers in this import's files that name nothing, with how many rows give each. */
function listUnlinked(kind, field, entries, links) {
  const unlinked = entries.filter((entry) => !links.has(entry) && isInImport(entry));
  const groups = groupBy(unlinked, (entry) => numberKey(entry.row[field]));
  // Other rows need no number, but an invoice line without one is left out of the books.
  if (kind !== 'invoice-lines') groups.delete('');
  return [...groups.values()].map((group) => ({
    kind,
    field,
    number: group[0].row[field],
    rows: group.length,
  }));
}

/** The entries that become records, by kind, and the links between them. */
export async function linkBooks(companyId, merged) {
  const entries = {};
  for (const [kind, all] of Object.entries(merged)) entries[kind] = all.entries.filter(isCounted);
  const { trips, vouchers, invoices, receipts, 'invoice-lines': lines } = entries;

  const { bills, billOf } = await billTrips(companyId, trips, merged.bills.entries);
  const voucherOf = await linkEntries(trips, indexByNumber(vouchers, 'voucher_no'), findRecordOfTrip);
  const invoiceIndex = indexByNumber(invoices, 'invoice_no', { perParty: true });
  const invoiceOf = await linkEntries(receipts, invoiceIndex, findInvoiceOfReceipt);
  const linkedLines = lines.filter((line) => line.invoice && isCounted(line.invoice));
  for (const line of linkedLines) invoiceOf.set(line, line.invoice);

  const unlinked = [
    ...listUnlinked('trips', 'bill_no', trips, billOf),
    ...listUnlinked('trips', 'voucher_no', trips, voucherOf),
    ...listUnlinked('invoice-lines', 'invoice_no', lines, invoiceOf),
    ...listUnlinked('receipts', 'invoice_no', receipts, invoiceOf),
  ];
  return {
    entries: { ...entries, bills, 'invoice-lines': linkedLines },
    billOf,
    voucherOf,
    invoiceOf,
    unlinked,
  };
}
