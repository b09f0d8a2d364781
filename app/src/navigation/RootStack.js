import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useMemo, useState } from 'react';
import { sessionStore } from '../api/session';
import { useCompany } from '../hooks/useCompany';
import { t } from '../i18n/translate';
import { palette } from '../theme/palette';
import { clearAddress } from './clearAddress';
import { stateAfterCompanySwitch } from './companySwitch';
import HomeTabs from './HomeTabs';
import { linkingFor, UNKNOWN_ADDRESS } from './linking';
import { screenLayout, stackOptions } from './presentation';
import { STACKED_SCREENS } from './screens';
import UnknownAddressScreen from './UnknownAddressScreen';

const Stack = createNativeStackNavigator();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page, border: palette.border },
};

/** Whoever signs in next starts afresh, but a user whose sign-in expired comes back to the same screen. */
function clearAddressIfSignedOut() {
  const { session, expired } = sessionStore.get();
  if (!session && !expired) clearAddress();
}

const Screens = memo(function Screens() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, ...stackOptions }} screenLayout={screenLayout}>
      <Stack.Screen name="home" component={HomeTabs} />
      {STACKED_SCREENS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
      <Stack.Screen name={UNKNOWN_ADDRESS} component={UnknownAddressScreen} />
    </Stack.Navigator>
  );
});

export default function RootStack() {
  const companyId = useCompany().company.id;
  const linking = useMemo(() => linkingFor(companyId), [companyId]);
  const navigation = useNavigationContainerRef();
  const [lastState, setLastState] = useState();

  useEffect(() => clearAddressIfSignedOut, []);

  return (
    // The key closes every screen of the previous company, along with its figures.
    <NavigationContainer
      key={companyId}
      ref={navigation}
      linking={linking}
      initialState={lastState && stateAfterCompanySwitch(lastState)}
      onReady={() => setLastState(navigation.getRootState())}
      onStateChange={setLastState}
      theme={theme}
      documentTitle={{ formatter: () => t('app.name') }}
    >
      <Screens />
    </NavigationContainer>
  );
}
