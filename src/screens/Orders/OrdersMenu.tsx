import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';

const ENTRIES = [
  {
    route: 'StandingInstructions',
    icon: 'bolt',
    title: 'GTT and alerts',
    subtitle: 'Orders and reminders that wait for your price',
  },
  {
    route: 'Baskets',
    icon: 'layers',
    title: 'Baskets',
    subtitle: 'Place up to 20 saved orders together',
  },
  {
    route: 'RiskLimits',
    icon: 'shield',
    title: 'Risk limits',
    subtitle: 'A daily loss limit and a kill switch',
  },
] as const;

export function OrdersMenu() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="more-vert" label="Order tools" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Order tools" onClose={() => setIsOpen(false)}>
        <RowGroup>
          {ENTRIES.map(({ route, ...rowProps }) => (
            <ListRow
              key={route}
              {...rowProps}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate(route);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
