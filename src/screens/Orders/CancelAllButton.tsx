import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useCancelAllOrders } from '@/hooks/queries/orders';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';

export function CancelAllButton() {
  const guard = useOrderActionGuard();
  const cancelAll = useCancelAllOrders();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <Button
        size="small"
        variant="textDanger"
        label="Cancel all open orders"
        onPress={() => guard(() => setIsConfirming(true))}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title="Cancel all open orders?"
        message="This includes your own SL orders and AMOs. What has filled stays yours, and the legs of BO and CO orders stay in place."
        confirmLabel="Cancel all"
        cancelLabel="Keep orders"
        loading={cancelAll.isPending}
        onConfirm={() => guard(() => cancelAll.mutate(undefined, { onSettled: closeDialog }))}
        onCancel={closeDialog}
      />
    </>
  );
}
