import { StyleSheet, Text } from 'react-native';
import { palette } from '../theme/palette';
import { type } from '../theme/type';

export default function AppText({ variant = 'body', color, style, ...props }) {
  const shade = color ?? (variant === 'small' ? palette.muted : palette.text);
  return <Text style={[styles.text, type[variant], { color: shade }, style]} {...props} />;
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
