import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../layout/AppText';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { type } from '../../theme/type';

export default function LabelledInput({ label, problem, children, ...input }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.box, focused && styles.focused, problem && styles.wrong]}>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
          {...input}
        />
        {children}
      </View>
      {problem && (
        <AppText variant="small" role="alert" color={palette.red}>
          {problem}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { ...layout.control, ...layout.row },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.red },
  input: { ...type.input, ...layout.bareInput, minHeight: 48, paddingHorizontal: space.wide },
});
