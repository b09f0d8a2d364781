import { useCallback, useState } from 'react';
import { layoutOf } from '../../../../common/reports/layout';
import { resources } from '../../api/resources';
import Chips from '../../components/controls/Chips';
import ListScreen from '../../components/lists/ListScreen';
import { useCompany } from '../../hooks/useCompany';
import { useScreenResource } from '../../hooks/useScreenResource';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n/translate';
import { optionsOf } from '../../utils/text';
import { summaryRow, voucherRow, voucherTotals } from './layouts';
import VoucherFilters, { filtersText, NO_FILTERS } from './VoucherFilters';

const VIEWS = optionsOf('voucher.by', ['', 'payee', 'month', 'quarter']);

/**
 * Vouchers as a list or a summary. `start` holds the search and filters of the summary line that led
 * here, and `payee` its `{ key, label }`, so that this list is exactly the vouchers behind that line.
 */
export default function VoucherList({ period, switcher, title, start, payee }) {
  const { company } = useCompany();
  const search = useSearch(start?.q);
  const [filters, setFilters] = useState(start?.filters ?? NO_FILTERS);
  const [by, setBy] = useState('');
  const { q } = search;
  const { from, to } = period.range;

  const params = { from, to, q, ...filters, payee: payee?.key, by };
  const resource = resources.list(company.id, by ? 'vouchers/summary' : 'vouchers', params);
  const query = useScreenResource(resource);

  const sections = useCallback(
    ({ items }) => {
      const behind = (line) => ({
        start: { q, filters },
        ...(by === 'payee'
          ? { title: line.label, range: { from, to }, payee: { key: line.key, label: line.label } }
          : { title: payee?.label ?? t('list.vouchers'), range: { from: line.from, to: line.to }, payee }),
      });
      const describe = by ? (line) => summaryRow(line, ['voucherLine', behind(line)]) : voucherRow;
      return [{ key: 'all', rows: items.map(describe) }];
    },
    [by, filters, from, payee, q, to],
  );

  const table = {
    title: t(`voucher.paper.${by || 'all'}`),
    subject: payee?.label,
    resource,
    columns: layoutOf(by ? 'vouchers/summary' : 'vouchers', params).columns,
    totals: voucherTotals,
    filters: filtersText(filters),
  };

  return (
    <ListScreen
      query={query}
      title={title}
      switcher={switcher}
      totals={voucherTotals}
      search={search}
      hint={t('search.vouchers')}
      period={period}
      clearFilter={table.filters && (() => setFilters(NO_FILTERS))}
      sections={sections}
      table={table}
    >
      <Chips
        label={t('voucher.view')}
        options={payee ? VIEWS.filter(({ value }) => value !== 'payee') : VIEWS}
        value={by}
        onChange={setBy}
      >
        <VoucherFilters filters={filters} onChange={setFilters} />
      </Chips>
    </ListScreen>
  );
}
