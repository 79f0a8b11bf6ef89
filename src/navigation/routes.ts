import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AddFundsParams } from '@/screens/AddFunds/AddFundsScreen';
import type { BasketParams } from '@/screens/Basket/BasketScreen';
import type { BasketOutcomeParams } from '@/screens/BasketOutcome/BasketOutcomeScreen';
import type { InstructionEditorParams } from '@/screens/InstructionEditor/InstructionEditorScreen';
import type { OrdersParams } from '@/screens/Orders/OrdersScreen';
import type { OrderTicketParams } from '@/screens/OrderTicket/ticketParams';
import type { PortfolioParams } from '@/screens/Portfolio/PortfolioScreen';
import type { QuoteParams } from '@/screens/Quote/QuoteScreen';
import type { ScanEditorParams } from '@/screens/ScanEditor/ScanEditorScreen';
import type { ScanResultsParams } from '@/screens/ScanResults/ScanResultsScreen';
import type { StandingInstructionsParams } from '@/screens/StandingInstructions/StandingInstructionsScreen';
import type { WithdrawParams } from '@/screens/Withdraw/WithdrawScreen';

export type TabRoutes = {
  Watchlist: undefined;
  Markets: undefined;
  Orders: OrdersParams | undefined;
  Portfolio: PortfolioParams | undefined;
  Account: undefined;
};

export type SignedInRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Search: undefined;
  Quote: QuoteParams;
  EditWatchlist: undefined;
  ScanEditor: ScanEditorParams;
  ScanResults: ScanResultsParams;

  Chart: { token: string };
  OptionChain: { token: string };

  OrderTicket: OrderTicketParams;
  OrderDetail: { orderId: string };
  OrderHistory: undefined;
  Trades: undefined;
  Baskets: undefined;
  Basket: BasketParams;
  BasketOutcome: BasketOutcomeParams;
  RiskLimits: undefined;
  StandingInstructions: StandingInstructionsParams;
  InstructionEditor: InstructionEditorParams;
  Inbox: undefined;

  Funds: undefined;
  AddFunds: AddFundsParams | undefined;
  Withdraw: WithdrawParams | undefined;
  Ledger: undefined;
  Reports: undefined;

  Settings: undefined;
  ChangePin: undefined;
  Devices: undefined;
  Plan: undefined;
  Support: undefined;
};

export type SignInRoutes = {
  ClientId: undefined;
  Code: { clientId: string };
  Pin: undefined;
  ResetPin: undefined;
};

// Types `useNavigation()` everywhere, so that no screen imports from this layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignedInRoutes, SignInRoutes {}
  }
}
