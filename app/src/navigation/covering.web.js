import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { palette } from '../theme/palette';

// On the web a covered screen would be taken out of the layout, and its list would lose its place.
// So each screen is presented over the last, which stays laid out but hidden from sight and keyboard.
export const coveringOptions = { presentation: 'transparentModal' };

function Coverable({ children }) {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const coveringLayout = ({ children }) => <Coverable>{children}</Coverable>;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  covered: { visibility: 'hidden' },
});
