import { resources } from '../../api/resources';
import Chips from '../../components/controls/Chips';
import ListScreen from '../../components/lists/ListScreen';
import { isBilledToOther, paymentNote } from '../../components/records/invoices';
import { useCompany } from '../../hooks/useCompany';
import { useListing } from '../../hooks/useListing';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import { joinWithDots, labelledUnlessZero, optionsOf, unlessZero } from '../../utils/text';
import { countText } from '../../utils/totals';
import { billRow, invoiceRow, tripRow, weighment } from '../records/rows';
import TotalsLine from './TotalsLine';

function listedTripRow(trip, context) {
  const row = tripRow(trip, context);
  return {
    ...row,
    details: [...row.details, joinWithDots(weighment(trip), labelledUnlessZero('advance', trip))],
  };
}

function listedInvoiceRow(invoice, context) {
  const row = invoiceRow(invoice, context);
  const party = isBilledToOther(invoice) && invoice.party_name;
  return { ...row, ...paymentNote(invoice, context.today), details: [...row.details, party] };
}

const ROWS = { trips: listedTripRow, bills: billRow, invoices: listedInvoiceRow };

/** The trips, bills or invoices list, under a line of its totals. */
export default function RecordList({ name, ...screen }) {
  const { company } = useCompany();
  const list = useListing(name);
  const { layout, params, query } = list;
  const totalsQuery = useScreenResource(resources.listTotals(company.id, name, params));
  const totals = query.body?.items.length > 0 && totalsQuery.body?.totals;
  const hasStatusChips = name === 'invoices';

  return (
    <ListScreen
      listing={list}
      others={[totalsQuery]}
      hint={t(`search.${name}`)}
      runningTotal={totals && joinWithDots(unlessZero(layout.lead, totals), countText(layout, totals))}
      aboveRows={
        totals && (
          <TotalsLine layout={layout} totals={totals} outdated={query.outdated || totalsQuery.outdated} />
        )
      }
      ownFilters={hasStatusChips ? ['status'] : []}
      sections={({ items }) => [{ key: name, rows: items, toRow: ROWS[name] }]}
      {...screen}
    >
      {hasStatusChips && (
        <Chips
          label={t('parameter.status')}
          options={optionsOf('parameter.status', ['billed', 'non_billed', ''])}
          value={params.status ?? ''}
          onChange={(status) => list.setParams({ status })}
        />
      )}
    </ListScreen>
  );
}
