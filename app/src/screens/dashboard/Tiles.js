import { StyleSheet, View } from 'react-native';
import Tappable from '../../components/controls/Tappable';
import AppText from '../../components/layout/AppText';
import FittedFigure from '../../components/layout/FittedFigure';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useOpen } from '../../hooks/useOpen';
import { t } from '../../i18n/translate';
import { layout, radius, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { fittedSize, type } from '../../theme/type';
import Change from './Change';
import { figureText, linkBehind } from './figures';

const PAIRS = [
  ['fuel_spend', 'fuel_entry_count'],
  ['voucher_total', 'bill_total'],
  ['trucks_used', 'drivers'],
];
const CARD_INSET = 2 * (space.wide + 1);

/** One figure. With a `leadColor` it is on the dark card. `width` is the room for its text. */
function Tile({ field, dashboard, comparison, range, width, leadColor, style }) {
  const open = useOpen();
  const label = t(`dashboard.${field}`);
  const quietColor = leadColor ? palette.mutedOnDark : palette.muted;
  return (
    <Tappable onPress={open(linkBehind(field, range))} style={[styles.tile, style]}>
      <View testID={`total:${label}`} style={[styles.figure, { alignItems: style.alignItems }]}>
        <AppText variant="small" color={quietColor}>
          {label}
        </AppText>
        <FittedFigure
          variant={leadColor ? 'lead' : 'title'}
          value={figureText(field, dashboard)}
          width={width}
          color={leadColor}
        />
      </View>
      {comparison.caption && (
        <Change field={field} earlier={comparison.earlier} dashboard={dashboard} color={quietColor} />
      )}
    </Tappable>
  );
}

/** Two tiles side by side, or one above the other when a figure would have to shrink too far. */
function TilePair({ fields, width, ...tile }) {
  const halfWidth = (width - space.gap) / 2 - CARD_INSET;
  const fitsHalf = (field) =>
    fittedSize(type.title, figureText(field, tile.dashboard), halfWidth) >= type.strong.fontSize;
  const sideBySide = fields.every(fitsHalf);
  return (
    <View style={[styles.tiles, sideBySide && styles.sideBySide]}>
      {fields.map((field) => (
        <Tile
          key={field}
          field={field}
          width={sideBySide ? halfWidth : width - CARD_INSET}
          style={sideBySide ? styles.halfCard : styles.card}
          {...tile}
        />
      ))}
    </View>
  );
}

/** The eight figures of the dashboard in `query`, each with its change, and each opening what is behind it. */
export default function Tiles({ query, comparison, range }) {
  const width = useContentWidth();
  const tile = { dashboard: query.body, comparison, range };
  return (
    <View
      testID="totals"
      aria-busy={query.outdated}
      style={[styles.tiles, query.outdated && styles.outdated]}
    >
      <View style={styles.darkCard}>
        <Tile
          field="trip_income"
          leadColor={palette.lead}
          width={width - CARD_INSET}
          style={styles.income}
          {...tile}
        />
        <Tile
          field="trip_count"
          leadColor={palette.onDark}
          width={width - CARD_INSET}
          style={styles.trips}
          {...tile}
        />
      </View>
      {PAIRS.map((fields) => (
        <TilePair key={fields[0]} fields={fields} width={width} {...tile} />
      ))}
    </View>
  );
}

const padding = { paddingHorizontal: space.wide, paddingVertical: 10 };

const styles = StyleSheet.create({
  tiles: { gap: space.gap },
  outdated: { ...layout.dimmed, pointerEvents: 'none' },
  sideBySide: { flexDirection: 'row' },
  tile: { justifyContent: 'flex-start', gap: 2, maxWidth: '100%' },
  figure: { gap: 2, maxWidth: '100%' },
  darkCard: {
    ...layout.spread,
    ...padding,
    alignItems: 'flex-start',
    rowGap: space.gap,
    borderRadius: radius.totals,
    backgroundColor: palette.dark,
  },
  income: { flexGrow: 1 },
  trips: { alignItems: 'flex-end' },
  card: { ...layout.card, ...padding },
  halfCard: { ...layout.card, ...padding, flex: 1 },
});
