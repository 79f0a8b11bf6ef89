import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ReactNode, Suspense } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SessionExpiryBanner } from '@/components/auth/SessionExpiryBanner';
import { Background } from '@/components/layout/Screen';
import { ConnectionBanner } from '@/components/market/ConnectionBanner';
import { SquareOffBanner } from '@/components/portfolio/SquareOffBanner';
import { useClient } from '@/hooks/queries/client';
import { useNotificationSync } from '@/hooks/queries/notifications';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useOfflineExpiryLock } from '@/hooks/useOfflineExpiryLock';
import { useOrderSync } from '@/hooks/useOrderSync';

import { AddFundsScreen } from '@/screens/AddFunds/AddFundsScreen';
import { BasketOutcomeScreen } from '@/screens/BasketOutcome/BasketOutcomeScreen';
import { BasketsScreen } from '@/screens/Baskets/BasketsScreen';
import { EditWatchlistScreen } from '@/screens/EditWatchlist/EditWatchlistScreen';
import { FundsScreen } from '@/screens/Funds/FundsScreen';
import { LedgerScreen } from '@/screens/Ledger/LedgerScreen';
import { OptionChainScreen } from '@/screens/OptionChain/OptionChainScreen';
import { InboxScreen } from '@/screens/Inbox/InboxScreen';
import { InstructionEditorScreen } from '@/screens/InstructionEditor/InstructionEditorScreen';
import { OrderDetailScreen } from '@/screens/OrderDetail/OrderDetailScreen';
import { OrderHistoryScreen } from '@/screens/OrderHistory/OrderHistoryScreen';
import { OrderTicketScreen } from '@/screens/OrderTicket/OrderTicketScreen';
import { QuoteScreen } from '@/screens/Quote/QuoteScreen';
import { ReportsScreen } from '@/screens/Reports/ReportsScreen';
import { RiskLimitsScreen } from '@/screens/RiskLimits/RiskLimitsScreen';
import { ScanEditorScreen } from '@/screens/ScanEditor/ScanEditorScreen';
import { ScanResultsScreen } from '@/screens/ScanResults/ScanResultsScreen';
import { SearchScreen } from '@/screens/Search/SearchScreen';
import { ChangePinScreen } from '@/screens/Settings/ChangePinScreen';
import { DevicesScreen } from '@/screens/Settings/DevicesScreen';
import { PlanScreen } from '@/screens/Settings/PlanScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SupportScreen } from '@/screens/Settings/SupportScreen';
import { StandingInstructionsScreen } from '@/screens/StandingInstructions/StandingInstructionsScreen';
import { TradesScreen } from '@/screens/Trades/TradesScreen';
import { WithdrawScreen } from '@/screens/Withdraw/WithdrawScreen';

import type { SignedInRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useResumableNavigation } from './useResumableNavigation';

// These screens bring Skia and the indicator library, which start-up need not evaluate.
const BasketScreen = lazy(async () => ({
  default: (await import('@/screens/Basket/BasketScreen')).BasketScreen,
}));
const ChartScreen = lazy(async () => ({
  default: (await import('@/screens/Chart/ChartScreen')).ChartScreen,
}));

const CANVAS_SCREEN_PROPS = {
  layout: ({ children }: { children: ReactNode }) => (
    <Suspense fallback={<Background />}>{children}</Suspense>
  ),
  // From iOS 26 a swipe anywhere goes back, which would take over a drag across the canvas.
  options: { fullScreenGestureEnabled: false },
};

const Stack = createNativeStackNavigator<SignedInRoutes>();

export function SignedInNavigator() {
  const insets = useSafeAreaInsets();
  const containerProps = useResumableNavigation();
  const modalOptions = { animation: useReducedMotion() ? 'fade' : 'slide_from_bottom' } as const;
  // Keeps the settings in step with the server while any screen is open.
  useClient();
  useOrderSync();
  useNotificationSync();
  useAccountSync();
  useOfflineExpiryLock();

  return (
    <Background
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ConnectionBanner />
      <SquareOffBanner />
      <SessionExpiryBanner />
      <ThemedNavigationContainer {...containerProps}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />

          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Quote" component={QuoteScreen} />
          <Stack.Screen name="EditWatchlist" component={EditWatchlistScreen} />
          <Stack.Screen name="ScanEditor" component={ScanEditorScreen} />
          <Stack.Screen name="ScanResults" component={ScanResultsScreen} />

          <Stack.Screen name="OrderTicket" component={OrderTicketScreen} options={modalOptions} />
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
          <Stack.Screen name="OrderHistory" component={OrderHistoryScreen} />
          <Stack.Screen name="Trades" component={TradesScreen} />
          <Stack.Screen name="Baskets" component={BasketsScreen} />
          <Stack.Screen name="Basket" component={BasketScreen} {...CANVAS_SCREEN_PROPS} />
          <Stack.Screen name="BasketOutcome" component={BasketOutcomeScreen} />
          <Stack.Screen name="RiskLimits" component={RiskLimitsScreen} />
          <Stack.Screen name="StandingInstructions" component={StandingInstructionsScreen} />
          <Stack.Screen
            name="InstructionEditor"
            component={InstructionEditorScreen}
            options={modalOptions}
          />
          <Stack.Screen name="Inbox" component={InboxScreen} />

          <Stack.Screen name="Chart" component={ChartScreen} {...CANVAS_SCREEN_PROPS} />
          <Stack.Screen name="OptionChain" component={OptionChainScreen} />
          <Stack.Screen name="Funds" component={FundsScreen} />
          <Stack.Screen name="AddFunds" component={AddFundsScreen} />
          <Stack.Screen name="Withdraw" component={WithdrawScreen} />
          <Stack.Screen name="Ledger" component={LedgerScreen} />
          <Stack.Screen name="Reports" component={ReportsScreen} />

          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ChangePin" component={ChangePinScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="Plan" component={PlanScreen} />
          <Stack.Screen name="Support" component={SupportScreen} />
        </Stack.Navigator>
      </ThemedNavigationContainer>
    </Background>
  );
}
