import { lengthOf } from './heldRows.js';
import { toWorkbookCell } from './workbookCells.js';

const TEXT = { kind: 'text' };
const FONT = { name: 'Calibri', size: 11 };
const BOLD = { ...FONT, bold: true };
const THIN = { style: 'thin' };

const LOOKS = {
  plain: { font: FONT },
  title: { font: { ...BOLD, size: 14 } },
  bold: { font: BOLD },
  header: {
    font: BOLD,
    fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFF2F0EB' } },
    border: { bottom: THIN },
  },
  total: { font: BOLD, border: { top: THIN } },
};

// In characters. The margin leaves room for commas and for the header's filter button.
const WIDEST_COLUMN = 45;
const NARROWEST_COLUMN = 11;
const MARGIN = 5;
const A4 = 9;

function alignmentOf(column, previous) {
  if (column.isFigure) return { horizontal: 'right' };
  // Text would otherwise touch the figure on its left.
  return { horizontal: 'left', indent: previous?.isFigure ? 1 : 0 };
}

function widthOf(values) {
  const longest = Math.max(...values.map(lengthOf));
  return Math.min(Math.max(longest + MARGIN, NARROWEST_COLUMN), WIDEST_COLUMN);
}

/**
 * Starts a sheet with the lines of `heading` above a frozen header of `columns`, which are as wide
 * as the rows in `sample` need. Rows are written out as they are added.
 */
export function startSheet(workbook, name, { heading, columns, sample, rowCount }) {
  const headerRow = heading.length + 2;
  const sheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', ySplit: headerRow }],
    autoFilter: {
      from: { row: headerRow, column: 1 },
      to: { row: headerRow + rowCount, column: columns.length },
    },
    pageSetup: {
      paperSize: A4,
      orientation: 'landscape',
      fitToPage: true,
      fitToHeight: 0,
      printTitlesRow: `${headerRow}:${headerRow}`,
    },
  });
  sheet.columns = columns.map(({ title }, index) => ({
    width: widthOf([title, ...sample.map((values) => values[index])]),
  }));

  // The library works a style out anew for each object that it has not seen.
  const styles = new Map();
  function styleOf(look, format, alignment) {
    const key = `${look} ${alignment.horizontal} ${alignment.indent} ${format}`;
    if (!styles.has(key)) styles.set(key, { ...LOOKS[look], numFmt: format, alignment });
    return styles.get(key);
  }

  /** `kinds` stands in for the sheet's columns in a row that is not one of the table's. */
  function addRow(values, { look = 'plain', kinds = columns } = {}) {
    const row = sheet.addRow([]);
    for (const [index, content] of values.entries()) {
      const column = kinds[index] ?? TEXT;
      // A title stands on the same side as its figures, but is text.
      const { value, format } = toWorkbookCell(look === 'header' ? TEXT : column, content);
      const cell = row.getCell(index + 1);
      cell.value = value;
      cell.style = styleOf(look, format, alignmentOf(column, kinds[index - 1]));
    }
    row.commit();
  }

  const [company, title, ...details] = heading;
  addRow(company, { look: 'title', kinds: [] });
  addRow(title, { look: 'bold', kinds: [] });
  for (const detail of details) addRow(detail, { kinds: [] });
  addRow([]);
  addRow(
    columns.map((column) => column.title),
    { look: 'header' },
  );

  return { addRow, finish: () => sheet.commit() };
}
