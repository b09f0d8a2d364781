import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentWidth } from '../../hooks/useContentWidth';
import { t } from '../../i18n/translate';
import { layout, radius, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { fittedSize, textWidth, type } from '../../theme/type';
import Tappable from '../controls/Tappable';
import AppText from './AppText';
import FittedFigure from './FittedFigure';
import Icon from './Icon';
import SplitBar from './SplitBar';

const PADDING = 14;
// The lead figure shrinks to this share of its size to keep the lesser ones beside it.
const SMALLEST_LEAD = 0.68;

function Caption({ children, style }) {
  return (
    <AppText variant="small" color={palette.mutedOnDark} style={[layout.shrink, style]}>
      {children}
    </AppText>
  );
}

function LargeFigure({ label, value, note, width, color, style }) {
  return (
    <View style={[layout.shrink, style]}>
      <View accessible testID={`total:${label}`} style={style}>
        <Caption>{label}</Caption>
        <FittedFigure value={value} width={width} color={color} />
      </View>
      {Boolean(note) && <Caption>{note}</Caption>}
    </View>
  );
}

function SmallFigure({ label, value, colour, style }) {
  return (
    <View accessible testID={`total:${label}`} style={style}>
      <View style={styles.label}>
        {colour && <View style={[layout.swatch, { backgroundColor: colour }]} />}
        <Caption>{label}</Caption>
      </View>
      <AppText variant="chip" color={palette.onDark}>
        {value}
      </AppText>
    </View>
  );
}

function FigureGrid({ figures, style }) {
  return (
    <View style={[styles.grid, style]}>
      {figures.map((figure) => (
        <SmallFigure key={figure.label} {...figure} style={styles.cell} />
      ))}
    </View>
  );
}

const widthInOneLine = ({ label, value, colour }) =>
  (colour ? layout.swatch.width + space.tight : 0) +
  textWidth(type.small, label) +
  space.gap +
  textWidth(type.chip, value);

/** The lead figure, with the lesser ones beside it where they fit and otherwise below. */
function Headline({ lead, second, figures }) {
  const width = useContentWidth() - 2 * PADDING;
  const leftOver = width - Math.max(0, ...figures.map(widthInOneLine)) - space.tight;
  const fitBeside =
    !second &&
    fittedSize(type.lead, lead.value, leftOver) >= type.lead.fontSize * SMALLEST_LEAD &&
    leftOver > width / 3;
  return (
    <>
      <View style={[styles.headline, second && styles.wrapping]}>
        <LargeFigure {...lead} width={fitBeside ? leftOver : width} color={palette.lead} />
        {second && <LargeFigure {...second} width={width} color={palette.onDark} style={styles.second} />}
        {fitBeside && (
          <View style={styles.beside}>
            {figures.map((figure) => (
              <SmallFigure key={figure.label} {...figure} style={styles.inOneLine} />
            ))}
          </View>
        )}
      </View>
      {!fitBeside && figures.length > 0 && <FigureGrid figures={figures} />}
    </>
  );
}

/**
 * The dark card. Each figure is `{ label, value }`: the `lead` and perhaps a large `second`, which may have
 * a `note` of their own; lesser `figures`; and `more`, which a tap shows. A `bar` and a `note` go under them.
 */
export default function TotalsCard({ lead, second, figures = [], more = [], bar, note, outdated }) {
  const [expanded, setExpanded] = useState(false);
  const content = (
    <View style={[styles.content, outdated && layout.dimmed]}>
      <Headline lead={lead} second={second} figures={figures} />
      {bar && <SplitBar parts={bar} />}
      {expanded && more.length > 0 && <FigureGrid figures={more} style={styles.ruled} />}
      {Boolean(note) && <Caption style={styles.ruled}>{note}</Caption>}
    </View>
  );

  if (more.length === 0) {
    return (
      <View testID="totals" aria-busy={outdated} style={styles.card}>
        {content}
      </View>
    );
  }
  return (
    <Tappable
      testID="totals"
      aria-busy={outdated}
      aria-expanded={expanded}
      accessibilityHint={t('totals.more')}
      onPress={() => setExpanded(!expanded)}
      style={styles.card}
    >
      {content}
      <View style={styles.handle}>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={12} color={palette.mutedOnDark} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.dark,
    borderRadius: radius.totals,
    paddingHorizontal: PADDING,
    paddingVertical: space.card,
  },
  content: { gap: space.gap },
  headline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.tight },
  wrapping: { flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.wide },
  second: { marginLeft: 'auto', alignItems: 'flex-end' },
  beside: { gap: space.tight },
  inOneLine: { ...layout.row, justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  label: { ...layout.row, gap: space.tight },
  ruled: { borderTopWidth: 1, borderColor: palette.darkRaised, paddingTop: space.gap },
  handle: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
