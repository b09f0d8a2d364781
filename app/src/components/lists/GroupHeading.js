import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { nameOrBlank } from '../../utils/text';
import IconButton from '../controls/IconButton';
import AppText from '../layout/AppText';

/** A group's name and subtotal, with an optional `note` under them and icon `actions` between. */
export default function GroupHeading({ label, figure, note, actions = [], testID = 'group', style }) {
  return (
    <View testID={testID} style={[styles.heading, style]}>
      <View style={layout.spread}>
        <View style={styles.name}>
          <AppText variant="strong" role="heading" aria-level={2} style={layout.shrink}>
            {nameOrBlank(label)}
          </AppText>
          {actions.map((action) => (
            <IconButton key={action.icon} size={17} {...action} />
          ))}
        </View>
        <AppText variant="strong" style={layout.amount}>
          {figure}
        </AppText>
      </View>
      {Boolean(note) && <AppText variant="small">{note}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 2, gap: 2 },
  name: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
});
