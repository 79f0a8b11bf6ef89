import { useNavigation } from '@react-navigation/native';

import { StateMessage } from '@/components/common/StateMessage';
import type { OrderGroup } from '@/domain/orders/status';
import { useMarketState } from '@/hooks/useMarketState';
import { useHasUnresolvedRequest } from '@/stores/pendingOrders';

const MESSAGES = {
  open: {
    icon: 'receipt-long',
    title: 'No open orders',
    message: 'An order waits here until it fills or you cancel it.',
  },
  executed: {
    icon: 'check-circle',
    title: 'Nothing executed today',
    message: 'Orders move here as they fill.',
  },
  closed: {
    icon: 'block',
    title: 'Nothing rejected or cancelled',
    message: 'If an order does not go through, you will find the reason here.',
  },
} as const;

const MARKET_CLOSED_MESSAGE =
  'The share market is closed. Place an AMO, and it waits here for the next open.';

export function OrdersEmptyMessage({ group }: { group: OrderGroup }) {
  const navigation = useNavigation();
  const isClosed = useMarketState({ segment: 'EQ' }) === 'closed';
  // An order that is being checked may belong here, and an empty list would invite a repeat.
  if (useHasUnresolvedRequest()) return null;
  const action =
    group === 'open'
      ? { label: 'Find something to trade', onPress: () => navigation.navigate('Search') }
      : { label: 'See earlier orders', onPress: () => navigation.navigate('OrderHistory') };
  const message = group === 'open' && isClosed ? MARKET_CLOSED_MESSAGE : MESSAGES[group].message;
  return <StateMessage {...MESSAGES[group]} message={message} action={action} />;
}
