import { StyleSheet, View } from 'react-native';
import { drawnBehind, drawnHeight, layout, outline, radius, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AppText from '../layout/AppText';
import Icon from '../layout/Icon';
import Tappable from './Tappable';

const TEXT_COLOURS = { plain: palette.muted, chosen: palette.text, tinted: palette.accentText };

/** `look` is plain, chosen or tinted. An `icon` follows the label. */
export default function Chip({ label, icon, look = 'plain', style, ...props }) {
  return (
    <Tappable style={[styles.chip, style]} {...props}>
      <View style={[styles.outline, styles[look]]} />
      <AppText variant="chip" color={TEXT_COLOURS[look]} style={layout.shrink}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={14} color={TEXT_COLOURS[look]} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    gap: space.tight,
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    paddingVertical: 10,
  },
  outline: { ...outline, ...drawnBehind(drawnHeight.chip), borderRadius: radius.chip },
  chosen: { backgroundColor: palette.accent, borderColor: palette.accent },
  tinted: { backgroundColor: palette.accentTint, borderColor: palette.accent },
});
