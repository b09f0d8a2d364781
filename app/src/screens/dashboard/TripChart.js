import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMonth, formatNumber, shortMonthName } from '../../../../common/format';
import AppText from '../../components/layout/AppText';
import Card from '../../components/layout/Card';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useOnDemand } from '../../hooks/useOnDemand';
import { t } from '../../i18n/translate';
import { BORDER_WIDTH, layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';

const HEIGHT = 150;

// The chart library is large, so a browser fetches it only after it has drawn the figures.
const loadTripLine = () => import('./TripLine');

/** Trips in each of `months`, the last of which is still running. A tap gives a month's count. */
function TripChart({ months }) {
  const width = useContentWidth() - 2 * (space.card + BORDER_WIDTH);
  const current = months.length - 1;
  const [selected, setSelected] = useState(current);
  const { module, failed } = useOnDemand(loadTripLine);
  const TripLine = module?.default;

  const points = months.map(({ month, count }) => ({ label: shortMonthName(month), count }));
  const counts = months.map(({ month, count }, index) =>
    t(index === current ? 'chart.soFar' : 'chart.count', {
      month: formatMonth(month),
      count: formatNumber(count),
    }),
  );

  return (
    <Card>
      <View style={layout.spread}>
        <AppText variant="strong" role="heading" aria-level={2} style={layout.shrink}>
          {t('chart.title')}
        </AppText>
        <AppText variant="label" color={palette.accentText} style={layout.shrink}>
          {counts[selected]}
        </AppText>
      </View>
      <View accessible role="img" aria-label={`${t('chart.title')}. ${counts.join(', ')}`}>
        <View aria-hidden style={styles.drawing}>
          {failed && <AppText variant="small">{t('chart.notLoaded')}</AppText>}
          {TripLine && (
            <TripLine
              points={points}
              formatCount={formatNumber}
              width={width}
              height={HEIGHT}
              selected={selected}
              onSelect={setSelected}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

export default memo(TripChart);

const styles = StyleSheet.create({
  drawing: { height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
