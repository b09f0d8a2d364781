import { distinctName } from '../../../../common/exports/rows';
import { drillParams } from '../../../../common/reports/layout';
import { t } from '../../i18n/translate';

// A link carries the dates that a figure was added up for, and not their preset, so that its records
// still add up to it after midnight.

/** A group's or a summary line's name, which tells namesakes apart. */
export const nameOf = (groupOrLine) => distinctName(groupOrLine, t);

/** Where the records that add up to a summary line or a group are listed. */
export const drillLink = ({ name, params }, line, label = nameOf(line)) => [
  'report',
  { name, ...drillParams(name, params, line.drill), label },
];

/** Where a group is shown alone, under the same search and filters. */
export const groupLink = ({ name, params }, group) => [
  'report',
  { name, ...params, rows: '', match: '', group: group.key, label: nameOf(group) },
];
