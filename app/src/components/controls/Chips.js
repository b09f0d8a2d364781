import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentWidth } from '../../hooks/useContentWidth';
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

function OptionChip({ option, value, onChange, ...props }) {
  const isChosen = option.value === value;
  return (
    <Chip
      role="radio"
      aria-checked={isChosen}
      look={isChosen ? 'chosen' : 'plain'}
      label={option.label}
      onPress={() => onChange(option.value)}
      {...props}
    />
  );
}

/** Chips in one row, which scrolls sideways so as to leave the screen to the list. The chosen one stays in view. */
function ScrollingChips({ label, options, value, onChange }) {
  const scroller = useRef(null);
  const [rightEdges, setRightEdges] = useState({});
  const overshoot = (rightEdges[value] ?? 0) - (useContentWidth() + space.gutter);

  useEffect(() => {
    scroller.current.scrollTo({ x: Math.max(0, overshoot), animated: false });
  }, [overshoot]);

  function noteEdge(option, { x, width }) {
    setRightEdges((edges) => ({ ...edges, [option.value]: x + width }));
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => (
        <OptionChip
          key={option.value}
          option={option}
          value={value}
          onChange={onChange}
          onLayout={({ nativeEvent }) => noteEdge(option, nativeEvent.layout)}
          style={styles.stretched}
        />
      ))}
    </ScrollView>
  );
}

/** One choice among `options` of `{ value, label }`. */
export default function Chips({ wraps, label, options, value, onChange }) {
  if (!wraps) return <ScrollingChips label={label} options={options} value={value} onChange={onChange} />;
  return (
    <WrappingChips label={label}>
      {options.map((option) => (
        <OptionChip key={option.value} option={option} value={value} onChange={onChange} />
      ))}
    </WrappingChips>
  );
}

const styles = StyleSheet.create({
  wrapping: { ...overhang(drawnHeight.chip), flexDirection: 'row', flexWrap: 'wrap', columnGap: space.close },
  scroller: { ...overhang(drawnHeight.chip), marginHorizontal: -space.gutter, flexGrow: 0 },
  row: { flexGrow: 1, gap: space.tight, paddingHorizontal: space.gutter },
  stretched: { flexGrow: 1 },
});
