import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { Note } from '@/components/common/Note';
import { Pill } from '@/components/common/Pill';
import { QueryState } from '@/components/common/QueryState';
import { RowGroup } from '@/components/common/RowGroup';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { formatShortDate, formatShortTime } from '@/domain/time';
import { useDevices, useSignOutDevice } from '@/hooks/queries/client';
import { getErrorMessage } from '@/services/api/errors';
import type { Schema } from '@/services/api/types';
import { pushToast } from '@/stores/toasts';
import { spacing } from '@/theme/themes';

export function DevicesScreen() {
  const devicesQuery = useDevices();
  const signOutDevice = useSignOutDevice();
  const [selectedDevice, setSelectedDevice] = useState<Schema<'Device'> | null>(null);

  function signOutSelected({ id, deviceName }: Schema<'Device'>) {
    signOutDevice.mutate(id, {
      onSuccess: () => pushToast({ tone: 'success', message: `${deviceName} is signed out.` }),
      onError: (error) => pushToast({ tone: 'error', message: getErrorMessage(error) }),
      onSettled: () => setSelectedDevice(null),
    });
  }

  return (
    <Screen title="Signed-in devices" onRefresh={devicesQuery.refetch}>
      <QueryState query={devicesQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {({ items }) => (
          <>
            <RowGroup>
              {items.map((device) => (
                <ListRow
                  key={device.id}
                  icon="smartphone"
                  title={device.deviceName}
                  subtitle={`Since ${formatShortDate(device.createdAt)}, ${formatShortTime(device.createdAt)}`}
                  trailing={
                    device.isCurrent ? (
                      <Pill label="THIS PHONE" color="gain" />
                    ) : (
                      <Button
                        variant="textDanger"
                        size="small"
                        label="Sign out"
                        aria-label={`Sign out ${device.deviceName}`}
                        onPress={() => setSelectedDevice(device)}
                        style={{ marginRight: -spacing.md }}
                      />
                    )
                  }
                />
              ))}
            </RowGroup>
            <Note icon="shield">
              If you do not recognise a device, sign it out and change your PIN.
            </Note>
          </>
        )}
      </QueryState>
      {selectedDevice && (
        <ConfirmDialog
          visible
          title={`Sign out ${selectedDevice.deviceName}?`}
          message="It will need a new code and your PIN to sign in again."
          confirmLabel="Sign out"
          destructive
          loading={signOutDevice.isPending}
          onConfirm={() => signOutSelected(selectedDevice)}
          onCancel={() => setSelectedDevice(null)}
        />
      )}
    </Screen>
  );
}
