import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { rangeText, wholeMonthText } from '../../utils/dateText';
import AppText from '../layout/AppText';
import Icon from '../layout/Icon';
import RangeSheet from './RangeSheet';
import SearchBox from './SearchBox';
import Tappable from './Tappable';

/** The search box and, given a `period`, the button that changes it. */
export default function SearchBar({ search, hint, period }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.bar}>
      <SearchBox search={search} hint={hint} />
      {period && (
        <Tappable
          aria-label={t('range.change', { range: rangeText(period.range) })}
          onPress={() => setChoosing(true)}
          style={styles.range}
        >
          <Icon name="calendar" size={15} color={palette.accentText} />
          <AppText variant="label" color={palette.accentText}>
            {wholeMonthText(period.range) ?? t(`range.short.${period.preset ?? 'custom'}`)}
          </AppText>
        </Tappable>
      )}
      {choosing && <RangeSheet period={period} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  range: {
    ...layout.control,
    ...layout.row,
    gap: 5,
    flexGrow: 1,
    paddingHorizontal: space.gap,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
});
