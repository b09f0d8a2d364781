import { column, formatField } from '../../../../../common/books/columns';
import { plural, t } from '../../../i18n/translate';
import { joinWithDots, factsOf, labelled, labelledUnlessZero, optionsOf } from '../../../utils/text';
import { totalsCard } from '../../../utils/totals';
import { billRow } from '../../transactions/rows';

export const billRegister = {
  icon: 'file-text',
  search: 'bills',
  totals: totalsCard({
    lead: column('net', { title: t('report.netBilled') }),
    counts: ['count', 'bills'],
    figures: ['gross', 'deductions', 'quantity'],
  }),
  row: billRow,
  heading: ({ totals }) => ({
    figure: joinWithDots(plural('count.bills', totals.count), formatField('net', totals)),
  }),
};

export const fuelFacts = (entry) => factsOf(['date', 'reg_no', 'pump', 'litres', 'amount', 'mode'], entry);

const dieselView = {
  search: 'diesel',
  totals: totalsCard({
    lead: column('amount', { title: t('report.dieselBought') }),
    counts: ['entries', 'entries'],
    figures: ['litres', 'credit_amount', 'cash_amount'],
  }),
  heading: ({ totals }) => ({
    figure: joinWithDots(formatField('litres', totals), formatField('amount', totals)),
    note: joinWithDots(labelled('credit_amount', totals), labelled('cash_amount', totals)),
  }),
};

export const diesel = {
  ...dieselView,
  icon: 'droplet',
  // A pump's bill lists its entries by date, across all trucks.
  heading: (group, { open, drillInto }) => ({
    ...dieselView.heading(group),
    actions: [
      { icon: 'list', label: t('report.allEntries', { name: group.label }), onPress: open(drillInto(group)) },
    ],
  }),
  filter: { param: 'by', options: optionsOf('report.by', ['truck', 'pump']) },
  row: (line) => ({
    title: line.label,
    figure: formatField('amount', line),
    note: formatField('litres', line),
    details: [
      plural('count.entries', line.entries),
      joinWithDots(labelledUnlessZero('credit_amount', line), labelledUnlessZero('cash_amount', line)),
    ],
  }),
  // A line is one truck at one pump, and its own label names only one of them.
  lineName: (line, group) => joinWithDots(group.label, line.label),
  drill: {
    ...dieselView,
    row: (entry) => ({
      title: formatField('date', entry),
      tags: [{ label: formatField('mode', entry) }],
      figure: formatField('amount', entry),
      note: formatField('litres', entry),
      details: [joinWithDots(entry.reg_no, entry.pump)],
      facts: fuelFacts(entry),
    }),
  },
};
