import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { toCalendarDate, toIsoDate } from '../../../../common/dates';
import { formatDate } from '../../../../common/format';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AppText from '../layout/AppText';
import Tappable from './Tappable';

// No minimum or maximum is set: the picker throws when they cross, and the form explains a bad range.
export default function DayField({ label, value, onChange }) {
  const picker = {
    mode: 'date',
    value: toCalendarDate(value),
    onValueChange: (event, date) => onChange(toIsoDate(date)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant="light"
        accentColor={palette.accentText}
        accessibilityLabel={label}
      />
    );
  }
  return (
    <Tappable
      aria-label={`${label}, ${formatDate(value)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={styles.field}
    >
      <AppText>{formatDate(value)}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ field: { ...layout.control, paddingHorizontal: space.wide } });
