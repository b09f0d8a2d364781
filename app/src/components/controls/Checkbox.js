import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AppText from '../layout/AppText';
import Icon from '../layout/Icon';
import Tappable from './Tappable';

export default function Checkbox({ label, hint, checked, onChange }) {
  const toggle = () => onChange(!checked);

  // react-native-web presses only a button with the space bar.
  function toggleOnSpace(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    toggle();
  }

  return (
    <Tappable
      repeatable
      role="checkbox"
      aria-checked={checked}
      onPress={toggle}
      onKeyDown={toggleOnSpace}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={16} color={palette.text} />}
      </View>
      <View style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="small">{hint}</AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: space.wide },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 6,
    borderColor: palette.muted,
    backgroundColor: palette.card,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accent },
});
