import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../theme/layout';
import { forgetLastTap } from '../../utils/doubleTap';

/** A double tap counts once (DoubleTapGuard), except on a `repeatable` control such as a stepping arrow. */
export default function Tappable({ style, repeatable, onPress, ...props }) {
  function press() {
    if (repeatable) forgetLastTap();
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
