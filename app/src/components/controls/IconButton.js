import { StyleSheet } from 'react-native';
import { palette } from '../../theme/palette';
import Icon from '../layout/Icon';
import Tappable from './Tappable';

export default function IconButton({ icon, label, color = palette.accentText, size = 20, ...props }) {
  return (
    <Tappable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
