import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { useContentWidth } from '../../hooks/useContentWidth';
import { drawnHeight, radius, space, TOUCH_SIZE } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { fittedSize, SMALLEST_TEXT, type } from '../../theme/type';

export default function Segments({ options, value, onChange }) {
  const labels = options.map(({ label }) => label);
  const width = useContentWidth() / labels.length - space.tight;
  const fitted = Math.min(...labels.map((label) => fittedSize(type.label, label, width)));
  const fontSize = Math.max(fitted, SMALLEST_TEXT / PixelRatio.getFontScale());
  const font = { ...type.label, fontSize, fontWeight: 'normal' };
  return (
    <SegmentedControl
      values={labels}
      // Android reads these out as the segments' names.
      testIDS={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex].value)}
      appearance="light"
      backgroundColor={palette.track}
      tintColor={palette.card}
      fontStyle={{ ...font, color: palette.muted }}
      activeFontStyle={{ ...font, color: palette.text }}
      style={styles.control}
      tabStyle={styles.segment}
      sliderStyle={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  control: {
    // Elsewhere the segments' targets overhang the track, which iOS's own control cannot do.
    height: Platform.OS === 'ios' ? TOUCH_SIZE : drawnHeight.segments,
    overflow: 'visible',
    borderRadius: radius.control,
  },
  segment: { height: TOUCH_SIZE },
  slider: { borderRadius: radius.control - 2 },
});
