import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ValueRow } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { QueryState } from '@/components/common/QueryState';
import { SkeletonRows } from '@/components/common/Skeleton';
import { FieldError } from '@/components/common/TextField';
import { Screen } from '@/components/layout/Screen';
import { AmountField } from '@/components/portfolio/AmountField';
import { TransferResultScreen } from '@/components/portfolio/TransferResultScreen';
import { parseDecimal, type Scaled, toDecimalString } from '@/domain/decimal';
import { formatRupees } from '@/domain/numberFormat';
import { checkTransferAmount } from '@/domain/portfolio/transfers';
import { useFunds, useWithdrawFunds } from '@/hooks/queries/funds';
import { ApiError, getErrorMessage } from '@/services/api/errors';
import type { Schema } from '@/services/api/types';
import { createRandomId } from '@/services/device/randomId';

export type WithdrawParams = {
  /** Sent, and not answered. It lives in the route, so that its retry outlasts a PIN lock. */
  unansweredRequest?: Schema<'TransferRequest'>;
};

const TITLE = 'Withdraw';
const UNCONFIRMED_MESSAGE =
  'We did not hear back. It is safe to try again: this request is paid only once.';

function isUnanswered(error: Error | null): boolean {
  return error instanceof ApiError && !error.isRefusal;
}

export function WithdrawScreen() {
  const navigation = useNavigation();
  const unansweredRequest =
    useRoute<RouteProp<{ Withdraw: WithdrawParams | undefined }>>().params?.unansweredRequest;
  const fundsQuery = useFunds();
  const withdrawal = useWithdrawFunds();
  const [text, setText] = useState(unansweredRequest?.amount ?? '');
  const [isConfirming, setIsConfirming] = useState(false);
  // Kept across retries, so that a request whose reply was lost is not paid twice.
  const [clientTransferId, setClientTransferId] = useState(
    () => unansweredRequest?.clientTransferId ?? createRandomId(),
  );

  const isUnconfirmed = withdrawal.isIdle
    ? unansweredRequest !== undefined
    : isUnanswered(withdrawal.error);
  const withdrawable = parseDecimal(fundsQuery.data?.withdrawableAmount ?? 0);
  // An unconfirmed request may already have lowered the limit, which must not block its retry.
  const maxAmount = isUnconfirmed || withdrawal.isPending ? Infinity : withdrawable;
  const limitMessage = `You can withdraw up to ${formatRupees(withdrawable)} today`;
  const { amount, error } = checkTransferAmount(text, maxAmount, limitMessage);

  function sendRequest(requestedAmount: Scaled) {
    const request = { clientTransferId, amount: toDecimalString(requestedAmount, 2) };
    navigation.setParams({ unansweredRequest: request });
    withdrawal.mutate(request, {
      onSettled: (_, failure) => {
        if (!isUnanswered(failure)) navigation.setParams({ unansweredRequest: undefined });
        setIsConfirming(false);
      },
    });
  }

  function resetForm() {
    setClientTransferId(createRandomId());
    withdrawal.reset();
  }

  if (withdrawal.data) {
    return <TransferResultScreen title={TITLE} transfer={withdrawal.data} onTryAgain={resetForm} />;
  }

  return (
    <Screen
      title={TITLE}
      onRefresh={fundsQuery.refetch}
      footer={
        fundsQuery.data && (
          <>
            {(isUnconfirmed || withdrawal.error) && (
              <FieldError
                message={isUnconfirmed ? UNCONFIRMED_MESSAGE : getErrorMessage(withdrawal.error)}
              />
            )}
            <Button
              label={amount ? `Withdraw ${formatRupees(amount)}` : 'Withdraw'}
              disabled={!amount}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )
      }
    >
      <QueryState query={fundsQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {(funds) => (
          <>
            <AmountField
              value={text}
              error={error}
              editable={!isUnconfirmed}
              onChangeText={setText}
              trailing={
                <Button
                  variant="text"
                  size="small"
                  label="All"
                  aria-label="Enter the whole withdrawable amount"
                  disabled={withdrawable === 0 || isUnconfirmed}
                  onPress={() => setText(funds.withdrawableAmount)}
                />
              }
            />
            <Card>
              <ValueRow emphasis label="Withdrawable today" value={formatRupees(withdrawable)} />
              <ValueRow label="Available to trade" value={formatRupees(funds.available)} />
            </Card>
            <Note>
              Money from sales and profits can be withdrawn from the next day. Collateral and margin
              in use cannot be withdrawn.
            </Note>
          </>
        )}
      </QueryState>
      {amount !== undefined && (
        <ConfirmDialog
          visible={isConfirming}
          title={`Withdraw ${formatRupees(amount)}?`}
          message="It goes to your registered bank account, and you cannot trade with it from now."
          confirmLabel="Confirm withdrawal"
          loading={withdrawal.isPending}
          onConfirm={() => sendRequest(amount)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
