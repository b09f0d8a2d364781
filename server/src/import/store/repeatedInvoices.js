import { identityOf } from './identity.js';
import { inBatches } from './lists.js';
import { describeRow, describeSheet, describeSome, refusal } from './refusals.js';

async function findRepeats(rows) {
  const firstRows = new Map();
  const repeats = [];
  for await (const batch of inBatches(rows.filter((row) => !row.cancelled))) {
    for (const row of batch) {
      const key = `${row.total} ${identityOf('invoices', row)}`;
      if (firstRows.has(key)) repeats.push({ row, first: firstRows.get(key) });
      else firstRows.set(key, row);
    }
  }
  return repeats;
}

/** Refuses a sheet that gives an invoice's whole total on several rows. */
export async function refuseRepeatedInvoices(source) {
  for (const sheet of source.sheets.filter(({ kind }) => kind === 'invoices')) {
    const repeats = await findRepeats(sheet.rows);
    if (repeats.length === 0) continue;
    const listed = describeSome(repeats, ({ row, first }) => `${describeRow(row)} repeats row ${first.row}`);
    throw refusal(
      source.name,
      `${describeSheet(source.name, sheet.name)} repeats invoices with their totals, which would multiply ` +
        `what is owed: ${listed}. Export one row for each invoice, not one for each of its lines.`,
    );
  }
}
