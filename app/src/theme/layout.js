import { palette } from './palette';

export const space = { gutter: 16, card: 14, wide: 12, gap: 8, tight: 4 };
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 480;
export const BORDER_WIDTH = 1.5;
export const radius = { control: 12, card: 14, totals: 18 };

const outline = { borderWidth: BORDER_WIDTH, borderColor: palette.border, backgroundColor: palette.card };

export const layout = {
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
};
