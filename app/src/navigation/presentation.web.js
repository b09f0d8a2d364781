import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { palette } from '../theme/palette';

// On the web a screen under another would be taken out of the layout, and its list would lose its place.
// So each screen is presented over the last, which stays laid out but hidden from sight and keyboard.
export const stackOptions = { presentation: 'transparentModal' };

function HiddenUnlessFocused({ children }) {
  const focused = useIsFocused();
  return <View style={[styles.screen, !focused && styles.hidden]}>{children}</View>;
}

export const screenLayout = ({ children }) => <HiddenUnlessFocused>{children}</HiddenUnlessFocused>;

// The browser's Back retraces every tab that was visited.
export const tabBackBehavior = 'fullHistory';

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  hidden: { visibility: 'hidden' },
});
