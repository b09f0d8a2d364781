import { formatDate, formatNumber } from '../../../common/format.js';
import { KINDS } from '../import/kinds.js';
import { WEIGHT_UNIT_NAMES } from '../import/read/cells/unitWords.js';
import { oneLine, print } from './output.js';

const LABEL_WIDTH = 13;
const MOST_NUMBERS_LISTED = 20;
const DATE_ORDERS = { dmy: 'read day first', mdy: 'read month first' };
const OUTCOMES = ['added', 'changed', 'removed', 'unchanged'];

const rowCount = (count) => `${formatNumber(count)} ${count === 1 ? 'row' : 'rows'}`;

/** The `items` that were kept of `count`, and how many more there are. */
function firstOf(count, items) {
  const others = count - items.length;
  return items.join(', ') + (others > 0 ? ` and ${formatNumber(others)} more` : '');
}

const columnName = ({ letter, header }) => (header ? `${letter} "${header}"` : letter);

function describeColumn(column, field) {
  const taken = `${column.field} from ${columnName(column)}`;
  if (!column.unit) return taken;
  return field.measure === 'rate'
    ? `${taken}, per ${WEIGHT_UNIT_NAMES[column.unit]}`
    : `${taken}, in ${WEIGHT_UNIT_NAMES[column.unit]}s`;
}

function describeSum(name, sum, field) {
  return `${name} ${formatNumber(sum, field.places)}${field.measure === 'weight' ? ' t' : ''}`;
}

function describeDates({ firstDate, lastDate, dates }) {
  const span = `${formatDate(firstDate)} to ${formatDate(lastDate)}`;
  return dates ? `${span}, ${DATE_ORDERS[dates]}` : span;
}

function describeRepeats({ count, rows }) {
  const pairs = rows.map(({ row, sameAs }) => `row ${row} repeats row ${sameAs}`);
  return `${firstOf(count, pairs)}; all are counted`;
}

function printUnder(label, lines) {
  lines.forEach((line, index) =>
    print(`  ${(index === 0 ? label : '').padEnd(LABEL_WIDTH)}${oneLine(line)}`),
  );
}

const layoutOf = ({ kind, summary }) => JSON.stringify([kind, summary.columns, summary.ignored]);

// Twelve months of the same columns would scroll the sums out of sight.
function printColumns(source, sheet) {
  const first = source.sheets.find((other) => other.summary.count > 0 && layoutOf(other) === layoutOf(sheet));
  if (first !== sheet) return printUnder('Columns', [`as in sheet "${first.name}"`]);
  const { columns, ignored } = sheet.summary;
  printUnder(
    'Columns',
    columns.map((column) => describeColumn(column, KINDS[sheet.kind].fields[column.field])),
  );
  if (ignored.length > 0) printUnder('Ignored', [ignored.map(columnName).join(', ')]);
}

function printSheet(source, sheet) {
  const { name, kind, summary } = sheet;
  const { fields } = KINDS[kind];
  print(`${source.name}${name && `, sheet "${name}"`}: ${rowCount(summary.count)} of ${kind}`);
  if (summary.count > 0) {
    printColumns(source, sheet);
    printUnder(
      'Set',
      summary.set.map(({ field, value }) => `${field} = ${value || '(blank)'}`),
    );
    printUnder(
      'Worked out',
      summary.workedOut.map(({ field, count }) => `${field} in ${rowCount(count)}`),
    );
    if (summary.repeated.count > 0) printUnder('Repeated', [describeRepeats(summary.repeated)]);
    if (summary.firstDate) printUnder('Dates', [describeDates(summary)]);
    printUnder(
      'Sums',
      Object.entries(summary.sums).map(([field, sum]) => describeSum(field, sum, fields[field])),
    );
  }
  printUnder(
    'Passed over',
    summary.passedOver.map(
      ({ reason, count, rows }) => `${count === 1 ? 'row' : 'rows'} ${firstOf(count, rows)}: ${reason}`,
    ),
  );
}

/** How a file was read, for holding against the sheet itself. */
export function printReading(source) {
  for (const sheet of source.sheets) printSheet(source, sheet);
  for (const { name, reason } of source.skippedSheets)
    print(`${source.name}, sheet "${name}": left out, ${reason}`);
  print('');
}

function unlinkedHeading({ kind, field }) {
  const record = field.replace('_no', '');
  const fate = kind === 'invoice-lines' ? 'wait outside the books' : 'stay unlinked';
  return `No imported ${record} fits these numbers, so their ${KINDS[kind].title.toLowerCase()} ${fate}`;
}

function printUnlinked(unlinked) {
  for (const heading of new Set(unlinked.map(unlinkedHeading))) {
    const numbers = unlinked
      .filter((link) => unlinkedHeading(link) === heading)
      .map(({ number }) => number || '(blank)');
    print(oneLine(`${heading}: ${firstOf(numbers.length, numbers.slice(0, MOST_NUMBERS_LISTED))}`));
  }
}

/** What an import did to the books, or in a dry run would do. */
export function printOutcome({ counts, unlinked }) {
  printUnlinked(unlinked);
  const describe = (countOf) =>
    OUTCOMES.map((outcome) => `${formatNumber(countOf(outcome))} ${outcome}`).join(', ');
  const kinds = Object.entries(counts);
  if (kinds.length > 1) {
    for (const [kind, count] of kinds)
      print(`${KINDS[kind].title}: ${describe((outcome) => count[outcome])}`);
  }
  print(`Records: ${describe((outcome) => kinds.reduce((sum, [, count]) => sum + count[outcome], 0))}`);
}
