import { formatMoney, isZero } from '../../../../common/format';
import { resources } from '../../api/resources';
import { plural, t } from '../../i18n/translate';
import { findingCount } from '../booksCheck/counts';

// Each row names its `resource` and the screen that it `opens`. `describe(body)` gives the rest of
// the row, or null when there is nothing to say.

const amountUnlessZero = (amount) => (isZero(amount) ? '' : formatMoney(amount));

export const OVERDUE = {
  name: 'overdue',
  resource: (companyId) => resources.reportTotals(companyId, 'outstanding', { bucket: 'overdue' }),
  opens: ['report', { name: 'outstanding', bucket: 'overdue' }],
  describe({ totals }) {
    if (totals.count === 0) return null;
    return { figure: formatMoney(totals.outstanding), details: [plural('attention.invoices', totals.count)] };
  },
};

export const NOT_BILLED = {
  name: 'notBilled',
  resource: (companyId) => resources.reportTotals(companyId, 'pending-challan'),
  opens: ['report', { name: 'pending-challan' }],
  describe({ totals }) {
    if (totals.trips === 0) return null;
    return { figure: amountUnlessZero(totals.freight), details: [plural('attention.trips', totals.trips)] };
  },
};

export const TO_PAY = {
  name: 'toPay',
  resource: (companyId) => resources.reportTotals(companyId, 'unpaid-trips'),
  opens: ['report', { name: 'unpaid-trips' }],
  describe({ totals }) {
    if (totals.trips === 0) return null;
    const trips = plural('attention.trips', totals.trips);
    const withoutHire = totals.trips_without_hire;
    return {
      figure: amountUnlessZero(totals.to_pay),
      details: [withoutHire > 0 ? plural('attention.withoutHire', withoutHire, { trips }) : trips],
    };
  },
};

export const BOOKS_CHECK = {
  name: 'booksCheck',
  resource: (companyId, thisYear) => resources.checks(companyId, thisYear),
  opens: ['booksCheck'],
  describe(body) {
    const findings = findingCount(body);
    if (findings === 0) return null;
    return {
      tags: [{ label: plural('attention.toLookAt', findings), tone: 'amber' }],
      details: [t('range.thisYear')],
    };
  },
};
