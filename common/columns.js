import { layoutOf } from './reports/layout.js';

export const reportColumns = (name, params) => layoutOf(name, params).columns;
export const voucherColumns = (by) => layoutOf(by ? 'vouchers/summary' : 'vouchers', { by }).columns;
