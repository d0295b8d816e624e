import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAccountsQuery } from '../api/accounts';
import { useAppointmentsQuery } from '../api/appointments';
import { useConsignedLotsQuery } from '../api/consignments';
import { useCounterpartiesQuery } from '../api/counterparties';
import { useCrateTypesQuery } from '../api/crates';
import { useFinanceCategories } from '../api/financeEntries';
import { useProductsQuery } from '../api/products';
import { FinanceScreen } from '../screens/finance/FinanceScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { StockScreen } from '../screens/stock/StockScreen';
import { TradeScreen } from '../screens/trade/list/TradeScreen';
import { CapabilityGuard } from './CapabilityGuard';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;
const renderScreenLayout = ({ route, children }) => (
  <ScreenErrorBoundary>
    <CapabilityGuard routeName={route.name}>{children}</CapabilityGuard>
  </ScreenErrorBoundary>
);

/** Keeps what offline work needs on the device, whichever screens the user has opened. */
function OfflineDataLoader() {
  useProductsQuery();
  useCounterpartiesQuery();
  useCrateTypesQuery();
  useConsignedLotsQuery();
  useAccountsQuery();
  useAppointmentsQuery();
  useFinanceCategories('expense');
  return null;
}

export function TabNavigator() {
  return (
    <>
      <OfflineDataLoader />
      <Tab.Navigator
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Trade" component={TradeScreen} />
        <Tab.Screen name="Stock" component={StockScreen} />
        <Tab.Screen name="Finance" component={FinanceScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </>
  );
}
