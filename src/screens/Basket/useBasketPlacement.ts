import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  type Blocker,
  getPreviewErrorBlocker,
  useAddFundsAction,
} from '@/components/orders/blockers';
import { formatCount } from '@/domain/numberFormat';
import { AMO_PRODUCTS, isBracketProduct } from '@/domain/orders/terms';
import {
  type Basket,
  type BasketLeg,
  placeBasket,
  toLegRequest,
  useBasketPreview,
} from '@/hooks/queries/baskets';
import { useOpenOrdersTab } from '@/hooks/useOpenOrdersTab';
import { useOrderSubmission } from '@/hooks/useOrderSubmission';

/** A bracket or cover order has no after-market form, so it stays as it is. */
function convertToAmo(leg: BasketLeg): BasketLeg {
  const { product } = leg;
  if (isBracketProduct(product) || product === 'AMO') return leg;
  return { ...leg, product: 'AMO', amoProduct: AMO_PRODUCTS.find((value) => value === product) };
}

/** Previews and places a basket that has at least one leg. */
export function useBasketPlacement(basket: Basket) {
  const navigation = useNavigation();
  const openOrdersTab = useOpenOrdersTab();
  const getAddFundsAction = useAddFundsAction();
  const { submit, isSubmitting } = useOrderSubmission();
  // Applies to this placement only; the saved legs keep their products.
  const [amoLegIds, setAmoLegIds] = useState<string[]>([]);
  const legs = basket.legs.map((leg) => (amoLegIds.includes(leg.id) ? convertToAmo(leg) : leg));
  const requests = legs.map(toLegRequest);
  const query = useBasketPreview(requests);
  const preview = query.isPlaceholderData ? undefined : query.data;

  function getBlocker(): Blocker | undefined {
    if (!preview)
      return query.error ? getPreviewErrorBlocker(query.error, query.refetch) : undefined;
    const codes = preview.legs.map(({ rejectCode }) => rejectCode);
    const refusedCount = codes.filter(Boolean).length;
    if (refusedCount === 0) return undefined;

    const closedLegs = legs.filter(
      (leg, index) => codes[index] === 'MARKET_CLOSED' && convertToAmo(leg) !== leg,
    );
    if (closedLegs.length > 0) {
      const onPress = () => setAmoLegIds([...amoLegIds, ...closedLegs.map(({ id }) => id)]);
      return { message: 'The market is closed.', action: { label: 'Use AMO', onPress } };
    }
    return {
      message: `${formatCount(refusedCount, 'order')} would be refused. See the reasons above.`,
      action: codes.includes('INSUFFICIENT_FUNDS') ? getAddFundsAction(preview) : undefined,
    };
  }

  async function submitBasket(): Promise<void> {
    const outcome = await submit({
      description: `Basket ${basket.name}`,
      send: (key) => {
        navigation.setParams({ isSubmitted: true });
        return placeBasket({ ...key, legs: requests });
      },
    });
    if (!navigation.isFocused()) return;
    if (outcome.kind === 'refused') {
      navigation.setParams({ isSubmitted: false });
      void query.refetch();
    }
    if (outcome.kind === 'unconfirmed') openOrdersTab();
    if (outcome.kind === 'answered') {
      const params = { name: basket.name, orderIds: outcome.orders.map(({ id }) => id) };
      navigation.dispatch(StackActions.replace('BasketOutcome', params));
    }
  }

  return {
    legs,
    preview,
    blocker: getBlocker(),
    refetch: query.refetch,
    submitBasket,
    isSubmitting,
  };
}
