import { formatField } from '../../../../../common/books/columns';
import { isZero } from '../../../../../common/format';
import { plural, t } from '../../../i18n/translate';
import { ageingColours } from '../../../theme/palette';
import { callLink } from '../../../utils/contactLinks';
import { factsOf, optionsOf } from '../../../utils/text';
import { totalsCard } from '../../../utils/totals';
import { linkedRow, nonBilledTag } from '../../transactions/rows';
import { creditLines } from '../credits';

const BUCKETS = Object.keys(ageingColours);
const LONG_OVERDUE_DAYS = 30;

const lateness = ({ days_overdue: days }) =>
  days === 0
    ? { note: t('report.bucket.not_due'), noteTone: 'plain' }
    : { note: plural('report.daysOverdue', days), noteTone: days > LONG_OVERDUE_DAYS ? 'red' : 'amber' };

const creditsNote = (totals, options) => creditLines('report', totals, options).join('\n');

export const outstanding = {
  icon: 'alert-circle',
  search: 'outstanding',
  undated: true,
  allClear: t('report.allPaid'),
  filter: { param: 'bucket', options: optionsOf('report.bucket', ['', ...BUCKETS]), narrows: true },
  totals: totalsCard({
    lead: 'outstanding',
    counts: ['count', 'invoices'],
    extra: (totals, options) => ({
      bar: BUCKETS.map((bucket) => ({ amount: totals[bucket], colour: ageingColours[bucket] })),
      // These are the bar's key as well, so that no bucket is told by colour alone.
      figures: BUCKETS.map((bucket) => ({
        ...factsOf([bucket], totals, options)[0],
        colour: ageingColours[bucket],
      })).concat(factsOf(['overdue'], totals, options)),
    }),
  }),
  groupNote: creditsNote,
  heading: ({ key, label, contact, totals }, { reach, remind }) => ({
    figure: formatField('outstanding', totals),
    note: creditsNote(totals),
    actions: [
      ...(contact?.trim()
        ? [
            {
              icon: 'phone',
              label: t('report.call', { party: label }),
              onPress: () => reach(callLink(contact), contact),
            },
          ]
        : []),
      {
        icon: 'send',
        label: t('report.remind', { party: label }),
        onPress: () => remind({ id: key, name: label }),
      },
    ],
  }),
  row: (invoice) => ({
    ...linkedRow('invoice', invoice),
    ...lateness(invoice),
    title: invoice.invoice_no,
    tags: [nonBilledTag(invoice)],
    figure: formatField('outstanding', invoice),
    details: [
      t('report.due', { date: formatField('due_date', invoice) }),
      !isZero(invoice.paid) &&
        t('report.paidOf', { paid: formatField('paid', invoice), total: formatField('total', invoice) }),
    ],
  }),
};
