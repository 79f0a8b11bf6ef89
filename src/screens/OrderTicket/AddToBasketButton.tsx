import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ModalWindow } from '@/components/common/ModalWindow';
import { Note } from '@/components/common/Note';
import { QueryState } from '@/components/common/QueryState';
import { Sheet } from '@/components/common/Sheet';
import { SkeletonRows } from '@/components/common/Skeleton';
import { BasketNameSheet } from '@/components/orders/BasketNameSheet';
import { BasketRows } from '@/components/orders/BasketRows';
import { describeOrder } from '@/domain/orders/descriptions';
import { type Basket, useBaskets, useSaveBasketLeg } from '@/hooks/queries/baskets';
import { pushToast } from '@/stores/toasts';

import type { Ticket } from './useTicket';

function BasketChoiceSheet({ ticket, onClose }: { ticket: Ticket; onClose: () => void }) {
  const navigation = useNavigation();
  const query = useBaskets();
  const saveLeg = useSaveBasketLeg();
  const [isNaming, setIsNaming] = useState(false);

  function addToBasket({ id: basketId, name }: Basket) {
    if (!ticket.request) return;
    setIsNaming(false);
    const action = { label: 'View', onPress: () => navigation.navigate('Basket', { basketId }) };
    const onSuccess = () => {
      onClose();
      navigation.goBack();
      // After going back, so that it replaces the ticket's offer to undo.
      pushToast({ message: `Added to ${name}`, tone: 'success', action });
    };
    saveLeg.mutate({ basketId, body: ticket.request }, { onSuccess });
  }

  if (isNaming) return <BasketNameSheet onSaved={addToBasket} onClose={() => setIsNaming(false)} />;
  return (
    <Sheet
      visible
      title="Add to a basket"
      subtitle={describeOrder({ ...ticket.terms, instrument: ticket.instrument })}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label="New basket"
          loading={saveLeg.isPending}
          onPress={() => setIsNaming(true)}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows rowCount={2} />}
        isEmpty={(baskets) => baskets.length === 0}
        empty={<Note>A basket saves orders, so that you can place them together later.</Note>}
      >
        {(baskets) => (
          <BasketRows baskets={baskets} disabled={saveLeg.isPending} onSelect={addToBasket} />
        )}
      </QueryState>
    </Sheet>
  );
}

export function AddToBasketButton({ ticket }: { ticket: Ticket }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="playlist-add"
        label="Add to a basket"
        disabled={!ticket.request}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalWindow label="Add to a basket" onClose={closeSheet}>
          <BasketChoiceSheet ticket={ticket} onClose={closeSheet} />
        </ModalWindow>
      )}
    </>
  );
}
