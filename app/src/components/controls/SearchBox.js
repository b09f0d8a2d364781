import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../../../common/limits';
import { t } from '../../i18n/translate';
import { layout, space, TOUCH_SIZE } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { type } from '../../theme/type';
import Icon from '../layout/Icon';
import IconButton from './IconButton';

const PAUSE_MS = 250;

/** What is typed stays here until typing pauses, so that a keystroke redraws only this box. */
export default function SearchBox({ search, hint }) {
  const { q, set: setSearch } = search;
  const [text, setText] = useState(q);
  const [sent, setSent] = useState(q);
  const [previousQ, setPreviousQ] = useState(q);
  const [focused, setFocused] = useState(false);

  // A search that did not come from this box, as after the browser's Back, replaces the text.
  if (q !== previousQ) {
    setPreviousQ(q);
    setSent(q);
    if (q !== sent) setText(q);
  }

  useEffect(() => {
    const typed = text.trim();
    if (typed === sent) return undefined;
    const send = () => {
      setSent(typed);
      setSearch(typed);
    };
    const timer = setTimeout(send, typed ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [sent, setSearch, text]);

  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="search" size={16} />
      <TextInput
        role="searchbox"
        aria-label={t('search.label', { hint })}
        placeholder={hint}
        placeholderTextColor={palette.muted}
        value={text}
        onChangeText={setText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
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
