import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import RetryCard from '../../components/states/RetryCard';
import StateCard from '../../components/states/StateCard';
import { t } from '../../i18n/translate';
import { space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AccountCard from '../organisation/AccountCard';
import HelpCard from '../organisation/HelpCard';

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
  const insets = useSafeAreaInsets();
  const margins = { paddingTop: insets.top + space.gutter, paddingBottom: insets.bottom + space.gutter };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.screen, margins]}>
      <Reason query={query} />
      {(query.body || query.error) && <AccountCard />}
      {query.body && <HelpCard support={query.body.support} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.gutter, gap: space.wide },
});
