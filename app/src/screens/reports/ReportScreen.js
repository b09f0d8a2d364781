import { useState } from 'react';
import { layoutOf } from '../../../../common/reports/layout';
import { resources, withParams } from '../../api/resources';
import AppText from '../../components/layout/AppText';
import Chips from '../../components/controls/Chips';
import ContactSheet from '../../components/controls/ContactSheet';
import ListScreen from '../../components/lists/ListScreen';
import { useCompany } from '../../hooks/useCompany';
import { useContact } from '../../hooks/useContact';
import { useOpen } from '../../hooks/useOpen';
import { usePeriod } from '../../hooks/usePeriod';
import { oneOf, useRouteParams } from '../../hooks/useRouteParams';
import { useScreenResource } from '../../hooks/useScreenResource';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';
import { catalogue } from './catalogue';
import ReminderSheet from './ReminderSheet';
import { reportSections } from './sections';

/** Any report, or with `drill` the records behind one of its lines. */
export default function ReportScreen() {
  const [routeParams, setParams] = useRouteParams();
  const { name, drill, day, label } = routeParams;
  const report = catalogue[name];
  const view = drill ? report.drill : report;
  const { filter } = report;

  const { company, today } = useCompany();
  const period = usePeriod();
  const search = useSearch();
  const values = filter?.options.map(({ value }) => value);
  const choice = filter && oneOf(values, routeParams[filter.param], values[0]);
  const setChoice = (value) => setParams({ [filter.param]: value });
  const [reminded, remind] = useState(null);
  const open = useOpen();
  const contact = useContact();
  const { reach } = contact;
  const { q } = search;

  const range = report.undated ? undefined : period.range;
  const params = { ...range, q, drill, ...(filter && { [filter.param]: choice }) };
  const resource = resources.report(company.id, name, params);
  const query = useScreenResource(resource);

  const sections = (body) => {
    const drillInto = (row, group) => [
      'report',
      {
        name,
        ...range,
        drill: row.drill,
        day: row.date,
        label: (group && report.lineName?.(row, group)) ?? row.label,
        q: report.drill.keepsSearch && q,
        ...(filter && { [filter.param]: choice }),
      },
    ];
    return reportSections(view, body, { drillInto, open, reach, remind });
  };

  const narrowedTo = filter?.narrows && choice && filter.options.find(({ value }) => value === choice).label;
  const table = {
    title: view.paper?.title ?? t(`report.${name}`),
    hint: view.paper?.hint,
    ...(view.isOneDay ? { day } : { subject: label }),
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
      title={drill ? joinWithDots(t(`report.${name}`), label) : t(`report.${name}`)}
      totals={view.totals}
      search={search}
      hint={t(`search.${view.search}`)}
      period={range && !view.isOneDay ? period : undefined}
      covers={view.isOneDay && label}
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
