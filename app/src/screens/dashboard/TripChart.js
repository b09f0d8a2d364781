import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { formatMonth, formatNumber, shortMonthName } from '../../../../common/format';
import Card from '../../components/layout/Card';
import { t } from '../../i18n/translate';
import { palette } from '../../theme/palette';
import { fonts, SMALLEST_TEXT } from '../../theme/type';

const theme = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.border,
  axis: palette.border,
  text: palette.text,
  mutedText: palette.muted,
  series: [palette.accent],
  typography: { fontFamily: fonts.regular, axisLabelSize: SMALLEST_TEXT },
};

// With a lower top, the axis would be marked in fractions of a trip.
const LOWEST_TOP = 5;

export default function TripChart({ months, width }) {
  const top = Math.max(LOWEST_TOP, ...months.map(({ count }) => count));
  const inWords = months.map(({ month, count }) => `${formatMonth(month)}: ${count}`).join(', ');
  return (
    <Card title={t('dashboard.chart')}>
      <View accessible role="img" aria-label={`${t('dashboard.chart')}. ${inWords}`}>
        <View aria-hidden>
          <LineChart
            data={months.map(({ month, count }) => ({ month: shortMonthName(month), count }))}
            xKey="month"
            yKey="count"
            width={width}
            height={180}
            theme={theme}
            yDomain={{ min: 0, max: top, nice: true }}
            formatYLabel={(count) => formatNumber(count)}
            labelStrategy="skip"
            showHorizontalGridLines
            showDots
          />
        </View>
      </View>
    </Card>
  );
}
