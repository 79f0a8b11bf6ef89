import { Linking } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import type { Schema } from '@/services/api/types';
import { pushToast } from '@/stores/toasts';

function openUrl(url: string): void {
  Linking.openURL(url).catch(() =>
    pushToast({ tone: 'error', message: 'No app on this phone can open that.' }),
  );
}

export function SupportContacts({ broker }: { broker: Schema<'Broker'> }) {
  return (
    <RowGroup>
      <ListRow
        icon="call"
        title="Call us"
        subtitle={broker.supportPhone}
        onPress={() => openUrl(`tel:${broker.supportPhone.replace(/[^\d+]/g, '')}`)}
      />
      <ListRow
        icon="mail"
        title="Write to us"
        subtitle={broker.supportEmail}
        onPress={() => openUrl(`mailto:${broker.supportEmail}`)}
      />
      <ListRow
        icon="gavel"
        title="Raise a grievance"
        subtitle={broker.grievanceEmail}
        onPress={() => openUrl(`mailto:${broker.grievanceEmail}`)}
      />
    </RowGroup>
  );
}
