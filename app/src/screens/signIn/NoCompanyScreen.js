import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { signOut } from '../../api/client';
import ActionButton from '../../components/ActionButton';
import RetryCard from '../../components/RetryCard';
import StateCard from '../../components/StateCard';
import { t } from '../../i18n/translate';
import { space } from '../../theme/layout';
import { palette } from '../../theme/palette';

function Reason({ figures }) {
  if (figures.loading)
    return <ActivityIndicator size="large" aria-label={t('state.loading')} color={palette.accent} />;
  if (figures.error) return <RetryCard error={figures.error} onRetry={figures.refresh} />;
  return (
    <StateCard
      icon="briefcase"
      title={t('company.none')}
      hint={t('company.noneHint')}
      actions={[{ label: t('company.checkAgain'), onPress: figures.refresh }]}
    />
  );
}

/** What a signed-in user sees until there is a company to show. */
export default function NoCompanyScreen({ figures }) {
  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <Reason figures={figures} />
      {(figures.body || figures.error) && (
        <ActionButton outlined icon="log-out" label={t('action.signOut')} onPress={signOut} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'center', padding: space.gutter, gap: space.wide },
});
