import { useMemo } from 'react';
import { resources } from '../../api/resources';
import PdfButtons from '../../components/controls/PdfButtons';
import DataScreen from '../../components/layout/DataScreen';
import TotalsCard from '../../components/layout/TotalsCard';
import { toEntries } from '../../components/lists/entries';
import Callout from '../../components/states/Callout';
import { useCompany } from '../../hooks/useCompany';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';
import { mismatchText } from './mismatchText';

/** Any record's screen. Each function takes the record; `children` gives its cards. */
export default function RecordScreen({
  type,
  id,
  number,
  headline,
  sections,
  buildPdf,
  shareLabel,
  footer,
  children,
}) {
  const { company } = useCompany();
  const query = useScreenResource(resources.record(company.id, type, id));
  const record = query.body;
  const entries = useMemo(() => (record && sections ? toEntries(sections(record)) : []), [record, sections]);
  const card = record && headline(record);
  return (
    <DataScreen
      query={query}
      title={t(`record.${type}`, { number: record ? number(record) : '' }).trim()}
      runningTotal={card && joinWithDots(card.lead.value, card.lead.label)}
      entries={entries}
      footer={record && footer?.(record)}
      dock={record && buildPdf && <PdfButtons query={query} buildPdf={buildPdf} shareLabel={shareLabel} />}
    >
      {record && (
        <>
          <TotalsCard {...card} />
          {record.mismatches.map((mismatch) => (
            <Callout key={mismatch.field} message={mismatchText(type, mismatch)} />
          ))}
          {children(record)}
        </>
      )}
    </DataScreen>
  );
}
