import { memo, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { formatMonth, formatNumber, shortMonthName } from '../../../../common/format';
import AppText from '../../components/layout/AppText';
import Card from '../../components/layout/Card';
import { useContentWidth } from '../../hooks/useContentWidth';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { fonts, SMALLEST_TEXT } from '../../theme/type';

const theme = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.border,
  axis: palette.border,
  text: palette.text,
  mutedText: palette.muted,
  typography: { fontFamily: fonts.regular, axisLabelSize: SMALLEST_TEXT },
};

// The line to the current month is dashed, so that a month which has just begun does not read as a slump.
const SERIES = [
  {
    yKey: 'unfinished',
    color: palette.accent,
    strokeDasharray: [2, 6],
    dot: { fill: 'background', stroke: 'series', radius: 3.5 },
  },
  { yKey: 'finished', color: palette.accent, dot: { fill: 'series', stroke: 'series', radius: 2.5 } },
];

// With a lower top, the axis would be marked in fractions of a trip.
const LOWEST_TOP = 5;

/** Trips in each of `months`, the last of which is still running. A tap gives a month's count. */
function TripChart({ months }) {
  const width = useContentWidth() - 2 * (space.card + 1);
  const current = months.length - 1;
  const [selected, setSelected] = useState(current);

  const points = months.map(({ month, count }, index) => ({
    month: shortMonthName(month),
    finished: index < current ? count : null,
    unfinished: index >= current - 1 ? count : null,
  }));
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
        <View aria-hidden>
          <LineChart
            data={points}
            xKey="month"
            series={SERIES}
            width={width}
            height={150}
            theme={theme}
            legend={false}
            yDomain={{ min: 0, max: Math.max(LOWEST_TOP, ...months.map(({ count }) => count)), nice: true }}
            formatYLabel={(count) => formatNumber(count)}
            labelStrategy="skip"
            showHorizontalGridLines
            crosshair
            selectedIndex={selected}
            interaction={{
              mode: 'tap',
              deselectOnOutsidePress: false,
              onSelect: ({ index }) => setSelected(index),
            }}
          />
        </View>
      </View>
    </Card>
  );
}

export default memo(TripChart);
