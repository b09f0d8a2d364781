import { layoutOf } from '../../../../common/reports/layout';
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
import { summaryRow, voucherRow, voucherTotals } from './layouts';
import VoucherFilters, { filtersText, NO_FILTERS } from './VoucherFilters';

const VIEWS = optionsOf('voucher.by', ['', 'payee', 'month', 'quarter']);

/** Vouchers as a list or a summary. */
export default function VoucherList({ switcher, title }) {
  const { company } = useCompany();
  const search = useSearch();
  const period = usePeriod();
  const [{ payee, payeeName, ...chosen }, setFilters] = useRouteParams();
  const mode = oneOf(['cash', 'bank'], chosen.mode);
  const has = oneOf(['tds', 'diesel', 'mismatch'], chosen.has);
  const by = oneOf(['payee', 'month', 'quarter'], chosen.by);
  const filters = { mode, has };
  const { q } = search;
  const { from, to } = period.range;

  const params = { from, to, q, ...filters, payee, by };
  const resource = resources.list(company.id, by ? 'vouchers/summary' : 'vouchers', params);
  const query = useScreenResource(resource);

  const sections = ({ items }) => {
    const behind = (line) => ({
      q,
      mode,
      has,
      ...(by === 'payee'
        ? { from, to, payee: line.key, payeeName: line.label }
        : { from: line.from, to: line.to, payee, payeeName }),
    });
    const describe = by ? (line) => summaryRow(line, ['vouchers', behind(line)]) : voucherRow;
    return [{ key: 'all', rows: items.map(describe) }];
  };

  const table = {
    title: t(`voucher.paper.${by || 'all'}`),
    subject: payeeName,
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
        onChange={(value) => setFilters({ by: value })}
      >
        <VoucherFilters filters={filters} onChange={setFilters} />
      </Chips>
    </ListScreen>
  );
}
