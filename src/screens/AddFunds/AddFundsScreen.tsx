import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ValueRow } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { Row } from '@/components/common/Stack';
import { FieldError } from '@/components/common/TextField';
import { Screen } from '@/components/layout/Screen';
import { AmountField } from '@/components/portfolio/AmountField';
import { TransferResultScreen } from '@/components/portfolio/TransferResultScreen';
import { parseDecimal, type Scaled, toDecimalString, toFloat, toScaled } from '@/domain/decimal';
import { formatRupees } from '@/domain/numberFormat';
import { checkTransferAmount, MAX_UPI_AMOUNT } from '@/domain/portfolio/transfers';
import {
  type FundTransfer,
  UpiAppUnavailableError,
  useAddFunds,
  useFunds,
} from '@/hooks/queries/funds';
import { getErrorMessage } from '@/services/api/errors';
import { createRandomId } from '@/services/device/randomId';

export type AddFundsParams = {
  amount?: string;
  /** The payment under way. A long stay in the UPI app ends in a PIN lock, which keeps only params. */
  transfer?: FundTransfer;
};

const TITLE = 'Add funds';
const INCREMENTS = [1000, 5000, 25_000].map(toScaled);
const LIMIT_MESSAGE = `UPI allows up to ${formatRupees(MAX_UPI_AMOUNT, 0)} in one payment`;

function describeError(error: unknown): string {
  return error instanceof UpiAppUnavailableError
    ? 'We found no UPI app on this phone. Install one and try again.'
    : getErrorMessage(error);
}

export function AddFundsScreen({ route }: { route: { params?: AddFundsParams } }) {
  const navigation = useNavigation();
  const [text, setText] = useState(route.params?.amount ?? '');
  const { amount, error } = checkTransferAmount(text, MAX_UPI_AMOUNT, LIMIT_MESSAGE);
  const available = useFunds().data?.available;
  const payment = useAddFunds((transfer) => navigation.setParams({ transfer }));
  // `isPending` changes only on the next render, which a double tap can precede.
  const isPaying = useRef(false);

  function resetForm() {
    navigation.setParams({ transfer: undefined });
    payment.reset();
  }

  const transfer = payment.isIdle ? route.params?.transfer : payment.data;
  if (transfer) {
    return <TransferResultScreen title={TITLE} transfer={transfer} onTryAgain={resetForm} />;
  }

  function startPayment(paymentAmount: Scaled) {
    if (isPaying.current) return;
    isPaying.current = true;
    // Each attempt is a new transfer: one that never reached the UPI app cannot have been paid.
    payment.mutate(
      {
        clientTransferId: createRandomId(),
        amount: toDecimalString(paymentAmount, 2),
      },
      { onSettled: () => void (isPaying.current = false) },
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {payment.error && <FieldError message={describeError(payment.error)} />}
          <Button
            label={amount ? `Pay ${formatRupees(amount)} by UPI` : 'Pay by UPI'}
            disabled={!amount}
            loading={payment.isPending}
            onPress={() => amount && startPayment(amount)}
          />
        </>
      }
    >
      <AmountField
        autoFocus={!route.params?.amount}
        hint="No charges"
        value={text}
        error={error}
        onChangeText={setText}
      />
      <Row gap="sm" wrap>
        {INCREMENTS.map((increment) => (
          <Chip
            key={increment}
            label={`+${formatRupees(increment, 0)}`}
            disabled={error !== undefined}
            style={{ flexGrow: 1 }}
            onPress={() => setText(String(toFloat((amount ?? 0) + increment)))}
          />
        ))}
      </Row>
      {available !== undefined && (
        <Card>
          <ValueRow label="Available now" value={formatRupees(available)} />
          <ValueRow
            emphasis
            label="After this payment"
            value={formatRupees(parseDecimal(available) + (amount ?? 0))}
          />
        </Card>
      )}
      <Note icon="verified-user" color="gain">
        Pay from the bank account that is registered with us. We add the money as soon as your bank
        confirms it.
      </Note>
    </Screen>
  );
}
