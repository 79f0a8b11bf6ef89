import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AccountScreen } from '@/screens/Account/AccountScreen';
import { MarketsScreen } from '@/screens/Markets/MarketsScreen';
import { OrdersScreen } from '@/screens/Orders/OrdersScreen';
import { PortfolioScreen } from '@/screens/Portfolio/PortfolioScreen';
import { WatchlistScreen } from '@/screens/Watchlist/WatchlistScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Watchlist" component={WatchlistScreen} />
      <Tab.Screen name="Markets" component={MarketsScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Portfolio" component={PortfolioScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
