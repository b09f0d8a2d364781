import ListScreen from '../../components/lists/ListScreen';
import { useRouteParams } from '../../hooks/useRouteParams';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';
import { recordRow } from '../records/rows';
import { drillLink } from './links';
import { plainCard, plainHeading, plainSummaryRow } from './plainLayout';

/**
 * A report as its declaration describes it. A report's own component may change parts of that:
 * `card(totals)`, a group's `heading(group)`, a `summaryRow(summary, group)` and a record's `row(record)`
 * are each laid over the plain one, and `withSections(sections, body)` may add to the list.
 */
export default function Report({ report, card, heading, summaryRow, row, withSections, ...screen }) {
  const { name, layout, params } = report;
  const [{ label }] = useRouteParams();

  function sectionOf(group, body) {
    const toSummaryRow = (summary) => ({
      title: summary.label,
      opens: drillLink(report, summary),
      ...plainSummaryRow(layout, summary, body.totals),
      ...summaryRow?.(summary, group),
    });
    const toRecordRow = (record) => ({ ...recordRow(record), ...row?.(record) });
    return {
      key: `group:${group.key}`,
      heading: layout.group && { label: group.label, ...plainHeading(layout, group), ...heading?.(group) },
      rows: group.rows,
      toRow: layout.line ? toSummaryRow : toRecordRow,
    };
  }

  function sections(body) {
    const ofGroups = body.groups.map((group) => sectionOf(group, body));
    return withSections ? withSections(ofGroups, body) : ofGroups;
  }

  return (
    <ListScreen
      listing={report}
      title={joinWithDots(t(layout.titleKey), label)}
      card={(totals) => ({ ...plainCard(layout, totals), ...card?.(totals) })}
      hint={t(params.drill ? `search.${layout.types[0]}s` : `report.${name}.search`)}
      sections={sections}
      {...screen}
    />
  );
}
