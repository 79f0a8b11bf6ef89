import { formatQuantity } from '@/domain/numberFormat';
import { useHoldings } from '@/hooks/queries/holdings';
import { usePositions } from '@/hooks/queries/positions';

/** Returns "50 held", "130 open" or both, by token. */
export function useOwnershipLabels(): Map<string, string> {
  const holdings = useHoldings().data ?? [];
  const positions = usePositions().data ?? [];

  const openQtyByToken = new Map<string, number>();
  for (const { token, netQty } of positions) {
    openQtyByToken.set(token, (openQtyByToken.get(token) ?? 0) + netQty);
  }

  const labels = new Map<string, string>();
  function addLabel(token: string, qty: number, suffix: string) {
    if (qty === 0) return;
    const label = `${formatQuantity(qty)} ${suffix}`;
    labels.set(token, labels.has(token) ? `${labels.get(token)} · ${label}` : label);
  }
  holdings.forEach(({ token, qty }) => addLabel(token, qty, 'held'));
  openQtyByToken.forEach((qty, token) => addLabel(token, qty, 'open'));
  return labels;
}
