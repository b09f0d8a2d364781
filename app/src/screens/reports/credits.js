import { formatMoney, isZero } from '../../../../common/format';
import { t } from '../../i18n/translate';

const CREDITS = { on_account: 'onAccount', overpaid: 'overpaid' };

/** What stands to a party's credit without lowering its outstanding, in the copy under `prefix`. */
export const creditLines = (prefix, totals, options) =>
  Object.entries(CREDITS)
    .filter(([field]) => !isZero(totals[field]))
    .map(([field, key]) => t(`${prefix}.${key}`, { amount: formatMoney(totals[field], options) }));
