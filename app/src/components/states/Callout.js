import { StyleSheet, View } from 'react-native';
import { layout, radius, space } from '../../theme/layout';
import { tones } from '../../theme/palette';
import AppText from '../layout/AppText';
import Icon from '../layout/Icon';

export default function Callout({ message, tone = 'amber', icon = 'alert-triangle', style }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View role="alert" style={[styles.callout, { backgroundColor }, style]}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="label" color={color} style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { ...layout.row, padding: space.wide, borderRadius: radius.control },
});
