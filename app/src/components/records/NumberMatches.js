import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { space } from '../../theme/layout';
import AppText from '../layout/AppText';
import RowCard from '../lists/RowCard';
import { foundRow } from './foundRow';

// Numbers start again each year, so several records can share one.
const MOST_SHOWN = 2;

/** The `records` whose own number is the search, set apart above a list's rows. */
export default function NumberMatches({ records, context }) {
  const rows = records.slice(0, MOST_SHOWN).map((record) => foundRow(record, context));
  const more = { key: 'more', title: t('find.moreByNumber'), quiet: true, opens: ['find', { q: context.q }] };
  return (
    <View testID="number-matches" style={styles.matches}>
      <AppText variant="small">{t('find.byNumber')}</AppText>
      <RowCard rows={records.length > MOST_SHOWN ? [...rows, more] : rows} />
    </View>
  );
}

const styles = StyleSheet.create({ matches: { gap: space.tight, paddingBottom: space.tight } });
