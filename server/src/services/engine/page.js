import { fillRecords, hasRecords } from '../books/records.js';
import { pageSlice } from '../books/request.js';
import { readOverview } from './overview.js';

// A view describes one answer of a report.
//   source        SQL for the matching rows, as it follows `from`
//   figures       what is totalled, by name (figures.js)
//   group         how rows form groups (groupings.js)
//   line          how a group's rows form summary lines, or else
//   records       (groups, slice) => a query for the `type` and `id` of those groups' records, in order
//   size          SQL that counts a cell's rows, when they are not the source's rows
//   groupDetails  SQL for a JSON object of further fields of the group with `shown.key`

const labelOf = (grouping, { key, label }) => label ?? grouping.label(key);

function toGroup(view, { details: { totals, ...details }, ...group }) {
  return {
    key: group.key,
    label: labelOf(view.group, group),
    ...details,
    totals: { ...group.totals, ...totals },
    rows: [],
  };
}

function toLine({ line }, row, group) {
  return {
    label: labelOf(line, row),
    drill: line.drill?.(row.key, group.key) ?? row.key,
    ...line.fields?.(row.key),
    ...row.figures,
  };
}

/** The group of each row in a slice. Rows come in their groups' order, so their sizes tell. */
function groupOfEachRow(view, groups, { offset, limit }) {
  return groups.flatMap((group) => {
    const count = Math.min(group.start + group.size, offset + limit) - Math.max(group.start, offset);
    return Array(count).fill(toGroup(view, group));
  });
}

/**
 * Opens a slice of a view. `locate()` gives its rows in brief with the group of each, and
 * `complete(rows)` fills in any run of them, so that an export never holds all its records at once.
 */
export async function openSlice(trx, view, slice) {
  const { totals, size, groups, lines } = await readOverview(trx, view, slice);
  async function locate() {
    if (groups.length === 0) return { rows: [], owners: [] };
    const owners = groupOfEachRow(view, groups, slice);
    if (view.line) return { owners, rows: lines.map((line, i) => toLine(view, line, owners[i])) };
    const within = { offset: slice.offset - groups[0].start, limit: owners.length };
    return { owners, rows: (await view.records(groups, within).execute(trx)).rows };
  }
  const complete = async (rows, options) => (view.line ? rows : fillRecords(trx, rows, options));
  return { totals, size, locate, complete };
}

/** The requested page of a view. `sources` are the tables whose records the view is about. */
export async function readPage(request, view, sources) {
  const slice = pageSlice(request.query);
  const { totals, size, locate, complete } = await openSlice(request.trx, view, slice);
  const { rows, owners } = await locate();
  (await complete(rows)).forEach((row, i) => owners[i].rows.push(row));
  return {
    as_of: request.today,
    has_records: size > 0 || (await hasRecords(request, sources)),
    totals,
    row_count: size,
    groups: [...new Set(owners)],
    next_page: size > slice.offset + slice.limit ? request.query.page + 1 : null,
  };
}
