import { formatValue } from '../../../../common/format';
import { rowKey } from '../../api/pages';
import { t } from '../../i18n/translate';

function balanceSection(end, view, totals) {
  const row = {
    key: end,
    title: t(`report.${end}`),
    figure: formatValue(view.balanceKind, totals[end]),
    quiet: end === 'opening',
  };
  return { key: end, rows: [row] };
}

/** A report's reply as list sections. `tools.drillInto` gives the screen behind a summary line. */
export function reportSections(view, body, tools) {
  const sections = body.groups.map((group) => ({
    key: `group:${group.key}`,
    heading: view.heading && { label: group.label, ...view.heading(group, tools) },
    rows: group.rows.map((row) => ({
      key: rowKey(row),
      opens: row.drill && tools.drillInto(row, group),
      ...view.row(row, body.totals),
    })),
  }));
  if (!view.balanceKind || sections.length === 0) return sections;
  const closing = body.next_page ? [] : [balanceSection('closing', view, body.totals)];
  return [balanceSection('opening', view, body.totals), ...sections, ...closing];
}
