import { StyleSheet, View } from 'react-native';
import { useContentWidth } from '../../hooks/useContentWidth';
import { layout, radius, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AppText from './AppText';
import FittedFigure from './FittedFigure';
import SplitBar from './SplitBar';

function Figure({ label, value, colour, style }) {
  return (
    <View accessible testID={`total:${label}`} style={[styles.figure, style]}>
      <View style={styles.key}>
        {colour && <View style={[layout.swatch, { backgroundColor: colour }]} />}
        <AppText variant="small" color={palette.mutedOnDark} style={layout.shrink}>
          {label}
        </AppText>
      </View>
      <AppText variant="strong" color={palette.onDark}>
        {value}
      </AppText>
    </View>
  );
}

/** The dark card: a `lead` figure, perhaps a `second` beside it, a `bar`, smaller `figures` and a `note`. */
export default function TotalsCard({ lead, second, bar, figures = [], note, outdated }) {
  const width = useContentWidth() - 2 * space.gutter;
  const large = ({ label, value }, color) => (
    <View accessible testID={`total:${label}`} style={styles.figure}>
      <AppText variant="label" color={palette.mutedOnDark}>
        {label}
      </AppText>
      <FittedFigure value={value} width={width} color={color} />
    </View>
  );
  return (
    <View testID="totals" aria-busy={outdated} style={styles.card}>
      <View style={[styles.content, outdated && layout.dimmed]}>
        <View style={styles.figures}>
          {large(lead, palette.lead)}
          {second && large(second, palette.onDark)}
        </View>
        {bar && <SplitBar parts={bar} />}
        {figures.length > 0 && (
          <View style={styles.figures}>
            {figures.map((figure) => (
              <Figure key={figure.label} {...figure} style={figures.length > 3 && styles.inGrid} />
            ))}
          </View>
        )}
        {note && (
          <AppText variant="small" color={palette.mutedOnDark} style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.dark,
    borderRadius: radius.totals,
    paddingHorizontal: space.gutter,
    paddingVertical: space.card,
  },
  content: { gap: space.gap },
  figures: { ...layout.spread, alignItems: 'flex-start', rowGap: space.gap },
  figure: { maxWidth: '100%' },
  inGrid: { minWidth: '29%', flexGrow: 1 },
  key: { ...layout.row, gap: space.tight },
  note: { borderTopWidth: 1, borderColor: palette.darkRaised, paddingTop: space.gap },
});
