import { resources } from '../../api/resources';
import Chips from '../../components/controls/Chips';
import ListScreen from '../../components/lists/ListScreen';
import { useCompany } from '../../hooks/useCompany';
import { usePeriod } from '../../hooks/usePeriod';
import { oneOf, useRouteParams } from '../../hooks/useRouteParams';
import { useScreenResource } from '../../hooks/useScreenResource';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n/translate';
import { optionsOf } from '../../utils/text';
import { billRow, invoiceRow, tripRow, weighment } from './rows';

const oneSection = (describe) => (body) => [{ key: 'all', rows: body.items.map(describe) }];

function weighedTripRow(trip) {
  const row = tripRow(trip);
  return { ...row, details: [...row.details, weighment(trip)] };
}

const LISTS = {
  trips: { sections: oneSection(weighedTripRow), statuses: ['', 'no_voucher'] },
  bills: { sections: oneSection(billRow) },
  invoices: { sections: oneSection(invoiceRow), statuses: ['billed', 'non_billed', ''] },
};

export default function RecordList({ name, title, switcher }) {
  const { company } = useCompany();
  const search = useSearch();
  const period = usePeriod();
  const [params, setParams] = useRouteParams();
  const { sections, statuses } = LISTS[name];
  const status = oneOf(statuses ?? [], params.status);
  const setStatus = (value) => setParams({ status: value });
  const query = useScreenResource(resources.list(company.id, name, { ...period.range, q: search.q, status }));
  return (
    <ListScreen
      query={query}
      title={title}
      switcher={switcher}
      search={search}
      hint={t(`search.${name}`)}
      period={period}
      clearFilter={status && (() => setStatus(''))}
      sections={sections}
    >
      {statuses && (
        <Chips
          label={t('filter.title')}
          options={optionsOf('status', statuses)}
          value={status}
          onChange={setStatus}
        />
      )}
    </ListScreen>
  );
}
