import { StyleSheet } from 'react-native';
import { t } from '../i18n/translate';
import { recentMoment } from '../utils/dateText';
import { dotted } from '../utils/text';
import AppText from './AppText';

/** What the figures cover, and when they were fetched. */
export default function Freshness({ figures, covers }) {
  const updated =
    figures.fetchedAt && !figures.outdated && t('state.updated', { time: recentMoment(figures.fetchedAt) });
  return (
    <AppText variant="small" style={styles.line}>
      {dotted(covers, updated) || ' '}
    </AppText>
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'center' } });
