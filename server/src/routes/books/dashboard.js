import { dashboardQuery, dashboardResponse } from '../../schemas/books/dashboard.js';
import { readDashboard } from '../../services/books/dashboard.js';

export const dashboardRoutes = [
  {
    path: '/dashboard',
    summary: 'The figures of a period, and trips in each of the last twelve months',
    query: dashboardQuery,
    response: dashboardResponse,
    handle: readDashboard,
  },
];
