import { StyleSheet } from 'react-native';
import Tappable from '../../../components/controls/Tappable';
import AppText from '../../../components/layout/AppText';
import Icon from '../../../components/layout/Icon';
import { layout, space } from '../../../theme/layout';
import { palette } from '../../../theme/palette';

/** A debtor's `actions` as the buttons of a screen's dock. */
export default function DebtorBar({ actions }) {
  return actions.map(({ icon, label, shortLabel, onPress }) => (
    <Tappable key={icon} aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={16} color={palette.accentText} />
      <AppText variant="chip" color={palette.accentText}>
        {shortLabel}
      </AppText>
    </Tappable>
  ));
}

const styles = StyleSheet.create({
  button: {
    ...layout.control,
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: 2,
    padding: space.tight,
  },
});
