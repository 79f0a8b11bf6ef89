import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/layout/Screen';
import { type FundTransfer, useLiveTransfer } from '@/hooks/queries/funds';

import { TransferReceipt } from './TransferReceipt';

interface TransferResultScreenProps {
  title: string;
  transfer: FundTransfer;
  onTryAgain: () => void;
}

/** Replaces a transfer's form once it is sent, and follows it to the bank's answer. */
export function TransferResultScreen({ title, transfer, onTryAgain }: TransferResultScreenProps) {
  const navigation = useNavigation();
  const liveTransfer = useLiveTransfer(transfer);
  const hasFailed = liveTransfer.status === 'failed';

  return (
    <Screen
      title={title}
      footer={
        <>
          {hasFailed && <Button label="Try again" onPress={onTryAgain} />}
          <Button
            label="Done"
            variant={hasFailed ? 'secondary' : 'primary'}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <TransferReceipt transfer={liveTransfer} />
    </Screen>
  );
}
