import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../../common/format';
import { t } from '../../i18n/translate';
import { drawnHeight, overhang, space } from '../../theme/layout';
import AppText from '../layout/AppText';
import { PeriodControl } from './PeriodStepper';
import SearchBox from './SearchBox';

/**
 * The search box, then the arrows of a `period`, or the day that figures of all dates are `asOf`, and then
 * `children` such as the filter button.
 */
export default function SearchRow({ search, hint, period, asOf, autoFocus, children }) {
  return (
    <View style={styles.row}>
      <SearchBox search={search} hint={hint} isNarrow={Boolean(period)} autoFocus={autoFocus} />
      {Boolean(period || children) && (
        <View style={styles.controls}>
          {period && <PeriodControl period={period} />}
          {asOf && (
            <AppText variant="small" style={styles.asOf}>
              {t('range.asOf', { date: formatDate(asOf) })}
            </AppText>
          )}
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...overhang(drawnHeight.control),
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.close,
    rowGap: space.tight,
  },
  controls: { flexDirection: 'row', flexGrow: 1, gap: space.close, maxWidth: '100%' },
  asOf: { flexGrow: 1, flexShrink: 1, alignSelf: 'center' },
});
