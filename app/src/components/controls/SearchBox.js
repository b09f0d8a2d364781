import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../../../common/limits';
import { t } from '../../i18n/translate';
import { layout, space, TOUCH_SIZE } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { type } from '../../theme/type';
import Icon from '../layout/Icon';
import IconButton from './IconButton';

export default function SearchBox({ search, hint }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="search" size={16} />
      <TextInput
        role="searchbox"
        aria-label={t('search.label', { hint })}
        placeholder={hint}
        placeholderTextColor={palette.muted}
        value={search.text}
        onChangeText={search.setText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {search.text !== '' && (
        <IconButton
          icon="x"
          size={16}
          color={palette.muted}
          label={t('search.clear')}
          onPress={() => search.setText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...layout.control,
    ...layout.row,
    gap: 6,
    flexGrow: 100,
    flexBasis: 160,
    paddingLeft: space.gap + 2,
  },
  focused: { borderColor: palette.accent },
  input: { ...type.body, ...layout.bareInput, minHeight: TOUCH_SIZE },
});
