import { StyleSheet } from 'react-native';
import { palette } from './palette';

export const space = { gutter: 12, card: 12, wide: 12, gap: 8, close: 6, tight: 4 };
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 480;
export const BORDER_WIDTH = 1;
export const radius = { chip: 10, control: 12, card: 14, totals: 16 };
/** How tall controls are drawn. Their targets are still TOUCH_SIZE. */
export const drawnHeight = { control: 40, segments: 36, chip: 34 };

/** For a row of targets that are drawn `height` tall: lets them reach into the gaps above and below. */
export const overhang = (height) => ({ marginVertical: (height - TOUCH_SIZE) / 2 });

/** The outline of such a target, which lies behind its content. Browsers have no `hitSlop`. */
export const drawnBehind = (height) => ({
  position: 'absolute',
  left: 0,
  right: 0,
  top: (TOUCH_SIZE - height) / 2,
  bottom: (TOUCH_SIZE - height) / 2,
  pointerEvents: 'none',
});

export const outline = {
  borderWidth: BORDER_WIDTH,
  borderColor: palette.border,
  backgroundColor: palette.card,
};

export const layout = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  card: { ...outline, borderRadius: radius.card },
  control: { ...outline, borderRadius: radius.control, minHeight: TOUCH_SIZE },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  // A label and its amount: when both do not fit, the amount takes the next line whole.
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.wide,
  },
  amount: { marginLeft: 'auto', textAlign: 'right', maxWidth: '100%' },
  // Its box shows the focus, in place of the browser's outline.
  bareInput: { flex: 1, minWidth: 0, color: palette.text, outlineWidth: 0, outlineStyle: 'solid' },
  swatch: { width: 9, height: 9, borderRadius: 3 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  dimmed: { opacity: 0.4 },
});
