import { useCallback, useState } from 'react';
import { layoutOf } from '../../../../common/reports/layout';
import { resources, withParams } from '../../api/resources';
import AppText from '../../components/layout/AppText';
import Chips from '../../components/controls/Chips';
import ContactSheet from '../../components/controls/ContactSheet';
import ListScreen from '../../components/lists/ListScreen';
import { useCompany } from '../../hooks/useCompany';
import { useContact } from '../../hooks/useContact';
import { useOpen } from '../../hooks/useOpen';
import { useSharedPeriod } from '../../hooks/usePeriod';
import { useScreenResource } from '../../hooks/useScreenResource';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';
import { catalogue } from './catalogue';
import ReminderSheet from './ReminderSheet';
import { reportSections } from './sections';

/** Any report, or with `line` (`{ drill, day, name, q, choice }`) the records behind one of its lines. */
export default function ReportScreen({ route }) {
  const { name, line } = route.params;
  const report = catalogue[name];
  const view = line ? report.drill : report;
  const { filter } = report;

  const { company, today } = useCompany();
  const period = useSharedPeriod('reports');
  const search = useSearch(view.keepsSearch ? line.q : '');
  const [choice, setChoice] = useState(line?.choice ?? filter?.options[0].value);
  const [reminded, remind] = useState(null);
  const open = useOpen();
  const contact = useContact();
  const { reach } = contact;
  const { q } = search;

  const range = report.undated ? undefined : period.range;
  const params = { ...range, q, drill: line?.drill, ...(filter && { [filter.param]: choice }) };
  const resource = resources.report(company.id, name, params);
  const query = useScreenResource(resource);

  const sections = useCallback(
    (body) => {
      const drillInto = (row, group) => [
        'report',
        {
          name,
          line: {
            drill: row.drill,
            day: row.date,
            name: (group && report.lineName?.(row, group)) ?? row.label,
            q,
            choice,
          },
        },
      ];
      return reportSections(view, body, { drillInto, open, reach, remind });
    },
    [choice, name, open, q, reach, report, view],
  );

  const narrowedTo = filter?.narrows && choice && filter.options.find(({ value }) => value === choice).label;
  const table = {
    title: view.paper?.title ?? t(`report.${name}`),
    hint: view.paper?.hint,
    ...(view.isOneDay ? { day: line.day } : { subject: line?.name }),
    subjectIn: view.paper?.subjectIn,
    today,
    resource: withParams(resource, view.paper?.params),
    columns: layoutOf(name, params).columns,
    totals: view.totals,
    filters: narrowedTo && t('report.ageing', { bucket: narrowedTo }),
    groupNote: view.groupNote,
    footnote: view.footnote,
  };

  return (
    <ListScreen
      query={query}
      title={line ? joinWithDots(t(`report.${name}`), line.name) : t(`report.${name}`)}
      totals={view.totals}
      search={search}
      hint={t(`search.${view.search}`)}
      period={range && !view.isOneDay ? period : undefined}
      covers={view.isOneDay && line.name}
      clearFilter={narrowedTo && (() => setChoice(''))}
      allClear={view.allClear}
      sections={sections}
      table={table}
      footnote={view.footnote && <AppText variant="small">{view.footnote}</AppText>}
    >
      {view.filter && (
        <Chips label={t('filter.title')} options={filter.options} value={choice} onChange={setChoice} />
      )}
      {view.balanceKind && q !== '' && <AppText variant="small">{t('report.balancesWhole')}</AppText>}
      <ContactSheet contact={contact} />
      {reminded && <ReminderSheet party={reminded} onClose={() => remind(null)} />}
    </ListScreen>
  );
}
