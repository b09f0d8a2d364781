import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import ExcelJS from 'exceljs';
import { KINDS } from './kinds.js';
import { MAX_ROWS } from './read/limits.js';

const UNIT_IN_HEADER = { weight: ' (tonnes)', rate: ' (per tonne)', percent: ' (%)' };
const NUMBER_FORMATS = { 2: '#,##0.00', 3: '#,##0.000', 4: '#,##0.00##' };
const COLUMN_WIDTH = 22;

function formatOf(field) {
  if (field.type === 'number') return NUMBER_FORMATS[field.places];
  // The month's name shows at once if Excel has taken 03/12 for March. Text keeps the zeros of challan 0012.
  return field.type === 'date' ? 'dd-mmm-yyyy' : '@';
}

function choicesOf(field) {
  if (field.type !== 'status') return field.values;
  return field.sheetOnly ? ['cancelled'] : ['billed', 'non-billed', 'cancelled'];
}

function addSheet(workbook, { title, fields, required }) {
  const sheet = workbook.addWorksheet(title, { views: [{ state: 'frozen', ySplit: 1 }] });
  Object.entries(fields).forEach(([name, field], index) => {
    const column = sheet.getColumn(index + 1);
    column.width = COLUMN_WIDTH;
    column.numFmt = formatOf(field);

    const header = sheet.getCell(1, index + 1);
    header.value = field.headers[0] + (UNIT_IN_HEADER[field.measure] ?? '');
    header.font = { name: 'Calibri', size: 11, bold: required.flat().includes(name) };
    header.alignment = { horizontal: field.type === 'number' ? 'right' : 'left' };
    header.border = { bottom: { style: 'thin' } };

    const choices = choicesOf(field);
    if (choices) {
      const cells = `${column.letter}2:${column.letter}${MAX_ROWS + 1}`;
      sheet.dataValidations.add(cells, { type: 'list', allowBlank: true, formulae: [`"${choices.join()}"`] });
    }
  });
}

/** Writes an empty workbook with a sheet for each kind. The headers of required fields are bold. */
export async function writeTemplate(path) {
  if (extname(path).toLowerCase() !== '.xlsx')
    throw new Error(`The template's name must end in .xlsx, and ${path} does not.`);
  const workbook = new ExcelJS.Workbook();
  for (const kind of Object.values(KINDS)) addSheet(workbook, kind);
  try {
    await writeFile(path, await workbook.xlsx.writeBuffer(), { flag: 'wx' });
  } catch (error) {
    if (error.code === 'EEXIST') throw new Error(`${path} already exists. Choose another name.`);
    throw new Error(`Cannot write ${path}: ${error.message}`);
  }
}
