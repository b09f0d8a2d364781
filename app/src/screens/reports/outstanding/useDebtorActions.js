import { useState } from 'react';
import ContactSheet from '../../../components/controls/ContactSheet';
import { useContact } from '../../../hooks/useContact';
import { useOpen } from '../../../hooks/useOpen';
import { t } from '../../../i18n/translate';
import { nameOf } from '../links';
import ReminderSheet from './ReminderSheet';

/** What can be done about a debtor, which is a group of the report, and the `sheets` that this opens. */
export function useDebtorActions() {
  const open = useOpen();
  const contact = useContact();
  const [reminded, setReminded] = useState(null);

  function actionsFor(debtor) {
    const party = nameOf(debtor);
    const action = (name, icon, onPress) => ({
      icon,
      label: t(`report.${name}`, { party }),
      shortLabel: t(`report.${name}.short`),
      onPress,
    });
    const thisYear = (params) => open(['report', { ...params, period: 'thisYear' }]);
    const hasContact = Boolean(debtor.contact?.trim());
    return {
      call: hasContact && action('call', 'phone', () => contact.call(debtor.contact, debtor.phones)),
      remind: action('remind', 'send', () => setReminded({ id: debtor.key, name: party })),
      ledger: action('ledger', 'book-open', thisYear({ name: 'account', drill: debtor.key, label: party })),
      rates: action('rates', 'map-pin', thisYear({ name: 'destination', party: debtor.key })),
    };
  }

  const sheets = (
    <>
      <ContactSheet contact={contact} />
      {reminded && <ReminderSheet party={reminded} onClose={() => setReminded(null)} />}
    </>
  );
  return { actionsFor, sheets };
}
