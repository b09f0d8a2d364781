import { RECORD_FIELDS } from '../../../../common/books/records.js';
import { layoutOf } from '../../../../common/reports/layout.js';
import { REPORTS } from '../../../../common/reports/reports.js';
import { text } from '../basics.js';
import { fieldProperties, listOf, namesake, object, page, totalsOf, whole } from './fields.js';
import { listingQuery, oneOf } from './queries.js';

const NAMES = Object.keys(REPORTS);
const LAYOUTS = NAMES.flatMap((name) => [layoutOf(name), layoutOf(name, { drill: true })]);

const FIGURES = fieldProperties(LAYOUTS.flatMap((layout) => layout.figures));
const GROUP_FIGURES = fieldProperties(LAYOUTS.flatMap((layout) => layout.groupFigures));
const ROW_FIGURES = fieldProperties(
  LAYOUTS.flatMap((layout) => layout.columns).filter((column) => column.isFigure && !column.ofGroup),
);

const row = {
  ...object({
    type: oneOf(...Object.keys(RECORD_FIELDS)),
    ...fieldProperties(Object.values(RECORD_FIELDS).flat()),
    label: text,
    drill: text,
    namesake,
    ...FIGURES,
    ...ROW_FIGURES,
  }),
  description: "A record, with type and that type's fields, or a summary line, with label, drill and figures",
};

const group = object({
  key: text,
  label: text,
  drill: text,
  namesake,
  ...fieldProperties(['contact', 'phones']),
  reminder: totalsOf(['unpaid', 'overpaid', 'payable']),
  totals: object({ ...FIGURES, ...GROUP_FIGURES }),
  row_count: whole,
  rows: listOf(row),
});

function describeReport(name) {
  const { figures, parameters } = layoutOf(name);
  return `- \`${name}\` totals ${figures.map(({ key }) => key).join(', ')}. It takes ${parameters.join(', ')}.`;
}

const reportsDescription = NAMES.map(describeReport).join('\n');

export const reportParams = {
  ...object({ name: { ...oneOf(...NAMES), description: reportsDescription } }),
  required: ['name'],
};

export const reportQuery = listingQuery(...NAMES);

export const reportResponse = page({
  totals: { ...object(FIGURES), description: 'The figures of the report that was asked for' },
  row_count: whole,
  blank_count: { ...whole, description: 'How many of the summary lines are trucks without a number' },
  group_count: whole,
  groups: listOf(group),
});
