import { useConnectionStore } from '@/stores/connection';
import { pushToast, type Toast } from '@/stores/toasts';

const BLOCKED_TOASTS: Record<'offline' | 'connecting', Toast> = {
  offline: { tone: 'error', message: 'You are offline. Orders work again once you reconnect.' },
  connecting: { tone: 'warning', message: 'Connecting to Sauda. Try again in a moment.' },
};

function guardOrderAction(action: () => unknown): void {
  const { status } = useConnectionStore.getState();
  if (status === 'live') action();
  else pushToast(BLOCKED_TOASTS[status]);
}

/** Returns a function that runs an order action while live, and otherwise says why it cannot. */
export function useOrderActionGuard(): typeof guardOrderAction {
  return guardOrderAction;
}
