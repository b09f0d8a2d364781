import { rowsOf } from '../../api/pages';
import { recordRow } from '../records/rows';
import { drillLink, groupLink, nameOf } from './links';
import { freightShares, plainHeading, plainLine, withSortedFigure } from './plainLayout';

/** Parties of one name are told apart by their contact, as well as by a number. */
function named(row, { namesake, contact }) {
  return namesake && contact ? { ...row, details: [...(row.details ?? []), contact] } : row;
}

function foldedSection(report, body, { groupRow }) {
  function toRow(group) {
    const row = {
      title: nameOf(group),
      opens: groupLink(report, group),
      ...plainLine(report.layout, group.totals),
      ...groupRow?.(group),
    };
    return named(withSortedFigure(row, report, group.totals), group);
  }
  return { key: 'groups', rows: body.groups, toRow };
}

function groupSections(report, body, { heading, summaryRow, row }) {
  const { layout } = report;
  const shareOf = layout.line && layout.lead.key === 'freight' && freightShares(rowsOf(body));

  function toSummaryRow(line, group) {
    const summary = {
      title: nameOf(line),
      opens: drillLink(report, line),
      share: shareOf ? shareOf(line) : 0,
      ...plainLine(layout, line),
      ...summaryRow?.(line, group),
    };
    return named(withSortedFigure(summary, report, line), line);
  }

  const toRecordRow = (record, context) => ({ ...recordRow(record, context), ...row?.(record, context) });

  const headingOf = (group) => ({
    label: nameOf(group),
    contact: group.namesake && group.contact,
    opens: layout.parameters.includes('group') && groupLink(report, group),
    ...plainHeading(layout, group),
    ...heading?.(group),
  });

  return body.groups.map((group) => ({
    key: `group:${group.key}`,
    heading: layout.group && headingOf(group),
    rows: group.rows,
    toRow: layout.line ? (line) => toSummaryRow(line, group) : toRecordRow,
  }));
}

/** The sections of a report's `body`: a line per group when it is folded, and else each group with its rows. */
export const reportSections = (report, body, overrides) =>
  report.layout.isFolded ? [foldedSection(report, body, overrides)] : groupSections(report, body, overrides);
