import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from '../controls/Tappable';

function Fact({ label, value, colour, isSum, onPress }) {
  const Line = onPress ? Tappable : View;
  return (
    <Line onPress={onPress} style={[styles.line, isSum && styles.sum]}>
      <View style={[layout.row, layout.shrink]}>
        {colour && <View style={[layout.swatch, { backgroundColor: colour }]} />}
        <AppText
          variant={isSum ? 'strong' : 'body'}
          color={isSum ? palette.text : palette.muted}
          style={layout.shrink}
        >
          {label}
        </AppText>
      </View>
      <AppText
        variant="strong"
        selectable={!onPress}
        color={onPress && palette.accentText}
        style={layout.amount}
      >
        {value}
        {onPress && <Icon name="chevron-right" size={14} color={palette.accentText} />}
      </AppText>
    </Line>
  );
}

/** Lines of `{ label, value }`, with an optional `colour` key, `isSum` rule or `onPress` link. */
export default function Facts({ facts }) {
  return (
    <View>
      {facts.map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...layout.spread, alignContent: 'center', paddingVertical: 6 },
  sum: { borderTopWidth: 1, borderColor: palette.border, marginTop: space.tight, paddingTop: 10 },
});
