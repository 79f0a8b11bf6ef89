import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { BasketNameSheet } from '@/components/orders/BasketNameSheet';
import { type Basket, useDeleteBasket } from '@/hooks/queries/baskets';

export function BasketMenu({ basket }: { basket: Basket }) {
  const navigation = useNavigation();
  const deleteBasket = useDeleteBasket(basket.id);
  const [overlay, setOverlay] = useState<'rename' | 'delete'>();
  const closeOverlay = () => setOverlay(undefined);
  return (
    <>
      <IconButton
        icon="edit"
        size={22}
        label="Rename basket"
        onPress={() => setOverlay('rename')}
      />
      <IconButton
        icon="delete-outline"
        label="Delete basket"
        onPress={() => setOverlay('delete')}
      />
      {overlay === 'rename' && (
        <BasketNameSheet basket={basket} onSaved={closeOverlay} onClose={closeOverlay} />
      )}
      <ConfirmDialog
        destructive
        visible={overlay === 'delete'}
        title={`Delete ${basket.name}?`}
        message="Orders that you already placed from it are not affected."
        confirmLabel="Delete"
        loading={deleteBasket.isPending}
        onConfirm={() => deleteBasket.mutateAsync().then(() => navigation.goBack(), closeOverlay)}
        onCancel={closeOverlay}
      />
    </>
  );
}
