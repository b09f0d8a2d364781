import { checkRoutes } from './checks.js';
import { dashboardRoutes } from './dashboard.js';
import { listRoutes } from './lists.js';
import { reportRoutes } from './reports.js';
import { searchRoutes } from './search.js';
import { voucherRoutes } from './vouchers.js';

export { recordRoutes } from './details.js';

/** Served under /companies/:id, to that company's members. */
export const companyRoutes = [
  ...dashboardRoutes,
  ...listRoutes,
  ...voucherRoutes,
  ...reportRoutes,
  ...searchRoutes,
  ...checkRoutes,
];
