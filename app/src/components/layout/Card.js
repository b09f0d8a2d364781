import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/layout';
import AppText from './AppText';

export default function Card({ title, style, children }) {
  return (
    <View style={[styles.card, style]}>
      {title && (
        <AppText variant="strong" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { ...layout.card, padding: space.card, gap: space.gap } });
