import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../../../common/limits';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTypedSearch } from '../../hooks/useTypedSearch';
import { t } from '../../i18n/translate';
import { drawnBehind, drawnHeight, layout, outline, radius, space, TOUCH_SIZE } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { textWidth, type } from '../../theme/type';
import Icon from '../layout/Icon';
import IconButton from './IconButton';

// A hint of up to this many letters fits beside the period.
const SHORT_HINT = 8;

/** `hint` says what the search looks in. The box widens with its text, until it has a row to itself. */
export default function SearchBox({ search, hint, isNarrow, autoFocus }) {
  const [text, setText] = useTypedSearch(search);
  const [focused, setFocused] = useState(false);
  const widestText = useContentWidth() - TOUCH_SIZE;
  const hintFits = isNarrow ? hint.length <= SHORT_HINT : textWidth(type.input, hint) <= widestText;
  const placeholder = hintFits ? hint : t('search.placeholder');
  const wantedWidth =
    TOUCH_SIZE +
    (text ? textWidth(type.input, text) + space.wide : textWidth(type.body, t('search.placeholder')));

  return (
    <View style={[styles.box, { flexBasis: wantedWidth }]}>
      <View style={[styles.outline, focused && styles.focused]} />
      {text === '' && <Icon name="search" size={16} />}
      <TextInput
        role="searchbox"
        aria-label={t('search.label', { hint })}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        value={text}
        onChangeText={setText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="x"
          size={16}
          color={palette.muted}
          label={t('search.clear')}
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...layout.row, gap: 0, flexGrow: 100, flexShrink: 1, paddingLeft: space.wide },
  outline: { ...outline, ...drawnBehind(drawnHeight.control), borderRadius: radius.control },
  focused: { borderColor: palette.accent },
  // A browser would paint the outline over a field that is not positioned.
  input: {
    ...type.input,
    ...layout.bareInput,
    position: 'relative',
    minHeight: TOUCH_SIZE,
    paddingLeft: space.tight,
  },
});
