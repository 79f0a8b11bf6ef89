import { useState } from 'react';

import { PinEntryError } from '@/stores/signIn';

/** Asks for a new PIN twice, and calls `savePin` when both entries match. */
export function useNewPin(savePin: (pin: string) => Promise<void>) {
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  async function onSubmit(pin: string): Promise<void> {
    if (firstEntry === null) return setFirstEntry(pin);
    try {
      if (pin !== firstEntry) throw new PinEntryError('Those PINs did not match. Start again.');
      await savePin(pin);
    } finally {
      setFirstEntry(null);
    }
  }

  const isConfirming = firstEntry !== null;
  return { isConfirming, fieldProps: { label: isConfirming ? 'Repeat PIN' : 'New PIN', onSubmit } };
}
