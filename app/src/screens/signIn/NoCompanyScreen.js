import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { signOut } from '../../api/signOut';
import ActionButton from '../../components/controls/ActionButton';
import RetryCard from '../../components/states/RetryCard';
import StateCard from '../../components/states/StateCard';
import { t } from '../../i18n/translate';
import { space } from '../../theme/layout';
import { palette } from '../../theme/palette';

function Reason({ query }) {
  if (query.loading)
    return <ActivityIndicator size="large" aria-label={t('state.loading')} color={palette.accent} />;
  if (query.error) return <RetryCard error={query.error} onRetry={query.refresh} />;
  return (
    <StateCard
      icon="briefcase"
      title={t('company.none')}
      hint={t('company.noneHint')}
      actions={[{ label: t('company.checkAgain'), onPress: query.refresh }]}
    />
  );
}

/** What a signed-in user sees until there is a company to show. */
export default function NoCompanyScreen({ query }) {
  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <Reason query={query} />
      {(query.body || query.error) && (
        <ActionButton outlined icon="log-out" label={t('action.signOut')} onPress={signOut} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'center', padding: space.gutter, gap: space.wide },
});
