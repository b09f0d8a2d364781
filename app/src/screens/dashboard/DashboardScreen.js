import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatValue } from '../../../../common/format';
import { resources } from '../../api/resources';
import ActionButton from '../../components/controls/ActionButton';
import AppText from '../../components/layout/AppText';
import Card from '../../components/layout/Card';
import { NoRecordsCard } from '../../components/states/EmptyCard';
import DataScreen from '../../components/layout/DataScreen';
import FittedFigure from '../../components/layout/FittedFigure';
import RangeSheet from '../../components/controls/RangeSheet';
import Segments from '../../components/controls/Segments';
import TotalsCard from '../../components/layout/TotalsCard';
import { useCompany } from '../../hooks/useCompany';
import { useContentWidth } from '../../hooks/useContentWidth';
import { usePeriod } from '../../hooks/usePeriod';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { rangeText } from '../../utils/dateText';
import { optionsOf } from '../../utils/text';
import TripChart from './TripChart';

const PERIODS = optionsOf('dashboard.period', ['thisMonth', 'thisYear', 'custom']);
const TILES = {
  fuel_spend: 'money',
  fuel_entry_count: 'count',
  voucher_total: 'money',
  bill_total: 'money',
  trucks_used: 'count',
  drivers: 'count',
};

export default function DashboardScreen() {
  const { company } = useCompany();
  const period = usePeriod();
  const [choosing, setChoosing] = useState(false);
  const query = useScreenResource(resources.dashboard(company.id, period.range));
  const width = useContentWidth();
  const { body, outdated } = query;

  const segment = PERIODS.some(({ value }) => value === period.preset) ? period.preset : 'custom';
  const figure = (field, kind) => ({
    label: t(`dashboard.${field}`),
    value: body ? formatValue(kind, body[field]) : '—',
  });

  function chooseSegment(value) {
    period.choose(value === 'custom' ? period.range : { preset: value });
    setChoosing(value === 'custom');
  }

  return (
    <DataScreen query={query}>
      <Segments options={PERIODS} value={segment} onChange={chooseSegment} />
      {segment === 'custom' && (
        <ActionButton
          outlined
          icon="calendar"
          label={t('dashboard.changeDates')}
          onPress={() => setChoosing(true)}
        />
      )}
      <AppText variant="strong">{rangeText(period.range)}</AppText>
      {body?.has_records === false && <NoRecordsCard />}
      <TotalsCard
        lead={figure('trip_income', 'money')}
        second={figure('trip_count', 'count')}
        outdated={outdated}
      />
      <View style={[styles.tiles, outdated && layout.dimmed]}>
        {Object.entries(TILES).map(([field, kind]) => {
          const { label, value } = figure(field, kind);
          return (
            // A tile whose figure is too long for half the width takes a whole row.
            <Card key={field} style={[styles.tile, { minWidth: Math.floor((width - space.gap) / 2) }]}>
              <View accessible testID={`total:${label}`}>
                <AppText variant="small">{label}</AppText>
                <FittedFigure variant="title" value={value} width={width - 2 * space.gutter} />
              </View>
            </Card>
          );
        })}
      </View>
      {body && <TripChart months={body.trips_by_month} width={width - 2 * space.gutter} />}
      {choosing && <RangeSheet period={period} onClose={() => setChoosing(false)} />}
    </DataScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  tile: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.wide },
});
