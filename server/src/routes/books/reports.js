import { reportParams, reportQuery, reportResponse } from '../../schemas/books/reports.js';
import { readReport } from '../../services/reports/index.js';

export const reportRoutes = [
  {
    path: '/reports/:name',
    summary: 'A page of a report, or of the records behind one of its lines',
    params: reportParams,
    query: reportQuery,
    response: reportResponse,
    handle: (input) => readReport(input.params.name, input),
  },
];
