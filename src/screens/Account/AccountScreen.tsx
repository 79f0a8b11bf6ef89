import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { QueryState } from '@/components/common/QueryState';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { formatRupees } from '@/domain/numberFormat';
import { useClient } from '@/hooks/queries/client';
import { useUnreadCount } from '@/hooks/queries/notifications';
import { useFunds } from '@/hooks/queries/funds';

import { ProfileCard } from './ProfileCard';

export function AccountScreen() {
  const navigation = useNavigation();
  const clientQuery = useClient();
  const unreadCount = useUnreadCount();
  const fundsQuery = useFunds();
  const funds = fundsQuery.data;

  return (
    <Screen
      kind="tab"
      title="Account"
      onRefresh={() => Promise.all([clientQuery.refetch(), fundsQuery.refetch()])}
    >
      <QueryState query={clientQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {(client) => <ProfileCard client={client} />}
      </QueryState>

      <RowGroup>
        <ListRow
          icon="notifications"
          title="Inbox"
          subtitle="Alerts and order notices"
          trailing={unreadCount > 0 ? <Pill dot label={`${unreadCount} NEW`} /> : undefined}
          onPress={() => navigation.navigate('Inbox')}
        />
      </RowGroup>

      <SectionLabel>Money</SectionLabel>
      <RowGroup>
        <ListRow
          icon="account-balance-wallet"
          title="Funds"
          subtitle={funds ? `${formatRupees(funds.available)} available` : 'Add funds and withdraw'}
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
          subtitle="Theme, data, PIN and plan"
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
