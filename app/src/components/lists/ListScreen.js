import { useMemo } from 'react';
import { rowsOf } from '../../api/pages';
import { t } from '../../i18n/translate';
import { toEntries } from './entries';
import EmptyCard from '../states/EmptyCard';
import ExportButton from '../controls/ExportButton';
import DataScreen from '../layout/DataScreen';
import SearchRow from '../controls/SearchRow';
import TotalsCard from '../layout/TotalsCard';

/**
 * Any searchable list or report. `sections(body)` lays out its rows and `totals(totals)` its dark
 * card. `switcher` sits above the card and `children` below the search box.
 */
export default function ListScreen({
  query,
  title,
  switcher,
  totals,
  search,
  hint,
  period,
  clearFilter,
  allClear,
  sections,
  table,
  footnote,
  children,
}) {
  const { body, outdated } = query;
  const entries = useMemo(() => (body ? toEntries(sections(body)) : []), [body, sections]);
  const card = totals && (body ? totals(body.totals) : { lead: { label: t('state.totals'), value: '—' } });
  return (
    <DataScreen
      query={query}
      title={title}
      actions={table && <ExportButton table={table} />}
      runningTotal={body && card && `${card.lead.value} · ${card.lead.label}`}
      entries={entries}
      footer={footnote}
    >
      {switcher}
      {card && <TotalsCard {...card} outdated={outdated} />}
      <SearchRow search={search} hint={hint} period={period} />
      {children}
      {body && !outdated && rowsOf(body).length === 0 && (
        <EmptyCard
          hasRecords={body.has_records}
          search={search}
          clearFilter={clearFilter}
          period={period}
          allClear={allClear}
        />
      )}
    </DataScreen>
  );
}
