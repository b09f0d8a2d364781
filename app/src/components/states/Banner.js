import { StyleSheet, View } from 'react-native';
import { layout, space, TOUCH_SIZE } from '../../theme/layout';
import { tones } from '../../theme/palette';
import AppText from '../layout/AppText';
import Icon from '../layout/Icon';

/** A strip under the header, where scrolling cannot hide it. `children` go at its right end. */
export default function Banner({ icon, tone = 'amber', message, details = [], children }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={15} color={color} />
      <View role="alert" style={layout.fill}>
        <AppText variant="label" color={color}>
          {message}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="small" color={color}>
            {detail}
          </AppText>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...layout.row, minHeight: TOUCH_SIZE, paddingVertical: 6, paddingHorizontal: space.gutter },
});
