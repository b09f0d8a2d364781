import { StyleSheet } from 'react-native';
import { tones } from '../../theme/palette';
import AppText from './AppText';

export default function Tag({ label, tone = 'plain', style }) {
  return (
    <AppText variant="tag" style={[styles.tag, tones[tone], style]}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 9, overflow: 'hidden', flexShrink: 1 },
});
