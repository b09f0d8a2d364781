import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { inEnglish } from '../../../../../common/exports/copy.js';
import { headingOf } from '../../../../../common/exports/heading.js';
import { lacksPan, totalledColumns } from '../../../../../common/exports/rows.js';
import { formatDate } from '../../../../../common/format.js';
import { layoutOf } from '../../../../../common/reports/layout.js';
import { groupCells, readCells } from './cells.js';
import { holdRows } from './heldRows.js';
import { startSheet } from './worksheet.js';

// Between runs of this many rows, other requests are served and the compressor catches up.
const ROWS_AT_A_TIME = 50;

function headingRows({ scope, now, timeZone }) {
  const { title, facts, notes } = headingOf(scope, inEnglish);
  const time = now.toLocaleTimeString('en-IN', { timeZone, hour: 'numeric', minute: '2-digit' });
  return [
    [scope.company.name],
    [title],
    ...facts.map(({ label, value }) => [`${label}: ${value}`]),
    [`Exported: ${formatDate(scope.as_of)}, ${time}`],
    ...notes.map((note) => [note]),
  ];
}

function totalCells(columns, totals) {
  const totalled = totalledColumns(columns, totals);
  const cells = columns.map((column) => (totalled.includes(column) ? column.value(totals) : null));
  if (!columns[0].isFigure) cells[0] = inEnglish('export.total');
  return cells;
}

async function writeSheet(workbook, name, { columns, figures }, rows, source) {
  const { totals } = source.opened;
  const totalRow = totalCells(columns, totals);
  const otherFigures = figures.filter(({ key }) => !columns.some((column) => column.key === key));
  const otherRows = otherFigures.map((figure) => [figure.title, figure.value(totals)]);
  const sheet = startSheet(workbook, name, {
    heading: headingRows(source),
    columns,
    sample: [rows.longest, totalRow, ...otherRows],
    rowCount: rows.count(),
  });

  let written = 0;
  for (const cells of rows.release()) {
    sheet.addRow(cells);
    written += 1;
    if (written % ROWS_AT_A_TIME === 0) await setImmediate();
    source.signal.throwIfAborted();
  }

  // The gap keeps Excel from sorting the totals in with the rows.
  sheet.addRow([]);
  sheet.addRow(totalRow, { look: 'total' });
  for (const [index, figure] of otherFigures.entries()) {
    sheet.addRow(otherRows[index], { kinds: [undefined, figure] });
  }
  sheet.finish();
}

async function writeWorkbook(source, rows) {
  const { layout, scope, opened, now } = source;
  // Loaded on demand, since it would slow the start of every command.
  const { default: ExcelJS } = await import('exceljs');
  const stream = new PassThrough();
  const content = buffer(stream);
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
    created: now,
  });

  await writeSheet(workbook, layout.title, layout, rows, source);
  if (layout.group && !layout.isFolded) {
    const folded = layoutOf(scope.name, { ...scope.params, rows: 'none' });
    const subtotals = holdRows();
    subtotals.add(opened.groups.map((group) => groupCells(folded, group, scope.range)));
    await writeSheet(workbook, 'Subtotals', folded, subtotals, source);
  }
  await workbook.commit();
  return content;
}

/** A person reads a workbook, so it says where a PAN is missing. A CSV's PANs may go on to another program. */
function markMissingPans(column, scope) {
  if (column.key !== 'pan') return column;
  return {
    ...column,
    value: (row) => (lacksPan(row, scope.records_pans) ? inEnglish('export.noPan') : row.pan),
  };
}

/** Reads an export's rows, and gives the function that writes them as an Excel workbook. */
export async function readWorkbook(source) {
  const columns = source.layout.columns.map((column) => markMissingPans(column, source.scope));
  const rows = holdRows();
  await readCells({ ...source, layout: { ...source.layout, columns } }, rows.add);
  return () => writeWorkbook(source, rows);
}
