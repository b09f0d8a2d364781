import { resources } from '../../api/resources';
import RowCard from '../../components/lists/RowCard';
import { useCompany } from '../../hooks/useCompany';
import { periodParamsIn } from '../../hooks/usePeriod';
import { useResource } from '../../hooks/useResource';
import { useRouteParams } from '../../hooks/useRouteParams';
import { t } from '../../i18n/translate';
import { findingCount } from '../booksCheck/counts';

/** The links under the chart. A clean year's books check is not under Needs attention, but other years may be wanted. */
export default function OtherScreens({ hasRecords, thisYear }) {
  const { company, companies } = useCompany();
  const [params] = useRouteParams();
  // Needs attention fetches this.
  const checks = useResource(resources.checks(company.id, thisYear), { active: false });
  const isClean = hasRecords && checks.body && !checks.error && findingCount(checks.body) === 0;

  const rows = [
    isClean && { key: 'check', title: t('checks.open'), opens: ['booksCheck'] },
    companies.length > 1 && {
      key: 'compare',
      title: t('compare.title'),
      opens: ['compare', periodParamsIn(params)],
    },
  ].filter(Boolean);
  return rows.length > 0 && <RowCard rows={rows} />;
}
