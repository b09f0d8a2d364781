import { REPORTS } from '../../../../common/reports/reports';

/** The reports of the Reports tab. Those about truck owners are reached from Vouchers. */
export const MENU_REPORTS = Object.keys(REPORTS).filter((name) => !REPORTS[name].forOwners);

const ICONS = {
  account: 'book-open',
  cash: 'credit-card',
  destination: 'map-pin',
  diesel: 'droplet',
  'trip-income': 'trending-up',
  'loading-slip': 'clipboard',
  'pending-challan': 'clock',
  outstanding: 'alert-circle',
  'transport-summary': 'truck',
};

export const iconOf = (name) => ICONS[name] ?? 'file-text';
