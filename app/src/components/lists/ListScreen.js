import { DASH } from '../../../../common/books/columns';
import { useCompany } from '../../hooks/useCompany';
import { hasNoRows } from '../../hooks/useLooseFallback';
import { useNumberMatches } from '../../hooks/useNumberMatches';
import { useOpen } from '../../hooks/useOpen';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';
import ExportButton from '../controls/ExportButton';
import FilterButton from '../controls/filters/FilterButton';
import FilterChips from '../controls/filters/FilterChips';
import SearchRow from '../controls/SearchRow';
import AppText from '../layout/AppText';
import DataScreen from '../layout/DataScreen';
import TotalsCard from '../layout/TotalsCard';
import NumberMatches from '../records/NumberMatches';
import EmptyCard from '../states/EmptyCard';
import { toEntries } from './entries';

const NONE = [];

/** Each section's `toRow` also gets what its rows are listed for. */
const withContext = (sections, context) =>
  sections.map(({ toRow, ...section }) => ({ ...section, toRow: toRow && ((item) => toRow(item, context)) }));

/**
 * Any list or report. `sections(body)` lays out its rows and `card(totals)` its dark card. From the top
 * come `switcher`, the card, the search box, `children`, `aboveRows` and the rows.
 * `ownFilters` names the parameters that `children` show, which need no chip. Other props are DataScreen's.
 */
export default function ListScreen({
  listing,
  others = NONE,
  actions,
  switcher,
  card,
  hint,
  allClear,
  ownFilters,
  aboveRows,
  sections,
  children,
  ...screen
}) {
  const { today } = useCompany();
  const open = useOpen();
  const { name, layout, resource, params, query, search, period } = listing;
  const { body, outdated } = query;
  const byNumber = useNumberMatches(search.q, query);
  const context = { range: period?.range, q: search.q, today };
  const isEmpty = body && hasNoRows(body);

  const totals = card && (body ? card(body.totals) : { lead: { label: t('state.totals'), value: DASH } });

  return (
    <DataScreen
      query={query}
      others={search.q ? [...others, byNumber.query] : others}
      actions={
        <>
          {actions}
          <ExportButton name={name} resource={resource} />
        </>
      }
      runningTotal={body && totals && joinWithDots(totals.lead.value, totals.lead.label)}
      entries={body && toEntries(withContext(sections(body), context))}
      {...screen}
    >
      {switcher}
      {totals && <TotalsCard {...totals} outdated={outdated} />}
      <SearchRow search={search} hint={hint} period={period} asOf={layout.allDates && body?.as_of}>
        <FilterButton listing={listing} />
      </SearchRow>
      {children}
      <FilterChips listing={listing} except={ownFilters} />
      {byNumber.records.length > 0 && <NumberMatches records={byNumber.records} context={context} />}
      {params.match === 'loose' && body && !isEmpty && (
        <AppText variant="small" role="status">
          {t('find.loose')}
        </AppText>
      )}
      {aboveRows}
      {isEmpty && !outdated && (
        <EmptyCard
          hasRecords={body.has_records}
          latestDate={body.latest_date}
          search={search}
          foundApart={byNumber.records.length > 0}
          onFind={open(['find', { q: search.q }])}
          clearFilter={listing.narrowedBy.length > 0 && listing.clearFilters}
          period={period}
          allClear={allClear}
        />
      )}
    </DataScreen>
  );
}
