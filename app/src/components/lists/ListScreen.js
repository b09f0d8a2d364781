import { DASH } from '../../../../common/books/columns';
import { formatDate } from '../../../../common/format';
import { rowsOf } from '../../api/pages';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';
import ExportButton from '../controls/ExportButton';
import SearchRow from '../controls/SearchRow';
import DataScreen from '../layout/DataScreen';
import TotalsCard from '../layout/TotalsCard';
import EmptyCard from '../states/EmptyCard';
import { toEntries } from './entries';

/**
 * Any list or report. `sections(body)` lays out its rows and `card(totals)` its dark card.
 * `switcher` sits above the card and `children` below the search box.
 */
export default function ListScreen({
  listing,
  title,
  switcher,
  card,
  hint,
  allClear,
  sections,
  footer,
  children,
}) {
  const { name, layout, resource, params, query, search, period, setParams } = listing;
  const { body, outdated } = query;
  const totals = card && (body ? card(body.totals) : { lead: { label: t('state.totals'), value: DASH } });
  const inForce = layout.filters.filter((filter) => filter.kind === 'choice' && params[filter.name]);
  const clearFilters = () => setParams(Object.fromEntries(inForce.map((filter) => [filter.name, ''])));
  return (
    <DataScreen
      query={query}
      title={title}
      afterTime={layout.allDates && body && t('range.asOf', { date: formatDate(body.as_of) })}
      actions={<ExportButton name={name} resource={resource} />}
      runningTotal={body && totals && joinWithDots(totals.lead.value, totals.lead.label)}
      entries={body && toEntries(sections(body))}
      footer={footer}
    >
      {switcher}
      {totals && <TotalsCard {...totals} outdated={outdated} />}
      <SearchRow search={search} hint={hint} period={period} />
      {children}
      {body && !outdated && rowsOf(body).length === 0 && (
        <EmptyCard
          hasRecords={body.has_records}
          latestDate={body.latest_date}
          search={search}
          clearFilter={inForce.length > 0 && clearFilters}
          period={period}
          allClear={allClear}
        />
      )}
    </DataScreen>
  );
}
