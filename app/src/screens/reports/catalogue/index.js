import { account, cash } from './balances';
import { billRegister, diesel } from './registers';
import { outstanding } from './outstanding';
import { destination, loadingSlip, pendingChallan, transportSummary, tripIncome } from './trips';

/**
 * How each report reads, by its name in the API. A view has:
 * - `totals`: its totals card
 * - `row(row, totals)`: a row, as RecordRow takes it
 * - `heading(group, tools)`: a group's subtotal, when it has groups
 * - `search`: the copy key of what its search box finds
 * A report may also have `undated`, a `filter` of `{ param, options }`, and the view behind its lines, `drill`.
 */
export const catalogue = {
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
