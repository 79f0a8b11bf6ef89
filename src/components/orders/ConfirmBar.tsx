import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonVariant } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { parseDecimal, SCALE } from '@/domain/decimal';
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

/** Returns a function that builds the Add funds step for a preview's shortfall, in whole rupees. */
export function useAddFundsAction() {
  const navigation = useNavigation();
  return ({ requiredMargin, totalCharges, available }: Amounts): Blocker['action'] => {
    const required = parseDecimal(requiredMargin) + parseDecimal(totalCharges);
    const shortfall = Math.ceil((required - parseDecimal(available)) / SCALE);
    const params = shortfall > 0 ? { amount: String(shortfall) } : undefined;
    return { label: 'Add funds', onPress: () => navigation.navigate('AddFunds', params) };
  };
}

interface ConfirmBarProps {
  label: string;
  variant?: ButtonVariant;
  blocker?: Blocker;
  /** False until the preview matches the inputs. */
  isReady: boolean;
  isSubmitting: boolean;
  onConfirm: () => void;
}

export function ConfirmBar(props: ConfirmBarProps) {
  const { label, variant, blocker, isReady, isSubmitting, onConfirm } = props;
  const isWaiting = !blocker && !isReady && !isSubmitting;
  return (
    <>
      {blocker && (
        <Row gap="sm" testID="confirm-blocker">
          <Icon name="error-outline" size={18} color="warning" />
          <Text aria-live="polite" variant="caption" style={{ flex: 1 }}>
            {blocker.message}
          </Text>
          {blocker.action && <Button size="small" variant="secondary" {...blocker.action} />}
        </Row>
      )}
      <Button
        label={isWaiting ? 'Checking margin and charges…' : label}
        variant={variant}
        disabled={Boolean(blocker) || !isReady}
        loading={isSubmitting}
        onPress={onConfirm}
      />
    </>
  );
}
