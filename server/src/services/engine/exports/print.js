import { EXPORT_FORMATS } from '../../../../../common/exports/formats.js';

/** Reads an export's rows, and gives the function that returns the JSON which the app draws a PDF from. */
export async function readPrint({ layout, scope, opened }) {
  const groups = new Map(opened.groups.map((group) => [group.key, { ...group, rows: [] }]));
  if (!layout.isFolded) {
    for await (const batch of opened.batches(EXPORT_FORMATS.print.maxRows)) {
      for (const { row, group } of batch) groups.get(group.key).rows.push(row);
    }
  }
  return () => Buffer.from(JSON.stringify({ scope, totals: opened.totals, groups: [...groups.values()] }));
}
