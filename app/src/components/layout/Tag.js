import { StyleSheet } from 'react-native';
import { tones } from '../../theme/palette';
import AppText from './AppText';

export default function Tag({ label, tone = 'plain' }) {
  return (
    <AppText variant="tag" style={[styles.tag, tones[tone]]}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: 9, overflow: 'hidden', flexShrink: 1 },
});
