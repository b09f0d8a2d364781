import { StyleSheet, Text } from 'react-native';
import { palette } from '../../theme/palette';
import { type } from '../../theme/type';

export default function AppText({ variant = 'body', color, style, ...props }) {
  const shade = color || (variant === 'small' ? palette.muted : palette.text);
  // Inter widens its hyphen along with its digits, which would make INV-104 read as INV - 104.
  const tabular = !String(props.children).includes('-');
  return <Text style={[tabular && styles.tabular, type[variant], { color: shade }, style]} {...props} />;
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
