import { StyleSheet, View } from 'react-native';
import Tappable from '../../components/controls/Tappable';
import AppText from '../../components/layout/AppText';
import FittedFigure from '../../components/layout/FittedFigure';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useOpen } from '../../hooks/useOpen';
import { t } from '../../i18n/translate';
import { BORDER_WIDTH, layout, radius, space, TOUCH_SIZE } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { fittedSize, textWidth, type } from '../../theme/type';
import Change, { changeWidth } from './Change';
import { figureText, linkBehind } from './figures';

const PAIRS = [
  ['fuel_spend', 'fuel_entry_count'],
  ['voucher_total', 'bill_total'],
  ['trucks_used', 'drivers'],
];
const CARD_INSET = 2 * (space.wide + BORDER_WIDTH);

/** One figure. With a `leadColor` it is on the dark card. `width` is the room for its text. */
function Tile({ field, dashboard, comparison, range, width, isNarrow, leadColor, style }) {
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
        <Change
          field={field}
          earlier={comparison.earlier}
          dashboard={dashboard}
          color={quietColor}
          lineWidth={isNarrow ? width : undefined}
        />
      )}
    </Tappable>
  );
}

/** Trip income and trips on the dark card, side by side unless the income would have to shrink too far. */
function LeadTiles({ width, ...tile }) {
  const tripsWidth = textWidth(type.lead, figureText('trip_count', tile.dashboard));
  const tripsChangeWidth = changeWidth('trip_count', tile.comparison.earlier, tile.dashboard);
  const leftOver = width - Math.max(TOUCH_SIZE, tripsWidth, tripsChangeWidth) - space.gap;
  const income = figureText('trip_income', tile.dashboard);
  const sideBySide = fittedSize(type.lead, income, leftOver) >= type.title.fontSize;
  const incomeWidth = sideBySide ? leftOver : width;
  // The count is never drawn larger than the income.
  const scale = fittedSize(type.lead, income, incomeWidth) / type.lead.fontSize;
  return (
    <View style={[styles.darkCard, sideBySide && styles.sideBySide]}>
      <Tile
        field="trip_income"
        leadColor={palette.lead}
        width={incomeWidth}
        style={sideBySide ? layout.fill : styles.stacked}
        {...tile}
      />
      <Tile
        field="trip_count"
        leadColor={palette.onDark}
        width={scale * tripsWidth}
        style={sideBySide ? styles.atRight : styles.stacked}
        {...tile}
      />
    </View>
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
          isNarrow={sideBySide}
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
      <LeadTiles width={width - CARD_INSET} {...tile} />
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
    ...padding,
    gap: space.gap,
    borderRadius: radius.totals,
    backgroundColor: palette.dark,
  },
  stacked: { alignItems: 'flex-start' },
  atRight: { alignItems: 'flex-end' },
  card: { ...layout.card, ...padding },
  halfCard: { ...layout.card, ...padding, flex: 1 },
});
