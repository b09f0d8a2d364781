import { resources } from '../../api/resources';
import DataScreen from '../../components/layout/DataScreen';
import RowCard from '../../components/lists/RowCard';
import { LatestRecordCard, NoRecordsCard } from '../../components/states/EmptyCard';
import { useCompany } from '../../hooks/useCompany';
import { periodParamsIn, usePeriod } from '../../hooks/usePeriod';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useScreenResource } from '../../hooks/useScreenResource';
import { useSources } from '../../hooks/useSources';
import { t } from '../../i18n/translate';
import { booksSavedText } from './booksSavedText';
import NeedsAttention from './NeedsAttention';
import PeriodPicker from './PeriodPicker';
import Tiles from './Tiles';
import TripChart from './TripChart';
import { useComparison } from './useComparison';

export default function DashboardScreen() {
  const { company, companies } = useCompany();
  const [params] = useRouteParams();
  const period = usePeriod();
  const query = useScreenResource(resources.dashboard(company.id, period.range));
  const comparison = useComparison(company.id, period.range, query);
  const sources = useSources(company.id);
  const dashboard = query.body;

  return (
    <DataScreen query={query} afterTime={booksSavedText(sources)}>
      <PeriodPicker period={period} caption={comparison.caption} />
      {dashboard?.has_records === false && <NoRecordsCard />}
      {dashboard && <LatestRecordCard latestDate={dashboard.latest_date} period={period} />}
      <Tiles query={query} comparison={comparison} range={period.range} />
      {dashboard && (
        <>
          <NeedsAttention after={query} thisYear={period.presets.thisYear} />
          <TripChart months={dashboard.trips_by_month} />
        </>
      )}
      {companies.length > 1 && (
        <RowCard
          rows={[{ key: 'compare', title: t('compare.title'), opens: ['compare', periodParamsIn(params)] }]}
        />
      )}
    </DataScreen>
  );
}
