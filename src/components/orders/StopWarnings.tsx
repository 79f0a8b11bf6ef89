import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { getInstrumentTitle } from '@/domain/instrument';
import { usePositions } from '@/hooks/queries/positions';

import { AlertCard } from './AlertCard';

/** Shows each position's warning, such as a refused stop-loss, until the server clears it. */
export function StopWarnings({ token }: { token?: string }) {
  const navigation = useNavigation();
  const positions = usePositions().data ?? [];
  return positions.map(
    (position) =>
      position.warning &&
      (token === undefined || position.token === token) && (
        <AlertCard
          key={`${position.token}/${position.product}`}
          icon="warning-amber"
          color="loss"
          title={`${getInstrumentTitle(position.instrument)} needs your attention`}
          message={position.warning}
        >
          <Button
            grow
            size="small"
            variant="secondary"
            label="View position"
            onPress={() =>
              navigation.navigate(
                'Tabs',
                { screen: 'Portfolio', params: { section: 'positions' } },
                { pop: true },
              )
            }
          />
        </AlertCard>
      ),
  );
}
