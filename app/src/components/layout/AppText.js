import { StyleSheet, Text } from 'react-native';
import { palette } from '../../theme/palette';
import { type } from '../../theme/type';

export default function AppText({ variant = 'body', color, style, ...props }) {
  // Inter widens its hyphen along with its digits, which would make INV-104 read as INV - 104.
  const tabular = !String(props.children).includes('-');
  return (
    <Text style={[tabular && styles.tabular, variants[variant], color && { color }, style]} {...props} />
  );
}

const colourOf = (variant) => (variant === 'small' ? palette.muted : palette.text);

// A browser gets a StyleSheet's styles as classes once, but works a plain object out for each text again.
const variants = StyleSheet.create(
  Object.fromEntries(Object.entries(type).map(([name, face]) => [name, { ...face, color: colourOf(name) }])),
);

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
