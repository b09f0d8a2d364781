import { ScrollView, StyleSheet, View } from 'react-native';
import { drawnHeight, overhang, space } from '../../theme/layout';
import Chip from './Chip';

/** Chips that take as many rows as they need. */
export function WrappingChips({ label, children }) {
  return (
    <View role="group" aria-label={label} style={styles.wrapping}>
      {children}
    </View>
  );
}

/** Chips in one row, which scrolls sideways so as to leave the screen to the list. */
function ScrollingChips({ label, children }) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** One choice among `options` of `{ value, label }`. Children follow the last chip. */
export default function Chips({ label, options, value, onChange, wraps, children }) {
  const Group = wraps ? WrappingChips : ScrollingChips;
  return (
    <Group label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          look={option.value === value ? 'chosen' : 'plain'}
          label={option.label}
          onPress={() => onChange(option.value)}
          style={!wraps && styles.stretched}
        />
      ))}
      {children}
    </Group>
  );
}

const styles = StyleSheet.create({
  wrapping: { ...overhang(drawnHeight.chip), flexDirection: 'row', flexWrap: 'wrap', columnGap: space.close },
  scroller: { ...overhang(drawnHeight.chip), marginHorizontal: -space.gutter, flexGrow: 0 },
  row: { flexGrow: 1, gap: space.tight, paddingHorizontal: space.gutter },
  stretched: { flexGrow: 1 },
});
