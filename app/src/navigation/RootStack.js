import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from '../i18n/translate';
import ReportScreen from '../screens/reports/ReportScreen';
import BillScreen from '../screens/transactions/BillScreen';
import InvoiceScreen from '../screens/transactions/InvoiceScreen';
import TripScreen from '../screens/transactions/TripScreen';
import VoucherLineScreen from '../screens/vouchers/VoucherLineScreen';
import VoucherScreen from '../screens/vouchers/VoucherScreen';
import { palette } from '../theme/palette';
import { coveringLayout, coveringOptions } from './covering';
import HomeTabs from './HomeTabs';
import { useBackButton } from './useBackButton';

const Stack = createNativeStackNavigator();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page, border: palette.border },
};

// A record's screen is named after its type, so that any row can open its record.
export default function RootStack() {
  const navigation = useNavigationContainerRef();
  useBackButton(navigation);
  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ formatter: () => t('app.name') }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...coveringOptions }}
        screenLayout={coveringLayout}
      >
        <Stack.Screen name="home" component={HomeTabs} />
        <Stack.Screen name="trip" component={TripScreen} />
        <Stack.Screen name="bill" component={BillScreen} />
        <Stack.Screen name="invoice" component={InvoiceScreen} />
        <Stack.Screen name="voucher" component={VoucherScreen} />
        <Stack.Screen name="voucherLine" component={VoucherLineScreen} />
        <Stack.Screen name="report" component={ReportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
