import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/common/IconButton';
import { Note } from '@/components/common/Note';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { OrderHeading } from '@/components/orders/OrderHeading';
import { formatInstrumentPrice, formatQuantity } from '@/domain/numberFormat';
import { describeOrder } from '@/domain/orders/descriptions';
import { createDraft } from '@/domain/orders/draft';
import { getProductLabel } from '@/domain/orders/terms';
import {
  type BasketLeg,
  toLegRequest,
  useRemoveBasketLeg,
  useSaveBasketLeg,
} from '@/hooks/queries/baskets';
import { pushToast } from '@/stores/toasts';
import { spacing } from '@/theme/themes';

interface BasketLegRowProps {
  basketId: string;
  leg: BasketLeg;
  /** Why the server would refuse this leg. */
  refusal?: string | null;
}

function listDetails({ product, qty, price, trigger, instrument }: BasketLeg): string[] {
  const priceText = price ? formatInstrumentPrice(price, instrument) : 'market';
  const triggerTexts = trigger ? [`trigger ${formatInstrumentPrice(trigger, instrument)}`] : [];
  return [getProductLabel(product), `${formatQuantity(qty)} at ${priceText}`, ...triggerTexts];
}

export function BasketLegRow({ basketId, leg, refusal }: BasketLegRowProps) {
  const navigation = useNavigation();
  const removeLeg = useRemoveBasketLeg(basketId);
  const saveLeg = useSaveBasketLeg();
  const { id: legId, token, side, instrument } = leg;

  function editLeg() {
    const draft = createDraft(leg, instrument);
    navigation.navigate('OrderTicket', { token, side, draft, basketId, legId });
  }

  function offerUndo() {
    const onPress = () => saveLeg.mutate({ basketId, body: toLegRequest(leg) });
    pushToast({ message: `Removed: ${describeOrder(leg)}`, action: { label: 'Undo', onPress } });
  }

  return (
    <Row style={{ paddingLeft: spacing.lg, paddingRight: spacing.xs }}>
      <Touchable
        accessibilityHint="Edits this order"
        style={{ flex: 1, gap: spacing.sm, paddingVertical: spacing.md }}
        onPress={editLeg}
      >
        <OrderHeading side={side} instrument={instrument} details={listDetails(leg)} />
        {refusal && (
          <Note icon="error-outline" color="loss">
            {refusal}
          </Note>
        )}
      </Touchable>
      <IconButton
        icon="close"
        size={20}
        color="foregroundMuted"
        label={`Remove: ${describeOrder(leg)}`}
        disabled={removeLeg.isPending}
        // This row unmounts on success, which would drop a callback passed to `mutate`.
        // The mutation reports its own failure.
        onPress={() => removeLeg.mutateAsync(legId).then(offerUndo, () => undefined)}
      />
    </Row>
  );
}
