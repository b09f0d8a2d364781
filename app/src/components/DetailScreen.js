import { useMemo } from 'react';
import { resources } from '../api/resources';
import { useCompany } from '../hooks/useCompany';
import { useScreenFigures } from '../hooks/useScreenFigures';
import { t } from '../i18n/translate';
import { toEntries } from '../utils/entries';
import { mismatchText } from '../utils/mismatchText';
import Callout from './Callout';
import FiguresScreen from './FiguresScreen';
import Freshness from './Freshness';
import PaperButtons from './PaperButtons';
import TotalsCard from './TotalsCard';

/** Any record's screen. Each function takes the record; `children` gives its cards. */
export default function DetailScreen({
  type,
  id,
  number,
  headline,
  sections,
  paper,
  shareLabel,
  footer,
  children,
}) {
  const { company } = useCompany();
  const figures = useScreenFigures(resources.record(company.id, type, id));
  const record = figures.body;
  const entries = useMemo(() => (record && sections ? toEntries(sections(record)) : []), [record, sections]);
  const card = record && headline(record);
  return (
    <FiguresScreen
      figures={figures}
      title={t(`record.${type}`, { number: record ? number(record) : '' }).trim()}
      runningTotal={card && `${card.lead.value} · ${card.lead.label}`}
      entries={entries}
      footer={record && footer?.(record)}
      dock={record && paper && <PaperButtons figures={figures} paper={paper} shareLabel={shareLabel} />}
    >
      {record && (
        <>
          <TotalsCard {...card} />
          <Freshness figures={figures} />
          {record.mismatches.map((mismatch) => (
            <Callout key={mismatch.field} message={mismatchText(type, mismatch)} />
          ))}
          {children(record)}
        </>
      )}
    </FiguresScreen>
  );
}
