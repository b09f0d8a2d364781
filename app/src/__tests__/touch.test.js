import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { see, signIn, tap } from '../../test/phone';

const touchAt = (timestamp, pageX, pageY) => ({ nativeEvent: { timestamp, pageX, pageY } });

// The test renderer has no responder system, so these ask the guard what React Native would ask it.
const guard = () => screen.getByTestId('double-tap-guard').props;
function reachesControl(start, end = start) {
  const isTaken = guard().onStartShouldSetResponderCapture(start);
  guard().onTouchEnd(end);
  return !isTaken;
}

test('the second touch of a double tap reaches no control, but any other touch does', async () => {
  await signIn();
  expect(reachesControl(touchAt(1000, 30, 60))).toBe(true);
  expect(reachesControl(touchAt(1200, 38, 55))).toBe(false);
  expect(reachesControl(touchAt(1700, 30, 60))).toBe(true);
  expect(reachesControl(touchAt(1800, 200, 60))).toBe(true);

  // Two quick flicks of a list, which end elsewhere on iOS and are cancelled on Android.
  expect(reachesControl(touchAt(3000, 200, 500), touchAt(3100, 200, 300))).toBe(true);
  expect(guard().onStartShouldSetResponderCapture(touchAt(3200, 200, 500))).toBe(false);
  guard().onTouchCancel();
  expect(reachesControl(touchAt(3400, 200, 500))).toBe(true);
});

test('a list closes the keyboard on a drag, and is alone in its view so that headings stick on time', async () => {
  await signIn();
  await tap('Reports', 'Cash Report');
  await see('Highway Fuels');
  const list = screen.UNSAFE_getAllByType(FlashList).at(-1);
  // The opening balance comes before the first day's heading.
  expect(list.props.stickyHeaderIndices).toEqual([1]);
  expect(list.props.keyboardDismissMode).toBe('on-drag');
  expect(list.parent.children).toHaveLength(1);
});
