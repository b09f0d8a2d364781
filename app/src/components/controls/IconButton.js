import { StyleSheet } from 'react-native';
import { palette } from '../../theme/palette';
import Icon from '../layout/Icon';
import Tappable from './Tappable';

export default function IconButton({ icon, label, onPress, color = palette.accentText, size = 20 }) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
