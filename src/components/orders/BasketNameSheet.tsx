import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { type Basket, MAX_BASKET_NAME_LENGTH, useSaveBasketName } from '@/hooks/queries/baskets';
import { getErrorMessage } from '@/services/api/errors';

interface BasketNameSheetProps {
  /** The basket to rename; without it, one is created. */
  basket?: Basket;
  onSaved: (basket: Basket) => void;
  onClose: () => void;
}

export function BasketNameSheet({ basket, onSaved, onClose }: BasketNameSheetProps) {
  const [name, setName] = useState(basket?.name ?? '');
  const save = useSaveBasketName(basket?.id);
  const saveName = () => save.mutate(name, { onSuccess: onSaved });
  return (
    <Sheet
      visible
      title={basket ? 'Rename basket' : 'New basket'}
      onClose={onClose}
      footer={
        <Button
          label={basket ? 'Save' : 'Create basket'}
          disabled={name.trim() === ''}
          loading={save.isPending}
          onPress={saveName}
        />
      }
    >
      <TextField
        autoFocus
        label="Name"
        placeholder="NIFTY iron condor"
        maxLength={MAX_BASKET_NAME_LENGTH}
        returnKeyType="done"
        value={name}
        error={save.error ? getErrorMessage(save.error) : undefined}
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
