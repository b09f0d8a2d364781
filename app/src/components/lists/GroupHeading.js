import { StyleSheet, View } from 'react-native';
import { useOpen } from '../../hooks/useOpen';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { nameOrBlank } from '../../utils/text';
import IconButton from '../controls/IconButton';
import Tappable from '../controls/Tappable';
import AppText from '../layout/AppText';
import Icon from '../layout/Icon';

function Subtotal({ name, figure, opens }) {
  const open = useOpen();
  const text = (
    <AppText variant="strong" style={opens ? layout.shrink : layout.amount}>
      {figure}
    </AppText>
  );
  if (!opens) return text;
  return (
    <Tappable aria-label={t('report.openGroup', { name, figure })} onPress={open(opens)} style={styles.link}>
      {text}
      <Icon name="chevron-right" size={16} />
    </Tappable>
  );
}

/**
 * A group's name and subtotal, with icon `actions` between them and any `contact` and `note` below.
 * The subtotal leads to `opens`, if there is such a screen.
 */
export default function GroupHeading({
  label,
  figure,
  contact,
  note,
  actions = [],
  opens,
  testID = 'group',
  style,
}) {
  const name = nameOrBlank(label);
  return (
    <View testID={testID} style={[styles.heading, style]}>
      <View style={[layout.spread, (Boolean(opens) || actions.length > 0) && styles.withTargets]}>
        <View style={styles.name}>
          <AppText variant="strong" role="heading" aria-level={2} style={layout.shrink}>
            {name}
          </AppText>
          {actions.map((action) => (
            <IconButton
              key={action.icon}
              size={17}
              icon={action.icon}
              label={action.label}
              onPress={action.onPress}
            />
          ))}
        </View>
        <Subtotal name={name} figure={figure} opens={opens} />
      </View>
      {Boolean(contact) && <AppText variant="small">{contact}</AppText>}
      {Boolean(note) && <AppText variant="small">{note}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 2, gap: 2 },
  withTargets: { marginVertical: -space.tight },
  name: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  link: { ...layout.row, gap: 2, marginLeft: 'auto', maxWidth: '100%' },
});
