import { useNavigation } from '@react-navigation/native';

import { parseDecimal, SCALE, type Scaled } from '@/domain/decimal';
import { ApiError, getErrorMessage } from '@/services/api/errors';

/** Why an order cannot be confirmed, and the step that would resolve it. */
export interface Blocker {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function getPreviewErrorBlocker(error: Error, refetch: () => unknown): Blocker {
  const isInvalidInput = error instanceof ApiError && error.status === 422;
  const action = isInvalidInput ? undefined : { label: 'Retry', onPress: () => refetch() };
  return { message: getErrorMessage(error), action };
}

type Amounts = Record<'requiredMargin' | 'totalCharges' | 'available', string>;

export function getShortfall({ requiredMargin, totalCharges, available }: Amounts): Scaled {
  return parseDecimal(requiredMargin) + parseDecimal(totalCharges) - parseDecimal(available);
}

/** Returns a function that builds the Add funds step for a preview's shortfall, in whole rupees. */
export function useAddFundsAction() {
  const navigation = useNavigation();
  return (amounts: Amounts): Blocker['action'] => {
    const shortfall = Math.ceil(getShortfall(amounts) / SCALE);
    const params = shortfall > 0 ? { amount: String(shortfall) } : undefined;
    return { label: 'Add funds', onPress: () => navigation.navigate('AddFunds', params) };
  };
}
