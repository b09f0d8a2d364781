import { StyleSheet, View } from 'react-native';
import AppText from '../../components/layout/AppText';
import Icon from '../../components/layout/Icon';
import { t } from '../../i18n/translate';
import { layout } from '../../theme/layout';
import { textWidth, type } from '../../theme/type';
import { changeOf } from './figures';

const lineWidthOf = (text) => textWidth(type.small, `→ ${text}`);

/** The room that a Change needs to stay on one line. */
export const changeWidth = (field, earlier, dashboard) =>
  earlier ? lineWidthOf(changeOf(field, earlier, dashboard).text) : 0;

/**
 * How a figure compares with the `earlier` dashboard's. It has no colour: more fuel is not good or bad in
 * itself. To stay on one line of `lineWidth`, it leaves out the earlier amount.
 */
export default function Change({ field, earlier, dashboard, color, lineWidth = Infinity }) {
  // The line is kept while the comparison loads, so that nothing moves under the user's thumb.
  if (!earlier) return <AppText variant="small"> </AppText>;
  const { direction, text, brief = text } = changeOf(field, earlier, dashboard);
  const fits = lineWidthOf(text) <= lineWidth;
  return (
    <View testID={`change:${field}`} style={styles.change}>
      {direction !== 'same' && (
        <View role="img" aria-label={t(`change.${direction}`)} style={styles.arrow}>
          <Icon name={`arrow-${direction}`} size={type.small.fontSize} color={color} />
        </View>
      )}
      <AppText variant="small" color={color} style={layout.shrink}>
        {fits ? text : brief}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', gap: 2, maxWidth: '100%' },
  arrow: { paddingTop: 2, marginLeft: -2 },
});
