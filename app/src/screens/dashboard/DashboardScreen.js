import { useDeferredValue } from 'react';
import { resources } from '../../api/resources';
import DataScreen from '../../components/layout/DataScreen';
import { LatestRecordCard, NoRecordsCard } from '../../components/states/EmptyCard';
import { useCompany } from '../../hooks/useCompany';
import { usePeriod } from '../../hooks/usePeriod';
import { useScreenResource } from '../../hooks/useScreenResource';
import { useSources } from '../../hooks/useSources';
import { booksSavedText } from './booksSavedText';
import NeedsAttention from './NeedsAttention';
import OtherScreens from './OtherScreens';
import PeriodPicker from './PeriodPicker';
import Tiles from './Tiles';
import TripChart from './TripChart';
import { useComparison } from './useComparison';

const FIRST_OF_TRANSACTIONS = [['list', { name: 'trips' }]];

export default function DashboardScreen() {
  const { company } = useCompany();
  const period = usePeriod();
  const query = useScreenResource(resources.dashboard(company.id, period.range));
  const comparison = useComparison(company.id, period.range, query);
  const sources = useSources(company.id);
  const dashboard = query.body;
  // The figures get the first frame to themselves.
  const hasDrawnTiles = useDeferredValue(true, false);

  return (
    <DataScreen query={query} leadsTo={FIRST_OF_TRANSACTIONS} afterTime={booksSavedText(sources)}>
      <PeriodPicker period={period} caption={comparison.caption} remarks={comparison.remarks} />
      {dashboard?.has_records === false && <NoRecordsCard />}
      {dashboard && <LatestRecordCard latestDate={dashboard.latest_date} period={period} />}
      <Tiles query={query} comparison={comparison} range={period.range} />
      {hasDrawnTiles && (
        <>
          {(dashboard || query.error) && <NeedsAttention after={query} thisYear={period.presets.thisYear} />}
          {dashboard && <TripChart months={dashboard.trips_by_month} />}
          <OtherScreens hasRecords={dashboard?.has_records} thisYear={period.presets.thisYear} />
        </>
      )}
    </DataScreen>
  );
}
