import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/translate';
import { layout, radius, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AppText from './AppText';
import IconButton from '../controls/IconButton';

/** A bottom sheet, open for as long as it is mounted. */
export default function Sheet({ title, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
        <View style={styles.sheet}>
          <View style={styles.heading}>
            <AppText variant="title" role="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="x" label={t('action.close')} color={palette.text} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: space.gutter + bottom }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  sheet: {
    ...layout.column,
    maxHeight: '88%',
    backgroundColor: palette.page,
    borderTopLeftRadius: radius.totals,
    borderTopRightRadius: radius.totals,
  },
  heading: { ...layout.row, padding: space.gap, paddingLeft: space.gutter },
  content: { paddingHorizontal: space.gutter, gap: space.wide },
});
