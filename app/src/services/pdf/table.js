import { t } from '../../i18n/translate';
import { CELL_PADDING, measureColumns } from './columnWidths';
import { markup } from './markup';
import { NIL } from './rows';
import { CELL, DETAIL_INDENT, GAP, LINE_HEIGHT } from './style';
import { lineCount } from './textSize';

const classOf = ({ kind, isFigure }) => (isFigure ? 'figure' : kind);

function cellContent(text) {
  if (!Array.isArray(text)) return text.trim();
  return text.map((part) => markup`<span class="whole">${part}</span> `);
}

const rowHeight = (lines, fontSize) =>
  Math.max(1, ...lines) * fontSize * LINE_HEIGHT + 2 * CELL.paddingY + CELL.rule;

function frameOf(columns, { fontSize, widths }) {
  const cols = widths.map((ems) => markup`<col style="width: ${ems * fontSize + CELL_PADDING}pt">`);
  const titles = columns.map((column) => markup`<th class="${classOf(column)}">${column.title}</th>`);
  const lines = columns.map(({ title }, index) => lineCount(title, widths[index], true));
  return {
    height: GAP + rowHeight(lines, fontSize),
    wrap: (rows) => markup`<div class="block"><table style="font-size: ${fontSize}pt">
      <colgroup>${cols}</colgroup><thead><tr>${titles}</tr></thead><tbody>${rows}</tbody></table></div>`,
  };
}

/** A row's label spans the columns before its first cell. */
function drawRow({ label, cells = {}, style, isBold, endsGroup }, columns, { fontSize, widths }) {
  const firstCell = columns.findIndex(({ key }) => key in cells);
  const labelSpan = firstCell === -1 ? columns.length : firstCell;
  const span = label ? labelSpan : 0;
  const drawn = [];
  const lines = [];

  if (span > 0) {
    const ems = widths.slice(0, span).reduce((total, width) => total + width);
    drawn.push(markup`<td colspan="${span}">${label.trim()}</td>`);
    lines.push(lineCount(label, ems - DETAIL_INDENT / fontSize, isBold));
  }
  for (let index = span; index < columns.length; index += 1) {
    const text = cells[columns[index].key] ?? '';
    drawn.push(markup`<td class="${classOf(columns[index])}">${cellContent(text)}</td>`);
    lines.push(lineCount(text, widths[index], isBold));
  }
  return {
    html: markup`<tr class="${style} ${isBold && 'bold'} ${endsGroup && 'ruled'}">${drawn}</tr>`,
    height: rowHeight(lines, fontSize),
  };
}

/**
 * A table of `rows` (see rows.js). A column with nothing in it but blanks and zeros is left out.
 * @returns {import('./blocks').Block}
 */
export function table(allColumns, rows) {
  const columns = allColumns
    .filter(
      ({ key }, index) => index === 0 || rows.some(({ cells }) => cells?.[key]?.length && cells[key] !== NIL),
    )
    .map((column) => ({ ...column, title: t(column.titleKey) }));
  const { minWidth, fit } = measureColumns(columns, rows);

  function layOut(width) {
    const sizes = fit(width);
    const frame = frameOf(columns, sizes);
    return rows.map((row, index) => ({
      ...drawRow(row, columns, sizes),
      table: frame,
      keepsWithNext: rows[index + 1]?.keepsWithPrevious,
      continuation: row.continuation && { ...drawRow(row.continuation, columns, sizes), table: frame },
    }));
  }
  return { minWidth, layOut };
}
