import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { forgetLastTap, isAtLastTap, repeatsLastTap } from '../../utils/doubleTap';

const tapOf = ({ nativeEvent }) => ({
  time: nativeEvent.timestamp,
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

function forgetDrag(event) {
  if (!isAtLastTap(tapOf(event))) forgetLastTap();
}

/** Takes the second touch of a double tap for itself, so that no control inside gets it. */
export default function DoubleTapGuard({ children }) {
  return (
    <View
      testID="double-tap-guard"
      style={layout.fill}
      onStartShouldSetResponderCapture={(event) => repeatsLastTap(tapOf(event))}
      onTouchEnd={forgetDrag}
      onTouchCancel={forgetLastTap}
    >
      {children}
    </View>
  );
}
