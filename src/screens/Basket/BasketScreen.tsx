import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ValueRow } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { CachedDataNote, QueryState } from '@/components/common/QueryState';
import { RowGroup } from '@/components/common/RowGroup';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { InstrumentPickerSheet } from '@/components/market/InstrumentPickerSheet';
import { ConfirmBar } from '@/components/orders/ConfirmBar';
import { formatCount, formatRupees, MISSING_VALUE } from '@/domain/numberFormat';
import { type Basket, MAX_LEG_COUNT, useBaskets } from '@/hooks/queries/baskets';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';
import { useRedirectIfSubmitted } from '@/hooks/useRedirectIfSubmitted';

import { BasketLegRow } from './BasketLegRow';
import { BasketMenu } from './BasketMenu';
import { PayoffCard } from './PayoffCard';
import { useBasketPlacement } from './useBasketPlacement';

export type BasketParams = {
  basketId: string;
  /** The orders were sent, so a resumed screen must not offer to send them again. */
  isSubmitted?: boolean;
};

interface FilledBasketProps {
  basket: Basket;
  cachedDataNote: ReactNode;
  onAddLeg: () => void;
}

function formatAmount(amount: string | undefined): string {
  return amount ? formatRupees(amount) : MISSING_VALUE;
}

function FilledBasket({ basket, cachedDataNote, onAddLeg }: FilledBasketProps) {
  const guard = useOrderActionGuard();
  const { legs, preview, blocker, refetch, submitBasket, isSubmitting } =
    useBasketPlacement(basket);
  const [isConfirming, setIsConfirming] = useState(false);
  const orderCount = formatCount(legs.length, 'order');
  const totals = (
    <>
      <ValueRow emphasis label="Required margin" value={formatAmount(preview?.requiredMargin)} />
      <ValueRow label="Total charges" value={formatAmount(preview?.totalCharges)} />
    </>
  );

  return (
    <Screen
      title={basket.name}
      subtitle={`${legs.length} of ${MAX_LEG_COUNT} orders`}
      actions={<BasketMenu basket={basket} />}
      onRefresh={refetch}
      footer={
        <ConfirmBar
          label={`Place ${orderCount}`}
          blocker={blocker}
          isReady={preview !== undefined}
          isSubmitting={isSubmitting}
          onConfirm={() => guard(() => setIsConfirming(true))}
        />
      }
    >
      {cachedDataNote}
      <PayoffCard legs={basket.legs} />
      <RowGroup>
        {legs.map((leg, index) => (
          <BasketLegRow
            key={leg.id}
            basketId={basket.id}
            leg={leg}
            refusal={preview?.legs[index]?.rejectReason}
          />
        ))}
        {legs.length < MAX_LEG_COUNT && (
          <Button size="small" variant="text" icon="add" label="Add an order" onPress={onAddLeg} />
        )}
      </RowGroup>
      <Card>
        {totals}
        <ValueRow label="Available funds" value={formatAmount(preview?.available)} />
      </Card>
      <Note>Buys go first. Each order needs its own margin.</Note>
      <ConfirmDialog
        visible={isConfirming}
        title={`Place ${orderCount}?`}
        message="We send the buys first. The sale of a contract waits until the buys on its symbol have filled."
        confirmLabel="Place basket"
        loading={isSubmitting}
        onConfirm={() => submitBasket().finally(() => setIsConfirming(false))}
        onCancel={() => setIsConfirming(false)}
      >
        {totals}
      </ConfirmDialog>
    </Screen>
  );
}

export function BasketScreen({ route }: StaticScreenProps<BasketParams>) {
  const { basketId, isSubmitted } = route.params;
  useRedirectIfSubmitted(isSubmitted);
  const navigation = useNavigation();
  const query = useBaskets();
  const basket = query.data?.find(({ id }) => id === basketId);
  const [isPicking, setIsPicking] = useState(false);
  const startPicking = () => setIsPicking(true);

  const message = basket ? (
    <StateMessage
      icon="playlist-add"
      title="This basket is empty"
      message="Add an order here, or from the top corner of any order ticket."
      action={{ label: 'Add an order', onPress: startPicking }}
    />
  ) : (
    <StateMessage
      icon="layers"
      title="This basket was deleted"
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );

  return (
    <>
      {basket?.legs.length ? (
        <FilledBasket
          basket={basket}
          cachedDataNote={<CachedDataNote query={query} />}
          onAddLeg={startPicking}
        />
      ) : (
        <Screen title={basket?.name ?? 'Basket'} actions={basket && <BasketMenu basket={basket} />}>
          <QueryState query={query}>{() => message}</QueryState>
        </Screen>
      )}
      {isPicking && (
        <InstrumentPickerSheet
          tradableOnly
          title="Add an order"
          onClose={() => setIsPicking(false)}
          onSelect={({ token }) =>
            navigation.navigate('OrderTicket', { token, side: 'BUY', basketId })
          }
        />
      )}
    </>
  );
}
