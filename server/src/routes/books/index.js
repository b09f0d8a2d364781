import { refuseWhatCannotApply } from '../../services/books/listing.js';
import { checkRoutes } from './checks.js';
import { dashboardRoutes } from './dashboard.js';
import { listRoutes } from './lists.js';
import { reportRoutes } from './reports.js';
import { searchRoutes } from './search.js';
import { voucherRoutes } from './vouchers.js';

export { recordRoutes } from './details.js';

function refusingWhatCannotApply(route) {
  const takes = { name: route.path.slice(1), parameters: Object.keys(route.query.properties) };
  return {
    ...route,
    handle(input) {
      refuseWhatCannotApply(takes, input.query);
      return route.handle(input);
    },
  };
}

/** Served under /companies/:id, to that company's members. */
export const companyRoutes = [
  ...dashboardRoutes,
  ...listRoutes,
  ...voucherRoutes,
  ...reportRoutes,
  ...searchRoutes,
  ...checkRoutes,
].map(refusingWhatCannotApply);
