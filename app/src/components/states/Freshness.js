import { StyleSheet } from 'react-native';
import { t } from '../../i18n/translate';
import { recentMoment } from '../../utils/dateText';
import { joinWithDots } from '../../utils/text';
import AppText from '../layout/AppText';

/** What the figures cover, and when they were fetched. */
export default function Freshness({ query, covers }) {
  const updated =
    query.fetchedAt && !query.outdated && t('state.updated', { time: recentMoment(query.fetchedAt) });
  return (
    <AppText variant="small" style={styles.line}>
      {joinWithDots(covers, updated) || ' '}
    </AppText>
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'center' } });
