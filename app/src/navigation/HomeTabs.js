import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/layout/Icon';
import { t } from '../i18n/translate';
import { palette } from '../theme/palette';
import { fonts, SMALLEST_TEXT } from '../theme/type';
import { screenLayout, tabBackBehavior } from './presentation';
import { TABS } from './screens';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 54;

export default function HomeTabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior={tabBackBehavior}
      screenLayout={screenLayout}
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
      {TABS.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tab.${name}`),
            tabBarIcon: ({ color }) => <Icon name={icon} size={20} color={color} />,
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
