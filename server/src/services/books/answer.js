import { sql } from 'kysely';
import { openExport } from '../engine/exports/index.js';
import { readPage } from '../engine/page.js';
import { readScope } from './exportScope.js';
import { byPayee, readLabel } from './groupings.js';
import { payeeKey } from './listing.js';
import { fillRecords, hasRecords, latestDate, RECORDS } from './records.js';
import { allOf } from './request.js';

/** The name of the one group or payee that a request is for, if it is for one. */
async function readSubject(request, view) {
  const { group, payee } = request.query;
  if (group) return readLabel(request, view.group, group);
  return payee && readLabel(request, byPayee(request), payeeKey(payee));
}

/** The view as the request asks for it: sorted, folded, or narrowed to one group. */
function arrange(request, view) {
  const { trx, query, layout, sort, isExport } = request;
  const missing = layout.figures.find(({ key }) => !view.figures[key]);
  if (missing) throw new Error(`${layout.name} has no SQL for its figure ${missing.key}`);
  return {
    subject: () => readSubject(request, view),
    ...view,
    where: allOf(view.where, query.group && sql`${sql.ref(view.group.column)} = ${query.group}`),
    // A list's sort is of its records, which its own query orders.
    sort: layout.group || layout.line ? sort : undefined,
    isFolded: layout.isFolded,
    fillRecords: (rows) => fillRecords(trx, rows, { isExport }),
  };
}

/**
 * What lets a screen explain an empty answer: whether the company has such records at all, and when it last did.
 * `where` picks those records among the others of their types.
 */
export async function readPresence(request, hasRows, where) {
  if (hasRows) return { has_records: true, latest_date: null };
  const tables = request.layout.types.map((type) => RECORDS[type].table);
  const latest = await latestDate(request, tables, where);
  return { has_records: latest !== null || (await hasRecords(request, tables, where)), latest_date: latest };
}

export const answerExport = (request, view) => openExport(request, arrange(request, view), readScope);

export async function answerPage(request, view, { among } = {}) {
  const page = await readPage(request.trx, arrange(request, view), request.query);
  return { as_of: request.today, ...(await readPresence(request, page.row_count > 0, among)), ...page };
}
