import { LineChart } from 'react-native-chart-kit/v2';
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

/**
 * The drawing in TripChart. `selected` is the index of one of its `points`. Whatever this file imports
 * may be bundled into every first visit, so it takes the rest as props.
 */
export default function TripLine({ points, formatCount, width, height, selected, onSelect }) {
  const current = points.length - 1;
  const data = points.map(({ label, count }, index) => ({
    label,
    finished: index < current ? count : null,
    unfinished: index >= current - 1 ? count : null,
  }));

  return (
    <LineChart
      data={data}
      xKey="label"
      series={SERIES}
      width={width}
      height={height}
      theme={theme}
      legend={false}
      yDomain={{ min: 0, max: Math.max(LOWEST_TOP, ...points.map(({ count }) => count)), nice: true }}
      formatYLabel={(count) => formatCount(count)}
      labelStrategy="skip"
      showHorizontalGridLines
      crosshair
      selectedIndex={selected}
      interaction={{ mode: 'tap', deselectOnOutsidePress: false, onSelect: ({ index }) => onSelect(index) }}
    />
  );
}
