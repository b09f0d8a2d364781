import { useState } from 'react';
import { AGEING_BUCKETS } from '../../../../../common/reports/filters';
import Chips from '../../../components/controls/Chips';
import ContactSheet from '../../../components/controls/ContactSheet';
import { useContact } from '../../../hooks/useContact';
import { t } from '../../../i18n/translate';
import { ageingColours } from '../../../theme/palette';
import { factOf, optionsOf } from '../../../utils/text';
import ReminderSheet from '../ReminderSheet';
import Report from '../Report';
import { creditNotes, unpaidInvoiceRow } from './rows';

const card = (totals) => ({
  bar: AGEING_BUCKETS.map((bucket) => ({ amount: totals[bucket], colour: ageingColours[bucket] })),
  // These are the bar's key as well, so that no bucket is told by colour alone.
  figures: [
    ...AGEING_BUCKETS.map((bucket) => ({ ...factOf(bucket, totals), colour: ageingColours[bucket] })),
    factOf('overdue', totals),
  ],
});

export default function OutstandingReport({ report }) {
  const contact = useContact();
  const [reminded, setReminded] = useState(null);

  function actionsFor(party) {
    const call = {
      icon: 'phone',
      label: t('report.call', { party: party.label }),
      onPress: () => contact.call(party.contact, party.phones),
    };
    const remind = {
      icon: 'send',
      label: t('report.remind', { party: party.label }),
      onPress: () => setReminded({ id: party.key, name: party.label }),
    };
    return party.contact?.trim() ? [call, remind] : [remind];
  }

  const heading = (party) => ({
    figure: factOf('outstanding', party.totals).value,
    note: creditNotes(party.totals).join('\n'),
    actions: actionsFor(party),
  });

  return (
    <Report
      report={report}
      card={card}
      heading={heading}
      row={unpaidInvoiceRow}
      allClear={t('report.allPaid')}
    >
      <Chips
        label={t('parameter.bucket')}
        options={optionsOf('report.bucket', ['', ...AGEING_BUCKETS])}
        value={report.params.bucket ?? ''}
        onChange={(bucket) => report.setParams({ bucket })}
      />
      <ContactSheet contact={contact} />
      {reminded && <ReminderSheet party={reminded} onClose={() => setReminded(null)} />}
    </Report>
  );
}
