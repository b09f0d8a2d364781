import { StyleSheet, View } from 'react-native';
import { isNegative, isZero } from '../../../../common/format';

/** Parts of `{ amount, colour }` side by side. A negative part has no length, so then nothing is drawn. */
export default function SplitBar({ parts }) {
  const drawn = parts.filter(({ amount }) => !isZero(amount));
  if (!drawn.length || drawn.some(({ amount }) => isNegative(amount))) return null;
  // These floats only size the drawing; no figure is read from them.
  const largest = Math.max(...drawn.map(({ amount }) => Number(amount)));
  return (
    <View aria-hidden testID="split-bar" style={styles.bar}>
      {drawn.map(({ amount, colour }) => (
        <View
          key={colour}
          style={[styles.part, { flexGrow: Number(amount) / largest, backgroundColor: colour }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 6, borderRadius: 3, overflow: 'hidden' },
  part: { flexBasis: 0, minWidth: 3 },
});
