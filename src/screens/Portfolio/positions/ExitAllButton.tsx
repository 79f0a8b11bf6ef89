import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { formatCount } from '@/domain/numberFormat';
import { exitAllPositions, type Position } from '@/hooks/queries/positions';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';
import { useOrderSubmission } from '@/hooks/useOrderSubmission';
import { useConnectionStore } from '@/stores/connection';
import { spacing } from '@/theme/themes';

const EXPLANATION =
  'Each position whose market is open is closed at market, short options first. ' +
  'Your holdings are not sold.';

export function ExitAllButton({ openPositions }: { openPositions: Position[] }) {
  const exitCount = useConnectionStore(
    ({ marketStates }) =>
      openPositions.filter(({ instrument }) => marketStates[instrument.segment] !== 'closed')
        .length,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const guard = useOrderActionGuard();
  const { submit, isSubmitting } = useOrderSubmission();

  async function exitAll() {
    await submit({ description: 'Exit all positions', send: exitAllPositions });
    setIsConfirming(false);
  }

  if (exitCount === 0) return null;
  return (
    <>
      <Button
        variant="secondaryDanger"
        label="Exit all positions"
        style={{ marginTop: spacing.lg }}
        onPress={() => guard(() => setIsConfirming(true))}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={`Exit ${formatCount(exitCount, 'position')}?`}
        message={EXPLANATION}
        confirmLabel="Exit all at market"
        loading={isSubmitting}
        onConfirm={exitAll}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
