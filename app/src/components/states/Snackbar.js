import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toastStore } from '../../services/toast';
import { radius, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AppText from '../layout/AppText';

const SHOWN_MS = 5000;
const ABOVE_TAB_BAR = 84;

export default function Snackbar() {
  const shown = toastStore.useValue();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!shown) return undefined;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(() => toastStore.set(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    shown && (
      <View role="alert" style={[styles.bar, { bottom: ABOVE_TAB_BAR + bottom }]}>
        <AppText variant="label" color={palette.onDark}>
          {shown.message}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    padding: space.card,
    borderRadius: radius.control,
    backgroundColor: palette.darkRaised,
    pointerEvents: 'none',
  },
});
