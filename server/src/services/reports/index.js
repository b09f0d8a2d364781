import { reportColumns } from '../../../../common/columns.js';
import { ApiError } from '../../errors.js';
import { readRequest } from '../books/request.js';
import account from './account.js';
import billRegister from './billRegister.js';
import cash from './cash.js';
import { exportCsv } from '../engine/exports/csv.js';
import destination from './destination.js';
import diesel from './diesel.js';
import { readPage } from '../engine/page.js';
import loadingSlip from './loadingSlip.js';
import outstanding from './outstanding.js';
import pendingChallan from './pendingChallan.js';
import transportSummary from './transportSummary.js';
import tripIncome from './tripIncome.js';

// A report has
//   sources    the tables that it is about, for `has_records`
//   figures    its totals, for the response schema
//   allDates   whether it ignores the range
//   view       (request) => its view (engine/page.js)
//   drill      (request, key) => the view behind a summary line, or nothing for a malformed key
export const REPORTS = {
  account,
  'bill-register': billRegister,
  cash,
  destination,
  diesel,
  'trip-income': tripIncome,
  'loading-slip': loadingSlip,
  'pending-challan': pendingChallan,
  outstanding,
  'transport-summary': transportSummary,
};

export async function readReport(input) {
  const { name } = input.params;
  const { drill, by, format } = input.query;
  const report = REPORTS[name];
  const request = readRequest(input, report);
  const view = await (drill === undefined ? report.view(request) : report.drill?.(request, drill));
  if (!view) throw new ApiError('invalid_request', `drill is not the key of a line of the ${name} report`);
  if (format !== 'csv') return readPage(request, view, report.sources);
  return exportCsv(request, view, drill ? `${name}-records` : name, reportColumns(name, { drill, by }));
}
