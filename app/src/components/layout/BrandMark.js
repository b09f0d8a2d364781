import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import Icon from './Icon';

export default function BrandMark({ size }) {
  return (
    <View style={[styles.mark, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name="truck" size={size * 0.56} color={palette.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { backgroundColor: palette.accent, alignItems: 'center', justifyContent: 'center' },
});
