import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { t } from '../../i18n/translate';
import { layout, radius, space, TOUCH_SIZE } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { textWidth, type } from '../../theme/type';
import { dayFirst, readTypedDate } from '../../utils/typedDate';
import Icon from '../layout/Icon';

// The browser's own field is written in its language's order, so it lies unseen and lends only its calendar.
const UNSEEN = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

function CalendarButton({ label, value, onPick }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.calendar, focused && styles.calendarFocused]}>
      <Icon name="calendar" color={palette.accentText} />
      <input
        type="date"
        aria-label={t('range.calendar', { end: label })}
        max="9999-12-31"
        value={value}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => onPick(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={UNSEEN}
      />
    </View>
  );
}

/** `onChange` gets YYYY-MM-DD, or blank while the text is not a date. */
export default function DayField({ label, value, onChange }) {
  const [text, setText] = useState(dayFirst(value));
  const [focused, setFocused] = useState(false);
  const format = t('range.dayFormat');

  function enter(typed) {
    setText(typed);
    onChange(readTypedDate(typed));
  }

  function leave() {
    setFocused(false);
    if (value) setText(dayFirst(value));
  }

  return (
    <View style={[styles.field, focused && styles.focused]}>
      <TextInput
        aria-label={label}
        placeholder={format}
        placeholderTextColor={palette.muted}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        value={text}
        onChangeText={enter}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        style={[styles.input, { width: textWidth(type.input, format) + space.wide }]}
      />
      <CalendarButton label={label} value={value} onPick={(date) => enter(dayFirst(date))} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { ...layout.control, flexDirection: 'row', maxWidth: '100%', paddingLeft: space.wide },
  focused: { borderColor: palette.accent },
  input: { ...type.input, ...layout.bareInput, flexBasis: 'auto' },
  calendar: {
    width: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  calendarFocused: { backgroundColor: palette.track },
});
