import { useState } from 'react';
import { resources } from '../../api/resources';
import Chips from '../../components/controls/Chips';
import ListScreen from '../../components/lists/ListScreen';
import { useCompany } from '../../hooks/useCompany';
import { useScreenResource } from '../../hooks/useScreenResource';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n/translate';
import { optionsOf } from '../../utils/text';
import { billRow, invoiceRow, tripRow, weighment } from './rows';

const oneSection = (describe) => (body) => [{ key: 'all', rows: body.items.map(describe) }];

function weighedTripRow(trip) {
  const row = tripRow(trip);
  return { ...row, lines: [...row.lines, weighment(trip)] };
}

const LISTS = {
  trips: { sections: oneSection(weighedTripRow), statuses: optionsOf('status', ['', 'no_voucher']) },
  bills: { sections: oneSection(billRow) },
  invoices: { sections: oneSection(invoiceRow), statuses: optionsOf('status', ['billed', 'non_billed', '']) },
};

export default function PlainList({ name, period, switcher }) {
  const { company } = useCompany();
  const search = useSearch();
  const [status, setStatus] = useState('');
  const query = useScreenResource(resources.list(company.id, name, { ...period.range, q: search.q, status }));
  const { sections, statuses } = LISTS[name];
  return (
    <ListScreen
      query={query}
      switcher={switcher}
      search={search}
      hint={t(`search.${name}`)}
      period={period}
      clearFilter={status && (() => setStatus(''))}
      sections={sections}
    >
      {statuses && <Chips label={t('filter.title')} options={statuses} value={status} onChange={setStatus} />}
    </ListScreen>
  );
}
