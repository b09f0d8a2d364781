import Chips from '../../components/controls/Chips';
import ListScreen from '../../components/lists/ListScreen';
import { useListing } from '../../hooks/useListing';
import { t } from '../../i18n/translate';
import { optionsOf } from '../../utils/text';
import { billRow, invoiceRow, tripRow, weighment } from '../records/rows';

function weighedTripRow(trip) {
  const row = tripRow(trip);
  return { ...row, details: [...row.details, weighment(trip)] };
}

const LISTS = {
  trips: { toRow: weighedTripRow, statuses: ['', 'no_voucher'] },
  bills: { toRow: billRow },
  invoices: { toRow: invoiceRow, statuses: ['billed', 'non_billed', ''] },
};

export default function RecordList({ name, title, switcher }) {
  const list = useListing(name);
  const { toRow, statuses } = LISTS[name];
  return (
    <ListScreen
      listing={list}
      title={title}
      switcher={switcher}
      hint={t(`search.${name}`)}
      sections={({ items }) => [{ key: name, rows: items, toRow }]}
    >
      {statuses && (
        <Chips
          label={t('parameter.status')}
          options={optionsOf('parameter.status', statuses)}
          value={list.params.status ?? ''}
          onChange={(status) => list.setParams({ status })}
        />
      )}
    </ListScreen>
  );
}
