import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { formatCount } from '@/domain/numberFormat';
import type { Basket } from '@/hooks/queries/baskets';

const MAX_LISTED_SYMBOL_COUNT = 3;

/** "4 orders · NIFTY" */
function describeBasket({ legs }: Basket): string {
  if (legs.length === 0) return 'Empty';
  const symbols = [...new Set(legs.map(({ instrument }) => instrument.symbol))];
  const listed = symbols.slice(0, MAX_LISTED_SYMBOL_COUNT).join(', ');
  const suffix = symbols.length > MAX_LISTED_SYMBOL_COUNT ? ' and more' : '';
  return `${formatCount(legs.length, 'order')} · ${listed}${suffix}`;
}

interface BasketRowsProps {
  baskets: Basket[];
  disabled?: boolean;
  onSelect: (basket: Basket) => void;
}

export function BasketRows({ baskets, disabled, onSelect }: BasketRowsProps) {
  return (
    <RowGroup>
      {baskets.map((basket) => (
        <ListRow
          key={basket.id}
          icon="layers"
          title={basket.name}
          subtitle={describeBasket(basket)}
          disabled={disabled}
          onPress={() => onSelect(basket)}
        />
      ))}
    </RowGroup>
  );
}
