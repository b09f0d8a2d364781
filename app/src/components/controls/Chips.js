import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AppText from '../layout/AppText';
import Tappable from './Tappable';

/** One choice among `options` of `{ value, label }`. Children follow the last chip. */
export default function Chips({ label, options, value, onChange, children }) {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <AppText variant="label" color={chosen ? palette.text : palette.muted}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { ...layout.control, alignItems: 'center', paddingHorizontal: space.gap, maxWidth: '100%' },
  chosen: { backgroundColor: palette.accent, borderColor: palette.accent },
});
