import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AppText from '../layout/AppText';
import Icon from '../layout/Icon';
import Tappable from './Tappable';

export default function ActionButton({ label, icon, onPress, outlined, busy, style }) {
  const color = outlined ? palette.accentText : palette.text;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, !outlined && styles.filled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-label={label} color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.control,
    ...layout.row,
    minHeight: 48,
    borderColor: palette.accent,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
  },
  filled: { backgroundColor: palette.accent },
  label: { flexShrink: 1, textAlign: 'center' },
});
