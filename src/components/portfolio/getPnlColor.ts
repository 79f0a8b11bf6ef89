import type { DecimalValue } from '@/domain/decimal';
import { getDirection } from '@/domain/numberFormat';
import type { ColorName } from '@/theme/themes';

export function getPnlColor(pnl: DecimalValue, isStale = false): ColorName {
  if (isStale) return 'foregroundStale';
  const direction = getDirection(pnl);
  return direction === 'flat' ? 'foreground' : direction;
}
