import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/common/ListRow';
import { QueryState } from '@/components/common/QueryState';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { useClient } from '@/hooks/queries/client';

import { ProfileCard } from './ProfileCard';

export function AccountScreen() {
  const navigation = useNavigation();
  const clientQuery = useClient();

  return (
    <Screen kind="tab" title="Account" onRefresh={clientQuery.refetch}>
      <QueryState query={clientQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {(client) => <ProfileCard client={client} />}
      </QueryState>

      <SectionLabel>Money</SectionLabel>
      <RowGroup>
        <ListRow
          icon="account-balance-wallet"
          title="Funds"
          subtitle="Balance, add funds and withdraw"
          onPress={() => navigation.navigate('Funds')}
        />
        <ListRow
          icon="description"
          title="Reports"
          subtitle="P&L, charges and ledger"
          onPress={() => navigation.navigate('Reports')}
        />
      </RowGroup>

      <SectionLabel>App</SectionLabel>
      <RowGroup>
        <ListRow
          icon="settings"
          title="Settings"
          subtitle="Theme, data saver, PIN and plan"
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon="support-agent"
          title="Help and about"
          subtitle="Contacts and registration"
          onPress={() => navigation.navigate('Support')}
        />
      </RowGroup>
    </Screen>
  );
}
