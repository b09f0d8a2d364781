import { StyleSheet } from 'react-native';
import { space } from '../../theme/layout';
import ActionButton from '../controls/ActionButton';
import AppText from '../layout/AppText';
import Card from '../layout/Card';
import Icon from '../layout/Icon';

/** Says why there is nothing (or nothing fresh) to show, with `actions` of `{ label, onPress }`. */
export default function StateCard({ icon, title, hint, actions = [] }) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={26} />
      <AppText variant="strong" role="alert" style={styles.text}>
        {title}
      </AppText>
      {hint && (
        <AppText variant="small" style={styles.text}>
          {hint}
        </AppText>
      )}
      {actions.map((action) => (
        <ActionButton key={action.label} outlined style={styles.action} {...action} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.gutter + space.tight },
  text: { textAlign: 'center', maxWidth: '100%' },
  action: { alignSelf: 'stretch' },
});
