import SortLine from '../../components/controls/filters/SortLine';
import ListScreen from '../../components/lists/ListScreen';
import { useRouteParams } from '../../hooks/useRouteParams';
import { plural, t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';
import { nameOf } from './links';
import { plainCard } from './plainLayout';
import { reportSections } from './reportSections';

/** The group that a report shows alone, once it has loaded and if anything in it matches. */
export const loneGroupOf = ({ params, query }) => query.body?.groups.find(({ key }) => key === params.group);

/** "14 trucks". The line of trips with no truck number is no truck, as on the dashboard. */
function lineCount({ isFolded, group, line }, body) {
  const [named, count] = isFolded ? [group, body.group_count] : [line, body.row_count];
  const blanks = named.field === 'reg_no' && !isFolded ? (body.blank_count ?? 0) : 0;
  return plural(`report.lines.${named.field}`, count - blanks);
}

/**
 * A report as its declaration describes it. A report's own component may change parts of that:
 * `card(totals)`, a group's `heading(group)` or its folded `groupRow(group)`, a `summaryRow(line, group)` and a
 * record's `row(record, context)` are each laid over the plain one, and `withSections(sections, body)` may add
 * to the list. `showsSort` says whether summary lines have their count and order above them.
 */
export default function Report({
  report,
  card,
  heading,
  groupRow,
  summaryRow,
  row,
  withSections,
  showsSort = true,
  ownFilters = [],
  ...screen
}) {
  const { name, layout, params, query } = report;
  const [{ label }] = useRouteParams();
  const loneGroup = loneGroupOf(report);
  const hasLines = layout.isFolded || Boolean(layout.line);
  // Under several headings, a count of lines would count a pump once for each of its trucks.
  const countsLines = layout.isFolded || !layout.parameters.includes('group') || Boolean(params.group);
  const hasSortLine = showsSort && hasLines && countsLines && query.body?.row_count > 0;

  function sections(body) {
    const ofGroups = reportSections(report, body, { heading, groupRow, summaryRow, row });
    return withSections ? withSections(ofGroups, body) : ofGroups;
  }

  return (
    <ListScreen
      listing={report}
      title={joinWithDots(t(layout.titleKey), loneGroup ? nameOf(loneGroup) : label)}
      card={(totals) => ({ ...plainCard(layout, totals), ...card?.(totals) })}
      hint={t(params.drill ? `search.${layout.types[0]}s` : `report.${name}.search`)}
      ownFilters={hasSortLine ? [...ownFilters, 'sort'] : ownFilters}
      aboveRows={hasSortLine && <SortLine listing={report} count={lineCount(layout, query.body)} />}
      sections={sections}
      {...screen}
    />
  );
}
