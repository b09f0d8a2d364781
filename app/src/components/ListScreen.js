import { useMemo } from 'react';
import { rowsOf } from '../api/pages';
import { t } from '../i18n/translate';
import { coverageText } from '../utils/dateText';
import { toEntries } from '../utils/entries';
import EmptyCard from './EmptyCard';
import ExportButton from './ExportButton';
import FiguresScreen from './FiguresScreen';
import Freshness from './Freshness';
import SearchBar from './SearchBar';
import TotalsCard from './TotalsCard';

/**
 * Any searchable list or report. `sections(body)` lays out its rows and `totals(totals)` its dark
 * card. `switcher` sits above the card and `children` below the search box.
 */
export default function ListScreen({
  figures,
  title,
  switcher,
  totals,
  search,
  hint,
  period,
  covers,
  clearFilter,
  allClear,
  sections,
  table,
  footnote,
  children,
}) {
  const { body, outdated } = figures;
  const entries = useMemo(() => (body ? toEntries(sections(body)) : []), [body, sections]);
  const card = totals && (body ? totals(body.totals) : { lead: { label: t('state.totals'), value: '—' } });
  return (
    <FiguresScreen
      figures={figures}
      title={title}
      actions={table && <ExportButton table={table} />}
      runningTotal={body && card && `${card.lead.value} · ${card.lead.label}`}
      entries={entries}
      footer={footnote}
    >
      {switcher}
      {card && <TotalsCard {...card} outdated={outdated} />}
      <SearchBar search={search} hint={hint} period={period} />
      {children}
      <Freshness figures={figures} covers={covers || coverageText(period?.range, body)} />
      {body && !outdated && rowsOf(body).length === 0 && (
        <EmptyCard
          hasRecords={body.has_records}
          search={search}
          clearFilter={clearFilter}
          period={period}
          allClear={allClear}
        />
      )}
    </FiguresScreen>
  );
}
