import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/layout/Icon';
import { useChoice } from '../hooks/useChoice';
import { t } from '../i18n/translate';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import OrganisationScreen from '../screens/organisation/OrganisationScreen';
import ReportMenuScreen from '../screens/reports/ReportMenuScreen';
import TransactionsScreen from '../screens/transactions/TransactionsScreen';
import { palette } from '../theme/palette';
import { fonts, SMALLEST_TEXT } from '../theme/type';
import { coveringLayout } from './covering';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 56;

const TABS = [
  ['dashboard', 'grid', DashboardScreen],
  ['transactions', 'repeat', TransactionsScreen],
  ['reports', 'file-text', ReportMenuScreen],
  ['organisation', 'briefcase', OrganisationScreen],
];

export default function HomeTabs() {
  const [lastTab, setLastTab] = useChoice('tab', 'dashboard');
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      initialRouteName={lastTab}
      screenLayout={coveringLayout}
      screenListeners={({ route }) => ({ focus: () => setLastTab(route.name) })}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accentText,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(([name, icon, component]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tab.${name}`),
            tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // Wider than its tab's padding allows, so that the longest label fits a 320-wide phone.
  label: {
    fontFamily: fonts.strong,
    fontWeight: 'normal',
    fontSize: SMALLEST_TEXT,
    lineHeight: 15,
    maxWidth: 80,
    marginHorizontal: -5,
  },
});
