import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { QueryState } from '@/components/common/QueryState';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { BasketNameSheet } from '@/components/orders/BasketNameSheet';
import { BasketRows } from '@/components/orders/BasketRows';
import { type Basket, MAX_LEG_COUNT, useBaskets } from '@/hooks/queries/baskets';

export function BasketsScreen() {
  const navigation = useNavigation();
  const query = useBaskets();
  const [isNaming, setIsNaming] = useState(false);
  const startNaming = () => setIsNaming(true);

  function openBasket({ id }: Basket) {
    setIsNaming(false);
    navigation.navigate('Basket', { basketId: id });
  }

  return (
    <Screen
      title="Baskets"
      onRefresh={query.refetch}
      actions={<IconButton icon="add" label="New basket" onPress={startNaming} />}
    >
      <QueryState
        query={query}
        isEmpty={(baskets) => baskets.length === 0}
        empty={
          <StateMessage
            icon="layers"
            title="No baskets yet"
            message={`Save up to ${MAX_LEG_COUNT} orders, check their margin together and place them in one go.`}
            action={{ label: 'Create a basket', onPress: startNaming }}
          />
        }
      >
        {(baskets) => <BasketRows baskets={baskets} onSelect={openBasket} />}
      </QueryState>
      {isNaming && <BasketNameSheet onSaved={openBasket} onClose={() => setIsNaming(false)} />}
    </Screen>
  );
}
