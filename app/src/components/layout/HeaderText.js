import { StyleSheet } from 'react-native';
import { SMALLEST_TEXT } from '../../theme/type';
import AppText from './AppText';

const LONG_TITLE = 24;

// A header never scrolls away, so like a phone's own title bar its text does not grow with the text
// size setting, and a long name is set smaller rather than cut.

export function HeaderTitle({ children }) {
  const size = children.length > LONG_TITLE ? styles.longTitle : styles.title;
  return (
    <AppText variant="title" role="heading" allowFontScaling={false} style={[styles.text, size]}>
      {children}
    </AppText>
  );
}

export function HeaderSubtitle({ variant = 'small', color, children }) {
  return (
    <AppText variant={variant} color={color} allowFontScaling={false} style={[styles.text, styles.subtitle]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  title: { fontSize: 17 },
  longTitle: { fontSize: 14 },
  subtitle: { fontSize: SMALLEST_TEXT },
});
