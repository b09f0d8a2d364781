import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { sessionStore } from '../api/session';
import StateCard from '../components/states/StateCard';
import { useOnDemand } from '../hooks/useOnDemand';
import { t } from '../i18n/translate';
import { keepAppFiles, restartApp } from '../offline/appFiles';
import SignInScreen from '../screens/signIn/SignInScreen';
import { space } from '../theme/layout';
import { palette } from '../theme/palette';

const loadSignedInScreens = () => import('./CompanyGate');

function NotLoadedYet({ failed }) {
  return (
    <View style={styles.screen}>
      {failed ? (
        <StateCard
          icon="wifi-off"
          title={t('install.notLoaded')}
          hint={t('failure.offline')}
          actions={[{ label: t('action.retry'), onPress: restartApp }]}
        />
      ) : (
        <ActivityIndicator size="large" aria-label={t('state.loading')} color={palette.accent} />
      )}
    </View>
  );
}

/** Sign-in, or the screens behind it, once the app is `ready` to draw. */
export default function SessionGate({ ready }) {
  const { session } = sessionStore.useValue();
  // On a first visit these screens are fetched while the user types, and the offline copy after them.
  const { module, failed } = useOnDemand(loadSignedInScreens);
  const hasSettled = Boolean(module) || failed;
  useEffect(() => {
    if (hasSettled) keepAppFiles();
  }, [hasSettled]);

  if (!ready) return null;
  if (!session) return <SignInScreen />;
  if (!module) return <NotLoadedYet failed={failed} />;
  const CompanyGate = module.default;
  return <CompanyGate key={session.tokens.signInId} />;
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center', padding: space.gutter } });
