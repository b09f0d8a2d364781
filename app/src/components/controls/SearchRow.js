import { StyleSheet, View } from 'react-native';
import { drawnHeight, overhang, space } from '../../theme/layout';
import { PeriodControl } from './PeriodStepper';
import SearchBox from './SearchBox';

/** The search box, then the arrows of a `period` if there is one, then `children` such as the filter button. */
export default function SearchRow({ search, hint, period, autoFocus, children }) {
  return (
    <View style={styles.row}>
      <SearchBox search={search} hint={hint} isNarrow={Boolean(period)} autoFocus={autoFocus} />
      {Boolean(period || children) && (
        <View style={styles.controls}>
          {period && <PeriodControl period={period} />}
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
});
